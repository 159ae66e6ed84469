// Numbers as people type and paste them. docs/inputs.md has the rules.
import { ageOfMonths, roundToCents } from '@/engine';
import { CURRENCY, WORD_END } from './currencyNames';

const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const MULTIPLIERS = Object.entries({
  3: 'k|tsd|thousand',
  5: 'lakhs?|lacs?',
  6: 'm|mn|mio|million',
  7: 'cr|crores?',
  9: 'b|bn|mrd|billion',
}).map(([power, words]) => ({ power, pattern: new RegExp(`^(?:${words})${WORD_END}\\.?`, 'i') }));

const YEARS = /^y(?:ears?)?\b/i;
const UNITS = { money: CURRENCY, percent: /^%/, whole: YEARS, years: YEARS };
const DIGITS = /^[\d.,](?:[\d.,' ]*[\d.,])?/;

// In threes, or the Indian way in twos before the last three.
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?([, ])(?:\d\d\2)+\d{3}$/;

function toLatin(character) {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - 0xfee0);
  const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : character;
}

/** A tab or a line break stays a tab, since it parts two cells and is never a grouping mark. */
const normalise = (text) =>
  text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u0660-\u0e59\uff01-\uff5e]/g, toLatin)
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[‘’ʼ٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/٪/g, '%')
    .replace(/\s+/g, (gap) => (/[\t-\r\u2028\u2029]/.test(gap) ? '\t' : ' '))
    .trim();

/** Rewrites an accountant's "(500)" and a price tag's "500,-". */
const withPlainMarks = (text) =>
  text.replace(/^\((.*)\)$/, '-$1').replace(/(\d)[.,:/]--?(?![\d-])/, '$1');

const FRACTIONS = { '¼': '.25', '½': '.5', '¾': '.75', ' 1/2': '.5' };
const withPlainFraction = (text) =>
  text.replace(/(\d) ?([¼½¾]| 1\/2\b)/, (_, digit, fraction) => digit + FRACTIONS[fraction]);

/** "62 y 4 m", as the app itself shows an age, is 62.33. */
const withPlainMonths = (text) =>
  text.replace(/^(\d+) ?y(?:ears?)? ?(\d|1[01]) ?m(?:onths?)?$/i, (_, years, months) =>
    ageOfMonths(years * 12 + Number(months)),
  );

/**
 * Takes a text apart from the left. `powers` are the powers of ten that it may be multiplied by,
 * and `rest` is whatever was not understood.
 */
function split(text, kind, symbol) {
  let rest = text;
  const drop = (length) => (rest = rest.slice(length).trimStart());
  function take(pattern) {
    const [found] = pattern.exec(rest) ?? [''];
    drop(found.length);
    return found;
  }
  const isAtSymbol = () => symbol !== '' && rest.toLowerCase().startsWith(symbol);
  // Up to two, as in "USD $". The user's own symbol may be longer than a known one, or shorter.
  function takeUnits() {
    for (let count = 0; count < 2; count++) {
      const known = UNITS[kind].exec(rest)?.[0].length ?? 0;
      drop(Math.max(known, isAtSymbol() ? symbol.length : 0));
    }
  }

  let sign = take(/^[+-]/);
  takeUnits();
  sign ||= take(/^[+-]/);
  const digits = take(DIGITS);
  if (!digits) return { rest: /^\D*/.exec(rest)[0].trim() || text };

  const multiplier = kind === 'money' && MULTIPLIERS.find(({ pattern }) => pattern.test(rest));
  // Where the user's symbol is "K", "500 K" can mean either.
  const mayBeSymbol = isAtSymbol() && rest.length === symbol.length;
  const powers = multiplier ? [multiplier.power, ...(mayBeSymbol ? [0] : [])] : [0];
  if (multiplier) take(multiplier.pattern);
  takeUnits();
  return { sign, digits, powers, hasMultiplier: Boolean(multiplier), rest };
}

/** The digits in JavaScript's own notation, reading the last mark as the decimal one; or null. */
function asDecimal(digits) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  if (!mark || whole.includes(mark) || !(whole || fraction)) return null;
  const units = whole === '' ? '0' : asWhole(whole);
  return units && `${units}.${fraction}0`;
}

const asWhole = (digits) =>
  /^\d+$/.test(digits) || GROUPED.test(digits) ? digits.replace(/\D/g, '') : null;

/** Every way to read an amount's digits. Only a lone "." or "," leaves any doubt. */
function moneyReadings(digits, { decimal, group = decimal === '.' ? ',' : '.' }, hasMultiplier) {
  const [whole, fractional] = [asWhole(digits), asDecimal(digits)];
  const [, before, mark, after] = /^(\d*)([.,])(\d*)$/.exec(digits) ?? [];
  if (!mark) return [whole ?? fractional];
  if (mark === decimal) return whole && !hasMultiplier ? [whole, fractional] : [fractional];
  // "40,0000" and ",250" are slips in the grouping, and not forty and a quarter.
  if (after.length >= 3 || (mark === group && before === '')) return [whole];
  const mayBeUnfinished = mark === group && before.length <= 3 && !hasMultiplier;
  return mayBeUnfinished ? [before + after.padEnd(3, '0'), fractional] : [fractional];
}

/**
 * @param {'money' | 'percent' | 'whole' | 'years'} kind
 * @param {{ decimal: string, group?: string, symbol?: string }} style The region's marks, and the
 *   user's symbol.
 * @returns {{ value: number } | { error: 'required' | 'under a cent' } |
 *   { error: 'not a number', part: string } | { error: 'ambiguous', readings: number[] }} `part` is
 *   what was not understood. Money is rounded to the cent.
 */
export function parseNumber(typed, kind, style) {
  const isMoney = kind === 'money';
  const symbol = isMoney ? normalise(style.symbol ?? '').toLowerCase() : '';
  const text = kind === 'years' ? withPlainMonths(normalise(typed)) : normalise(typed);
  if (text === '' || text.toLowerCase() === symbol) return { error: 'required' };

  const parts = split(isMoney ? withPlainMarks(text) : withPlainFraction(text), kind, symbol);
  const { sign, digits, powers, hasMultiplier, rest } = parts;
  const refusal = { error: 'not a number', part: rest || digits };
  if (rest) return refusal;

  const written = isMoney
    ? moneyReadings(digits, style, hasMultiplier)
    : [asDecimal(digits) ?? asWhole(digits)];
  const exact = written.flatMap((number) =>
    powers.map((power) => Number(`${sign}${number}e${power}`)),
  );
  const readings = [...new Set(exact)];
  if (!readings.every((reading) => Number.isFinite(reading * 100))) return refusal;
  if (readings.length > 1) return { error: 'ambiguous', readings };

  const value = isMoney ? roundToCents(readings[0]) : +readings[0].toFixed(10);
  if (kind === 'whole' && !Number.isInteger(value)) return refusal;
  if (isMoney && value === 0 && readings[0] !== 0) return { error: 'under a cent' };
  // Adding 0 turns −0 into 0.
  return { value: value + 0 };
}
