// From a file's accounts to one total for each month: the file's own, or else the sum of each account's
// latest amount up to then.
import { MAX_ACCOUNTS, MAX_AMOUNT, roundToCents } from '@/engine';
import { NAMES_DEBT, NAMES_OTHER, NAMES_TOTAL } from './headings';

const MAX_TOTAL = MAX_ACCOUNTS * MAX_AMOUNT;

const sumOf = (amounts) => roundToCents(amounts.reduce((sum, amount) => sum + amount, 0));

/** Each month's latest entry. Where entries of that day disagree, none can be trusted, and they are `clashes`. */
function byMonth(entries) {
  const months = new Map();
  for (const entry of entries) {
    const month = entry.day.slice(0, 7);
    const latest = months.get(month);
    if (!latest || entry.day > latest.day) months.set(month, { ...entry, rivals: [entry] });
    else if (entry.day === latest.day) latest.rivals.push(entry);
  }
  const clashes = [...months.values()].filter(({ amount, rivals }) =>
    rivals.some((one) => Math.abs(one.amount - amount) > 0),
  );
  for (const entry of clashes) entry.amount = NaN;
  return { months, clashes: clashes.flatMap(({ rivals }) => rivals) };
}

/** Whether one is the sum of the `parts` in every month that it has, give or take their rounding. */
const isSumOf = (whole, parts) =>
  [...whole.months].every(([month, { amount }]) => {
    const sum = sumOf(parts.map(({ months, sign = 1 }) => sign * (months.get(month)?.amount ?? 0)));
    return !(Math.abs(sum - amount) > parts.length);
  });

const mayBeDebt = ({ name, group, entries }) =>
  NAMES_DEBT.test(`${name} ${group}`) && !entries.some(({ amount }) => amount < 0);
const mayBeOther = ({ name }) => !name || NAMES_OTHER.test(name);

const LONGEST_RUN = 12;

/** Whether an account is the sum of those just before it, or just after it. */
function mayBeSubtotal(accounts, at) {
  for (let count = 2; count <= LONGEST_RUN; count++) {
    const runs = [
      accounts.slice(Math.max(0, at - count), at),
      accounts.slice(at + 1, at + 1 + count),
    ];
    if (runs.some((run) => run.length === count && isSumOf(accounts[at], run))) return true;
  }
  return false;
}

/** The file's `own` total, if it has one; the `parts` to add up, each with a `sign`; and the `questions` about them. */
function rolesOf(accounts, answers) {
  if (accounts.length === 1) return { own: accounts[0], parts: [], questions: [] };
  const questionOf = (account) => {
    const name = `role ${account.key}`;
    const options = ['total', 'account', 'debt', 'other'].map((value) => ({ value }));
    return { name, account, options, answer: answers[name] };
  };
  const besides = (one) => accounts.filter((other) => other !== one);
  const named = accounts.filter(({ name }) => NAMES_TOTAL.test(name));
  const chosen = accounts.find((account) => questionOf(account).answer === 'total');
  const own = named.length === 1 ? named[0] : chosen;

  if (own) {
    // Accounts can be left out of a total only if they are what it adds up.
    const plain = besides(own).filter((one) => !mayBeOther(one));
    const owing = (some) => some.map((one) => ({ ...one, sign: mayBeDebt(one) ? -1 : 1 }));
    const parts = [besides(own), accounts.slice(0, accounts.indexOf(own)), plain]
      .flatMap((some) => [some, owing(some)])
      .find((some) => some.length > 1 && isSumOf(own, some));
    return { own, parts: parts ?? [], questions: own === chosen ? [questionOf(own)] : [] };
  }

  const isInDoubt = (one, at) => mayBeOther(one) || mayBeDebt(one) || mayBeSubtotal(accounts, at);
  const parts = accounts
    .filter((one) => questionOf(one).answer !== 'other')
    .map((one) => ({ ...one, sign: questionOf(one).answer === 'debt' ? -1 : 1 }));
  return { parts, questions: accounts.filter(isInDoubt).map(questionOf) };
}

/** A formula gives 0 until its row is filled in, so zeros after the last real total are no totals. */
function filledIn({ entries }) {
  const lastDay = entries.reduce(
    (last, { day, amount }) => (amount !== 0 && day > last ? day : last),
    '',
  );
  return entries.filter(({ day }) => day <= lastDay);
}

/**
 * @param {{ accounts: object[], badRows: object[] }} read From `readAccounts`.
 * @param {object} answers By the `name` of each question; and `leftOut`, the keys of accounts that are switched off.
 * @returns `questions`, as for `readAccounts`. Once all are answered: the `totals`, the `badRows`, and the
 *   `accounts` that can be switched, each with the first day into which it was `carried`, if any.
 */
export function addUp(read, { leftOut = [], ...answers }) {
  const all = read.accounts.map((account) => ({ ...account, ...byMonth(account.entries) }));
  const { own, parts, questions } = rolesOf(all, answers);
  if (questions.some(({ answer }) => !answer)) return { questions };

  const filled = own ? filledIn(own) : [];
  const ownTotals = byMonth(filled);
  const used = [ownTotals, ...parts];
  const clashes = used.flatMap((one) =>
    one.clashes.map(({ row, day }) => ({ row, day, kind: 'clash' })),
  );
  const [totals, badRows] = [[], [...read.badRows, ...clashes]];
  const accounts = parts.map((part) => ({ ...part, isOn: !leftOut.includes(part.key), held: 0 }));
  const heldIn = (isOn) =>
    sumOf(accounts.filter((one) => one.isOn === isOn).map(({ held }) => held));

  for (const month of [...new Set(used.flatMap(({ months }) => [...months.keys()]))].sort()) {
    const ownEntry = ownTotals.months.get(month);
    const { day, row } = used
      .flatMap(({ months }) => months.get(month) ?? [])
      .reduce((last, entry) => (entry.day > last.day ? entry : last));
    for (const account of accounts) {
      const entry = account.months.get(month);
      // The file's own total counts an empty cell as 0.
      if (entry || ownEntry) account.held = (account.sign ?? 1) * (entry?.amount ?? 0);
      else if (account.held) account.carried ??= day;
    }
    const total = ownEntry ? sumOf([ownEntry.amount, -heldIn(false)]) : heldIn(true);
    if (total >= 0 && total <= MAX_TOTAL) totals.push({ day, total });
    else if (!Number.isNaN(total))
      badRows.push({ row, day, kind: total < 0 ? 'negative' : 'tooLarge' });
    else if (!badRows.some((bad) => bad.row === row)) badRows.push({ row, day, kind: 'unknown' });
  }
  const filledCount = totals.findLastIndex(({ total }) => total > 0) + 1;
  return {
    questions,
    totals: totals.slice(0, filledCount),
    badRows: badRows.sort((a, b) => a.row - b.row),
    accounts,
    ownName: all.length > 1 && own?.name,
    hasUnfilled: filledCount < totals.length || filled.length < own?.entries.length,
    hasMerged: all.some(({ entries, months }) => entries.length > months.size),
  };
}
