// The promise of docs/progress.md for someone who has stopped working, over twenty years of check-ins.
import * as fc from 'fast-check';
import { aheadBy, localDayOf } from '@/engine';
import { holds } from '@/testing/arbitraries';
import { makeAccount, makeEvent, makeSaved, NOW, TODAY } from '@/testing/plans';
import { stoppedStatementsOf } from '@/testing/statements';
import { validate } from './document/validate';
import { setBalances } from './edits';
import { applyToSave, partsOf, savedFrom } from './plan';

const AGE = 55 * 12;
const MONTHS = 240;

const between = (min, max) => fc.integer({ min, max });
const ageFrom = (min, max) => between(min * 4, max * 4).map((quarters) => quarters / 4);
const eventOf = (kind, per, fields) => fc.record(fields).map((event) => ({ kind, per, ...event }));
const risesWithInflation = fc.boolean();
const term = { fromAge: fc.constant('stop'), forYears: between(1, 10), risesWithInflation };

const people = fc
  .record({
    monthsStopped: between(0, 30),
    profile: fc.record({
      annualSpending: between(36000, 50000),
      extraMonthlySaving: fc.constantFrom(0, 300),
    }),
    assumptions: fc.record({
      nominalReturnPct: between(6, 8),
      inflationPct: between(1, 4),
      retirementTaxPct: fc.constantFrom(0, 15),
      retirementSpending: fc.constantFrom(null, null, 44000),
    }),
    first: fc.record({ balance: between(1500000, 2000000) }),
    others: fc.array(
      fc.record({
        balance: between(10000, 300000),
        isCash: fc.boolean(),
        lockedUntilAge: fc.constantFrom(null, 59.5, 67),
        opensYearsAfterStop: fc.constantFrom(null, 5),
      }),
      { maxLength: 3 },
    ),
    events: fc.array(
      fc.oneof(
        eventOf('income', 'year', {
          amount: between(5000, 30000),
          fromAge: ageFrom(50, 70),
          risesWithInflation,
        }),
        eventOf('income', 'year', { amount: between(5000, 20000), ...term }),
        eventOf('cost', 'month', { amount: between(100, 600), ...term }),
        eventOf('paymentEnds', 'month', {
          amount: between(200, 600),
          fromAge: ageFrom(56, 72),
          risesWithInflation,
        }),
        eventOf('spendLess', 'year', { amount: between(1000, 5000), fromAge: ageFrom(60, 72) }),
        eventOf('saveMore', 'month', { amount: between(100, 600), fromAge: ageFrom(50, 60) }),
        eventOf('purchase', null, { amount: between(5000, 25000), fromAge: ageFrom(56, 74) }),
        eventOf('windfall', null, { amount: between(5000, 50000), fromAge: ageFrom(56, 74) }),
      ),
      { maxLength: 4 },
    ),
  })
  .map(({ monthsStopped, profile, assumptions, first, others, events }) => ({
    monthsStopped,
    saved: makeSaved({
      profile: {
        ...profile,
        birthDate: '1972-01-06',
        stoppedOn: localDayOf(new Date(2027, -monthsStopped, 6)),
      },
      assumptions,
      accounts: [first, ...others].map((fields, at) => makeAccount({ ...fields, name: `${at}` })),
      events: events.map((fields, at) => makeEvent({ ...fields, name: `${at}` })),
    }),
  }));

const visits = fc.array(
  fc.record({
    months: fc.oneof(between(1, 3), between(1, 30)),
    picks: fc.uniqueArray(between(0, 3), { minLength: 1 }),
  }),
  { minLength: 20, maxLength: 20 },
);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

test('someone who has stopped, and spends to plan, is told that they are on plan', () =>
  holds(
    fc.property(people, visits, ({ saved, monthsStopped }, script) => {
      const truth = stoppedStatementsOf(saved, AGE, monthsStopped);
      let state = savedFrom(saved, TODAY);
      for (let month = 0, visit = 0; ; visit++) {
        const { months, picks } = script[visit % script.length];
        if ((month += months) > MONTHS) return;
        for (let passed = 0; passed < months; passed++) truth.pass();
        jest.setSystemTime(new Date(2027, month, 6, 12));
        const today = localDayOf(new Date());
        state = { ...savedFrom(partsOf(state), today), today };

        const typed = picks
          .map((pick) => pick % saved.accounts.length)
          .map((at) => [`id-${at}`, Math.round(truth.balances[at])]);
        state = { ...state, ...applyToSave(state, setBalances(new Map(typed))) };

        validate(partsOf(state));
        const { total } = state.history.at(-1);
        const trueTotal = truth.balances.reduce((sum, balance) => sum + balance);
        expect({ month, ahead: aheadBy(state.history.at(-1)) }).toEqual({
          month,
          ahead: 0,
        });
        expect(Math.abs(total / trueTotal - 1)).toBeLessThan(0.001);
      }
    }),
    60,
  ));
