// What people do with a plan over months and years. Each starts from the known scenario, whose date is
// March 2048. True balances come from testing/statements.js, and other dates from testing/reference.js.
import { aheadBy, entryOf, monthsBetween, planFromNow, solveForAge } from '@/engine';
import { makeAccount, makeEvent, makeSaved, NOW, TODAY, TYPICAL } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { returningUser } from '@/testing/returningUser';
import { checkInEdit } from '@/testing/stores';
import {
  answered,
  putAccount,
  putEvent,
  removeAccount,
  removeEntry,
  setAssumptions,
  setLever,
  setProfile,
  withEarly,
} from './edits';
import { previewOf } from './preview';

const monthly = (name, kind, amount, fields) =>
  makeEvent({ name, kind, amount, per: 'month', fromAge: 30.5, ...fields });
// All four begin in July 2027.
const DEPOSIT = makeEvent({
  name: 'Deposit',
  kind: 'purchase',
  amount: 50000,
  per: null,
  fromAge: 30.5,
});
const RAISE = monthly('Raise', 'saveMore', 500);
const MORTGAGE = monthly('Mortgage', 'paymentEnds', 1000);
const BREAK = monthly('Career break', 'saveLess', 2000, { untilAge: 31.5 });

const newAccount = (balance) => makeAccount({ name: 'New', balance, monthlyContribution: 0 });
const SMALL = newAccount(1000);
const extraSaving = (value) => setLever({ mode: 'extraMonthly', value });
const monthsOn = (months) => new Date(Date.UTC(2027, months, 6)).toISOString().slice(0, 10);

/** The promise: the date is within two months of the one that the plan first gave. */
function expectDateOf(saved, date, months = 2) {
  const { fiMonthIndex } = reference({ ...saved, today: TODAY }).indexes;
  expect(Math.abs(monthsBetween(TODAY, date) - fiMonthIndex)).toBeLessThanOrEqual(months);
}

const expectOnPlan = (user) =>
  expect(aheadBy(user.ahead(), user.state().history.at(-1).total)).toBe(0);

async function backOn(day, saved = makeSaved()) {
  const user = await returningUser(saved);
  await user.comeBackOn(day);
  return user;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => setTimeZone());

describe('older balances are carried forward', () => {
  test('adding an account in July does not put the date back, on the Dashboard or in history', async () => {
    const user = await backOn('2027-07-06');
    await user.save(putAccount(SMALL));
    expect(['2048-02-01', '2048-03-01']).toContain(user.date());
    expect(user.state().history).toMatchObject([
      {
        fiDate: user.date(),
        total: expect.closeTo(user.balances[0] + 1000, 1),
        hasEstimates: true,
      },
    ]);
  });

  test('a check-in late on the 31st gives the same date further east, and further west', async () => {
    const user = await returningUser(makeSaved());
    setTimeZone('America/Los_Angeles');
    await user.comeBackOn('2027-01-31', '23:30');
    await user.checkIn();
    setTimeZone('Asia/Tokyo');
    await user.comeBackOn('2027-02-01', '17:00');
    expect(user.date()).toBe('2048-03-01');

    await user.checkIn();
    setTimeZone('Pacific/Honolulu');
    await user.comeBackOn('2027-01-31', '23:00');
    expect(user.date()).toBe('2048-03-01');
  });

  test('estimates that were made under a clock years ahead count for nothing once it is put right', async () => {
    const user = await returningUser(makeSaved());
    jest.setSystemTime(new Date('2037-01-06T18:00:00Z'));
    await user.save(setLever({ mode: 'coastAge', value: 60 }));
    await user.comeBackOn('2027-02-06');
    expect(user.date()).toBe('2048-03-01');
    const fromFebruary = makeSaved({ events: [{ ...RAISE, amount: 100, fromAge: 30.08 }] });
    expectDateOf(fromFebruary, previewOf(user.state(), extraSaving(100)).projection.fiDate, 0);
    await user.checkIn();
    expectOnPlan(user);
    expect(user.date()).toBe('2048-03-01');
  });

  test('a launch with the clock back changes nothing', async () => {
    const user = await backOn('2027-07-06', TYPICAL);
    await user.editAccount(0, { balance: Math.round(user.balances[0]) });
    const [plan, date] = [user.plan(), user.date()];
    await user.comeBackOn('2027-03-06');
    await user.comeBackOn('2027-07-07');
    expect([user.plan(), user.date()]).toEqual([plan, date]);
    expectDateOf(TYPICAL, date);
  });
});

