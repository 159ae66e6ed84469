// Sums of money and rates of growth, in today's money.
import { ageInMonths } from './calendar';

const HALF_A_CENT = 0.005;

/** Floats miss round targets: 29,000 at 2.9% must be met by a balance of 1,000,000. */
export const covers = (balance, threshold) => balance >= threshold - HALF_A_CENT;

/** The least whole amount that covers a threshold. */
export const wholeToCover = (threshold) => Math.ceil(threshold - HALF_A_CENT);

/** 1 + the real yearly return. */
export const yearlyGrowthOf = (returnPct, inflationPct) => (100 + returnPct) / (100 + inflationPct);

export const monthlyGrowthOf = (returnPct, inflationPct) =>
  yearlyGrowthOf(returnPct, inflationPct) ** (1 / 12);

/** Time can overtake a stored coast age. From then on, Coast is the same as Full. */
export const isPastCoastAge = ({ profile, assumptions }, today) =>
  ageInMonths(profile.birthDate, today) >= assumptions.coastAge * 12;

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
