import { makePlan, TODAY } from '../testing/plans';
import { reviseRecords } from './milestones';

const recordsOn = (firstReachedAt, kinds = ['coast', 'halfway', 'full']) =>
  kinds.map((kind) => ({ kind, firstReachedAt }));
const rich = { account: { balance: 1000000 } };
const lavish = { profile: { annualSpending: 60000 } };

test('a milestone is recorded when first met, and keeps that date', () => {
  expect(reviseRecords([], makePlan(), makePlan(rich))).toEqual(recordsOn(TODAY));
  const old = recordsOn('2020-05-05');
  expect(reviseRecords(old, makePlan(rich), makePlan(rich))).toBe(old);
});

test('a change of spending withdraws a record made today, and no older one', () => {
  const change = [makePlan(rich), makePlan({ ...rich, ...lavish })];
  expect(reviseRecords(recordsOn(TODAY), ...change)).toEqual(
    recordsOn(TODAY, ['coast', 'halfway']),
  );
  expect(reviseRecords(recordsOn('2027-01-05'), ...change)).toEqual(recordsOn('2027-01-05'));
});

test.each([
  ['a drop in balances', rich, {}],
  ['a drop saved together with new spending', rich, lavish],
  ['new spending after a drop', {}, lavish],
])('%s withdraws nothing', (_, before, after) => {
  const records = recordsOn(TODAY);
  expect(reviseRecords(records, makePlan(before), makePlan(after))).toBe(records);
});
