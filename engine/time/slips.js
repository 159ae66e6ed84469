// Changes that are more likely a slip than a fact, found by comparing a plan before and after one.
import { leverOf, loanExcess, loansOf, paymentsOf, sumAccounts } from '../plan';
import { expectedBalances } from './expected';

/** One digit too many or too few is a factor of ten. Real changes are rarely a factor of four. */
const isFarFrom = (amount, usual) => amount < usual / 4 || amount > usual * 4;

function spendingSlips(before, after) {
  const { retirementSpending } = after.assumptions;
  return [
    {
      field: 'annualSpending',
      usual: before.profile.annualSpending,
      amount: after.profile.annualSpending,
    },
    { field: 'retirementSpending', usual: leverOf(before, 'spending'), amount: retirementSpending },
  ].filter(({ amount, usual }) => amount !== null && isFarFrom(amount, usual));
}

/** A small account can swing widely and matter little, so it must also move the total by a tenth. */
function balanceSlips(before, after, today) {
  const known = new Map(before.accounts.map((account) => [account.id, account]));
  const { total } = sumAccounts(before.accounts);
  let expected;
  return after.accounts.flatMap(({ id, name, balance: amount }) => {
    const old = known.get(id);
    if (!old || old.balance === amount) return [];
    const usual = (expected ??= expectedBalances(before, today)).get(id);
    // No slip of a digit turns nothing into something.
    const matters = usual > 0 && Math.abs(amount - usual) >= total / 10;
    return matters && isFarFrom(amount, usual) ? [{ field: 'balance', name, usual, amount }] : [];
  });
}

/**
 * Each new `amount` that is under a quarter of the `usual` one, or over four times it.
 * @returns {{ field: 'balance' | 'annualSpending' | 'retirementSpending', amount: number,
 *   usual: number, name?: string }[]}
 */
export const slipsBetween = (before, after, today) => [
  ...balanceSlips(before, after, today),
  ...spendingSlips(before, after),
];

/**
 * The `loans` that a retirement spending may already leave out, so that the plan would take their
 * `payments` off twice; or null. They are those that a change adds to or switches on. Or they are all of
 * them, if the figure has just been cut to about spending less the loans, or lower.
 */
export function loansInDoubt(before, after) {
  const { retirementSpending } = after.assumptions;
  if (retirementSpending === null) return null;
  const loans = loansOf(after);
  const payments = paymentsOf(loans);

  const olds = loansOf(before);
  const grown = loans.filter(
    (loan) => paymentsOf([loan]) > paymentsOf(olds.filter(({ id }) => id === loan.id)),
  );
  const added = payments - paymentsOf(olds);
  if (added > 0) return { loans: grown, payments: added };

  const leavesThemOut = (plan) =>
    plan.profile.annualSpending - leverOf(plan, 'spending') > payments * 0.9;
  const isCut = retirementSpending < leverOf(before, 'spending');
  return payments > 0 && isCut && leavesThemOut(after) && !leavesThemOut(before)
    ? { loans, payments }
    : null;
}

/**
 * A `loanExcess` that a change makes or widens, with the `field` of the spending that is too low; or
 * null. A stored plan that has one already can still be changed in every other way.
 */
export function newLoanExcess(before, after) {
  const gapOf = (excess) => (excess ? excess.payments - excess.spending : 0);
  const spendings = {
    annualSpending: (plan) => plan.profile.annualSpending,
    retirementSpending: (plan) => leverOf(plan, 'spending'),
  };
  for (const [field, spendingOf] of Object.entries(spendings)) {
    const [was, is] = [before, after].map((plan) => loanExcess(plan, spendingOf(plan)));
    if (gapOf(is) > gapOf(was)) return { ...is, field };
  }
  return null;
}
