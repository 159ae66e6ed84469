// How much each step after stopping counts towards the target. docs/model.md has the reasons.
import memoizeOne from 'memoize-one';
import { FINAL_AGE } from '../plan';

/**
 * The first `fullMonths` steps count in full, and each later one `decay` times the one before. All of
 * them add up to `total`, which at 4% is 300 months: 25 years of spending.
 *
 * `upTo[n]` is the sum of the first n weights, so any run of equal needs costs one subtraction.
 * `fixedUpTo` is the same for an amount that does not rise with inflation.
 */
function weightsFor(total, fullMonths, inflation) {
  const decay = 1 / (1 + 1 / (total - fullMonths));
  const leftAfterAMonth = inflation ** (-1 / 12);
  const upTo = [0];
  const fixedUpTo = [0];
  for (let step = 1, weight = 1, fixedWorth = 1; step <= FINAL_AGE * 12; step++) {
    if (step > fullMonths) weight *= decay;
    upTo[step] = upTo[step - 1] + weight;
    fixedUpTo[step] = fixedUpTo[step - 1] + weight * fixedWorth;
    fixedWorth *= leftAfterAMonth;
  }
  return { total, fullMonths, decay, upTo, fixedUpTo };
}

/** The two weightings: `early` years in full, and every step discounted `atRate` of withdrawal. */
export const weightsOf = memoizeOne((withdrawalRatePct, inflation) => {
  const total = 1200 / withdrawalRatePct;
  return {
    early: weightsFor(total, Math.floor(total / 2), inflation),
    atRate: weightsFor(total, 0, inflation),
  };
});
