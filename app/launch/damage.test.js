// Stored data with one damaged part: what is named, what is kept, and that nothing goes unasked.
import { lossWords } from '@/features/settings/services/lossWords';
import { makeAccount, makeEvent, makeKept, makeSaved, manyEntries, NOW } from '@/testing/plans';
import { launchStore, withAnyBooks } from '@/testing/stores';

const [october, november, december] = manyEntries(3);
const coast = { kind: 'coast', firstReachedAt: '2026-03-01' };
const WHOLE = makeSaved({
  events: [makeEvent()],
  history: [october, december],
  milestones: [coast],
  plans: [makeKept()],
});
const { accounts, ...withoutAccounts } = WHOLE;
const CAREFUL = { ...WHOLE.assumptions, withdrawalRatePct: 3 };
const keptPlans = (...names) => names.map((name) => makeKept({ name }));
const withBad = (key, ...items) => ({ ...WHOLE, [key]: [...WHOLE[key], ...items] });

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test.each([
  ['November 2026 in your history', withBad('history', { ...november, total: -1 })],
  ['December 2026 in your history', withBad('history', december)],
  ['1200 months of your history', withBad('history', ...Array(1200).fill(null))],
  ['100000 accounts', withBad('accounts', ...Array(100000).fill({}))],
  [
    'the kept plan “D”',
    withBad('plans', ...keptPlans('B', 'C', 'D')),
    { plans: keptPlans('Careful', 'B', 'C') },
  ],
  ['your Full record', withBad('milestones', { kind: 'full', firstReachedAt: '2026-02-30' })],
  [
    'your Full record',
    { ...withBad('milestones', { ...coast, kind: 'full', total: '' }), schemaVersion: 2 },
    { ...withAnyBooks(WHOLE), accounts: [makeAccount({ taxedPct: 50, isBeforePay: false })] },
  ],
  ['one milestone record', withBad('milestones', 7)],
  ['the account “ISA”', withBad('accounts', makeAccount({ name: 'ISA', balance: '5' }))],
  ['the event “Boat”', withBad('events', makeEvent({ name: 'Boat', kind: 'boat' }))],
  ['the kept plan “Bold”', withBad('plans', makeKept({ name: 'Bold', extraMonthlySaving: -1 }))],
  ['your kept plans', { ...WHOLE, plans: '[{' }, { plans: [] }],
  ['your history', { ...WHOLE, history: '[{' }, { history: [] }],
  ['your list of accounts', withoutAccounts, { accounts: [] }],
  [
    'your list of accounts and your list of events',
    { ...WHOLE, accounts: '[', events: 7 },
    { accounts: [], events: [] },
  ],
  ['your assumptions, which would go back to the defaults', { ...WHOLE, assumptions: 7 }],
  [
    'one assumption, which would go back to its default',
    { ...WHOLE, assumptions: { ...CAREFUL, coastAge: 'x' } },
    { assumptions: CAREFUL },
  ],
  ['the last change that you saved', { ...WHOLE, pending: '{"acc' }],
])('%s is named, and the rest opens on request: case %#', async (words, saved, emptied = {}) => {
  const { state, storage } = await launchStore(saved);
  expect(state().status).toBe('unreadable');
  expect(lossWords(state().salvaged.losses)).toBe(words);
  expect(storage.writeCount).toBe(0);

  expect(await state().restore(state().salvaged.document)).toBe(true);
  expect(storage.values()).toEqual({ ...WHOLE, ...emptied });
});

test.each([{ profile: '{' }, { profile: {} }, { schemaVersion: 0 }])(
  '%j leaves no plan to offer',
  async (damage) => {
    expect((await launchStore({ ...WHOLE, ...damage })).state()).toMatchObject({
      status: 'unreadable',
      salvaged: null,
    });
  },
);

test.each(['accounts', 'assumptions', 'events', 'history', 'milestones', 'plans'])(
  '%s with no profile is damage, and not a first launch',
  async (key) => {
    const { state, storage } = await launchStore({ accounts: [], [key]: WHOLE[key] });
    expect(state()).toMatchObject({ status: 'unreadable', salvaged: null });
    expect(storage.writeCount).toBe(0);
  },
);

test.each([{ hidesAmounts: true }, { schemaVersion: 3 }, { accounts: [], events: [] }])(
  '%j alone holds nothing to lose, so it is a first launch',
  async (left) => {
    const { state } = await launchStore(left);
    expect(state()).toMatchObject({ status: 'ready', plan: { profile: null } });
  },
);

test('an Erase that is cut short at any step is not taken for damage', async () => {
  const { state, storage } = await launchStore({ ...WHOLE, hidesAmounts: true });
  const moments = storage.record();
  await state().erase();
  for (const texts of moments) expect((await launchStore(texts)).state().status).toBe('ready');
});
