// Seeded fast-check generators that cover the whole valid range.
import * as fc from 'fast-check';
import { makeAccount, makePlan, makeKept, makeSaved, TODAY } from './plans';

export const holds = (property, numRuns = 300) =>
  fc.assert(property, { seed: 20270106, numRuns, endOnFailure: true });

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

const seldom = (arbitrary) => fc.oneof(fc.constant(null), fc.constant(null), arbitrary);

const ages = fc.oneof(fc.integer({ min: 16, max: 100 }), hundredths(16, 100));

const recurring = (kinds, fields) =>
  fc
    .record({
      kind: fc.constantFrom(...kinds),
      size: fc.integer({ min: 0, max: 5000 }),
      per: fc.constantFrom('month', 'year'),
      fromAge: fc.option(ages, { freq: 4 }),
      untilAge: fc.option(ages, { freq: 2 }),
      risesWithInflation: fc.constant(true),
      ...fields,
    })
    .map(({ size, fromAge, untilAge, ...event }) => ({
      ...event,
      amount: size * (event.per === 'year' ? 12.5 : 1),
      fromAge,
      untilAge: typeof fromAge === 'number' && untilAge <= fromAge ? null : untilAge,
    }));

const EVENT_SHAPES = {
  regular: (kinds) =>
    recurring(kinds, {
      fromAge: fc.oneof(ages, ages, fc.constantFrom(null, 'stop')),
      risesWithInflation: fc.boolean(),
      isPartners: fc.boolean(),
    }),
  term: (kinds) =>
    recurring(kinds, {
      fromAge: fc.constant('stop'),
      untilAge: fc.constant(null),
      forYears: fc.oneof(fc.integer({ min: 1, max: 10 }), hundredths(0.25, 60)),
      risesWithInflation: fc.boolean(),
    }),
  once: (kinds) =>
    fc.record({
      kind: fc.constantFrom(...kinds),
      amount: hundredths(0, 600000),
      per: fc.constant(null),
      fromAge: ages,
      untilAge: fc.constant(null),
      risesWithInflation: fc.constant(true),
    }),
};

const asEvent = (event) => ({ id: 'event', name: 'Event', isCounted: true, ...event });

const eventsOf = (regular, saving, once, ...more) =>
  fc
    .oneof(
      EVENT_SHAPES.regular([regular]),
      EVENT_SHAPES.term([regular]),
      recurring([saving]),
      EVENT_SHAPES.once([once]),
      ...more,
    )
    .map(asEvent);

export const moneyIn = eventsOf(
  'income',
  'saveMore',
  'windfall',
  recurring(['paymentEnds'], { fromAge: ages, untilAge: fc.constant(null) }),
  recurring(['spendLess'], { fromAge: ages }),
);
export const moneyOut = eventsOf('cost', 'saveLess', 'purchase');

/** These can move the date either way, since a break also pauses saving less, and a loan's payment shrinks. */
const mixedBlessings = fc
  .oneof(
    recurring(['paymentEnds'], {
      fromAge: ages,
      untilAge: fc.constant(null),
      risesWithInflation: fc.constant(false),
    }),
    recurring(['careerBreak'], { fromAge: ages }).map((event) => ({
      ...event,
      untilAge: event.untilAge && Math.min(100, event.fromAge + 1.5),
    })),
  )
  .map(asEvent);

export const events = fc.oneof(moneyIn, moneyIn, moneyOut, moneyOut, mixedBlessings);

/** Plans of everyday size with all that the model lets a plan add. */
export const lives = fc
  .record({
    profile: fc.record({
      birthDate: days('1950-01-01', '2011-01-01'),
      partnerBirthDate: fc.option(days('1950-01-01', '2011-01-01'), { freq: 2 }),
      annualSpending: hundredths(10000, 90000),
      extraMonthlySaving: fc.constantFrom(0, 0, 150),
    }),
    accounts: fc.array(
      fc.record({
        balance: hundredths(0, 400000),
        monthlyContribution: fc.oneof(fc.constant(0), hundredths(0, 2000)),
        isCash: fc.constantFrom(false, false, true),
        returnPct: seldom(hundredths(-5, 15)),
        keepUpTo: seldom(hundredths(0, 300000)),
        paidIn: seldom(hundredths(0, 300000)),
        taxedPct: fc.constantFrom(100, 100, 50, 0),
        lockedUntilAge: fc.option(ages, { freq: 2 }),
        opensYearsAfterStop: fc.option(fc.integer({ min: 0, max: 10 }), { freq: 2 }),
        isPartners: fc.boolean(),
      }),
      { maxLength: 4 },
    ),
    assumptions: fc.record({
      nominalReturnPct: fc.oneof(hundredths(4, 9), hundredths(-5, 15)),
      inflationPct: hundredths(0, 6),
      withdrawalRatePct: hundredths(2, 10),
      coastAge: fc.integer({ min: 17, max: 90 }),
      savingGrowthPct: fc.oneof(fc.constant(0), hundredths(0, 10)),
      retirementTaxPct: fc.oneof(fc.constant(0), hundredths(0, 50)),
      stockSharePct: fc.integer({ min: 0, max: 100 }),
      feePct: fc.oneof(fc.constant(0), hundredths(0, 3)),
      crashCutPct: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 50 })),
    }),
    events: fc.array(events, { maxLength: 6 }),
  })
  .map(({ events: list, ...parts }) => ({
    ...makePlan(parts),
    events: list.map((event, index) => ({ ...event, id: `event-${index}` })),
  }));

const names = fc
  .oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.constantFrom('<b>קרן</b> 💰', '"},\\', '=1+1', '007', 'null', '\ufeffa\r\nb', '\ud83d'),
  )
  .filter((name) => name.trim() !== '');
const pastDays = days('1990-01-01', '2027-01-01');

/** What storage can hold, by key: a life with any names, and with milestones, history and a kept plan. */
export const savedPlans = fc
  .record({
    life: lives,
    name: names,
    milestones: fc.uniqueArray(
      fc.record(
        {
          kind: fc.constantFrom('coast', 'halfway', 'full'),
          firstReachedAt: pastDays,
          isProvisional: fc.constant(true),
        },
        { requiredKeys: ['kind', 'firstReachedAt'], noNullPrototype: true },
      ),
      { selector: ({ kind }) => kind },
    ),
    history: fc.uniqueArray(
      fc.record({
        day: pastDays,
        total: amounts(2000000),
        fiNumber: fc.double({ min: 0, max: 1e12, noNaN: true }),
        fiDate: fc.option(days('2027-01-01', '2110-01-01')),
      }),
      { selector: ({ day }) => day.slice(0, 7) },
    ),
  })
  .map(({ life, name, milestones, history }) =>
    makeSaved({
      ...life,
      accounts: life.accounts.map((one, index) => makeAccount({ ...one, id: `${index}`, name })),
      events: life.events.map((event) => ({ ...event, name, pricedOn: TODAY })),
      milestones,
      plans: [makeKept({ name, assumptions: life.assumptions })],
      history: [...history].sort((a, b) => a.day.localeCompare(b.day)),
    }),
  );
