// What the profile and accounts say about today, apart from the projection.
import { kindOf, runningEvents, yearlyAmountOf } from './events';
import { ACCOUNT_TYPES, clampTo, LIMITS, roundToCents } from './limits';
import { sumAccounts } from './money';

/**
 * A year's `income` and `spending` at the pace of `today`, with the `events` that change them. A spell
 * of saving less counts as spending. `savedMore` is what running events say is being saved on top, and
 * `beforePay` what reaches accounts without ever being take-home income.
 */
export function budgetOf(plan, today) {
  const running = runningEvents(plan, today);
  const isIncome = (event) => kindOf(event).changes === 'income';
  const isSavingMore = (event) => kindOf(event).changes === 'saving' && kindOf(event).sign > 0;
  const yearly = (test) =>
    running
      .filter(test)
      .reduce((sum, event) => sum + kindOf(event).sign * yearlyAmountOf(event), 0);
  const spentLess = yearly((event) => !isIncome(event) && !isSavingMore(event));
  return {
    income: roundToCents(plan.profile.annualIncome + yearly(isIncome)),
    spending: roundToCents(Math.max(0, plan.profile.annualSpending - spentLess)),
    beforePay: 12 * sumAccounts(plan.accounts.filter((one) => one.isBeforePay)).contributions,
    savedMore: yearly(isSavingMore),
    events: running.filter((event) => !isSavingMore(event)),
  };
}

/** Contributions and extra saving, as they were entered. */
export const monthlySavingOf = ({ accounts, profile }) =>
  roundToCents(sumAccounts(accounts).contributions + (profile.extraMonthlySaving ?? 0));

/** The share of a budget's pay, take-home and before it, that is not spent; or null with no pay. */
export function savingsRatePct({ income, beforePay = 0, spending }) {
  const pay = income + beforePay;
  return pay > 0 ? ((pay - spending) * 100) / pay : null;
}

/**
 * Whole units a month that are neither spent nor saved. It is 0, and no error, if more is saved than is left.
 *
 * Events can only lower it. The projection already saves whatever they bring in, so offering that
 * money as extra saving would count it twice.
 */
export function monthlySurplus(plan, today) {
  const { annualIncome, annualSpending, stoppedOn } = plan.profile;
  const { income, spending, beforePay, savedMore, events } = budgetOf(plan, today);
  if (stoppedOn || events.some((event) => kindOf(event).pausesSaving)) return 0;
  const kept = beforePay + Math.min(annualIncome - annualSpending, income - spending);
  const saved = monthlySavingOf(plan) + savedMore / 12;
  return Math.max(0, Math.floor(roundToCents(kept / 12 - saved)));
}

/** What the income leaves each month for extra saving: the surplus if there were none yet. */
export const leftForExtraSaving = (plan, today) =>
  monthlySurplus({ ...plan, profile: { ...plan.profile, extraMonthlySaving: 0 } }, today);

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
