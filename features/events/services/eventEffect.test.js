import { project, startingPlanOf } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { savedFrom } from '@/store/plan';
import { makeAccount, makeEvent, makeSaved, TODAY } from '@/testing/plans';
import { draftNote, effectOf } from './eventEffect';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });
const makePlan = (parts, today = TODAY) => ({ ...savedFrom(makeSaved(parts), today).plan, today });
const once = (kind, amount, fromAge, name = kind) =>
  makeEvent({ name, kind, amount, per: null, fromAge });
const pause = (fromAge, untilAge) =>
  makeEvent({ name: 'Break', kind: 'careerBreak', amount: 0, fromAge, untilAge });

const LOCKED = [
  makeAccount({ name: 'Locked', balance: 2000000, lockedUntilAge: 57 }),
  makeAccount({ balance: 0 }),
];

// The known scenario stops at 51.
test.each(
  [
    [/^Its amount is zero/, makeEvent({ amount: 0 })],
    [
      /by less than a month/,
      pause(30, 30.08),
      { account: { balance: 600000, monthlyContribution: 1 } },
    ],
    [
      /^It falls in a career break/,
      makeEvent({ kind: 'saveMore', fromAge: 31, untilAge: 32 }),
      { events: [pause(31, 33)] },
    ],
    [/^You stop working before it starts/, makeEvent({ kind: 'saveMore', fromAge: 55 })],
    [/^It ends before you stop/, makeEvent({ fromAge: 'stop', untilAge: 45 })],
    [/by less than a month/, once('windfall', 5, 40)],
    [/^You have enough to stop/, makeEvent(), { account: { balance: 2000000 } }],
    [/out of reach/, once('windfall', 5, 40), { account: { balance: 0, monthlyContribution: 0 } }],
    [/after your accounts unlock/, makeEvent(), { accounts: LOCKED }],
    [/^It comes too late/, once('windfall', 5000, 80), { events: [makeEvent({ amount: 60000 })] }],
    [
      /later in your plan covers it/,
      once('purchase', 5000, 80),
      { events: [makeEvent({ amount: 60000 })] },
    ],
  ].map(([reason, event, parts = {}]) => [reason, event, parts]),
)('an event that leaves the date alone says why: %s', (reason, event, parts) => {
  const plan = makePlan({ ...parts, events: [event, ...(parts.events ?? [])] });
  expect(effectOf(event, plan, project(plan), TODAY).note).toMatch(reason);
});

test.each([
  [/^You stop working before it starts/, 100000],
  // 990,000 was due to reach the target in February.
  [/^Your date is due with it or without it/, 990000],
])('old balances do not pass for the effect of an event: %s', (reason, balance) => {
  const event = makeEvent({ kind: 'saveMore', fromAge: 55 });
  const today = '2027-10-06';
  const plan = makePlan({ account: { balance }, events: [event] }, today);
  expect(effectOf(event, plan, project(startingPlanOf(plan, today)), today)).toMatchObject({
    text: 'no change',
    note: expect.stringMatching(reason),
  });
});

test("a younger partner's pension counts, though it starts after the user is 100", () => {
  const event = makeEvent({ fromAge: 95, isPartners: true });
  const plan = makePlan({ profile: { partnerBirthDate: '2007-01-06' }, events: [event] });
  expect(effectOf(event, plan, project(plan), TODAY)).toMatchObject({ tone: 'good', note: null });
});

test('an event that moves the date needs no reason', () => {
  const plan = makePlan({ events: [makeEvent()] });
  expect(effectOf(plan.events[0], plan, project(plan), TODAY)).toMatchObject({
    text: '−2 y 8 m',
    note: null,
    warning: null,
  });
});

describe('under a form, with no real growth and 220,000 saved by 35', () => {
  function noteOn(event, others) {
    const before = makePlan({ assumptions: { nominalReturnPct: 3 }, events: others });
    const plan = { ...before, events: [...others, event] };
    const facts = { saved: project(before), today: TODAY, format };
    return draftNote(event.id, { plan, projection: project(plan) }, facts)?.text;
  }

  test('a second purchase that cannot be paid is the one that is named', () => {
    expect(noteOn(once('purchase', 30000, 36, 'Car'), [once('purchase', 300000, 35)])).toBe(
      '“Car” and 1 more leave your savings short in Jan 2032, by $86,000 in all.',
    );
  });

  test('a purchase that takes the money for a later one names that one', () => {
    expect(
      noteOn(once('purchase', 30000, 31, 'Car'), [once('purchase', 200000, 35, 'House')]),
    ).toBe('“House” leaves your savings short in Jan 2032, by $10,000.');
  });

  test('a shortfall that the event has no part in is left out', () => {
    expect(noteOn(makeEvent(), [once('purchase', 300000, 35)])).toBeUndefined();
  });
});

test.each([
  // 60,000 has to last the 10 years until the lock opens, whatever comes later.
  ['Earlier years set what you can spend', makeEvent()],
  [null, once('windfall', 0.01, 31)],
])('once work has stopped, an event that changes no spending says why: %s', (note, event) => {
  const plan = makePlan({
    profile: { stoppedOn: TODAY },
    accounts: [{ ...LOCKED[0], lockedUntilAge: 40 }, makeAccount({ balance: 60000 })],
    events: [event],
  });
  expect(effectOf(event, plan, project(plan), TODAY, format)).toMatchObject({
    text: 'no change',
    note,
  });
});
