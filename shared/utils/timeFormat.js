// Dates, ages and spans of time, in words.
import { dayOfMonth, dayOfMonthIndex, monthNumberOf, yearOf } from '@/engine';

// date-fns' `format` parses its pattern on each call, and a dial step writes four dates.
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const monthName = (day) => MONTHS[monthNumberOf(day) % 12];

export const longMonth = (day) => `${monthName(day)} ${yearOf(day)}`;
export const shortMonth = (day) => `${monthName(day).slice(0, 3)} ${yearOf(day)}`;
export const longDay = (day) => `${dayOfMonth(day)} ${longMonth(day)}`;
export const shortDay = (day) => `${dayOfMonth(day)} ${shortMonth(day)}`;

/** "January 2064": the month in which someone reaches an age. */
export const monthAtAgeText = (birthDate, age) =>
  longMonth(dayOfMonthIndex(birthDate, Math.round(age * 12)));

/** "today", or "on 31 January 2027". */
export const dayPhrase = (day, today, writeDay = longDay) =>
  day === today ? 'today' : `on ${writeDay(day)}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const spanText = (months) =>
  [months >= 12 && `${Math.floor(months / 12)} y`, months % 12 > 0 && `${months % 12} m`]
    .filter(Boolean)
    .join(' ');

/** "51 y 2 m": the age in a month of a projection. */
export const ageAt = ({ ageMonths }, monthIndex) => spanText(ageMonths + monthIndex);

export const countdownText = ({ years, months, days }) => `${years} y ${months} m ${days} d`;

/** Replaces "y", "m" and "d" with words, since screen readers say "metres" for "m". */
export const spoken = (text) =>
  text.replace(/(\d+) ([ymd])\b/g, (_, count, unit) =>
    countOf(Number(count), { y: 'year', m: 'month', d: 'day' }[unit]),
  );
