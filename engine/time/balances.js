// The days of a plan's balances.
import { addDays } from 'date-fns/addDays';
import { localDayOf, localNoonOf, monthsBetween, shiftMonths } from '../plan';

/** Null with no account. */
export const newestDayOf = (accounts) =>
  accounts.reduce((newest, { balanceDay }) => (newest > balanceDay ? newest : balanceDay), null);

/** Today; or tomorrow, for someone who saved on that day and has since travelled west. */
export function presentDayOf({ profile: { books } }, today) {
  const isTomorrow = books.day > today && books.day === localDayOf(addDays(localNoonOf(today), 1));
  return isTomorrow ? books.day : today;
}

export const isFromBefore = (day) => (account) => monthsBetween(account.balanceDay, day) > 0;

/** A test for accounts whose balance is over a month old. */
export function staleTest(today) {
  const oldestFreshDay = shiftMonths(today, -1);
  return ({ balanceDay }) => balanceDay < oldestFreshDay;
}
