// How the top of the Dashboard gives way on a short screen, so that the date and the chart stay in view
// with the dial and Apply. It goes by the saved plan, so nothing moves under a finger, and by known
// heights, so the first frame is right. `e2e/fit.spec.js` holds those heights to the real layout.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBarLift } from '@/shared/components/layout/useScrollProps';
import { BOTTOM_BAR_HEIGHT, SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useBalancesRequest } from './BalancesNotice';
import { useChipsHeight } from './MilestoneChips';
import { useObstacles } from './Obstacles';
import { useMeterLayout } from './ProgressMeter';

const GAP = SPACE.sm;

/** The header, the chart's card less its meter and its plot, and the dial's card to just below Apply. */
const FIXED_HEIGHT = 60 + GAP + 22 + GAP + 277;

/** The chart shrinks to `small` before anything else gives way, and to `least` after all else has. */
const CHART = { small: 120, least: 108 };

/** With less room than this for the chart, not even the dial would come into view. */
const HOPELESS = 40;

export const UNFITTED = { chartRoom: Infinity, hasLowChips: false, isFolded: false };

/**
 * @returns {{ chartRoom: number, hasLowChips: boolean, isFolded: boolean }} First the milestone chips go
 *   below the dial, and then the notices fold into one row.
 */
export function useFit() {
  const { isCramped, lineOf } = useLook();
  const bars = useSafeAreaInsets().top + useBarLift() + BOTTOM_BAR_HEIGHT;
  const figures = lineOf('hero') + lineOf('body') + useMeterLayout().height;
  const room = useWindowDimensions().height - bars - FIXED_HEIGHT - figures;
  const chips = useChipsHeight() + GAP;

  const { worst, runsOut } = useObstacles();
  const row = Math.max(TOUCH_SIZE, 2 * lineOf('caption') + SPACE.sm) + GAP;
  const notices = row * [useBalancesRequest(), worst, runsOut].filter(Boolean).length;
  const folded = Math.min(notices, row);

  if (isCramped || room - folded < HOPELESS) return UNFITTED;
  if (room - notices - chips >= CHART.small)
    return { ...UNFITTED, chartRoom: room - notices - chips };
  const isFolded = notices > folded && room - notices < CHART.small;
  const chartRoom = Math.max(CHART.least, room - (isFolded ? folded : notices));
  return { chartRoom, hasLowChips: true, isFolded };
}
