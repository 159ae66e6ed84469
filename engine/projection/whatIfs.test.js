import { makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { project } from './project';
import { dateMovers, returnSpread } from './whatIfs';

const moversOf = (parts) => dateMovers(makePlan(parts), project(makePlan(parts)));
const changesOf = (parts) => moversOf(parts).map(({ change }) => change);

test('the known scenario moves by −8, −23, +28, −10 and +26 months', () => {
  const rows = moversOf().map(({ dial, projection }) => [
    dial.value,
    projection.fiMonthIndex - 254,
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
    expect(changesOf({ account: { monthlyContribution }, profile: { annualSpending } })).toEqual(
      changes,
    );
  },
);

test('return stays within its limits', () => {
  expect(changesOf({ assumptions: { nominalReturnPct: 14.6 } })).toEqual([
    100, 0.4, -1, -2000, -0.5,
  ]);
  expect(changesOf({ assumptions: { nominalReturnPct: -5 } })).toEqual([100, 1, -2000, -0.5]);
});

test.each([
  [8.2, [10.2, 8.2, 6.2]],
  [14, [15, 14, 12]],
  [15, [15, 13]],
  [-5, [-3, -5]],
])('the spread around %d', (nominalReturnPct, returns) => {
  const spread = returnSpread(makePlan({ assumptions: { nominalReturnPct } }));
  expect(spread.map(({ dial }) => dial.value)).toEqual(returns);
});
