import { makeEvent } from '@/testing/plans';
import { layOutTimeline } from './timelineLayout';

const layOut = (events) => layOutTimeline(events, { age: 30, stopAge: 51, width: 324 });
const gift = (name, fromAge) => makeEvent({ name, kind: 'windfall', per: null, fromAge });

test('a loan is money out until it ends, and one that has ended is not drawn', () => {
  const loan = (name, fromAge) => makeEvent({ name, kind: 'paymentEnds', fromAge });
  expect(layOut([loan('Mortgage', 45), loan('Car', 29)]).marks).toMatchObject([
    { label: 'Mortgage', isIn: false, from: 30, to: 45 },
  ]);
});

test('events share a lane only if their names do not meet', () => {
  // A year is 6 wide.
  const { marks } = layOut([gift('Inheritance', 35), gift('Bonus', 40), gift('Sale', 60)]);
  expect(marks.map(({ lane }) => lane)).toEqual([0, 1, 0]);
});

test('a long name is cut, and moves in from the edge', () => {
  const [{ label, labelX }] = layOut([gift('W'.repeat(40), 76)]).marks;
  expect(label).toMatch(/^W{5,12}…$/);
  expect(labelX).toBeLessThan(324 - 100);
});

test('events beyond six lanes are counted, and not drawn', () => {
  const { marks, leftOut } = layOut([...'abcdefgh'].map((name) => makeEvent({ name })));
  expect([marks.length, leftOut]).toEqual([6, 2]);
});

test("a partner's ages, and years from stopping, are drawn by the user's age", () => {
  const events = [
    makeEvent({ name: 'Pay', fromAge: 'stop', forYears: 4, isPartners: true }),
    makeEvent({ name: 'Pension', fromAge: 67, isPartners: true }),
  ];
  const { marks } = layOutTimeline(events, { age: 30, stopAge: 51, width: 324, yearsYounger: 3 });
  expect(marks).toMatchObject([
    { from: 51, to: 55 },
    { from: 70, to: 80 },
  ]);
});
