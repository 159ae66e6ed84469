import { ACCOUNT_TYPES, LIMITS, MAX_ACCOUNTS, MAX_EVENTS } from '@/engine';
import { makeAccount, makeEvent, makeSaved, manyAccounts, manyEntries } from '@/testing/plans';
import { decode, openDocument } from './open';

const fault = (kind, path) => expect.objectContaining({ kind, path });
const manyEvents = (count) =>
  Array.from({ length: count }, (_, index) => makeEvent({ name: `Event ${index}` }));
const withEvent = (fields) => ({ events: [makeEvent(fields)] });
const [entry] = manyEntries(1);

test('format 1 keeps its unknown fields, with or without a version', () => {
  const { schemaVersion, ...unmarked } = makeSaved({ account: { note: 'kept' } });
  for (const old of [unmarked, { ...unmarked, schemaVersion: 1 }])
    expect(openDocument(Object.freeze(old))).toMatchObject({ ...unmarked, schemaVersion });
});

test.each(['min', 'max'])('the %s of everything that a form allows can be stored', (end) => {
  const limit = (name) => LIMITS[name][end];
  const named = Object.keys(LIMITS).filter((name) => name.endsWith('Pct'));
  const account = { balance: limit('amount'), lockedUntilAge: limit('lockedUntilAge') };
  const saved = makeSaved({
    profile: { annualIncome: limit('amount'), annualSpending: limit('spending') },
    accounts: ACCOUNT_TYPES.map((type) => makeAccount({ ...account, name: type, type })),
    assumptions: {
      ...Object.fromEntries(named.map((name) => [name, limit(name)])),
      coastAge: limit('age'),
    },
  });
  expect(openDocument(saved)).toEqual(saved);
});

test.each([
  {
    accounts: manyAccounts(MAX_ACCOUNTS),
    events: manyEvents(MAX_EVENTS),
    history: manyEntries(1200),
  },
  { history: [{ ...entry, total: 5e12, fiNumber: 2e15, fiDate: null }] },
  { history: [{ ...entry, total: 0, fiNumber: 0 }] },
  withEvent({ fromAge: 0, untilAge: 100 }),
])('the edge of the format opens: case %#', (parts) => {
  expect(openDocument(makeSaved(parts))).toEqual(makeSaved(parts));
});

test.each([
  ['profile.pricedOn.annualIncome', { profile: { pricedOn: {} } }],
  ['profile.annualSpending', { profile: { annualSpending: 0 } }],
  ['accounts.0.name', { account: { name: ' ' } }],
  ['accounts.0.isCash', { account: { isCash: 1 } }],
  ['accounts.0.lockedUntilAge', { account: { lockedUntilAge: 15.9 } }],
  ['assumptions.savingGrowthPct', { assumptions: { savingGrowthPct: 10.1 } }],
  ['assumptions.retirementTaxPct', { assumptions: { retirementTaxPct: 51 } }],
  ['assumptions.stockSharePct', { assumptions: { stockSharePct: null } }],
  ['milestones.0.isHidden', { milestones: [{ kind: 'full', firstReachedAt: null, isHidden: 1 }] }],
  ['events', { events: manyEvents(101) }],
  ['events.1', { events: [makeEvent(), makeEvent()] }],
  ['events.0.kind', withEvent({ kind: 'lottery' })],
  ['events.0.amount', withEvent({ amount: -1 })],
  ['events.0.isCounted', withEvent({ isCounted: undefined })],
  ['events.0.per', withEvent({ per: null })],
  ['events.0.per', withEvent({ kind: 'windfall' })],
  ['events.0.fromAge', withEvent({ fromAge: 100.5 })],
  ['events.0.fromAge', withEvent({ kind: 'saveMore', fromAge: 'stop' })],
  ['events.0.fromAge', withEvent({ kind: 'purchase', per: null, fromAge: null })],
  ['events.0.untilAge', withEvent({ kind: 'paymentEnds', untilAge: 70 })],
  ['history', { history: manyEntries(1201) }],
  ['history.1', { history: [entry, { ...entry, day: '2026-12-31' }] }],
  ['history.0.day', { history: [{ ...entry, day: null }] }],
  ['history.0.fiNumber', { history: [{ ...entry, fiNumber: Infinity }] }],
])('a fault at %s is named: case %#', (path, parts) => {
  expect(() => openDocument(makeSaved(parts))).toThrow(fault('unreadable', path));
});

test.each([[null], [[]], ['text'], [2]])('%j is not a document', (value) => {
  expect(() => openDocument(value)).toThrow(fault('unreadable', ''));
});

test('a parsed document of a later format is newer, not unreadable', () => {
  expect(() => openDocument({ schemaVersion: 5, accounts: 1 })).toThrow(
    fault('newer', 'schemaVersion'),
  );
});

test('text that is not JSON is named by its key', () => {
  expect(() => decode({ accounts: '[]', events: '[{' })).toThrow(fault('unreadable', 'events'));
});
