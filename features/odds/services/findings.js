// What is too slow for a step of the age: the paths, and the ways to be safe.
import { isSafe, LIMITS, mostSafeSpending, pathsOf, project, SAFE_PCT, withLever } from '@/engine';
import { lastedPctOf } from '@/store/odds';

/** For each projection, whether stopping is safe in each month that has been tried. */
const verdicts = new WeakMap();

export const isSafeResult = (result) => lastedPctOf(result) >= SAFE_PCT;

/** Stopping at 100 is no answer, though it never fails. */
function* isSafeStop({ projection, monthIndex }) {
  if (monthIndex === null || monthIndex >= projection.lastMonthIndex) return false;
  if (!verdicts.has(projection)) verdicts.set(projection, new Map());
  const known = verdicts.get(projection);
  if (!known.has(monthIndex)) known.set(monthIndex, yield* isSafe(projection, monthIndex));
  return known.get(monthIndex);
}

/**
 * The first of `count` candidates that passes, or null. It tries each in turn, since neither a later
 * month nor a lower rate is always safer, and `passes` is work.
 */
function* search(count, candidateAt, passes) {
  for (let index = 0; index < count; index++) {
    const candidate = candidateAt(index);
    if (yield* passes(candidate)) return candidate;
    yield;
  }
  return null;
}

function searchSafeMonth(projection, after) {
  return search(
    projection.lastMonthIndex - after - 1,
    (index) => after + 1 + index,
    (monthIndex) => isSafeStop({ projection, monthIndex }),
  );
}

/** The highest lower withdrawal rate, in tenths, whose own date is safe. */
function searchSafeRate(current) {
  const firstTenths = Math.ceil(current.assumptions.withdrawalRatePct * 10) - 1;
  return search(
    firstTenths - LIMITS.withdrawalRatePct.min * 10 + 1,
    (index) => {
      const value = (firstTenths - index) / 10;
      const plan = withLever(current, { mode: 'withdrawalRatePct', value });
      const projection = project(plan);
      return { plan, projection, monthIndex: projection.fiMonthIndex };
    },
    isSafeStop,
  );
}

/**
 * Work that yields each thing as it finds it: `{ paths }` and
 * `{ spending }`; then, unless it is safe already or work has stopped, `{ safeRate }` in the plan's own month, and
 * `{ safeMonth }`. Null means that none exists.
 * @param {object} stop From `withBacktest`.
 */
export function* findingsFor({ projection, monthIndex, hasStopped, result }) {
  yield { paths: yield* pathsOf(projection, result) };
  yield { spending: yield* mostSafeSpending(projection, monthIndex) };
  if (hasStopped || isSafeResult(result)) return;
  if (monthIndex === projection.fiMonthIndex) {
    const found = yield* searchSafeRate(projection.plan);
    yield {
      safeRate: found && {
        value: found.plan.assumptions.withdrawalRatePct,
        date: found.projection.fiDate,
      },
    };
  }
  yield { safeMonth: yield* searchSafeMonth(projection, monthIndex) };
}
