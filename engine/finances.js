// What the profile and accounts say about today, apart from the projection.
import { localDayOf, shiftMonths } from './calendar';
import { monthAtAge } from './events';
import { ACCOUNT_TYPES, clampTo, LIMITS, roundToCents } from './limits';
import { ageInMonths, sumAccounts } from './model';

/** The share of take-home income that is not spent, or null with no income. */
export const savingsRatePct = ({ annualIncome, annualSpending }) =>
  annualIncome > 0 ? ((annualIncome - annualSpending) * 100) / annualIncome : null;

/**
 * Whole units a month that are neither spent nor saved. It is a floor, and 0 is no error: payroll
 * deductions and employer matches reach accounts without being take-home pay.
 */
export function monthlySurplus({ annualIncome, annualSpending }, { monthlySaving }) {
  const surplus = roundToCents((annualIncome - annualSpending) / 12 - monthlySaving);
  return Math.max(0, Math.floor(surplus));
}

/** What the income leaves each month for extra saving, after spending and contributions. */
export const leftForExtraSaving = ({ profile, accounts }) =>
  monthlySurplus(profile, { monthlySaving: sumAccounts(accounts).contributions });

/** The dial setting that saves a surplus on top of the extra saving already applied. */
export const dialForSurplus = ({ extraMonthlySaving }, surplus) => ({
  mode: 'extraMonthly',
  value: clampTo(roundToCents(extraMonthlySaving + surplus), LIMITS.amount),
});

/** The total of each account type that holds anything. */
export const totalsByType = (accounts) =>
  ACCOUNT_TYPES.map((type) => ({
    type,
    total: sumAccounts(accounts.filter((account) => account.type === type)).total,
  })).filter(({ total }) => total > 0);

/** An account opens in the month that its age falls in. With no age, it is never locked. */
export const isStillLocked = (lockedUntilAge, birthDate, today) =>
  monthAtAge(lockedUntilAge ?? 0, ageInMonths(birthDate, today)) > 0;

/** A cash account from 1.0, whose owner has not yet said how it grows. It counts as invested. */
export const isUndecidedCash = ({ type, isCash }) => type === 'cash' && isCash === undefined;

export const balanceDayOf = (account) => localDayOf(new Date(account.updatedAt));

/** A test for accounts whose balance is over a month old. */
export function staleTest(today) {
  const oldestFreshDay = shiftMonths(today, -1);
  return (account) => balanceDayOf(account) < oldestFreshDay;
}
