// Would it have lasted? Stopping in a month, and living on from each start of the record.
//
// Taking 1,829 starts through 600 months each is too slow for a phone. So every amount is turned into
// the sum that, invested in January 1871, would have grown to it. Such sums need no growing: they simply
// add up, and tables of them give the cost of a whole run of equal needs in one subtraction.
import memoizeOne from 'memoize-one';
import { covers, FINAL_AGE, leverOf, planOf, withLever } from '../plan';
import {
  allCashOf,
  firstPassing,
  fixedWorthIn,
  mostSpending,
  needsOf,
  runOf,
  stateAt,
  worthOf,
} from '../projection';
import { mixOf, startCount, startMonth } from './record';

/** The share of starts that counts as safe. */
export const SAFE_PCT = 95;

const RAN_OUT = Infinity;

/** For each month: the sum of `worth` over all later months, each counting `shrink` times the one before. */
function sumsAhead(worth, shrink) {
  const sums = new Float64Array(worth.length);
  for (let month = worth.length - 1, sum = 0; month >= 0; month--) {
    sums[month] = sum;
    sum = sum * shrink + worth[month];
  }
  return sums;
}

/**
 * `worth[month]` is the 1871 sum that grows to 1 by that month, if `cashShare` of it does not grow. It
 * runs on past the record's end, from its beginning.
 */
const tablesOf = memoizeOne((stockSharePct, cashShare) => {
  const { months } = mixOf(stockSharePct);
  const length = months.length + FINAL_AGE * 12;
  const worth = new Float64Array(length);
  for (let month = 0, value = 1; month < length; month++) {
    worth[month] = value;
    value /= cashShare + (1 - cashShare) * months[month % months.length];
  }
  return {
    worth,
    ahead: sumsAhead(worth, 1),
    fixedAhead: memoizeOne((shrink) => sumsAhead(worth, shrink)),
  };
});

/**
 * What a projection has on stopping in a month, and the needs that follow, counted from that month and
 * cut at each of `cuts`. `plan` may have another spending than the projection's own.
 */
function retirementOf({ plan, run }, monthIndex, cuts = []) {
  const state = stateAt(run, monthIndex);
  const { total } = state;
  const cashShare = total > 0 ? Math.min(1, allCashOf(state) / total) : 0;

  const needs = [];
  for (const { from, to, rising, fixed, locked } of needsOf(run.schedule, plan).needs) {
    if (to <= monthIndex) continue;
    let start = Math.max(from, monthIndex);
    for (const end of [...cuts.filter((cut) => cut > start && cut < to), to]) {
      needs.push({
        from: start - monthIndex,
        to: end - monthIndex,
        rising,
        fixed: fixed && fixed * fixedWorthIn(run.schedule, start),
        locked: worthOf(locked, state),
      });
      start = end;
    }
  }
  const shrink = fixedWorthIn(run.schedule, 1);
  return { total, needs, shrink, ...tablesOf(leverOf(plan, 'stockSharePct'), cashShare) };
}

/** What a need costs from a start, up to month `to`, as a sum in 1871. */
function costOf({ ahead, fixedAhead, shrink }, { from, rising, fixed }, start, to) {
  const steady = rising * (ahead[start + from] - ahead[start + to]);
  if (!fixed) return steady;
  const sums = fixedAhead(shrink);
  return steady + fixed * (sums[start + from] - shrink ** (to - from) * sums[start + to]);
}

/**
 * Takes the starts from `first` to before `last` through a retirement, a need at a time. `left` has each
 * one's open money, as a sum in 1871. Within a need that only falls or only rises, so a start that
 * is still in credit at the end never ran out. It gives up once more than `mostFailures` have.
 * @param {(need: object, left: number[]) => void} [onNeed]
 * @returns {{ failed: number[], worst: { start: number, step: number, need: object } | null }}
 */
