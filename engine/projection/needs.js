// What must be drawn from savings once work has stopped.
import { leverOf } from '../plan';
import { fixedWorthIn } from './schedule';
import { firstPassing } from './search';

/**
 * @typedef {object} Need A stretch, or a part of one, in which money only goes out or only comes in.
 *   The step that starts in a month needs `rising + fixed × fixedWorthIn(month)`, tax included.
 * @property {object} locked The pool of accounts that cannot pay for it.
 */

/** @returns {{ needs: Need[], yearlyAfter: number }} `yearlyAfter` goes on for ever after the last. */
export function needsOf(schedule, plan) {
  const spending = leverOf(plan, 'spending');
  const leftAfterTax = 1 - leverOf(plan, 'retirementTaxPct') / 100;
  const beforeTax = ({ stopped, stoppedFixed }, month) =>
    spending - 12 * (stopped + (stoppedFixed && stoppedFixed * fixedWorthIn(schedule, month)));
  /** Tax is paid on what is drawn, and not on a surplus. */
  const shareKept = (amount) => (amount > 0 ? leftAfterTax : 1);
  const needs = [];

  function addRecurring(stretch, from, to) {
    const isDrawing = (month) => beforeTax(stretch, month) > 0;
    // A fixed pension can cover spending at first, and fall short of it once prices have risen.
    const end =
      (stretch.stoppedFixed &&
        firstPassing(from, to - 1, (month) => isDrawing(month) !== isDrawing(from))) ||
      to;
    const kept = shareKept(beforeTax(stretch, from));
    const rising = (spending - 12 * stretch.stopped) / kept / 12;
    needs.push({
      from,
      to: end,
      rising,
      fixed: -stretch.stoppedFixed / kept,
      locked: stretch.locked,
    });
    if (end < to) addRecurring(stretch, end, to);
  }

  for (const stretch of schedule.stretches) {
    const { from, to, windfall, purchase, locked } = stretch;
    const last = windfall || purchase ? to - 1 : to;
    if (last > from) addRecurring(stretch, from, last);
    if (last === to) continue;
    const yearly = beforeTax(stretch, last);
    const rising = yearly / shareKept(yearly) / 12 + purchase / leftAfterTax - windfall;
    needs.push({ from: last, to, rising, fixed: 0, locked });
  }

  const yearlyAfter = Math.max(0, beforeTax(schedule.after, schedule.lastMonth)) / leftAfterTax;
  return { needs, yearlyAfter };
}