describe('a change counts from the day it is made', () => {
  async function nearlySixty() {
    const saved = makeSaved({ profile: { birthDate: '1968-01-06' }, account: { balance: 880000 } });
    const user = await returningUser(saved, 59);
    await user.comeBackOn('2027-10-06');
    return user;
  }

  test('getting there by 60 takes what the three months left need', async () => {
    const user = await nearlySixty();
    // The year would end at 938,599. Three payments grow to 3.00955 times one, and must make up 61,401.
    const { extraMonthly } = solveForAge(planFromNow(user.plan(), user.state().today), 60);
    expect(Math.abs(extraMonthly - 20402)).toBeLessThanOrEqual(1);
    await user.save(extraSaving(extraMonthly));
    expect(user.date()).toBe('2028-01-01');
  });

  test.each([extraSaving(1e6), setLever({ mode: 'spending', value: 36500 })])(
    'the dial gives no date in the past: case %#',
    async (edit) => {
      const user = await nearlySixty();
      expect(previewOf(user.state(), edit).projection.fiDate).toBe('2027-11-01');
    },
  );

  test('new extra saving is not expected of the months before it', async () => {
    const user = await backOn('2027-07-06');
    await user.save(extraSaving(1000));
    await user.checkIn();
    expectOnPlan(user);
  });

  test('new spending in a month with no check-in gives Progress the Dashboard’s date', async () => {
    const user = await backOn('2027-02-06');
    await user.checkIn();
    await user.comeBackOn('2027-03-06');
    await user.save(setProfile({ annualSpending: 50000 }));
    expect(entryOf(user.projection(), '2027-03-06').fiDate).toBe('2051-12-01');
    expect(user.state().history).toMatchObject([{ day: '2027-02-06', fiDate: '2048-03-01' }]);
  });
});

describe('amounts keep up with prices', () => {
  const WITH_PENSION = makeSaved({ events: [makeEvent()] });
  const amountsOf = ({ profile, accounts, events }) => [
    profile.annualSpending,
    accounts[0].monthlyContribution,
    events[0].amount,
  ];

  test('the expected balance after six years keeps the date, and raises every amount', async () => {
    const user = await backOn('2033-01-06', WITH_PENSION);
    await user.checkIn();
    // 1.03⁶ is 1.194052.
    expect(amountsOf(user.plan())).toEqual([47762, 2388, 23881]);
    expect(user.date()).toBe('2045-07-01');
    expectOnPlan(user);
  });

  test.each([
    ['kept', { keepsUp: false }, [40000, 2000, 20000], [41200, 2060, 20600]],
    [
      'corrected',
      { corrected: { annualSpending: 45000 } },
      [45000, 2060, 20600],
      [46350, 2122, 21218],
    ],
  ])('a figure that is %s rises from that month on', async (_, answers, then, aYearOn) => {
    const user = await backOn('2028-01-06', WITH_PENSION);
    await user.checkIn(answers);
    expect(amountsOf(user.plan())).toEqual(then);
    await user.comeBackOn('2028-02-06');
    expect(await user.checkIn()).toBeNull();
    await user.comeBackOn('2029-01-06');
    await user.checkIn();
    expect(amountsOf(user.plan())).toEqual(aYearOn);
  });

  test.each([
    ['with no inflation', { assumptions: { inflationPct: 0 } }, 40000],
    ['at its limit', { profile: { annualSpending: 1e10 } }, 1e10],
  ])('spending %s stays', async (_, parts, spending) => {
    const user = await backOn('2040-01-06', makeSaved(parts));
    await user.checkIn();
    expect(user.plan().profile.annualSpending).toBe(spending);
  });

  test('with saving growth of 5%, the date holds at every monthly check-in', async () => {
    const saved = makeSaved({ assumptions: { savingGrowthPct: 5 } });
    const user = await returningUser(saved);
    for (let month = 1; month <= 26; month++) {
      await user.comeBackOn(monthsOn(month));
      await user.checkIn();
      expectDateOf(saved, user.date());
      expectOnPlan(user);
    }
  });

  test('a second Save raises nothing again, and adds no gap', async () => {
    const user = await backOn('2028-01-06', WITH_PENSION);
    user.balances[0] -= 700;
    await Promise.all([user.checkIn(), user.checkIn()]);
    expect(amountsOf(user.plan())).toEqual([41200, 2060, 20600]);
    expect(user.ahead()).toBeCloseTo(-700, -0.1);
  });
});

