// The balance while working: the one simulation, for a steady return and for market history alike.
//
// A plain loop over the months is four to seven times slower, so this moves up to a year at a time.
// Each move also gives a ceiling for the months that it passed over, and a search for the first month
// that meets a goal looks inside a move only if its ceiling is high enough.
import { NO_ACCOUNTS } from './pools';
import { firstPassing } from './search';

/**
 * @typedef {object} State The money in a month.
 * @property {number} total
 * @property {number} open Investments that are not locked. Below zero, it is a shortfall.
 * @property {number} cash Cash that is not locked.
 * @property {Units} units
 * @property {number} ceiling No total since the state before was higher.
 * @property {number} openCeiling The same for the money outside locked accounts.
 * @property {object} stretch The one that led here.
 *
 * @typedef {object} Units Nothing is drawn from a locked account, so three numbers value them all,
 *   however many there are: what has become of a `balance` of 1 in month 0, of a `contribution` of 1 a
 *   month, and of a `cashContribution` of 1 a month.
 *
 * @typedef {{ schedule: object, growth: import('./growth').GrowthYear[], states: State[] }} Run
 */

/** Added to a ceiling: more than the half cent by which a total may fall short, and any rounding. */
export const MARGIN = 1;

export const investedIn = (pool, units) =>
  pool.balance * units.balance + pool.contribution * units.contribution;

export const cashIn = (pool, units) => pool.cash + pool.cashContribution * units.cashContribution;

/** What a pool of accounts, locked since month 0, holds in a state. */
export const worthOf = (pool, { units }) => investedIn(pool, units) + cashIn(pool, units);

/** The accounts that are still locked in a state's month. */
export const lockedIn = ({ month, stretch }) =>
  month > 0 && month === stretch.to ? stretch.lockedAfter : stretch.locked;

/** A state's cash, locked or not. */
export const allCashOf = (state) => state.cash + cashIn(lockedIn(state), state.units);

function startOf({ first: stretch }) {
  const { open, locked } = stretch;
  const total = Math.round((open.balance + open.cash + locked.balance + locked.cash) * 100) / 100;
  return {
    month: 0,
    total,
    open: open.balance,
    cash: open.cash,
    units: { balance: 1, contribution: 0, cashContribution: 0 },
    ceiling: total,
    openCeiling: total,
    stretch,
  };
}

/** What comes due at the end of a stretch: accounts unlock, and a one-off event is paid. */
function endStretch(state, { locked, lockedAfter, windfall, purchase }) {
  const { units } = state;
  state.open += windfall;
  // A purchase takes cash first, and `coverShortfall` passes on what cash cannot pay.
  state.cash -= purchase;
  state.total += windfall - purchase;
  if (locked !== lockedAfter) {
    state.open += investedIn(locked, units) - investedIn(lockedAfter, units);
    state.cash += cashIn(locked, units) - cashIn(lockedAfter, units);
  }
  state.ceiling = Math.max(state.ceiling, state.total);
  state.openCeiling = Math.max(state.openCeiling, state.open + state.cash);
}

/** Cash and open investments make up for each other. What both cannot meet is a shortfall. */
function coverShortfall(state) {
  const both = state.open + state.cash;
  state.cash = state.cash < 0 || both < 0 ? 0 : both;
  state.open = both - state.cash;
}

/**
 * The state some `months` on, within one stretch and one year. If open investments could run out on the
 * way, it moves one month only, since a shortfall does not grow and draws on cash. One that deepens by the
 * same sum each month can be crossed at once, short of a stretch's end, where a windfall could hide its depth.
 */
