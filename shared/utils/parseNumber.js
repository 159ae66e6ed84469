// Numbers as people type and paste them. docs/inputs.md has the rules.
import { roundToCents } from '../../engine/limits';

const ZERO_DIGITS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const MULTIPLIER_POWERS = { k: 3, m: 6, b: 9, bn: 9 };

// Only known currencies are dropped. Any other word may be a multiplier, as in "2 lakh".
const CURRENCY_WORDS = `aed ars aud bdt bgn brl cad chf clp cny cop czk dkk egp eur gbp hkd huf idr
  ils inr isk jpy kes krw mxn myr ngn nok nzd pen php pkr pln qar rmb ron rsd rub sar sek sgd thb try
  twd uah usd vnd zar dollars? euros? pounds? rupees? yen kr rs rm rp r ft fr lei tl s/ zł kč руб грн
  лв 円 元 원`.split(/\s+/);
const CURRENCY_SIGN = '(?:us|ca?|au?|nz|hk|s|r|nt|mx)?\\$|[£¤¥֏؋৳฿៛\\u20a0-\\u20c0﷼￡￥￦]';
const CURRENCY = `(?:${CURRENCY_SIGN}|(?:${CURRENCY_WORDS.join('|')})\\.?)`;

const SIGN = '([+-]?) ?';
const DIGITS = "([\\d.,](?:[\\d.,' ]*[\\d.,])?)";
// Each pattern captures a sign, a second sign, the digits and a multiplier. The multiplier is lazy,
// so that the "k" of "kr" is not taken for thousands.
const PATTERNS = {
  money: new RegExp(`^${SIGN}${CURRENCY}? ?${SIGN}${DIGITS} ?(k|m|bn?)?? ?${CURRENCY}?$`),
  percent: new RegExp(`^${SIGN}%? ?${SIGN}${DIGITS} ?%?$`),
  whole: new RegExp(`^${SIGN}()${DIGITS}(?: ?y(?:ears?)?)?$`),
};

// In threes, or the Indian way in twos before the last three.
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?([, ])(?:\d\d\2)+\d{3}$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

function toLatin(character) {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - 0xfee0);
  const zero = ZERO_DIGITS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : character;
}

const normalise = (text) =>
  text
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\u0660-\u0e59\uff01-\uff5e]/g, toLatin)
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[‘’ʼ٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/٪/g, '%')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** Rewrites an accountant's "(500)", a price tag's "500,-" and a symbol that only the user knows. */
function withPlainMarks(text, symbol) {
  const plain = text.replace(/^\((.*)\)$/, '-$1').replace(/(\d)[.,/]-(?!\d)/, '$1');
  return symbol && !PATTERNS.money.test(plain) ? plain.replace(symbol, '¤') : plain;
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

/** Every way to read an amount's digits. There are two for "40.000" where "." is the decimal mark. */
function moneyReadings(digits, decimal, hasMultiplier) {
  const [whole, fractional] = [asWhole(digits), asDecimal(digits)];
  if (EITHER_WAY.test(digits)) {
    if (!digits.includes(decimal)) return [whole];
    return hasMultiplier ? [fractional] : [whole, fractional];
  }
  // "40,0000" is a slip in the grouping, and not forty.
  const isSlip = /^[1-9]\d*[.,]\d{3,}$/.test(digits) && !digits.includes(decimal);
  return [whole ?? (isSlip ? null : fractional)];
}

/**
 * @param {'money' | 'percent' | 'whole'} kind
 * @param {{ decimal: string, symbol?: string }} style The region's decimal mark; the user's symbol.
 * @returns {{ value: number } | { error: 'required' | 'not a number' } |
 *   { error: 'ambiguous', readings: number[] }} Money is rounded to the cent.
 */
export function parseNumber(typed, kind, { decimal, symbol = '' }) {
  const own = normalise(symbol);
  let text = normalise(typed);
  if (text === '' || text === own) return { error: 'required' };
  if (kind === 'money') text = withPlainMarks(text, own);

  const [, sign, secondSign, digits, multiplier] = PATTERNS[kind].exec(text) ?? [];
  if (!digits || (sign && secondSign)) return { error: 'not a number' };

  const written =
    kind === 'money'
      ? moneyReadings(digits, decimal, Boolean(multiplier))
      : [asDecimal(digits) ?? asWhole(digits)];
  const power = MULTIPLIER_POWERS[multiplier] ?? 0;
  // Where the user's symbol is "K", "500 K" can mean either.
  const powers = multiplier === own ? [power, 0] : [power];
  const readings = written.flatMap((number) =>
    powers.map((exponent) => Number(`${sign}${secondSign}${number}e${exponent}`)),
  );
  if (!readings.every(Number.isFinite)) return { error: 'not a number' };
  if (readings.length > 1) return { error: 'ambiguous', readings };

  const value = kind === 'money' ? roundToCents(readings[0]) : +readings[0].toFixed(10);
  if (kind === 'whole' && !Number.isInteger(value)) return { error: 'not a number' };
  // Adding 0 turns −0 into 0.
  return Number.isFinite(value) ? { value: value + 0 } : { error: 'not a number' };
}
