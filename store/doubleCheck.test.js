// Slips and loans, through the one gate that every save passes.
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { makeAccount, makeEvent, makeKept, makeSaved, NOW } from '@/testing/plans';
import { checkInEdit, launchStore } from '@/testing/stores';
import { doubleCheck } from './doubleCheck';
import {
  answered,
  putAccount,
  putEvent,
  setAssumptions,
  setEventCounted,
  setLever,
  setProfile,
} from './edits';
import { adoptPlan } from './keptEdits';

jest.mock('lucide-react-native/icons/circle-question-mark', () => 'icon');
jest.mock('expo-crypto', () => ({ randomUUID: () => 'new' }));
jest.mock('@/shared/services/questions', () => ({ ask: jest.fn() }));
jest.mock('@/shared/services/messages', () => ({ tellProblem: jest.fn() }));

const loan = (name, amount, fields) =>
  makeEvent({ name, kind: 'paymentEnds', amount, per: 'month', fromAge: 45, ...fields });
const spend = (annualSpending) => setProfile({ annualSpending });
const retireOn = (value) => setLever({ mode: 'spending', value });
const hold = (balance) => putAccount(makeAccount({ balance }));
const THREE_YEARS_OLD = { account: { balance: 5000, updatedAt: '2024-01-06T18:00:00.000Z' } };

/** Saves edits in turn, giving one `answer` to every question, and returns what is stored. */
async function storedAfter(parts, answer, ...edits) {
  ask.mockResolvedValue(answer);
  const { state, storage } = await launchStore(makeSaved(parts), { doubleCheck });
  for (const edit of edits) await state().save(edit);
  return storage.values();
}
const titles = () => ask.mock.calls.map(([{ title }]) => title);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
});

test.each([
  ['Spend $4,000 a year?', spend(4000)],
  ['Spend $9,999 a year?', spend(9999)],
  ['Spend $400,000 a year?', spend(400000)],
  ['Spend $4,500 a year?', retireOn(4500)],
  ['Does “Index funds” hold $1,030,000?', hold(1030000)],
  ['Does “Index funds” hold $10,300?', checkInEdit({ 'id-first': 10300 }, 40000)],
  ['Are these figures right?', checkInEdit({ 'id-first': 1030000 }, 4000)],
])('“%s” is asked once, and only a yes saves', async (title, edit) => {
  expect(await storedAfter({}, false, edit)).toEqual(makeSaved());
  expect(titles()).toEqual([title]);
  expect(await storedAfter({}, true, edit)).not.toEqual(makeSaved());
});

test.each([
  ['a quarter of spending', {}, spend(10000)],
  ['four times spending', {}, spend(160000)],
  ['a crash', {}, hold(40000)],
  ['a new account', {}, putAccount(makeAccount({ name: 'New', balance: 900000 }))],
  [
    'a small account',
    { accounts: [makeAccount({ balance: 900 }), makeAccount({ name: 'Big' })] },
    hold(9000),
  ],
  // 2,000 a month for three years is about 87,000 more.
  ['what the plan expected', THREE_YEARS_OLD, answered(hold(90000), { prices: {} })],
])('%s is saved with no question', async (_, parts, edit) => {
  expect(await storedAfter(parts, false, edit)).not.toEqual(makeSaved(parts));
  expect(ask).not.toHaveBeenCalled();
});

test.each([
  // 2,000 × 1.03³ is 2,185.45.
  [{}, { balance: 90000, monthlyContribution: 2185 }],
  [{ keepsUp: false }, { balance: 90000, monthlyContribution: 2000 }],
  [null, { balance: 5000, monthlyContribution: 2000 }],
])('old amounts are asked about once, and the answer %j stores %j', async (prices, stored) => {
  const answer = prices && { balances: new Map(), answers: { prices } };
  expect((await storedAfter(THREE_YEARS_OLD, answer, hold(90000))).accounts).toMatchObject([
    stored,
  ]);
  expect(ask.mock.calls).toMatchObject([[{ review: { prices: { since: '2024-01-06' } } }]]);
});

