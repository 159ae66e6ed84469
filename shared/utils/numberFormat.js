// The one number formatter. It avoids Intl, which is slow on Android and incomplete on iOS.
import { wholeToCover } from '@/engine/model';
import { parseNumber } from '@/shared/forms/rules/parseNumber';

const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;
const SHORT_UNITS = ['', 'k', 'M', 'B', 'T', 'Q'];

/** @param {{ decimal: string, group: string, usesLakhs: boolean, symbol: string }} style */
export function createNumberFormat(style) {
  const { decimal, group, usesLakhs, symbol } = style;
  // A word needs a space after it, and a right-to-left one must not carry the digits with it.
  const spaced = /[a-z\u00c0-\u06ff.]$/i.test(symbol) ? `${symbol}\u00a0` : symbol;
  const prefix = /[\u0590-\u08ff\ufb1d-\ufdff]/.test(symbol) ? `\u200e${spaced}\u200e` : spaced;

  function write(value, places, before, unwantedZeros) {
    const digits = Math.abs(value).toFixed(places);
    const [whole, decimals = ''] = digits.split('.');
    const fraction = decimals.replace(unwantedZeros, '');
    const sign = value < 0 && Number(digits) > 0 ? '−' : '';
    const grouped = whole.replace(usesLakhs ? LAKHS : THOUSANDS, group);
    return `${sign}${before}${grouped}${fraction && decimal}${fraction}`;
  }

  const number = (value, places = 10) => write(value, places, '', /0+$/);

  return {
    group,
    /** Without trailing zeros. */
    number,
    percent: (value, places) => `${number(value, places)}%`,
    /** With cents where there are any: for amounts that the user entered, and their sums. */
    money: (value) => write(value, 2, prefix, /^00$/),
    /** The same, without the symbol. */
    amount: (value) => write(value, 2, '', /^00$/),
    /** For amounts that the app worked out. */
    wholeMoney: (value) => write(value, 0, prefix, ''),
    /** For amounts to reach. Rounded up, so that having the amount shown is enough. */
    neededMoney: (value) => write(wholeToCover(value), 0, prefix, ''),
    /** For chart axes: "$1.5M". */
    shortMoney(value) {
      const rank = Math.min(SHORT_UNITS.length - 1, Math.floor(Math.log10(Math.max(1, value)) / 3));
      return `${write(value / 1000 ** rank, 2, prefix, /0+$/)}${SHORT_UNITS[rank]}`;
    },
    parse: (text, kind) => parseNumber(text, kind, style),
  };
}
