import { makeEvent, makePlan, TODAY } from '../../testing/plans';
import { staleTest } from '../time';
import { poolsOf } from './accounts';
import {
  budgetOf,
  dialForSurplus,
  leftForExtraSaving,
  monthlySurplus,
  savingsRatePct,
} from './budget';

const profile = { annualIncome: 70000, annualSpending: 42000, extraMonthlySaving: 100 };

const monthly = (kind, amount, fields) =>
  makeEvent({ kind, amount, per: 'month', fromAge: null, ...fields });

test('the savings rate needs an income', () => {
  expect(savingsRatePct({ income: 70000, spending: 42000 })).toBe(40);
  expect(savingsRatePct({ income: 0, spending: 42000 })).toBeNull();
});

test('the surplus rounds down and is never negative', () => {
  expect(monthlySurplus(makePlan({ profile }), TODAY)).toBe(233);
  const account = { monthlyContribution: 3000 };
  expect(monthlySurplus(makePlan({ profile, account }), TODAY)).toBe(0);
});

// With no events, 70,000 − 40,000 leaves 2,500 a month, and 2,000 of that is contributed.
test.each([
  ['childcare that takes it all', [monthly('cost', 1000)], 0],
  ['a smaller cost', [monthly('cost', 200)], 300],
  ['a cost that is still to come', [monthly('cost', 200, { fromAge: 31 })], 500],
  ['a cost that is over', [monthly('cost', 200, { fromAge: 25, untilAge: 30 })], 500],
  ['a cost from stopping', [monthly('cost', 200, { fromAge: 'stop' })], 500],
  ['a cost that is switched off', [monthly('cost', 200, { isCounted: false })], 500],
  ['saving more already', [monthly('saveMore', 300)], 200],
  ['a career break', [monthly('saveLess', 2000)], 0],
  ['rent, which the plan saves already', [monthly('income', 800)], 500],
  ['rent that pays most of a cost', [monthly('income', 800), monthly('cost', 1000)], 300],
  ['a loan, which spending includes', [monthly('paymentEnds', 900, { fromAge: 45 })], 500],
])('what is left with %s', (_, events, left) => {
  expect(monthlySurplus(makePlan({ events }), TODAY)).toBe(left);
  expect(leftForExtraSaving(makePlan({ events, profile: { extraMonthlySaving: 50 } }), TODAY)).toBe(
    left,
  );
});

test('the budget has the events that are running on its day', () => {
  const events = [
    monthly('income', 500),
    monthly('cost', 1000, { fromAge: 31 }),
    monthly('paymentEnds', 300, { fromAge: 31 }),
  ];
  const plan = makePlan({ events });
  expect(budgetOf(plan, '2027-12-31')).toMatchObject({ income: 76000, spending: 40000 });
  expect(budgetOf(plan, '2028-01-01')).toMatchObject({ income: 76000, spending: 48400 });
});

test('the surplus goes on top of the applied extra, up to the limit', () => {
  expect(dialForSurplus(profile, 233).value).toBe(333);
  expect(dialForSurplus(profile, 1e10).value).toBe(1e10);
});

test('a balance is stale after a month', () => {
  const isStale = staleTest('2027-01-06');
  expect(isStale({ balanceDay: '2026-12-06' })).toBe(false);
  expect(isStale({ balanceDay: '2026-12-05' })).toBe(true);
});

test('what is paid before take-home counts as pay', () => {
  const plan = makePlan({
    profile: { annualIncome: 80000, annualSpending: 50000 },
    accounts: [
      { balance: 0, monthlyContribution: 2500, isBeforePay: true },
      { balance: 0, monthlyContribution: 400 },
    ],
  });
  expect(monthlySurplus(plan, TODAY)).toBe(2100);
  expect(monthlySurplus({ ...plan, accounts: poolsOf(plan.accounts) }, TODAY)).toBe(2100);
  // 60,000 of 110,000.
  expect(savingsRatePct(budgetOf(plan, TODAY))).toBeCloseTo(54.545, 2);
});
