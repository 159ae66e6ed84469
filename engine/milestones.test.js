import { makeAccount, makePlan, TODAY } from '../testing/plans';
import { countingRecords, reviseRecords } from './milestones';

const holding = (balance, assumptions) => makePlan({ account: { balance }, assumptions });
const days = (records, plan, today = TODAY) =>
  Object.fromEntries(
    countingRecords(records, plan, today).map((one) => [one.kind, one.firstReachedAt]),
  );
/** The records after saving each plan in turn, today. */
const afterSaving = (records, ...plans) =>
  plans.slice(1).reduce((list, plan, at) => reviseRecords(list, plans[at], plan, TODAY), records);

const HALFWAY = { kind: 'halfway', firstReachedAt: '2026-05-05', total: 510000 };

test('a milestone is recorded with its total when first met, and keeps that date', () => {
  const records = afterSaving([], holding(0), holding(1000000));
  expect(records).toEqual(
    ['coast', 'halfway', 'full'].map((kind) => ({ kind, firstReachedAt: TODAY, total: 1000000 })),
  );
  expect(reviseRecords(records, holding(1000000), holding(1200000), '2027-02-01')).toBe(records);
});

test('a drop in balances withdraws nothing, even with every account gone', () => {
  expect(days([HALFWAY], holding(1))).toEqual({ halfway: '2026-05-05' });
  expect(days([HALFWAY], makePlan({ accounts: [] }))).toEqual({ halfway: '2026-05-05' });
});

test('a total of exactly the amount counts, however it is now split', () => {
  const accounts = [1, 1, 1].map((balance) => makeAccount({ balance }));
  expect(days([{ ...HALFWAY, total: 500000 }], makePlan({ accounts }))).toHaveProperty('halfway');
  expect(days([{ ...HALFWAY, total: 499999.99 }], makePlan({ accounts }))).toEqual({});
});

test.each([
  ['makes it easier', 470000, 5.2],
  ['puts it out of reach', 470000, 3],
  ['needs more than it held, and less than is there now', 700000, 3],
])('an experiment that %s leaves the record as it was', (_, balance, withdrawalRatePct) => {
  const plan = holding(balance);
  const records = afterSaving([HALFWAY], plan, holding(balance, { withdrawalRatePct }), plan);
  expect(days(records, plan).halfway).toBe('2026-05-05');
});

test('a record made by an experiment is hidden when it ends, and replaced when truly met', () => {
  const made = afterSaving([], holding(100000), holding(100000, { nominalReturnPct: 11 }));
  expect(made).toEqual([{ kind: 'coast', firstReachedAt: TODAY, total: 100000 }]);
  expect(days(made, holding(100000), '2027-01-07')).toEqual({});
  expect(reviseRecords(made, holding(100000), holding(300000), '2027-01-20')).toEqual([
    { kind: 'coast', firstReachedAt: '2027-01-20', total: 300000 },
  ]);
});

test('a record dated after today is hidden, and one with no total always counts', () => {
  expect(days([{ ...HALFWAY, firstReachedAt: '2027-01-07' }], holding(0))).toEqual({});
  expect(days([{ kind: 'full', firstReachedAt: '2020-05-05' }], holding(0))).toEqual({
    full: '2020-05-05',
  });
});

test('a drop in the open balance, beside a locked one, withdraws nothing', () => {
  const withOpen = (balance) =>
    makePlan({
      profile: { birthDate: '1977-01-06' },
      accounts: [makeAccount({ balance }), makeAccount({ balance: 600000, lockedUntilAge: 59.5 })],
    });
  const records = afterSaving([], withOpen(450000), withOpen(450000), withOpen(300000));
  expect(days(records, withOpen(300000)).full).toBe(TODAY);
});
