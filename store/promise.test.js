// The promise of docs/progress.md, over twenty years of check-ins.
import * as fc from 'fast-check';
import { aheadBy, localDayOf, monthsBetween, runningGaps } from '@/engine';
import { holds } from '@/testing/arbitraries';
import { makeAccount, makeEvent, makeSaved, NOW, TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { statementsOf } from '@/testing/statements';
import { validate } from './document/validate';
import { putAccount, setBalances } from './edits';
import { applyToSave, partsOf, savedFrom } from './plan';
import { savedPreview } from './preview';

const AGE = 30 * 12;
const MONTHS = 240;
const ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Asia/Tokyo', 'Pacific/Honolulu'];

const between = (min, max) => fc.integer({ min, max });
const ageFrom = (min, max) => between(min * 4, max * 4).map((quarters) => quarters / 4);
const eventOf = (kind, per, amount, fromAge, years) =>
  fc
    .record({ amount, fromAge, years: years ?? fc.constant(null) })
    .map(({ years: length, ...event }) => ({
      ...event,
      kind,
      per,
      untilAge: length && event.fromAge + length,
    }));

const people = fc
  .record({
    profile: fc.record({
      annualSpending: between(36000, 70000),
      extraMonthlySaving: fc.constantFrom(0, 300),
    }),
    assumptions: fc.record({
      nominalReturnPct: between(6, 8),
      inflationPct: between(1, 4),
      savingGrowthPct: fc.constantFrom(0, 0, 2, 5),
    }),
    first: fc.record({ balance: between(120000, 250000), monthlyContribution: between(800, 2000) }),
    others: fc.array(
      fc.record({
        balance: between(1000, 60000),
        monthlyContribution: between(0, 600),
        isCash: fc.boolean(),
        lockedUntilAge: fc.constantFrom(null, null, 40, 59.5),
      }),
      { maxLength: 3 },
    ),
    events: fc.array(
      fc.oneof(
        eventOf('income', 'year', between(5000, 20000), ageFrom(45, 68)),
        eventOf('paymentEnds', 'month', between(200, 600), ageFrom(31, 55)),
        eventOf(
          'saveMore',
          'month',
          between(100, 600),
          ageFrom(31, 45),
          fc.option(between(1, 5), { freq: 2 }),
        ),
        eventOf(
          'saveLess',
          'month',
          between(100, 250),
          ageFrom(31, 45),
          fc.option(between(1, 3), { freq: 2 }),
        ),
        eventOf('cost', 'year', between(1000, 3000), ageFrom(31, 45), between(1, 6)),
        eventOf('purchase', null, between(5000, 25000), ageFrom(31, 49)),
        eventOf('windfall', null, between(5000, 50000), ageFrom(31, 49)),
      ),
      { maxLength: 4 },
    ),
  })
  .map(({ first, others, events, ...parts }) =>
    makeSaved({
      ...parts,
      accounts: [first, ...others].map((fields, at) => makeAccount({ ...fields, name: `${at}` })),
      events: events.map((fields, at) => makeEvent({ ...fields, name: `${at}` })),
    }),
  );

const visits = fc.array(
  fc.record({
    months: fc.oneof(between(1, 3), between(1, 30)),
    picks: fc.uniqueArray(between(0, 3), { minLength: 1 }),
    isByForm: fc.boolean(),
    zone: fc.constantFrom(...ZONES),
  }),
  { minLength: 20, maxLength: 20 },
);

/**
 * Lives through a plan, taking every default. `upset` may change the true balances before a check-in.
 * @returns After each check-in, the `date`, the `total` and how far `ahead` Progress has them.
 */
function live(saved, script, upset = () => {}) {
  const truth = statementsOf(saved, AGE);
  let state = { ...savedFrom(saved, TODAY), today: TODAY };
  const seen = [];
  for (let month = 0, visit = 0; ; visit++) {
    const { months, picks, isByForm, zone } = script[visit % script.length];
    if ((month += months) > MONTHS) return seen;
    for (let passed = 0; passed < months; passed++) truth.pass();
    setTimeZone(zone);
    jest.setSystemTime(new Date(2027, month, 6, 23, 30));
    state.today = localDayOf(new Date());

    const places = [...new Set(picks.map((pick) => pick % saved.accounts.length))];
    upset(truth.balances, places, visit);
    const typed = (at) => Math.round(truth.balances[at]);
    const edits = isByForm
      ? places.map(
          (at) => (now) =>
            putAccount({ ...now.accounts[at], balance: typed(at) }, { confirmsBalance: true })(now),
        )
      : [setBalances(new Map(places.map((at) => [`id-${at}`, typed(at)])))];
    for (const edit of edits) state = { ...state, ...applyToSave(state, edit) };

    validate(partsOf(state));
    seen.push({
      today: state.today,
      date: savedPreview(state.plan, state.today).projection.fiDate,
      total: state.history.at(-1).total,
      trueTotal: truth.balances.reduce((sum, balance) => sum + balance),
      ahead: runningGaps(state.history).at(-1),
    });
  }
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => setTimeZone());

test('someone on plan is told so, and their date stays within two months', () =>
  holds(
    fc.property(people, visits, (saved, script) => {
      setTimeZone();
      const { fiMonthIndex } = reference({ ...saved, today: TODAY }).indexes;
      for (const { today, date, total, trueTotal, ahead } of live(saved, script)) {
        expect(aheadBy(ahead, total)).toBe(0);
        expect(Math.abs(total / trueTotal - 1)).toBeLessThan(0.001);
        // Past their date, someone who works on has simply reached it.
        if (fiMonthIndex === null || monthsBetween(TODAY, today) >= fiMonthIndex) continue;
        expect(Math.abs(monthsBetween(TODAY, date) - fiMonthIndex)).toBeLessThanOrEqual(2);
      }
    }),
    60,
  ));

test('someone off plan by a known sum is told that sum', () =>
  holds(
    fc.property(people, visits, between(-900, 40000), (saved, script, sum) => {
      setTimeZone();
      const upset = (balances, [at], visit) => visit === 0 && (balances[at] += sum);
      // The first visit comes before any one-off, so the sum cannot be taken for a share of one.
      for (const { total, ahead } of live(saved, [{ ...script[0], months: 2 }, ...script], upset))
        expect(Math.abs(ahead - sum)).toBeLessThan(total * 0.001);
    }),
    25,
  ));
