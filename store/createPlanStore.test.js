import { createMemoryStorage } from '@/testing/memoryStorage';
import {
  makeAccount,
  makeEvent,
  makeSaved,
  manyEntries,
  manyAccounts,
  NOW,
  TODAY,
} from '@/testing/plans';
import { checkInEdit, withAnyBooks } from '@/testing/stores';
import { createPlanStore } from './createPlanStore';
import { setLever, putAccount, setAssumptions, setProfile, startProfile } from './edits';
import { partsOf } from './plan';
import { savedPreview } from './preview';
import format1 from './samples/format1.json';
import format2 from './samples/format2.json';
import format3 from './samples/format3.json';
import format4 from './samples/format4.json';

const storage = createMemoryStorage();
const tellProblem = jest.fn();
const deleteExports = jest.fn(async () => {});

/** Starts the app on whatever storage holds, and returns a getter for its state. */
async function start() {
  const store = createPlanStore({ storage, tellProblem, deleteExports, readRegion: () => ({}) });
  await store.getState().load();
  return store.getState;
}

function startWith(saved = makeSaved()) {
  storage.fill(saved);
  return start();
}

const projectionOf = (state) => savedPreview(state().plan, state().today).projection;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
});

describe('loading', () => {
  test('the format 1 sample opens whole, and is not rewritten', async () => {
    const state = await startWith(format1);
    const { profile, accounts, assumptions, milestones } = storage.values();
    expect(state()).toMatchObject({ status: 'ready', milestones });
    expect(state().plan).toMatchObject({
      profile,
      accounts: [accounts[0], { ...accounts[1], isCash: true }],
      assumptions,
      events: [],
    });
    expect(state().history).toEqual([]);
    expect(accounts).toHaveLength(2);
    expect(storage.texts()).toEqual(format1);
    // 210,000.25 plus 800.50 a month, growing by 1.061 ÷ 1.025 a year, takes 327.4 months to reach
    // 36,500 ÷ 3.75%. 1.0 gives the same date.
    expect(projectionOf(state)).toMatchObject({ startDay: TODAY, fiDate: '2054-05-01' });
  });

  test('the format 2 sample opens whole, and its pending change is finished', async () => {
    const { pending, ...keys } = format2;
    const parsed = Object.entries(keys).map(([key, text]) => [key, JSON.parse(text)]);
    const whole = { ...Object.fromEntries(parsed), ...JSON.parse(pending) };
    const { accounts, assumptions, events, history } = whole;
    const { spendingUpdatedAt, ...profile } = whole.profile;
    // 490,000 was half of the target of that September, so that earlier day is the one that showed.
    const milestones = whole.milestones.with(1, { kind: 'halfway', firstReachedAt: '2026-09-28' });

    const state = await startWith(format2);
    expect(state().plan).toMatchObject({
      profile,
      accounts,
      assumptions,
      events,
    });
    expect(state()).toMatchObject({ milestones, history });
    expect(state().plan.profile.pricedOn.annualSpending).toBe('2026-03-01');
    expect(history).toHaveLength(2);
    expect(storage.values()).toEqual(whole);
  });

  test('the format 3 sample opens whole, and is not rewritten', async () => {
    const state = await startWith(format3);
    const { assumptions, events, plans } = storage.values();
    expect(partsOf(state())).toMatchObject({
      profile: { books: { standing: { ahead: -700.25 } } },
      accounts: [{ balance: 210000.25 }, { balance: 0 }],
      milestones: [
        { firstReachedAt: '2026-06-15' },
        { isProvisional: true },
        { firstReachedAt: null },
      ],
      history: [{ total: 198000 }, { total: 210003.8, ahead: -700.25 }],
      assumptions,
      events,
      plans,
    });
    expect(storage.writeCount).toBe(0);
  });

  test('the format 4 sample opens whole, and is not rewritten', async () => {
    const state = await startWith(format4);
    expect({ schemaVersion: 4, ...partsOf(state()) }).toEqual(storage.values());
    expect(storage.writeCount).toBe(0);
  });

  test('absent keys have their defaults', async () => {
    const { extraMonthlySaving, ...profile } = makeSaved().profile;
    const state = await startWith({ profile });
    expect(state().plan).toMatchObject({
      profile: { extraMonthlySaving },
      accounts: [],
      assumptions: makeSaved().assumptions,
    });
  });

  test('a name that 1.0 took, and that typing now refuses, still opens', async () => {
    const accounts = ['\u3164', `a${'\u200Db'.repeat(5000)}`].map((name) => makeAccount({ name }));
    expect(
      (await startWith({ ...makeSaved({ accounts }), schemaVersion: 1 }))().plan.accounts,
    ).toMatchObject(accounts);
  });

  test('data does not age into being unreadable', async () => {
    jest.setSystemTime(new Date('2110-01-01'));
    expect((await startWith())().status).toBe('ready');
  });

  const { profile, assumptions } = makeSaved();
  const KEYS = [
    'schemaVersion',
    'profile',
    'accounts',
    'assumptions',
    'milestones',
    'events',
    'history',
    'pending',
  ];
  test.each([
    ...KEYS.flatMap((key) =>
      ['{"a":', '', 'null', '"text"', 'true', '{}', '[null]'].map((text) => [key, text]),
    ),
    ['schemaVersion', '0'],
    ['schemaVersion', '"1"'],
    ['profile', { ...profile, birthDate: '1970-01-40' }],
    ['profile', { ...profile, birthDate: null }],
    ['profile', { ...profile, annualSpending: '40000' }],
    ['profile', { ...profile, extraMonthlySaving: -1 }],
    ['profile', { ...profile, createdAt: '1970-01-40T00:00:00Z' }],
    ['accounts', [makeAccount({ balance: 1e10 + 1 })]],
    ['profile', { ...profile, pricedOn: { ...profile.pricedOn, annualSpending: '2027-02-30' } }],
    ['profile', { ...profile, books: { ...profile.books, planned: { '': null } } }],
    ['accounts', [makeAccount({ balanceDay: '2027-02-30' })]],
    ['history', [{ ...manyEntries(1)[0], ahead: '700' }]],
    ['accounts', [makeAccount({ type: 'crypto' })]],
    ['accounts', [makeAccount({ updatedAt: '2027-02-30T00:00:00Z' })]],
    ['accounts', [makeAccount(), makeAccount()]],
    ['accounts', manyAccounts(501)],
    ['assumptions', { ...assumptions, withdrawalRatePct: 0 }],
    ['assumptions', { ...assumptions, retirementSpending: 0 }],
    ['milestones', [{ kind: 'full', firstReachedAt: '1970-01-40' }]],
    ['pending', { accounts: [makeAccount({ balance: -1 })] }],
    ['pending', { accounts: [], unknown: 1 }],
    ['pending', { profile: null }],
  ])('bad data %# in %s is unreadable, and nothing is overwritten', async (key, bad) => {
    storage.fill({ ...makeSaved(), [key]: bad });
    const before = storage.texts();
    const state = await start();
    expect(state().status).toBe('unreadable');
    expect(await state().save(startProfile('$'))).toBe(false);
    expect(storage.texts()).toEqual(before);
  });

  test.each([
    { schemaVersion: 5, profile: 'anything', pending: 'anything' },
    { ...makeSaved(), accounts: 'anything', pending: { schemaVersion: 5, unknown: 1 } },
  ])('newer format %# is recognised whatever its other keys hold', async (saved) => {
    const state = await startWith(saved);
    expect(state().status).toBe('newer');
    expect(await state().save(startProfile('$'))).toBe(false);
    expect(storage.writeCount).toBe(0);
  });
});

