// What follows stopping in a month: the money that there is, and the stretches that it must last through.
import { stretchesAfter } from './needs';
import { rowsAt, stateAt, taxIn } from './run';
import { lockedUntil, openingsAfter } from './target';

/**
 * @typedef {object} Steady The money that markets do not move.
 * @property {number} share Its share of the total, which it keeps.
 * @property {number} cashShare The part of that share which only keeps pace with inflation.
 * @property {number} growth What it makes of each 1 of the total in a month.
 */

/** A month's growth of all the money, when what is invested is multiplied by `growth`. */
export const blendedGrowth = (steady, growth) => steady.growth + (1 - steady.share) * growth;

/** @type {Steady} */
export const ALL_INVESTED = { share: 0, cashShare: 0, growth: 0 };

function steadyOf(rows, total) {
  const steady = rows.filter(({ ownGrowth }) => ownGrowth !== null);
  if (total <= 0 || steady.length === 0) return ALL_INVESTED;
  const sumOf = (factorOf) => steady.reduce((sum, row) => sum + row.balance * factorOf(row), 0);
  const held = sumOf(() => 1);
  const whole = Math.max(total, held);
  return {
    share: held / whole,
    cashShare: sumOf(({ ownGrowth }) => (ownGrowth === 1 ? 1 : 0)) / whole,
    growth: sumOf(({ ownGrowth }) => ownGrowth) / whole,
  };
}

/**
 * The `total` that a run has on stopping in a month, its `steady` part, the rate of `tax` and the `stretches`
 * that follow. Each has in `locked` what the accounts that cannot pay for it held on stopping.
 * @param {number[]} [cuts] More months in which to end a stretch.
 */
export function retirementOf(run, stopMonth, cuts = []) {
  const { total } = stateAt(run, stopMonth);
  const rows = rowsAt(run, stopMonth);
  const ends = [...cuts, ...openingsAfter(rows, stopMonth)];
  const stretches = stretchesAfter(run.schedule, stopMonth, ends);
  for (const stretch of stretches) stretch.locked = lockedUntil(rows, stopMonth, stretch.to);
  return { total, steady: steadyOf(rows, total), tax: taxIn(run, stopMonth), stretches };
}
