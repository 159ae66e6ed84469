// Dates, ages and shifts of the date, in words.

import { dayOfMonth, monthNumberOf, yearOf } from '../../engine/calendar';
import { isDue } from '../../engine/projection';
import { BALANCES_REQUEST, NOT_REACHED } from '../constants/wording';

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

/** "today", or "on 31 January 2027". */
export const dayPhrase = (day, today, writeDay = longDay) =>
  day === today ? 'today' : `on ${writeDay(day)}`;

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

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

/**
 * A projection's date as a headline: "March 2048", "Reached" or "Not reached by 100". Once `today`
 * has come to it, "Due March 2048".
 */
export function resultTitle(projection, today, writeMonth = longMonth) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return capitalised(NOT_REACHED);
  if (isDue(projection, fiMonthIndex, today)) return `Due ${writeMonth(fiDate)}`;
  return fiMonthIndex === 0 ? 'Reached' : writeMonth(fiDate);
}

/** The same, to follow other words: "independent in March 2048". */
export function resultPhrase(projection, today) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return `target ${NOT_REACHED}`;
  if (isDue(projection, fiMonthIndex, today))
    return `target due since ${longMonth(fiDate)}, so ${BALANCES_REQUEST}`;
  return fiMonthIndex === 0 ? 'target reached' : `independent in ${longMonth(fiDate)}`;
}

const SHIFTS = {
  earlier: { tone: 'good', write: (months) => `−${spanText(months)}` },
  later: { tone: 'bad', write: (months) => `+${spanText(months)}` },
  same: { tone: 'muted', write: () => 'no change' },
  kept: { tone: 'muted', write: () => 'still reached' },
  gained: { tone: 'good', write: () => 'now within reach' },
  lost: { tone: 'bad', write: () => 'no longer reached by 100' },
  never: { tone: 'muted', write: () => 'still out of reach' },
};

/** The text and colour for a result of the engine's `shiftBetween`. */
export const describeShift = ({ kind, months }) => ({
  text: SHIFTS[kind].write(months),
  tone: SHIFTS[kind].tone,
});
