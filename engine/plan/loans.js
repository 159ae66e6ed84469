// A loan's payment is part of spending, and the plan takes it off when the loan ends.
import { countedEvents, kindOf, yearlyAmountOf } from './events';
import { roundToCents } from './limits';

export const loansOf = (plan) => countedEvents(plan).filter((event) => kindOf(event).isLoan);

/** What some loans cost in a year. */
export const paymentsOf = (loans) =>
  roundToCents(loans.reduce((sum, loan) => sum + yearlyAmountOf(loan), 0));

/**
 * The yearly `payments` and `spending`, if a plan's loans together come to more than the spending that
 * they are part of; else null. Such a plan would live on less than nothing once they end.
 */
export function loanExcess(plan, spending = plan.profile.annualSpending) {
  const payments = paymentsOf(loansOf(plan));
  return payments > spending ? { payments, spending } : null;
}

/** Whether a plan could be saved with a retirement spending, which has to hold its loans. */
export const holdsLoans = (plan, spending) => spending !== null && !loanExcess(plan, spending);
