// An account's lock in words: on its row, and under its fields.
import { isStillLocked } from '@/engine';
import { goesByPartner, ownerBirthDateOf } from '@/shared/utils/owners';
import { countOf, monthAtAgeText } from '@/shared/utils/timeFormat';

const EARLY_CASES =
  'In the US, enter 5 for a Roth ladder. For the rule of 55, enter 0, but only if you leave that job in or after the year you turn 55.';

/** "5 years after you stop" */
function afterStopping(years, { stoppedOn }) {
  const stop = stoppedOn ? 'you stopped' : 'you stop';
  return years === 0 ? `when ${stop}` : `${countOf(years, 'year')} after ${stop}`;
}

/** "Locked until 59.5, or 5 years after you stop". Null once the account is open. */
export function lockSummary(account, profile, today, { number }) {
  if (!isStillLocked(account, profile, today)) return null;
  const { lockedUntilAge, opensYearsAfterStop: years = null } = account;
  const whose = goesByPartner(account, profile) ? 'your partner is ' : '';
  const early = years === null ? '' : `, or ${afterStopping(years, profile)}`;
  return `Locked until ${whose}${number(lockedUntilAge, 2)}${early}`;
}

/** For a `lock` as it is being typed. */
export function lockAgeHelp(lock, profile, today, isForRetirement) {
  const { lockedUntilAge, opensYearsAfterStop: years = null } = lock;
  if (!lockedUntilAge) {
    return isForRetirement
      ? 'Is it locked until an age? Often 59½ in the US, and 57 in the UK from 2028. If not, leave this empty.'
      : 'Leave it empty if you can draw on it at any age.';
  }
  const isPartners = goesByPartner(lock, profile);
  if (!isStillLocked({ lockedUntilAge, isPartners }, profile, today))
    return `${isPartners ? 'Your partner has' : 'You have'} reached that age, so this account is open.`;

  const month = monthAtAgeText(ownerBirthDateOf(lock, profile), lockedUntilAge);
  const when = isPartners ? `${month}, when your partner is that age` : month;
  if (years !== null) return `Opens by ${when}.`;
  return `Opens in ${when}. Until then, you ${profile.stoppedOn ? '' : 'would '}live on your other accounts.`;
}

export function earlyAccessHelp(years = null, profile) {
  const meaning =
    years === null
      ? 'If you can reach it early.'
      : `Opens ${afterStopping(years, profile)}, if that is sooner.`;
  return `${meaning} ${EARLY_CASES}`;
}
