// What follows stopping in a month: the stretches that are left, and when each lock opens.
import { locksOnStopping } from './pools';
import { allCashOf, stateAt, worthOf } from './simulation';

/**
 * The schedule's stretches from a month to the end of the one that holds `lastMonth`, as they are for
 * stopping in that month: with its terms paid, and cut where one ends and at each of `cuts`.
 * @returns {{ from: number, to: number, stopped: number, stoppedFixed: number, windfall: number, purchase: number }[]}
 */
export function stretchesAfter({ stretches, terms }, stopMonth, cuts, lastMonth = Infinity) {
  const ends = terms
    .map(({ months }) => stopMonth + months)
    .concat(cuts)
    .sort((a, b) => a - b);
  const parts = [];
  for (
    let index = 0, nextEnd = 0, from = stopMonth;
    index < stretches.length && from < lastMonth;
    index++
  ) {
    const stretch = stretches[index];
    while (from < stretch.to) {
      while (ends[nextEnd] <= from) nextEnd++;
      const isLast = !(ends[nextEnd] < stretch.to);
      let { stopped, stoppedFixed } = stretch;
      for (let at = 0; at < terms.length; at++) {
        if (from >= stopMonth + terms[at].months) continue;
        stopped += terms[at].stopped;
        stoppedFixed += terms[at].stoppedFixed;
      }
      const to = isLast ? stretch.to : ends[nextEnd];
      parts.push({
        from,
        to,
        stopped,
        stoppedFixed,
        windfall: isLast ? stretch.windfall : 0,
        purchase: isLast ? stretch.purchase : 0,
      });
      from = to;
    }
  }
  return parts;
}

/**
 * The `total` that a run has on stopping in a month, the share of it that is cash, and the `stretches` that
 * follow. Each has in `locked` what the accounts that cannot pay for it held on stopping.
 * @param {number[]} [cuts] More months in which to end a stretch.
 */
export function retirementOf(run, stopMonth, cuts = []) {
  const state = stateAt(run, stopMonth);
  const { total } = state;
  const locks = locksOnStopping(run.schedule.locks, stopMonth);
  const stretches = stretchesAfter(run.schedule, stopMonth, [
    ...cuts,
    ...locks.map(({ month }) => month),
  ]);
  for (let index = stretches.length - 1, locked = 0; index >= 0; index--) {
    while (locks.at(-1)?.month >= stretches[index].to) locked += worthOf(locks.pop().pool, state);
    stretches[index].locked = locked;
  }
  return { total, cashShare: total > 0 ? Math.min(1, allCashOf(state) / total) : 0, stretches };
}
