// The odds of the resting preview, for all that show them. They are worked out after a frame has shown
// the preview, and never while a finger is down, so they cost the launch and a drag nothing.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { finish, horizonOf, rangeOf } from '@/engine';
import { useDrag, useResting } from '@/shared/live/useLive';
import { afterFrame } from '@/shared/utils/afterFrame';
import { backtestOnDate } from '@/store/odds';
import { useHasSavings, useSavedPlan } from '@/store/selectors';

const WHILE_HELD_MS = 200;

/** As a share of the chart's height, which is a pixel or so. */
const THINNEST_BAND = 0.01;

const OddsContext = createContext(null);

/**
 * @returns {{ preview: object, range: object, band: object[] | null, backtest: object | null, isStale:
 *   boolean } | null} Null until the first are known. Stale ones belong to an earlier preview.
 */
export const useOdds = () => useContext(OddsContext);

/** Null where it would be too thin to see, as when nothing is invested. */
function visibleBand({ band }, { fiNumber }) {
  const top = Math.max(fiNumber, ...band.map(({ high }) => high));
  return band.some(({ low, high }) => high - Math.max(0, low) > top * THINNEST_BAND) ? band : null;
}

function oddsOf(preview, saved) {
  const { projection } = preview;
  const bandMonth = Math.min(
    projection.lastMonthIndex,
    Math.max(horizonOf(saved), horizonOf(projection)),
  );
  const range = finish(rangeOf(projection, bandMonth));
  return {
    preview,
    range,
    band: visibleBand(range, projection),
    backtest: backtestOnDate(preview),
  };
}

export default function OddsScope({ children }) {
  const preview = useResting();
  const { projection: saved } = useSavedPlan();
  const drag = useDrag();
  const [found, setFound] = useState(null);
  const isStale = found?.preview !== preview;
  const hasSavings = useHasSavings();
  const isWanted = useIsFocused() && hasSavings && isStale;

  useEffect(() => {
    if (!isWanted) return undefined;
    return afterFrame(() => {
      if (drag.isHeld()) return WHILE_HELD_MS;
      // As an updater, so that a fault in it reaches the screen's boundary.
      setFound(() => oddsOf(preview, saved));
    });
  }, [drag, isWanted, preview, saved]);

  const odds = useMemo(() => found && { ...found, isStale }, [found, isStale]);
  return <OddsContext value={odds}>{children}</OddsContext>;
}
