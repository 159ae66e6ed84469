// What each account should hold today, and how the balances that are entered compare.
import { clampTo, dayOfMonth, monthNumberOf, monthsBetween } from '../plan';
import { arrivedOneOffs } from './arrivals';
import { balanceDayOf, isFromBefore, knownUntil } from './balances';
import { carry, NO_ACCOUNT, share } from './carry';
import { estimatesFrom } from './standing';

/** A gap this small, as a share of the total, is on plan. */
const ON_PLAN = 0.001;

/** Whole units ahead or, if negative, behind; and 0 for a gap too small to speak of. */
export const aheadBy = (gap, total) =>
  Math.abs(gap) <= Math.max(1, total * ON_PLAN) ? 0 : Math.round(gap);

/** A statement can only show money that is in an account: in the open ones, or else in any. */
function inAccounts(holdings, month) {
  const accounts = holdings.slice(0, -1);
  const open = accounts.filter(({ opensIn }) => opensIn <= month);
  share(open.length > 0 ? open : accounts, holdings.at(-1).amount);
  return accounts;
}

const carried = (saved, month, happened) => inAccounts(carry(saved, month, happened), month);

/**
 * The plan moves a month at a time, but a check-in can be on any day. So for each account this gives the
 * part of a month's change between the day of the month of its balance and today's, in months of 30 days.
 */
function daysWorth(saved, today) {
  const month = monthNumberOf(today);
  const dayIn = (day) => Math.min(30, dayOfMonth(day));
  const parts = saved.accounts.map((account) => (dayIn(today) - dayIn(balanceDayOf(account))) / 30);
  if (parts.every((part) => part === 0)) return parts;

  const hasLastMonth = monthsBetween(knownUntil(saved), today) > 0;
  const [last, now, next] = [-1, 0, 1].map((offset) => carried(saved, month + offset));
  return parts.map((part, at) => {
    const [from, to] = part < 0 && hasLastMonth ? [last, now] : [now, next];
    return part * (to[at].amount - from[at].amount);
  });
}

/**
 * What each account should hold today, by id.
 * @param {object[]} [happened] Those of `arrivedOneOffs` to count.
 * @returns {Map<string, number>}
 */
export function expectedBalances(saved, today, happened = arrivedOneOffs(saved, today)) {
  if (saved.accounts.length === 0) return new Map();
  const days = daysWorth(saved, today);
  const holdings = carried(saved, monthNumberOf(today), happened);
  return new Map(holdings.map(({ id, amount }, at) => [id, amount + days[at]]));
}

/**
 * The plan guesses which accounts paid for a one-off. If only some are entered, they show how much of it
 * was really theirs, and the others must take the rest. This is the sum to move to those others.
 */
function misplacedOneOffs(saved, today, { entered, expected }) {
  const without = expectedBalances(saved, today, []);
  const sumOver = (ids, amountOf) =>
    ids.reduce((sum, id) => sum + amountOf(id) - without.get(id), 0);
  const ids = [...entered.keys()].filter((id) => without.has(id));
  const whole = sumOver([...without.keys()], (id) => expected.get(id));
  const guessed = sumOver(ids, (id) => expected.get(id));
  const shown = sumOver(ids, (id) => entered.get(id));
  const limit = { min: Math.min(0, whole, guessed), max: Math.max(0, whole, guessed) };
  return guessed - clampTo(shown, limit);
}

/**
 * What saving some balances shows.
 * @param {Map<string, number>} entered By id. It may have accounts that are new.
 * @returns {{ gaps: Map<string, number>, estimates?: object }} How far each account that was there is
 *   above what was expected, with `NO_ACCOUNT` for a correction to the others; and the estimates that
 *   are left, if any account is still older.
 */
export function compareBalances(saved, today, entered, happened) {
  const expected = expectedBalances(saved, today, happened);
  const gaps = new Map();
  for (const [id, balance] of entered)
    if (expected.has(id)) gaps.set(id, balance - expected.get(id));

  const older = saved.accounts.filter(isFromBefore(today)).filter(({ id }) => !entered.has(id));
  if (older.length === 0) return { gaps };
  const month = monthNumberOf(today);
  const ids = new Set(older.map(({ id }) => id));
  const left = carried(saved, month, happened).filter(({ id }) => ids.has(id));
  const open = left.filter(({ opensIn }) => opensIn <= month);
  if (open.length > 0 && happened.length > 0) {
    const misplaced = misplacedOneOffs(saved, today, { entered, expected });
    share(open, misplaced);
    gaps.set(NO_ACCOUNT, misplaced);
  }
  return { gaps, estimates: estimatesFrom(left, { day: today, checkInDay: today, priceRise: 1 }) };
}
