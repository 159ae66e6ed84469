// What an account's settings mean, and accounts taken together.
import { MAX_POOLS, roundToCents } from './limits';

/** How each type of account starts. Only half of a brokerage account is taken to be taxable gains. */
export const TYPE_DEFAULTS = {
  pretax: { taxedPct: 100, isBeforePay: true },
  roth: { taxedPct: 0, isBeforePay: false },
  hsa: { taxedPct: 0, isBeforePay: true },
  brokerage: { taxedPct: 50, isBeforePay: false },
  cash: { taxedPct: 0, isBeforePay: false },
  other: { taxedPct: 50, isBeforePay: false },
};

/** Cash, or an account with its own rate. The dial's return and market history move only the others. */
export const isSteady = ({ isCash, returnPct = null }) => Boolean(isCash) || returnPct !== null;

export const hasSteady = ({ accounts }) => accounts.some(isSteady);

/** A limit, or a sum paid in, belongs to one balance. So an account that has either is like no other. */
function likenessOf(account) {
  const { isCash, returnPct, taxedPct, lockedUntilAge, opensYearsAfterStop, isPartners } = account;
  if (
    (lockedUntilAge && typeof account.paidIn === 'number') ||
    typeof account.keepUpTo === 'number'
  )
    return account;
  const lock = lockedUntilAge
    ? `${lockedUntilAge} ${opensYearsAfterStop ?? ''} ${!isPartners}`
    : '';
  return `${returnPct ?? !isCash} ${taxedPct ?? 100} ${!account.isBeforePay} ${lock}`;
}

/** Accounts that behave alike as one, with their `count`. A drag then costs the same for any number. */
export function poolsOf(accounts) {
  const pools = new Map();
  for (const account of accounts) {
    const likeness = likenessOf(account);
    const { balance, monthlyContribution, count = 1 } = account;
    const pool = pools.get(likeness);
    if (!pool) {
      pools.set(likeness, { ...account, count });
      continue;
    }
    pool.balance = roundToCents(pool.balance + balance);
    pool.monthlyContribution = roundToCents(pool.monthlyContribution + monthlyContribution);
    pool.count += count;
  }
  return [...pools.values()];
}

/** Whether a change of accounts makes too many pools. A plan that has too many already may keep them. */
export const addsTooManyPools = (before, after) =>
  poolsOf(after).length > Math.max(MAX_POOLS, poolsOf(before).length);
