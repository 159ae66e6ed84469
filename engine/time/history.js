// The record of past totals, one entry for a calendar month, and how the date moved between two.
import { monthsBetween, roundToCents } from '../plan';
import { project, shiftBetween } from '../projection';
import { startingPlanOf } from './books';
import { totalOf } from './carry';

/**
 * @typedef {object} Entry The plan as it stood on a day, in the money of that day. A month that
 *   was imported or typed in later has only its `day` and `total`.
 * @property {string} day
 * @property {number} total
 * @property {number} [fiNumber]
 * @property {string | null} [fiDate]
 * @property {number} [ahead] The standing: how far the total was above the planned one.
 * @property {true} [hasEstimates] Whether some of the total is estimated.
 */

export const MAX_ENTRIES = 1200;

/** Whether an entry came from saved balances, and so has a target and a date. */
export const isCheckIn = (entry) => entry.fiNumber !== undefined;

const monthStartOf = (day) => `${day.slice(0, 7)}-01`;

/** @returns {Entry} It has the date that working would give, in case the user says later that they have not stopped. */
function entryOf(saved, day) {
  const plan = startingPlanOf(saved, day);
  const { fiNumber, fiDate } = project({ ...plan, profile: { ...plan.profile, stoppedOn: null } });
  const { estimated, standing } = saved.profile.books;
  return {
    day,
    total: Math.max(0, roundToCents(totalOf(estimated, saved.accounts))),
    fiNumber,
    fiDate,
    ...(standing && { ahead: standing.ahead }),
    ...(plan.entered && { hasEstimates: true }),
  };
}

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
 * The history after a change from one plan to another. A check-in makes this month's entry, and any other
 * change corrects it only on its own day.
 *
 * Later entries mean that the clock has gone back. The month's own is then left alone, unless it holds
 * the total from before this change, which shows that it is the one most recently saved.
 */
export function historyAfter(history, { before, after, today, hasBalances }) {
  const { earlier, own, later } = aroundMonth(history, today);
  const isOwnCheckIn = own && isCheckIn(own);
  if (!hasBalances && !(isOwnCheckIn && own.day === today && before !== after)) return history;
  if (isOwnCheckIn && later.length > 0 && own.total !== entryOf(before, today).total)
    return history;
  return earlier
    .concat(after.accounts.length > 0 ? entryOf(after, today) : [], later)
    .slice(-MAX_ENTRIES);
}

export function withoutEntry(history, day) {
  const { earlier, later } = aroundMonth(history, day);
  return [...earlier, ...later];
}

/**
 * Sorts months' totals by what the history has for each: nothing (`added`), the `same` total, or another.
 * Those are `different`, and have it as `was`; but a check-in of `today`'s month follows the accounts, so
 * a total for that month is `overtaken`.
 * @param {{ day: string, total: number }[]} totals
 */
export function compareTotals(history, totals, today) {
  const byMonth = new Map(history.map((entry) => [monthStartOf(entry.day), entry]));
  const groups = { added: [], same: [], different: [], overtaken: [] };
  for (const one of totals) {
    const was = byMonth.get(monthStartOf(one.day));
    if (!was) groups.added.push(one);
    else if (roundToCents(was.total) === one.total) groups.same.push(one);
    else if (isCheckIn(was) && monthsBetween(was.day, today) <= 0) groups.overtaken.push(one);
    else groups.different.push({ ...one, was });
  }
  return groups;
}

/** The history with totals for the months that it lacks and, if it `replaces`, for those that differ. */
export function withTotals(history, totals, { replaces, today }) {
  const { added, different } = compareTotals(history, totals, today);
  const replaced = replaces ? different : [];
  const kept = replaced.reduce((rest, { day }) => withoutEntry(rest, day), history);
  return inOrder([...kept, ...[...added, ...replaced].map(({ day, total }) => ({ day, total }))]);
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
