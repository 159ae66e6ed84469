// A preview tested against market history, worked out once and shared by every card that shows it.
// It is too slow to run at each step of the dial, and the first call loads the market record.
import { backtestOf, finish } from '@/engine';

const backtests = new WeakMap();

/**
 * What a preview's odds are for: stopping on its date, or living on from today for someone who has stopped.
 * @returns {{ plan: object, projection: object, monthIndex: number | null }} The month is null with no date.
 */
export const testedOnDate = ({ plan, projection }) => ({
  plan,
  projection,
  monthIndex: projection.stoppedIn === null ? projection.fiMonthIndex : 0,
});

/** The engine's `backtestOf`, as work that is done once for each month of a projection. Null for no month. */
export function* backtestIn({ projection, monthIndex }) {
  if (monthIndex === null) return null;
  if (!backtests.has(projection)) backtests.set(projection, new Map());
  const known = backtests.get(projection);
  if (!known.has(monthIndex)) known.set(monthIndex, yield* backtestOf(projection, monthIndex));
  return known.get(monthIndex);
}

/** The backtest of `testedOnDate` at once, for a snapshot, which cannot wait for it. */
export const backtestOnDate = (preview) => finish(backtestIn(testedOnDate(preview)));

/** Rounded down, so that 100% means every start. */
export const lastedPctOf = ({ lasted, starts }) => Math.floor((lasted * 100) / starts);

/** The share that was only short until a lock opened. With `lastedPctOf`, it makes 100 only if none ran out. */
export const lockedOutPctOf = ({ lasted, lockedOut, starts }) =>
  lastedPctOf({ lasted: lasted + lockedOut, starts }) - lastedPctOf({ lasted, starts });
