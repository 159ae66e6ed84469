// Seeded people of 30 whose plans use every kind of event and account, and the visits that they make.
import * as fc from 'fast-check';
import { makeAccount, makeEvent, makeKept, makeSaved } from './plans';

const between = (min, max) => fc.integer({ min, max });
const ageFrom = (min, max) => between(min * 4, max * 4).map((quarters) => quarters / 4);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });

const eventOf = (kind, per, fields) =>
  fc.record({ fromAge: ageFrom(31, 45), ...fields }).map(({ years = null, ...event }) => ({
    ...event,
    kind,
    per,
    untilAge: years && event.fromAge + years,
  }));

const events = fc.oneof(
  eventOf('income', 'year', {
    amount: between(3000, 15000),
    fromAge: ageFrom(35, 68),
    risesWithInflation: fc.boolean(),
  }),
  eventOf('income', 'year', {
    amount: between(3000, 15000),
    fromAge: fc.constant('stop'),
    forYears: between(1, 5),
  }),
  eventOf('cost', 'year', {
    amount: between(1000, 9000),
    years: maybe(between(1, 6)),
    risesWithInflation: fc.boolean(),
  }),
  eventOf('paymentEnds', 'month', { amount: between(200, 600), risesWithInflation: fc.boolean() }),
  eventOf('spendLess', 'year', { amount: between(1000, 6000), years: maybe(between(1, 6)) }),
  eventOf('saveMore', 'month', { amount: between(100, 600), years: maybe(between(1, 5)) }),
  eventOf('saveLess', 'month', { amount: between(100, 250), years: maybe(between(1, 3)) }),
  eventOf('careerBreak', 'month', { amount: between(0, 1500), years: between(1, 2) }),
  eventOf('purchase', null, { amount: between(5000, 60000) }),
  eventOf('windfall', null, { amount: between(5000, 50000) }),
);

const accountOf = (balance, monthlyContribution) =>
  fc
    .tuple(
      fc.record({ balance, monthlyContribution, taxedPct: fc.constantFrom(0, 50, 100) }),
      fc.constantFrom(
        {},
        {},
        { isCash: true },
        { isCash: true, keepUpTo: 70000 },
        { returnPct: 5 },
        { lockedUntilAge: 40 },
        { lockedUntilAge: 59.5, paidIn: 20000 },
        { lockedUntilAge: 59.5, opensYearsAfterStop: 5 },
      ),
    )
    .map(([amounts, settings]) => ({ ...amounts, ...settings }));

export const people = fc
  .record({
    profile: fc.record({
      annualSpending: between(36000, 60000),
      extraMonthlySaving: fc.constantFrom(0, 300),
    }),
    assumptions: fc.record({
      nominalReturnPct: between(6, 8),
      inflationPct: between(1, 4),
      savingGrowthPct: fc.constantFrom(0, 0, 2, 5),
      retirementTaxPct: fc.constantFrom(0, 15),
    }),
    first: accountOf(between(80000, 250000), between(1000, 2000)),
    others: fc.array(accountOf(between(0, 60000), between(0, 600)), { maxLength: 3 }),
    list: fc.array(fc.tuple(events, fc.boolean()), { maxLength: 4, size: 'max' }),
    keptSpending: maybe(between(36000, 50000)),
  })
  .map(({ first, others, list, keptSpending, ...parts }) => {
    const made = list.map(([fields], at) => makeEvent({ ...fields, name: `${at}` }));
    // A kept plan can hold its date only if it saves as the plan that is lived does.
    const kept = makeKept({
      assumptions: {
        ...parts.assumptions,
        withdrawalRatePct: 3.5,
        retirementSpending: keptSpending,
      },
      extraMonthlySaving: parts.profile.extraMonthlySaving,
      eventIds: made
        .filter(({ fromAge }, at) => fromAge !== 'stop' || list[at][1])
        .map(({ id }) => id),
    });
    const accounts = [first, ...others].map((fields, at) =>
      makeAccount({ ...fields, name: `${at}` }),
    );
    return makeSaved({ ...parts, accounts, events: made, plans: [kept] });
  });

/** Up to twenty years of visits: each one's `month` index, its `day`, and the places of the accounts that it `picks`. */
export const visitsOn = (daysOfMonth) =>
  fc
    .array(
      fc.record({
        months: fc.oneof(between(1, 3), between(1, 30)),
        dayOfMonth: daysOfMonth,
        picks: fc.uniqueArray(between(0, 3), { minLength: 1 }),
        isByForm: fc.boolean(),
        zone: fc.constantFrom('America/Los_Angeles', 'Europe/Berlin', 'Asia/Tokyo'),
      }),
      { minLength: 24, maxLength: 24 },
    )
    .map((visits) => {
      let month = 0;
      return visits
        .map(({ months, dayOfMonth, ...visit }) => {
          month += months;
          const length = new Date(Date.UTC(2027, month + 1, 0)).getUTCDate();
          const day = new Date(Date.UTC(2027, month, Math.min(length, dayOfMonth)))
            .toISOString()
            .slice(0, 10);
          return { ...visit, month, day };
        })
        .filter((visit) => visit.month <= 240);
    });
