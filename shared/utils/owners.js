// Whose ages a lock or an event goes by.
import { dayOfMonthIndex } from '@/engine';
import { longMonth } from './timeFormat';

/** With no partner in the profile, every age is the user's own. */
export const goesByPartner = ({ isPartners }, { partnerBirthDate }) =>
  Boolean(isPartners && partnerBirthDate);

export const ownerBirthDateOf = (item, profile) =>
  goesByPartner(item, profile) ? profile.partnerBirthDate : profile.birthDate;

/** "March 2027": the month in which the owner of a lock or an event is an age. */
export const ownerMonthText = (item, profile, age) =>
  longMonth(dayOfMonthIndex(ownerBirthDateOf(item, profile), Math.round(age * 12)));
