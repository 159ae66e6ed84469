import { makeAccount, makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { aheadBy, expectedBalance, expectedTotal, spendingRaise } from './checkIn';

const A_YEAR_ON = '2028-01-20';

test('cash is expected to keep pace with prices, contributions and all', () => {
  const cash = makeAccount({ isCash: true, balance: 10000, monthlyContribution: 100 });
  const plan = makePlan({ accounts: [cash], assumptions: { savingGrowthPct: 10 } });
  expect(expectedBalance(plan, cash, A_YEAR_ON)).toBeCloseTo(11200 * 1.03, 6);
  expect(expectedBalance(plan, cash, '2029-01-01')).toBeCloseTo((11200 + 1320) * 1.03 ** 2, 6);
});

test('each account grows from its own day, at the return before inflation', () => {
  const [old, recent] = ['2026-01-15', '2027-01-06'].map((day) =>
    makeAccount({ name: day, monthlyContribution: 0, updatedAt: `${day}T18:00:00.000Z` }),
  );
  const plan = makePlan({ accounts: [old, recent] });
  expect(expectedBalance(plan, old, A_YEAR_ON)).toBeCloseTo(114490, 6);
  expect(expectedTotal(plan, A_YEAR_ON).total).toBeCloseTo(114490 + 107000, 6);
  expect(expectedBalance(plan, recent, '2027-01-31')).toBeNull();
  expect(expectedTotal(plan, '2027-01-31').total).toBeCloseTo(107000 + 100000, 6);
  expect(expectedTotal(plan, '2025-06-01')).toBeNull();
});

test('extra saving and events are in the total, and in no account', () => {
  const accounts = [makeAccount({ lockedUntilAge: 30.5 })];
  const roof = makeEvent({ kind: 'purchase', amount: 9000, per: null, fromAge: 30.75 });
  const plan = makePlan({ accounts, events: [roof], profile: { extraMonthlySaving: 300 } });
  const [whole, alone] = [plan, makePlan({ accounts })].map(
    (one) => reference(one).months[12].total * 1.03,
  );
  expect(expectedBalance(plan, accounts[0], A_YEAR_ON)).toBeCloseTo(alone, 4);
  expect(expectedTotal(plan, A_YEAR_ON)).toEqual({
    total: expect.closeTo(whole, 4),
    noAccount: expect.closeTo(whole - alone, 4),
  });
});

test('the expectation stops at 100', () => {
  const plan = makePlan({ account: { monthlyContribution: 0 } });
  expect(expectedTotal(plan, '2110-01-01').total).toBeCloseTo(100000 * 1.07 ** 70, 2);
});

test('a total within a thousandth is on plan', () => {
  expect([99899, 99900, 100100, 100101].map((total) => aheadBy(total, 1e5))).toEqual([
    -101, 0, 0, 101,
  ]);
});

test('spending is raised once it is over a year old, if prices rise', () => {
  expect(spendingRaise(makePlan(), '2028-01-06')).toBeNull();
  expect(spendingRaise(makePlan(), '2028-01-07')).toEqual({
    since: '2027-01-06',
    raised: { annualSpending: 41200 },
  });
  expect(spendingRaise(makePlan({ assumptions: { inflationPct: 0 } }), '2040-01-01')).toBeNull();
  expect(spendingRaise(makePlan({ profile: { annualSpending: 1e10 } }), '2040-01-01')).toBeNull();
});
