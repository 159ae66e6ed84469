// The rules of docs/progress.md, case by case. Each starts on the spec's known scenario, whose date is March
// 2048. Figures are worked by hand, or come from `testing/reference.js`.
import { returningUser } from '@/testing/returningUser';
import {
  aheadBy,
  balanceAt,
  budgetOf,
  isDue,
  monthsBetween,
  OTHER,
  savingsRatePct,
} from '@/engine';
import { tellProblem } from '@/shared/services/messages';
import { makeAccount, makeEvent, makeKept, makeSaved, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { statementsOf } from '@/testing/statements';
import {
  measureFromToday,
  putAccount,
  putEvent,
  removeAccount,
  removeEntry,
  removeEvent,
  setLever,
  setProfile,
} from './edits';
import { adoptPlan, keepPlan } from './keptEdits';
import { dialPreview } from './preview';

const FUND = 'id-first';
const DATE = '2048-03-01';
const known = (parts) => returningUser(makeSaved(parts));
const monthsOff = (date, wanted = DATE) => Math.abs(monthsBetween(date, wanted));
const modelMonth = (parts) => reference({ ...makeSaved(parts), today: TODAY }).indexes.fiMonthIndex;
const monthOf = (date) => monthsBetween(TODAY, date);
const lever = (mode, value) => setLever({ mode, value });
const oneOff = (kind, amount, fromAge) =>
  makeEvent({ name: kind, kind, amount, per: null, fromAge });
const monthly = (name, kind, amount, fromAge, fields) =>
  makeEvent({ name, kind, amount, per: 'month', fromAge, ...fields });
const mortgage = monthly('Mortgage', 'paymentEnds', 1000, 31, { risesWithInflation: false });
const cash = makeAccount({ name: 'Cash', isCash: true, balance: 20000, monthlyContribution: 0 });
const add = (name, balance, options) =>
  putAccount(makeAccount({ name, balance, monthlyContribution: 0 }), options);
const titles = ({ asked }) => asked.filter((one) => typeof one === 'string');

describe('there is one now', () => {
  test('a year on, the saved plan and a preview start from the same month and total', async () => {
    const user = await known();
    await user.comeBackOn('2028-01-06');
    const { projection, shift } = dialPreview(user.state(), { mode: 'returnPct', value: 6.75 });
    for (const one of [user.projection(), projection]) {
      expect(one.startDay).toBe('2028-01-06');
      expect(balanceAt(one, 0)).toBeCloseTo(128307.74, 2);
    }
    expect([user.date(), shift.kind]).toEqual([DATE, 'later']);
  });

  test('a purchase whose month has gone by is in the estimate', async () => {
    const parts = { account: { balance: 1050000 }, events: [oneOff('purchase', 300000, 30.25)] };
    const user = await known(parts);
    await user.comeBackOn('2027-06-06');
    const { total } = reference({ ...makeSaved(parts), today: TODAY }).months[5];
    expect(balanceAt(user.projection(), 0)).toBeCloseTo(total, 1);
  });

  test('a target that only estimates meet is due, on the dial too, until a balance shows it', async () => {
    const user = await known({ account: { balance: 990000 } });
    await user.comeBackOn('2027-09-06');
    const { projection, shift } = dialPreview(user.state(), { mode: 'extraMonthly', value: 50 });
    expect([isDue(user.projection()), isDue(projection), shift.kind]).toEqual([true, true, 'same']);
    expect(user.state().milestones.map(({ kind }) => kind)).not.toContain('full');
    await user.checkIn();
    expect(user.projection().isReached).toBe(true);
  });

  test('a check-in late on the 31st gives the same date further east, and one on the 1st further west', async () => {
    for (const [day, then] of [
      ['2027-03-31', '2027-04-01'],
      ['2027-04-01', '2027-03-31'],
    ]) {
      const user = await known();
      await user.comeBackOn(day);
      await user.checkIn();
      const date = user.date();
      await user.comeBackOn(then);
      expect(user.date()).toBe(date);
    }
  });

  test('a clock that was years ahead, or is years behind, leaves nothing once it is put right', async () => {
    const user = await known({ events: [mortgage] });
    const { stored } = user.state();
    for (const day of ['2040-01-06', '2020-01-06', '2027-02-06']) await user.comeBackOn(day);
    expect(user.state().stored).toEqual(stored);

    const saver = await known();
    await saver.comeBackOn('2040-01-06');
    await saver.save(lever('stockSharePct', 60));
    await saver.comeBackOn('2027-02-06');
    expect([saver.date(), saver.expected(FUND)]).toEqual([DATE, 102570]);
  });
});

describe('a balance is new only if it was typed or confirmed', () => {
  test('extra saving beside a lock and cash becomes an account, and the date holds for 20 years', async () => {
    const accounts = [makeAccount({ monthlyContribution: 1000, lockedUntilAge: 59.5 }), cash];
    const parts = { accounts, profile: { extraMonthlySaving: 1000 } };
    const user = await known(parts);
    for (let year = 2028; year < 2048; year++) {
      await user.comeBackOn(`${year}-01-06`);
      await user.checkIn();
      expect([monthOf(user.date()), aheadBy(user.standing())]).toEqual([modelMonth(parts), 0]);
    }
    expect(user.plan().accounts.map(({ name }) => name)).toEqual([
      'Index funds',
      'Cash',
      'Other savings',
    ]);
  });

  test('other savings that turn out to hold nothing put the plan behind, and make no account', async () => {
    const user = await known({ accounts: [cash], profile: { extraMonthlySaving: 1000 } });
    await user.comeBackOn('2027-02-06');
    await user.checkIn({ [cash.id]: 20049, [OTHER]: 0 });
    expect([aheadBy(user.standing()), user.plan().accounts.length]).toEqual([-1003, 1]);
  });

  test('after a purchase, a check-in needs every open balance', async () => {
    const locked = makeAccount({ name: 'Locked', lockedUntilAge: 60 });
    const user = await known({
      accounts: [makeAccount(), cash, locked],
      events: [oneOff('purchase', 15000, 30.08)],
    });
    await user.comeBackOn('2027-02-06');
    // The fund paid, where the plan took the cash to: 102,570 less 15,037.
    await user.checkIn({ [cash.id]: 20049 }, { balanceOf: () => 87533 });
    expect(user.asked).toMatchObject([{ neededIds: [FUND] }]);
    expect(aheadBy(user.standing())).toBe(0);
    await user.comeBackOn('2027-03-06');
    await user.checkIn({ [cash.id]: 20099 });
    expect(user.asked).toEqual([]);
  });

  test('what was paid in goes up with the contributions', async () => {
    const user = await known({
      account: { lockedUntilAge: 59.5, paidIn: 30000 },
      assumptions: { inflationPct: 0 },
    });
    await user.comeBackOn('2027-07-06');
    await user.checkIn();
    expect(user.plan().accounts[0].paidIn).toBe(42000);
  });

  test('saying a year late that work stopped expects that year’s spending, and can be taken back', async () => {
    const user = await known({
      account: { balance: 1000000 },
      assumptions: { nominalReturnPct: 0, inflationPct: 0 },
    });
    await user.comeBackOn('2028-01-06');
    const { books } = user.plan().profile;
    await user.save(setProfile({ stoppedOn: TODAY }));
    expect(user.expected(FUND)).toBe(960000);
    await user.save(setProfile({ stoppedOn: null }));
    expect(user.plan().profile.books).toEqual(books);
  });
});

describe('a change counts from the month it is made', () => {
  test.each([lever('extraMonthly', 500), lever('returnPct', 12), lever('savingGrowthPct', 10)])(
    'it is not expected of the months before it (%#)',
    async (edit) => {
      const user = await known();
      await user.comeBackOn('2030-01-06');
      await user.save(edit);
      expect(user.expected(FUND)).toBe(Math.round(statementsOf(makeSaved())(36)[0]));
      expect(user.projection().plan.accounts[0].monthlyContribution).toBe(2000);
    },
  );
});

describe('amounts keep up with prices', () => {
  test('spending that is typed at eleven months’ inflation raises the rest, and the date holds', async () => {
    const user = await known();
    await user.comeBackOn('2027-12-06');
    await user.save(setProfile({ annualSpending: 41100 }));
    expect([user.date(), user.plan().accounts[0].monthlyContribution]).toEqual([DATE, 2055]);
  });

  test('after six years every amount rises once, and the savings rate holds', async () => {
    const user = await known({ accounts: [makeAccount(), { ...cash, keepUpTo: 30000 }] });
    const date = user.date();
    await user.comeBackOn('2033-01-06');
    await user.checkIn();
    await user.checkIn();
    // Each × 1.03 ^ 6
    expect(user.plan()).toMatchObject({
      profile: { annualSpending: 47762, annualIncome: 83584 },
      accounts: [{ monthlyContribution: 2388 }, { keepUpTo: 35822 }],
    });
    expect(savingsRatePct(budgetOf(user.plan(), '2033-01-06'))).toBeCloseTo(42.86, 1);
    expect([user.date(), user.asked]).toEqual([date, []]);
  });

  test('the dial works in the prices on the screen, and raises nothing', async () => {
    const user = await known();
    await user.comeBackOn('2033-01-06');
    await user.save(lever('spending', 39500));
    expect(user.asked).toEqual([]);
    await user.checkIn();
    expect(monthOf(user.date())).toBe(modelMonth({ assumptions: { retirementSpending: 39500 } }));
  });
});

describe('an event is never settled in the same step as a typed figure', () => {
  test('a loan’s end takes effect by itself, and the date does not move', async () => {
    const parts = { events: [mortgage], assumptions: { retirementSpending: 45000 } };
    const user = await known(parts);
    await user.comeBackOn('2028-07-06');
    expect(user.plan()).toMatchObject({
      profile: { annualSpending: 28000 },
      assumptions: { retirementSpending: 33000 },
      events: [{ name: 'Mortgage', kind: 'saveMore', amount: 970.87, was: 'paymentEnds' }],
    });
    expect(monthOf(user.date())).toBe(modelMonth(parts));
  });

  test('whatever spending is typed after that is the true figure', async () => {
    const dates = [];
    for (const annualSpending of [41800, 41700]) {
      const user = await known({ events: [mortgage] });
      await user.comeBackOn('2029-01-06');
      await user.save(setProfile({ annualSpending }));
      expect(user.plan().profile.annualSpending).toBe(annualSpending);
      dates.push(user.date());
    }
    expect(monthsOff(...dates)).toBeLessThanOrEqual(1);
  });

  // By July 2028 the payment has risen to 1,015, and the contribution to 2,091.
  test.each([
    ['No', 1015],
    ['Yes', 115],
  ])('“%s” to a contribution being a loan’s money leaves %d of it', async (reply, amount) => {
    const user = await known({ events: [mortgage] });
    await user.comeBackOn('2028-07-06');
    await user.checkIn();
    await user.editAccount(0, { monthlyContribution: 2991 }, { replies: [reply] });
    expect(user.asked).toEqual(['Is this the money from “Mortgage”?']);
    expect(user.plan()).toMatchObject({
      events: [{ amount }],
      accounts: [{ monthlyContribution: 2991 }],
    });
  });

  test.each([
    ['rent that is counted already', monthly('Rent', 'income', 500, 30), 2500, 2000],
    ['that rent and new money', monthly('Rent', 'income', 500, 30), 2900, 2400],
    ['a cost', monthly('Care', 'cost', 800, 30, { untilAge: 35 }), 1200, 2000],
    ['a career break', monthly('Break', 'careerBreak', 0, 30, { untilAge: 31 }), 0, 2000],
  ])('a contribution that allows for %s counts it once', async (_, event, typed, stored) => {
    const user = await known({ events: [event] });
    await user.editAccount(0, { monthlyContribution: typed }, { replies: ['Yes'] });
    expect(user.plan()).toMatchObject({
      events: [event],
      accounts: [{ monthlyContribution: stored }],
    });
  });

  test.each([
    ['Yes, save it', 49600],
    ["No, it's in there", 40000],
  ])('“%s” to spending leaving out a running cost saves %d', async (reply, annualSpending) => {
    const user = await known({ events: [monthly('Care', 'cost', 800, 30)] });
    await user.save(setProfile({ annualSpending: 49600 }), { replies: [reply] });
    expect(user.asked).toEqual(['Does $49,600 leave out “Care”?']);
    expect(user.plan().profile).toMatchObject({ annualSpending });
  });

  test('a new account of about a windfall’s size is not taken for it', async () => {
    const user = await known({ events: [oneOff('windfall', 50000, 30.08)] });
    await user.comeBackOn('2027-02-06');
    await user.save(add('Old pension', 52000), { balanceOf: () => 102570 + 50123 });
    expect(user.standing()).toMatchObject({ total: 204693, ahead: expect.closeTo(0, -1) });
  });

  test('“Not yet” undoes a purchase exactly, though other saves have carried it for a year', async () => {
    const accounts = [makeAccount(), cash];
    const user = await known({ accounts, events: [oneOff('purchase', 50000, 30.25)] });
    for (const day of ['2027-06-06', '2027-11-06']) {
      await user.comeBackOn(day);
      await user.save(lever('stockSharePct', monthOf(day)));
    }
    await user.comeBackOn('2028-04-06');
    const [fund, held] = statementsOf(makeSaved({ accounts }))(15);
    await user.checkIn(
      { [FUND]: Math.round(fund), [cash.id]: Math.round(held) },
      { notYet: ['event-purchase'] },
    );
    expect(Math.abs(user.standing().ahead)).toBeLessThan(1);
    expect(user.plan().events).toMatchObject([{ fromAge: 31.33 }]);
  });

  test.each([
    [30.33, ['Has “purchase” happened already?'], 0],
    [30.42, [], -8020],
  ])(
    'a purchase at %d that seems to have come early gives the questions %j',
    async (age, asked, ahead) => {
      const user = await known({ events: [oneOff('purchase', 8000, age)] });
      await user.comeBackOn('2027-02-06');
      await user.checkIn({ [FUND]: 102570 - 8020 }, { replies: ['It happened'] });
      expect([user.asked, aheadBy(user.standing())]).toEqual([asked, ahead]);
    },
  );
});

describe('there is one standing', () => {
  const CHANGED = { replies: ['No, it changed'] };

  test('it is the total less the planned total, whatever came between', async () => {
    const user = await known();
    const standings = [];
    for (const [day, balance] of [
      ['2027-04-06', 80000],
      ['2028-07-06', 125000],
      ['2029-01-06', 165500],
    ]) {
      await user.comeBackOn(day);
      await user.checkIn({ [FUND]: balance }, CHANGED);
      standings.push(balance - statementsOf(makeSaved())(monthOf(day))[0]);
    }
    expect(user.state().history).toMatchObject(
      standings.map((ahead) => ({ ahead: expect.closeTo(ahead, -1) })),
    );
    expect(user.standing().ahead).toBeCloseTo(-1820, -1);
  });

  test.each(['2027-02-06', '2027-02-27'])(
    'money that joins, leaves or moves on %s is no gain',
    async (day) => {
      const user = await known();
      await user.comeBackOn(day);
      const fund = user.expected(FUND);
      const expectOnPlan = () => expect(Math.abs(user.standing().ahead)).toBeLessThan(2);

      await user.save(add('A', 30000));
      await user.checkIn({ 'id-A': 10000, [FUND]: fund + 20000 }, { replies: ['Yes, save it'] });
      expectOnPlan();
      await user.save(add('B', 0));
      await user.checkIn({ 'id-B': 7000 }, { replies: ['Yes, a correction'] });
      expectOnPlan();
      await user.save(add('C', 10000, { isMoved: true }), {
        replies: ['id-A'],
        balanceOf: () => 0,
      });
      await user.save(removeAccount('id-A'));
      await user.save(removeAccount('id-B', { isMoved: true }), {
        replies: ['id-C'],
        balanceOf: () => 17000,
      });
      expectOnPlan();
      await user.save(removeAccount('id-C'));
      await user.comeBackOn('2029-05-11');
      await user.checkIn();
      expectOnPlan();
    },
  );

  test('an account that leaves takes none of the standing with it', async () => {
    const user = await known({ accounts: [makeAccount(), cash] });
    await user.comeBackOn('2027-02-06');
    await user.checkIn({ [cash.id]: 18549 });
    await user.save(removeAccount(cash.id));
    await user.checkIn();
    expect(user.standing().ahead).toBeCloseTo(-1500, -1);
  });

  test('a slip whose month is deleted, and then entered again, leaves nothing behind', async () => {
    const user = await known();
    await user.comeBackOn('2027-02-06');
    await user.checkIn();
    const [february] = user.state().history;
    await user.comeBackOn('2027-03-06');
    await user.checkIn({ [FUND]: 150160 });
    await user.save(removeEntry('2027-03-06'));
    await user.checkIn({ [FUND]: 105160 });
    expect(user.state().history).toMatchObject([february, { ahead: expect.closeTo(0, -0.5) }]);
  });

  test('an experiment on another day than a check-in’s leaves its entry alone', async () => {
    const user = await known();
    await user.checkIn();
    await user.comeBackOn('2027-01-31');
    await user.save(lever('returnPct', 10));
    expect(user.state().history).toMatchObject([{ day: TODAY, fiDate: DATE }]);
  });

  test('the 31st and the 1st are a day apart', async () => {
    const user = await known({ account: { updatedAt: '2026-12-31T18:00:00.000Z' } });
    await user.comeBackOn('2027-01-01');
    await user.checkIn({ [FUND]: 100000 });
    expect(user.standing().ahead).toBeCloseTo(-2570 / 30, -2);
  });

  test('“Measure from today” starts it again', async () => {
    const user = await known();
    await user.comeBackOn('2027-04-06');
    await user.checkIn({ [FUND]: 80000 }, CHANGED);
    await user.save(measureFromToday());
    await user.comeBackOn('2027-05-06');
    // 80,000 × 1.07 ^ (1 / 12) + 2,000 × 1.03 ^ (4 / 12)
    await user.checkIn({ [FUND]: 82472 });
    expect(user.standing().ahead).toBeCloseTo(0, 0);
  });

  test('within half a percent of the total is on plan', () => {
    expect([500, -500, 501].map((ahead) => aheadBy({ ahead, total: 100000 }))).toEqual([0, 0, 501]);
  });
});

describe('kept plans', () => {
  const pension = makeEvent();
  const claiming = {
    events: [pension],
    plans: [makeKept({ name: 'At 67', eventIds: [pension.id] })],
  };
  const at62 = { ...pension, fromAge: 62 };

  test.each([
    ['a change', putEvent(at62), 'Only in this one', [at62], [pension]],
    ['a change', putEvent(at62), 'In every plan', [at62], [at62]],
    ['a deletion', removeEvent(pension.id), 'Only in this one', [], [pension]],
    ['a deletion', removeEvent(pension.id), 'In every plan', [], []],
  ])('%s of an event asks which plans it is for (%#)', async (_, edit, reply, present, kept) => {
    const user = await known(claiming);
    await user.save(edit, { replies: [reply] });
    expect([user.date(), user.keptDate('plan-At 67')].map(monthOf)).toEqual(
      [present, kept].map((events) => modelMonth({ events })),
    );
  });

  test('a loan counts in every plan, and ends in every plan', async () => {
    const assumptions = { retirementSpending: 30000 };
    const user = await known({ plans: [makeKept({ assumptions })] });
    await user.save(putEvent(mortgage), { replies: ['No, add it back'] });
    expect(titles(user)).toEqual([
      'Does your retirement spending of $30,000 in “Careful” include “Mortgage”?',
    ]);
    await user.comeBackOn('2029-01-06');
    await user.checkIn();
    expect(user.state().plans[0].assumptions.retirementSpending).toBe(31827);
    const wanted = modelMonth({ events: [mortgage], assumptions: { retirementSpending: 42000 } });
    expect(monthOf(user.keptDate('plan-Careful'))).toBe(wanted);
  });

  test('a cut takes effect only in the plans that count it', async () => {
    const user = await known({
      events: [monthly('Cut', 'spendLess', 500, 31)],
      plans: [makeKept()],
    });
    await user.comeBackOn('2028-02-06');
    expect(user.plan().profile.annualSpending).toBe(34000);
    expect(user.state().plans[0]).toMatchObject({
      assumptions: { retirementSpending: 40000 },
      eventIds: [],
    });
  });

  test('a plan whose purchase went by while another was lived cannot be used until it has a new date', async () => {
    const house = oneOff('purchase', 90000, 30.5);
    const user = await known({ plans: [makeKept({ name: 'Rent' })] });
    await user.save(putEvent(house), { replies: ['Only in this one'] });
    await user.save(keepPlan('buy', 'Buy'));
    await user.save(adoptPlan('plan-Rent'));
    await user.comeBackOn('2028-01-06');
    expect(await user.trySave(adoptPlan('buy'))).toBe(null);
    expect(tellProblem).toHaveBeenLastCalledWith('Not saved', expect.stringContaining('new date'));
    await user.save(putEvent({ ...user.plan().events[0], fromAge: 32 }));
    await user.save(adoptPlan('buy'));
    expect(monthOf(user.date())).toBe(modelMonth({ events: [{ ...house, fromAge: 32 }] }));
  });
});
