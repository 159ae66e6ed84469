import { project } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { makePlan } from '@/testing/plans';
import { goalWords } from './goalWords';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });

function rowsFor(age, parts) {
  const plan = makePlan(parts);
  const { rows } = goalWords(plan, project(plan), age, format);
  return rows.map(({ text, value, dial }) => [text, value, dial.value]);
}

test('the spending to cut is that in retirement', () => {
  expect(rowsFor(45)).toEqual([
    ['Save extra each month', '$1,395', 1395],
    ['Cut retirement spending to', '$26,477 a year', 26477],
    ['Earn a yearly return of', '11.32%', 11.32],
  ]);
});

test('a row whose value is saved already has nothing to try', () => {
  expect(rowsFor(55)[0]).toEqual(['Extra saving needed', 'none', null]);
  const saving = { profile: { extraMonthlySaving: 1395 } };
  expect(rowsFor(45, saving)[0]).toEqual(['Extra saving needed', '$1,395', null]);
  expect(rowsFor(55, saving)[0]).toEqual(['Extra saving could fall to', '$0', 0]);
});

test.each([
  [45, 'Save extra each month, outside locked accounts'],
  [49, 'Save extra each month'],
])('with an account that opens at 48, aiming for %d reads: %s', (age, text) => {
  expect(rowsFor(age, { account: { lockedUntilAge: 48 } })[0][0]).toBe(text);
});
