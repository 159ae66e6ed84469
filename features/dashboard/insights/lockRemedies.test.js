import { finish } from '@/engine/markets/work';
import * as previews from '@/store/preview';
import { lifeNamed } from '@/testing/lives';
import { makeAccount, makeSaved, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { savedLife } from '@/testing/savedLives';
import { launchStore } from '@/testing/stores';
import { lockRemedies } from './lockRemedies';

const work = (fields) =>
  makeAccount({ name: 'Work', type: 'pretax', lockedUntilAge: 59.5, ...fields });
const mostlyLocked = (fields) =>
  makeSaved({
    accounts: [
      work({ balance: 90000, monthlyContribution: 1800, ...fields }),
      makeAccount({ name: 'Funds', balance: 10000, monthlyContribution: 200, ...fields }),
    ],
  });

const projectionOf = ({ plan, today }) => previews.savedPreview(plan, today).projection;
const modelDateOf = (plan) => reference({ ...plan, today: TODAY }).indexes.fiMonthIndex;

async function launch(saved) {
  const { state } = await launchStore(saved);
  return { state, ...finish(lockRemedies(state())) };
}

test('with 90% locked, 600 a month is the least that gains all five years', async () => {
  const { state, remedies } = await launch(mostlyLocked());
  const [{ amount, edit }] = remedies;
  // Five years after their date the lock has opened anyway, so early access would gain nothing.
  expect(remedies.map(({ kind }) => kind)).toEqual(['move']);
  expect(amount).toBe(600);
  await state().save(edit);
  const { plan } = state();
  expect(plan.accounts.map((one) => one.monthlyContribution)).toEqual([1200, 800]);
  // The known scenario's own date.
  expect(modelDateOf(plan)).toBe(254);
  const accounts = plan.accounts.map((one, at) => ({
    ...one,
    monthlyContribution: one.monthlyContribution + [100, -100][at],
  }));
  expect(modelDateOf({ ...plan, accounts })).toBeGreaterThan(254);
});

test('early access gives the worked life its date, with no account that it does not need', async () => {
  const { remedies } = await launch(savedLife(lifeNamed('34, the same')));
  const { accounts, preview } = remedies.at(-1);
  expect(preview.projection.fiDate).toBe(lifeNamed('34, the locked').expected.fiDate);
  expect(accounts.map(({ name }) => name)).not.toContain('Account 3');
});

test('with no account outside, the money becomes extra saving', async () => {
  const { state, remedies } = await launch(makeSaved({ accounts: [work()] }));
  await state().save(remedies[0].edit);
  const { profile, accounts } = state().plan;
  expect(profile.extraMonthlySaving).toBeGreaterThan(0);
  expect(profile.extraMonthlySaving + accounts[0].monthlyContribution).toBe(2000);
});

test('money at its own rate is not moved', async () => {
  const { remedies } = await launch(makeSaved({ accounts: [work({ returnPct: 8 })] }));
  expect(remedies.map(({ kind }) => kind)).not.toContain('move');
});

test('no more is moved than the lock calls for, though more would lower the tax', async () => {
  const { accounts } = mostlyLocked();
  const saved = makeSaved({
    accounts: accounts.map((one, at) => ({ ...one, taxedPct: [100, 50][at] })),
    assumptions: { retirementTaxPct: 15 },
  });
  expect((await launch(saved)).remedies.at(-1).amount).toBeLessThanOrEqual(600);
});

test('nothing is offered that cannot help', async () => {
  const accounts = [work({ type: 'hsa', balance: 900000, monthlyContribution: 0 })];
  expect((await launch(makeSaved({ accounts }))).remedies).toEqual([]);
});

test.each([
  ['five accounts', savedLife(lifeNamed('34, the same'))],
  ['tax, and a sum paid in', savedLife(lifeNamed('accounts: 34'))],
  ['a couple', savedLife(lifeNamed('46'))],
  ['a partner', savedLife(lifeNamed('a younger partner'))],
  ['balances of two years ago', mostlyLocked({ updatedAt: '2024-11-20T18:00:00.000Z' })],
  ['saving that grows', makeSaved({ accounts: [work()], assumptions: { savingGrowthPct: 2 } })],
])('with %s, each remedy gives the date that it promised', async (_, saved) => {
  const { remedies } = await launch(saved);
  expect(remedies).not.toEqual([]);
  for (const { edit, preview } of remedies) {
    const { state } = await launch(saved);
    const before = projectionOf(state()).fiDate;
    await state().save(edit);
    expect(projectionOf(state()).fiDate).toBe(preview.projection.fiDate);
    expect(preview.projection.fiDate < before).toBe(true);
  }
});

test('no piece of the search previews more than one edit', async () => {
  const { state } = await launchStore(savedLife(lifeNamed('34, the same')));
  const previewOf = jest.spyOn(previews, 'previewOf');
  const work = lockRemedies(state());
  const counts = [];
  for (let isDone = false; !isDone; previewOf.mockClear()) {
    isDone = work.next().done;
    counts.push(previewOf.mock.calls.length);
  }
  expect(Math.max(...counts)).toBe(1);
});
