// The engine with life events, cash and locked accounts.
import * as fc from 'fast-check';
import { events, holds, lives, moneyIn, moneyOut } from '../../testing/arbitraries';
import cases from '../../testing/cases/lives.json';
import { makeEvent, makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { yearByYear } from './yearTable';
import { MILESTONE_KINDS, milestoneOf } from './milestones';
import { project, targetAt } from './project';
import { balanceAt, shownProgress } from './readings';

const expectNear = (actual, expected, least = 0) =>
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(Math.abs(expected) * 1e-9 + least);
const dateOf = (plan) => project(plan).fiMonthIndex ?? Infinity;
const adding = (plan, ...more) => ({ ...plan, events: [...plan.events, ...more] });

function figuresOf(plan) {
  const { plan: _, run, targets, ...figures } = project(plan);
  return figures;
}

test.each(cases)('$name', ({ input, expected }) => {
  const { fiNumber, coastNumber, seriesSample, ...exact } = expected;
  const result = project(input);
  expect(result).toMatchObject(exact);
  expectNear(result.fiNumber, fiNumber);
  expectNear(result.coastNumber, coastNumber);
  for (const { year, balance, target } of seriesSample) {
    const point = result.series.find((candidate) => candidate.year === year);
    expectNear(point.balance, balance);
    expectNear(point.target, target);
  }
});

test('every figure agrees with the model worked month by month', () => {
  holds(
    fc.property(lives, fc.nat(), (plan, pick) => {
      const result = project(plan);
      const model = reference(plan);
      expect(result).toMatchObject(model.indexes);
      expectNear(result.fiNumber, model.fiNumber, 1e-5);
      expectNear(result.coastNumber, model.coastNumber, 1e-5);
      for (const month of [pick % model.months.length, result.lastMonthIndex]) {
        expectNear(balanceAt(result, month), model.months[month].total, 1e-5);
        expectNear(targetAt(result, month), model.requiredIn(month), 1e-5);
      }
    }),
    100,
  );
});

test("the table's growth is what investments earned, and its rows add up", () => {
  holds(
    fc.property(lives, (plan) => {
      const { months } = reference(plan);
      yearByYear(project(plan)).reduce((last, row) => {
        const steps = months.slice(last.monthIndex + 1, row.monthIndex + 1);
        expectNear(
          row.growth,
          steps.reduce((sum, { earned }) => sum + earned, 0),
          2.5,
        );
        expect(last.balance + row.putIn + row.events + row.growth).toBe(row.balance);
        return row;
      });
    }),
    25,
  );
});

test('money in never delays the date, and money out or tax never brings it forward', () => {
  holds(
    fc.property(lives, moneyIn, moneyOut, (plan, gain, loss) => {
      const taxed = { ...plan.assumptions, retirementTaxPct: 50 };
      expect(dateOf(adding(plan, gain))).toBeLessThanOrEqual(dateOf(plan));
      expect(dateOf(adding(plan, loss))).toBeGreaterThanOrEqual(dateOf(plan));
      expect(dateOf({ ...plan, assumptions: taxed })).toBeGreaterThanOrEqual(dateOf(plan));
    }),
  );
});

test('an event that is not counted changes nothing', () => {
  holds(
    fc.property(lives, events, (plan, event) => {
      expect(figuresOf(adding(plan, { ...event, isCounted: false }))).toEqual(figuresOf(plan));
    }),
    100,
  );
});

test('splitting an account or an event in two changes nothing', () => {
  const split = (fields) => (item) => {
    const third = Object.fromEntries(fields.map((name) => [name, Math.floor(item[name] / 3)]));
    const rest = Object.fromEntries(fields.map((name) => [name, item[name] - third[name]]));
    return [
      { ...item, ...third },
      { ...item, ...rest },
    ];
  };
  holds(
    fc.property(lives, (plan) => {
      // A limit or a paid-in sum belongs to one balance.
      const accounts = plan.accounts.flatMap((one) =>
        (one.keepUpTo ?? one.paidIn) === null
          ? split(['balance', 'monthlyContribution'])(one)
          : one,
      );
      const halves = plan.events.flatMap(split(['amount']));
      const [whole, parts] = [plan, { ...plan, accounts, events: halves }].map(project);
      for (const name of ['fiDate', 'halfwayDate', 'coastDate', 'shortMonthIndex'])
        expect(parts[name]).toBe(whole[name]);
      for (const name of ['fiNumber', 'coastNumber', 'total'])
        expectNear(parts[name], whole[name], 1e-6);
      expectNear(parts.series.at(-1).balance, whole.series.at(-1).balance, 1e-6);
    }),
    100,
  );
});

test('a lock raises the target by what it takes to live until it opens', () => {
  // All 2,000,000 is locked for the 120 months to 57, which count in full: 10 years of 40,000.
  const plan = makePlan({
    profile: { birthDate: '1980-01-06' },
    account: { balance: 2000000, lockedUntilAge: 57 },
  });
  const projection = project(plan);
  expect(projection).toMatchObject({ enoughMonthIndex: 0, fiDate: '2037-01-01' });
  expect(targetAt(projection, 0)).toBeCloseTo(2400000, 2);
  // The total has passed the date's target, so the meter goes by today's.
  expect(shownProgress(projection)).toBe(83);
});

test('with no shortfall, adding a lock never lowers the target', () => {
  // All alike, since a lock also sends loose money to the other accounts, with their rates and their tax.
  const alike = { isCash: false, returnPct: null, taxedPct: 100 };
  const withLocks = (plan, ageOf) => ({
    ...plan,
    accounts: plan.accounts.map((one, at) => ({ ...one, ...alike, lockedUntilAge: ageOf(at) })),
  });
  holds(
    fc.property(lives, fc.integer({ min: 30, max: 80 }), (plan, age) => {
      const free = project(withLocks(plan, () => null));
      const locked = project(withLocks(plan, (at) => (at === 0 ? age : null)));
      const isShort = [free, locked].some(({ shortMonthIndex }) => shortMonthIndex !== null);
      fc.pre(!isShort);
      expect(locked.fiNumber).toBeGreaterThanOrEqual(free.fiNumber * (1 - 1e-9) - 0.005);
    }),
  );
});

test('whatever reads "reached" is met by the total beside it', () => {
  holds(
    fc.property(lives, (plan) => {
      const projection = project(plan);
      for (const { monthIndex, amount } of MILESTONE_KINDS.map((kind) =>
        milestoneOf(projection, kind),
      ))
        if (monthIndex === 0) expect(projection.total).toBeGreaterThanOrEqual(amount - 0.005);
    }),
  );
});

describe('someone who has stopped', () => {
  const stopped = (balance, events) =>
    makePlan({
      profile: { birthDate: '1965-01-06', stoppedOn: '2025-01-20' },
      account: { balance },
      events,
    });

  test('has no date ahead', () => {
    expect(project(stopped(900000))).toMatchObject({
      fiDate: null,
      halfwayMonthIndex: 0,
      fiNumber: 1000000,
    });
    expect(project(stopped(1000000))).toMatchObject({ fiMonthIndex: 0 });
  });

  test('has what is left of an event that runs from stopping', () => {
    // Three years are left of five.
    const pay = makeEvent({ kind: 'cost', amount: 10000, fromAge: 'stop', forYears: 5 });
    expect(project(stopped(0, [pay])).fiNumber).toBeCloseTo(1030000, 2);
  });
});

test('with a target of 0, progress is 0% until the date, and Halfway is the date', () => {
  const pension = cases.find(({ name }) => name === 'a pension from 67').input.events[0];
  const plan = { ...makePlan({ accounts: [] }), events: [{ ...pension, amount: 40000 }] };
  expect(project(plan)).toMatchObject({
    fiNumber: 0,
    progressPct: 0,
    fiDate: '2064-01-01',
    halfwayDate: '2064-01-01',
  });
});

test('a clock from before the birth date gives a plan from age 0', () => {
  const plan = { ...makePlan(), today: '1970-01-01' };
  expect(project(plan)).toMatchObject({ ageMonths: 0, lastMonthIndex: 1200, fiMonthIndex: 254 });
});

test('a purchase that only a locked account could pay delays the date by months, and not years', () => {
  const plan = makePlan({
    account: { lockedUntilAge: 58, opensYearsAfterStop: 0 },
    events: [makeEvent({ kind: 'purchase', amount: 30000, per: null, fromAge: 35 })],
  });
  expect(project(plan).fiDate).toBe('2048-09-01');
});
