import { timelineOf } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { makeEvent, makePlan, TODAY } from '@/testing/plans';
import { eventRules } from './eventForm';

const format = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });
const timeline = timelineOf(makePlan().profile, TODAY);
const rulesOf = (kind, ageMonths = 360) =>
  eventRules(format, { kind }, null, { timeline: { ...timeline, ageMonths }, plan: makePlan() });

test.each([
  ['income', 'Amount, after tax'],
  ['windfall', 'Amount, after tax'],
  ['paymentEnds', 'Amount you pay'],
  ['purchase', 'Amount'],
  ['cost', 'Amount'],
  ['saveMore', 'Amount'],
  ['saveLess', 'Amount'],
])('tax is mentioned only for money that comes in: %s', (kind, label) => {
  expect(rulesOf(kind).amount.label).toBe(label);
});

test.each([
  [0, 30.5, 'July 2027'],
  [5, 30.5, 'July 2027'],
  [6, 30.75, 'October 2027'],
  [9, 30.83, 'November 2027'],
  [10, 30.92, 'December 2027'],
  [11, 31, 'January 2028'],
])('at 30 y %i m, a refused age suggests %d, which is accepted', (months, fromAge, month) => {
  const { check } = rulesOf('purchase', 360 + months).fromAge;
  expect(check({ fromAge: 30 })).toContain(`such as ${fromAge} for ${month}.`);
  expect(check({ fromAge })).toBeNull();
});

test('loans that are too much already can be lowered or left, and not raised', () => {
  const loan = (name) => makeEvent({ name, kind: 'paymentEnds', amount: 2000, per: 'month' });
  const plan = makePlan({ events: [loan('Home'), loan('Flat')] });
  const { check } = eventRules(format, plan.events[1], null, { timeline, plan }).amount;
  expect([1900, 2000].map((amount) => check({ amount }))).toEqual([null, null]);
  expect(check({ amount: 2100 })).toMatch(/“Home” and “Flat” come to \$49,200 a year/);
});
