import { project } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { dialPreview, savedPreview } from '@/store/preview';
import { lifeNamed } from '@/testing/lives';
import { makeAccount, makePlan, makeSaved } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';
import { launchStore } from '@/testing/stores';
import { goalWords } from './goalWords';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });

const wordsFor = (age, parts) => goalWords(makePlan(parts), project(makePlan(parts)), age, format);
const rowsFor = (age, parts) =>
  wordsFor(age, parts).rows.map(({ text, value, dial }) => [text, value, dial.value]);
const modesFor = (age, parts) => wordsFor(age, parts).rows.map(({ dial }) => dial.mode);

test('the spending to cut is that in retirement', () => {
  expect(rowsFor(45)).toEqual([
    ['Save extra each month', '$1,395', 1395],
    ['Cut retirement spending to', '$26,477 a year', 26477],
    ['Earn a yearly return of', '11.32%', 11.32],
  ]);
});

test('a value that is saved already has no row', () => {
  const saving = { profile: { extraMonthlySaving: 1395 } };
  expect(modesFor(55)).toEqual(['spending', 'returnPct']);
  expect(modesFor(45, saving)).not.toContain('extraMonthly');
  expect(rowsFor(55, saving)[0]).toEqual(['Extra saving could fall to', '$0', 0]);
});

test('advice that no one could take is left out, and the lead is true of what is left', () => {
  // By 43 it takes about 2,130 a month, spending of 22,700 or a return over 13%.
  expect(modesFor(43, { profile: { annualIncome: 64000 } })).toEqual(['spending']);
  expect(wordsFor(43, { profile: { annualIncome: 64000 } }).lead).toBe('This would get you there.');
  expect(wordsFor(32)).toEqual({
    lead: 'Getting there by 32 would ask too much of any one change. Try a later age, or a few smaller changes together.',
    rows: [],
  });
});

const old = (updatedAt, fields) => makeAccount({ name: updatedAt, updatedAt, ...fields });
const GROWING = { savingGrowthPct: 2 };

test.each([
  ['a couple', savedLife(lifeNamed('46'))],
  ['locks', savedLife(lifeNamed('34, the same'))],
  ['saving that grows', makeSaved({ assumptions: GROWING })],
  [
    'old balances',
    makeSaved({ accounts: [old('2024-11-20T18:00:00.000Z')], assumptions: GROWING }),
  ],
  [
    'an estimate',
    makeSaved({
      profile: { extraMonthlySaving: 300 },
      assumptions: GROWING,
      accounts: [makeAccount(), old('2025-03-20T18:00:00.000Z')],
    }),
  ],
])('with %s, every row gets there by its age on the dial', async (_, saved) => {
  const state = (await launchStore(saved)).state();
  const { projection } = savedPreview(state.plan, state.today);
  for (const years of [-2, -1, 3]) {
    const age = Math.floor(projection.fiAge) + years;
    const { rows } = goalWords(projection.plan, projection, age, format);
    expect(rows).not.toEqual([]);
    for (const { dial } of rows)
      expect(dialPreview(state, dial).projection.fiAge).toBeLessThanOrEqual(age);
  }
});

test.each([
  [45, 'Save extra each month, outside locked accounts'],
  [49, 'Save extra each month'],
])('with an account that opens at 48, aiming for %d reads: %s', (age, text) => {
  expect(
    rowsFor(age, { profile: { annualIncome: 200000 }, account: { lockedUntilAge: 48 } })[0][0],
  ).toBe(text);
});
