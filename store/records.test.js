// Milestone records, through the saves that people make. Halfway is 500,000 and Full 1,000,000, and at
// 30 Coast needs 263,555 at a return of 7% and about 190,000 at 8%.
import { returningUser } from '@/testing/returningUser';
import { makeAccount, makeSaved, NOW, TODAY } from '@/testing/plans';
import { checkInEdit, launchStore } from '@/testing/stores';
import { putAccount, setAssumptions, setProfile } from './edits';

const LATER = '2027-01-20';
const withBalance = (balance, spending) => checkInEdit({ 'id-first': balance }, spending);
const withRate = (withdrawalRatePct) => setAssumptions({ withdrawalRatePct });
const withReturn = (nominalReturnPct) => setAssumptions({ nominalReturnPct });
const withSpending = (annualSpending) => setProfile({ annualSpending });

/** The day of each record that shows after some steps, each an edit or a day to come back on. */
async function daysAfter(saved, ...steps) {
  jest.useFakeTimers({ now: new Date(NOW) });
  let { state, storage } = await launchStore(saved);
  for (const step of steps) {
    if (typeof step === 'function') expect(await state().save(step)).toBe(true);
    else {
      jest.setSystemTime(new Date(`${step}T18:00:00Z`));
      ({ state, storage } = await launchStore(storage.texts()));
    }
  }
  const records = storage.values().milestones.filter(({ isHidden }) => !isHidden);
  return Object.fromEntries(records.map(({ kind, firstReachedAt }) => [kind, firstReachedAt]));
}

test('a record is the day on which saved balances first meet it, and keeps that day', async () => {
  const days = await daysAfter(makeSaved(), withBalance(1000000), LATER, withBalance(1200000));
  expect(days).toEqual({ coast: TODAY, halfway: TODAY, full: TODAY });
});

test('trying three withdrawal rates a year on leaves Halfway on its first day', async () => {
  const steps = [
    withBalance(510000),
    '2028-03-06',
    withBalance(600000),
    ...[3, 3.5, 4].map(withRate),
  ];
  expect((await daysAfter(makeSaved(), ...steps)).halfway).toBe(TODAY);
});

describe.each([
  ['cash', { isCash: true }],
  ['a lock', { lockedUntilAge: 59.5 }],
])('with %s', (_, fields) => {
  const accounts = [
    makeAccount({ balance: 200000 }),
    makeAccount({ name: 'Other', balance: 50000, ...fields }),
  ];
  const withCash = [makeAccount({ balance: 230000 }), accounts[1]];
  const saved = makeSaved({ accounts: fields.isCash ? withCash : accounts });

  test.each([
    ['a return of 8', withReturn(8), withReturn(7)],
    ['spending of 15,000', withSpending(15000), withSpending(40000)],
  ])('%s leaves no record once it is undone, that day or later', async (_, change, undo) => {
    expect(await daysAfter(saved, change)).toMatchObject({ coast: TODAY });
    expect(await daysAfter(saved, change, undo)).toEqual({});
    expect(await daysAfter(saved, change, LATER, undo)).toEqual({});
  });
});

test('saving balances makes the record of a change lasting', async () => {
  const steps = [withReturn(11), LATER, withBalance(100000), '2027-02-01', withReturn(7)];
  expect(await daysAfter(makeSaved(), ...steps)).toEqual({ coast: TODAY });
});

test('an experiment on the day of a record does not leave it open to the next one', async () => {
  const experiment = [withRate(3), withRate(4)];
  const steps = [withBalance(510000), ...experiment, LATER, ...experiment];
  expect((await daysAfter(makeSaved(), ...steps)).halfway).toBe(TODAY);
});

test('Halfway keeps its day when 3.5% is tried on it, undone the next, and tried again', async () => {
  const steps = ['2027-03-06', withBalance(510000), withRate(3.5), '2027-03-07', withRate(4)];
  for (const later of [[], ['2027-04-01', withRate(3)], [withRate(3), '2027-04-01', withRate(4)]])
    expect((await daysAfter(makeSaved(), ...steps, ...later)).halfway).toBe('2027-03-06');
});

