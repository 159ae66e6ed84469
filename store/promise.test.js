// The promise of docs/progress.md and the properties that go with it, over twenty years of check-ins.
import * as fc from 'fast-check';
import { returningUser } from '@/testing/returningUser';
import { aheadBy, balanceAt, monthsBetween, OTHER } from '@/engine';
import { holds } from '@/testing/arbitraries';
import { people, visitsOn } from '@/testing/people';
import { TODAY } from '@/testing/plans';
import { reference } from '@/testing/reference';
import { statementsOf } from '@/testing/statements';

const RUNS = Number(process.env.RUNS ?? 30);
const onAnyDay = visitsOn(fc.integer({ min: 1, max: 31 }));
const onTheSixth = visitsOn(fc.constant(6));
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The model's own month indexes of the date, for a plan and for the one that it has kept. */
function datesOf(saved) {
  const [{ assumptions, eventIds }] = saved.plans;
  const events = saved.events.filter(({ id }) => eventIds.includes(id));
  return [saved, { ...saved, assumptions, events }].map(
    (plan) => reference({ ...plan, today: TODAY }).indexes.fiMonthIndex,
  );
}

function expectDates(user, dates, month, leeway) {
  [user.date(), user.keptDate('plan-Careful')].forEach((date, at) => {
    // Past their date, someone who works on has simply reached it.
    if (dates[at] === null || month >= dates[at]) return;
    expect(Math.abs(monthsBetween(TODAY, date) - dates[at])).toBeLessThanOrEqual(leeway);
  });
}

/** Enters the accounts that a visit picks, and then any that the app asks for. */
async function checkIn(user, { picks, isByForm }, options) {
  const { accounts } = user.plan();
  const places = [...new Set(picks.map((pick) => pick % accounts.length))];
  const figures = places.map((at) => [accounts[at].id, options.balanceOf(accounts[at].id)]);
  if (!isByForm) return user.checkIn(Object.fromEntries(figures), options);
  for (const [index, at] of places.entries())
    await user.editAccount(
      at,
      { balance: figures[index][1] },
      { ...options, confirmsBalance: true },
    );
}

/** Reads a list of statements by id. Other savings are last, under whatever id they have by now. */
function readerOf(user, saved, statements) {
  const hasBecomeAccount = user.plan().accounts.length > saved.accounts.length;
  return (id) =>
    id === OTHER && hasBecomeAccount
      ? 0
      : Math.max(
          0,
          Math.round(statements.at(saved.accounts.findIndex((account) => account.id === id))),
        );
}

// With balances off plan, the app may ask whether a coming one-off has happened, and about a slip.
const AS_IT_IS = { reply: ({ cancelLabel }) => cancelLabel === 'Cancel' };

afterEach(() => setTimeZone());

test('with nothing saved, no date moves from month to month', () =>
  holds(
    fc.asyncProperty(people, onAnyDay, async (saved, visits) => {
      const [user, dates] = [await returningUser(saved), datesOf(saved)];
      for (const { day, month } of visits) {
        await user.comeBackOn(day);
        expectDates(user, dates, month, 0);
      }
    }),
    RUNS,
  ));

test.each([
  ['whose statements follow the model', onTheSixth, true],
  ['who enters what is expected, on any day of the month,', onAnyDay, false],
])('someone %s is on plan, and their dates stay within two months', (_, script, hasStatements) =>
  holds(
    fc.asyncProperty(people, script, async (saved, visits) => {
      setTimeZone();
      const [user, dates, truth] = [
        await returningUser(saved),
        datesOf(saved),
        statementsOf(saved),
      ];
      for (const visit of visits) {
        setTimeZone(visit.zone);
        await user.comeBackOn(visit.day, '23:30');
        const balanceOf = hasStatements
          ? (id) => readerOf(user, saved, truth(visit.month))(id)
          : user.expected;
        await checkIn(user, visit, { balanceOf });
        expect(aheadBy(user.standing())).toBe(0);
        expectDates(user, dates, visit.month, 2);
        if (!hasStatements) continue;
        const total = sum(truth(visit.month));
        expect(Math.abs(user.standing().total - total)).toBeLessThan(total * 0.001);
      }
    }),
    RUNS,
  ),
);

test('the standing is the same however often the user checks in', () =>
  holds(
    fc.asyncProperty(
      people,
      onAnyDay,
      fc.infiniteStream(fc.integer({ min: 70, max: 130 })),
      async (saved, visits, luck) => {
        const [user, truth] = [await returningUser(saved), statementsOf(saved)];
        for (const visit of visits) {
          await user.comeBackOn(visit.day);
          const statements = truth(visit.month).map((amount) => (amount * luck.next().value) / 100);
          await checkIn(user, visit, {
            ...AS_IT_IS,
            balanceOf: (id) => readerOf(user, saved, statements)(id),
          });
        }
        await user.comeBackOn('2047-02-06');
        await user.checkIn(undefined, AS_IT_IS);
        // The planned total is what someone who never checked in would be measured against.
        const { total, ahead } = user.standing();
        // Each raise rounds the plan's own amounts to whole units, which is all that can differ.
        expect(Math.abs((total - ahead) / sum(truth(241)) - 1)).toBeLessThan(0.002);
      },
    ),
    RUNS,
  ));

test('money that goes to other accounts than expected never makes the total over 1% too high', () =>
  holds(
    fc.asyncProperty(
      people,
      onTheSixth,
      fc.infiniteStream(fc.nat()),
      async (person, visits, whims) => {
        // All at one rate, so that where the money goes does not change what there is.
        const accounts = person.accounts.map(
          ({ isCash, returnPct, keepUpTo, ...account }) => account,
        );
        const saved = {
          ...person,
          accounts: [...accounts, { ...accounts[0], id: 'open', lockedUntilAge: null }],
        };
        const [user, truth] = [await returningUser(saved), statementsOf(saved)];
        const withoutLoose = statementsOf({
          ...saved,
          profile: { ...saved.profile, extraMonthlySaving: 0 },
          events: saved.events.map((event) => ({ ...event, amount: 0 })),
        });
        // The loose money all really goes to, or comes from, the last account.
        function statementsIn(month) {
          const statements = withoutLoose(month);
          statements[accounts.length] += sum(truth(month)) - sum(statements);
          return statements;
        }
        for (const visit of visits) {
          const statements = statementsIn(visit.month);
          if (statements[accounts.length] < 0) return;
          await user.comeBackOn(visit.day);
          await checkIn(
            user,
            { ...visit, picks: [whims.next().value] },
            { ...AS_IT_IS, balanceOf: readerOf(user, saved, statements) },
          );
          expect(balanceAt(user.projection(), 0)).toBeLessThanOrEqual(sum(statements) * 1.01);
        }
      },
    ),
    RUNS,
  ));