function move(run, state, stretch, months) {
  const { schedule } = run;
  const first = state.month % 12;
  const last = first + months;
  const year = (state.month - first) / 12;
  const { grown, deposits, fixedDeposits, peak } = run.growth[year];
  const { saves } = stretch;
  const raise = schedule.savingGrowth === 1 ? saves : saves * schedule.savingGrowth ** year;

  // The balance and the flows are each taken back to the start of the year, where they simply add up.
  const perMonth = deposits[last] - deposits[first];
  const balance = state.open / grown[first];
  const monthly =
    stretch.open.contribution * raise + schedule.extraSaving * saves + stretch.working;
  const rising = monthly * perMonth;
  const fixed =
    stretch.workingFixed &&
    (stretch.workingFixed / schedule.inflation ** year) *
      (fixedDeposits[last] - fixedDeposits[first]);
  const paidOut = (rising < 0 ? rising : 0) + (fixed < 0 ? fixed : 0);
  const month = state.month + months;
  const monthlyCash = stretch.open.cashContribution * raise;
  const sinks =
    state.open < -MARGIN && !fixed && monthly + monthlyCash < -MARGIN && month < stretch.to;
  if (balance + paidOut < 0 && months > 1 && !sinks) return move(run, state, stretch, 1);

  const flows = sinks ? monthly * months : (rising + fixed) * grown[last];
  const open = (balance < 0 ? state.open : balance * grown[last]) + flows;
  const cash = state.cash + monthlyCash * months;
  const openCeiling = sinks
    ? state.open
    : cash + (months > 1 ? peak * (balance + rising + fixed - paidOut) : open);
  const next = {
    month,
    total: open + cash,
    open,
    cash,
    units: state.units,
    ceiling: openCeiling,
    openCeiling,
    stretch,
  };

  if (stretch.locked !== NO_ACCOUNTS) {
    const { units } = state;
    next.units = {
      balance: (units.balance / grown[first]) * grown[last],
      contribution: (units.contribution / grown[first] + raise * perMonth) * grown[last],
      cashContribution: units.cashContribution + raise * months,
    };
    const invested = investedIn(stretch.locked, next.units);
    const kept = cashIn(stretch.locked, next.units);
    next.total += invested + kept;
    next.ceiling += (invested * peak) / grown[last] + kept;
  }
  if (month === stretch.to) endStretch(next, stretch);
  if (next.open < 0 || next.cash < 0) coverShortfall(next);
  return next;
}

/** @returns {Run} It starts with month 0 alone, and gains states as later months are asked for. */
export const simulate = (schedule, growth) => ({ schedule, growth, states: [startOf(schedule)] });

/** Adds the next state: at the end of the year or of the stretch, whichever comes first. */
function extend(run) {
  const { states } = run;
  const state = states[states.length - 1];
  const stretch = state.month === state.stretch.to ? state.stretch.next : state.stretch;
  const toYearEnd = 12 - (state.month % 12);
  const toStretchEnd = stretch.to - state.month;
  const next = move(run, state, stretch, toYearEnd < toStretchEnd ? toYearEnd : toStretchEnd);
  states.push(next);
  return next;
}

/** A run's states, as far as a month at least. They include every twelfth month. */
export function statesTo(run, month) {
  const { states } = run;
  for (let last = states[states.length - 1]; last.month < month;) last = extend(run);
  return states;
}

/** The state in any month of a run. */
export function stateAt(run, month) {
  const states = statesTo(run, month);
  // Until something happens, there is one state for each year.
  const yearly = states[Math.floor(month / 12)];
  if (yearly?.month === month) return yearly;
  const index = firstPassing(0, states.length - 1, (at) => states[at].month >= month);
  if (states[index].month === month) return states[index];
  const before = states[index - 1];
  return move(run, before, states[index].stretch, month - before.month);
}

/**
 * @typedef {object} Goal
 * @property {(state: State) => boolean} isMet
 * @property {(before: State, after: State) => boolean} mayBeMet False if the ceilings rule it out in
 *   every month after one state, up to and including the next.
 */

/** The first month of a run, up to `lastMonth`, that meets a goal; or null. */
export function firstMonthOf(run, { isMet, mayBeMet }, lastMonth) {
  const { states } = run;
  if (isMet(states[0])) return 0;
  for (let index = 1, state = states[0]; state.month < lastMonth; state = states[index++]) {
    const after = states[index] ?? extend(run);
    if (!mayBeMet(state, after)) continue;
    while (state !== after && state.month < lastMonth) {
      state = state.month + 1 === after.month ? after : move(run, state, after.stretch, 1);
      if (isMet(state)) return state.month;
    }
  }
  return null;
}
