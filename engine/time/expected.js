// What each account should hold today, and how the balances that are entered compare.
import { clampTo, dayOfMonth, monthNumberOf, monthsBetween, roundToCents } from '../plan';
import { arrivedOneOffs } from './arrivals';
import { balanceDayOf, isFromBefore, knownUntil } from './balances';
import { carry, NO_ACCOUNT, share } from './carry';
import { estimatesFrom, withoutLaterEstimates } from './standing';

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
export function expectedBalances(stored, today, happened = arrivedOneOffs(stored, today)) {
  if (stored.accounts.length === 0) return new Map();
  const saved = withoutLaterEstimates(stored, today);
  // Only someone who works can have a shortfall, which their later saving makes up.
  const least = saved.profile.stoppedOn ? 0 : -Infinity;
  const days = daysWorth(saved, today);
  const holdings = carried(saved, monthNumberOf(today), happened);
  return new Map(holdings.map(({ id, amount }, at) => [id, Math.max(least, amount + days[at])]));
}

/**
 * @typedef {object} OneOffShares Which accounts today's one-offs were paid into or out of. It is stored with
 *   the estimates, so that a balance which is added or corrected that day counts as if it came with the first.
 * @property {Record<string, number>} shares By id: shown by a balance, or else guessed.
 * @property {number} min All that was paid out, as a negative sum.
 * @property {number} max All that was paid in.
 */

const sumOf = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);

/** @returns {OneOffShares | undefined} */
function oneOffSharesOf(saved, today, { happened, expected }) {
  const { day, oneOffs } = saved.profile.estimates ?? {};
  if (happened.length === 0) return day === today ? oneOffs : undefined;
  const without = expectedBalances(saved, today, []);
  const shares = [...expected].map(([id, amount]) => [id, amount - without.get(id)]);
  return {
    shares: Object.fromEntries(shares),
    min: sumOf(shares.map(([, amount]) => Math.min(0, amount))),
    max: sumOf(shares.map(([, amount]) => Math.max(0, amount))),
  };
}

/**
 * The plan guesses which accounts paid for a one-off. If only some are entered, they show how much of it
 * was really theirs, and the `others` must take the rest.
 * @returns The `moves` that this makes to those others, by id, and the `oneOffs` to store.
 */
function placeOneOffs({ shares, min, max }, gaps, { others, month }) {
  const isOther = new Set(others.map(({ id }) => id));
  const known = Object.entries(shares).map(([id, amount]) => [id, amount + (gaps.get(id) ?? 0)]);
  const [shown, guessed] = [false, true].map((side) =>
    sumOf(known.filter(([id]) => isOther.has(id) === side).map(([, amount]) => amount)),
  );
  const open = others.filter(({ opensIn }) => opensIn <= month);
  const placed = open.map((holding) => ({ ...holding }));
  share(placed, min + max - clampTo(shown, { min, max }) - guessed);

  const moves = new Map(placed.map(({ id, amount }, at) => [id, amount - open[at].amount]));
  const after = known.map(([id, amount]) => [id, roundToCents(amount + (moves.get(id) ?? 0))]);
  return { moves, oneOffs: { shares: Object.fromEntries(after), min, max } };
}

/**
 * What saving some balances shows.
 * @param {Map<string, number>} entered By id. It may have accounts that are new.
 * @returns {{ gaps: Map<string, number>, estimates?: object }} How far each account that was there is
 *   above what was expected, with `NO_ACCOUNT` for a correction to the others; and the estimates that
 *   are left, if any account is still older.
 */
export function compareBalances(saved, today, entered, { happened, moved }) {
  const expected = expectedBalances(saved, today, happened);
  const gaps = new Map();
  for (const [id, balance] of entered)
    if (expected.has(id)) gaps.set(id, balance - expected.get(id));

  const older = saved.accounts.filter(isFromBefore(today)).filter(({ id }) => !entered.has(id));
  if (older.length === 0) return { gaps };
  const month = monthNumberOf(today);
  const ids = new Set(older.map(({ id }) => id));
  const others = carried(saved, month, happened).filter(({ id }) => ids.has(id));
  const days = { day: today, checkInDay: today, priceRise: 1 };
  const guess = oneOffSharesOf(saved, today, { happened, expected });
  if (!guess) return { gaps, estimates: estimatesFrom(others, days) };

  // A new account of about the size of a windfall is where the windfall went.
  const [holder] =
    [...entered].find(
      ([id, balance]) =>
        !expected.has(id) &&
        !moved.includes(id) &&
        happened.length > 0 &&
        Math.abs(balance - guess.max) < guess.max / 10,
    ) ?? [];
  if (holder) {
    guess.shares[holder] = 0;
    gaps.set(holder, guess.max);
  }

  const { moves, oneOffs } = placeOneOffs(guess, gaps, { others, month });
  gaps.set(NO_ACCOUNT, sumOf([...moves.values()]));
  const placed = others.map(({ id, amount }) => ({ id, amount: amount + (moves.get(id) ?? 0) }));
  return { gaps, estimates: { ...estimatesFrom(placed, days), oneOffs } };
}
