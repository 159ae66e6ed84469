// Seeded plans at the edges of what can be stored, for tests that must hold on any plan.
import * as fc from 'fast-check';
import { makeAccount, makeEvent, makeKept, makeSaved, manyEntries } from './plans';

const momentIn = (year) => `${year}-01-06T18:00:00.000Z`;
const bornAt = (age) => `${2027 - age}-01-06`;

/** One event of each kind, which starts `years` from now. */
function everyKind(age, years) {
  const at = (more) => Math.min(100, age + years + more);
  const spell = { amount: 6000, fromAge: at(0), untilAge: at(2) };
  const once = { amount: 80000, per: null, fromAge: at(0) };
  return Object.entries({
    income: { fromAge: at(0) },
    cost: spell,
    paymentEnds: { amount: 9000, fromAge: at(0), risesWithInflation: false },
    spendLess: { amount: 5000, fromAge: at(0) },
    saveMore: spell,
    saveLess: spell,
    careerBreak: spell,
    windfall: once,
    purchase: { ...once, amount: 400000 },
  }).map(([kind, fields]) => makeEvent({ name: kind, kind, ...fields }));
}

const EVENTS = [
  () => [makeEvent()],
  (age) => everyKind(age, 3),
  (age) => everyKind(age, -3),
  () => [makeEvent({ name: 'Part-time', fromAge: 'stop', forYears: 5 })],
  () => [],
];

/** What each plan is there for. All that it leaves open is drawn at random. */
const EDGES = {
  reached: { accounts: [{ balance: 2000000 }], events: 0, isStopped: false, age: 50 },
  'reached and stopped': { accounts: [{ balance: 2000000 }], events: 0, isStopped: true },
  never: { accounts: [{ balance: 0, monthlyContribution: 0 }], events: 4, isStopped: false },
  due: { accounts: [{ balance: 990000 }], since: 2026, events: 4, isStopped: false },
  drained: { since: 2019, age: 70, events: 4, isStopped: true },
  'drained by events': { since: 2019, age: 70, events: 2, isStopped: true },
  empty: { accounts: [], events: 4, isStopped: false },
  'events alone': { accounts: [], events: 1 },
  'only cash': { accounts: [{ type: 'cash', isCash: true }] },
  'only locked': {
    accounts: [{ type: 'pretax', lockedUntilAge: 59.5 }],
    age: 30,
    isStopped: false,
  },
  'locked and stopped': { accounts: [{ lockedUntilAge: 59.5 }], age: 50, isStopped: true },
  'aged 16': { age: 16, since: 2027 },
  'aged 101': { age: 101, isStopped: false },
  'aged 101 and stopped': { age: 101, isStopped: true },
  'aged 101 with a young partner': { age: 101, partnerAge: 60, isStopped: true },
  'a far younger partner': { age: 88, partnerAge: 18 },
  'a far older partner': { age: 25, partnerAge: 104 },
  'every event ahead': { events: 1, isStopped: false },
  'every event past': { events: 2, since: 2019, isStopped: false },
  huge: { accounts: [{ balance: 1e10, monthlyContribution: 1e10 }, { balance: 1e10 }] },
};

const leftOpen = fc.record({
  age: fc.integer({ min: 26, max: 80 }),
  partnerAge: fc.option(fc.integer({ min: 20, max: 85 }), { freq: 2 }),
  since: fc.constantFrom(2027, 2026, 2019),
  events: fc.nat(EVENTS.length - 1),
  isStopped: fc.boolean(),
  retirementTaxPct: fc.constantFrom(0, 20),
  months: fc.constantFrom(0, 1, 3),
});

function savedOf({ age, partnerAge, since, isStopped, accounts = [{}], ...rest }) {
  const updatedAt = momentIn(since);
  const events = EVENTS[rest.events](age);
  return makeSaved({
    profile: {
      birthDate: bornAt(age),
      partnerBirthDate: partnerAge && bornAt(partnerAge),
      stoppedOn: isStopped ? updatedAt.slice(0, 10) : null,
      createdAt: updatedAt,
      updatedAt,
    },
    assumptions: { retirementTaxPct: rest.retirementTaxPct },
    accounts: accounts.map((one, at) => makeAccount({ name: `Account ${at}`, updatedAt, ...one })),
    events,
    history: manyEntries(rest.months),
    plans: [
      makeKept({ name: 'All', eventIds: events.map(({ id }) => id) }),
      makeKept({ name: 'Poor', assumptions: { nominalReturnPct: -5 } }),
    ],
  });
}

/** `[name, saved]` for each edge. */
export function oddPlans(seed) {
  const drawn = fc.sample(leftOpen, { seed, numRuns: Object.keys(EDGES).length });
  return Object.entries(EDGES).map(([name, edge], at) => [
    name,
    savedOf({ ...drawn[at], ...edge }),
  ]);
}
