// Days are 'YYYY-MM-DD' strings in the device's own calendar, and never pass through UTC.
import { addMonths } from 'date-fns/addMonths';

const twoDigits = (number) => (number < 10 ? `0${number}` : number);

export const dayOfMonth = (day) => +day.slice(8);

export const yearOf = (day) => +day.slice(0, 4);

/** Months since January of year 0, so that month arithmetic is plain addition. */
export const monthNumberOf = (day) => yearOf(day) * 12 + +day.slice(5, 7) - 1;

/** By the calendar: from 31 January to 1 February is one month. */
export const monthsBetween = (from, to) => monthNumberOf(to) - monthNumberOf(from);

const firstDayOf = (monthNumber) =>
  `${Math.floor(monthNumber / 12)}-${twoDigits((monthNumber % 12) + 1)}-01`;

/** Month 0 is today, and month k the 1st of the k-th month after this one. */
export const dayOfMonthIndex = (today, monthIndex) =>
  monthIndex === 0 ? today : firstDayOf(monthNumberOf(today) + monthIndex);

/** Noon, because a clock change can skip midnight. */
export const localNoonOf = (day) =>
  new Date(yearOf(day), monthNumberOf(day) % 12, dayOfMonth(day), 12);

export const localDayOf = (date) =>
  `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;

/** Day 0 of the next month. A month's length is the same everywhere, and Hermes is slow with local times. */
const daysIn = (monthNumber) =>
  new Date(Date.UTC(Math.floor(monthNumber / 12), (monthNumber % 12) + 1, 0)).getUTCDate();

export const isDay = (text) =>
  typeof text === 'string' &&
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-(?!00)\d\d$/.test(text) &&
  dayOfMonth(text) <= daysIn(monthNumberOf(text));

/** A day that the shorter month lacks becomes its last day. */
export const shiftMonths = (day, months) => localDayOf(addMonths(localNoonOf(day), months));

/** Someone born on 29 February has their birthday on 1 March in other years. */
export const completedYears = (birthDate, today) =>
  yearOf(today) - yearOf(birthDate) - (today.slice(5) < birthDate.slice(5) ? 1 : 0);

/** Whole months first, then the days left over. `to` is not before `from`. */
export function calendarDifference(from, to) {
  const fromDay = dayOfMonth(from);
  const borrows = dayOfMonth(to) < fromDay;
  const months = monthsBetween(from, to) - (borrows ? 1 : 0);
  const days = borrows
    ? Math.max(0, daysIn(monthNumberOf(to) - 1) - fromDay) + dayOfMonth(to)
    : dayOfMonth(to) - fromDay;
  return { years: Math.floor(months / 12), months: months % 12, days };
}

/** Calendar months since the birth month. A clock that was reset can be earlier, which gives 0. */
export const ageInMonths = (birthDate, today) => Math.max(0, monthsBetween(birthDate, today));

/** The age on a day, in calendar months, short of a birthday that has not come yet. */
export const ageMonthsOn = ({ birthDate }, day) =>
  Math.min(monthsBetween(birthDate, day), completedYears(birthDate, day) * 12 + 11);
