import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { factorsOf } from '../../scripts/markets';
import { holds, lives } from '../../testing/arbitraries';
import cases from '../../testing/cases/lives.json';
import trinity from '../../testing/cases/trinity.json';
import { lifeNamed } from '../../testing/lives';
import { makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { project } from '../projection';
import { backtest, isSafe, mostSafeSpending, pathsOf } from './backtest';
import { dateRange, rangeOf } from './dateRange';
import { downMonthsIn, marketReturnPct } from './record';
import { finish } from './work';
import factors from './factors.json';

const N = 1829;
const mixFor = ({ assumptions: { stockSharePct = 75, feePct = 0 } }) =>
  factors.stocks.map(
    (stock, at) =>
      ((stockSharePct * stock + (100 - stockSharePct) * factors.bonds[at]) / 100) *
      (1 - feePct / 100) ** (1 / 12),
  );

let [stocksValue, stocksPeak] = [1, 1];
const IS_DOWN = factors.stocks.map((factor) => {
  const isDown = stocksValue < 0.8 * stocksPeak;
  stocksPeak = Math.max(stocksPeak, (stocksValue *= factor));
  return isDown;
});

/** Each start's life from `stop`, month by month. */
function liveThrough(plan, stop) {
  const liveOn = reference(plan).stopIn(stop);
  const mix = mixFor(plan);
  const { prices } = factors;
  return mix.map((_, start) =>
    liveOn((step) => {
      const month = start + step - 1;
      const level = month < N ? prices[month] : (prices[N] * prices[month - N]) / prices[0];
      return {
        growth: mix[month % N],
        isDown: IS_DOWN[month % N],
        priceRise: level / prices[start],
      };
    }),
  );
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
      const runs = liveThrough(plan, stop);
      const ends = runs.map(({ shortIn }) => shortIn ?? Infinity);
      const soonest = Math.min(...ends);
      const result = backtest(plan, stop);
      expect(result.lasted).toBe(ends.filter((end) => end === Infinity).length);
      expect(result.lockedOut).toBe(
        runs.filter(({ shortIn, runsOutIn }) => shortIn && !runsOutIn).length,
      );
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
  const { typical, poor, worst } = finish(pathsOf(project(plan), backtest(plan, 73)));
  const heldIn = (month) =>
    runs.map(({ balances }) => balances[month - 73] ?? 0).sort((a, b) => a - b);
  for (const { month, amount } of typical) expect(amount).toBeCloseTo(heldIn(month)[914], 2);
  for (const { month, amount } of poor) expect(amount).toBeCloseTo(heldIn(month)[182], 2);
  // September 1929 is short in month 108, until a lock opens, and its line carries on.
  for (const { month, amount } of worst)
    expect(amount).toBeCloseTo(runs[704].balances[month - 73] ?? 0, 2);
  expect([typical.at(-1).month, worst.at(-1).month]).toEqual([
    648,
    Math.ceil(runs[704].runsOutIn / 12) * 12,
  ]);
  expect(worst.find(({ month }) => month === 108).amount).toBeGreaterThan(0);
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
  const { month, low, high } = finish(rangeOf(project(plan), 240)).band.at(-1);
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
    while (!finish(isSafe(projection, later))) later++;
    expect(lasts(later)).toBe(true);
    for (let month = fiMonthIndex; month < later; month++) expect(lasts(month)).toBe(false);
    const most = finish(mostSafeSpending(projection, fiMonthIndex));
    expect([lasts(fiMonthIndex, most), lasts(fiMonthIndex, most + 1)]).toEqual([true, false]);
  },
);

test('stocks are down in 27% of months, and a crash cut lasts as long as they are', () => {
  expect(Math.round((100 * IS_DOWN.filter(Boolean).length) / N)).toBe(27);
  const twice = [...IS_DOWN, ...IS_DOWN];
  const counts = IS_DOWN.map(
    (_, start) => twice.slice(start, start + 360).filter(Boolean).length,
  ).sort((a, b) => a - b);
  expect(downMonthsIn(360)).toEqual({ typical: counts[914], most: counts.at(-1) });
});

test("a crash cut leaves a loan's payment alone", () => {
  // With the loan over, both live on 16,000. Half of the 40,000 would be more than all of that.
  const loan = makeEvent({ kind: 'paymentEnds', amount: 24000, fromAge: 29 });
  const [withLoan, without] = [{ events: [loan] }, { profile: { annualSpending: 16000 } }].map(
    (parts) =>
      backtest(
        makePlan({ ...parts, account: { balance: 300000 }, assumptions: { crashCutPct: 50 } }),
        0,
      ),
  );
  expect(withLoan.lasted).toBe(without.lasted);
});

test('with nothing saved, no spending is safe', () => {
  const plan = makePlan({ accounts: [] });
  expect(finish(mostSafeSpending(project(plan), 0))).toBeNull();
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
