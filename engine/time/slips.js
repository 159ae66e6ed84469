// Changes that are more likely a slip than a fact, found by comparing a plan before and after one.
import {
  isWithin,
  currentSpendingOf,
  kindOf,
  leverOf,
  LEVERS,
  loansOf,
  paymentsOf,
  spendingFloorOf,
  sumAccounts,
  yearlyAmountOf,
} from '../plan';
import { expectedBalances } from './standing';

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
    const usual = (expected ??= expectedBalances(before, today))[id];
    // No slip of a digit turns nothing into something.
    const matters = usual > 0 && Math.abs(amount - usual) >= total / 10;
    return matters && isFarFrom(amount, usual)
      ? [{ field: 'balance', id, name, usual, amount }]
      : [];
  });
}

/** What a household lives by in a year. Someone who has stopped may have entered no income. */
const meansOf = ({ profile }) => Math.max(profile.annualIncome, profile.annualSpending);

/** A house or an inheritance can be this many years' income, on top of all that is saved. */
const ONE_OFF_YEARS = 10;

/** Each contribution, extra saving and event, with its `share` of the most that would raise no eyebrow. */
function flowsOf(plan) {
  const means = meansOf(plan);
  const mostAtOnce = ONE_OFF_YEARS * means + sumAccounts(plan.accounts).total;
  const flow = (field, { id, name }, amount, per) => ({
    key: `${field} ${id}`,
    field,
    name,
    amount,
    per,
    share: per ? yearlyAmountOf({ amount, per }) / means : amount / mostAtOnce,
  });
  return [
    flow('extraMonthlySaving', {}, leverOf(plan, 'extraMonthly'), 'month'),
    ...plan.accounts.map((one) => flow('contribution', one, one.monthlyContribution, 'month')),
    ...plan.events.map((one) =>
      flow('event', one, one.amount, kindOf(one).isOnce ? null : one.per),
    ),
  ];
}

/** A flow that the user has vouched for is asked about again only if it more than doubles. */
function flowSlips(before, after) {
  const olds = new Map(flowsOf(before).map((flow) => [flow.key, flow]));
  return flowsOf(after)
    .filter(({ key, amount, per, share }) => {
      const old = olds.get(key);
      const isTyped = amount !== old?.amount || per !== old.per;
      return isTyped && share > Math.max(1, 2 * (old?.share ?? 0));
    })
    .map((flow) => ({ ...flow, usual: meansOf(after) }));
}

/** A fee really can be 0.03%. */
const RATES = Object.keys(LEVERS).filter((mode) => mode.endsWith('Pct') && mode !== 'feePct');

/** A spreadsheet writes 7% as 0.07. */
const rateSlips = (before, after) =>
  RATES.map((mode) => ({ field: 'rate', mode, amount: leverOf(after, mode) }))
    .filter(({ mode, amount }) => amount !== 0 && amount !== leverOf(before, mode))
    .filter(({ mode, amount }) => isWithin(amount * 100, LEVERS[mode].limit));

/**
 * Each new `amount` that is far from the `usual` one, out of all proportion to income, or a rate that looks
 * like a fraction.
 * @returns {{ field: string, amount: number, usual?: number, name?: string, per?: string | null }[]}
 */
export const slipsBetween = (before, after, today) => [
  ...balanceSlips(before, after, today),
  ...spendingSlips(before, after),
  ...flowSlips(before, after),
  ...rateSlips(before, after),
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
 * The `spendingFloorOf` a plan, if a change takes a `spending` below it, with that spending's `field`; or
 * null. A stored plan that is below it already can still be changed in every other way.
 */
export function floorBreach(before, after, today) {
  const [was, is] = [before, after].map((plan) => spendingFloorOf(plan, today));
  const spendings = {
    annualSpending: currentSpendingOf,
    retirementSpending: (plan) => leverOf(plan, 'spending'),
  };
  for (const [field, spendingOf] of Object.entries(spendings)) {
    const spending = spendingOf(after);
    if (is.amount - spending > Math.max(0, was.amount - spendingOf(before)))
      return { ...is, spending, field };
  }
  return null;
}
