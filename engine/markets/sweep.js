// Takes starts of the record through a retirement.
//
// Taking 1,829 starts through 600 months each is too slow for a phone. So every amount is turned into
// the sum that, invested in January 1871, would have grown to it. Such sums need no growing: they simply
// add up, and tables of them give the cost of a whole run of like needs in one subtraction.
import memoizeOne from 'memoize-one';
import { covers, leverOf, loansOf, paymentsOf } from '../plan';
import {
  blendedGrowth,
  firstPassing,
  fixedWorthIn,
  oneOffNeedOf,
  retirementOf,
  withTax,
} from '../projection';
import { afterFee, downRecord, longRecordLength, mixOf, priceRecord, startCount } from './record';

/**
 * @typedef {object} Need The steps between two months, counted from stopping. Before tax, each takes
 *   `rising`, less `cut` while stocks are down, plus `fixed` at the prices of the month of stopping.
 * @property {number} once One-off events, tax included. A need that has any is one step long.
 * @property {number} locked What the accounts that cannot pay for it held on stopping.
 * @property {boolean} isMixed Whether it may draw in some months and add in others.
 * @property {number} taxFactor What each unit of a month that draws takes from savings.
 */

/** The balance of a start that has run out. It is never short again, so it needs no test of its own. */
export const RAN_OUT = Infinity;

/** For each month, the sum of some amounts over all later months. */
function sumsAhead(amounts) {
  const sums = new Float64Array(amounts.length);
  for (let month = amounts.length - 2; month >= 0; month--)
    sums[month] = sums[month + 1] + amounts[month + 1];
  return sums;
}

/**
 * `worth[month]` is the 1871 sum that grows to 1 by that month, with some `share` of it steady. `ahead`
 * adds those up; `downAhead` only where stocks were down, and `fixedAhead` for 1 that does not rise.
 */
const tablesOf = memoizeOne((stockSharePct, feePct, share, growth) => {
  const { months } = mixOf(stockSharePct);
  const [steady, kept] = [{ share, growth }, afterFee(feePct)];
  const worth = new Float64Array(longRecordLength());
  for (let month = 0, value = 1; month < worth.length; month++) {
    worth[month] = value;
    value /= blendedGrowth(steady, kept * months[month % months.length]);
  }
  // A step is paid at its end, but goes by the stocks and the prices of its start.
  const byStep = (record, combine) =>
    sumsAhead(worth.map((value, month) => month && combine(value, record[month - 1])));
  return {
    worth,
    ahead: sumsAhead(worth),
    downAhead: memoizeOne(() => byStep(downRecord(), (value, isDown) => value * isDown)),
    fixedAhead: memoizeOne(() => byStep(priceRecord().level, (value, level) => value / level)),
  };
});

/** The most that falling prices ever made a fixed amount worth. */
const mostFixedWorth = memoizeOne(() => {
  const { level, lowest } = priceRecord();
  return level.reduce((most, price, month) => Math.max(most, price / lowest[month]), 1);
});

/**
 * All that a sweep needs for stopping in a month. `plan` may have another spending than the run's own.
 * @param {number[]} [cuts] Months in which a need must end.
 */
export function courseOf({ plan, run }, stopMonth, cuts) {
  const { total, steady, tax, stretches } = retirementOf(run, stopMonth, cuts);
  const spending = leverOf(plan, 'spending');
  // A loan cannot be paid any less in a crash, and one that has ended is no longer there to cut.
  const cut =
    (Math.max(0, spending - paymentsOf(loansOf(plan))) / 12) * (leverOf(plan, 'crashCutPct') / 100);
  const fixedWorth = fixedWorthIn(run.schedule, stopMonth);

  const needs = [];
  for (const stretch of stretches) {
    const { from, to, locked } = stretch;
    const rising = spending / 12 - stretch.stopped;
    const fixed = -stretch.stoppedFixed * fixedWorth;
    const mostFixed = fixed && fixed * mostFixedWorth();
    const alwaysAdds = rising + Math.max(0, mostFixed) <= 0;
    const isMixed = !alwaysAdds && rising - cut + Math.min(0, mostFixed) < 0;
    const taxFactor = alwaysAdds ? 1 : withTax(1, tax);
    const add = (start, end, once) =>
      start < end &&
      needs.push({
        from: start - stopMonth,
        to: end - stopMonth,
        rising,
        cut,
        fixed,
        once,
        locked,
        isMixed,
        taxFactor,
      });
    const once = oneOffNeedOf(stretch, tax);
    add(from, once ? to - 1 : to, 0);
    if (once) add(to - 1, to, once);
  }

  const { worth, ahead, ...tables } = tablesOf(
    leverOf(plan, 'stockSharePct'),
    leverOf(plan, 'feePct'),
    steady.share,
    steady.growth,
  );
  return {
    total,
    steady,
    needs,
    worth,
    ahead,
    downAhead: cut ? tables.downAhead() : null,
    fixedAhead: needs.some(({ fixed }) => fixed) ? tables.fixedAhead() : null,
    level: needs.some(({ fixed }) => fixed) ? priceRecord().level : null,
  };
}

