// The record of past totals, one entry for a calendar month, and how the date moved between two.
import { monthsBetween, roundToCents } from '../plan';
import { balanceAt, project, shiftBetween } from '../projection';
import { isFromBefore } from './balances';
import { startingPlanOf } from './standing';

/**
 * @typedef {object} Entry The plan as it stood on a day, in the money of that day. A month that
 *   was imported or typed in later has only its `day` and `total`.
 * @property {string} day
 * @property {number} total
 * @property {number} [fiNumber]
 * @property {string | null} [fiDate]
 * @property {number} [gap] How far the month's balances were above what the plan expected.
 * @property {true} [hasEstimates] Whether some of the total is estimated.
 */

export const MAX_ENTRIES = 1200;

/** Whether an entry came from saved balances, and so has a target and a date. */
export const isCheckIn = (entry) => entry.fiNumber !== undefined;

const monthStartOf = (day) => `${day.slice(0, 7)}-01`;

/** @returns {Entry} */
export function entryOf(projection, day, gap) {
  const { plan, fiNumber, fiDate } = projection;
  const total = Math.max(0, roundToCents(balanceAt(projection, 0) * (plan.priceRise ?? 1)));
  return {
    day,
    total,
    fiNumber,
    fiDate,
    ...(gap !== undefined && { gap: roundToCents(gap) }),
    ...(plan.entered && { hasEstimates: true }),
  };
}

const addGaps = (one, other) => (one === undefined ? other : roundToCents(one + (other ?? 0)));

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
 * The history after a change of the plan. Saved balances, and money that moved, make this month's entry.
 * Any other change corrects the one that the month has, or the next check-in would report that change as
 * news. With no balance from this month left and no gap to keep, the entry goes.
 *
 * Later entries mean that the clock has gone back. The month's own is then left alone, unless it holds
 * the total from before this change, which shows that it is the one most recently saved.
 * @param {{ before: object, after: object, hasBalances: boolean, gap?: number }} change Two saved plans.
 */
export function historyAfter(history, { before, after, hasBalances, gap }, today) {
  const { earlier, own: found, later } = aroundMonth(history, today);
  // An imported total for this month stays as it is, until a check-in takes its place.
  const own = found && isCheckIn(found) ? found : undefined;
  // An entry keeps the date that working would give, in case the user says later that they have not stopped.
  const entryFor = (saved, day, sum) => {
    const plan = startingPlanOf(saved, today);
    return entryOf(project({ ...plan, profile: { ...plan.profile, stoppedOn: null } }), day, sum);
  };
  const isNews = hasBalances || gap !== undefined;
  if (!own && !isNews) return history;
  if (own && later.length > 0 && own.total !== entryFor(before, today).total) return history;

  const monthsGap = addGaps(own?.gap, gap);
  const isWanted = monthsGap !== undefined || !after.accounts.every(isFromBefore(today));
  const entry = isWanted ? entryFor(after, isNews ? today : own.day, monthsGap) : null;
  if (own && JSON.stringify(own) === JSON.stringify(entry)) return history;
  return earlier.concat(entry ?? [], later).slice(-MAX_ENTRIES);
}

/** The history without one entry. Its gap is still in the balances, so the nearest check-in takes it on. */
export function withoutEntry(history, day) {
  const { earlier, own, later } = aroundMonth(history, day);
  const heir =
    own?.gap === undefined ? null : (later.find(isCheckIn) ?? earlier.findLast(isCheckIn));
  return [...earlier, ...later].map((entry) =>
    entry === heir ? { ...entry, gap: addGaps(entry.gap, own.gap) } : entry,
  );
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

/** For each of some entries in order, the gaps up to it added up; or null while there has been none. */
export function runningGaps(entries) {
  let sum;
  return entries.map(({ gap }) => (sum = addGaps(sum, gap)) ?? null);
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
