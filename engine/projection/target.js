// What it takes to stop working in a month. docs/model.md has the rule and its reasons.
import { covers } from '../plan';
import { lockedPartOf } from './ledger';
import { needsAfter, withTax, yearlyGapIn } from './needs';
import { rowsAt, stateAt, taxIn } from './run';
import { fixedWorthIn } from './schedule';
import { firstMonth } from './search';
import { weightsOf } from './weights';

/** All that the target of each month of a run is worked out from. */
export function targetsOf(run, spending, { withdrawalRatePct }) {
  const { schedule, rows } = run;
  const { after, endMonth, terms } = schedule;
  const needs = needsAfter(schedule, 0, spending);
  const yearlyAfter = Math.max(0, yearlyGapIn(schedule, after, spending, endMonth));
  const lastChange = needs.findLast(
    ({ rising, drawn, fixed }) => fixed || rising !== yearlyAfter / 12 || drawn !== rising,
  );
  const weights = weightsOf(withdrawalRatePct, schedule.inflation);
  return {
    run,
    schedule,
    spending,
    needs,
    // `yearlyAfter` is the need that goes on for ever after the plan's end, before tax.
    early: { weights: weights.early, yearlyAfter },
    atRate: { weights: weights.atRate, yearlyAfter: Math.min(yearlyAfter, spending) },
    /** From this month on the need never changes, and the target is the spec's own formula, with tax. */
    steadyFrom: terms.length > 0 ? endMonth : (lastChange?.to ?? 0),
    steadyTarget: (yearlyAfter * 100) / withdrawalRatePct,
    lastOpening: Math.max(0, ...rows.map(({ opensIn }) => opensIn)),
    // By month, each filled in on first use.
    knownNeeds: [],
    knownTargets: [],
    knownLocks: [],
  };
}

/** The needs that follow stopping in a month. They may begin with some that are over by then. */
export const needsFollowing = ({ schedule, spending, needs, knownNeeds }, month) =>
  schedule.terms.length > 0 ? (knownNeeds[month] ??= needsAfter(schedule, month, spending)) : needs;

/**
 * Adds up the needs after a month under one weighting, and gives the highest that the sum ever gets, so that
 * later money never pays for earlier years.
 * @param {object} weighting The `early` or the `atRate` of the targets.
 * @param {number} until The last step that counts, or Infinity.
 */
export function weigh(targets, { weights, yearlyAfter }, month, until) {
  const { run, schedule } = targets;
  const { upTo, fixedUpTo } = weights;
  const needs = needsFollowing(targets, month);
  const fixedWorth = fixedWorthIn(schedule, month);
  const taxOnEach = withTax(1, taxIn(run, month)) - 1;
  let sum = 0;
  let highest = 0;
  for (let index = 0, start = 0; index < needs.length; index++) {
    const need = needs[index];
    const end = (need.to < until ? need.to : until) - month;
    if (end <= 0) continue;
    sum += (need.rising + need.drawn * taxOnEach) * (upTo[end] - upTo[start]);
    if (need.fixed)
      sum +=
        (need.fixed + need.drawnFixed * taxOnEach) *
        fixedWorth *
        (fixedUpTo[end] - fixedUpTo[start]);
    if (sum > highest) highest = sum;
    if (need.to >= until) return highest;
    start = end;
  }
  sum += (yearlyAfter / 12) * (1 + taxOnEach) * (weights.total - upTo[schedule.endMonth - month]);
  return sum > highest ? sum : highest;
}

const moreCareful = (targets, month, until) =>
  Math.max(
    weigh(targets, targets.early, month, until),
    weigh(targets, targets.atRate, month, until),
  );

/** The target for stopping in a month, locks aside. */
export const targetIn = (targets, month) =>
  (targets.knownTargets[month] ??=
    month >= targets.steadyFrom
      ? withTax(targets.steadyTarget, taxIn(targets.run, month))
      : moreCareful(targets, month, Infinity));

/** The later months in which some rows open, for stopping in a month; soonest first. */
export function openingsAfter(rows, stopMonth) {
  const months = [];
  for (let at = 0; at < rows.length; at++) {
    const month = Math.min(rows[at].opensIn, stopMonth + rows[at].wait);
    if (month > stopMonth && !months.includes(month)) months.push(month);
  }
  return months.sort((a, b) => a - b);
}

