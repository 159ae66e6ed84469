// A preview against market history, worked out once for all that show it. None of it is cheap enough
// for a step of the dial, and calling any of it loads the market record.
import { backtestOf } from '@/engine';

const backtests = new WeakMap();

/** The backtest of stopping on a preview's own date, or null if it has none. */
export function backtestOnDate({ projection }) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return null;
  if (!backtests.has(projection)) backtests.set(projection, backtestOf(projection, fiMonthIndex));
  return backtests.get(projection);
}

/** Rounded down, so that 100% means every start. */
export const lastedPctOf = ({ lasted, starts }) => Math.floor((lasted * 100) / starts);
