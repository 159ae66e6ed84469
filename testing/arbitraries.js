// Seeded fast-check generators that cover the whole valid range.
import * as fc from 'fast-check';
import { makePlan } from './plans';

export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 20270106, numRuns });

const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

/** Everyday sizes, and everything up to the limit. */
export const amounts = (everyday, min = 0) =>
  fc.oneof(
    { weight: 6, arbitrary: hundredths(min, everyday) },
    { weight: 1, arbitrary: fc.maxSafeNat().map((cents) => Math.max(min, (cents % 1e12) / 100)) },
    { weight: 1, arbitrary: fc.constantFrom(min, 1e10) },
  );

const days = (from, to) =>
  fc
    .date({ min: new Date(from), max: new Date(to), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));

export const plans = fc
  .record({
    today: days('2027-01-01', '2028-12-31'),
    profile: fc.record({
      birthDate: days('1938-01-01', '2011-01-01'),
      annualSpending: amounts(150000, 0.01),
      extraMonthlySaving: fc.oneof(fc.constant(0), amounts(2000)),
    }),
    accounts: fc.array(
      fc.record({ balance: amounts(400000), monthlyContribution: amounts(2500) }),
      {
        maxLength: 3,
      },
    ),
    assumptions: fc.record({
      nominalReturnPct: hundredths(-5, 15),
      inflationPct: fc.oneof(hundredths(0, 5), hundredths(0, 15)),
      withdrawalRatePct: hundredths(2, 10),
      retirementSpending: fc.option(amounts(150000, 0.01), { freq: 2 }),
      coastAge: fc.integer({ min: 17, max: 90 }),
    }),
  })
  .map(makePlan);
