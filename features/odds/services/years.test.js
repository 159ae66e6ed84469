// The months and balances are those of `testing/cases/lives.json`, and the rows are worked by hand.
import { project } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { lifeNamed } from '@/testing/lives';
import { makePlan, TODAY } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';
import { chartPoints, lastsWords, yearRows, yearsAfter } from './years';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });
const life = (name) => ({ ...savedLife(lifeNamed(name)), startDay: TODAY });
const yearsOf = (plan, monthIndex) => yearsAfter({ plan, projection: project(plan), monthIndex });

test.each([
  ['46', 73, 'It lasts past 100', /^You'd have \$1\.66M left at 100/],
  ['46', 60, 'It falls short at 55', /only until a locked account opens.*\$1\.07M left/],
  ['a low return', 372, 'It runs out at 89', /^That is in October 2086/],
  ['all locked', 60, 'It runs out at 42', /^You fall short sooner, at 35,/],
])('%s, stopping in month %i: %s', (name, month, headline, detail) => {
  expect(lastsWords(yearsOf(life(name), month), format)).toEqual({
    headline,
    detail: expect.stringMatching(detail),
  });
});

test('each row names what starts, ends or opens at its age', () => {
  const rows = yearRows(yearsOf(life('46'), 73), format).filter(({ note }) => note);
  expect(rows.map(({ age, spending, income, note }) => [age, spending, income, note])).toEqual([
    [52, 61600, 0, '11 months only'],
    [55, 54000, 0, 'Mortgage ends'],
    [56, 42000, 0, 'University ends'],
    [57, 42000, 0, 'Account 2 opens'],
    [60, 42000, 9000, 'Pension starts'],
    [67, 42000, 21000, 'Pension starts'],
    [70, 42000, 33000, 'Pension starts'],
  ]);
});

test('the last row says what went unpaid', () => {
  // 1,000 a month from 14,500 in cash leaves the fifteenth month 500 short.
  const plan = makePlan({
    profile: { annualSpending: 12000 },
    account: { balance: 14500, isCash: true },
  });
  expect(yearRows(yearsOf(plan, 0), format).at(-1)).toMatchObject({
    age: 31,
    spending: 3000,
    withdrawal: 2500,
    left: 0,
    warning: 'The money runs out in April 2028, $500 short',
  });
});

test('the chart has open money at 0 through a wait, and all of it once the lock opens at 57', () => {
  const { total, open } = chartPoints(yearsOf(life('46'), 60));
  const amountIn = (points, month) => points.find((point) => point.month === month).amount;
  expect(amountIn(open, 132)).toBe(0);
  expect(amountIn(open, 133)).toBe(amountIn(total, 133));
  expect(total.at(-1)).toEqual({ month: 648, amount: expect.closeTo(1071676.04, 1) });
});
