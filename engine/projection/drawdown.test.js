import * as fc from 'fast-check';
import { holds, lives } from '../../testing/arbitraries';
import cases from '../../testing/cases/lives.json';
import { lifeNamed } from '../../testing/lives';
import { makeAccount, makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { changesAfter, drawdown } from './drawdown';
import { project } from './project';
import { supportedSpending } from './solvers';

test.each(cases)('$name', ({ input, drawdowns }) => {
  for (const { left, ...months } of drawdowns)
    expect(drawdown(input, months.monthIndex)).toMatchObject({
      ...months,
      left: expect.closeTo(left, 2),
    });
});

test('it agrees with the model, and its rows add up both ways', () => {
  holds(
    fc.property(lives, fc.nat(), (plan, pick) => {
      const stop = pick % (project(plan).lastMonthIndex + 1);
      const { balances, shortIn, runsOutIn } = reference(plan).stopIn(stop)();
      const result = drawdown(plan, stop);
      expect([result.runsOutMonthIndex, result.lockedOutMonthIndex]).toEqual([
        runsOutIn,
        shortIn === runsOutIn ? null : shortIn,
      ]);
      let before = Math.round(result.balances[0]);
      for (const { to, spending, tax, income, withdrawal, unpaid, growth, left } of result.rows) {
        expect(Math.abs(left - (balances[to - stop] ?? 0))).toBeLessThan(0.6 + left * 1e-9);
        expect(spending + tax).toBe(income + withdrawal + unpaid);
        expect(before + growth - withdrawal).toBe(left);
        before = left;
      }
    }),
    40,
  );
});

describe('with no cash, a plan that stops on its date', () => {
  const neverRunsOut = (assumptions, isIncluded) =>
    holds(
      fc.property(lives.filter(isIncluded), (life) => {
        const accounts = life.accounts.map((account) => ({
          ...account,
          isCash: false,
          returnPct: null,
        }));
        const plan = { ...life, accounts, assumptions: makePlan({ assumptions }).assumptions };
        const { fiMonthIndex } = project(plan);
        fc.pre(fiMonthIndex !== null);
        expect(drawdown(plan, fiMonthIndex)).toMatchObject({
          runsOutMonthIndex: null,
          lockedOutMonthIndex: null,
        });
      }),
    );

  // Withdrawing 4% a month at a time takes 4.07% a year. After inflation, 7.2% is 4.08%, and 7% is 3.88%.
  test('never runs out if its return keeps up with its withdrawal rate', () => {
    neverRunsOut({ nominalReturnPct: 7.2 }, () => true);
  });

  test('never runs out at the default return, if no purchase or lock comes after 70', () => {
    neverRunsOut(
      {},
      ({ accounts, events }) =>
        accounts.every(({ lockedUntilAge }) => lockedUntilAge <= 70) &&
        events.every(({ kind, fromAge }) => kind !== 'purchase' || fromAge <= 70),
    );
  });

  test('can at the default return, if its target is all for one far-off cost', () => {
    // The target is 500,000 discounted at 4.07% for 30 years, which at 3.88% grows back to 473,000.
    const plan = makePlan({
      profile: { birthDate: '1967-01-06' },
      account: { balance: 151000 },
      events: [
        makeEvent({ amount: 40000, fromAge: null }),
        makeEvent({ name: 'Home', kind: 'purchase', amount: 500000, per: null, fromAge: 90 }),
      ],
    });
    expect([project(plan).fiMonthIndex, drawdown(plan, 0).runsOutMonthIndex]).toEqual([0, 360]);
  });
});

test('a year of spending, income, tax and withdrawal, with no growth', () => {
  const plan = makePlan({
    profile: { birthDate: '1961-07-06' },
    account: { balance: 100000 },
    assumptions: { nominalReturnPct: 3, retirementTaxPct: 20 },
    events: [
      makeEvent(),
      makeEvent({ name: 'Gift', kind: 'windfall', amount: 5000, per: null, fromAge: 68 }),
    ],
  });
  const columns = ['age', 'spending', 'income', 'tax', 'withdrawal', 'unpaid', 'left'];
  expect(drawdown(plan, 0).rows.map((row) => columns.map((name) => row[name]))).toEqual([
    [65, 20000, 0, 5000, 25000, 0, 75000],
    [66, 40000, 0, 10000, 50000, 0, 25000],
    [67, 40000, 25000, 5000, 20000, 0, 5000],
    // 2,083 a month: the third month is 1,250 short.
    [68, 10000, 5000, 1250, 5000, 1250, 0],
  ]);
});

test('what starts, ends and opens is named in its month', () => {
  const plan = makePlan({
    accounts: [makeAccount({ name: 'Plan', lockedUntilAge: 60, opensYearsAfterStop: 2 })],
    events: [
      makeEvent(),
      makeEvent({ name: 'Job', fromAge: 'stop', forYears: 1 }),
      makeEvent({ name: 'Loan', kind: 'paymentEnds', fromAge: 55 }),
      makeEvent({ name: 'Raise', kind: 'saveMore', fromAge: 52 }),
    ],
  });
  expect(
    changesAfter(plan, project(plan), 240).map(
      ({ item, kind, monthIndex }) => `${item.name} ${kind} ${monthIndex}`,
    ),
  ).toEqual([
    'Job starts 240',
    'Job ends 252',
    'Plan opens 264',
    'Loan ends 300',
    'State pension starts 444',
  ]);
});

test('a total supports its withdrawal rate, and less while it is locked', () => {
  const supported = (accounts) =>
    supportedSpending(project(makePlan({ profile: { birthDate: '1975-01-06' }, accounts })));
  expect(supported([makeAccount({ balance: 1150000 })])).toBe(46000);
  // 150,000 has to pay for the five years to 57.
  expect(
    supported([
      makeAccount({ balance: 150000 }),
      makeAccount({ balance: 1e6, lockedUntilAge: 57 }),
    ]),
  ).toBe(30000);
  expect(supported([])).toBeNull();
});

test('4% against inflation of 3% runs out at 89', () => {
  const { input, expected } = lifeNamed('a low return');
  expect(drawdown(input, expected.fiMonthIndex).rows.at(-1)).toMatchObject({ age: 89, left: 0 });
});
