// Kept plans in the store, and over the years. Dates are from `testing/cases/lives.json` or the reference.
import * as fc from 'fast-check';
import { isInUse, monthsBetween } from '@/engine';
import { backupText, readBackup } from '@/store/document/backup';
import { inOneEdit, putEvent, removeEvent, setAssumptions, setProfile } from '@/store/edits';
import { partsOf } from '@/store/plan';
import { previewOf } from '@/store/preview';
import { holds } from '@/testing/arbitraries';
import { makeEvent, makeKept, makeSaved, NOW, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { returningUser } from '@/testing/returningUser';
import { launchStore } from '@/testing/stores';
import { adoptPlan, keepPlan, removePlan, renamePlan, setCountedIn } from './keptEdits';

const PENSION = makeEvent();
const loanUntil = (fromAge) =>
  makeEvent({ name: 'Loan', kind: 'paymentEnds', amount: 500, per: 'month', fromAge });

const dateWith = (user, id) => previewOf(user.state(), adoptPlan(id)).projection.fiDate;

/** The month of stopping under a kept plan, from the day on which it was typed in. */
const referenceMonth = (saved, { assumptions, extraMonthlySaving, eventIds }) =>
  reference({
    ...saved,
    profile: { ...saved.profile, extraMonthlySaving },
    assumptions,
    events: saved.events.filter(({ id }) => eventIds.includes(id)),
    today: TODAY,
  }).indexes.fiMonthIndex;

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick'] }));

test('a kept plan brings back its assumptions, its extra saving and its events', async () => {
  const saved = makeSaved({ events: [PENSION], profile: { extraMonthlySaving: 500 } });
  const user = await returningUser(saved);
  await user.save(keepPlan('a', 'Eager'));
  await user.save(
    inOneEdit(
      setProfile({ extraMonthlySaving: 0 }),
      setAssumptions({ feePct: 1 }),
      putEvent({ ...PENSION, isCounted: false }),
    ),
  );
  expect([user.date(), dateWith(user, 'a')]).toEqual(['2048-03-01', '2043-06-01']);
  await user.save(adoptPlan('a'));
  expect(user.date()).toBe('2043-06-01');
  expect(user.plan().assumptions).toEqual(saved.assumptions);
});

test('a new event is off in a kept plan until switched on, and a deleted one leaves it', async () => {
  const user = await returningUser(makeSaved());
  await user.save(keepPlan('a', 'Before'));
  await user.save(putEvent(PENSION));
  expect([user.date(), dateWith(user, 'a')]).toEqual(['2045-07-01', '2048-03-01']);
  await user.save(setCountedIn('a', PENSION.id, true));
  expect(dateWith(user, 'a')).toBe('2045-07-01');
  await user.save(removeEvent(PENSION.id));
  await user.comeBackOn(TODAY);
  expect(dateWith(user, 'a')).toBe('2048-03-01');
  expect(isInUse(user.state().plans[0], user.plan())).toBe(true);
});

test('plans are renamed, replaced and deleted, go into a backup, and go with Erase', async () => {
  const plans = ['A', 'B', 'C'].map((name) => makeKept({ name, extraMonthlySaving: 5 }));
  const { state, storage } = await launchStore(makeSaved({ plans }));
  expect(await state().save(keepPlan('fourth', 'D'))).toBe(false);
  await state().save(
    inOneEdit(renamePlan('plan-A', 'One'), keepPlan('plan-B', 'Two'), removePlan('plan-C')),
  );
  const expected = [{ ...plans[0], name: 'One' }, makeKept({ name: 'Two', id: 'plan-B' })];
  const { document } = await readBackup(new Blob([backupText(partsOf(state()), TODAY)]), TODAY);
  await state().erase();
  expect([storage.values(), state().plans]).toEqual([{}, []]);
  await state().restore(document);
  expect(storage.values().plans).toEqual(expected);
});

describe('at a check-in a year on', () => {
  const kept = makeKept({
    assumptions: { retirementSpending: 30000, inflationPct: 5 },
    extraMonthlySaving: 1000,
  });
  async function amountsAfter(parts, answers) {
    const user = await returningUser(makeSaved({ plans: [kept], ...parts }));
    await user.comeBackOn('2028-01-06');
    await user.checkIn(answers);
    const [{ assumptions, extraMonthlySaving }] = user.state().plans;
    return [assumptions.retirementSpending, extraMonthlySaving];
  }

  test('its amounts rise with the prices of the plan in use', async () =>
    expect(await amountsAfter()).toEqual([30900, 1030]));

  test('they stay if the user leaves the others', async () =>
    expect(await amountsAfter({}, { keepsUp: false })).toEqual([30000, 1000]));

  test('one that equals the present plan’s takes the same correction', async () => {
    const corrected = { extraMonthlySaving: 1100 };
    const parts = { profile: { extraMonthlySaving: 1000 } };
    expect(await amountsAfter(parts, { corrected })).toEqual([30900, 1100]);
  });

  // The loan is 515 a month by now, or 6,180 a year.
  test('a loan that has ended becomes part of a plan that counts it', async () => {
    const plans = [{ ...kept, eventIds: ['event-Loan'] }];
    expect(await amountsAfter({ plans, events: [loanUntil(30.5)] })).toEqual([24720, 1545]);
  });

  test('a plan that does not count it goes on with the spending that it had', async () => {
    const parts = { plans: [makeKept()], events: [loanUntil(30.5)] };
    expect(await amountsAfter(parts)).toEqual([41200, 0]);
  });

  test('a cost that a kept plan’s extra saving cannot hold stays an event', async () => {
    const cost = makeEvent({ kind: 'cost', amount: 1200, fromAge: 30.5 });
    const plans = [makeKept({ eventIds: [cost.id] })];
    const user = await returningUser(
      makeSaved({ profile: { extraMonthlySaving: 500 }, events: [cost], plans }),
    );
    await user.comeBackOn('2028-01-06');
    expect((await user.checkIn()).lasting).toEqual([]);
    expect(user.plan().events).toMatchObject([{ id: cost.id, amount: 1236 }]);
  });
});

test('years after the last check-in, Use asks nothing and gives the date that was shown', async () => {
  const kept = makeKept({ assumptions: { retirementSpending: 36000 } });
  const saved = makeSaved({ plans: [kept], events: [] });
  const user = await returningUser(saved);
  await user.comeBackOn('2031-05-20');
  const shown = dateWith(user, kept.id);
  expect(await user.save(adoptPlan(kept.id))).toBeNull();
  expect(user.date()).toBe(shown);
  expect(monthsBetween(TODAY, shown)).toBe(referenceMonth(saved, kept));
  // 36,000 × 1.03 ^ (52 / 12), from the month in which it was kept and not that of its use.
  await user.checkIn();
  expect(user.plan().assumptions.retirementSpending).toBe(40920);
  expect(isInUse(user.state().plans[0], user.plan())).toBe(true);
});

test('on plan, each kept plan’s date holds through fifteen years of prices and lasting events', () => {
  const between = (min, max) => fc.integer({ min, max });
  const lastingEvents = fc.array(
    fc.record({
      kind: fc.constantFrom('paymentEnds', 'saveMore', 'saveLess', 'cost'),
      amount: between(50, 300),
      fromAge: between(31, 42),
    }),
    { minLength: 1, maxLength: 3 },
  );
  // The plans differ only after stopping, so that the same statements are on plan for all of them.
  const variants = fc.array(
    fc.record({
      withdrawalRatePct: fc.constantFrom(3, 3.5, 4),
      retirementSpending: fc.option(between(38000, 50000), { freq: 2 }),
    }),
    { minLength: 3, maxLength: 3 },
  );

  async function live(fields, assumptions, extraMonthlySaving, gap) {
    jest.setSystemTime(new Date(NOW));
    const lasting = fields.map((one, at) => makeEvent({ ...one, per: 'month', name: `${at}` }));
    const events = [...lasting, PENSION];
    const plans = assumptions.map((own, at) =>
      makeKept({
        name: `${at}`,
        assumptions: own,
        extraMonthlySaving,
        eventIds: (at === 0 ? events : lasting).map(({ id }) => id),
      }),
    );
    const saved = makeSaved({ profile: { extraMonthlySaving }, events, plans });
    const months = plans.map((kept) => referenceMonth(saved, kept));
    const user = await returningUser(saved);
    for (let month = gap; month <= 180; month += gap) {
      await user.comeBackOn(new Date(Date.UTC(2027, month, 6)).toISOString().slice(0, 10));
      await user.checkIn();
      for (const [at, { id }] of plans.entries()) {
        if (month >= months[at]) continue;
        const drift = monthsBetween(TODAY, dateWith(user, id)) - months[at];
        expect(Math.abs(drift)).toBeLessThanOrEqual(2);
      }
    }
  }

  const extras = fc.constantFrom(0, 400);
  return holds(fc.asyncProperty(lastingEvents, variants, extras, between(4, 26), live), 15);
});
