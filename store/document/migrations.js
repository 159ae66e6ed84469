// The steps from each stored format to the next. Older formats are dealt with here, and nowhere else.
import { balanceDayOf, kindsMetBy, sumAccounts } from '@/engine';
import { isSetUp, savedFrom } from '../plan';
import { FORMAT_2_SCHEMAS } from './schema';
import { validate } from './validate';

/** The accounts, in their present shares, as if they held `total`. */
function accountsHolding(accounts, total) {
  const present = sumAccounts(accounts).total;
  if (present === 0) return [...accounts, { balance: total, monthlyContribution: 0 }];
  const [first, ...rest] = accounts.map((account) => ({
    ...account,
    balance: Math.floor((account.balance * total * 100) / present) / 100,
  }));
  return [{ ...first, balance: total - sumAccounts(rest).total }, ...rest];
}

/**
 * Format 2 showed a record only while the total stored with it would still meet the milestone, either
 * split as the accounts now are or all invested and open. A record with no total always showed.
 */
function wasShown({ kind, firstReachedAt: day, total }, document) {
  if (total === undefined || !isSetUp(document)) return true;
  const { plan } = savedFrom(document, day);
  const held = accountsHolding(plan.accounts, total);
  const allOpen = held.map((account) => ({ ...account, isCash: false, lockedUntilAge: null }));
  return [held, allOpen].some((accounts) =>
    kindsMetBy({ ...plan, accounts, startDay: day }).includes(kind),
  );
}

/**
 * A record becomes a bare day. It could hold an `earlier` one too, and the older of the two is kept if
 * it showed, or was made on a day of saved balances. Any other came from an experiment.
 */
function recordsAsDays(document) {
  const { milestones, accounts = [], history = [] } = document;
  const balanceDays = [...accounts.map(balanceDayOf), ...history.map(({ day }) => day)];
  const isKept = (record) =>
    record.firstReachedAt &&
    (balanceDays.includes(record.firstReachedAt) || wasShown(record, document));

  return milestones.flatMap(({ total, earlier, ...record }) => {
    if (total === undefined && !earlier) return [record];
    const kept = [
      { kind: record.kind, ...earlier },
      { ...record, total },
    ].find(isKept);
    return kept ? [{ ...record, firstReachedAt: kept.firstReachedAt }] : [];
  });
}

const isUndecidedCash = ({ type, isCash }) => type === 'cash' && isCash === undefined;

function toFormat3(document) {
  validate(document, FORMAT_2_SCHEMAS);
  const { accounts, milestones } = document;
  const asCash = (account) => (isUndecidedCash(account) ? { ...account, isCash: true } : account);
  return {
    ...document,
    ...(milestones?.some((record) => 'total' in record || 'earlier' in record) && {
      milestones: recordsAsDays(document),
    }),
    ...(accounts?.some(isUndecidedCash) && { accounts: accounts.map(asCash) }),
  };
}

/**
 * The first takes a document from format 1 to 2, and so on. Each gets data that has not been validated,
 * and returns the same value for a key that it does not change.
 */
export const MIGRATIONS = [
  // Format 1 is format 2 with nothing added.
  (document) => document,
  toFormat3,
];
