// The store on storage that fails, or is cut off, in the middle of a change.
import * as fc from 'fast-check';
import { holds } from '@/testing/arbitraries';
import { createMemoryStorage } from '@/testing/memoryStorage';
import { makeAccount, makeEvent, makeSaved, manyEntries, NOW, TODAY } from '@/testing/plans';
import { checkInEdit, withAnyBooks } from '@/testing/stores';
import { createPlanStore } from './createPlanStore';
import { putAccount, removeAccount, removeEvent, setAssumptions, setLever } from './edits';
import { partsOf } from './plan';

const storage = createMemoryStorage();
const tellProblem = jest.fn();

async function start(outside) {
  const rest = { tellProblem, deleteExports: async () => {}, readRegion: () => ({}) };
  const store = createPlanStore({ storage, ...rest, ...outside });
  await store.getState().load();
  return store.getState;
}

function startWith(saved = makeSaved(), outside) {
  storage.fill(saved);
  return start(outside);
}

/** Launches on a storage of its own. `moments` is what that held after each write. */
async function launchApart(saved) {
  const own = createMemoryStorage();
  own.fill(saved);
  const moments = own.record();
  return { state: await start({ storage: own }), moments, texts: own.texts() };
}

/** What a launch opens. If that launch is killed after any write, the next must open the same. */
async function expectEveryLaunchToAgree(saved) {
  const { state, moments, texts } = await launchApart(saved);
  const opened = partsOf(state());
  expect(texts).not.toHaveProperty('pending');
  for (const left of moments) expect(partsOf((await launchApart(left)).state())).toEqual(opened);
  return opened;
}

// With the old spending, the new balance would meet every milestone. With the new, it meets none.
const checkIn = checkInEdit({ 'id-first': 1000000 }, 400000);
const CHECKED_IN = makeSaved({
  account: { balance: 1000000, balanceDay: TODAY },
  profile: { annualSpending: 400000 },
});
const entryOf = (total) => expect.objectContaining({ day: TODAY, total, fiNumber: 1e7 });
const pending = { profile: CHECKED_IN.profile, accounts: CHECKED_IN.accounts };
const HALFWAY = { ...makeSaved(), accounts: CHECKED_IN.accounts, pending };

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
});

describe('a change to several keys', () => {
  test('counts from the write of `pending`, along with the migration', async () => {
    const state = await startWith({ ...makeSaved(), schemaVersion: 1 });
    const moments = storage.record();
    await state().save(checkIn);

    expect(moments.map((texts) => texts.schemaVersion)).toEqual(['1', ...Array(6).fill('4')]);
    expect(moments.map((texts) => 'pending' in texts)).toEqual([...Array(6).fill(true), false]);
    for (const texts of moments) {
      expect(await expectEveryLaunchToAgree(texts)).toMatchObject({
        profile: withAnyBooks(CHECKED_IN).profile,
        accounts: CHECKED_IN.accounts,
        milestones: [],
        history: [entryOf(1000000)],
      });
    }
  });

  test('or to one, outlasts a kill in which iOS loses the key that it was writing', async () => {
    const state = await startWith(
      makeSaved({ events: [makeEvent(), makeEvent({ name: 'Rent' })] }),
    );
    const moments = storage.record();
    await state().save(removeEvent('event-Rent'));
    const { events, ...left } = moments[0];
    expect((await expectEveryLaunchToAgree(left)).events).toEqual([makeEvent()]);
  });

  test.each([
    ['setItem', 'profile'],
    ['setItem', 'accounts'],
    ['setItem', 'history'],
    ['removeItem', 'pending'],
  ])('is saved though %s of %s fails, and does not undo the next', async (method, key) => {
    const state = await startWith();
    storage.fail(method, { key, times: 2 });
    expect(await state().save(checkIn)).toBe(true);
    expect(tellProblem).not.toHaveBeenCalled();

    const lower = putAccount(makeAccount({ balance: 5 }));
    expect(await state().save(lower)).toBe(false);
    expect(await state().save(lower)).toBe(true);
    expect(storage.values()).toEqual({
      ...withAnyBooks(CHECKED_IN),
      accounts: [makeAccount({ balance: 5, balanceDay: TODAY })],
      history: [entryOf(5)],
    });
  });

  test('that was refused, and could not be taken back, is gone after the next save', async () => {
    const state = await startWith();
    storage.fail('setItem', { key: 'pending', leaks: true });
    storage.fail('removeItem', { key: 'pending' });
    expect(await state().save(checkIn)).toBe(false);
    expect(await state().save(setAssumptions({ inflationPct: 4 }))).toBe(true);
    expect(storage.values()).toEqual(withAnyBooks(makeSaved({ assumptions: { inflationPct: 4 } })));
  });

  test('opens whole when the launch cannot finish it, or a key of it is garbled', async () => {
    storage.fill({ ...HALFWAY, accounts: '[{' });
    storage.fail('setItem', { times: Infinity });
    expect((await start())().stored).toMatchObject(pending);
    expect(tellProblem).not.toHaveBeenCalled();
  });

  test('is seen whole by another tab, which writes nothing', async () => {
    const state = await startWith(makeSaved(), { isStorageShared: true });
    storage.fill(HALFWAY);
    const moments = storage.record();
    await state().follow();
    expect(state().stored).toMatchObject(pending);
    expect(moments).toEqual([]);
  });

  test('that another tab left behind is finished before this one saves', async () => {
    const state = await startWith(makeSaved(), { isStorageShared: true });
    storage.fill(HALFWAY);
    await state().save(removeAccount('id-first'));
    expect(storage.values()).toEqual({ ...withAnyBooks(CHECKED_IN), accounts: [] });
  });
});

