// Life events: what each kind does to the plan, and when.
import { ageInMonths } from './calendar';
import { FINAL_AGE } from './limits';

/**
 * All that the engine knows of a kind. `sign` is 1 for money in, and `changes` is the part of a budget
 * that it bears on. A kind that `needsWork` ends when work does. For a loan, the event is its ending.
 */
export const EVENT_KINDS = {
  income: { sign: 1, changes: 'income' },
  cost: { sign: -1, changes: 'spending' },
  paymentEnds: { sign: 1, changes: 'spending', isLoan: true },
  saveMore: { sign: 1, changes: 'saving', needsWork: true },
  saveLess: { sign: -1, changes: 'saving', needsWork: true },
  windfall: { sign: 1, isOnce: true },
  purchase: { sign: -1, isOnce: true },
};

export const kindOf = (event) => EVENT_KINDS[event.kind];

export const countedEvents = ({ events = [] }) =>
  events.filter((event) => event.isCounted !== false);

/** The month index in which an age falls, for someone who is `ageMonths` old in month 0. */
export const monthAtAge = (age, ageMonths) => Math.round(age * 12) - ageMonths;

/**
 * The months between which a recurring event runs, and in `from` the month of a one-off. Either can
 * be in the past, and `until` is Infinity for life.
 */
export function monthsOf({ fromAge, untilAge }, ageMonths) {
  const isForLife = Math.round((untilAge ?? FINAL_AGE) * 12) >= FINAL_AGE * 12;
  return {
    from: typeof fromAge === 'number' ? monthAtAge(fromAge, ageMonths) : 0,
    until: isForLife ? Infinity : monthAtAge(untilAge, ageMonths),
  };
}

export const yearlyAmountOf = ({ amount, per }) => (per === 'month' ? amount * 12 : amount);

/** Whether nothing of an event is left to pay after a month. */
export function isOverBy(event, ageMonths, month) {
  const { from, until } = monthsOf(event, ageMonths);
  return (kindOf(event).isOnce ? from : until) <= month;
}

/**
 * Where an event stands for someone who is `ageMonths` old. One that waits for work to stop is ahead.
 * @returns {'ahead' | 'begun' | 'past'}
 */
export function statusOf(event, ageMonths) {
  if (isOverBy(event, ageMonths, 0)) return 'past';
  return monthsOf(event, ageMonths).from > 0 || event.fromAge === 'stop' ? 'ahead' : 'begun';
}

/** The counted events that are moving money on a day. A loan's does once its payments have ended. */
export function runningEvents(plan, day) {
  const ageMonths = ageInMonths(plan.profile.birthDate, day);
  return countedEvents(plan).filter((event) => statusOf(event, ageMonths) === 'begun');
}
