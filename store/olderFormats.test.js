// Plans from earlier releases, as storage held them and as backups.
import { balanceAt, monthsBetween } from '@/engine';
import { makeSaved, NOW } from '@/testing/plans';
import { checkInEdit, launchStore } from '@/testing/stores';
import { backupText, readBackup } from './document/backup';
import { setLever } from './edits';
import { adoptPlan } from './keptEdits';
import { partsOf } from './plan';
import { previewOf, savedPreview } from './preview';
import format1 from './samples/format1.json';
import format2 from './samples/format2.json';
import lives from './samples/release1.2.json';

const dateOf = ({ plan, today }) => savedPreview(plan, today).projection.fiDate;

async function restored(sample) {
  const { pending, ...keys } = Object.fromEntries(
    Object.entries(sample).map(([key, text]) => [key, JSON.parse(text)]),
  );
  const text = JSON.stringify({
    app: 'Fire Calculator',
    savedOn: '2027-01-02',
    ...keys,
    ...pending,
  });
  const { document } = await readBackup(new Blob([text]), '2027-01-06');
  const launched = await launchStore(makeSaved());
  expect(await launched.state().restore(document)).toBe(true);
  return launched;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick'] }));

// Release 1.2's own store wrote each of these, and `shown` has that release's figures on the `day`.
test.each(lives)('a plan of 1.2 with $name shows what it did', async ({ day, stored, shown }) => {
  jest.setSystemTime(new Date(`${day}T12:00`));
  function figuresOf(state) {
    const { plan, plans, milestones } = state;
    const records = milestones.filter(({ firstReachedAt }) => firstReachedAt);
    return {
      date: dateOf(state),
      total: Math.round(balanceAt(savedPreview(plan, day).projection, 0)),
      ahead: plan.profile.books.standing.ahead,
      keptDates: plans.map(({ id }) => previewOf(state, adoptPlan(id)).projection.fiDate),
      records: Object.fromEntries(records.map((one) => [one.kind, one.firstReachedAt])),
    };
  }
  const { state, storage } = await launchStore(JSON.parse(stored));
  expect(figuresOf(state())).toEqual(shown);

  await state().save(setLever({ mode: 'stockSharePct', value: 60 }));
  expect(storage.values().schemaVersion).toBe(4);
  expect(figuresOf((await launchStore(storage.texts())).state())).toEqual(shown);
});

test('extra saving that was 0 for years in format 3 is not raised for those years', async () => {
  const profile = { pricedOn: { extraMonthlySaving: '2020-01-06' } };
  const { state } = await launchStore({ ...makeSaved({ profile }), schemaVersion: 3 });
  await state().save(setLever({ mode: 'extraMonthly', value: 500 }));
  await state().save(checkInEdit({ 'id-first': 100000 }));
  expect(state().plan.profile.extraMonthlySaving).toBe(500);
});

describe.each([
  // The year's balance is 210,000.25 × 1.061, and 650 a month that rises by 2.5% and grows by 6.1%: 8,123.
  // Extra saving of 150 adds 1,875. Format 2 also has 300 a month more saved, and 1,000 spent.
  // It has no open account to spend that from, so the figure worked by hand is looser there.
  [1, format1, 232808, 5],
  [2, format2, 224060, 500],
])('format %d', (_, sample, balance, leeway) => {
  test('opens the same from a backup as from storage', async () => {
    const [stored, backup] = [await launchStore(sample), await restored(sample)];
    expect(partsOf(backup.state())).toEqual(partsOf(stored.state()));
  });

  test.each([
    ['storage', launchStore],
    ['a backup', restored],
  ])('lives through a check-in a year after it is opened from %s', async (_, open) => {
    const before = await open(sample);
    const { plan, history, milestones } = before.state();
    const [pension, cash] = plan.accounts;
    const date = dateOf(before.state());

    jest.setSystemTime(new Date('2028-01-02T18:00:00Z'));
    const { state, storage } = await launchStore(before.storage.texts());
    expect(await state().save(checkInEdit({ [pension.id]: balance, [cash.id]: 10 }))).toBe(true);

    const after = (await launchStore(storage.texts())).state();
    expect(after.plan.accounts).toMatchObject([
      { name: pension.name, balance },
      { name: cash.name, balance: 10, isCash: true },
    ]);
    expect(after.milestones).toEqual(milestones);
    expect(after.history).toEqual([...history, expect.objectContaining({ total: balance + 10 })]);
    expect(Math.abs(after.history.at(-1).ahead)).toBeLessThan(leeway);
    // That figure pays format 2's shortfall out of a locked account, which shortens the wait for it.
    expect(Math.abs(monthsBetween(date, dateOf(after)))).toBeLessThanOrEqual(3);

    const backup = await readBackup(
      new Blob([backupText(partsOf(after), after.today)]),
      after.today,
    );
    expect(backup.document).toEqual({ schemaVersion: 4, ...partsOf(after) });
  });
});
