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

/** A month of a projection, as `write` puts it. */
export const monthAt = ({ startDay }, monthIndex, write = longMonth) =>
  write(dayOfMonthIndex(startDay, monthIndex));

export const longDay = (day) => `${dayOfMonth(day)} ${longMonth(day)}`;
export const shortDay = (day) => `${dayOfMonth(day)} ${shortMonth(day)}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

const abbreviated = (count, unit) => `${count} ${unit[0]}`;

/**
 * "2 y 3 m". With `countOf` as `write` it is "2 years 3 months", which screen readers need: they say
 * "metres" for "m".
 */
export const spanText = (months, write = abbreviated) =>
  [
    months >= 12 && write(Math.floor(months / 12), 'year'),
    months % 12 > 0 && write(months % 12, 'month'),
  ]
    .filter(Boolean)
    .join(' ');

/** A stored age: "62 y 4 m", but a whole or a half year as people say it, "59.5". */
export const exactAgeText = (age, { number }) =>
  Number.isInteger(age * 2) ? number(age) : unbroken(spanText(Math.round(age * 12)));

/** "51 y 2 m": the age in a month of a projection. */
export const ageAt = ({ ageMonths }, monthIndex) => spanText(ageMonths + monthIndex);

export const countdownText = ({ years, months, days }, write = abbreviated) =>
  `${write(years, 'year')} ${write(months, 'month')} ${write(days, 'day')}`;

/** Keeps a short phrase on one line. */
export const unbroken = (text) => text.replaceAll(' ', '\u00a0');
