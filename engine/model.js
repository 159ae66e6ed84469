// The arithmetic that the engine's parts share. All of it is in today's money.
import { monthsBetween } from './calendar';

const HALF_A_CENT = 0.005;

/** Floats miss round targets: 29,000 at 2.9% must be met by a balance of 1,000,000. */
export const covers = (balance, threshold) => balance >= threshold - HALF_A_CENT;

/** The least whole amount that covers a threshold. */
export const wholeToCover = (threshold) => Math.ceil(threshold - HALF_A_CENT);

/** 1 + the real yearly return. */
export const yearlyGrowthOf = (returnPct, inflationPct) => (100 + returnPct) / (100 + inflationPct);

export const monthlyGrowthOf = (returnPct, inflationPct) =>
  yearlyGrowthOf(returnPct, inflationPct) ** (1 / 12);

/** Calendar months since the birth month. A clock that was reset can be earlier, which gives 0. */
export const ageInMonths = (birthDate, today) => Math.max(0, monthsBetween(birthDate, today));

/** Time can overtake a stored coast age. From then on, Coast is the same as Full. */
export const isPastCoastAge = ({ profile, assumptions }, today) =>
  ageInMonths(profile.birthDate, today) >= assumptions.coastAge * 12;

export const hasCash = ({ accounts }) => accounts.some(({ isCash }) => isCash);

/** Summed in cents, so that the order and number of accounts add no error. */
export function sumAccounts(accounts) {
  let balanceCents = 0;
  let contributionCents = 0;
  for (let index = 0; index < accounts.length; index++) {
    balanceCents += Math.round(accounts[index].balance * 100);
    contributionCents += Math.round(accounts[index].monthlyContribution * 100);
  }
  return { total: balanceCents / 100, contributions: contributionCents / 100 };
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