describe('saying a year late that work has stopped', () => {
  const stop = (stoppedOn) => setProfile({ stoppedOn });
  const AT_62 = makeSaved({ profile: { birthDate: '1965-01-06' }, account: { balance: 1150000 } });

  test('expects the withdrawals of that year', async () => {
    const user = await backOn('2028-01-06', AT_62);
    await user.save(stop('2028-01-06'));
    await user.save(stop('2027-01-06'));
    // 1,150,000 × 1.07, less twelve of 3,333 that rise with prices, and the growth that they miss: 41,928.
    await user.save(checkInEdit({ 'id-first': 1188572 }));
    expect(user.ahead()).toBeCloseTo(0, -1);
  });

  test('can be taken back with nothing lost', async () => {
    const user = await backOn('2028-01-06');
    await user.save(stop('2027-01-06'));
    await user.save(stop(null));
    expect(user.date()).toBe('2048-03-01');
  });
});

describe('a change after years away', () => {
  // 1.03⁶ is 1.194052, and 1.03⁸ is 1.266770.
  test.each([
    ['typing the true spending', setProfile({ annualSpending: 47762 }), {}],
    [
      'a step down on the dial',
      setLever({ mode: 'spending', value: 39500 }),
      { assumptions: { retirementSpending: 39500 } },
    ],
    [
      'a pension in the new prices',
      putEvent(makeEvent({ amount: 23881 })),
      { events: [makeEvent()] },
    ],
  ])('%s gives a date that the next check-in keeps', async (_, edit, sameAs) => {
    const user = await backOn('2033-01-06');
    await user.save(edit);
    expectDateOf(makeSaved(sameAs), user.date(), 0);
    await user.checkIn();
    expectDateOf(makeSaved(sameAs), user.date(), 0);
    expectOnPlan(user);
  });

  test('saving growth that is switched on has no years behind it', async () => {
    const user = await backOn('2033-01-06');
    await user.save(setAssumptions({ savingGrowthPct: 5 }));
    const date = user.date();
    await user.checkIn();
    expect([user.plan().accounts[0].monthlyContribution, user.date()]).toEqual([2388, date]);
  });

  test('income keeps up too, so the savings rate holds', async () => {
    const user = await backOn('2033-01-06');
    await user.checkIn();
    expect(user.plan().profile.annualIncome).toBe(83584);
  });

  test.each([
    ['spending', (user) => user.save(setProfile({ annualSpending: 35470 }))],
    ['contribution', (user) => user.editAccount(0, { monthlyContribution: 2534 })],
  ])('typing the true %s counts a loan that has ended once', async (_, type) => {
    const saved = makeSaved({ events: [{ ...MORTGAGE, fromAge: 37 }] });
    const user = await backOn('2035-01-06', saved);
    await type(user);
    expect(user.plan().profile).toMatchObject({
      annualSpending: expect.closeTo(35470, -1),
      extraMonthlySaving: expect.closeTo(1267, -1),
    });
    expectDateOf(saved, user.date());
    await user.checkIn();
    expectDateOf(saved, user.date());
  });
});

