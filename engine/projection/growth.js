// How investments grow, tabled a year at a time so that the simulation can cross a year in one move.
import { FINAL_AGE, monthlyGrowthOf } from '../plan';

/**
 * @typedef {object} GrowthYear Each list is indexed by the months gone, 0 to 12.
 * @property {number[]} grown What 1 invested at the start of the year has grown to.
 * @property {number[]} deposits The sum that, invested at the start of the year, would have grown to
 *   the same as 1 invested each month. At 1% a month, `deposits[2]` is 1 ÷ 1.01 + 1 ÷ 1.01² = 1.97.
 * @property {number[]} fixedDeposits The same for a monthly amount that does not rise with inflation.
 * @property {number} peak The highest of `grown`.
 */

/** @param {(month: number) => number} factorIn The real growth factor of months 0 to 11. */
export function growthYear(factorIn, inflationPct) {
  const leftAfterAMonth = (1 + inflationPct / 100) ** (-1 / 12);
  const grown = [1];
  const deposits = [0];
  const fixedDeposits = [0];
  let peak = 1;
  let fixedWorth = 1;
  for (let month = 0; month < 12; month++) {
    const next = grown[month] * factorIn(month);
    grown[month + 1] = next;
    deposits[month + 1] = deposits[month] + 1 / next;
    fixedDeposits[month + 1] = fixedDeposits[month] + fixedWorth / next;
    fixedWorth *= leftAfterAMonth;
    if (next > peak) peak = next;
  }
  return { grown, deposits, fixedDeposits, peak };
}

/** @returns {GrowthYear[]} The plan's own return, for every year of a life. */
export function steadyGrowth({ assumptions: { nominalReturnPct, inflationPct } }) {
  const factor = monthlyGrowthOf(nominalReturnPct, inflationPct);
  return Array(FINAL_AGE + 1).fill(growthYear(() => factor, inflationPct));
}
