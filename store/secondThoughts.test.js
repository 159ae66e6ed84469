// The books after a change of mind, or of a figure that was wrong. Each starts on the spec's known scenario.
import { returningUser } from '@/testing/returningUser';
import { aheadBy, balanceAt } from '@/engine';
import { makeAccount, makeEvent, makeSaved, TODAY } from '@/testing/plans';
import {
  putAccount,
  putEvent,
  removeAccount,
  removeEvent,
  setEventCounted,
  setLever,
  setProfile,
} from './edits';

const FUND = 'id-first';
const known = (parts) => returningUser(makeSaved(parts));
/** With no return and no inflation, every figure is a plain sum. */
const flat = (parts) => known({ ...parts, assumptions: { nominalReturnPct: 0, inflationPct: 0 } });
const cash = makeAccount({ name: 'Cash', isCash: true, balance: 20000, monthlyContribution: 0 });
const inFebruary = (amount) => makeEvent({ kind: 'purchase', amount, per: null, fromAge: 30.08 });
const total = (user) => Math.round(balanceAt(user.projection(), 0));
const [stop, resume] = [TODAY, null].map((stoppedOn) => setProfile({ stoppedOn }));

test('a first retirement spending from the dial is in the prices of current spending', async () => {
  const user = await known();
  await user.comeBackOn('2033-01-06');
  await user.checkIn();
  await user.save(setLever({ mode: 'spending', value: 47000 }));
  await user.comeBackOn('2034-01-06');
  await user.checkIn();
  expect(user.plan().assumptions.retirementSpending).toBe(47000 * 1.03);
});

describe('a loan or a cut that a change puts in the past', () => {
  const loan = makeEvent({ name: 'Loan', kind: 'paymentEnds', amount: 12000, fromAge: 45 });
  const cut = makeEvent({ name: 'Cut', kind: 'spendLess', amount: 6000, fromAge: 52 });
  const born = (year) => setProfile({ birthDate: `${year}-01-06` });

  test.each([
    ['a slip in its age', putEvent({ ...cut, fromAge: 25 }), putEvent(cut)],
    ['a slip in the birth date', born(1979), born(1997)],
    ['trying one from now', putEvent({ ...cut, id: 'new', fromAge: 30 }), removeEvent('new')],
  ])('leaves nothing behind after %s is undone', async (_, change, undo) => {
    const user = await known({ events: [loan, cut] });
    await user.save(change);
    await user.comeBackOn('2027-01-20');
    await user.save(undo);
    expect(user.plan()).toMatchObject({ profile: { annualSpending: 40000 }, events: [loan, cut] });
  });

  test('lowers spending next month, and the date does not move', async () => {
    const user = await known();
    await user.save(putEvent({ ...cut, fromAge: 30 }));
    const date = user.date();
    await user.comeBackOn('2027-02-01');
    expect([user.plan().profile.annualSpending, user.date()]).toEqual([34000, date]);
  });
});

describe('a purchase whose month has come', () => {
  const purchase = inFebruary(10000);

  test('and that is moved to a later one is undone once by “Not yet”', async () => {
    const user = await flat({ events: [purchase] });
    await user.comeBackOn('2027-02-06');
    await user.save(putEvent({ ...purchase, fromAge: 30.25 }));
    await user.comeBackOn('2027-04-06');
    expect(total(user)).toBe(96000);
    await user.checkIn({ [FUND]: 106000 }, { notYet: [purchase.id] });
    expect(user.standing().ahead).toBe(0);
  });

  test('follows its switch, and a corrected birth date', async () => {
    const user = await flat({ events: [purchase] });
    await user.comeBackOn('2027-02-06');
    for (const [edit, wanted] of [
      [setEventCounted(purchase.id, false), 102000],
      [setEventCounted(purchase.id, true), 92000],
      [setProfile({ birthDate: '1998-01-06' }), 102000],
      [setProfile({ birthDate: '1997-01-06' }), 92000],
    ]) {
      await user.save(edit);
      expect(total(user)).toBe(wanted);
    }
  });

  test('and that is made large needs every open balance', async () => {
    const user = await flat({ accounts: [makeAccount(), cash], events: [inFebruary(1000)] });
    await user.comeBackOn('2027-02-06');
    await user.save(putEvent(purchase));
    await user.checkIn({ [cash.id]: 20000 }, { balanceOf: () => 92000 });
    expect([total(user), user.standing().ahead]).toEqual([112000, 0]);
  });

  test('and that is made larger than the cash that paid takes the rest from the fund', async () => {
    const user = await flat({ accounts: [makeAccount(), cash], events: [purchase] });
    await user.comeBackOn('2027-02-06');
    await user.save(putEvent(inFebruary(50000)));
    await user.checkIn({ [cash.id]: 0, [FUND]: 72000 });
    expect([total(user), user.standing().ahead]).toEqual([72000, 0]);
  });

  test.each([
    [0, -48000],
    [30000, 30000],
  ])('and that left a shortfall: a balance of %d makes a total of %d', async (balance, wanted) => {
    const user = await flat({ events: [inFebruary(150000)] });
    await user.comeBackOn('2027-02-06');
    await user.checkIn({ [FUND]: balance });
    expect([total(user), user.standing().ahead]).toEqual([wanted, wanted + 48000]);
  });
});

describe('stopping', () => {
  test('and taking it back keeps a paid-in sum that was typed in between', async () => {
    const user = await flat({ account: { lockedUntilAge: 59.5, paidIn: 3000 } });
    await user.save(stop);
    await user.editAccount(0, { paidIn: 30000 });
    await user.save(resume);
    await user.checkIn();
    expect(user.plan().accounts[0].paidIn).toBe(30000);
  });

  test('and taking it back keeps an account that took the place of the last one', async () => {
    const user = await flat();
    for (const edit of [stop, removeAccount(FUND), putAccount(cash), resume]) await user.save(edit);
    expect(user.expected(cash.id)).toBe(20000);
  });

  test('as of a past check-in counts from that check-in’s day of the month', async () => {
    const user = await flat({ profile: { annualSpending: 36000 } });
    await user.comeBackOn('2027-02-26');
    await user.checkIn({ [FUND]: 103000 });
    await user.comeBackOn('2027-04-26');
    await user.save(setProfile({ stoppedOn: '2027-02-26' }));
    await user.checkIn({ [FUND]: 97000 });
    expect(aheadBy(user.standing())).toBe(0);
  });
});
