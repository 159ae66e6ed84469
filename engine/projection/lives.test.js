// The engine with life events, cash and locked accounts.
import * as fc from 'fast-check';
import { events, holds, lives, moneyIn, moneyOut } from '../../testing/arbitraries';
import cases from '../../testing/cases/lives.json';
import { makePlan } from '../../testing/plans';
import { reference } from '../../testing/reference';
import { yearByYear } from './ledger';
import { project } from './project';
import { balanceAt, shownProgress, targetAt } from './readings';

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
        expectNear(targetAt(result, month), model.targets[month], 1e-5);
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
      const accounts = plan.accounts.flatMap(split(['balance', 'monthlyContribution']));
      const halves = plan.events.flatMap(split(['amount']));
      expect(figuresOf({ ...plan, accounts, events: halves })).toEqual(figuresOf(plan));
    }),
    100,
  );
});

test('progress stops at 99% while a lock holds the date back', () => {
  const plan = makePlan({ account: { balance: 2000000, lockedUntilAge: 57 } });
  expect(project(plan)).toMatchObject({ enoughMonthIndex: 0, fiDate: '2054-01-01' });
  expect(shownProgress(project(plan))).toBe(99);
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