/** What is locked, on stopping, in the rows that open in `month` or later. */
export function lockedUntil(rows, stopMonth, month) {
  let locked = 0;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    if (row.opensIn >= month && stopMonth + row.wait >= month) locked += lockedPartOf(row);
  }
  return locked;
}

/**
 * The lock that asks the most of some rows on stopping: the `month` in which it opens, the `bridge` that pays
 * for living until then, and the money that is `locked` until then or later. Null if all are open.
 */
export function tightestLock(targets, stopMonth, rows = rowsAt(targets.run, stopMonth)) {
  const locks = (targets.knownLocks[stopMonth] ??= openingsAfter(rows, stopMonth).map((month) => ({
    month,
    bridge: moreCareful(targets, stopMonth, month),
  })));
  let tightest = null;
  for (let index = locks.length - 1; index >= 0; index--) {
    const { month, bridge } = locks[index];
    const locked = lockedUntil(rows, stopMonth, month);
    if (!tightest || bridge + locked > tightest.bridge + tightest.locked)
      tightest = { month, bridge, locked };
  }
  return tightest;
}

/**
 * The total that it takes to stop in a month: its target, or more if too much is locked.
 * @param {object[]} [rows] Those of another ledger than the targets' own.
 */
export function requiredIn(targets, month, rows) {
  const target = targetIn(targets, month);
  const lock = month < targets.lastOpening && tightestLock(targets, month, rows);
  return lock && lock.bridge + lock.locked > target ? lock.bridge + lock.locked : target;
}

/** More than the half cent by which a total may fall short, and any rounding. */
export const MARGIN = 1;

/** No step draws more than this before tax, purchases aside. A term counts twice, since its end moves too. */
function mostDrawnInAStep({ schedule: { stretches, after, terms }, spending }) {
  const costOf = ({ stopped, stoppedFixed }) => -stopped - Math.min(0, stoppedFixed);
  const usual = Math.max(0, spending / 12 + Math.max(costOf(after), ...stretches.map(costOf)));
  return terms.reduce((sum, term) => sum + 2 * Math.abs(term.stopped + term.stoppedFixed), usual);
}

/**
 * The first month, up to `lastMonth`, whose total meets its target, locks aside; or null.
 *
 * Weighing every month would be slow. But waiting a month lowers the target by no more than that month would
 * have drawn, and by what a lower tax saves. So this keeps a floor under the target, and weighs a month
 * only if the total has reached that.
 */
export function firstEnoughMonth(targets, lastMonth) {
  const { run, schedule, early } = targets;
  const mostAStep = mostDrawnInAStep(targets);
  const mostInAll = schedule.stretches.reduce(
    (sum, { purchase }) => sum + purchase,
    mostAStep * early.weights.total,
  );
  let floor = -Infinity;
  let lastCost = 1;
  for (let month = 0, stretch = schedule.first; month <= lastMonth; month++) {
    const { total, tax } = run.states[month] ?? stateAt(run, month);
    const costOfOne = 1 / (1 - tax);
    floor -= mostAStep * lastCost;
    if (month === stretch.to) {
      floor -= stretch.purchase * lastCost;
      stretch = stretch.next;
    }
    if (costOfOne < lastCost) floor -= mostInAll * (lastCost - costOfOne);
    lastCost = costOfOne;
    if (total + MARGIN < floor) continue;
    floor = targetIn(targets, month);
    if (covers(total, floor)) return month;
  }
  return null;
}

/** The date: the first month from then on that also has enough to get by until each lock opens; or null. */
export function firstStopMonth(targets, lastMonth, from = firstEnoughMonth(targets, lastMonth)) {
  if (from === null) return null;
  let opening = 0;
  return firstMonth(from, lastMonth, (month) => {
    const { total } = stateAt(targets.run, month);
    // Most months fail on the lock that the one before failed on, which saves weighing the rest.
    if (opening > month) {
      const locked = lockedUntil(rowsAt(targets.run, month), month, opening);
      if (locked > 0 && total + MARGIN < locked + weigh(targets, targets.early, month, opening))
        return false;
    }
    opening = tightestLock(targets, month)?.month;
    return covers(total, requiredIn(targets, month));
  });
}
