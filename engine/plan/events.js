// Life events: what each kind does to the plan, and when.
import { FINAL_AGE } from './limits';
import { endMonthOf, monthAtAge, ownerAgeOf, timelineOf } from './timeline';

/**
 * All that the engine knows of a kind. `sign` is 1 for money in, and `changes` is the part of a budget
 * that it bears on. A kind that `needsWork` ends when work does. For a loan, the event is its ending.
 */
export const EVENT_KINDS = {
  income: { sign: 1, changes: 'income' },
  cost: { sign: -1, changes: 'spending' },
  paymentEnds: { sign: 1, changes: 'spending', isLoan: true },
  spendLess: { sign: 1, changes: 'spending' },
  saveMore: { sign: 1, changes: 'saving', needsWork: true },
  saveLess: { sign: -1, changes: 'saving', needsWork: true },
  careerBreak: { sign: -1, changes: 'saving', needsWork: true, pausesSaving: true },
  windfall: { sign: 1, isOnce: true },
  purchase: { sign: -1, isOnce: true },
};

export const kindOf = (event) => EVENT_KINDS[event.kind];

export const countedEvents = ({ events = [] }) =>
  events.filter((event) => event.isCounted !== false);

/** Whether an event runs for some years from stopping, so that its end moves with the date. */
export const isTerm = ({ fromAge, forYears }) => fromAge === 'stop' && Boolean(forYears);

/**
 * The months between which a recurring event runs, and in `from` the month of a one-off. Either can
 * be in the past, and `until` is Infinity for life. Without a month of stopping, an event that starts
 * then has all the months in which it could run.
 */
export function monthsOf(event, timeline, stopMonth = timeline.stoppedIn) {
  const { fromAge, untilAge, forYears } = event;
  const ownerAge = ownerAgeOf(event, timeline);
  const start = fromAge === 'stop' ? (stopMonth ?? 0) : 0;
  const from = typeof fromAge === 'number' ? monthAtAge(fromAge, ownerAge) : start;
  if (isTerm(event) && stopMonth !== null)
    return { from, until: Math.min(from + Math.round(forYears * 12), endMonthOf(timeline)) };
  const isForLife = Math.round((untilAge ?? FINAL_AGE) * 12) >= FINAL_AGE * 12;
  return { from, until: isForLife ? Infinity : monthAtAge(untilAge, ownerAge) };
}

/**
 * Whose work an event is the pay for: 'partTime', 'partnerWorks', or null. Where its `choice` does not say,
 * income that starts on stopping and has an end is its owner's pay.
 */
export function workOf({ kind, choice, fromAge, untilAge, forYears, isPartners }) {
  if (kind !== 'income' || choice === 'pension') return null;
  if (choice) return choice;
  if (fromAge !== 'stop' || !(forYears || (untilAge ?? FINAL_AGE) < FINAL_AGE)) return null;
  return isPartners ? 'partnerWorks' : 'partTime';
}

export const yearlyAmountOf = ({ amount, per }) => (per === 'month' ? amount * 12 : amount);

/**
 * What a recurring event pays once work has stopped, as `{ from, until, yearly, isFixed }`, signed. A fixed
 * loan has two parts: its payment leaves the spending that rises with prices, and is paid as a fixed
 * amount until it ends.
 */
export function stoppedFlowsOf(event, timeline, stopMonth) {
  const { sign, isLoan, isOnce, needsWork } = kindOf(event);
  if (isOnce || needsWork) return [];
  const { from, until } = monthsOf(event, timeline, stopMonth);
  const yearly = sign * yearlyAmountOf(event);
  const isFixed = event.risesWithInflation === false;
  if (!isLoan || !isFixed) return [{ from, until, yearly, isFixed }];
  return [
    { from: 0, until: Infinity, yearly, isFixed: false },
    { from: 0, until: from, yearly: -yearly, isFixed: true },
  ];
}

/** Whether nothing of an event is left to pay after a month. */
export function isOverBy(event, timeline, month) {
  const { from, until } = monthsOf(event, timeline);
  return (kindOf(event).isOnce ? from : until) <= month;
}

/**
 * Where an event stands in month 0. One that waits for work to stop is ahead until it has.
 * @returns {'ahead' | 'begun' | 'past'}
 */
export function statusOf(event, timeline) {
  if (isOverBy(event, timeline, 0)) return 'past';
  const waits = event.fromAge === 'stop' && timeline.stoppedIn === null;
  return waits || monthsOf(event, timeline).from > 0 ? 'ahead' : 'begun';
}

/** The counted events that are moving money on a day. A loan's does once its payments have ended. */
export function runningEvents(plan, day) {
  const timeline = timelineOf(plan.profile, day);
  const isRunning = (event) =>
    statusOf(event, timeline) === 'begun' && !(plan.profile.stoppedOn && kindOf(event).needsWork);
  return countedEvents(plan).filter(isRunning);
}
