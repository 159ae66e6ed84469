// Would it have lasted? Stopping in a month, and living on from each start of the record. The generators
// here are work, as `work.js` describes it.
import { isAboveFloor, MAX_AMOUNT, planOf, withLever } from '../plan';
import { runOf } from '../projection';
import { atRanks, startCount, startMonth } from './record';
import { blankFindings, courseOf, RAN_OUT, sweep } from './sweep';
import { finish } from './work';

/** The share of starts that counts as safe. */
export const SAFE_PCT = 95;

/** A few milliseconds of work on Hermes, counting one for each need or each month of a mixed one. */
const PIECE_SIZE = 16000;

/** Sweeps all starts, some at a time, or until more than `mostFailures` have failed. */
function* sweepAll(course, { mostFailures = Infinity, onNeed } = {}) {
  const size = course.needs.reduce(
    (sum, { from, to, isMixed }) => sum + (isMixed ? to - from : 1),
    4,
  );
  const count = Math.ceil(PIECE_SIZE / size);
  const findings = blankFindings();
  for (
    let first = 0;
    first < startCount() && findings.failed.length <= mostFailures;
    first += count
  ) {
    if (first > 0) yield;
    const last = Math.min(first + count, startCount());
    sweep(course, first, last, findings, onNeed?.(first, last));
  }
  return findings;
}

/**
 * Stops in a month of a projection, from each start of the record.
 * @returns Of all `starts`, how many `lasted`, and how many of the rest were only `lockedOut`: short until an
 *   account opened, and never out of money. `failed` and `lockedOutStarts` number those starts. `worst` is
 *   `{ start, monthIndex }` for the run that was short soonest; `isWorstLockedOut` if it had money locked then.
 *   `steady` is the part of the total that markets did not move.
 */
export function* backtestOf(projection, monthIndex) {
  const course = courseOf(projection, monthIndex);
  const { failed, worst, left } = yield* sweepAll(course);
  const hasLocks = course.needs.some(({ locked }) => locked > 0);
  const lockedOutStarts = hasLocks ? failed.filter((start) => left[start] !== RAN_OUT) : [];
  return {
    monthIndex,
    steady: course.steady,
    starts: startCount(),
    lasted: startCount() - failed.length,
    lockedOut: lockedOutStarts.length,
    worst: worst && { start: startMonth(worst.start), monthIndex: monthIndex + worst.step },
    worstStart: worst?.start ?? null,
    isWorstLockedOut: worst?.locked > 0,
    failed,
    lockedOutStarts,
  };
}

/** The same at once for a plan, which it does not take the time to project in full. */
export function backtest(input, monthIndex) {
  const plan = planOf(input);
  return finish(backtestOf({ plan, run: runOf(plan) }, monthIndex));
}

/** Whether stopping in a month lasts in `SAFE_PCT` of starts. Later is not always safer. */
export function* isSafe(projection, monthIndex) {
  const mostFailures = Math.floor((startCount() * (100 - SAFE_PCT)) / 100);
  const { failed } = yield* sweepAll(courseOf(projection, monthIndex), { mostFailures });
  return failed.length <= mostFailures;
}

/** The most retirement spending, in whole units, at which stopping in a month is safe; or null. */
export function* mostSafeSpending({ plan, run }, monthIndex) {
  let [safe, unsafe] = [0, MAX_AMOUNT + 1];
  while (unsafe - safe > 1) {
    yield;
    // The answer is usually far below the largest amount, so it climbs before it halves.
    const value = Math.min(Math.floor((safe + unsafe) / 2), safe * 8 + 65536);
    if (yield* isSafe({ plan: withLever(plan, { mode: 'spending', value }), run }, monthIndex))
      safe = value;
    else unsafe = value;
  }
  return safe > 0 && isAboveFloor(plan, safe) ? safe : null;
}

/**
 * For a sweep of a course that is cut at `months`: `rows`, with each start's whole balance in each of those
 * months, or 0 once it has run out, and the `onNeed` that fills them in for some starts.
 */
function balanceTable({ total, worth }, months) {
  const rows = months.map((_, at) =>
    new Float64Array(startCount()).fill(at ? 0 : Math.max(0, total)),
  );
  const onNeed =
    (first, last) =>
    ({ to }, left) => {
      const row = rows[months.indexOf(months[0] + to)];
      for (let start = first; row && start < last; start++)
        if (left[start] > 0 && left[start] !== RAN_OUT)
          row[start] = left[start] / worth[start + to];
    };
  return { rows, onNeed };
}

function spacedMonths(first, last, gap) {
  const count = Math.ceil((last - first) / gap);
  return Array.from({ length: count + 1 }, (_, index) => Math.min(last, first + index * gap));
}

/** The worst run ends where its whole balance does. One that only waited for a lock carries on. */
function worstPath(projection, { monthIndex, worst, worstStart, isWorstLockedOut }) {
  const later = isWorstLockedOut
    ? spacedMonths(worst.monthIndex, projection.endMonthIndex, 12).slice(1)
    : [];
  const months = [...spacedMonths(monthIndex, worst.monthIndex, 6), ...later];
  const course = courseOf(projection, monthIndex, months);
  const { rows, onNeed } = balanceTable(course, months);
  sweep(course, worstStart, worstStart + 1, blankFindings(), onNeed(worstStart, worstStart + 1));
  const path = rows.map((row, at) => ({ month: months[at], amount: row[worstStart] }));
  const end = path.findIndex(({ month, amount }) => month >= worst.monthIndex && amount === 0);
  return end < 0 ? path : path.slice(0, end + 1);
}

const POINTS_A_PATH = 12;

/**
 * Paths of `{ month, amount }` for a backtest. At each age, half of all starts held less than `typical`
 * and one in ten less than `poor`. `worst` is the run that was short soonest, or null if none was.
 */
export function* pathsOf(projection, result) {
  const { monthIndex } = result;
  const lastMonth = projection.endMonthIndex;
  const gap = Math.max(1, Math.ceil((lastMonth - monthIndex) / POINTS_A_PATH));
  const months = spacedMonths(monthIndex, lastMonth, gap);
  const course = courseOf(projection, monthIndex, months);
  const { rows, onNeed } = balanceTable(course, months);
  yield* sweepAll(course, { onNeed });

  const paths = { typical: [], poor: [] };
  for (const [at, month] of months.entries()) {
    yield;
    const [typical, poor] = atRanks(rows[at], 0.5, 0.1);
    paths.typical.push({ month, amount: typical });
    paths.poor.push({ month, amount: poor });
  }
  yield;
  return { ...paths, worst: result.worst && worstPath(projection, result) };
}
