// How the top of the Dashboard gives way on a short screen, so that the date and the chart stay in view
// with the dial and Apply. It goes by the saved plan, so nothing moves under a finger, and by known
// heights, so the first frame is right. `e2e/fit.spec.js` holds those heights to the real layout.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarLift } from '@/shared/components/layout/useScrollProps';
import { emsOf } from '@/shared/components/text/textWidth';
import { BOTTOM_BAR_HEIGHT, SPACE, TOUCH_SIZE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useBalancesRequest } from './BalancesNotice';
import { useWorkHeight } from './Headline';
import { useChipsHeight } from './MilestoneChips';
import { useObstacles } from './Obstacles';
import { useMeterLayout } from './ProgressMeter';

const GAP = SPACE.sm;

/** The page's header, and the dial's card to just below its note, with the gap above it. */
const HEADER_AND_DIAL = 60 + GAP + 297;

/** What the chart's card takes besides its figures and its chart, with the gap above it. */
const CARD_EDGES = { working: GAP + 22, stopped: GAP + 34 };

/**
 * The chart shrinks to `small` before anything else gives way, and to `least` after all else has.
 * That of someone who has stopped has one row of labels fewer.
 */
const CHART = { small: 120, least: 108, plainLeast: 72 };

/** With less room than this for the chart, not even the dial would come into view. */
const HOPELESS = 40;

export const UNFITTED = { chartRoom: Infinity, hasLowChips: false, isFolded: false };

/** The height that is left for the chart's card and the notices, and that of a `row` of notices. */
function useRoom() {
  const { lineOf } = useLook();
  const bars = useSafeAreaInsets().top + useBarLift() + BOTTOM_BAR_HEIGHT;
  const headline = lineOf('hero') + lineOf('body');
  return {
    left: useWindowDimensions().height - bars - HEADER_AND_DIAL - headline,
    row: Math.max(TOUCH_SIZE, 2 * lineOf('caption') + SPACE.sm) + GAP,
  };
}

/** Words are fitted as if they were bold digits. A sentence in regular type takes this much of that, with its ragged ends. */
const SENTENCE_SHARE = 0.9;

/**
 * For someone who has stopped, the chart gives way first. If it still `isTight`, the sentence under the
 * headline is set smaller, and the chart loses its caption.
 */
export function useStoppedFit(sentence) {
  const { isCramped, pageWidth, scaleOf, lineOf } = useLook();
  const { left, row } = useRoom();
  const figures = lineOf('heading') + 3 * lineOf('caption');
  const room = left - CARD_EDGES.stopped - figures - (useBalancesRequest() ? row : 0);
  function roomWith(variant) {
    const length = emsOf(sentence) * SENTENCE_SHARE * TYPE[variant].size * scaleOf(variant);
    return room + lineOf('body') - Math.ceil(length / pageWidth) * lineOf(variant);
  }

  const atEase = roomWith('body') - lineOf('caption') - GAP;
  if (isCramped || roomWith('caption') < HOPELESS) return UNFITTED;
  if (atEase >= CHART.least) return { chartRoom: atEase };
  return { chartRoom: Math.max(CHART.plainLeast, roomWith('caption')), isTight: true };
}

/**
 * @returns {{ chartRoom: number, hasLowChips: boolean, isFolded: boolean }} First the milestone chips go
 *   below the dial, and then the notices fold into one row.
 */
export function useFit() {
  const { isCramped } = useLook();
  const { left, row } = useRoom();
  const room = left - CARD_EDGES.working - useMeterLayout().height - useWorkHeight();
  const chips = useChipsHeight() + GAP;

  const { worst, runsOut } = useObstacles();
  const notices = row * [useBalancesRequest(), worst, runsOut].filter(Boolean).length;
  const folded = Math.min(notices, row);

  if (isCramped || room - folded < HOPELESS) return UNFITTED;
  if (room - notices - chips >= CHART.small)
    return { ...UNFITTED, chartRoom: room - notices - chips };
  const isFolded = notices > folded && room - notices < CHART.small;
  const chartRoom = Math.max(CHART.least, room - (isFolded ? folded : notices));
  return { chartRoom, hasLowChips: true, isFolded };
}
