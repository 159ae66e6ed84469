// How the date moves from one projection to another.
import { monthsBetween } from '../plan';

const shiftOf = (months) =>
  months === 0
    ? { kind: 'same' }
    : { kind: months < 0 ? 'earlier' : 'later', months: Math.abs(months) };

/**
 * @returns {{ kind: 'earlier' | 'later' | 'same' | 'kept' | 'gained' | 'lost' | 'never', months?: number }}
 *   `kept` is a target that stays reached, and `never` one that stays out of reach.
 */
export function shiftBetween(before, after) {
  const [from, to] = [before.fiMonthIndex, after.fiMonthIndex];
  if (from === null) return { kind: to === null ? 'never' : 'gained' };
  if (to === null) return { kind: 'lost' };
  // A target that only estimates meet is not reached yet.
  if (from === 0) return to === 0 && after.isReached !== false ? { kind: 'kept' } : shiftOf(to);
  // Two entries of the history count from different months.
  const months = to - from + monthsBetween(before.startDay, after.startDay);
  // Balances that are entered late do not show when the target was met, so that is no delay.
  return to === 0 && months >= 0 ? { kind: 'gained' } : shiftOf(months);
}
