// For someone who has stopped working, what takes the place of a date: what they can spend, and how long
// their money lasts.
import { drawdownOf, FINAL_AGE, supportedSpending } from '@/engine';
import { ageText } from './endWords';

/** Several figures on a screen ask about the same projection. */
function oncePerProjection(work) {
  const known = new WeakMap();
  return (projection) => {
    if (!known.has(projection)) known.set(projection, work(projection));
    return known.get(projection);
  };
}

export const hasStopped = ({ plan }) => Boolean(plan.profile.stoppedOn);

/** The most yearly spending that the total supports, in whole units. */
export const canSpend = oncePerProjection((projection) => supportedSpending(projection) ?? 0);

export const yearsAhead = oncePerProjection((projection) => drawdownOf(projection, 0));

/**
 * The `text` follows "your money". It runs short, and not out, while locked accounts still hold some.
 * "Lasts past 100" is true of both of a couple.
 */
export function lastingWords(projection, drawdown = yearsAhead(projection)) {
  const { runsOutMonthIndex, lockedOutMonthIndex } = drawdown;
  const month = lockedOutMonthIndex ?? runsOutMonthIndex;
  if (month === null) return { text: `lasts past ${FINAL_AGE}`, tone: 'good' };
  const how = lockedOutMonthIndex === null ? 'out' : 'short';
  return { text: `runs ${how} at ${ageText(projection, month)}`, tone: 'caution' };
}

/** How what can be spent moves from one projection to another: "+$2,000"; or null if it does not. */
export function spendingShift(before, after, { wholeMoney }) {
  const change = canSpend(after) - canSpend(before);
  if (change === 0) return null;
  return {
    text: `${change > 0 ? '+' : '−'}${wholeMoney(Math.abs(change))}`,
    tone: change > 0 ? 'good' : 'bad',
  };
}
