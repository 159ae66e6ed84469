import { backtest, finish, project } from '@/engine';
import { lifeNamed } from '@/testing/lives';
import { makePlan } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { findingsFor } from './findings';
import { stopOf, withBacktest } from './stops';

const stopFor = (plan, month) =>
  finish(withBacktest(stopOf({ plan, projection: project(plan) }, month)));
const waysFor = (...stop) => Object.assign({}, ...findingsFor(stopFor(...stop)));
const dateOf = (plan) => reference(plan).indexes.fiMonthIndex;
const lasts = (plan, month) => backtest(plan, month).lasted >= 0.95 * 1829;

function lastsAt(plan, withdrawalRatePct) {
  const changed = { ...plan, assumptions: { ...plan.assumptions, withdrawalRatePct } };
  return lasts(changed, dateOf(changed));
}

test.each([
  ['the known scenario', makePlan()],
  ['a couple with locks', lifeNamed('46').input],
  ['a pension', lifeNamed('a pension from 67').input],
  ['a rate between tenths', makePlan({ assumptions: { withdrawalRatePct: 3.95 } })],
  ['reached at 7%', makePlan({ account: { balance: 6e5 }, assumptions: { withdrawalRatePct: 7 } })],
])('the rate on offer lasts in 95%% on its own date, and a tenth more does not: %s', (_, plan) => {
  const { value } = waysFor(plan, dateOf(plan)).safeRate;
  expect([lastsAt(plan, value), lastsAt(plan, value + 0.1)]).toEqual([true, false]);
});

test('no rate is offered where none is enough, or for a month that is not the plan’s', () => {
  // Cash at 2% lasts 50 years, and this plan stops before 40.
  const cash = makePlan({ account: { isCash: true, balance: 1900000 } });
  expect(waysFor(cash, 0).safeRate).toBeNull();
  expect(waysFor(makePlan(), 240)).not.toHaveProperty('safeRate');
});
