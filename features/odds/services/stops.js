// A stop is a month in which to stop working. The stepper offers this month, each birthday up to 100
// and the plan's own date. Someone who has stopped has this month alone.
import { clampTo, USUAL_RETIREMENT_AGE } from '@/engine';
import { backtestIn } from '@/store/odds';

/** Stopping in a month of a preview. */
export const stopOf = ({ plan, projection }, monthIndex) => ({
  plan,
  projection,
  monthIndex,
  hasStopped: projection.stoppedIn !== null,
});

/** Work that gives a stop with its backtest's `result`. */
export function* withBacktest(stop) {
  return { ...stop, result: yield* backtestIn(stop) };
}

/** The plan's own month; with none, the usual age for retiring, or now for someone past it. */
export function firstStop({ fiMonthIndex, ageMonths, lastMonthIndex }) {
  const usual = USUAL_RETIREMENT_AGE * 12 - ageMonths;
  return fiMonthIndex ?? clampTo(usual, { min: 0, max: lastMonthIndex });
}

/** The stops on either side of any month. One is undefined at an end. */
export function stopsAround({ fiMonthIndex, ageMonths, lastMonthIndex }, month) {
  const stops = [0, fiMonthIndex ?? 0];
  for (let at = 12 - (ageMonths % 12); at <= lastMonthIndex; at += 12) stops.push(at);
  stops.sort((a, b) => a - b);
  return {
    earlier: stops.filter((stop) => stop < month).at(-1),
    later: stops.find((stop) => stop > month),
  };
}