describe('an Erase that finds `pending`', () => {
  /** What storage holds after each step of the Erase, which is refused `refusals` writes. */
  async function eraseFrom(saved, refusals = 0) {
    storage.fill(saved);
    storage.fail('setItem', { times: 1 + refusals });
    const state = await start();
    const moments = storage.record();
    expect(await state().erase()).toBe(true);
    expect(moments.pop()).toEqual({});
    return moments;
  }

  test('never looks finished or lets a launch bring a key back, wherever it is killed', async () => {
    for (const texts of await eraseFrom(HALFWAY)) {
      const after = await launchApart(texts);
      expect(after.state().stored.profile).toEqual(CHECKED_IN.profile);
      expect(Object.keys(texts)).toEqual(expect.arrayContaining(Object.keys(after.texts)));
    }
  });

  test('works on a full disk, and never shows a deleted account again', async () => {
    const saved = { ...makeSaved(), pending: { accounts: [], events: [] } };
    for (const texts of await eraseFrom(saved, Infinity)) {
      const { state } = await launchApart(texts);
      expect(state().stored).toMatchObject({ profile: saved.profile, accounts: [] });
    }
  });

  test('unreadable, never opens the half change under it', async () => {
    for (const texts of await eraseFrom({ ...HALFWAY, pending: '{"acc' })) {
      const { status, stored } = (await launchApart(texts)).state();
      if ('pending' in texts) expect(status).toBe('unreadable');
      else expect(stored).toMatchObject({ profile: HALFWAY.profile, accounts: [] });
    }
  });
});

