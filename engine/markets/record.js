// The market record: real monthly growth since 1871. `assets/markets/README.md` has its source.
import memoizeOne from 'memoize-one';
import { dayOfMonthIndex, FINAL_AGE } from '../plan';
import { ALL_INVESTED, blendedGrowth } from '../projection';
// By name, since Metro loads a default import at launch, and a named one on first use.
import { bonds, firstMonth, prices, stocks } from './factors.json';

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

/** What is left of a month's growth after a yearly fee. */
export const afterFee = (feePct) => (1 - feePct / 100) ** (1 / 12);

/** The mix's yearly return after inflation and any fee, over the whole record, beside any `steady` money. */
export function marketReturnPct(stockSharePct, feePct = 0, steady = ALL_INVESTED) {
  const { months, mean } = mixOf(stockSharePct);
  const kept = afterFee(feePct);
  const monthly =
    steady.share === 0
      ? mean * kept
      : months.reduce((grown, growth) => grown * blendedGrowth(steady, kept * growth), 1) **
        (1 / months.length);
  return (monthly ** 12 - 1) * 100;
}

/** A run that outlasts the record carries on from its beginning. This many months hold the longest. */
export const longRecordLength = () => startCount() + FINAL_AGE * 12;

/** The `level` of prices in each month of the long record, and the `lowest` that it is from then on. */
export const priceRecord = memoizeOne(() => {
  const level = new Float64Array(longRecordLength());
  const count = startCount();
  for (let month = 0; month < level.length; month++)
    level[month] =
      month <= count ? prices[month] : (level[count] * prices[month - count]) / prices[0];
  const lowest = level.slice();
  for (let month = level.length - 2; month >= 0; month--)
    lowest[month] = Math.min(level[month], lowest[month + 1]);
  return { level, lowest };
});

/** Stocks are down while they are under this share of their highest so far. */
const DOWN_BELOW = 0.8;

/** For each month of the long record, 1 if stocks are down at its start, else 0. */
export const downRecord = memoizeOne(() => {
  const isDown = new Uint8Array(longRecordLength());
  for (let month = 0, value = 1, highest = 1; month < stocks.length; month++) {
    isDown[month] = value < DOWN_BELOW * highest ? 1 : 0;
    value *= stocks[month];
    if (value > highest) highest = value;
  }
  return isDown.copyWithin(stocks.length, 0);
});

/** How many of some months had stocks down: from the `typical` start, and the `most` from any. */
export function downMonthsIn(months) {
  const isDown = downRecord();
  const counts = new Uint16Array(startCount());
  counts[0] = isDown.subarray(0, months).reduce((sum, one) => sum + one, 0);
  for (let start = 1; start < counts.length; start++)
    counts[start] = counts[start - 1] - isDown[start - 1] + isDown[start - 1 + months];
  const [typical, most] = atRanks(counts, 0.5, 1);
  return { typical, most };
}

/** The values that lie some shares of the way through a list, from the lowest. */
export function atRanks(values, ...shares) {
  const sorted = new Float64Array(values).sort();
  return shares.map((share) => sorted[Math.ceil(sorted.length * share) - 1]);
}
