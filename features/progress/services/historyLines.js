// The history as points and axes. Months are spaced by the calendar, so a gap keeps its length.
import { dayOfMonthIndex, isReached, monthNumberOf } from '@/engine';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import { shortMonth } from '@/shared/utils/timeFormat';

const STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 600];
const YEARS_NAMED_FROM = 36;

const monthLabel = (month) => shortMonth(dayOfMonthIndex('0000-01-01', month));

/** Round months that take in `from` and `to`, with about `most` steps between them. */
function roundMonths(from, to, most) {
  const step = STEPS.find((months) => to - from <= months * most) ?? STEPS.at(-1);
  const [first, last] = [Math.floor(from / step), Math.ceil(to / step)];
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const at = (first + index) * step;
    return { at, label: step < 12 ? monthLabel(at) : `${at / 12}` };
  });
}

/** A short history names its two ends, and a long one its round years. */
export function timeAxis(entries) {
  const [from, to] = [entries[0], entries.at(-1)].map(({ day }) => monthNumberOf(day));
  const ticks =
    to - from < YEARS_NAMED_FROM
      ? [
          { at: from, label: monthLabel(from), textAnchor: 'start' },
          { at: to, label: monthLabel(to), textAnchor: 'end' },
        ]
      : roundMonths(from, to, 4.5).filter(({ at }) => at >= from && at <= to);
  return { from, to, ticks };
}

export const totalPoints = (entries) =>
  entries.map(({ day, total }) => ({ month: monthNumberOf(day), amount: total }));

/** Each check-in's planned total, from the one before the first that has a standing; or null if none has. */
export function plannedPoints(entries) {
  const first = entries.findIndex(({ ahead }) => ahead !== undefined);
  if (first < 0) return null;
  return totalPoints(entries).map(({ month, amount }, at) => ({
    month,
    amount: at < first - 1 ? null : Math.max(0, amount - (entries[at].ahead ?? 0)),
  }));
}

/**
 * Round amounts that take in some lines. They need not start at 0, where a drop of a tenth would hardly
 * show; but they span a tenth at least, so that small change does not look like a crash.
 */
export function amountLevels(lines) {
  const amounts = lines
    .flatMap(({ points }) => points.map(({ amount }) => amount))
    .filter((amount) => amount !== null);
  const high = Math.max(...amounts);
  return roundAmountsTo(high, Math.min(high * 0.9, ...amounts));
}

/** Each entry's date, or null for none. A target that stays reached keeps the month in which it was. */
export function datePoints(entries) {
  let amount = null;
  return entries.map((entry, at) => {
    const isKept = at > 0 && isReached(entry) && isReached(entries[at - 1]);
    if (!isKept) amount = entry.fiDate && monthNumberOf(entry.fiDate);
    return { month: monthNumberOf(entry.day), amount };
  });
}

/** From the latest date to the earliest, so that up is good news on both charts; or null with no date. */
export function dateLevels(points) {
  const months = points.map(({ amount }) => amount).filter((amount) => amount !== null);
  if (months.length === 0) return null;
  const [from, to] = [Math.min(...months), Math.max(...months)];
  const room = from === to ? 1 : 0;
  return roundMonths(from - room, to + room, 3).reverse();
}