describe('random edits, failed writes and restarts', () => {
  const id = fc.constantFrom('a', 'b', 'c');
  const amount = fc.integer({ min: 1, max: 2000000 });
  // Each pairs an edit with what it does to a plain model of the data.
  const changes = fc.oneof(
    fc
      .tuple(id, amount)
      .map(([key, balance]) => [
        putAccount(makeAccount({ id: key, balance })),
        (model) => (model.balances[key] = balance),
      ]),
    id.map((key) => [removeAccount(key), (model) => delete model.balances[key]]),
    fc
      .nat(15)
      .map((inflationPct) => [
        setAssumptions({ inflationPct }),
        (model) => (model.inflationPct = inflationPct),
      ]),
    fc
      .nat(3)
      .map((value) => [
        setLever({ mode: 'extraMonthly', value }),
        (model) => (model.extra = value),
      ]),
    amount.map((total) => [
      () => ({
        events: [makeEvent({ amount: total })],
        history: [{ ...manyEntries(1)[0], total }],
      }),
      (model) => (model.pension = model.lastTotal = total),
    ]),
    fc.tuple(id, amount, amount).map(([key, balance, spending]) => [
      checkInEdit({ [key]: balance }, spending),
      (model) => {
        if (key in model.balances) model.balances[key] = balance;
        model.spending = spending;
      },
    ]),
  );
  const faults = fc.record({
    key: fc.constantFrom(
      undefined,
      'accounts',
      'profile',
      'milestones',
      'history',
      'pending',
      'schemaVersion',
    ),
    times: fc.integer({ min: 1, max: 3 }),
    leaks: fc.boolean(),
  });
  const rounds = fc.record({
    batch: fc.array(changes, { maxLength: 3 }),
    fault: fc.option(faults, { freq: 2 }),
    restarts: fc.boolean(),
  });

  const modelOf = ({ plan: { profile, accounts, assumptions, events }, history }) => ({
    balances: Object.fromEntries(accounts.map((account) => [account.id, account.balance])),
    inflationPct: assumptions.inflationPct,
    extra: profile.extraMonthlySaving,
    spending: profile.annualSpending,
    pension: events[0]?.amount,
    lastTotal: history.find(({ day }) => day < TODAY)?.total,
  });

  test('never lose a change that was reported as saved', () =>
    holds(
      fc.asyncProperty(fc.array(rounds, { maxLength: 12 }), async (script) => {
        let state = await startWith(makeSaved({ accounts: [] }));
        const model = { balances: {}, inflationPct: 3, extra: 0, spending: 40000 };

        for (const { batch, fault, restarts } of script) {
          if (fault) storage.fail('setItem', fault);
          const results = await Promise.all(batch.map(([edit]) => state().save(edit)));
          batch.forEach(([, apply], index) => results[index] && apply(model));
          storage.heal();
          expect(modelOf(state())).toEqual(model);
          if (restarts) state = await start();
          expect(modelOf(state())).toEqual(model);
        }
      }),
      400,
    ));

  const steps = fc.record({
    change: changes,
    failedWrite: fc.option(faults, { freq: 2 }),
    failedRemoval: fc.option(
      faults.map((fault) => ({ ...fault, key: 'pending' })),
      { freq: 2 },
    ),
  });

  test('leave the old plan or the new after a kill at any write, milestones with it', () =>
    holds(
      fc.asyncProperty(
        fc.constantFrom(1, 2, 3, 4),
        fc.array(steps, { maxLength: 6 }),
        async (schemaVersion, script) => {
          const accounts = ['a', 'b'].map((key) => makeAccount({ id: key, balance: 1000 }));
          const state = await startWith({ ...makeSaved({ accounts }), schemaVersion });
          // The plan on screen, and then each refused one that storage would not let be taken back.
          let possible = [partsOf(state())];

          for (const { change, failedWrite, failedRemoval } of script) {
            const [edit, apply] = change;
            const model = modelOf(state());
            apply(model);
            const faultless = await launchApart({ schemaVersion: 4, ...possible[0] });
            await faultless.state().save(edit);
            expect(modelOf(faultless.state())).toEqual(model);
            const wanted = partsOf(faultless.state());
            possible.push(wanted);

            if (failedWrite) storage.fail('setItem', failedWrite);
            if (failedRemoval) storage.fail('removeItem', failedRemoval);
            const moments = storage.record();
            const isSaved = await state().save(edit);
            storage.heal();

            for (const texts of moments) {
              const opened = await expectEveryLaunchToAgree(texts);
              expect(possible).toContainEqual(opened);
            }
            if (isSaved) possible = [wanted];
            expect(partsOf(state())).toEqual(possible[0]);
            expect(possible).toContainEqual(await expectEveryLaunchToAgree(storage.texts()));
          }
        },
      ),
      150,
    ));
});

test('two tabs that save at the same instant keep both edits', async () => {
  let holder = Promise.resolve();
  const tab = { isStorageShared: true, withLock: (job) => (holder = holder.then(job)) };
  const [one, other] = [await startWith(makeSaved(), tab), await start(tab)];
  await Promise.all([
    one().save(setAssumptions({ inflationPct: 4 })),
    other().save(setAssumptions({ coastAge: 60 })),
  ]);
  expect(storage.values().assumptions).toMatchObject({ inflationPct: 4, coastAge: 60 });
});

test('a lock that the browser refuses fails one save, and not those after it', async () => {
  const withLock = jest.fn((job) => job());
  const state = await startWith(makeSaved(), { isStorageShared: true, withLock });
  withLock.mockRejectedValueOnce(new Error('The document is not active'));
  expect(await state().save(setAssumptions({ inflationPct: 4 }))).toBe(false);
  expect(tellProblem).toHaveBeenCalledWith("Couldn't save", expect.any(String));
  expect(await state().save(setAssumptions({ inflationPct: 4 }))).toBe(true);
});
