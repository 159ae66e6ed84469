import { makeAccount, makeEvent, makePlan, TODAY } from '../../testing/plans';
import { project } from '../projection';
import { foldedIn, isDueToFold } from './fold';

const monthly = (kind, amount, fields) =>
  makeEvent({ name: 'It', kind, amount, per: 'month', fromAge: 30, ...fields });
const planWith = (event, parts) => makePlan({ ...parts, events: [event] });

test.each([
  [monthly('paymentEnds', 500), true],
  [monthly('paymentEnds', 500, { fromAge: 30.1 }), false],
  [monthly('paymentEnds', 500, { isCounted: false }), false],
  [monthly('saveLess', 500, { untilAge: 31 }), true],
  [monthly('saveLess', 500, { fromAge: 28, untilAge: 30 }), false],
  [monthly('saveMore', 500, { fromAge: null }), false],
  [monthly('income', 500), false],
])('at 30, event %# is due to fold: %s', (event, isDue) => {
  expect(isDueToFold(event, makePlan().profile, TODAY)).toBe(isDue);
});

test.each([
  [
    monthly('paymentEnds', 500),
    {
      profile: { annualSpending: 34000, extraMonthlySaving: 600 },
      assumptions: { retirementSpending: 39000 },
      events: [],
    },
  ],
  [
    monthly('saveMore', 300),
    { profile: { annualSpending: 40000, extraMonthlySaving: 400 }, events: [] },
  ],
  [
    monthly('saveLess', 700, { untilAge: 33 }),
    {
      profile: { extraMonthlySaving: 0 },
      accounts: [{ monthlyContribution: 1400 }],
      events: [{ name: 'After It', kind: 'saveMore', amount: 700, fromAge: 33, untilAge: null }],
    },
  ],
])('folding event %# changes the figures, and not the date', (event, expected) => {
  const plan = planWith(event, {
    profile: { extraMonthlySaving: 100 },
    assumptions: { retirementSpending: 45000, retirementTaxPct: 15 },
  });
  const parts = foldedIn(plan, event);
  expect(parts).toMatchObject(expected);
  expect(project({ ...plan, ...parts }).fiDate).toBe(project(plan).fiDate);
});

test('less saving comes off open accounts before locked ones', () => {
  const event = monthly('saveLess', 700);
  const accounts = [makeAccount({ lockedUntilAge: 57 }), makeAccount({ monthlyContribution: 500 })];
  expect(foldedIn(planWith(event, { accounts }), event).accounts).toMatchObject([
    { monthlyContribution: 1800 },
    { monthlyContribution: 0 },
  ]);
});

test.each([monthly('paymentEnds', 3334), monthly('saveLess', 2001)])(
  '$kind that is too large does not fold',
  (event) => {
    expect(foldedIn(planWith(event), event)).toBeNull();
  },
);