/** What the steps of a need between two months cost from a start, if they all draw or all add. */
function costOf({ ahead, downAhead, fixedAhead, level }, need, start, from, to) {
  const [first, last] = [start + from, start + to];
  const steps = ahead[first] - ahead[last];
  let cost = need.rising * steps;
  if (need.cut) cost -= need.cut * (downAhead[first] - downAhead[last]);
  if (need.fixed) cost += need.fixed * level[start] * (fixedAhead[first] - fixedAhead[last]);
  return cost * need.taxFactor + need.once * steps;
}

/**
 * Where sweeps gather what they find: each start's balance as a sum in 1871, those that `failed`, which is
 * to be short of open money, and the `worst` of them.
 */
export const blankFindings = () => ({
  left: new Float64Array(startCount()),
  hasFailed: new Uint8Array(startCount()),
  failed: [],
  worst: null,
});

/** Notes that a start is short. It gives the last step in which that would make it the worst so far. */
function noteFailure({ hasFailed, failed, worst }, start) {
  if (hasFailed[start]) return 0;
  hasFailed[start] = 1;
  failed.push(start);
  if (!worst) return Infinity;
  return worst.start < start ? worst.step - 1 : worst.step;
}

/**
 * A start's balance after the steps of a need from a month on, in all of which it falls, or in all rises.
 * @param {number} after That balance, if it has not run out on the way.
 */
function crossAtOnce(course, need, start, from, before, after, findings) {
  const { worth } = course;
  const locked = need.locked * worth[start];
  const step = after < before ? need.to : from + 1;
  const lowest = after < before ? after : before - costOf(course, need, start, from, step);
  if (covers((lowest - locked) / worth[start + step], 0)) return after;

  const lastStep = noteFailure(findings, start);
  if (lastStep > from) {
    const isShortIn = (at) =>
      !covers((before - costOf(course, need, start, from, at) - locked) / worth[start + at], 0);
    if (lastStep >= step || isShortIn(lastStep))
      findings.worst = {
        start,
        step: firstPassing(from + 1, step, isShortIn) ?? step,
        locked: need.locked,
      };
  }
  return locked && covers(lowest / worth[start + step], 0) ? after : RAN_OUT;
}

/** The same for a mixed need: month by month, until prices have risen so far that it always draws. */
function crossByMonth(course, need, start, before, findings) {
  const { worth } = course;
  const { level, lowest } = priceRecord();
  const isDown = downRecord();
  const { rising, cut, once, taxFactor } = need;
  const fixed = need.fixed * level[start];
  const locked = need.locked * worth[start];
  const alwaysDrawsAt = rising > cut ? -fixed / (rising - cut) : Infinity;
  let left = before;
  for (let month = start + need.from, end = start + need.to; month < end; month++) {
    if (lowest[month] >= alwaysDrawsAt) {
      const after = left - costOf(course, need, start, month - start, need.to);
      return crossAtOnce(course, need, start, month - start, left, after, findings);
    }
    const gap = rising - cut * isDown[month] + fixed / level[month];
    left -= ((gap > 0 ? gap * taxFactor : gap) + once) * worth[month + 1];
    if (left >= locked || covers((left - locked) / worth[month + 1], 0)) continue;
    const step = month + 1 - start;
    if (step <= noteFailure(findings, start)) findings.worst = { start, step, locked: need.locked };
    if (!covers(left / worth[month + 1], 0)) return RAN_OUT;
  }
  return left;
}

/**
 * Takes the starts from `first` to before `last` through a course, a need at a time.
 * @param {(need: Need, left: Float64Array) => void} [onNeed]
 */
export function sweep(course, first, last, findings, onNeed) {
  const { total, needs, worth, ahead, downAhead, fixedAhead, level } = course;
  const { left } = findings;
  for (let start = first; start < last; start++) left[start] = total * worth[start];

  for (const need of needs) {
    const { from, to, locked } = need;
    const rising = need.rising * need.taxFactor + need.once;
    const cut = need.cut * need.taxFactor;
    const fixed = need.fixed * need.taxFactor;
    // Only someone who stops in debt can be short at the start of a need and not at its end.
    const floor = from === 0 && total < locked ? Infinity : locked;
    if (need.isMixed) {
      for (let start = first; start < last; start++)
        if (left[start] !== RAN_OUT)
          left[start] = crossByMonth(course, need, start, left[start], findings);
    } else {
      // This repeats `costOf`, since a call for each start would double the time of the whole test.
      for (
        let start = first, begin = first + from, end = first + to;
        start < last;
        start++, begin++, end++
      ) {
        let after = left[start] - rising * (ahead[begin] - ahead[end]);
        if (cut) after += cut * (downAhead[begin] - downAhead[end]);
        if (fixed) after -= fixed * level[start] * (fixedAhead[begin] - fixedAhead[end]);
        const isClear = after >= (floor && floor * worth[start]);
        left[start] = isClear
          ? after
          : crossAtOnce(course, need, start, from, left[start], after, findings);
      }
    }
    onNeed?.(need, left);
  }
}
