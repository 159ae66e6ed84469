// The one number formatter. It avoids Intl, which is slow on Android and incomplete on iOS.
import { wholeToCover } from '@/engine';
import { parseNumber } from '@/shared/forms/rules/parseNumber';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;
const SHORT_UNITS = { Q: 1e15, T: 1e12, B: 1e9, M: 1e6, k: 1e3, '': 0 };
const SHORT_LAKH_UNITS = { Cr: 1e7, L: 1e5, k: 1e3, '': 0 };
/** The same for every sum, so that its length says nothing. */
const MASK = '•••';
/** The mask with any of the marks that `marksOf` puts before or after it. */
const MASKED_SUM = /[^ \n(“+−–•]*•••(\u200e.+?\u200e|\u00a0[^\s,.:;?)]+)?/g;

export const hasHiddenSum = (text) => typeof text === 'string' && text.includes(MASK);

/** Text for a screen reader, which would spell a hidden sum out as "dollar, bullet, bullet, bullet". */
export const aloud = (text) => (hasHiddenSum(text) ? text.replace(MASKED_SUM, 'hidden') : text);

/** The text that goes before and after an amount's digits. */
function marksOf({ symbol, isSymbolAfter }) {
  // A right-to-left symbol must not carry the digits with it.
  const mark = (text) =>
    /[\u0590-\u08ff\ufb1d-\ufdff]/.test(symbol) ? `\u200e${text}\u200e` : text;
  if (isSymbolAfter) return ['', mark(`\u00a0${symbol}`)];
  const isWord = /[a-z\u00c0-\u06ff.]$/i.test(symbol);
  return [mark(isWord ? `${symbol}\u00a0` : symbol), ''];
}

/**
 * @param {{ decimal, group, usesLakhs, isUS, isSymbolAfter, symbol, hidesAmounts }} style The region's,
 *   with the user's symbol and their choice of "Hide amounts".
 */
export function createNumberFormat(style) {
  const { decimal, group, usesLakhs, hidesAmounts = false } = style;
  const [prefix, suffix] = marksOf(style);
  const shortUnits = Object.entries(usesLakhs ? SHORT_LAKH_UNITS : SHORT_UNITS);

  function write(value, places, before, unwantedZeros) {
    const digits = Math.abs(value).toFixed(places);
    const [whole, decimals = ''] = digits.split('.');
    const fraction = decimals.replace(unwantedZeros, '');
    const sign = value < 0 && Number(digits) > 0 ? '−' : '';
    const grouped = whole.replace(usesLakhs ? LAKHS : THOUSANDS, group);
    return `${sign}${before}${grouped}${fraction && decimal}${fraction}`;
  }

  const number = (value, places = 10) => write(value, places, '', /0+$/);

  const format = {
    group,
    hidesAmounts,
    /** Whether words may name US accounts and rules. */
    isUS: Boolean(style.isUS),
    /** Without trailing zeros. */
    number,
    percent: (value, places) => `${number(value, places)}%`,
    /** With cents where there are any: for amounts that the user entered, and their sums. */
    money: (value) => write(value, 2, prefix, /^00$/) + suffix,
    /** The same, without the symbol, and never hidden: it is the text that a field edits. */
    amount: (value) => write(value, 2, '', /^00$/),
    /** For amounts that the app worked out. */
    wholeMoney: (value) => write(value, 0, prefix, '') + suffix,
    /** For amounts to reach. Rounded up, so that having the amount shown is enough. */
    neededMoney: (value) => write(wholeToCover(value), 0, prefix, '') + suffix,
    /** For chart axes: "$1.5M", or "₹15L" where digits are grouped in lakhs. */
    shortMoney(value) {
      const [unit, size] = shortUnits.find(([, least]) => Math.abs(value) >= least);
      return `${write(value / (size || 1), 2, prefix, /0+$/)}${unit}${suffix}`;
    },
    /** For far-off figures, of which three digits are all that can be known: "$761k". */
    roughMoney: (value) => format.shortMoney(Math.round(value.toPrecision(3))),
    /** For a sum that is still text, as someone typed it or as a file has it. */
    rawMoney: (text) => (hidesAmounts ? MASK : text),
    parse: (text, kind) => parseNumber(text, kind, style),
  };
  if (!hidesAmounts) return format;

  // The sign stays, since a sentence can turn on it.
  const masked = (value) => `${value <= -0.005 ? '−' : ''}${prefix}${MASK}${suffix}`;
  return {
    ...format,
    money: masked,
    wholeMoney: masked,
    neededMoney: masked,
    shortMoney: masked,
    roughMoney: masked,
  };
}