describe('loans never come to more than spending', () => {
  const events = [loan('House', 2000), loan('Flat', 2000, { isCounted: false })];
  test.each([
    ['a second loan', putEvent(loan('Boat', 2000)), '$48,000', 'spending of $40,000'],
    ['a larger one', putEvent(loan('House', 3400)), '$40,800', 'spending of $40,000'],
    ['one switched on', setEventCounted('event-Flat', true), '$48,000', 'spending of $40,000'],
    ['lower spending', spend(23000), '$24,000', 'spending of $23,000'],
    ['a check-in', checkInEdit({ 'id-first': 100000 }, 23000), '$24,000', 'spending of $23,000'],
    ['the dial', retireOn(20000), '$24,000', 'retirement spending of $20,000'],
  ])('through %s', async (_, edit, payments, spending) => {
    expect(await storedAfter({ events }, true, edit)).toEqual(makeSaved({ events }));
    const [[, text]] = tellProblem.mock.calls;
    expect(text).toContain(
      `${payments} a year. Your plan takes that off your ${spending.replace(' of', ', which is only')}`,
    );
  });

  test('but a stored plan in which they do can still be changed, and mended in steps', async () => {
    const parts = { events: [loan('House', 2000), loan('Flat', 2000)] };
    const stored = await storedAfter(parts, true, hold(101000), spend(45000));
    expect(stored).toMatchObject({
      accounts: [{ balance: 101000 }],
      profile: { annualSpending: 45000 },
    });
  });
});

describe('a retirement spending that may leave out a loan', () => {
  const parts = { assumptions: { retirementSpending: 28000 } };
  const QUESTION = 'Does your retirement spending of $28,000 include “Mortgage”?';

  test.each([
    [true, 900, 28000],
    [false, 900, 38800],
    [false, 1000, null],
    [false, 2500, 58000],
  ])(
    'is asked about, and the answer %s for %d a month stores %s',
    async (answer, amount, stored) => {
      const { assumptions, events } = await storedAfter(
        parts,
        answer,
        putEvent(loan('Mortgage', amount)),
      );
      expect(titles()).toEqual([QUESTION]);
      expect([assumptions.retirementSpending, events.length]).toEqual([stored, 1]);
    },
  );

  test.each([
    ['a loan is corrected upwards', loan('Mortgage', 100), putEvent(loan('Mortgage', 1000)), 38800],
    [
      'one is switched on',
      loan('Mortgage', 900, { isCounted: false }),
      setEventCounted('event-Mortgage', true),
      38800,
    ],
  ])('is asked about when %s', async (_, event, edit, stored) => {
    const { assumptions } = await storedAfter({ ...parts, events: [event] }, false, edit);
    expect([titles(), assumptions.retirementSpending]).toEqual([[QUESTION], stored]);
  });

  test('saves nothing if the question is dismissed', async () => {
    expect(await storedAfter(parts, null, putEvent(loan('Mortgage', 1000)))).toEqual(
      makeSaved(parts),
    );
  });

  test('is asked about in the other order too, and not again for a further cut', async () => {
    await storedAfter(
      { events: [loan('Mortgage', 1000)] },
      true,
      ...[35000, 28000, 25000].map(retireOn),
    );
    expect(titles()).toEqual([QUESTION]);
  });
});

test.each([retireOn(40000), setAssumptions({ retirementSpending: 40000 })])(
  'going back to current spending follows it again: case %#',
  async (back) => {
    const stored = await storedAfter({}, true, retireOn(35000), back, spend(50000));
    expect(stored.assumptions.retirementSpending).toBeNull();
  },
);

test('a kept plan’s spending is not asked about loans again', async () => {
  const kept = makeKept({ assumptions: { retirementSpending: 28000 } });
  const parts = { events: [loan('Mortgage', 1000)], plans: [kept] };
  const asKept = adoptPlan(kept.id);
  expect((await storedAfter(parts, false, asKept)).assumptions.retirementSpending).toBe(28000);
  expect(ask).not.toHaveBeenCalled();
  await storedAfter(parts, true, retireOn(28000));
  expect(ask).toHaveBeenCalledTimes(1);
});

describe('a one-off that may have come before its month', () => {
  // The user turns 30 this month.
  const planned = (kind, monthsOff, amount = 50000) => ({
    events: [makeEvent({ name: 'It', kind, amount, per: null, fromAge: 30 + monthsOff / 12 })],
  });
  const QUESTION = ['Has “It” happened already?'];

  test.each([
    ['a purchase for next month, in part', planned('purchase', 1), hold(60000)],
    ['a purchase three months off', planned('purchase', 3), hold(52000)],
    ['one that empties an account', planned('purchase', 3, 90000), hold(10000)],
    ['a windfall', planned('windfall', 2), hold(150000)],
    [
      'a windfall in a new account',
      planned('windfall', 2),
      putAccount(makeAccount({ name: 'New', balance: 50000 })),
    ],
  ])('%s is asked about once, and a yes takes it out of the plan', async (_, parts, edit) => {
    const { events, accounts } = await storedAfter(parts, true, edit);
    expect(titles()).toEqual(QUESTION);
    expect(events).toEqual([]);
    expect(accounts).not.toEqual(makeSaved().accounts);
  });

  test('"Not yet" saves the balance and keeps it, and closing the question saves nothing', async () => {
    const parts = planned('purchase', 1);
    expect(await storedAfter(parts, false, hold(50000))).toMatchObject({
      ...parts,
      accounts: [{ balance: 50000 }],
    });
    expect(await storedAfter(parts, null, hold(50000))).toEqual(makeSaved(parts));
  });

  test.each([
    ['a swing of the markets', planned('purchase', 2), hold(70000)],
    ['a rise before a purchase', planned('purchase', 1), hold(150000)],
    ['one over three months off', planned('purchase', 4), hold(50000)],
  ])('%s raises no question', async (_, parts, edit) => {
    expect((await storedAfter(parts, true, edit)).events).toEqual(parts.events);
    expect(ask).not.toHaveBeenCalled();
  });
});

