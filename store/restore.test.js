// Restoring a backup into the store, on storage that is damaged, fails or is cut off.
import * as fc from 'fast-check';
import { holds, savedPlans } from '@/testing/arbitraries';
import { BACKED_UP } from '@/testing/backups';
import { makeEvent, makeKept, makeSaved, manyEntries, NOW, TODAY } from '@/testing/plans';
import { launchStore, withAnyBooks } from '@/testing/stores';
import { backupText, readBackup } from './document/backup';
import { setAssumptions } from './edits';
import { partsOf } from './plan';

const tellProblem = jest.fn();
const OLD = makeSaved({ events: [makeEvent()], history: manyEntries(3), plans: [makeKept()] });

const launch = (saved, options) => launchStore(saved, { tellProblem, ...options });

/** The plan that a launch opens, or why it does not. */
async function opened(saved) {
  const { state } = await launch(saved);
  return state().status === 'ready' ? partsOf(state()) : state().status;
}

const DAMAGE = [
  { accounts: '[{' },
  { schemaVersion: 'two' },
  { schemaVersion: 0 },
  { schemaVersion: 1, profile: 'null' },
  { pending: '{"acc' },
  { pending: { accounts: [] }, history: '{}' },
];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
});

test('any plan survives backup, Erase and restore unchanged', () =>
  holds(
    fc.asyncProperty(savedPlans, async (saved) => {
      const { storage, state } = await launch(saved);
      // The launch works out the books, and may end a loan or record a milestone.
      const expected = { schemaVersion: 4, ...partsOf(state()) };
      expect(expected).toMatchObject({ accounts: saved.accounts, history: saved.history });
      const file = new Blob([backupText(partsOf(state()), TODAY)]);
      await state().erase();
      expect(storage.texts()).toEqual({});

      expect(await state().restore((await readBackup(file, TODAY)).document)).toBe(true);
      expect(storage.values()).toEqual(expected);
      expect({ schemaVersion: 4, ...partsOf(state()) }).toEqual(expected);
    }),
    150,
  ));

test('a kill after any write of a restore leaves the old plan or the new', () => {
  const overlays = fc.constantFrom({}, { schemaVersion: 1 }, ...DAMAGE);
  const olds = fc.oneof(
    { weight: 1, arbitrary: fc.constant({}) },
    { weight: 8, arbitrary: fc.tuple(savedPlans, overlays).map(([a, b]) => ({ ...a, ...b })) },
  );
  return holds(
    fc.asyncProperty(olds, savedPlans, async (old, backup) => {
      const [before, after] = [await opened(old), await opened(backup)];
      const { storage, state } = await launch(old);
      const moments = storage.record();
      expect(await state().restore(backup)).toBe(true);

      for (const texts of moments) expect([before, after]).toContainEqual(await opened(texts));
      expect(await opened(storage.texts())).toEqual(after);
      expect(storage.texts()).not.toHaveProperty('pending');
    }),
    100,
  );
});

describe.each([{}, ...DAMAGE])('over %j', (damage) => {
  test('keys that the file lacks are emptied, and saving works afterwards', async () => {
    const { storage, state } = await launch({ ...OLD, ...damage });
    await state().restore({ schemaVersion: 4, profile: BACKED_UP.profile });
    expect(await state().save(setAssumptions({ inflationPct: 4 }))).toBe(true);
    const empty = {
      accounts: [],
      events: [],
      history: [],
      plans: [],
      assumptions: { inflationPct: 4 },
    };
    expect(storage.values()).toEqual(
      withAnyBooks(makeSaved({ profile: { currency: '€' }, ...empty })),
    );
  });

  test('a refused write changes nothing, and can be tried again', async () => {
    const { storage, state } = await launch({ ...OLD, ...damage });
    const [texts, { status, plan }] = [storage.texts(), state()];
    storage.fail('setItem', { leaks: true, message: 'disk is full' });
    expect(await state().restore(BACKED_UP)).toBe(false);
    expect(tellProblem).toHaveBeenCalledWith(
      "Couldn't restore the backup",
      expect.stringMatching(/out of space/),
    );
    expect(storage.texts()).toEqual(texts);
    expect(state()).toMatchObject({ status, plan });

    expect(await state().restore(BACKED_UP)).toBe(true);
    expect(storage.values()).toEqual(BACKED_UP);
  });
});

const unreadableKey = (key) => ({
  before: (storage) => storage.fail('getItem', { key, times: Infinity }),
});

test.each(['accounts', 'schemaVersion', 'pending'])(
  '%s that cannot be read is replaced',
  async (key) => {
    const { storage, state } = await launch(OLD, unreadableKey(key));
    expect(await state().restore(BACKED_UP)).toBe(true);
    expect(storage.values()).toEqual(BACKED_UP);
  },
);

test('a refused restore keeps a `pending` that could not be read', async () => {
  const saved = { ...OLD, pending: { accounts: [], events: [] } };
  const { storage, state } = await launch(saved, unreadableKey('pending'));
  storage.fail('setItem');
  expect(await state().restore(BACKED_UP)).toBe(false);
  expect(storage.values()).toEqual(saved);
});

test.each([
  ['behind a failed read', { schemaVersion: 5 }, unreadableKey('accounts')],
  ['in `pending`', { pending: { schemaVersion: 5 } }, unreadableKey('accounts')],
  ['from another tab', { schemaVersion: 5 }, { isStorageShared: true }],
])('a newer format %s stays untouched', async (_, newer, options) => {
  const { storage, state } = await launch(OLD, options);
  storage.fill({ ...OLD, ...newer });
  options.before?.(storage);
  const moments = storage.record();
  expect(await state().restore(BACKED_UP)).toBe(false);
  expect(moments).toEqual([]);
  expect(state().status).toBe('newer');
});

test('a restore on storage that hangs says so, and goes through when it answers', async () => {
  const { storage, state } = await launch(OLD);
  const release = storage.stall('setItem');
  const restoring = state().restore(BACKED_UP);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await restoring).toBe(false);
  expect(tellProblem).toHaveBeenCalledWith('Not restored yet', expect.any(String));
  release();
  await state().whenSaved();
  expect(storage.values()).toEqual(BACKED_UP);
});

test.each([
  ['restores', ({ state }) => state().followRestore()],
  [
    'erases and starts anew',
    ({ storage }) =>
      storage.fill(makeSaved({ profile: { createdAt: '2027-01-06T19:00:00.000Z' } })),
  ],
])('a save that was asked about while another tab %s is dropped', async (_, replace) => {
  let answer;
  const doubleCheck = (_state, edit) => new Promise((resolve) => (answer = () => resolve(edit)));
  const app = await launch(OLD, { isStorageShared: true, doubleCheck });
  const saving = app.state().save(setAssumptions({ inflationPct: 4 }));
  await replace(app);
  answer();
  expect(await saving).toBe(false);
  expect(app.storage.values().assumptions.inflationPct).toBe(3);
});