test.each([
  [true, []],
  [false, ['coast', 'halfway', 'full']],
])(
  'correcting a first account of 1,000,000 offers to clear its records: %s leaves %j',
  async (isSwitchedOn, left) => {
    const user = await returningUser(makeSaved({ accounts: [] }));
    await user.save(putAccount(makeAccount({ balance: 1000000 })));
    const reply = jest.fn(() => ({ isSwitchedOn }));
    await user.editAccount(0, { balance: 100000 }, { reply });
    expect(reply.mock.calls).toMatchObject([
      [{ option: expect.stringMatching(/Coast.*Halfway.*Full/) }],
    ]);
    await user.comeBackOn(LATER);
    expect(user.state().milestones.map(({ kind }) => kind)).toEqual(left);
  },
);

test('a hidden record comes back with its day, unless a balance was saved in between', async () => {
  const hidden = [withReturn(11), withReturn(7), LATER];
  expect(await daysAfter(makeSaved(), ...hidden, withReturn(11))).toEqual({ coast: TODAY });
  expect(await daysAfter(makeSaved(), ...hidden, withBalance(100000), withReturn(11))).toEqual({
    coast: LATER,
  });
});

test('a launch with the clock in 2020 neither changes a record nor makes one', async () => {
  const reached = makeSaved({ account: { balance: 2000000 } });
  expect(await daysAfter(reached, '2020-01-01', LATER)).toEqual({
    coast: TODAY,
    halfway: TODAY,
    full: TODAY,
  });
  // At 23, Coast would need only 202,000.
  expect(await daysAfter(makeSaved({ account: { balance: 230000 } }), '2020-01-01')).toEqual({});
});

test('a record dated after today outlasts any change', async () => {
  const saved = makeSaved({
    account: { balance: 510000 },
    milestones: [{ kind: 'halfway', firstReachedAt: LATER, isProvisional: true }],
  });
  expect((await daysAfter(saved, withRate(3))).halfway).toBe(LATER);
});

test.each([
  ['together', [withBalance(470000, 45000)]],
  ['in turn', [withSpending(45000), withBalance(470000, 45000)]],
])('raising spending and entering less, %s, keeps the record', async (_, steps) => {
  expect((await daysAfter(makeSaved(), withBalance(505000), LATER, ...steps)).halfway).toBe(TODAY);
});

test('a drop on the same day keeps the record, and so does a change after it', async () => {
  const steps = [withBalance(505000), withBalance(470000), withRate(3.9)];
  expect((await daysAfter(makeSaved(), ...steps)).halfway).toBe(TODAY);
});

describe('for someone who has stopped', () => {
  const [stop, resume] = [TODAY, null].map((stoppedOn) => setProfile({ stoppedOn }));

  test('no launch, balance or assumption makes a record', async () => {
    const saved = makeSaved({ profile: { stoppedOn: '2026-06-01' }, account: { balance: 600000 } });
    expect(await daysAfter(saved, LATER, withBalance(2000000), withRate(5))).toEqual({});
  });

  test('a lasting record outlasts stopping, a change, and going back to work', async () => {
    const steps = [withBalance(510000), stop, withRate(3), resume];
    expect(await daysAfter(makeSaved(), ...steps)).toEqual({ coast: TODAY, halfway: TODAY });
  });

  test('a provisional record waits, and then goes by the plan that work starts on', async () => {
    const steps = [withReturn(11), stop, LATER, withReturn(7)];
    expect(await daysAfter(makeSaved(), ...steps)).toEqual({ coast: TODAY });
    expect(await daysAfter(makeSaved(), ...steps, resume)).toEqual({});
    expect(await daysAfter(makeSaved(), ...steps, resume, withReturn(11))).toEqual({
      coast: TODAY,
    });
  });
});
