// The balance while working: the one simulation, for a steady return and for market history alike.
import { covers, firstPassing, HALF_A_CENT } from './model';

/**
 * @typedef {object} State The money in a month.
 * @property {number} total
 * @property {number} open Investments that are not locked. Below zero, it is a shortfall.
 * @property {number} cash Cash that is not locked.
 * @property {object} locked The pool that is still locked. Its value follows from `grown` (1 invested
 *   in month 0), `annuity` (1 invested each month) and `deposits` (1 kept as cash each month).
 * @property {number} ceiling No total since the state before was higher.
 * @property {object} stretch With `year`, what led here from the state before.
 */

export const investedIn = (pool, { grown, annuity }) =>
  pool.balance * grown + pool.contribution * annuity;

export const cashIn = (pool, { deposits }) => pool.cash + pool.cashContribution * deposits;

function startOf({ first: { open, locked } }) {
  const total = Math.round((open.balance + open.cash + locked.balance + locked.cash) * 100) / 100;
  return {
    month: 0,
    total,
    open: open.balance,
    cash: open.cash,
    locked,
    grown: 1,
    annuity: 0,
    deposits: 0,
    ceiling: total,
    stretch: null,
    year: null,
  };
}

/**
 * The state in month `until`, which is within the same stretch and year; or, if open investments
 * could run out on the way, in the very next month.
 */
function advance(schedule, before, stretch, year, until) {
  const { month: from, open: start } = before;
  const { compound, worth, fixedWorth } = year;
  const a = from % 12;
  const scale = schedule.savingGrowth ** ((from - a) / 12);
  const flow = stretch.open.contribution * scale + schedule.extraSaving + stretch.working;
  const fixed =
    stretch.workingFixed && stretch.workingFixed / schedule.inflation ** ((from - a) / 12);

  // In the money of the year's start, each flow only adds up, so its sum bounds the months between.
  const b = a + until - from;
  const held = start / compound[a];
  const span = worth[b] - worth[a];
  const flows = flow * span;
  const fixedFlows = fixed && fixed * (fixedWorth[b] - fixedWorth[a]);
  const out = (flows < 0 ? flows : 0) + (fixedFlows < 0 ? fixedFlows : 0);
  if (held + out < 0 && b > a + 1) return advance(schedule, before, stretch, year, from + 1);

  const grownBy = compound[b];
  const added = flows + fixedFlows;
  let open = start < 0 ? start + grownBy * added : grownBy * (held + added);
  let cash = before.cash + stretch.open.cashContribution * scale * (b - a);
  let ceiling = year.peak * (held + added - out) + cash;
  let { locked, grown, annuity, deposits } = before;
  let lockedTotal = 0;

  const isLast = until === stretch.to;
  if (schedule.locks.length > 0) {
    grown /= compound[a];
    annuity = annuity / compound[a] + scale * span;
    deposits += scale * (b - a);
    ceiling += year.peak * investedIn(locked, { grown, annuity }) + cashIn(locked, { deposits });
    const units = { grown: (grown *= grownBy), annuity: (annuity *= grownBy), deposits };
    if (isLast && stretch.lockedAfter !== locked) {
      open += investedIn(locked, units) - investedIn(stretch.lockedAfter, units);
      cash += cashIn(locked, units) - cashIn(stretch.lockedAfter, units);
      locked = stretch.lockedAfter;
    }
    lockedTotal = investedIn(locked, units) + cashIn(locked, units);
  }

  // A purchase takes cash first. Then cash makes up what it can of a shortfall.
  if (isLast) {
    open += stretch.windfall;
    cash -= stretch.purchase;
  }
  if (cash < 0 || open < 0) {
    const both = open + cash;
    cash = cash < 0 || both < 0 ? 0 : both;
    open = both - cash;
  }

  const total = open + cash + lockedTotal;
  if (total > ceiling) ceiling = total;
  return {
    month: until,
    total,
    open,
    cash,
    locked,
    grown,
    annuity,
    deposits,
    ceiling,
    stretch,
    year,
  };
}

/**
 * The states from month 0 to the last, at most a year apart and at every twelfth month.
 * @param {import('./growth').Growth} growth
 * @param {(before: State, state: State) => boolean} [isDone] Ends the run early.
 */
export function simulate(schedule, growth, isDone) {
  let state = startOf(schedule);
  const states = [state];
  if (isDone?.(state, state)) return states;

  const { stretches } = schedule;
  for (let index = 0; index < stretches.length; index++) {
    const stretch = stretches[index];
    for (let month = stretch.from; month < stretch.to; month = state.month) {
      const before = state;
      const yearStart = month - (month % 12);
      const until = yearStart + 12 < stretch.to ? yearStart + 12 : stretch.to;
      state = advance(schedule, before, stretch, growth(yearStart / 12), until);
      states.push(state);
      if (isDone?.(before, state)) return states;
    }
  }
  return states;
}

const stateBetween = (schedule, before, after, month) =>
  month === after.month ? after : advance(schedule, before, after.stretch, after.year, month);

/** The state in any month of a run. */
export function stateAt(schedule, states, month) {
  const index = firstPassing(0, states.length - 1, (at) => states[at].month >= month);
  return stateBetween(schedule, states[index - 1], states[index], month);
}

/**
 * @typedef {object} Goal
 * @property {(state: State) => boolean} isMet
 * @property {(before: State, after: State) => number} least No lower total meets it after one state,
 *   up to and including the next. It lets a search pass over most years.
 */

/** The first state after `before`, up to and including `after`, that meets a goal; or null. */
export function firstBetween(schedule, before, after, goal) {
  if (!covers(after.ceiling + HALF_A_CENT, goal.least(before, after))) return null;
  for (let month = before.month + 1; month < after.month; month++) {
    const state = stateBetween(schedule, before, after, month);
    if (goal.isMet(state)) return state;
  }
  return goal.isMet(after) ? after : null;
}

/** The first month of a run, up to `lastMonth`, that meets a goal; or null. */
export function firstMonthOf(schedule, states, goal, lastMonth) {
  let found = goal.isMet(states[0]) ? states[0] : null;
  for (let index = 1; !found && states[index - 1].month < lastMonth; index++)
    found = firstBetween(schedule, states[index - 1], states[index], goal);
  return found && found.month <= lastMonth ? found.month : null;
}
