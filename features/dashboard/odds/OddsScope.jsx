// The odds of the resting preview, for all that show them. They are worked out after a frame has shown
// the preview, and never while a finger is down, so they cost the launch and a drag nothing.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useMemo } from 'react';
import { horizonOf, isSafe, rangeOf } from '@/engine';
import { useWork } from '@/shared/hooks/useWork';
import { useDrag, useResting } from '@/shared/live/useLive';
import { backtestIn, testedOnDate } from '@/store/odds';
import { useHasSavings, useSavedPlan } from '@/store/selectors';

/** As a share of the chart's height, which is a pixel or so. */
const THINNEST_BAND = 0.01;

const OddsContext = createContext(null);

/**
 * @returns {{ preview: object, backtest: object | null, sooner?: object | null, range?: object, band?: object[] | null,
 *   isStale: boolean } | null} Null until the first are known. Stale ones belong to an earlier
 *   preview. Someone who has stopped has no date to move, and so no range or band.
 */
export const useOdds = () => useContext(OddsContext);

/** Null where it would be too thin to see, as when nothing is invested. */
function visibleBand({ band }, { fiNumber }) {
  const top = Math.max(fiNumber, ...band.map(({ high }) => high));
  return band.some(({ low, high }) => high - Math.max(0, low) > top * THINNEST_BAND) ? band : null;
}

const LEAST_SOONER_MONTHS = 24;

/** The backtest of the earliest stop that was safe, going back a year at a time from two years before the date. */
function* soonerStopOf(projection) {
  let monthIndex = null;
  let next = (projection.fiMonthIndex ?? 0) - LEAST_SOONER_MONTHS;
  while (next >= 0 && monthIndex !== 0 && (yield* isSafe(projection, next))) {
    [monthIndex, next] = [next, Math.max(0, next - 12)];
    yield;
  }
  return yield* backtestIn({ projection, monthIndex });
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
  yield;
  const sooner = yield* soonerStopOf(projection);
  return { preview, backtest, sooner, range, band: visibleBand(range, projection) };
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
