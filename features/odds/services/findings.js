// What is too slow for a step of the age: the paths, and the ways to be safe.
import {
  finish,
  holdsLoans,
  isSafe,
  LIMITS,
  mostSafeSpending,
  pathsOf,
  planFromNow,
  project,
  SAFE_PCT,
  withLever,
} from '@/engine';
import { lastedPctOf } from '@/store/odds';
import { monthNow, testedIn } from './stops';

const SLICE_MS = 8;

/** For each projection, whether stopping is safe in each month that has been tried. */
const verdicts = new WeakMap();

export const isSafeResult = (result) => lastedPctOf(result) >= SAFE_PCT;

/** Stopping at 100 is no answer, though it never fails. */
function isSafeStop({ projection, monthIndex }) {
  if (monthIndex >= projection.lastMonthIndex) return false;
  if (!verdicts.has(projection)) verdicts.set(projection, new Map());
  const known = verdicts.get(projection);
  if (!known.has(monthIndex)) known.set(monthIndex, finish(isSafe(projection, monthIndex)));
  return known.get(monthIndex);
}

/**
 * The first of `count` candidates that passes, or null. It tries each in turn, since neither a later
 * month nor a lower rate is always safer, and yields between slices.
 */
function* search(count, candidateAt, passes) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (let index = 0; index < count; index++) {
    const candidate = candidateAt(index);
    if (passes(candidate)) return candidate;
    if (performance.now() < sliceEnd) continue;
    yield;
    sliceEnd = performance.now() + SLICE_MS;
  }
  return null;
}

function searchSafeMonth(preview, after, today) {
  const first = Math.max(monthNow(preview.projection, today), after + 1);
  return search(
    preview.projection.lastMonthIndex - first,
    (index) => first + index,
    (month) => isSafeStop(testedIn(preview, month, today)),
  );
}

/** The highest lower withdrawal rate, in tenths, whose own date is safe. */
function searchSafeRate(preview, today) {
  const current = planFromNow(preview.plan, today);
  const firstTenths = Math.ceil(current.assumptions.withdrawalRatePct * 10) - 1;
  return search(
    firstTenths - LIMITS.withdrawalRatePct.min * 10 + 1,
    (index) => {
      const value = (firstTenths - index) / 10;
      const plan = withLever(current, { mode: 'withdrawalRatePct', value });
      const projection = project(plan);
      return { plan, projection, monthIndex: projection.fiMonthIndex };
    },
    (tested) => tested.monthIndex !== null && isSafeStop(tested),
  );
}

/**
 * Works a slice at a time, and after each yields what it found, if anything: `{ paths }` and
 * `{ spending }`; then, unless the result is safe already, `{ safeRate }` in the plan's own month, and
 * `{ safeMonth }`. Null means that none exists.
 * @param {object} stop From `stopOf`.
 */
export function* findingsFor({ preview, month, today, tested, result }) {
  const { plan, projection, monthIndex } = tested;
  yield { paths: finish(pathsOf(projection, result)) };
  const spending = finish(mostSafeSpending(projection, monthIndex));
  yield { spending: holdsLoans(plan, spending) ? spending : null };
  if (isSafeResult(result)) return;
  if (month === preview.projection.fiMonthIndex) {
    const found = yield* searchSafeRate(preview, today);
    yield {
      safeRate: found && {
        value: found.plan.assumptions.withdrawalRatePct,
        date: found.projection.fiDate,
      },
    };
  }
  yield { safeMonth: yield* searchSafeMonth(preview, month, today) };
}
