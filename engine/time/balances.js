// The days of a plan's balances.
import { addDays } from 'date-fns/addDays';
import memoizeOne from 'memoize-one';
import { localDayOf, localNoonOf, monthsBetween, shiftMonths } from '../plan';

/** The day is stored, since the moment falls on another day, or in another month, further east. */
export const balanceDayOf = (account) =>
  account.balanceDay ?? localDayOf(new Date(account.updatedAt));

/** Null with no account. Every step of a drag asks about the same accounts. */
export const newestDayOf = memoizeOne((accounts) =>
  accounts.map(balanceDayOf).reduce((newest, day) => (newest > day ? newest : day), null),
);

/** The day on which balances were last saved, which can outlive the account that it was for. */
export const checkInDayOf = ({ profile, accounts }) =>
  profile.estimates?.checkInDay ?? newestDayOf(accounts);

/** The last day up to which a plan's balances are known or have been estimated; or null. */
export const knownUntil = ({ profile, accounts }) =>
  profile.estimates?.day ?? newestDayOf(accounts);

/** Today; or tomorrow, for someone who saved on that day and has since travelled west. */
export function presentDayOf(saved, today) {
  const known = knownUntil(saved);
  return known > today && known === localDayOf(addDays(localNoonOf(today), 1)) ? known : today;
}

export const isFromBefore = (day) => (account) => monthsBetween(balanceDayOf(account), day) > 0;

/** A test for accounts whose balance is over a month old. */
export function staleTest(today) {
  const oldestFreshDay = shiftMonths(today, -1);
  return (account) => balanceDayOf(account) < oldestFreshDay;
}
