import * as fc from 'fast-check';
import { holds, lives } from '../../testing/arbitraries';
import { lifeNamed } from '../../testing/lives';
import { makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { project } from './project';
import { targetBasisOf, targetParts } from './targetParts';

const partsOf = (plan) => targetParts(project(plan));
const namedAmounts = (plan) =>
  partsOf(plan).map(({ kind, event, amount }) => [event?.name ?? kind, amount]);

// At 58 one can stop today, and 67 is 108 of the 300 weighed months away.
const at58 = (parts) =>
  makePlan({ profile: { birthDate: '1969-01-06' }, account: { balance: 5e6 }, ...parts });

test('with nothing added, spending is the only part', () => {
  expect(namedAmounts(makePlan())).toEqual([['spending', 1000000]]);
});

test('tax is on what events leave to be drawn', () => {
  const events = [
    makeEvent({ name: 'Boat', kind: 'purchase', amount: 40000, per: null, fromAge: 60 }),
    makeEvent(),
    makeEvent({ name: 'Off', isCounted: false }),
    makeEvent({ name: 'Raise', kind: 'saveMore', fromAge: null }),
    makeEvent({ name: 'Over', fromAge: 40, untilAge: 50 }),
  ];
  expect(namedAmounts(at58({ events, assumptions: { retirementTaxPct: 20 } }))).toEqual([
    ['spending', 1000000],
    ['State pension', -320000],
    ['Boat', 40000],
    ['tax', 720000 / 4],
  ]);
});

test('a pension above spending leaves the nine years before it to pay for', () => {
  expect(namedAmounts(at58({ events: [makeEvent({ amount: 90000 })] }))).toEqual([
    ['spending', 1000000],
    ['State pension', -16 * 90000],
    ['unused', 16 * 50000],
  ]);
});

test('at 4%, 150 months count in full, and each later year 7.7% less', () => {
  expect(targetBasisOf(project(makePlan()))).toMatchObject({
    weighting: 'early',
    fullMonths: 150,
    yearlyDropPct: expect.closeTo(7.66, 2),
  });
});

test('pay that ends is weighed at the withdrawal rate', () => {
  expect(targetBasisOf(project(lifeNamed('39').input))).toMatchObject({
    weighting: 'atRate',
    lock: null,
  });
});

test('a lock that raises the target is a part of it', () => {
  const projection = project(lifeNamed('34, the same').input);
  const { bridge, locked, month } = targetBasisOf(projection).lock;
  // Born in June 1992, so 59 and a half in December 2051.
  expect([Math.ceil(bridge + locked), month]).toEqual([1781252, 299]);
  expect(targetParts(projection).at(-1).kind).toBe('locked');
});

test("the parts add up to the model's target, with tax only where there is some", () => {
  holds(
    fc.property(lives, (plan) => {
      const parts = partsOf(plan);
      const total = parts.reduce((sum, { amount }) => sum + amount, 0);
      expect(total).toBe(Math.ceil(reference(plan).fiNumber - 0.005) || 0);
      // Tax is what the events leave unexplained, so a wrong event would show up as tax.
      const amountOf = (name) => parts.find(({ kind }) => kind === name)?.amount ?? 0;
      if (plan.assumptions.retirementTaxPct === 0) expect(amountOf('tax')).toBe(0);
      expect(
        Math.min(amountOf('tax'), amountOf('unused'), amountOf('locked')),
      ).toBeGreaterThanOrEqual(0);
    }),
    100,
  );
});
