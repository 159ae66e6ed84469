// What stands in a plan's way: a lock that holds its date back, and savings that run short.
import { dayOfMonthIndex } from './calendar';
import { withLever } from './levers';
import { LIMITS } from './limits';
import { covers } from './model';
import { project, stateIn } from './projection';
import { gapOf } from './target';

/**
 * The month that the total alone would give, and the most that is `missing` then outside the locked
 * accounts. Null if no lock holds the date back.
 */
export function lockDelayOf(projection) {
  const { enoughMonthIndex: monthIndex, fiMonthIndex, targets, today } = projection;
  if (monthIndex === fiMonthIndex) return null;
  const state = stateIn(projection, monthIndex);
  const gaps = targets.bridges
    .filter(({ month }) => month > monthIndex)
    .map((bridge) => gapOf(targets, bridge, state));
  return { monthIndex, date: dayOfMonthIndex(today, monthIndex), missing: Math.max(...gaps) };
}

/** A run keeps every month of a shortfall, so the lowest is among its states. */
const lowestOpen = ({ states }, lastMonth) =>
  states.reduce((low, state) =>
    state.month <= lastMonth && !covers(state.open, low.open) ? state : low,
  );

/**
 * The `date` on which the savings first run short, and the most that is `missing` before work stops.
 * It `deepens` if that comes later. Null if they never do.
 */
export function shortfallOf({ shortMonthIndex, fiMonthIndex, lastMonthIndex, run, today }) {
  if (shortMonthIndex === null) return null;
  const { month, open } = lowestOpen(run, fiMonthIndex ?? lastMonthIndex);
  return {
    date: dayOfMonthIndex(today, shortMonthIndex),
    missing: -open,
    deepens: month > shortMonthIndex,
  };
}

/**
 * No setting of the dial leaves more missing than this: the shortfall with no extra saving and the
 * lowest return, for someone who works to 100. It is 0 for a plan that cannot run short.
 */
export function worstShortfall(plan) {
  const { run, lastMonthIndex } = project({
    ...withLever(plan, { mode: 'extraMonthly', value: 0 }),
    dial: { mode: 'returnPct', value: LIMITS.nominalReturnPct.min },
  });
  const { open } = lowestOpen(run, lastMonthIndex);
  return covers(open, 0) ? 0 : -open;
}
