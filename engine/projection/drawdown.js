// The years after stopping, at the plan's own return.
import {
  countedEvents,
  covers,
  kindOf,
  leverOf,
  monthsOf,
  planOf,
  stoppedFlowsOf,
  unlockMonthOf,
} from '../plan';
import { needIn } from './needs';
import { blendedGrowth, retirementOf } from './retirement';
import { runOf } from './run';
import { fixedWorthIn, worthAtStart } from './schedule';

/**
 * Lives on savings from a month until they run out, or to the plan's end. The lists are by the steps gone: the whole
 * balance, the part that can be reached, and in `gaps` and `needs` what each step took before and after tax.
 */
function liveOn(plan, run, stopMonth) {
  const { total, steady, tax, stretches } = retirementOf(run, stopMonth);
  const growth = blendedGrowth(steady, run.growth);
  const spending = leverOf(plan, 'spending');
  const life = {
    balances: [total],
    open: [total - (stretches[0]?.locked ?? 0)],
    gaps: [0],
    needs: [0],
  };

  let [balance, grown, gap, need] = [total, 1, 0, 0];
  for (const stretch of stretches) {
    const { from, to, stoppedFixed, locked } = stretch;
    for (let month = from; month < to; month++) {
      // Within a stretch, only a fixed amount or the one-offs at its end can change the need.
      if (month === from || month === to - 1 || stoppedFixed) {
        gap = needIn(run.schedule, stretch, month, spending, 0);
        need = needIn(run.schedule, stretch, month, spending, tax);
      }
      balance = balance * growth - need;
      grown *= growth;
      life.balances.push(balance);
      life.open.push(balance - locked * grown);
      life.gaps.push(gap);
      life.needs.push(need);
      if (balance < 0 && !covers(balance, 0)) return life;
    }
  }
  return life;
}

/** Income and windfalls in the steps between two months, for stopping in a month. */
function incomeBetween(plan, schedule, stopMonth, first, last) {
  const { timeline } = schedule;
  const leftAfterAMonth = fixedWorthIn(schedule, 1);
  const fixedWorthOver = (from, to) =>
    leftAfterAMonth === 1
      ? to - from
      : (fixedWorthIn(schedule, from) - fixedWorthIn(schedule, to)) / (1 - leftAfterAMonth);
  let income = 0;
  for (const event of countedEvents(plan)) {
    const { sign, changes, isOnce } = kindOf(event);
    if (isOnce && sign > 0) {
      const { from } = monthsOf(event, timeline);
      if (from > first && from <= last) income += event.amount;
    }
    if (changes !== 'income') continue;
    const [{ from, until, yearly, isFixed }] = stoppedFlowsOf(
      event,
      timeline,
      timeline.stoppedIn ?? stopMonth,
    );
    const [start, end] = [Math.max(from, first), Math.min(until, last)];
    if (start < end)
      income +=
        (yearly / 12) *
        worthAtStart(isFixed, plan) *
        (isFixed ? fixedWorthOver(start, end) : end - start);
  }
  return income;
}

/**
 * A row for each `age`, from month `from` to month `to`, in whole units that add up two ways:
 * `spending` + `tax` = `income` + `withdrawal` + `unpaid`, and `left` = the last one + `growth` − `withdrawal`.
 * Only the row in which the money runs out has anything unpaid.
 */
function rowsOf(plan, schedule, stopMonth, { balances, gaps, needs }) {
  const { ageMonths } = schedule.timeline;
  const lastMonth = stopMonth + balances.length - 1;
  const rows = [];
  for (let from = stopMonth, before = Math.round(balances[0]); from < lastMonth;) {
    const to = Math.min(lastMonth, from + 12 - ((ageMonths + from) % 12));
    const sumOf = (amounts) =>
      amounts.slice(from - stopMonth + 1, to - stopMonth + 1).reduce((sum, one) => sum + one);
    const exactIncome = incomeBetween(plan, schedule, stopMonth, from, to);
    const gap = sumOf(gaps);
    const [spending, income, tax, balance] = [
      gap + exactIncome,
      exactIncome,
      sumOf(needs) - gap,
      balances[to - stopMonth],
    ].map((amount) => Math.round(amount) + 0);
    const left = Math.max(0, balance);
    const unpaid = left - balance;
    const withdrawal = spending + tax - income - unpaid;
    const age = Math.floor((ageMonths + from) / 12);
    rows.push({
      age,
      from,
      to,
      spending,
      income,
      tax,
      withdrawal,
      unpaid,
      growth: left - before + withdrawal,
      left,
    });
    [from, before] = [to, left];
  }
  return rows;
}

/**
 * Stops in a month of a projection.
 * @returns `runsOutMonthIndex`, and `lockedOutMonthIndex` if the money that can be reached runs out before
 *   it, each null for never; what is `left` at 100; `balances` and `open`, the whole and the reachable
 *   money in each month from `monthIndex` on; and the yearly `rows`.
 */
export function drawdownOf({ plan, run }, monthIndex) {
  const life = liveOn(plan, run, monthIndex);
  const { balances, open } = life;
  const hasRunOut = balances.length > 1 && !covers(balances.at(-1), 0);
  const stepsLasted = balances.length - (hasRunOut ? 2 : 1);
  const isLockedOut = (amount, step) =>
    amount < 0 && step > 0 && step <= stepsLasted && !covers(amount, 0);
  const lockedOutStep = open[0] < balances[0] ? open.findIndex(isLockedOut) : -1;
  let rows;
  return {
    monthIndex,
    runsOutMonthIndex: hasRunOut ? monthIndex + stepsLasted + 1 : null,
    lockedOutMonthIndex: lockedOutStep < 0 ? null : monthIndex + lockedOutStep,
    left: hasRunOut ? 0 : balances.at(-1),
    balances,
    open,
    // On first use, since only one screen lists them.
    get rows() {
      return (rows ??= rowsOf(plan, run.schedule, monthIndex, life));
    },
  };
}

/** The same for a plan, which it does not take the time to project in full. */
export function drawdown(input, monthIndex) {
  const plan = planOf(input);
  return drawdownOf({ plan, run: runOf(plan) }, monthIndex);
}

/**
 * What starts, ends, is paid once or opens after stopping in a month, soonest first. Each belongs to the row
 * whose `from` ≤ its `monthIndex` < `to`. An event that is under way on stopping starts only if it waited for that.
 * @param {{ accounts: object[], events: object[] }} saved A projection's own plan has no names of accounts.
 * @returns {{ kind: 'starts' | 'ends' | 'once' | 'opens', item: object, monthIndex: number }[]}
 */
export function changesAfter(saved, projection, monthIndex) {
  const stopMonth = projection.stoppedIn ?? monthIndex;
  const changes = [];
  const add = (kind, item, month) =>
    month >= monthIndex &&
    month < projection.endMonthIndex &&
    changes.push({ kind, item, monthIndex: month });
  for (const event of countedEvents(saved)) {
    const { isOnce, isLoan, needsWork } = kindOf(event);
    const { from, until } = monthsOf(event, projection, stopMonth);
    if (needsWork || until <= Math.max(from, monthIndex)) continue;
    if (isOnce) add('once', event, from - 1);
    else if (event.fromAge !== null) add(isLoan ? 'ends' : 'starts', event, from);
    add('ends', event, until);
  }
  for (const account of saved.accounts)
    if (unlockMonthOf(account, projection) > monthIndex)
      add('opens', account, unlockMonthOf(account, projection, stopMonth));
  return changes.sort((a, b) => a.monthIndex - b.monthIndex);
}
