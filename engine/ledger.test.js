import * as fc from 'fast-check';
import { holds, plans } from '../testing/arbitraries';
import { makePlan } from '../testing/plans';
import { inflatedTarget, yearByYear } from './ledger';
import { project } from './projection';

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
    ['full', '2048-03-01', '2049-01-01'],
  ]);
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
  expect(inflatedTarget({ fiNumber: 1000, fiMonthIndex: 24 }, 10)).toBeCloseTo(1210, 6);
  expect(inflatedTarget({ fiNumber: 1000, fiMonthIndex: null }, 10)).toBeNull();
});
