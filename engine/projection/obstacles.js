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
import { runOf, stateAt } from './run';
import { tightestLock } from './target';

/**
 * The month that the total alone would give, and the most that is `missing` then outside the locked
 * accounts, to get by until the month that one `opensIn`. Null if no lock holds the date back.
 */
export function lockDelayOf(projection) {
  const { enoughMonthIndex: monthIndex, fiMonthIndex, run, targets, startDay } = projection;
  if (monthIndex === fiMonthIndex) return null;
  const lock = tightestLock(targets, monthIndex);
  const missing = lock.bridge + lock.locked - stateAt(run, monthIndex).total;
  return { monthIndex, date: dayOfMonthIndex(startDay, monthIndex), missing, opensIn: lock.month };
}

/** The shortfall in each month of a run, as far as `lastMonth`. */
function shortfallsUntil(run, lastMonth) {
  const shortfalls = [];
  stateAt(run, lastMonth);
  for (let month = 0; month <= lastMonth; month++) shortfalls[month] = run.states[month].shortfall;
  return shortfalls;
}

/**
 * The events that take out money which is not there, soonest first and then largest: a purchase that
 * leaves the savings below zero, and whatever is running in a month whose flows push them further down.
 */
function unpaidEvents(shortfalls, { timeline, first }, events) {
  const shortMonths = [];
  const sinkingMonths = [];
  for (let month = 0, stretch = first; month < shortfalls.length; month++) {
    if (month > stretch.to) stretch = stretch.next;
    if (shortfalls[month] === 0 || covers(0, shortfalls[month])) continue;
    shortMonths.push(month);
    const beforePurchases = shortfalls[month] - (month === stretch.to ? stretch.purchase : 0);
    // Estimates can start a plan below zero.
    if (month > 0 && !covers(shortfalls[month - 1], beforePurchases)) sinkingMonths.push(month);
  }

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
 * cover. It `isLocked` if locked accounts hold enough throughout. Null if they never run short.
 */
export function shortfallOf(projection) {
  const { shortMonthIndex, fiMonthIndex, lastMonthIndex, run, startDay, plan } = projection;
  if (shortMonthIndex === null) return null;
  const shortfalls = shortfallsUntil(run, fiMonthIndex ?? lastMonthIndex);
  const missing = Math.max(...shortfalls);
  return {
    date: dayOfMonthIndex(startDay, shortMonthIndex),
    missing,
    deepens: !covers(shortfalls[shortMonthIndex], missing),
    unpaid: unpaidEvents(shortfalls, run.schedule, plan.events),
    isLocked: shortfalls.every((_, month) => covers(run.states[month].total, 0)),
  };
}

/**
 * No setting of the dial leaves more `missing` or `unpaid` than this: the shortfall with no extra saving
 * and the lowest return, for someone who works to 100. Null for a plan that cannot run short.
 */
export function worstShortfall(plan) {
  const unsaving = withLever(plan, { mode: 'extraMonthly', value: 0 });
  const run = runOf(withLever(unsaving, { mode: 'returnPct', value: LIMITS.nominalReturnPct.min }));
  const shortfalls = shortfallsUntil(run, run.schedule.lastMonth);
  const missing = Math.max(...shortfalls);
  if (covers(0, missing)) return null;
  return { missing, unpaid: unpaidEvents(shortfalls, run.schedule, plan.events) };
}
