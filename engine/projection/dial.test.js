import { makeEvent, makePlan, TODAY } from '../../testing/plans';
import { withLever } from '../plan';
import { dialScale, nextStopValue, valueAtStop } from './dial';
import { shiftBetween } from './shift';

const spendingScale = (annualSpending) =>
  dialScale(makePlan({ profile: { annualSpending } }), 'spending');
const ends = (scale) => [valueAtStop(scale, 0), valueAtStop(scale, scale.lastStop), scale.lastStop];

test('extra saving runs to 5,000 by 50, and return to 12 by 0.25', () => {
  expect(ends(dialScale(makePlan(), 'extraMonthly'))).toEqual([0, 5000, 100]);
  expect(ends(dialScale(makePlan(), 'returnPct'))).toEqual([0, 12, 48]);
});

test.each([
  [40000, 20000, 60000, 80],
  [41234.56, 20734.56, 61734.56, 82],
  [999, 999, 999, 0],
  [399999, 200499, 599499, 798],
  [400000, 200000, 600000, 80],
  [1e10, 5e9, 1e10, 50],
])('spending of %d has stops from %d to %d', (baseline, ...expected) => {
  expect(ends(spendingScale(baseline))).toEqual(expected);
});

test.each([
  [399999, 5000],
  [400000, 50000],
  [799999, 50000],
  [800000, 100000],
  [3600000, 250000],
  [4000000, 500000],
  [180000000, 10000000],
  [1e10, 1e9],
])('with spending of %d, extra saving runs to %d in 100 steps', (annualSpending, most) => {
  expect(ends(dialScale(makePlan({ profile: { annualSpending } }), 'extraMonthly'))).toEqual([
    0,
    most,
    100,
  ]);
});

test('the spending baseline is retirement spending once that is set', () => {
  const plan = makePlan({ assumptions: { retirementSpending: 55000 } });
  expect(dialScale(plan, 'spending').baseline).toBe(55000);
});

test.each([
  [7.1, 7, 7.25],
  [7.001, 7, 7.25],
  [7, 6.75, 7.25],
  [-5, null, -4.75],
  [-2, -2.25, -1.75],
  [0, null, 0.25],
  [12, 11.75, null],
  [12.25, 12, 12.5],
  [13.9, 13.75, 14],
  [15, 14.75, null],
])('a return of %d steps down to %s and up to %s', (value, down, up) => {
  const scale = dialScale(makePlan(), 'returnPct');
  expect([nextStopValue(scale, value, -1), nextStopValue(scale, value, 1)]).toEqual([down, up]);
});

test('an infinite step goes to an end of the dial, from beyond it too', () => {
  const scale = dialScale(makePlan(), 'returnPct');
  expect([nextStopValue(scale, -2, Infinity), nextStopValue(scale, 14, -Infinity)]).toEqual([
    12, 0,
  ]);
});

test('stepping reaches every stop of a baseline with cents, and the baseline exactly', () => {
  const scale = spendingScale(2048.1);
  const visited = [];
  for (let value = 1048.1; value !== null; value = nextStopValue(scale, value, 1))
    visited.push(value);
  expect(visited).toEqual([1048.1, 1548.1, 2048.1, 2548.1, 3048.1]);
});

test.each([
  ['extraMonthly', 'profile', 'extraMonthlySaving'],
  ['returnPct', 'assumptions', 'nominalReturnPct'],
  ['spending', 'assumptions', 'retirementSpending'],
])('applying %s writes %s.%s alone', (mode, part, field) => {
  const plan = makePlan();
  expect(withLever(plan, { mode, value: 9 })).toEqual({
    ...plan,
    [part]: { ...plan[part], [field]: 9 },
  });
});

test.each([
  [254, 246, { kind: 'earlier', months: 8 }],
  [0, 3, { kind: 'later', months: 3 }],
  [5, 5, { kind: 'same' }],
  [0, 0, { kind: 'kept' }],
  [null, 5, { kind: 'gained' }],
  [5, null, { kind: 'lost' }],
  [null, null, { kind: 'never' }],
])('from month %s to month %s', (from, to, shift) => {
  expect(
    shiftBetween({ fiMonthIndex: from, startDay: TODAY }, { fiMonthIndex: to, startDay: TODAY }),
  ).toEqual(shift);
});

test('a shift is between dates, when fresh balances have moved month 0', () => {
  const before = { fiMonthIndex: 146, startDay: '2025-12-06' };
  expect(shiftBetween(before, { fiMonthIndex: 144, startDay: TODAY })).toEqual({
    kind: 'later',
    months: 11,
  });
  expect(shiftBetween(before, { fiMonthIndex: 133, startDay: TODAY })).toEqual({ kind: 'same' });
});

test.each([
  ['met after its date is not late', 2, 0, { kind: 'gained' }],
  ['met in the month of its date has no shift to show', 8, 0, { kind: 'gained' }],
  ['met before its date is early', 11, 0, { kind: 'earlier', months: 3 }],
  ['met no longer is as late as it is far', 0, 3, { kind: 'later', months: 3 }],
])('with balances eight months on, a target that is %s', (_, from, to, shift) => {
  const before = { fiMonthIndex: from, startDay: TODAY };
  expect(shiftBetween(before, { fiMonthIndex: to, startDay: '2027-09-06' })).toEqual(shift);
});

test('the spending dial stops at what loans take', () => {
  const events = [makeEvent({ kind: 'paymentEnds', amount: 2010, per: 'month', fromAge: 50 })];
  expect(valueAtStop(dialScale(makePlan({ events }), 'spending'), 0)).toBe(24500);
});
