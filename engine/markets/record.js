// The market record: real monthly growth since 1871. `assets/markets/README.md` has its source.
import memoizeOne from 'memoize-one';
import { dayOfMonthIndex } from '../plan';
// By name, since Metro loads a default import at launch, and a named one on first use.
import { bonds, firstMonth, stocks } from './factors.json';

/** The number of months, each of which is a start. */
export const startCount = () => stocks.length;

/** 'YYYY-MM' for a start. */
export const startMonth = (start) => dayOfMonthIndex(`${firstMonth}-01`, start).slice(0, 7);

/** Each month's growth for a share of stocks, the rest being bonds, and its geometric `mean`. */
export const mixOf = memoizeOne((stockSharePct) => {
  const share = stockSharePct / 100;
  const months = [];
  let grown = 1;
  for (let month = 0; month < stocks.length; month++)
    grown *= months[month] = share * stocks[month] + (1 - share) * bonds[month];
  return { months, mean: grown ** (1 / months.length) };
});

/** The mix's yearly return after inflation, over the whole record. */
export const marketReturnPct = (stockSharePct) => (mixOf(stockSharePct).mean ** 12 - 1) * 100;
