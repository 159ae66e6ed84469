// The record of past totals, one entry for a calendar month, and how the date moved between two.
import { monthsBetween } from '../plan';
import { shiftBetween } from '../projection';

/**
 * @typedef {{ day: string, total: number, fiNumber: number, fiDate: string | null }} Entry
 *   The plan as it stood on a day, in the money of that day.
 */

const MAX_ENTRIES = 1200;

const monthStartOf = (day) => `${day.slice(0, 7)}-01`;

/** @returns {Entry} */
export const entryOf = ({ total, fiNumber, fiDate }, day) => ({ day, total, fiNumber, fiDate });

/** Oldest first, as the app stores them. A file that was edited need not be. */
export const inOrder = (history) =>
  history.every(({ day }, at) => at === 0 || history[at - 1].day < day)
    ? history
    : [...history].sort((a, b) => (a.day < b.day ? -1 : 1));

/** The entries `earlier` and `later` than a day's month, and the month's `own` if it has one. */
export function aroundMonth(history, day) {
  const entries = inOrder(history);
  const start = monthStartOf(day);
  const at = entries.findLastIndex((entry) => entry.day < start) + 1;
  const own = entries[at] && monthStartOf(entries[at].day) === start ? entries[at] : undefined;
  return { earlier: entries.slice(0, at), own, later: entries.slice(own ? at + 1 : at) };
}

/**
 * The history with a month's entry added, replaced or, for null, removed. Later entries mean that the
 * clock has gone back, so the month's own is then left alone, unless it holds `lastTotal`: the total
 * before this change, which shows that it is the one most recently saved.
 */
export function withEntry(history, day, entry, lastTotal) {
  const { earlier, own, later } = aroundMonth(history, day);
  if (own && later.length > 0 && own.total !== lastTotal) return history;
  return earlier.concat(entry ?? [], later).slice(-MAX_ENTRIES);
}

export const isReached = ({ day, fiDate }) => fiDate !== null && fiDate <= day;

const asProjection = ({ day, fiDate }) => ({
  startDay: day,
  fiMonthIndex: fiDate && Math.max(0, monthsBetween(day, fiDate)),
});

/**
 * `shiftBetween` for an entry and a later one. A reached entry is dated by its check-in and not by when
 * the target was met, so a move from or to one has no `months`.
 */
export function moveBetween(from, to) {
  const shift = shiftBetween(asProjection(from), asProjection(to));
  return isReached(from) || isReached(to) ? { kind: shift.kind } : shift;
}
