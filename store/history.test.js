// Which saves make an entry in the history, and what dates the spending.
import { hasPast } from '@/engine';
import { makeAccount, makeSaved, manyEntries, NOW, TODAY } from '@/testing/plans';
import { checkInEdit, launchStore } from '@/testing/stores';
import {
  answered,
  putAccount,
  putTotals,
  removeAccount,
  removeEntry,
  setLever,
  setProfile,
} from './edits';
import { applyEdit, applyToSave, savedFrom } from './plan';
import { previewOf } from './preview';

const DECEMBER = '2026-12-06T18:00:00.000Z';
const stateOf = (parts) => ({ ...savedFrom(makeSaved(parts), TODAY), today: TODAY });
const saving = (parts, ...edits) =>
  edits.reduce((state, edit) => ({ ...state, ...applyToSave(state, edit) }), stateOf(parts));
const checkIn = (balance) => checkInEdit({ 'id-first': balance });
const entry = (day, total = 1) => ({ day, total, fiNumber: 2, fiDate: null });
const totals = ({ history }) => history.map(({ day, total }) => [day, total]);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test('the latest balances of a month win, and earlier months stay as they were', () => {
  const history = [entry('2026-12-31'), entry('2027-01-02')];
  expect(saving({ history }, checkIn(5), checkIn(100000)).history).toEqual([
    history[0],
    { day: TODAY, total: 100000, fiNumber: 1000000, fiDate: '2048-03-01', ahead: 0 },
  ]);
});

test('a preview, a new name and a lever make no entry', () => {
  expect(applyEdit(stateOf(), checkIn(5)).history).toEqual([]);
  const edits = [
    putAccount(makeAccount({ id: 'id-first', name: 'New' })),
    setLever({ mode: 'returnPct', value: 5 }),
  ];
  expect(saving({}, ...edits).history).toEqual([]);
});

test('a change of the plan corrects an entry only on its own day', () => {
  const extra = setLever({ mode: 'extraMonthly', value: 100 });
  const history = [entry('2026-12-06'), entry(TODAY, 100000)];
  expect(saving({ history }, extra).history).toEqual([
    history[0],
    { day: TODAY, total: 100000, fiNumber: 1000000, fiDate: '2047-07-01' },
  ]);
  expect(saving({ history }, () => ({})).history).toEqual(history);
  const earlier = [entry('2027-01-02', 100000)];
  expect(saving({ history: earlier }, extra).history).toEqual(earlier);
});

test("removing an account corrects today's entry, and makes none", () => {
  const parts = { account: { updatedAt: DECEMBER } };
  const [add, remove] = [putAccount(makeAccount({ id: 'b', balance: 7 })), removeAccount('b')];
  // December's balance is carried a month: 100,565.41, and a contribution of 2,004.93.
  expect(saving(parts, add).history).toMatchObject([{ total: 102577.35, hasEstimates: true }]);
  expect(totals(saving(parts, add, checkIn(5), remove))).toEqual([[TODAY, 5]]);
  expect(totals(saving(parts, add, remove))).toEqual([[TODAY, 102570.35]]);
  expect(totals(saving({ accounts: [makeAccount(), makeAccount({ id: 'b' })] }, remove))).toEqual(
    [],
  );
});

test('a clock that went back keeps the order, and overwrites no past month', () => {
  const [before, after] = [entry('2026-11-06'), entry('2027-03-06')];
  expect(totals(saving({ history: [after, before] }, checkIn(5), checkIn(6)))).toEqual([
    ['2026-11-06', 1],
    [TODAY, 6],
    ['2027-03-06', 1],
  ]);
  const history = [entry('2027-01-20'), after];
  expect(saving({ history }, checkIn(5)).history).toEqual(history);
});

test('the 1,201st month drops the first', () => {
  const history = manyEntries(1200);
  expect(saving({ history }, checkIn(5)).history.slice(0, -1)).toEqual(history.slice(1));
});

test('only changing or confirming spending makes it fresh', () => {
  const profile = { updatedAt: '2026-01-06T18:00:00.000Z' };
  const spendingAfter = (...edits) => saving({ profile }, ...edits).plan.profile.annualSpending;
  const extra = setLever({ mode: 'extraMonthly', value: 50 });
  const income = setProfile({ annualIncome: 1, annualSpending: 40000 });
  expect(spendingAfter(extra, income, checkIn(5))).toBe(41200);
  expect(spendingAfter(answered(checkIn(5), { prices: { keepsUp: false } }), checkIn(6))).toBe(
    40000,
  );
  expect(spendingAfter(setProfile({ annualSpending: 41000 }), checkIn(5))).toBe(41000);
});

test('a preview of new balances shifts the date by the calendar', () => {
  const shiftOf = (balance, next) =>
    previewOf(stateOf({ account: { balance, updatedAt: DECEMBER } }), checkIn(next)).shift;
  expect(shiftOf(100000, 100000)).toEqual({ kind: 'later', months: 1 });
  expect(shiftOf(2e6, 2e6)).toEqual({ kind: 'kept' });
});

describe('months with a total only', () => {
  const month = (day, total) => ({ day, total });
  const importing = (list, replaces = false) => putTotals(list, { replaces });

  test('replace only what they are told to, and never an equal total or the present check-in', () => {
    const history = [entry('2026-10-06', 1), entry('2026-11-06', 2), entry('2027-01-02', 3)];
    const file = [
      month('2026-09-30', 9),
      month('2026-10-31', 1),
      month('2026-11-30', 9),
      month('2027-01-05', 9),
    ];
    expect(saving({ history }, importing(file)).history).toEqual([file[0], ...history]);
    expect(saving({ history }, importing(file, true)).history).toEqual([
      file[0],
      history[0],
      file[2],
      history[2],
    ]);
  });

  test('change no other entry when they replace a check-in, and nor does deleting one', () => {
    const rest = [month('2026-10-01', 5), { ...entry('2026-11-06'), ahead: 20 }];
    const history = [{ ...entry('2026-09-06'), ahead: 100 }, ...rest];
    expect(saving({ history }, removeEntry('2026-09-06')).history).toEqual(rest);
    const corrected = month('2026-09-06', 7);
    expect(saving({ history }, importing([corrected], true)).history).toEqual([corrected, ...rest]);
  });

  test('give a new plan no past to be ahead of', () => {
    const history = [month('2026-12-01', 5)];
    const state = saving({ history, account: { updatedAt: NOW } }, checkIn(120000));
    expect(hasPast(state.plan, TODAY)).toBe(false);
    expect(state.history.map(({ ahead }) => ahead)).toEqual([undefined, undefined]);
  });

  test('stay for this month through a change of the plan, until a check-in', () => {
    const history = [month('2027-01-01', 5)];
    expect(saving({ history }, setLever({ mode: 'returnPct', value: 5 })).history).toEqual(history);
    expect(totals(saving({ history }, checkIn(100000)))).toEqual([[TODAY, 100000]]);
  });

  test('open with no account, but a check-in without its target does not', async () => {
    const { accounts: _, ...saved } = makeSaved({ history: [month('2026-12-01', 5)] });
    expect((await launchStore(saved)).state().status).toBe('ready');
    const history = [{ ...month('2026-12-01', 5), fiDate: null }];
    expect((await launchStore(makeSaved({ history }))).state().status).toBe('unreadable');
  });
});
