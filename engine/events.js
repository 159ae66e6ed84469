// Life events: what each kind does to the plan, and when.
import { FINAL_AGE } from './limits';

/** `sign` is 1 for money in. A kind that `needsWork` ends when work does. */
export const EVENT_KINDS = {
  income: { sign: 1 },
  cost: { sign: -1 },
  paymentEnds: { sign: 1 },
  saveMore: { sign: 1, needsWork: true },
  saveLess: { sign: -1, needsWork: true },
  windfall: { sign: 1, isOnce: true },
  purchase: { sign: -1, isOnce: true },
};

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

/**
 * Where an event stands for someone who is `ageMonths` old. One that waits for work to stop is ahead.
 * @returns {'ahead' | 'begun' | 'past'}
 */
export function statusOf(event, ageMonths) {
  const { from, until } = monthsOf(event, ageMonths);
  if (until <= 0 || (EVENT_KINDS[event.kind].isOnce && from <= 0)) return 'past';
  return from > 0 || event.fromAge === 'stop' ? 'ahead' : 'begun';
}

/** The counted events that are moving money now. A loan's starts to once its payments have ended. */
export const runningEvents = (events, ageMonths) =>
  events.filter((event) => event.isCounted && statusOf(event, ageMonths) === 'begun');
