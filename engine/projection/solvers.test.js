import * as fc from 'fast-check';
import { holds, lives, plans } from '../../testing/arbitraries';
import { makePlan } from '../../testing/plans';
import { project } from './project';
import { goalAgeLimit, solveForAge } from './solvers';

test.each([
  [45, { extraMonthly: 1395, spending: 26477, returnPct: 11.32 }],
  [55, { extraMonthly: 0, spending: 50422, returnPct: 5.48 }],
])('the known scenario at %d', (age, expected) => {
  expect(solveForAge(makePlan(), age)).toEqual(expected);
});

test('the extra saving takes the place of any already applied', () => {
  const plan = makePlan({ profile: { extraMonthlySaving: 400 } });
  expect(solveForAge(plan, 45).extraMonthly).toBe(1395);
});

test('with nothing saved, only saving can do it', () => {
  const plan = makePlan({ accounts: [], assumptions: { nominalReturnPct: 3 } });
  // 1,000,000 over 120 months with no real growth.
  expect(solveForAge(plan, 40)).toEqual({ extraMonthly: 8334, spending: null, returnPct: null });
});

const LEVERS = {
  extraMonthly: { best: 1e10, worst: 0, worsen: (value) => value - 1 },
  spending: { best: 1, worst: 1e10, worsen: (value) => value + 1 },
  returnPct: { best: 15, worst: -5, worsen: (value) => Math.round(value * 100 - 1) / 100 },
};

test.each(Object.keys(LEVERS))(
  'the solved %s reaches the age, and one unit worse does not',
  (mode) => {
    const { best, worst, worsen } = LEVERS[mode];
    holds(
      fc.property(fc.oneof(plans, lives), fc.nat(), (plan, pick) => {
        const { min, max } = goalAgeLimit(plan.profile, plan.startDay);
        const age = min + (pick % (max - min + 1));
        const reaches = (value) =>
          (project({ ...plan, dial: { mode, value } }).fiAge ?? 999) <= age;
        const solved = solveForAge(plan, age)[mode];
        expect(reaches(solved ?? best)).toBe(solved !== null);
        if (solved !== null && solved !== worst) expect(reaches(worsen(solved))).toBe(false);
      }),
    );
  },
);
