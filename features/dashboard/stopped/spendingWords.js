// The lines around what someone who has stopped working can spend.
import {
  countedEvents,
  dayOfMonthIndex,
  hasLocks,
  isOverBy,
  kindOf,
  SAFE_PCT,
  spendingAtRate,
  taxPctAt,
  yearOf,
} from '@/engine';
import { listed } from '@/shared/constants/wording';
import { startTotalText } from '@/shared/utils/resultWords';
import { endsWithPartner, endText } from '@/shared/utils/endWords';
import { canSpend, yearsAhead } from '@/shared/utils/stoppedWords';

/** Where the figure comes from: "a year, which is 4% of your $1,150,000". */
export function basisText(projection, format) {
  const { plan } = projection;
  const rate = format.percent(plan.assumptions.withdrawalRatePct);
  const total = startTotalText(projection, format, 'your ');
  if (canSpend(projection) > 0 && canSpend(projection) < spendingAtRate(projection))
    return `a year, the most that lasts from ${total} at your own return`;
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

/** `safe` is the spending that lasted in past markets: null if none did, and undefined until it is known. */
export function safeText(safe, { wholeMoney, percent }) {
  if (safe === undefined) return ' ';
  return `${safe === null ? 'No spending' : wholeMoney(safe)} lasted in ${percent(SAFE_PCT)} of past markets`;
}

/** A `spending` is over only if it is above both the `most` that can be spent and what was `safe`. */
export function marginWords({ spending, most, safe }, { wholeMoney }) {
  const spare = Math.round(most - spending);
  if (spare > 0) return { text: `${wholeMoney(spare)} to spare`, tone: 'good' };
  if (spare === 0) return { text: 'Right at the limit', tone: 'muted' };
  if (safe === undefined) return { text: '' };
  const over = Math.round(spending - Math.max(most, safe));
  return over > 0
    ? { text: `${wholeMoney(over)} over`, tone: 'caution' }
    : { text: 'Fine in past markets', tone: 'muted' };
}

/** The line under how long the money lasts. */
export function outcomeText(projection, { roughMoney }) {
  const { runsOutMonthIndex, lockedOutMonthIndex, left } = yearsAhead(projection);
  if (lockedOutMonthIndex !== null) return 'before a lock opens';
  const when = endsWithPartner(projection) ? ` at ${endText(projection)}` : '';
  if (runsOutMonthIndex === null) return `with ${roughMoney(Math.max(0, left))} left${when}`;
  return `in ${yearOf(dayOfMonthIndex(projection.startDay, runsOutMonthIndex))}`;
}
