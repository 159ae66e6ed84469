// Dates as spreadsheets write them: "2025-10-31", "31.10.2025", "10/31/25", "Oct 2025".
import memoizeOne from 'memoize-one';
import { isDay, yearOf } from '@/engine';

/** The orders in which a date of three short numbers can give its day, month and year. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];

/** The day of the year that a year alone can stand for. */
const YEAR_DAYS = { yearEnd: '12-31', yearStart: '01-01' };
export const YEAR_ORDERS = Object.keys(YEAR_DAYS);

const FIRST_YEAR = 1900;
/** Excel's plain CSV is not UTF-8, so the "û" of "août" arrives as this. */
const UNREADABLE = '\ufffd';
/** `undefined` is the device's own. The first language that knows a word decides its month. */
const LANGUAGES = ['en', undefined, 'de', 'fr', 'es', 'it', 'pt', 'nl'];
const TIME = /[t ,]+\d{1,2}:\d\d.*$/;
const WORDS = /[^\d\s.,/'’-]+/g;
/** A weekday, the "st" of "1st", the "de" of "1 de mayo", and the units of "2025年10月". */
const FILLER =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)(?:\w*day)?|st|nd|rd|th|er|de|of|г|[年月日년월일])$/;

const plain = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize()
    .trim();

/** For each language, a function that gives its names for each month. */
const MONTH_NAMES = LANGUAGES.map((language) =>
  memoizeOne(() => {
    const writers = ['long', 'short'].map(
      (month) => new Intl.DateTimeFormat(language, { month, calendar: 'gregory', timeZone: 'UTC' }),
    );
    return Array.from({ length: 12 }, (_, month) =>
      writers.map((writer) => plain(writer.format(Date.UTC(2001, month, 15)))),
    );
  }),
);

/** From 1 to 12, for a name or its first three letters or more. "Jui" is neither juin nor juillet. */
function monthNamed(word) {
  if (word.length < 3 || word.split(UNREADABLE).length > 2) return null;
  const starts = (name) =>
    [...word].every((letter, at) => letter === name[at] || (letter === UNREADABLE && name[at]));
  for (const names of MONTH_NAMES) {
    const fits = names().map((forms) => forms.some(starts));
    if (fits.filter(Boolean).length === 1) return fits.indexOf(true) + 1;
  }
  return null;
}

export const isYear = (cell) => /^(19|20)\d\d$/.test(cell);

/** From 1 to 12, for a cell that holds a month and no year; else null. */
export const monthAlone = (cell) =>
  /^(0?[1-9]|1[0-2])$/.test(cell)
    ? Number(cell)
    : /\d/.test(cell)
      ? null
      : monthNamed(plain(cell).replace('.', ''));

/** `[year, month, day]` around a month's name. "Oct-25" is how Excel writes October 2025. */
function namedParts(month, numbers, text) {
  const [first, second] = numbers;
  if (numbers.length === 2)
    return first.length === 4 ? [first, month, second] : [second, month, first];
  const isDayAlone = /^\d\d?\D/.test(text);
  return numbers.length === 1 && !isDayAlone ? [first, month] : null;
}

function numberedParts(numbers, text, order) {
  const [first, second, third] = numbers;
  if (numbers.length === 1) return /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1);
  // "2025.10" and "1,2025" are amounts.
  if (numbers.length === 2 && /^\d{4}\.|,/.test(text)) return null;
  if (numbers.length > 3) return null;
  if (first.length === 4) return numbers;
  if (numbers.length === 2) return second.length === 4 ? [second, first] : null;
  if (order === 'ymd') return /^\d\d-\d\d-\d\d$/.test(text) ? numbers : null;
  return order === 'dmy' ? [third, second, first] : [third, first, second];
}

/** A year of two digits is at most 20 years ahead. */
function fullYear(digits, today) {
  if (digits.length !== 2) return Number(digits);
  const year = 2000 + Number(digits);
  return year > yearOf(today) + 20 ? year - 100 : year;
}

/** The day that a text means, or null. A month alone is dated its 1st. */
export function readDay(cell, order, today) {
  if (order in YEAR_DAYS) return isYear(cell) ? `${cell}-${YEAR_DAYS[order]}` : null;
  const text = plain(cell).replace(TIME, '');
  const numbers = text.match(/\d+/g);
  const words = (text.match(WORDS) ?? []).filter((word) => !FILLER.test(word));
  if (!numbers || words.length > 1) return null;

  const named = words.length === 1 && monthNamed(words[0]);
  if (named === null) return null;
  const parts = named ? namedParts(named, numbers, text) : numberedParts(numbers, text, order);
  if (!parts) return null;
  const [year, month, date = 1] = parts;
  const twoDigits = (number) => String(number).padStart(2, '0');
  const day = `${fullYear(year, today)}-${twoDigits(month)}-${twoDigits(date)}`;
  return isDay(day) && yearOf(day) >= FIRST_YEAR ? day : null;
}

/**
 * Those of some orders that the cells leave open, each with the `days` that it gives. An order is ruled out by
 * another that reads every cell that it does, and either reads more or gives the same days. It is work, for `useWork`.
 */
export function* possibleOrders(cells, today, orders = DATE_ORDERS) {
  const readings = orders.map((order) => ({ order, days: [] }));
  // A long file repeats its dates, as with one row for each account.
  const known = new Map();
  for (const cell of cells) {
    if (!known.has(cell)) {
      known.set(
        cell,
        orders.map((order) => readDay(cell, order, today)),
      );
      yield;
    }
    known.get(cell).forEach((day, at) => readings[at].days.push(day));
  }
  const covers = (one, other) => other.days.every((day, at) => !day || one.days[at]);
  const agrees = (one, other) => other.days.every((day, at) => day === one.days[at]);
  return readings.filter(
    (own, place) =>
      !readings.some(
        (other, at) =>
          covers(other, own) && (!covers(own, other) || (at < place && agrees(other, own))),
      ),
  );
}
