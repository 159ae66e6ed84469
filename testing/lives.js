// Plans with events, cash and locked accounts, for tests and benchmarks.
import cases from './cases/lives.json';
import { makeAccount, makeEvent, manyAccounts } from './plans';

/** The worked case whose name starts with some words. */
export const lifeNamed = (start) => cases.find(({ name }) => name.startsWith(start));

const EVENT_MAKERS = [
  (age) => ({ kind: 'income', amount: 3000, fromAge: age + 25 }),
  (age) => ({ kind: 'cost', amount: 6000, fromAge: age, untilAge: age + 6 }),
  (age) => ({ kind: 'paymentEnds', amount: 150, per: 'month', fromAge: age }),
  (age) => ({ kind: 'saveMore', amount: 200, per: 'month', fromAge: age }),
  (age) => ({ kind: 'saveLess', amount: 900, per: 'month', fromAge: age, untilAge: age + 1 }),
  (age) => ({ kind: 'windfall', amount: 20000, per: null, fromAge: age + 10 }),
  (age) => ({ kind: 'purchase', amount: 25000, per: null, fromAge: age }),
  (age) => ({ kind: 'income', amount: 2000, fromAge: age + 20, risesWithInflation: false }),
];

/** Parts for `makeSaved`: the known scenario's money, with every kind of event, cash and 3 lock ages. */
export const busyLife = (eventCount, accountCount) => ({
  accounts: manyAccounts(accountCount).map((account, index) => ({
    ...account,
    isCash: account.type === 'cash',
    lockedUntilAge: [57, 59.5, 65][index % 6] ?? null,
  })),
  events: Array.from({ length: eventCount }, (_, index) => {
    const fields = EVENT_MAKERS[index % EVENT_MAKERS.length](32 + ((index * 7.25) % 23));
    const amount = (fields.amount * 20) / Math.max(20, eventCount);
    return makeEvent({ ...fields, amount, name: `Event ${index + 1}` });
  }),
});

/** The known scenario's money, with each balance a day older than the one before it. */
export const accountsOfManyDays = (count) =>
  manyAccounts(count).map(({ balanceDay, pricedOn, ...account }, index) =>
    makeAccount({
      ...account,
      updatedAt: new Date(Date.UTC(2027, 0, 6 - index, 18)).toISOString(),
    }),
  );
