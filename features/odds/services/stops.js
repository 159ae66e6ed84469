// The months that the stepper stops on: this one, each birthday up to 100, and the plan's own.
import { monthsBetween } from '@/engine/calendar';
import { clampTo, USUAL_RETIREMENT_AGE } from '@/engine/limits';

/** The real today's month, which is later than month 0 once the balances are old. */
export const monthNow = (projection, today) =>
  Math.min(projection.lastMonthIndex, monthsBetween(projection.today, today));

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
