// What stands in a plan's way: a lock that holds its date back, and savings that run short.
import {
  covers,
  dayOfMonthIndex,
  EVENT_KINDS,
  kindOf,
  LIMITS,
  monthsOf,
  withLever,
  yearlyAmountOf,
} from '../plan';
import { project } from './project';
import { stateAt, statesTo } from './simulation';
import { tightestLock } from './target';

/**
 * The month that the total alone would give, and the most that is `missing` then outside the locked
 * accounts, to get by until the month that one `opensIn`. Null if no lock holds the date back.
 */
export function lockDelayOf(projection) {
  const { enoughMonthIndex: monthIndex, fiMonthIndex, run, targets, startDay } = projection;
  if (monthIndex === fiMonthIndex) return null;
  const state = stateAt(run, monthIndex);
  const lock = tightestLock(targets, state);
  const missing = lock ? lock.bridge + lock.locked - state.total : 0;
  // Estimates alone can hold a date back too, by a month.
  if (covers(0, missing)) return null;
  return { monthIndex, date: dayOfMonthIndex(startDay, monthIndex), missing, opensIn: lock.month };
}

/** A run's states as far as a month. A shortfall is at its deepest in one of them. */
const statesUntil = (run, lastMonth) => [
  ...statesTo(run, lastMonth).filter(({ month }) => month < lastMonth),
  stateAt(run, lastMonth),
];

const lowestOpen = (states) =>
  states.reduce((low, state) => (covers(state.open, low.open) ? low : state));

/**
 * The events that take out money which is not there, soonest first and then largest: a purchase that
 * leaves the savings below zero, and whatever is running in a month whose flows push them further down.
 */
function unpaidEvents(states, timeline, events) {
  const shortMonths = [];
  const sinkingMonths = [];
  states.forEach(({ month, open, stretch }, index) => {
    if (covers(open, 0)) return;
    shortMonths.push(month);
    // Estimates can start a plan below zero.
    if (month === 0) return;
    const beforePurchases = open + (month === stretch.to ? stretch.purchase : 0);
    if (!covers(beforePurchases, Math.min(0, states[index - 1].open))) sinkingMonths.push(month);
  });

  function firstUnpaidMonth(event) {
    const { from, until } = monthsOf(event, timeline);
    return kindOf(event).isOnce
      ? shortMonths.find((month) => month === Math.max(0, from))
      : sinkingMonths.find((month) => month > from && month <= until);
  }

  const takesMoneyWhileWorking = ({ kind, amount, fromAge, isCounted }) =>
    isCounted !== false && EVENT_KINDS[kind].sign < 0 && amount > 0 && fromAge !== 'stop';
  return events
    .filter(takesMoneyWhileWorking)
    .map((event) => ({ event, month: firstUnpaidMonth(event) }))
    .filter(({ month }) => month !== undefined)
    .sort((a, b) => a.month - b.month || yearlyAmountOf(b.event) - yearlyAmountOf(a.event))
    .map(({ event }) => event);
}

/**
 * The `date` on which the savings first run short, and the most that is `missing` before work stops.
 * It `deepens` if that comes later. `unpaid` has the events that the savings cannot
 * cover. Null if they never run short.
 */
export function shortfallOf(projection) {
  const { shortMonthIndex, fiMonthIndex, lastMonthIndex, run, startDay, plan } = projection;
  if (shortMonthIndex === null) return null;
  const states = statesUntil(run, fiMonthIndex ?? lastMonthIndex);
  const { month, open } = lowestOpen(states);
  return {
    date: dayOfMonthIndex(startDay, shortMonthIndex),
    missing: -open,
    deepens: month > shortMonthIndex,
    unpaid: unpaidEvents(states, run.schedule.timeline, plan.events),
  };
}

/**
 * No setting of the dial leaves more `missing` or `unpaid` than this: the shortfall with no extra saving
 * and the lowest return, for someone who works to 100. Null for a plan that cannot run short.
 */
export function worstShortfall(plan) {
  const { run, lastMonthIndex } = project({
    ...withLever(plan, { mode: 'extraMonthly', value: 0 }),
    dial: { mode: 'returnPct', value: LIMITS.nominalReturnPct.min },
  });
  const states = statesUntil(run, lastMonthIndex);
  const { open } = lowestOpen(states);
  if (covers(open, 0)) return null;
  return { missing: -open, unpaid: unpaidEvents(states, run.schedule.timeline, plan.events) };
}
