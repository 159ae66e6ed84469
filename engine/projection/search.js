// Searches over whole numbers.
import { MAX_AMOUNT } from '../plan';

/** The first month from `from` to `to` that passes a test, or null. It tries each, since a balance can fall. */
export function firstMonth(from, to, test) {
  for (let month = from; month <= to; month++) if (test(month)) return month;
  return null;
}

/**
 * The first whole number from `low` to `high` that passes `test`, or null. Unless `low` passes,
 * every number after one that passes must pass too.
 */
export function firstPassing(low, high, test) {
  if (test(low)) return low;
  if (!test(high)) return null;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (test(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/** The same up to the largest amount. The answer is usually far below that, so it starts low. */
export function firstAmountPassing(low, test) {
  for (let high = 4096; high < MAX_AMOUNT; high *= 32) {
    if (test(high)) return firstPassing(low, high, test);
    low = high;
  }
  return firstPassing(low, MAX_AMOUNT, test);
}

/** The most yearly spending, in whole units, that passes a test; or null if not even 1 does. */
export function mostSpending(test) {
  const tooMuch = firstAmountPassing(1, (spending) => !test(spending));
  return tooMuch === null ? MAX_AMOUNT : tooMuch - 1 || null;
}