describe('saving', () => {
  test('a slow write is followed by the next, so the last edit wins', async () => {
    const state = await startWith();
    const release = storage.stall('setItem');
    const saves = [8, 9, 7].map((nominalReturnPct) =>
      state().save(setAssumptions({ nominalReturnPct })),
    );
    await jest.advanceTimersByTimeAsync(10);
    expect(storage.writeCount).toBe(1);
    release();
    expect(await Promise.all(saves)).toEqual([true, true, true]);
    expect(storage.values().assumptions.nominalReturnPct).toBe(7);
  });

  test('a change whose `pending` fails is reported, and leaves every key as it was', async () => {
    const state = await startWith();
    storage.fail('setItem', { key: 'pending', leaks: true });
    expect(await state().save(checkInEdit({ 'id-first': 5 }, 50000))).toBe(false);
    expect(tellProblem).toHaveBeenCalledWith("Couldn't save", expect.any(String));
    expect(storage.values()).toEqual(makeSaved());
    expect(state().plan.accounts[0].balance).toBe(100000);
  });

  test('an edit reads and changes events and history', async () => {
    const [first, second] = manyEntries(2);
    const state = await startWith(makeSaved({ history: [first] }));
    await state().save(({ events, history }) => ({
      events: [...events, makeEvent()],
      history: [...history, second],
    }));
    expect(storage.values()).toEqual(
      withAnyBooks(makeSaved({ events: [makeEvent()], history: [first, second] })),
    );
    expect(state()).toMatchObject({ plan: { events: [makeEvent()] }, history: [first, second] });
  });

  test('unknown fields outlast an edit, and absent ones stay absent', async () => {
    const state = await startWith(makeSaved({ account: { note: 'kept' } }));
    await state().save(putAccount(makeAccount({ balance: 5 })));
    expect(storage.values()).toStrictEqual(
      withAnyBooks(
        makeSaved({
          account: { note: 'kept', balance: 5, balanceDay: TODAY },
          history: [expect.objectContaining({ total: 5 })],
        }),
      ),
    );
  });

  test('a key that an edit leaves alone is neither checked nor written', async () => {
    const state = await startWith(makeSaved({ history: manyEntries(1200) }));
    // The first save stores the books too.
    await state().save(setAssumptions({ inflationPct: 2 }));
    const moments = storage.record();
    const readTotal = jest.fn(() => 1);
    Object.defineProperty(state().history[0], 'total', { get: readTotal });
    expect(await state().save(setAssumptions({ inflationPct: 4 }))).toBe(true);
    expect(readTotal).not.toHaveBeenCalled();
    expect(moments.map(({ pending }) => pending && Object.keys(JSON.parse(pending)))).toEqual([
      ['assumptions'],
      ['assumptions'],
      undefined,
    ]);
  });

  test('a save that ends after midnight leaves the new day', async () => {
    const state = await startWith();
    const release = storage.stall('setItem');
    const saving = state().save(setAssumptions({ inflationPct: 4 }));
    await jest.advanceTimersByTimeAsync(10);
    jest.setSystemTime(new Date('2027-01-07T08:00:01.000Z'));
    state().refreshToday();
    release();
    await saving;
    expect(state().today).toBe('2027-01-07');
  });

  test('a value out of range never reaches storage', async () => {
    const state = await startWith();
    expect(await state().save(putAccount(makeAccount({ balance: NaN })))).toBe(false);
    expect(storage.writeCount).toBe(0);
  });

  test('an account keeps its date until its balance changes', async () => {
    const updatedAt = '2026-01-01T12:00:00.000Z';
    const state = await startWith(makeSaved({ account: { updatedAt } }));
    await state().save(putAccount(makeAccount({ monthlyContribution: 5 })));
    expect(storage.values().accounts[0].updatedAt).toBe(updatedAt);
    await state().save(putAccount(makeAccount({ balance: 5 })));
    expect(storage.values().accounts[0].updatedAt).toBe(NOW);
  });

  test('a default coast age follows the birth date, and a chosen one stays', async () => {
    const state = await startWith();
    await state().save(setProfile({ birthDate: '1956-06-01' }));
    expect(state().plan.assumptions.coastAge).toBe(71);
    await state().save(setAssumptions({ coastAge: 75 }));
    await state().save(setProfile({ birthDate: '1997-01-06' }));
    expect(state().plan.assumptions.coastAge).toBe(75);
  });

  test('a milestone that a change meets is recorded as provisional', async () => {
    const state = await startWith();
    await state().save(setLever({ mode: 'returnPct', value: 12 }));
    expect(storage.values().milestones).toEqual([
      { kind: 'coast', firstReachedAt: '2027-01-06', isProvisional: true },
    ]);
  });

  test.each(['2026-03-01', '2029-01-01'])(
    'with a balance of %s, the plan is projected from today',
    async (day) => {
      const state = await startWith(makeSaved({ account: { updatedAt: `${day}T20:00:00.000Z` } }));
      expect(projectionOf(state).startDay).toBe(TODAY);
    },
  );
});

describe('erasing', () => {
  test('leaves no key, with one write under way and another behind it', async () => {
    const state = await startWith();
    const release = storage.stall('setItem');
    const jobs = [
      state().save(setAssumptions({ inflationPct: 2 })),
      state().erase(),
      state().save(putAccount(makeAccount())),
    ];
    release();
    expect(await Promise.all(jobs)).toEqual([true, true, false]);
    expect(storage.texts()).toEqual({});
    expect(state().plan).toMatchObject({ profile: null, accounts: [] });
  });

  test.each([
    'milestones',
    'accounts',
    'assumptions',
    'events',
    'history',
    'pending',
    'schemaVersion',
    'profile',
  ])('that fails at %s says so, and keeps the profile', async (key) => {
    const state = await startWith();
    storage.fail('removeItem', { key });
    expect(await state().erase()).toBe(false);
    expect(tellProblem).toHaveBeenCalledWith("Couldn't erase everything", expect.any(String));
    expect(state().stored.profile).toEqual(makeSaved().profile);
  });
});
