// What each account should hold today, and the one standing: the total less the planned total.
import {
  dayOfMonth,
  isStillLocked,
  kindOf,
  monthsBetween,
  roundToCents,
  shiftMonths,
} from '../plan';
import { isFromBefore } from './balances';
import { withBooks } from './books';
import { carryWithPrices, mapBalances, OTHER, totalOf } from './carry';

/** Within this share of the total is on plan. */
const ON_PLAN = 0.005;

/** Past this share of the total, money with no account of its own could make a partial check-in wrong. */
const MOST_UNPLACED = 0.01;

/** Whole units ahead or, if negative, behind; and 0 for on plan. */
export const aheadBy = ({ ahead, total }) =>
  Math.abs(ahead) <= Math.max(1, total * ON_PLAN) ? 0 : Math.round(ahead);

/** Whether a plan goes back before this month, so that there is something to be ahead of or behind. */
export const hasPast = ({ accounts, profile }, today) =>
  accounts.length > 0 && monthsBetween(profile.books.startedOn, today) > 0;

/** How far today is past the day of the month at which the books stand, in months of 30 days. */
export const partOfMonth = ({ profile }, today) =>
  (Math.min(30, dayOfMonth(today)) - Math.min(30, profile.books.dayOfMonth)) / 30;

/** The ledger moves a month at a time. This moves some balances on, or back, by a `part` of its next month. */
export function movedByDays(saved, balances, part) {
  if (part === 0) return balances;
  const { day } = saved.profile.books;
  // What happens all at once is left out: one-offs, and the emptying of an account down to its limit.
  const steadily = {
    ...saved,
    events: saved.events.filter((event) => !kindOf(event).isOnce),
    accounts: saved.accounts.map((account) =>
      balances[account.id] > (account.keepUpTo ?? Infinity)
        ? { ...account, keepUpTo: balances[account.id], limitPricedOn: day }
        : account,
    ),
  };
  const next = carryWithPrices(steadily, balances, day, shiftMonths(day, 1)).balances;
  return mapBalances(balances, (amount, key) => amount + part * (next[key] - amount));
}

/** What each account, and other savings, should hold today. */
export const expectedBalances = (saved, today) =>
  movedByDays(saved, saved.profile.books.expected, partOfMonth(saved, today));

export const holdsOtherSavings = ({ profile }) => profile.books.expected[OTHER] >= 1;

/** The ids of the open accounts with no balance of this month, and `OTHER` if other savings hold anything. */
export const openEstimateIds = (saved, today) => [
  ...saved.accounts
    .filter(
      (account) => isFromBefore(today)(account) && !isStillLocked(account, saved.profile, today),
    )
    .map(({ id }) => id),
  ...(holdsOtherSavings(saved) ? [OTHER] : []),
];

/**
 * Those of them that a check-in cannot do without. The plan cannot know which account paid or took a sum: a
 * purchase paid from a fund, with only the cash entered, would never leave the total.
 */
export function neededBalanceIds(saved, today) {
  const { unplaced, expected } = saved.profile.books;
  const most = MOST_UNPLACED * Math.max(0, totalOf(expected, saved.accounts));
  return unplaced > most ? openEstimateIds(saved, today) : [];
}

/** Sets the planned balances to the present ones. */
export const measuredFrom = (saved, today) =>
  withBooks(saved, { planned: saved.profile.books.expected, since: today, standing: null });

export function withStanding(saved, today) {
  if (!hasPast(saved, today)) return measuredFrom(saved, today);
  const [expected, planned, total] = ['expected', 'planned', 'estimated'].map((name) =>
    roundToCents(totalOf(saved.profile.books[name], saved.accounts)),
  );
  const standing = {
    day: today,
    total: Math.max(0, total),
    ahead: roundToCents(expected - planned) + 0,
  };
  return withBooks(saved, { standing });
}
