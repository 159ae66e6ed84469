import { makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { project } from './project';
import { dateMovers, isLivable } from './whatIfs';

const moversOf = (parts) => dateMovers(makePlan(parts), project(makePlan(parts)));
const changesOf = (parts) => moversOf(parts).map(({ change }) => change);

test('the known scenario moves by −8, −23, +28, −10 and +26 months', () => {
  const rows = moversOf().map(({ dial }) => [
    dial.value,
    project({ ...makePlan(), dial }).fiMonthIndex - 254,
  ]);
  expect(rows).toEqual([
    [100, -8],
    [8, -23],
    [6, 28],
    [38000, -10],
    [
      3.5,
      reference(makePlan({ assumptions: { withdrawalRatePct: 3.5 } })).indexes.fiMonthIndex - 254,
    ],
  ]);
});

test.each([
  [100, 12000, [50, 1, -1, -500, -0.5]],
  [12000, 233000, [500, 1, -1, -11500, -0.5]],
  [0, 800, [50, 1, -1, -40, -0.5]],
  [1e10, 1e10, [4e8, 1, -1, -5e8, -0.5]],
])(
  'saving %d and spending %d get round amounts',
  (monthlyContribution, annualSpending, changes) => {
    expect(
      changesOf({
        account: { monthlyContribution },
        profile: { annualSpending, annualIncome: 1e10 },
      }),
    ).toEqual(changes);
  },
);

test('return stays within its limits, and is not raised past the end of the dial', () => {
  expect(changesOf({ assumptions: { nominalReturnPct: 11.5 } })).toEqual([100, -1, -2000, -0.5]);
  expect(changesOf({ assumptions: { nominalReturnPct: -5 } })).toEqual([100, 1, -2000, -0.5]);
});

test('someone with no income is not told to save', () => {
  expect(changesOf({ profile: { annualIncome: 0 } })).toEqual([1, -1, -2000, -0.5]);
});

test.each([
  // The income leaves 500 a month, and half of the spending is 1,666.67.
  ['extraMonthly', 2166, 2167, {}],
  // Half of an income of 24,000.
  ['extraMonthly', 1000, 1001, { profile: { annualIncome: 24000 } }],
  ['extraMonthly', 9000, 9001, { profile: { extraMonthlySaving: 9000 } }],
  ['spending', 20000, 19999, {}],
  ['spending', 20000, 19999, { assumptions: { retirementSpending: 90000 } }],
  ['returnPct', 12, 12.01, {}],
  ['returnPct', 14, 14.01, { assumptions: { nominalReturnPct: 14 } }],
])('%s is livable at %d and not at %d, with %j', (mode, last, beyond, parts) => {
  const isLivableAt = (value) => isLivable(makePlan(parts), { mode, value });
  expect([last, beyond].map(isLivableAt)).toEqual([true, false]);
});