describe('an event that has arrived is settled by name', () => {
  const WITH_DEPOSIT = makeSaved({ accounts: [makeAccount(), SMALL], events: [DEPOSIT] });

  test('a deposit that is four days off is asked about, and "Not yet" keeps it', async () => {
    const user = await backOn('2027-07-02', WITH_DEPOSIT);
    // Six months on, before the deposit.
    const unpaid = checkInEdit({ 'id-first': 115717, 'id-New': 1034 });
    const edit = answered(unpaid, { notYet: [DEPOSIT.id] });
    expect((await user.save(edit)).oneOffs).toEqual([DEPOSIT]);
    expect(await user.save(edit)).toBeNull();
    expect(user.plan().events).toMatchObject([{ name: 'Deposit', fromAge: 30.58 }]);
    expectDateOf(WITH_DEPOSIT, user.date());

    await user.comeBackOn('2027-08-06');
    expect((await user.checkIn()).oneOffs).toMatchObject([{ name: 'Deposit' }]);
    expect(user.plan().events).toEqual([]);
    expectDateOf(WITH_DEPOSIT, user.date());
  });

  test.each([
    ['younger', '2002-01-06', 25.5],
    ['older', '1987-07-20', 40],
  ])(
    'a deposit by the age of a partner who is %s can be early or late',
    async (_, partnerBirthDate, fromAge) => {
      const theirs = { ...DEPOSIT, fromAge, isPartners: true };
      const profile = { ...WITH_DEPOSIT.profile, partnerBirthDate };
      const saved = { ...WITH_DEPOSIT, profile, events: [theirs] };

      const early = await backOn('2027-04-06', saved);
      await early.save(withEarly(checkInEdit({ 'id-first': 57767 }), theirs));
      expect(Math.abs(early.ahead())).toBeLessThan(500);

      jest.setSystemTime(new Date(NOW));
      const late = await backOn('2027-07-02', saved);
      const unpaid = checkInEdit({ 'id-first': 115717, 'id-New': 1034 });
      await late.save(answered(unpaid, { notYet: [theirs.id] }));
      await late.comeBackOn('2027-08-02');
      expect((await late.save(unpaid))?.oneOffs).toMatchObject([{ name: 'Deposit' }]);
    },
  );

  test.each([
    ['every balance', { 'id-first': 57767, 'id-New': 1017 }],
    ['only the account that paid', { 'id-first': 57767 }],
  ])(
    'a deposit that is paid three months early is on plan, with %s entered',
    async (_, balances) => {
      const user = await backOn('2027-04-06', WITH_DEPOSIT);
      // Three months on, 100,000 and its contributions have become 107,767.
      await user.save(withEarly(checkInEdit(balances), DEPOSIT));
      expect(user.plan().events).toEqual([]);
      expect(Math.abs(user.ahead())).toBeLessThan(500);
      expectDateOf(WITH_DEPOSIT, user.date());
    },
  );

  test.each([
    ['name', { name: 'Other' }, undefined],
    ['contribution', { monthlyContribution: 1 }, undefined],
    ['balance', { balance: 1052 }, [DEPOSIT]],
  ])('a deposit still counts after a new %s for another account', async (_, fields, asked) => {
    const user = await backOn('2027-10-06', WITH_DEPOSIT);
    expect((await user.editAccount(1, fields))?.oneOffs).toEqual(asked);
    expectDateOf(WITH_DEPOSIT, user.date());
  });

  // Nine months of inflation make 2,500 into 2,556, and 28,000 into 28,628.
  test.each([
    [
      'contribution, after a raise',
      RAISE,
      (user) => user.editAccount(0, { monthlyContribution: 2556 }),
    ],
    [
      'spending, after a mortgage',
      MORTGAGE,
      (user) => user.save(setProfile({ annualSpending: 28628 })),
    ],
  ])('typing the true %s, counts it once', async (_, event, type) => {
    const saved = makeSaved({ events: [event] });
    const user = await backOn('2027-10-06', saved);
    expect((await type(user)).lasting).toEqual([event]);
    expect(user.plan().events).toEqual([]);
    expectDateOf(saved, user.date());

    await user.comeBackOn('2029-10-06');
    await user.checkIn();
    expectOnPlan(user);
    expectDateOf(saved, user.date());
  });

  test('a loan that is settled without balances leaves retirement spending too, in the prices of that day', async () => {
    const saved = makeSaved({ events: [MORTGAGE], assumptions: { retirementSpending: 45000 } });
    const user = await backOn('2027-10-06', saved);
    await user.save(setProfile({ annualSpending: 28628 }));
    expect(user.plan()).toMatchObject({
      profile: { extraMonthlySaving: 1022 },
      assumptions: { retirementSpending: expect.closeTo(33740, -2) },
    });
  });

  const contribute = (monthlyContribution) => (user) =>
    user.editAccount(0, { monthlyContribution });
  test.each([
    [
      'in a new account',
      [(user) => user.save(putAccount({ ...newAccount(0), monthlyContribution: 511 }))],
    ],
    ['with a digit corrected', [contribute(2056), contribute(2556)]],
    ['after a check-in', [(user) => user.checkIn(), contribute(2556)]],
  ])('a raise that is entered %s counts once', async (_, steps) => {
    const saved = makeSaved({ events: [RAISE] });
    const user = await backOn('2027-10-06', saved);
    for (const step of steps) await step(user);
    expect(user.plan()).toMatchObject({ profile: { extraMonthlySaving: 0 }, events: [] });
    expectDateOf(saved, user.date());
  });

  test('a windfall that is put in a new account counts once', async () => {
    const saved = makeSaved({ events: [{ ...DEPOSIT, kind: 'windfall' }] });
    const user = await backOn('2027-07-06', saved);
    await user.save(putAccount(newAccount(50000)));
    expectDateOf(saved, user.date());
    // Six months on, without the windfall.
    await user.editAccount(0, { balance: 115717 });
    expectOnPlan(user);
  });

  test('a loan that ended becomes less spending and more saving at a check-in', async () => {
    const saved = makeSaved({ events: [MORTGAGE] });
    const user = await backOn('2028-01-06', saved);
    await user.checkIn();
    expect(user.plan()).toMatchObject({
      profile: { annualSpending: 28840, extraMonthlySaving: 1030 },
      events: [],
    });
    expectDateOf(saved, user.date());
  });

  test.each([
    ['has an end', { ...RAISE, untilAge: 40 }],
    ['is switched off', { ...MORTGAGE, isCounted: false }],
    ['is income', monthly('Rent', 'income', 500)],
    ['would take extra saving below zero', { ...BREAK, untilAge: null }],
  ])('a change that %s is never folded in', async (_, event) => {
    const user = await backOn('2028-01-06', makeSaved({ events: [event] }));
    await user.checkIn();
    expect(user.plan()).toMatchObject({
      profile: { annualSpending: 41200, extraMonthlySaving: 0 },
      events: [{ id: event.id }],
    });
  });

  test('a change that was entered this month as starting now is left to be thought about', async () => {
    const user = await backOn('2027-07-06');
    await user.save(putEvent(RAISE));
    await user.checkIn();
    expect(user.plan().events).toMatchObject([RAISE]);
  });

  test('a check-in during a career break keeps the small delay, and the contribution', async () => {
    const saved = makeSaved({ events: [BREAK] });
    const user = await backOn('2028-01-06', saved);
    await user.checkIn();
    expect(user.plan()).toMatchObject({
      accounts: [{ monthlyContribution: 2060 }],
      events: [{ amount: 2060, untilAge: 31.5 }],
    });
    expectDateOf(saved, user.date());
    await user.comeBackOn('2029-01-06');
    await user.checkIn();
    expectOnPlan(user);
    expectDateOf(saved, user.date());
  });
});

