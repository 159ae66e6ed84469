// A stop is a month in which to stop working. The stepper offers this month, each birthday up to 100
// and the plan's own date. Someone who has stopped has this month alone.
import memoizeOne from 'memoize-one';
import {
  clampTo,
  enteredIn,
  monthsBetween,
  project,
  startsFromEstimates,
  USUAL_RETIREMENT_AGE,
} from '@/engine';
import { backtestIn, testedOnDate } from '@/store/odds';

/** The real today's month, which is later than month 0 once the balances are old. */
export const monthNow = (projection, today) =>
  Math.min(projection.lastMonthIndex, monthsBetween(projection.startDay, today));

const projectedFrom = memoizeOne((saved, today) => {
  const plan = { ...enteredIn(saved), startDay: today };
  return { plan, projection: project(plan) };
});

/**
 * What is tested for stopping in a month of a preview. Stopping this month uses the balances as they
 * were entered, however long ago, and not what they should have grown to. For someone who has stopped it is
 * what should be left today, since they have been living on those balances.
 * @returns {{ plan: object, projection: object, monthIndex: number }} The month is that projection's.
 */
export function testedIn({ plan, projection }, month, today) {
  if (projection.stoppedIn !== null) return testedOnDate({ plan, projection });
  if (
    month !== monthNow(projection, today) ||
    (projection.startDay === today && !startsFromEstimates(projection))
  )
    return { plan, projection, monthIndex: month };
  return { ...projectedFrom(projection.plan, today), monthIndex: 0 };
}

/** Stopping in a month of a preview, with what is `tested` for it. */
export const stopOf = (preview, month, today) => ({
  preview,
  month,
  today,
  tested: testedIn(preview, month, today),
  hasStopped: preview.projection.stoppedIn !== null,
});

/** Work that gives a stop with its backtest's `result`. */
export function* withBacktest(stop) {
  return { ...stop, result: yield* backtestIn(stop.tested) };
}

/** The plan's own month; with none, the usual age for retiring, or now for someone past it. */
export function firstStop({ fiMonthIndex, ageMonths, lastMonthIndex }, now) {
  const usual = USUAL_RETIREMENT_AGE * 12 - ageMonths;
  return fiMonthIndex ?? clampTo(usual, { min: now, max: lastMonthIndex });
}

/** The stops on either side of any month. One is undefined at an end. */
export function stopsAround({ fiMonthIndex, ageMonths, lastMonthIndex }, now, month) {
  const stops = [now, fiMonthIndex ?? now];
  for (let at = now + 12 - ((ageMonths + now) % 12); at <= lastMonthIndex; at += 12) stops.push(at);
  stops.sort((a, b) => a - b);
  return {
    earlier: stops.filter((stop) => stop < month).at(-1),
    later: stops.find((stop) => stop > month),
  };
}
