import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { factorsOf } from '../../scripts/markets';
import { holds, lives } from '../../testing/arbitraries';
import cases from '../../testing/cases/lives.json';
import trinity from '../../testing/cases/trinity.json';
import { lifeNamed } from '../../testing/lives';
import { makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { project } from '../projection';
import { backtest, isSafe, mostSafeSpending, pathsOf } from './backtest';
import { dateRange, rangeOf } from './dateRange';
import { marketReturnPct } from './record';
import factors from './factors.json';

const N = 1829;
const mixFor = ({ assumptions: { stockSharePct = 75 } }) =>
  factors.stocks.map(
    (stock, at) => (stockSharePct * stock + (100 - stockSharePct) * factors.bonds[at]) / 100,
  );

/** Each start's balance in every month from `stop`, ending early where it runs out. */
function liveThrough(plan, stop) {
  const { months, needs, unlocks } = reference(plan);
  const { total, cash, locked } = months[stop];
  const cashShare = total > 0 ? Math.min(1, cash / total) : 0;
  const mix = mixFor(plan);
  const lockedIn = needs.map((_, step) =>
    locked.reduce((sum, amount, at) => sum + (unlocks[at] >= step ? amount : 0), 0),
  );
  return mix.map((_, start) => {
    const balances = [total];
    for (let step = stop + 1, grown = 1, balance = total; step < needs.length; step++) {
      const growth = cashShare + (1 - cashShare) * mix[(start + step - stop - 1) % N];
      grown *= growth;
      balance = balance * growth - needs[step];
      if (balance - lockedIn[step] * grown < -0.005) return { balances, failsIn: step };
      balances.push(balance);
    }
    return { balances, failsIn: Infinity };
  });
}

test('the factors that the app loads are those of the record', () => {
  expect(factors).toEqual(factorsOf(readFileSync('assets/markets/us-markets.csv', 'utf8')));
  expect(factors.stocks).toHaveLength(N);
  // January 1871: (4.5 + 0.26 ÷ 12) ÷ 4.44 ÷ (12.84 ÷ 12.46)
  expect(factors.stocks[0]).toBeCloseTo(0.988254, 6);
  expect(marketReturnPct(75)).toBeCloseTo(6, 1);
});

test.each(cases)('$name', ({ input, backtests, dateRange: range }) => {
  for (const expected of backtests)
    expect(backtest(input, expected.monthIndex)).toMatchObject(expected);
  expect(dateRange(input)).toEqual(range);
});

test('the known scenario', () => {
  expect(backtest(makePlan(), 254)).toMatchObject({
    starts: N,
    lasted: 1702,
    worst: { start: '1966-01' },
  });
  // March 2041 to March 2053.
  expect(dateRange(makePlan())).toMatchObject({ early: 170, late: 314 });
});

test('a backtest agrees with living through every start month by month', () => {
  holds(
    fc.property(lives, fc.nat(), (plan, pick) => {
      const stop = pick % (project(plan).lastMonthIndex + 1);
      const ends = liveThrough(plan, stop).map(({ failsIn }) => failsIn);
      const soonest = Math.min(...ends);
      const result = backtest(plan, stop);
      expect(result.lasted).toBe(ends.filter((end) => end === Infinity).length);
      expect([result.worst?.monthIndex ?? Infinity, result.worstStart]).toEqual([
        soonest,
        soonest === Infinity ? null : ends.indexOf(soonest),
      ]);
    }),
    25,
  );
});

test('the paths are the middle, the tenth and the worst of those lives', () => {
  const plan = lifeNamed('46').input;
  const runs = liveThrough(plan, 73);
  const { typical, poor, worst } = pathsOf(project(plan), backtest(plan, 73));
  const heldIn = (month) =>
    runs.map(({ balances }) => balances[month - 73] ?? 0).sort((a, b) => a - b);
  for (const { month, amount } of typical) expect(amount).toBeCloseTo(heldIn(month)[914], 2);
  for (const { month, amount } of poor) expect(amount).toBeCloseTo(heldIn(month)[182], 2);
  // September 1929 runs out in month 108.
  for (const { month, amount } of worst)
    expect(amount).toBeCloseTo(runs[704].balances[month - 73] ?? 0, 2);
  expect([typical.at(-1).month, worst.at(-1).month]).toEqual([648, 108]);
});

test('the band is the middle 8 in 10 of the runs from each January', () => {
  const plan = lifeNamed('34').input;
  const mix = mixFor(plan);
  const scale =
    (1.07 / 1.03) ** (1 / 12) / Math.exp(mix.reduce((sum, one) => sum + Math.log(one), 0) / N);
  const model = reference(plan);
  const totals = Array.from(
    { length: 153 },
    (_, year) => model.run((step) => mix[(year * 12 + step - 1) % N] * scale)[240].total,
  ).sort((a, b) => a - b);
  const { month, low, high } = rangeOf(project(plan), 240).band.at(-1);
  expect(month).toBe(240);
  expect(low).toBeCloseTo(totals[15], 2);
  expect(high).toBeCloseTo(totals[137], 2);
});

test.each(['known', '34', '50', 'a pension that does not'])(
  'each way to 95%% is exact: %s',
  (name) => {
    const plan = lifeNamed(name).input;
    const projection = project(plan);
    const { fiMonthIndex } = projection;
    const lasts = (month, value) =>
      backtest({ ...plan, dial: value && { mode: 'spending', value } }, month).lasted >= 0.95 * N;
    let later = fiMonthIndex;
    while (!isSafe(projection, later)) later++;
    expect(lasts(later)).toBe(true);
    for (let month = fiMonthIndex; month < later; month++) expect(lasts(month)).toBe(false);
    const most = mostSafeSpending(projection, fiMonthIndex);
    expect([lasts(fiMonthIndex, most), lasts(fiMonthIndex, most + 1)]).toEqual([true, false]);
  },
);

test('with nothing saved, no spending is safe', () => {
  const plan = makePlan({ accounts: [] });
  expect(mostSafeSpending(project(plan), 0)).toBeNull();
});

test("January starts of 1926 to 1995 are within 5 points of the Trinity study's, on average", () => {
  const gaps = trinity.rows.flatMap(({ stockSharePct, years, lastedPct }) =>
    trinity.withdrawalRatesPct.map((ratePct, column) => {
      const plan = makePlan({
        profile: { birthDate: `${1927 + years}-01-06`, annualSpending: ratePct * 10000 },
        account: { balance: 1000000 },
        assumptions: { stockSharePct },
      });
      const { failed } = backtest(plan, 0);
      const starts = Array.from({ length: 71 - years }, (_, year) => (1926 + year - 1871) * 12);
      const lasted = starts.filter((start) => !failed.includes(start));
      return Math.abs((100 * lasted.length) / starts.length - lastedPct[column]);
    }),
  );
  const average = gaps.reduce((sum, gap) => sum + gap) / gaps.length;
  expect(gaps).toHaveLength(200);
  expect(average).toBeLessThan(5);
});
