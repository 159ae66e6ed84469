import * as fc from 'fast-check';
import { holds, lives } from '../../testing/arbitraries';
import { makeAccount, makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { lockDelayOf, shortfallOf, worstShortfall } from './obstacles';
import { project } from './project';

test('of two locks, the larger gap is what is missing', () => {
  const accounts = [
    makeAccount({ balance: 50000 }),
    makeAccount({ balance: 10000, lockedUntilAge: 32 }),
    makeAccount({ balance: 2000000, lockedUntilAge: 40 }),
  ];
  // Two years lack 80,000 − 50,000, and ten lack 400,000 − 60,000.
  expect(lockDelayOf(project(makePlan({ accounts })))).toEqual({
    monthIndex: 0,
    date: '2027-01-06',
    missing: expect.closeTo(340000, 4),
    opensIn: 120,
  });
});

test('a cost that outruns saving is short from its first month, and most at its end', () => {
  const plan = makePlan({
    account: { balance: 0 },
    events: [makeEvent({ kind: 'cost', amount: 30000, fromAge: null, untilAge: 32 })],
  });
  expect(shortfallOf(project(plan), plan.events)).toEqual({
    unpaid: plan.events,
    date: '2027-02-01',
    deepens: true,
    isLocked: false,
    missing: expect.closeTo(24 * 500, 4),
  });
});

test('only what the savings cannot cover is unpaid, soonest first', () => {
  const purchase = (name, amount, fromAge, fields) =>
    makeEvent({ name, kind: 'purchase', per: null, amount, fromAge, ...fields });
  // About 180,000 is there at 33, and 24,000 a year cannot fill the hole by 34.
  const events = [
    purchase('Car', 20000, 34),
    purchase('Bike', 1000, 31),
    purchase('House', 300000, 33),
    purchase('Boat', 900000, 33, { isCounted: false }),
    purchase('Roof', 10000, 50),
    makeEvent({ name: 'Gym', kind: 'cost', amount: 600, fromAge: null }),
  ];
  const { unpaid } = shortfallOf(project(makePlan({ events })), events);
  expect(unpaid.map(({ name }) => name)).toEqual(['House', 'Car']);
});

test('a plan whose saving always covers its costs has nothing in its way', () => {
  const plan = makePlan({ events: [makeEvent({ kind: 'cost', amount: 12000, fromAge: 48 })] });
  expect([lockDelayOf(project(plan)), shortfallOf(project(plan))]).toEqual([null, null]);
  expect(worstShortfall(plan)).toBeNull();
});

test('a shortfall agrees with the model worked month by month, and is never above the worst', () => {
  holds(
    fc.property(lives, (plan) => {
      const { months, indexes } = reference(plan);
      const worked = months.slice(0, (indexes.fiMonthIndex ?? Infinity) + 1);
      const { missing = 0, unpaid = [] } = shortfallOf(project(plan), plan.events) ?? {};
      const worst = worstShortfall(plan);
      expect(missing).toBeCloseTo(Math.max(...worked.map(({ shortfall }) => shortfall)), 1);
      expect(worst?.missing ?? 0).toBeGreaterThanOrEqual(missing - 0.01);
      expect(unpaid.length > 0).toBe(missing > 0);
      expect(worst?.unpaid ?? []).toEqual(expect.arrayContaining(unpaid));
    }),
    60,
  );
});

test('a shortfall that deepens for years is deepest in the month before a windfall', () => {
  const plan = makePlan({
    account: { balance: 0 },
    events: [
      makeEvent({ kind: 'cost', amount: 30000, fromAge: null, untilAge: 40 }),
      makeEvent({ kind: 'windfall', amount: 900000, per: null, fromAge: 35 }),
    ],
  });
  expect(shortfallOf(project(plan)).missing).toBeCloseTo(59 * 500, 4);
});
