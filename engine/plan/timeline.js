// Ages as month indexes. An account or an event goes by the user's age, or by the partner's.
import { ageInMonths, monthsBetween } from './calendar';
import { FINAL_AGE } from './limits';

/**
 * @typedef {object} Timeline Where month 0 lies in a household's life. A projection is one too.
 * @property {number} ageMonths
 * @property {number} partnerAgeMonths The user's own, with no partner.
 * @property {number | null} stoppedIn The month in which work stopped, 0 or earlier; null while working.
 */

/** @returns {Timeline} */
export const timelineOf = ({ birthDate, partnerBirthDate, stoppedOn }, day) => {
  const ageMonths = ageInMonths(birthDate, day);
  return {
    ageMonths,
    partnerAgeMonths: partnerBirthDate ? ageInMonths(partnerBirthDate, day) : ageMonths,
    stoppedIn: stoppedOn ? Math.min(0, monthsBetween(day, stoppedOn)) : null,
  };
};

/** The month index in which an age falls, for someone who is `ageMonths` old in month 0. */
export const monthAtAge = (age, ageMonths) => Math.round(age * 12) - ageMonths;

/** An age in months as it is stored. Two decimals tell the month: 59.58 is 59 years and 7 months. */
export const ageOfMonths = (months) => Math.round((months * 100) / 12) / 100;

/** The age in month 0 of whoever an account or event belongs to. */
export const ownerAgeOf = ({ isPartners }, timeline) =>
  isPartners ? timeline.partnerAgeMonths : timeline.ageMonths;

/** The month in which the user turns 100. */
export const lastMonthOf = ({ ageMonths }) => FINAL_AGE * 12 - ageMonths;

/** The month to which the money must last: the one in which the younger of a couple turns 100. */
export const endMonthOf = ({ ageMonths, partnerAgeMonths }) =>
  FINAL_AGE * 12 - Math.min(ageMonths, partnerAgeMonths);

/**
 * The month in which an account opens: 0 or earlier if it is open now. Without a month of stopping, that
 * goes by its age alone.
 */
export function unlockMonthOf(account, timeline, stopMonth = timeline.stoppedIn) {
  const { lockedUntilAge, opensYearsAfterStop = null } = account;
  if (!lockedUntilAge) return 0;
  const byAge = monthAtAge(lockedUntilAge, ownerAgeOf(account, timeline));
  const opensEarly = stopMonth !== null && opensYearsAfterStop !== null;
  const early = opensEarly ? stopMonth + 12 * opensYearsAfterStop : Infinity;
  return Math.min(byAge, early, endMonthOf(timeline));
}

export const isStillLocked = (account, profile, day) =>
  unlockMonthOf(account, timelineOf(profile, day)) > 0;
