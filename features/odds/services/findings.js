// What is too slow for a step of the age: the paths, and the two ways to be safe.
import { isSafe, mostSafeSpending, pathsOf, SAFE_PCT } from '@/engine/market/backtest';
import { lastedPctOf } from '@/store/odds';

const SLICE_MS = 8;

/** For each projection, whether stopping is safe in each month that has been tried. */
const verdicts = new WeakMap();

export const isSafeResult = (result) => lastedPctOf(result) >= SAFE_PCT;

/** Stopping at 100 is no answer, though it never fails. */
function* searchSafeMonth({ plan, projection }, first) {
  if (!verdicts.has(projection)) verdicts.set(projection, new Map());
  const known = verdicts.get(projection);
  let sliceEnd = performance.now() + SLICE_MS;
  for (let month = first; month < projection.lastMonthIndex; month++) {
    if (!known.has(month)) known.set(month, isSafe(plan, projection.run, month));
    if (known.get(month)) return month;
    if (performance.now() < sliceEnd) continue;
    yield;
    sliceEnd = performance.now() + SLICE_MS;
  }
  return null;
}

/**
 * Works a slice at a time, and after each yields what it found, if anything: `{ paths }`, then
 * `{ spending }`, then `{ safeMonth }` unless the result is safe already. Null means that none exists.
 */
export function* findingsFor(preview, result, now) {
  const { plan, projection } = preview;
  yield { paths: pathsOf(plan, projection.run, result) };
  yield { spending: mostSafeSpending(plan, projection.run, result.monthIndex) };
  if (isSafeResult(result)) return;
  yield { safeMonth: yield* searchSafeMonth(preview, Math.max(now, result.monthIndex + 1)) };
}