describe('ahead or behind is for the whole plan', () => {
  async function fallingBehind(months) {
    const user = await returningUser(makeSaved());
    for (let month = 1; month <= months; month++) {
      await user.comeBackOn(monthsOn(month));
      user.balances[0] -= 700;
      await user.checkIn();
    }
    return user;
  }

  test('700 behind at each of 12 check-ins is 8,400 behind, and a later date', async () => {
    const user = await fallingBehind(12);
    expect(user.ahead()).toBeCloseTo(-8400, -1);
    expect(user.date() > '2048-03-01').toBe(true);
  });

  test.each(['2027-02-06', '2027-03-06', '2027-04-06'])(
    'deleting the entry of %s leaves the sum as it was',
    async (day) => {
      const user = await fallingBehind(3);
      await user.save(removeEntry(day));
      expect(user.state().history.map((entry) => entry.day)).not.toContain(day);
      expect(user.ahead()).toBeCloseTo(-2100, -1);
    },
  );

  test.each(['2027-02-06', '2027-03-06'])(
    'one account edited down by 20,000 is still behind after a check-in on %s',
    async (day) => {
      const user = await backOn('2027-02-06', TYPICAL);
      user.balances[0] -= 20000;
      await user.editAccount(0, { balance: Math.round(user.balances[0]) });
      await user.comeBackOn(day);
      await user.checkIn();
      expect(user.ahead()).toBeCloseTo(-20000, -1);
    },
  );

  const addMoved = (user) => user.save(putAccount(newAccount(20000), { isMoved: true }));
  const changeFirst = (sumOf) => (user) =>
    user.editAccount(0, { balance: Math.round(user.balances[0] + sumOf(user)) });
  const takeOut = changeFirst(() => -20000);
  const takeIn = changeFirst((user) => user.balances[1]);
  const removeMoved = (user) => user.save(removeAccount('id-Roth IRA', { isMoved: true }));
  const checkIn = (user) => user.checkIn();
  const addForgotten = (balance) => (user) => user.save(putAccount(newAccount(balance)));

  test.each([
    ['moving 20,000 to a new account', [addMoved, takeOut]],
    ['the same, from the other end', [takeOut, addMoved]],
    [
      'moving 20,000 into one that was opened empty',
      [checkIn, addForgotten(0), takeOut, addForgotten(20000)],
    ],
    ['thinking better of a move', [addMoved, (user) => user.save(removeAccount('id-New'))]],
    ['adding a forgotten account', [addForgotten(200000), checkIn]],
    ['correcting the forgotten one', [checkIn, addForgotten(20000), addForgotten(200000)]],
    ['deleting one and entering its money in another', [removeMoved, takeIn]],
    ['the same, from the other end', [takeIn, removeMoved]],
    ['deleting one that left the plan', [(user) => user.save(removeAccount('id-HSA')), checkIn]],
  ])('%s is on plan', async (_, steps) => {
    const user = await backOn('2027-02-06', TYPICAL);
    for (const step of steps) await step(user);
    expect(user.ahead()).toBeCloseTo(0, -1);
  });

  test('31 January and 1 February give no verdict', async () => {
    const user = await backOn('2027-01-31');
    await user.checkIn();
    await user.comeBackOn('2027-02-01');
    await user.save(checkInEdit({ 'id-first': 100000 }));
    expectOnPlan(user);
  });

  test.each([0, 1])(
    'a digit that is corrected the same day leaves no trace: account %d',
    async (at) => {
      const saved = makeSaved({ accounts: TYPICAL.accounts, events: [DEPOSIT] });
      const [careful, hasty] = [await returningUser(saved), await returningUser(saved)];
      for (const user of [careful, hasty]) await user.comeBackOn('2028-01-06');
      const balance = Math.round(careful.balances[at]);
      await careful.editAccount(at, { balance });
      await hasty.editAccount(at, { balance: balance * 10 });
      await hasty.editAccount(at, { balance });
      expect(hasty.ahead()).toBeCloseTo(0, -1);
      expect(hasty.state().history).toMatchObject([
        { total: expect.closeTo(careful.state().history[0].total, 0) },
      ]);
      expectDateOf(saved, hasty.date());
    },
  );

  test('a deposit that came from one account is on plan as the accounts are entered one by one', async () => {
    const user = await backOn('2027-06-06', TYPICAL);
    await user.save(putEvent(DEPOSIT));
    await user.comeBackOn('2027-07-06');
    user.balances[0] -= 50000 * 1.03 ** (1 / 12);
    for (const at of [3, 1, 0, 2]) {
      await user.editAccount(at, { balance: Math.round(user.balances[at]) });
      expect(user.ahead()).toBeCloseTo(0, -1);
    }
  });

  test('a gap within a thousandth of the total is on plan', () => {
    expect([-101, -100, 100, 101].map((gap) => aheadBy(gap, 1e5))).toEqual([-101, 0, 0, 101]);
  });
});
