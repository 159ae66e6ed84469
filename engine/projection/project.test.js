import * as fc from 'fast-check';
import { amounts, holds, plans } from '../../testing/arbitraries';
import cases from '../../testing/cases/projection.json';
import published from '../../testing/cases/published.json';
import { makePlan } from '../../testing/plans';
import { project } from './project';
import { balanceAt, shownProgress } from './readings';

const expectNear = (actual, expected, relative = 1e-9) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(Math.abs(expected) * relative);
const orNever = (monthIndex) => monthIndex ?? Infinity;

describe('worked cases', () => {
  test.each(cases)('$name', ({ input, expected }) => {
    const { fiNumber, coastNumber, progressPct, seriesLength, seriesSample, ...exact } = expected;
    const result = project(input);
    expect(result).toMatchObject(exact);
    expectNear(result.fiNumber, fiNumber);
    expectNear(result.coastNumber, coastNumber);
    expectNear(result.progressPct, progressPct);
    expect(result.series).toHaveLength(seriesLength);
    for (const { year, balance, target } of seriesSample) {
      const point = result.series.find((candidate) => candidate.year === year);
      expectNear(point.balance, balance);
      expectNear(point.target, target);
    }
  });

  test('the known scenario', () => {
    expect(project(makePlan())).toMatchObject({
      fiMonthIndex: 254,
      halfwayMonthIndex: 138,
      coastMonthIndex: 95,
    });
  });
});

describe('published figures', () => {
  test.each(published.savingsRateToYears.rows)('saving %d%% takes %d years', (ratePct, years) => {
    const { fiMonthIndex } = project(
      makePlan({
        profile: { birthDate: '2007-01-06', annualSpending: 1200 * (100 - ratePct) },
        account: { balance: 0, monthlyContribution: 100 * ratePct },
        assumptions: { nominalReturnPct: 5, inflationPct: 0 },
      }),
    );
    expect(Math.abs(fiMonthIndex / 12 - years)).toBeLessThanOrEqual(0.7);
  });

  test.each(published.coastNumberByAge.rows)('the coast number at %d is %d', (age, amount) => {
    const plan = makePlan({
      profile: { birthDate: `${2027 - age}-01-06` },
      assumptions: { inflationPct: 0 },
    });
    expect(Math.abs(project(plan).coastNumber - amount)).toBeLessThanOrEqual(1);
  });

  test.each(published.futureValue.rows)(
    'future value at %d for %d months',
    (rate, months, monthlyContribution, balance, value) => {
      const plan = makePlan({
        account: { balance, monthlyContribution },
        assumptions: { nominalReturnPct: ((1 + rate) ** 12 - 1) * 100, inflationPct: 0 },
      });
      expect(project(plan).series[months / 12].balance).toBeCloseTo(value, 2);
    },
  );
});

describe('shown progress', () => {
  test.each([
    [999999.99, 40000, 4, 99],
    [290000, 40000, 4, 29],
    [570000, 29000, 2.9, 57],
    [1000000, 29000, 2.9, 100],
  ])('%d saved, %d at %d%%, shows %d', (balance, annualSpending, withdrawalRatePct, shown) => {
    const plan = makePlan({
      account: { balance },
      profile: { annualSpending },
      assumptions: { withdrawalRatePct },
    });
    expect(shownProgress(project(plan))).toBe(shown);
  });
});

