// Accounts taken together, by when they open. Amounts are summed in cents, so that the order and number
// of accounts add no error.
import { unlockMonthOf } from '../plan';

/**
 * @typedef {{ balance: number, contribution: number, cash: number, cashContribution: number }} Pool
 *   The invested accounts, and those that only keep pace with inflation.
 *
 * @typedef {object} Lock Accounts that open together.
 * @property {number} month
 * @property {number} wait They open this many months after stopping, if that is sooner; or Infinity.
 * @property {Pool} pool
 */

const blankPool = () => ({ balance: 0, contribution: 0, cash: 0, cashContribution: 0 });

export const NO_ACCOUNTS = blankPool();

export const cents = (amount) => Math.round(amount * 100);

/** `pool` plus `sign` times `other`. */
export const combined = (pool, other, sign) => ({
  balance: (cents(pool.balance) + sign * cents(other.balance)) / 100,
  contribution: (cents(pool.contribution) + sign * cents(other.contribution)) / 100,
  cash: (cents(pool.cash) + sign * cents(other.cash)) / 100,
  cashContribution: (cents(pool.cashContribution) + sign * cents(other.cashContribution)) / 100,
});

function poolOf(accounts) {
  let [balance, contribution, cash, cashContribution] = [0, 0, 0, 0];
  for (let index = 0; index < accounts.length; index++) {
    const account = accounts[index];
    if (account.isCash) {
      cash += cents(account.balance);
      cashContribution += cents(account.monthlyContribution);
    } else {
      balance += cents(account.balance);
      contribution += cents(account.monthlyContribution);
    }
  }
  return {
    balance: balance / 100,
    contribution: contribution / 100,
    cash: cash / 100,
    cashContribution: cashContribution / 100,
  };
}

const byMonth = (a, b) => a.month - b.month;

/** @returns {{ open: Pool, locks: Lock[] }} The locks are soonest first. */
export function poolsOf(accounts, timeline) {
  const open = [];
  const groups = new Map();
  for (let index = 0; index < accounts.length; index++) {
    const account = accounts[index];
    const month = unlockMonthOf(account, timeline);
    if (month <= 0) {
      open.push(account);
      continue;
    }
    const wait = 12 * (account.opensYearsAfterStop ?? Infinity);
    const key = wait === Infinity ? month : `${month} ${wait}`;
    if (!groups.has(key)) groups.set(key, { month, wait, members: [] });
    groups.get(key).members.push(account);
  }
  const locks = [];
  groups.forEach(({ month, wait, members }) => locks.push({ month, wait, pool: poolOf(members) }));
  return { open: poolOf(open), locks: locks.sort(byMonth) };
}

/** The same locks for stopping in a month, which opens some of them sooner. */
export const locksOnStopping = (locks, stopMonth) =>
  locks
    .map(({ month, wait, pool }) => ({ month: Math.min(month, stopMonth + wait), wait, pool }))
    .sort(byMonth);
