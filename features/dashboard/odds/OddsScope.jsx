// The odds of the resting preview, for all that show them. They are worked out after a frame has shown
// the preview, and never while a finger is down, so they cost the launch and a drag nothing.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo } from 'react';
import { horizonOf, rangeOf } from '@/engine';
import { useWork } from '@/shared/hooks/useWork';
import { useDrag, useResting } from '@/shared/live/useLive';
import { backtestIn, testedOnDate } from '@/store/odds';
import { useHasSavings, useSavedPlan } from '@/store/selectors';

/** As a share of the chart's height, which is a pixel or so. */
const THINNEST_BAND = 0.01;

const OddsContext = createContext(null);

/**
 * @returns {{ preview: object, backtest: object | null, range?: object, band?: object[] | null,
 *   isStale: boolean } | null} Null until the first are known. Stale ones belong to an earlier
 *   preview. Someone who has stopped has no date to move, and so no range or band.
 */
export const useOdds = () => useContext(OddsContext);

/** Null where it would be too thin to see, as when nothing is invested. */
function visibleBand({ band }, { fiNumber }) {
  const top = Math.max(fiNumber, ...band.map(({ high }) => high));
  return band.some(({ low, high }) => high - Math.max(0, low) > top * THINNEST_BAND) ? band : null;
}

function* oddsOf(preview, saved) {
  const { projection } = preview;
  const backtest = yield* backtestIn(testedOnDate(preview));
  if (projection.stoppedIn !== null) return { preview, backtest };
  yield;
  const bandMonth = Math.min(
    projection.lastMonthIndex,
    Math.max(horizonOf(saved), horizonOf(projection)),
  );
  const range = yield* rangeOf(projection, bandMonth);
  return { preview, backtest, range, band: visibleBand(range, projection) };
}

export default function OddsScope({ children }) {
  const preview = useResting();
  const { projection: saved } = useSavedPlan();
  const hasSavings = useHasSavings();
  const isFocused = useIsFocused();
  const { found, isStale } = useWork(
    useCallback(() => oddsOf(preview, saved), [preview, saved]),
    { isPaused: !isFocused || !hasSavings, mustWait: useDrag().isHeld },
  );

  const odds = useMemo(() => found && { ...found, isStale }, [found, isStale]);
  return <OddsContext value={odds}>{children}</OddsContext>;
}
