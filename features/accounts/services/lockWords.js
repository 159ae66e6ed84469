// An account's lock in words: on its row, and under its fields.
import { isStillLocked } from '@/engine';
import { goesByPartner, ownerMonthText } from '@/shared/utils/owners';
import { countOf, exactAgeText } from '@/shared/utils/timeFormat';

/** "5 years after you stop" */
function afterStopping(years, { stoppedOn }, verb = 'stop') {
  const stop = stoppedOn ? 'you stopped' : `you ${verb}`;
  return years === 0 ? `when ${stop}` : `${countOf(years, 'year')} after ${stop}`;
}

/** "Locked until 59.5, or 5 years after you stop". Null once the account is open. */
export function lockSummary(account, profile, today, format, verb) {
  if (!isStillLocked(account, profile, today)) return null;
  const { lockedUntilAge, opensYearsAfterStop: years = null } = account;
  const whose = goesByPartner(account, profile) ? 'your partner is ' : '';
  const early = years === null ? '' : `, or ${afterStopping(years, profile, verb)}`;
  return `Locked until ${whose}${exactAgeText(lockedUntilAge, format)}${early}`;
}

export function usualLockHelp({ type }, { isUS }) {
  if (!isUS) return 'Many such accounts are locked until an age.';
  return type === 'hsa'
    ? 'Usually from 65, or any time for medical costs.'
    : 'Usually from 59½, without a penalty.';
}

/** For a `lock` as it is being typed. */
export function lockAgeHelp(lock, profile, today) {
  const { lockedUntilAge, opensYearsAfterStop: years = null } = lock;
  if (!lockedUntilAge) return 'Until then, you live on your other accounts.';
  const isPartners = goesByPartner(lock, profile);
  if (!isStillLocked({ lockedUntilAge, isPartners }, profile, today))
    return `${isPartners ? 'Your partner has' : 'You have'} reached that age, so this account is open.`;

  const month = ownerMonthText(lock, profile, lockedUntilAge);
  const when = isPartners ? `${month}, when your partner is that age` : month;
  return `Opens ${years === null ? 'in' : 'by'} ${when}.`;
}

export function earlyAccessHelp({ type, opensYearsAfterStop: years = null }, profile, { isUS }) {
  if (years !== null) return `Opens ${afterStopping(years, profile)}, if that is sooner.`;
  return isUS && type === 'pretax'
    ? 'Enter 5 for a Roth ladder, or 0 for the rule of 55.'
    : 'If stopping work opens it sooner. 0 is straight away.';
}