const contribute = (monthlyContribution) => putAccount(makeAccount({ monthlyContribution }));
const gift = (amount) => putEvent(makeEvent({ name: 'Gift', kind: 'windfall', per: null, amount }));

test.each([
  ['Put $22,000 a month into “Index funds”?', contribute(22000)],
  ['Is “State pension” $20,000 a month?', putEvent(makeEvent({ per: 'month' }))],
  ['Is Extra saving $10,000 a month?', setProfile({ extraMonthlySaving: 10000 })],
  ['Is “Gift” $2,000,000?', gift(2000000)],
  ['Is the rate 0.07%?', setLever({ mode: 'returnPct', value: 0.07 })],
  ['Is the rate 0.03%?', setLever({ mode: 'inflationPct', value: 0.03 })],
  ['Is the rate 0.15%?', setLever({ mode: 'retirementTaxPct', value: 0.15 })],
])('“%s” is asked, and a no saves nothing', async (title, edit) => {
  expect(await storedAfter({}, false, edit)).toEqual(makeSaved());
  expect(titles()).toEqual([title]);
});

test('a contribution that is corrected in a review is asked about too', async () => {
  const corrected = { 'monthlyContribution id-first': 22000 };
  await storedAfter(THREE_YEARS_OLD, false, answered(hold(90000), { prices: { corrected } }));
  expect(titles()).toEqual(['Put $22,000 a month into “Index funds”?']);
});

test('likely flows and rates are not asked about, nor is one that was vouched for', async () => {
  const fee = setLever({ mode: 'feePct', value: 0.03 });
  await storedAfter({}, true, contribute(5000), gift(300000), fee);
  await storedAfter({ account: { monthlyContribution: 22000 } }, true, contribute(23000));
  expect(ask).not.toHaveBeenCalled();
});

describe('loans and cuts together', () => {
  const mortgage = loan('Mortgage', 2000, { fromAge: 50 });
  const cut = (fields) => makeEvent({ name: 'Less', kind: 'spendLess', fromAge: 60, ...fields });
  const refusal = (spending) => [
    'Not saved',
    `“Mortgage” and “Less” come to $44,000 a year. Your plan takes that off your ${spending}, which is only $40,000.`,
  ];
  const both = { events: [mortgage, cut()], profile: { annualSpending: 50000 } };
  const oneOff = { events: [mortgage, cut({ isCounted: false })] };
  const countInKept = ({ plans }) => ({
    plans: [{ ...plans[0], eventIds: [mortgage.id, cut().id] }],
  });

  test.each([
    ['adding the cut', { events: [mortgage] }, putEvent(cut()), 'spending'],
    ['adding the loan', { events: [cut()] }, putEvent(mortgage), 'spending'],
    ['switching one on', oneOff, setEventCounted(cut().id, true), 'spending'],
    [
      'a kept plan’s switch',
      { ...oneOff, plans: [makeKept()] },
      countInKept,
      'spending in “Careful”',
    ],
    ['lower spending', both, spend(40000), 'spending'],
    ['lower retirement spending', both, retireOn(40000), 'retirement spending'],
  ])('cannot pass spending by %s', async (_, parts, edit, spending) => {
    const { milestones, ...plan } = makeSaved(parts);
    expect(await storedAfter(parts, true, edit)).toMatchObject(plan);
    expect(tellProblem.mock.calls).toEqual([refusal(spending)]);
  });

  test('cuts that follow one another do not add up', async () => {
    const first = cut({ name: 'First', amount: 30000, fromAge: 50, untilAge: 60 });
    expect((await storedAfter({ events: [first] }, true, putEvent(cut()))).events).toHaveLength(2);
  });
});
