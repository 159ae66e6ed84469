// What must be drawn from savings once work has stopped.
import { fixedWorthIn } from './schedule';
import { firstPassing } from './search';

/** What to withdraw for an amount. Tax is paid on what is drawn, and not on a surplus. */
export const withTax = (amount, tax) => (amount > 0 ? amount / (1 - tax) : amount);

/** What the one-off events at the end of a stretch take from savings. */
export const oneOffNeedOf = ({ purchase, windfall }, tax) => withTax(purchase, tax) - windfall;

/** A year's spending less recurring events, before tax, at the pace of the step that starts in a month. */
export const yearlyGapIn = (schedule, { stopped, stoppedFixed }, spending, month) =>
  spending - 12 * (stopped + (stoppedFixed && stoppedFixed * fixedWorthIn(schedule, month)));

/** The need of the step that starts in a month of a stretch. */
export const needIn = (schedule, stretch, month, spending, tax) =>
  withTax(yearlyGapIn(schedule, stretch, spending, month) / 12, tax) +
  (month + 1 === stretch.to ? oneOffNeedOf(stretch, tax) : 0);

/**
 * The schedule's stretches as they are for stopping in a month: from then on, with its terms paid, and cut
 * where one of those ends and at each of `cuts`.
 */
export function stretchesAfter({ stretches, terms }, stopMonth, cuts = []) {
  const ends = terms.map(({ months }) => stopMonth + months).concat(cuts);
  const parts = [];
  for (let index = 0, from = stopMonth; index < stretches.length; index++) {
    const stretch = stretches[index];
    while (from < stretch.to) {
      let { to, stopped, stoppedFixed } = stretch;
      for (let at = 0; at < ends.length; at++) {
        if (ends[at] <= from) continue;
        if (ends[at] < to) to = ends[at];
        stopped += terms[at]?.stopped ?? 0;
        stoppedFixed += terms[at]?.stoppedFixed ?? 0;
      }
      const { windfall, purchase } = to === stretch.to ? stretch : { windfall: 0, purchase: 0 };
      parts.push({ from, to, stopped, stoppedFixed, windfall, purchase });
      from = to;
    }
  }
  return parts;
}

/**
 * @typedef {object} Need Steps in which money only goes out or only comes in. Before tax, the one that
 *   starts in a month needs `rising + fixed × fixedWorthIn(month)`.
 * @property {number} drawn The part of `rising` that is taxed; and `drawnFixed`, that of `fixed`. The rate
 *   depends on the month of stopping, so it is left to whoever weighs the need.
 */

/** @returns {Need[]} */
export function needsAfter(schedule, stopMonth, spending) {
  const needs = [];

  function addRecurring(stretch, from, to) {
    const isDrawingIn = (month) => yearlyGapIn(schedule, stretch, spending, month) > 0;
    const draws = isDrawingIn(from);
    // A fixed pension can cover spending at first, and fall short of it once prices have risen.
    const end =
      (stretch.stoppedFixed &&
        firstPassing(from, to - 1, (month) => isDrawingIn(month) !== draws)) ||
      to;
    const rising = (spending - 12 * stretch.stopped) / 12;
    const fixed = -stretch.stoppedFixed;
    needs.push({
      from,
      to: end,
      rising,
      fixed,
      drawn: draws ? rising : 0,
      drawnFixed: draws ? fixed : 0,
    });
    if (end < to) addRecurring(stretch, end, to);
  }

  stretchesAfter(schedule, stopMonth).forEach((stretch) => {
    const { from, to, windfall, purchase } = stretch;
    const last = windfall || purchase ? to - 1 : to;
    if (last > from) addRecurring(stretch, from, last);
    if (last === to) return;
    const gap = yearlyGapIn(schedule, stretch, spending, last) / 12;
    const [rising, drawn] = [gap + purchase - windfall, Math.max(0, gap) + purchase];
    needs.push({ from: last, to, rising, fixed: 0, drawn, drawnFixed: 0 });
  });
  return needs;
}
