import { dialForSurplus, monthlySurplus, savingsRatePct, staleTest } from './finances';

const profile = { annualIncome: 70000, annualSpending: 42000, extraMonthlySaving: 100 };

test('the savings rate needs an income', () => {
  expect(savingsRatePct(profile)).toBe(40);
  expect(savingsRatePct({ ...profile, annualIncome: 0 })).toBeNull();
});

test('the surplus rounds down and is never negative', () => {
  expect(monthlySurplus(profile, { monthlySaving: 2100 })).toBe(233);
  expect(monthlySurplus(profile, { monthlySaving: 3000 })).toBe(0);
});

test('the surplus goes on top of the applied extra, up to the limit', () => {
  expect(dialForSurplus(profile, 233).value).toBe(333);
  expect(dialForSurplus(profile, 1e10).value).toBe(1e10);
});

test('a balance is stale after a month, by the local calendar', () => {
  const isStale = staleTest('2027-01-06');
  // Tests run in UTC−8.
  expect(isStale({ updatedAt: '2026-12-06T08:00:00.000Z' })).toBe(false);
  expect(isStale({ updatedAt: '2026-12-06T07:59:00.000Z' })).toBe(true);
});
