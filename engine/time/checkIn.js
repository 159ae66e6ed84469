// The books after balances are entered, and after accounts join or leave.
import { clampTo, isStillLocked, LIMITS } from '../plan';
import { inCents, newBooks, spread, withBooks, withBooksUpTo, withEstimatesRaised } from './books';
import { balancesOf, mapBalances, OTHER, paidInKey } from './carry';
import { movedByDays, openEstimateIds, partOfMonth, withStanding } from './standing';

const byId = (accounts) => new Map(accounts.map((account) => [account.id, account]));

/** Gives the books the keys of a plan's present accounts, and any paid-in sum that has been typed anew. */
function withAccountsIn(before, after) {
  const [was, is] = [before, after].map(({ accounts }) => balancesOf(accounts));
  const paidInKeys = new Set(after.accounts.map(paidInKey));
  const isNew = (key) => !Object.hasOwn(was, key) || (paidInKeys.has(key) && was[key] !== is[key]);
  const [expected, estimated, planned] = ['expected', 'estimated', 'planned'].map((name) =>
    mapBalances(is, (amount, key) => (isNew(key) ? amount : after.profile.books[name][key])),
  );
  return withBooks(after, { expected, estimated, planned });
}

/**
 * The expected balances that come to some entered `figures` today. The books all stand at one day of the month,
 * so that 31 January and 1 February are a day apart. Each round leaves a month's return on the last one's miss.
 */
function takenBack(saved, figures, part) {
  let expected = { ...saved.profile.books.expected, ...(figures.has(OTHER) && { [OTHER]: 0 }) };
  for (let round = 0; round < 4; round++) {
    const moved = movedByDays(saved, expected, part);
    expected = mapBalances(expected, (amount, key) =>
      figures.has(key) && key !== OTHER ? amount + figures.get(key) - moved[key] : amount,
    );
  }
  return expected;
}

/**
 * @param {string[]} change.entered The ids of the accounts whose balances were typed or confirmed. `OTHER` among
 *   them empties other savings.
 * @param {string} [change.otherId] The new account that other savings have become.
 * @param {string} [change.movedWith] The id at the other end, if the money of an account that joins or leaves
 *   has moved from, or to, another here.
 * @param {string[]} change.corrections The ids of those whose old balance was a mistake.
 * @param {number} change.early What a one-off has brought or taken before its month.
 * @returns {{ plan: object, gaps: Map<string, number>, joined: number }} With how far each entered account is
 *   above what was expected, and the money that is new to the plan.
 */
export function checkIn(before, after, today, { entered, otherId, movedWith, corrections, early }) {
  if (before.accounts.length === 0 || after.accounts.length === 0)
    return {
      plan: withBooksUpTo(withBooks(after, newBooks(today)), today),
      gaps: new Map(),
      joined: 0,
    };

  const [olds, news] = [before, after].map(({ accounts }) => byId(accounts));
  const was = after.profile.books;
  let plan = withAccountsIn(before, after);
  const part = partOfMonth(plan, today);
  const figures = new Map(entered.map((id) => [id, news.get(id)?.balance ?? 0]));
  // The days since the books' own went by under the plan as it stood.
  const lived = withBooks(
    {
      ...before,
      accounts: after.accounts.map((account) => ({
        ...(olds.get(account.id) ?? account),
        paidIn: account.paidIn,
      })),
    },
    plan.profile.books,
  );
  const expected = takenBack(lived, figures, part);
  // A shortfall is what the open accounts could not pay, so money in one of them shows that there is none.
  const holdsMoney = (id) =>
    figures.get(id) > 0 && !isStillLocked(news.get(id), after.profile, today);
  if (expected[OTHER] < 0 && entered.some(holdsMoney)) expected[OTHER] = 0;
  const gaps = new Map(
    [OTHER, ...entered.filter((id) => olds.has(id))].map((id) => [
      id,
      expected[id] - was.expected[id],
    ]),
  );

  const planned = { ...plan.profile.books.planned };
  for (const id of corrections) planned[id] += gaps.get(id) ?? 0;
  // An account takes with it what it holds today, which has some days of its contribution in it.
  const daysOf = (account) => (before.profile.stoppedOn ? 0 : part * account.monthlyContribution);
  function move(id, plannedAmount, expectedAmount) {
    planned[id] += plannedAmount;
    gaps.set(id, (gaps.get(id) ?? 0) - expectedAmount);
  }
  let [joined, leftBehind] = [0, 0];
  for (const account of after.accounts.filter(({ id }) => !olds.has(id))) {
    const taken = (planned[account.id] = expected[account.id]) + daysOf(account);
    const source = account.id === otherId ? OTHER : movedWith;
    if (source === undefined) joined += account.balance;
    else move(source, -taken, -taken);
  }
  for (const account of before.accounts.filter(({ id }) => !news.has(id))) {
    const { id } = account;
    if (movedWith === undefined) leftBehind += was.planned[id] - was.expected[id];
    else move(movedWith, was.planned[id] + daysOf(account), was.expected[id] + daysOf(account));
  }
  if (otherId) {
    planned[otherId] += planned[OTHER];
    planned[OTHER] = 0;
  }
  // A windfall that came early, into a new account, is in the planned total already.
  const shared = leftBehind + (early > 0 ? early - joined : early);

  plan = withBooks(plan, {
    expected: inCents(expected),
    planned: inCents(spread(planned, after.accounts, shared)),
  });
  if (entered.length > 0) plan = withStanding(asEntered(plan, figures, today), today);
  return { plan, gaps, joined };
}

/** Dates the books today, and writes each entered account's carried paid-in sum into the account. */
function asEntered(saved, figures, today) {
  const { books } = saved.profile;
  const accounts = saved.accounts.map((account) => {
    const paidIn = books.expected[paidInKey(account)];
    return figures.has(account.id) && paidIn !== undefined
      ? { ...account, paidIn: clampTo(paidIn, LIMITS.amount) }
      : account;
  });
  const unplaced = openEstimateIds(saved, today).length > 0 ? books.unplaced : 0;
  return withEstimatesRaised(withBooks({ ...saved, accounts }, { day: today, unplaced }), today);
}
