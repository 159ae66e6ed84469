import * as fc from 'fast-check';
import { holds, plans } from '../../testing/arbitraries';
import { makePlan } from '../../testing/plans';
import { inflatedTarget, yearByYear } from './yearTable';
import { project } from './project';

test('the known scenario', () => {
  const rows = yearByYear(project(makePlan()));
  expect(rows[0]).toMatchObject({ date: '2027-01-06', age: 30, putIn: 0, balance: 100000 });
  expect(rows[1]).toMatchObject({
    date: '2028-01-01',
    putIn: 24000,
    growth: 4308,
    balance: 128308,
  });
  const marked = rows.flatMap((row) =>
    row.milestones.map(({ kind, date }) => [kind, date, row.date]),
  );
  expect(marked).toEqual([
    ['coast', '2034-12-01', '2035-01-01'],
    ['halfway', '2038-07-01', '2039-01-01'],
    ['full', '2048-03-01', '2048-03-01'],
  ]);
  // Work ends on the date, two months into that year.
  expect(rows.at(-1)).toMatchObject({ date: '2048-03-01', putIn: 4000 });
});

test('rows add up, and the headline month is in the row whose period holds it', () => {
  holds(
    fc.property(plans, (plan) => {
      const projection = project(plan);
      const rows = yearByYear(projection);
      rows.slice(1).forEach(({ balance, putIn, growth }, index) => {
        if (balance < 2 ** 52) expect(rows[index].balance + putIn + growth).toBe(balance);
      });
      const marked = rows.findIndex((row) => row.milestones.some(({ kind }) => kind === 'full'));
      expect(marked).toBe(rows.findIndex(({ date }) => date >= (projection.fiDate ?? '9999')));
    }),
    150,
  );
});

test('the target in the money of its year', () => {
  expect(inflatedTarget({ fiNumber: 1000, fiMonthIndex: 24, plan: {} }, 10)).toBeCloseTo(1210, 6);
  // A year on, the target is still in the money of a year ago.
  expect(
    inflatedTarget({ fiNumber: 1000, fiMonthIndex: 12, plan: { priceRise: 1.1 } }, 10),
  ).toBeCloseTo(1210, 6);
  expect(inflatedTarget({ fiNumber: 1000, fiMonthIndex: null }, 10)).toBeNull();
});

test('someone whose birthday is later this month is still 29 in the first row', () => {
  const rows = yearByYear(project(makePlan({ profile: { birthDate: '1997-01-20' } })));
  expect(rows.slice(0, 3).map(({ age }) => age)).toEqual([29, 31, 32]);
});

test.each([
  [100000.6, 4, 100000],
  // 40,000 at 3.5% needs 1,142,857.14, which is shown as 1,142,858.
  [1142857.1, 3.5, 1142857],
  [1142857.15, 3.5, 1142858],
])('a total of %d at %d%% opens the table as %d', (balance, withdrawalRatePct, shown) => {
  const plan = makePlan({ account: { balance }, assumptions: { withdrawalRatePct } });
  expect(yearByYear(project(plan))[0].balance).toBe(shown);
});

test('a later balance that is 40 cents short of the target does not read as the target', () => {
  const plan = makePlan({
    account: { balance: 975999.6 },
    assumptions: { nominalReturnPct: 3 },
  });
  expect(yearByYear(project(plan))[1].balance).toBe(999999);
});
