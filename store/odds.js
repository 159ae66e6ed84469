// A preview tested against market history, worked out once and shared by every card that shows it.
// It is too slow to run at each step of the dial, and the first call loads the market record.
import { backtestOf, finish } from '@/engine';

const backtests = new WeakMap();

/** The backtest of stopping on a preview's own date, or null if it has none. */
export function backtestOnDate({ projection }) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return null;
  if (!backtests.has(projection))
    backtests.set(projection, finish(backtestOf(projection, fiMonthIndex)));
  return backtests.get(projection);
}

/** Rounded down, so that 100% means every start. */
export const lastedPctOf = ({ lasted, starts }) => Math.floor((lasted * 100) / starts);
