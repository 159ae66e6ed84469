// The lines around what someone who has stopped working can spend.
import {
  countedEvents,
  dayOfMonthIndex,
  hasLocks,
  isOverBy,
  kindOf,
  taxPctAt,
  yearOf,
} from '@/engine';
import { listed } from '@/shared/constants/wording';
import { startTotalText } from '@/shared/utils/resultWords';
import { endsWithPartner, endText } from '@/shared/utils/endWords';
import { yearsAhead } from '@/shared/utils/stoppedWords';

/** Where the figure comes from: "a year, which is 4% of your $1,150,000". */
export function basisText(projection, format) {
  const { plan } = projection;
  const rate = format.percent(plan.assumptions.withdrawalRatePct);
  const total = startTotalText(projection, format, 'your ');
  const counts = (event) => !kindOf(event).needsWork && !isOverBy(event, projection, 0);
  const others = [
    taxPctAt(projection, 0) > 0 && 'tax',
    countedEvents(plan).some(counts) && 'your events',
    hasLocks(projection) && 'what is locked',
  ].filter(Boolean);
  return others.length > 0
    ? `a year, from ${total} at ${rate}, allowing for ${listed(others)}`
    : `a year, which is ${rate} of ${total}`;
}

/** @param {number} margin What can be spent, less what is. */
export function marginWords(margin, { wholeMoney }) {
  const whole = Math.round(margin);
  if (whole === 0) return { text: 'Right at the limit', tone: 'muted' };
  return whole > 0
    ? { text: `${wholeMoney(whole)} to spare`, tone: 'good' }
    : { text: `${wholeMoney(-whole)} over`, tone: 'caution' };
}

/** The line under how long the money lasts. */
export function outcomeText(projection, { shortMoney }) {
  const { runsOutMonthIndex, lockedOutMonthIndex, left } = yearsAhead(projection);
  if (lockedOutMonthIndex !== null) return 'before a lock opens';
  const when = endsWithPartner(projection) ? ` at ${endText(projection)}` : '';
  if (runsOutMonthIndex === null) return `with ${shortMoney(Math.max(0, left))} left${when}`;
  return `in ${yearOf(dayOfMonthIndex(projection.startDay, runsOutMonthIndex))}`;
}
