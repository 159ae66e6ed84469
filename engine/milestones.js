// The three milestones, and the record of when each was first reached.
import { sumAccounts } from './model';
import { isDue, project } from './projection';

export const MILESTONE_KINDS = ['coast', 'halfway', 'full'];

/** @returns {{ monthIndex: number | null, date: string | null, amount: number }} */
export function milestoneOf(projection, kind) {
  const { fiNumber, coastNumber } = projection;
  const [prefix, amount] = {
    coast: ['coast', coastNumber],
    halfway: ['halfway', fiNumber / 2],
    full: ['fi', fiNumber],
  }[kind];
  return {
    monthIndex: projection[`${prefix}MonthIndex`],
    date: projection[`${prefix}Date`],
    amount,
  };
}

export const firstReachedOn = (records, kind) =>
  records.find((record) => record.kind === kind)?.firstReachedAt ?? null;

/** @returns {'reached' | 'previous' | 'due' | 'projected' | 'never'} */
export function milestoneStatus(projection, records, kind, today) {
  const { monthIndex } = milestoneOf(projection, kind);
  if (monthIndex === 0) return 'reached';
  if (firstReachedOn(records, kind)) return 'previous';
  if (monthIndex === null) return 'never';
  return isDue(projection, monthIndex, today) ? 'due' : 'projected';
}

const isMet = (plan, kind) => milestoneOf(project(plan), kind).monthIndex === 0;

/** The present accounts, in their present shares, as if they held `total`. */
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
 * A record counts while its total, on its day, would meet the milestone under the present plan. So
 * an experiment neither leaves a record nor destroys one. Format 1 kept no total.
 */
function counts({ kind, firstReachedAt, total }, plan, today) {
  if (!firstReachedAt) return false;
  if (total === undefined) return true;
  // How the total was split on that day is not known, and a change of balances must not hide a record.
  const held = accountsHolding(plan.accounts, total);
  const allOpen = held.map((account) => ({ ...account, isCash: false, lockedUntilAge: null }));
  const isMetWith = (accounts) => isMet({ ...plan, accounts, today: firstReachedAt }, kind);
  return firstReachedAt <= today && (isMetWith(held) || isMetWith(allOpen));
}

/** The records to show, each as its oldest form that counts. `today` is the real one. */
export const countingRecords = (records, plan, today) =>
  records
    .map(({ earlier, ...record }) =>
      [{ kind: record.kind, ...earlier }, record].find((one) => counts(one, plan, today)),
    )
    .filter(Boolean);

/**
 * The records after a saved change from one plan to another; the same array if none changed. A
 * milestone that is met and has no record that counts gets a new one. If this very change hid the
 * old one, it may be an experiment, so the new record keeps the old as its `earlier`.
 */
export function reviseRecords(records, before, after, today) {
  const find = (list, kind) => list.find((record) => record.kind === kind);
  const counting = countingRecords(records, after, today);
  const { total } = sumAccounts(after.accounts);
  const added = MILESTONE_KINDS.map((kind) => ({ kind, firstReachedAt: today, total })).filter(
    (record) =>
      !find(counting, record.kind) && isMet(after, record.kind) && counts(record, after, today),
  );
  if (added.length === 0) return records;

  const counted = countingRecords(records, before, today);
  const withEarlier = (record) => {
    const old = find(records, record.kind)?.earlier ?? find(counted, record.kind);
    if (!old) return record;
    return { ...record, earlier: { firstReachedAt: old.firstReachedAt, total: old.total } };
  };
  return [...records.filter(({ kind }) => !find(added, kind)), ...added.map(withEarlier)];
}
