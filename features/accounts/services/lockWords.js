// An account's lock in words: on its row, and under its fields.
import { isStillLocked, yearOf } from '@/engine';
import { goesByPartner, ownerBirthDateOf, ownerMonthText } from '@/shared/utils/owners';
import { countOf } from '@/shared/utils/timeFormat';

const RULE_OF_55_AGE = 55;
const USUAL_AGES = 'Often 59½ in the US, and 57 in the UK from 2028.';
const IF_OPEN = 'Leave it empty if you can draw on it at any age.';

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

/** For a `lock` as it is being typed. It `isAsked` about just after a retirement type is chosen. */
export function lockAgeHelp(lock, profile, today, { isForRetirement, isAsked }) {
  const { lockedUntilAge, opensYearsAfterStop: years = null } = lock;
  if (!lockedUntilAge) {
    if (isAsked) return `Is it locked until an age? ${USUAL_AGES} If not, leave this empty.`;
    return isForRetirement ? `${USUAL_AGES} ${IF_OPEN}` : IF_OPEN;
  }
  const isPartners = goesByPartner(lock, profile);
  if (!isStillLocked({ lockedUntilAge, isPartners }, profile, today))
    return `${isPartners ? 'Your partner has' : 'You have'} reached that age, so this account is open.`;

  const month = ownerMonthText(lock, profile, lockedUntilAge);
  const when = isPartners ? `${month}, when your partner is that age` : month;
  if (years !== null) return `Opens by ${when}.`;
  return `Opens in ${when}. Until then, you ${profile.stoppedOn ? '' : 'would '}live on your other accounts.`;
}

export function earlyAccessHelp(lock, profile) {
  const { opensYearsAfterStop: years = null } = lock;
  const meaning =
    years === null
      ? 'If you can reach it early.'
      : `Opens ${afterStopping(years, profile)}, if that is sooner.`;
  const leaving = goesByPartner(lock, profile)
    ? 'your partner leaves that job then, in or after the year they turn 55'
    : 'you leave that job in or after the year you turn 55';
  return `${meaning} In the US, enter 5 for a Roth ladder, or 0 for the rule of 55 if ${leaving}.`;
}

/** The note under an account's form, if it opens on stopping and that is too soon for the rule of 55. */
export function ruleOf55Note(id, { plan: { accounts, profile }, projection }) {
  const account = accounts.find((one) => one.id === id);
  const stopDay = profile.stoppedOn ?? projection.fiDate;
  if (account?.opensYearsAfterStop !== 0 || !stopDay) return null;
  const firstYear = yearOf(ownerBirthDateOf(account, profile)) + RULE_OF_55_AGE;
  if (yearOf(stopDay) >= firstYear) return null;
  return {
    text: `If you are counting on the rule of 55, it doesn't cover stopping before ${firstYear}.`,
    brief: 'Too soon for the rule of 55',
    tone: 'caution',
  };
}