function sweep(retirement, { first = 0, last = startCount(), mostFailures = Infinity, onNeed }) {
  const { total, needs, shrink, worth, ahead, fixedAhead } = retirement;
  const left = new Float64Array(last);
  const failed = [];
  let worst = null;
  let open = 0;

  function fail(need, start, before) {
    failed.push(start);
    left[start] = RAN_OUT;
    if (worst && worst.need !== need) return;
    const hasFailedBy = (step) =>
      !covers((before - costOf(retirement, need, start, step)) / worth[start + step], 0);
    if (worst && !(worst.step > need.from + 1 && hasFailedBy(worst.step - 1))) return;
    worst = { start, step: firstPassing(need.from + 1, need.to, hasFailedBy) ?? need.to, need };
  }

  for (const need of needs) {
    const { from, to, rising, fixed, locked } = need;
    const opening = total - locked - open;
    open = total - locked;
    if (opening)
      for (let start = first; start < last; start++) left[start] += opening * worth[start];

    // Only someone who stops in debt can be short while money is coming in.
    const isIndebted = from === 0 && open < 0;
    const sums = fixed ? fixedAhead(shrink) : null;
    const fixedAtEnd = fixed * shrink ** (to - from);
    for (let start = first; start < last; start++) {
      const before = left[start];
      let after = before - rising * (ahead[start + from] - ahead[start + to]);
      if (sums) after -= fixed * sums[start + from] - fixedAtEnd * sums[start + to];
      left[start] = after;
      if (after >= 0 && !isIndebted) continue;
      const lowest = isIndebted
        ? Math.min(after, before - costOf(retirement, need, start, 1))
        : after;
      if (covers(lowest / worth[start + (lowest === after ? to : 1)], 0)) continue;
      fail(need, start, before);
      if (failed.length > mostFailures) return { failed, worst };
    }
    onNeed?.(need, left);
  }
  return { failed, worst };
}

/**
 * Stops in a month of a projection, from each start of the record.
 * @returns {{ monthIndex: number, starts: number, lasted: number, worst: { start: string, monthIndex:
 *   number } | null, failed: number[] }} `worst` is the run that ran out soonest, and in which month;
 *   `isWorstLockedOut` if it still had money locked away then. `failed` numbers the starts that ran out.
 */
export function backtestOf(projection, monthIndex) {
  const { failed, worst } = sweep(retirementOf(projection, monthIndex), {});
  return {
    monthIndex,
    starts: startCount(),
    lasted: startCount() - failed.length,
    worst: worst && { start: startMonth(worst.start), monthIndex: monthIndex + worst.step },
    worstStart: worst?.start ?? null,
    isWorstLockedOut: worst?.need.locked > 0,
    failed,
  };
}

/** The same for a plan, which it does not take the time to project in full. */
export function backtest(input, monthIndex) {
  const plan = planOf(input);
  return backtestOf({ plan, run: runOf(plan) }, monthIndex);
}

/** Whether stopping in a month lasts in `SAFE_PCT` of starts. Later is not always safer. */
export function isSafe(projection, monthIndex) {
  const mostFailures = Math.floor((startCount() * (100 - SAFE_PCT)) / 100);
  return (
    sweep(retirementOf(projection, monthIndex), { mostFailures }).failed.length <= mostFailures
  );
}

/** The most retirement spending, in whole units, at which stopping in a month is safe; or null. */
export const mostSafeSpending = ({ plan, run }, monthIndex) =>
  mostSpending((value) =>
    isSafe({ plan: withLever(plan, { mode: 'spending', value }), run }, monthIndex),
  );

/** The balances of some starts in each of `months`, from the one of stopping on. One that ran out has 0. */
function balancesIn(projection, months, first, last) {
  const retirement = retirementOf(projection, months[0], months);
  const { total, worth } = retirement;
  const rows = [Float64Array.of(Math.max(0, total))];
  function onNeed({ to, locked }, left) {
    if (to !== months[rows.length] - months[0]) return;
    const row = new Float64Array(last - first);
    for (let start = first; start < last; start++) {
      const balance = (left[start] + locked * worth[start]) / worth[start + to];
      if (balance > 0 && balance !== RAN_OUT) row[start - first] = balance;
    }
    rows.push(row.sort());
  }
  sweep(retirement, { first, last, onNeed });
  return rows;
}

function spacedMonths(first, last, gap) {
  const count = Math.ceil((last - first) / gap);
  return Array.from({ length: count + 1 }, (_, index) => Math.min(last, first + index * gap));
}

const POINTS_A_PATH = 12;

/**
 * Paths of `{ month, amount }` for a backtest. At each age, half of all starts held less than `typical`
 * and one in ten less than `poor`. `worst` is the run that ran out soonest, or null if none did.
 */
export function pathsOf(projection, { monthIndex, worst, worstStart }) {
  const lastMonth = projection.lastMonthIndex;
  const gap = Math.max(1, Math.ceil((lastMonth - monthIndex) / POINTS_A_PATH));
  const months = spacedMonths(monthIndex, lastMonth, gap);
  const rows = balancesIn(projection, months, 0, startCount());
  const ranked = (at, from, share) =>
    from.map((row, index) => ({
      month: at[index],
      amount: row[Math.ceil(row.length * share) - 1],
    }));
  const worstMonths = worst && spacedMonths(monthIndex, worst.monthIndex, 6);
  return {
    typical: ranked(months, rows, 0.5),
    poor: ranked(months, rows, 0.1),
    worst:
      worst &&
      ranked(worstMonths, balancesIn(projection, worstMonths, worstStart, worstStart + 1), 1),
  };
}
