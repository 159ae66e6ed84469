// How investments grow, as the simulation takes it: a year at a time, so that it can cross up to
// twelve months in one move.
import { FINAL_AGE } from './limits';
import { monthlyGrowthOf } from './model';

/**
 * @typedef {object} GrowthYear Each list is indexed by the months gone, 0 to 12.
 * @property {number[]} compound What 1 at the start of the year has grown to.
 * @property {number[]} worth What 1 a month so far is worth at the start of the year.
 * @property {number[]} fixedWorth The same for an amount that does not rise with inflation.
 * @property {number} peak The highest of `compound`.
 *
 * @typedef {GrowthYear[]} Growth One for each year of a run.
 */

/** @param {(month: number) => number} factorIn The real growth factor of months 0 to 11. */
export function growthYear(factorIn, inflationPct) {
  const fade = (1 + inflationPct / 100) ** (-1 / 12);
  const compound = [1];
  const worth = [0];
  const fixedWorth = [0];
  let peak = 1;
  for (
    let month = 1, grown = 1, sum = 0, fixed = 1, fixedSum = 0;
    month <= 12;
    month++, fixed *= fade
  ) {
    compound[month] = grown *= factorIn(month - 1);
    worth[month] = sum += 1 / grown;
    fixedWorth[month] = fixedSum += fixed / grown;
    if (grown > peak) peak = grown;
  }
  return { compound, worth, fixedWorth, peak };
}

/** @returns {Growth} The plan's own return, in every month. */
export function steadyGrowth({ assumptions: { nominalReturnPct, inflationPct } }) {
  const factor = monthlyGrowthOf(nominalReturnPct, inflationPct);
  return Array(FINAL_AGE + 1).fill(growthYear(() => factor, inflationPct));
}
