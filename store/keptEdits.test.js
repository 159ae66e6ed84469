// Kept plans in the store, and over the years. Dates are from `testing/cases/lives.json` or the reference.
import { returningUser } from '@/testing/returningUser';
import { isInUse, monthsBetween } from '@/engine';
import { backupText, readBackup } from '@/store/document/backup';
import {
  inOneEdit,
  putEvent,
  removeEvent,
  setAssumptions,
  setEventCounted,
  setProfile,
} from '@/store/edits';
import { partsOf } from '@/store/plan';
import { makeEvent, makeKept, makeSaved, NOW, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { launchStore } from '@/testing/stores';
import { adoptPlan, keepPlan, removePlan, renamePlan, setCountedIn } from './keptEdits';

const PENSION = makeEvent();
const loanUntil = (fromAge) =>
  makeEvent({ name: 'Loan', kind: 'paymentEnds', amount: 500, per: 'month', fromAge });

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
      setEventCounted(PENSION.id, false),
    ),
  );
  expect([user.date(), user.keptDate('a')]).toEqual(['2048-03-01', '2043-06-01']);
  await user.save(adoptPlan('a'));
  expect(user.date()).toBe('2043-06-01');
  expect(user.plan().assumptions).toEqual(saved.assumptions);
});

test('an event for one plan is off in a kept plan until switched on, and a deleted one leaves it', async () => {
  const user = await returningUser(makeSaved());
  await user.save(keepPlan('a', 'Before'));
  await user.save(putEvent(PENSION), { replies: ['Only in this one'] });
  expect([user.date(), user.keptDate('a')]).toEqual(['2045-07-01', '2048-03-01']);
  await user.save(setCountedIn('a', PENSION.id, true));
  expect(user.keptDate('a')).toBe('2045-07-01');
  await user.save(removeEvent(PENSION.id), { replies: ['In every plan'] });
  await user.comeBackOn(TODAY);
  expect(user.keptDate('a')).toBe('2048-03-01');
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
  async function amountsAfter(parts, prices) {
    const user = await returningUser(makeSaved({ plans: [kept], ...parts }));
    await user.comeBackOn('2028-01-06');
    await user.checkIn(undefined, { prices });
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
  test('a loan that has ended leaves its spending, and is not added to its extra saving', async () =>
    expect(await amountsAfter({ events: [loanUntil(30.5)] })).toEqual([24720, 1030]));

  test('one that follows current spending goes on following it after a loan', async () => {
    const parts = { plans: [makeKept()], events: [loanUntil(30.5)] };
    expect(await amountsAfter(parts)).toEqual([null, 0]);
  });
});

test('years after the last check-in, Use asks nothing and gives the date that was shown', async () => {
  const kept = makeKept({ assumptions: { retirementSpending: 36000 } });
  const saved = makeSaved({ plans: [kept], events: [] });
  const user = await returningUser(saved);
  await user.comeBackOn('2031-05-20');
  const shown = user.keptDate(kept.id);
  await user.save(adoptPlan(kept.id));
  expect([user.asked, user.date()]).toEqual([[], shown]);
  expect(monthsBetween(TODAY, shown)).toBe(referenceMonth(saved, kept));
  // 36,000 × 1.03 ^ (52 / 12), from the month in which it was kept and not that of its use.
  await user.checkIn();
  expect(user.plan().assumptions.retirementSpending).toBe(40920);
  expect(isInUse(user.state().plans[0], user.plan())).toBe(true);
});