/** The spec's rules, word for word, with a test in every month. */
function simulate({ profile, accounts, assumptions, today }) {
  const [year, month] = today.split('-');
  const [birthYear, birthMonth] = profile.birthDate.split('-');
  const ageMonths = (year - birthYear) * 12 + (month - birthMonth);
  const r = (1 + assumptions.nominalReturnPct / 100) / (1 + assumptions.inflationPct / 100) - 1;
  const m = (1 + r) ** (1 / 12) - 1;
  const spending = assumptions.retirementSpending ?? profile.annualSpending;
  const target = spending / (assumptions.withdrawalRatePct / 100);
  const start = accounts.reduce((sum, account) => sum + account.balance, 0);
  const saving = accounts.reduce(
    (sum, a) => sum + a.monthlyContribution,
    profile.extraMonthlySaving,
  );

  const months = { fiMonthIndex: null, halfwayMonthIndex: null, coastMonthIndex: null };
  for (
    let k = 0, balance = start;
    ageMonths + k <= 1200;
    k++, balance = balance * (1 + m) + saving
  ) {
    const yearsLeft = Math.max(0, assumptions.coastAge - (ageMonths + k) / 12);
    const coast = target / Math.max(1, (1 + r) ** yearsLeft);
    if (balance >= target - 0.005) months.fiMonthIndex ??= k;
    if (balance >= target / 2 - 0.005) months.halfwayMonthIndex ??= k;
    if (balance >= coast - 0.005) months.coastMonthIndex ??= k;
  }
  return { months, m, start, saving };
}

describe('over the whole valid range', () => {
  afterEach(() => setTimeZone());

  test('milestones fall in the months that a month-by-month search finds', () => {
    holds(
      fc.property(plans, (plan) => {
        expect(project(plan)).toMatchObject(simulate(plan).months);
      }),
      1000,
    );
  });

  test('the loop agrees with the closed-form annuity', () => {
    holds(
      fc.property(plans, fc.nat(), (plan, pick) => {
        const result = project(plan);
        const { m, start, saving } = simulate(plan);
        const n = pick % (result.lastMonthIndex + 1);
        const annuity = m === 0 ? n : Math.expm1(n * Math.log1p(m)) / m;
        expectNear(balanceAt(result, n), start * (1 + m) ** n + saving * annuity);
      }),
    );
  });

  test('no figure is NaN or infinite', () => {
    holds(
      fc.property(plans, (plan) => {
        const { series, ...figures } = project(plan);
        const all = [...Object.values(figures), ...series.flatMap(Object.values)];
        expect(all.filter((value) => /NaN|Infinity|undefined/.test(value))).toEqual([]);
      }),
    );
  });

  test.each([
    ['more saving', 'extraMonthly', amounts(5000), 1],
    ['more return', 'returnPct', fc.double({ min: -5, max: 15, noNaN: true }), 1],
    ['less spending', 'spending', amounts(150000, 0.01), -1],
  ])('%s never makes the date later', (_, mode, values, direction) => {
    holds(
      fc.property(plans, values, values, (plan, ...pair) => {
        const [worse, better] = pair
          .sort((a, b) => (a - b) * direction)
          .map((value) => orNever(project({ ...plan, dial: { mode, value } }).fiMonthIndex));
        expect(better).toBeLessThanOrEqual(worse);
      }),
    );
  });

  test('Coast and Halfway never come after Full', () => {
    holds(
      fc.property(plans, (plan) => {
        const { fiMonthIndex, coastMonthIndex, halfwayMonthIndex } = project(plan);
        expect(orNever(coastMonthIndex)).toBeLessThanOrEqual(orNever(fiMonthIndex));
        expect(orNever(halfwayMonthIndex)).toBeLessThanOrEqual(orNever(fiMonthIndex));
      }),
    );
  });

  test('inputs are not mutated', () => {
    holds(
      fc.property(plans, (plan) => {
        const input = { ...plan, dial: { mode: 'spending', value: 30000 } };
        const before = JSON.stringify(input);
        project(input);
        expect(JSON.stringify(input)).toBe(before);
      }),
    );
  });

  test('the result is the same in any time zone', () => {
    const zones = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata', 'America/Santiago'];
    holds(
      fc.property(plans, fc.constantFrom(...zones), (plan, zone) => {
        setTimeZone('UTC');
        const inUtc = project(plan);
        setTimeZone(zone);
        expect(new Date(0).getTimezoneOffset()).not.toBe(0);
        expect(project(plan)).toEqual(inUtc);
      }),
      60,
    );
  });
});
