// The balance while working: the one simulation, for a steady return and for market history alike.
import { firstPassing } from './model';
import { NO_ACCOUNTS } from './schedule';

/**
 * @typedef {object} State The money in a month.
 * @property {number} total
 * @property {number} open Investments that are not locked. Below zero, it is a shortfall.
 * @property {number} cash Cash that is not locked.
 * @property {Locked} locked
 * @property {number} ceiling No total since the state before was higher, nor was the money outside
 *   locked accounts higher than `openCeiling`.
 * @property {object} stretch The one that led here.
 *
 * @typedef {object} Locked The `pool` that is still locked. What any part of it is worth follows from
 *   `grown` (1 invested in month 0), `annuity` (1 invested each month) and `deposits` (1 kept as cash
 *   each month), so that the number of lock ages costs nothing.
 *
 * @typedef {{ schedule: object, growth: import('./growth').Growth, states: State[] }} Run
 */

/** More than the half cent by which a total may fall short, and than any rounding in a ceiling. */
export const MARGIN = 1;

export const investedIn = (pool, { grown, annuity }) =>
  pool.balance * grown + pool.contribution * annuity;

export const cashIn = (pool, { deposits }) => pool.cash + pool.cashContribution * deposits;

function startOf({ first: stretch }) {
  const { open, locked: pool } = stretch;
  const total = Math.round((open.balance + open.cash + pool.balance + pool.cash) * 100) / 100;
  const locked = { pool, grown: 1, annuity: 0, deposits: 0 };
  return {
    month: 0,
    total,
    open: open.balance,
    cash: open.cash,
    locked,
    ceiling: total,
    openCeiling: total,
    stretch,
  };
}

/**
 * Carries a state through a stretch to month `until`, and gives each state on the way to `onState`,
 * which can return true to stop there. It moves to the end of each year at once, or a month at a time
 * where open investments could run out or `isMonthly` says so.
 */
function advance({ schedule, growth }, state, stretch, until, isMonthly, onState) {
  const { savingGrowth, inflation } = schedule;
  const { contribution, cashContribution } = stretch.open;
  const { to, workingFixed } = stretch;
  const steadyFlow = schedule.extraSaving + stretch.working;
  let { month, open, cash, locked } = state;
  const hasLocks = stretch.locked !== NO_ACCOUNTS;

  while (month < until) {
    const a = month % 12;
    const years = (month - a) / 12;
    const { compound, worth, fixedWorth, peak } = growth[years];
    const scale = savingGrowth === 1 ? 1 : savingGrowth ** years;
    const flow = contribution * scale + steadyFlow;
    const fixed = workingFixed && workingFixed / inflation ** years;

    // In the money of the year's start each flow only adds up, so its sum bounds the months between.
    const held = a ? open / compound[a] : open;
    let b = isMonthly ? a + 1 : until - month < 12 - a ? a + until - month : 12;
    let span, added, out;
    for (; ; b = a + 1) {
      span = worth[b] - worth[a];
      added = flow * span;
      out = added < 0 ? added : 0;
      if (fixed) {
        const fixedFlows = fixed * (fixedWorth[b] - fixedWorth[a]);
        added += fixedFlows;
        if (fixedFlows < 0) out += fixedFlows;
      }
      if (held + out >= 0 || b === a + 1) break;
    }

    const grownBy = compound[b];
    month += b - a;
    open = open < 0 ? open + grownBy * added : grownBy * (held + added);
    if (cashContribution) cash += cashContribution * scale * (b - a);
    let openCeiling = peak * (held + added - out) + cash;
    let ceiling = openCeiling;
    let lockedTotal = 0;

    if (hasLocks) {
      const { pool } = locked;
      locked = {
        pool: month === to ? stretch.lockedAfter : pool,
        grown: (locked.grown / compound[a]) * grownBy,
        annuity: (locked.annuity / compound[a] + scale * span) * grownBy,
        deposits: locked.deposits + scale * (b - a),
      };
      const invested = investedIn(pool, locked);
      const kept = pool.cash || pool.cashContribution ? cashIn(pool, locked) : 0;
      ceiling += (invested * peak) / grownBy + kept;
      lockedTotal = invested + kept;
      if (locked.pool !== pool) {
        const [stillInvested, stillKept] = [
          investedIn(locked.pool, locked),
          cashIn(locked.pool, locked),
        ];
        open += invested - stillInvested;
        cash += kept - stillKept;
        lockedTotal = stillInvested + stillKept;
      }
    }

    // A purchase takes cash first. Then cash makes up what it can of a shortfall.
    if (month === to) {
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
    if (open + cash > openCeiling) openCeiling = open + cash;
    state = { month, total, open, cash, locked, ceiling, openCeiling, stretch };
    if (onState(state)) return state;
  }
  return null;
}

/**
 * @param {import('./growth').Growth} growth
 * @param {(state: State) => boolean} [isDone] Asked at each state, and ends the run early.
 * @returns {Run} Its states run from month 0 to the last, and include every twelfth month.
 */
export function simulate(schedule, growth, isDone) {
  const states = [startOf(schedule)];
  const run = { schedule, growth, states };
  const keep = (state) => states.push(state) && isDone?.(state);
  if (isDone?.(states[0])) return run;
  schedule.stretches.some((stretch) =>
    advance(run, states[states.length - 1], stretch, stretch.to, false, keep),
  );
  return run;
}

/** The index of a run's first state in or after a month. */
export const indexAt = ({ states }, month) =>
  firstPassing(0, states.length - 1, (at) => states[at].month >= month);

/** The state in any month of a run. */
export function stateAt(run, month) {
  const { states } = run;
  const index = indexAt(run, month);
  if (states[index].month === month) return states[index];
  const isThere = (state) => state.month === month;
  return advance(run, states[index - 1], states[index].stretch, month, false, isThere);
}

/**
 * @typedef {object} Goal
 * @property {(state: State) => boolean} isMet
 * @property {(before: State, after: State) => boolean} mayBeMet False if the ceilings rule it out
 *   after one state, up to and including the next. It lets a search pass over most years.
 */

/**
 * The first month of a run, up to `lastMonth`, that meets a goal; or null. It looks only at the months
 * that lead to the state `firstIndex` and beyond.
 */
export function firstMonthOf(run, goal, lastMonth, firstIndex = 0) {
  const { states } = run;
  const { isMet, mayBeMet } = goal;
  let index = firstIndex || 1;
  let before = states[index - 1];
  let found = firstIndex === 0 && isMet(before) ? before : null;
  for (; !found && before.month < lastMonth; index++) {
    const after = states[index];
    if (mayBeMet(before, after)) {
      const between = advance(run, before, after.stretch, after.month - 1, true, isMet);
      found = between ?? (isMet(after) ? after : null);
    }
    before = after;
  }
  return found && found.month <= lastMonth ? found.month : null;
}
