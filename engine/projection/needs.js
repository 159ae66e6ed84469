// What must be drawn from savings once work has stopped.
import { leverOf } from '../plan';
import { fixedWorthIn } from './schedule';
import { firstPassing } from './search';

/**
 * @typedef {object} Need A stretch, or a part of one, in which money only goes out or only comes in.
 *   The step that starts in a month needs `rising + fixed × fixedWorthIn(month)`, tax included.
 *
 * @typedef {{ spending: number, leftAfterTax: number }} Living Yearly spending once stopped, and the share
 *   of a withdrawal that can be spent.
 */

/** @returns {Living} */
export const livingOf = (plan) => ({
  spending: leverOf(plan, 'spending'),
  leftAfterTax: 1 - leverOf(plan, 'retirementTaxPct') / 100,
});

/** What to withdraw for an amount. Tax is paid on what is drawn, and not on a surplus. */
export const withTax = (amount, { leftAfterTax }) => (amount > 0 ? amount / leftAfterTax : amount);

/** What the one-off events at the end of a stretch take from savings. */
export const oneOffNeedOf = ({ purchase, windfall }, living) =>
  withTax(purchase, living) - windfall;

/** A year's spending less recurring events, before tax, at the pace of the step that starts in a month. */
export const yearlyGapIn = (schedule, { stopped, stoppedFixed }, { spending }, month) =>
  spending - 12 * (stopped + (stoppedFixed && stoppedFixed * fixedWorthIn(schedule, month)));

/** @returns {Need[]} */
export function needsOf(schedule, stretches, living) {
  const needs = [];

  function addRecurring(stretch, from, to) {
    const isDrawingAtFirst = yearlyGapIn(schedule, stretch, living, from) > 0;
    // A fixed pension can cover spending at first, and fall short of it once prices have risen.
    const end =
      (stretch.stoppedFixed &&
        firstPassing(
          from,
          to - 1,
          (month) => yearlyGapIn(schedule, stretch, living, month) > 0 !== isDrawingAtFirst,
        )) ||
      to;
    const kept = isDrawingAtFirst ? living.leftAfterTax : 1;
    const rising = (living.spending - 12 * stretch.stopped) / kept / 12;
    needs.push({ from, to: end, rising, fixed: -stretch.stoppedFixed / kept });
    if (end < to) addRecurring(stretch, end, to);
  }

  for (let index = 0; index < stretches.length; index++) {
    const stretch = stretches[index];
    const { from, to, windfall, purchase } = stretch;
    const last = windfall || purchase ? to - 1 : to;
    if (last > from) addRecurring(stretch, from, last);
    if (last === to) continue;
    const rising =
      withTax(yearlyGapIn(schedule, stretch, living, last), living) / 12 +
      oneOffNeedOf(stretch, living);
    needs.push({ from: last, to, rising, fixed: 0 });
  }
  return needs;
}
