// Loans' payments and cuts are part of spending, and the plan takes them off it in time.
import { countedEvents, kindOf, monthsOf, yearlyAmountOf } from './events';
import { roundToCents } from './limits';
import { timelineOf } from './timeline';

export const loansOf = (plan) => countedEvents(plan).filter((event) => kindOf(event).isLoan);

/** What some loans or cuts come to in a year. */
export const paymentsOf = (loans) =>
  roundToCents(loans.reduce((sum, loan) => sum + yearlyAmountOf(loan), 0));

/**
 * The least that a plan can spend in a year: the `amount` that its loans and its deepest cuts take off, and
 * those `events`. Below that it would live on less than nothing. Cuts add up only where they overlap.
 */
export function spendingFloorOf(plan, day = plan.startDay) {
  const cuts = countedEvents(plan)
    .filter(({ kind }) => kind === 'spendLess')
    .map((event) => ({ event, ...monthsOf(event, timelineOf(plan.profile, day)) }));
  const cutsIn = (month) =>
    cuts.filter(({ from, until }) => from <= month && month < until).map(({ event }) => event);
  const deepest = cuts
    .map(({ from }) => cutsIn(Math.max(0, from)))
    .reduce((most, some) => (paymentsOf(some) > paymentsOf(most) ? some : most), []);
  const events = [...loansOf(plan), ...deepest];
  return { amount: paymentsOf(events), events };
}

/** Whether a plan could be saved with a retirement spending. */
export const isAboveFloor = (plan, spending) =>
  spending !== null && spending >= spendingFloorOf(plan).amount;
