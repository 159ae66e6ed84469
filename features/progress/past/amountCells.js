// Amounts in a column of a file, which need not have been written in this device's region.
import { roundToCents } from '@/engine';
import { parseNumber } from '@/shared/forms/rules/parseNumber';

/** How a spreadsheet shortens an amount whose cell is too narrow. It has lost digits, so it is not read. */
export const EXPONENT = /\dE[+-]?\d+$/i;

/** How the accounting format writes 0. */
export const DASH = /^[^\p{L}\d]*[-–—][^\p{L}\d]*$/u;

export const otherMark = (mark) => (mark === '.' ? ',' : '.');

const digitsOf = (cell) => /\d(?:[\d.,]*\d)?(?=\D*$)/.exec(cell)?.[0] ?? '';

/** The mark of a cell such as "45.000", which could part either thousands or decimals. */
const doubtfulMark = (cell) => /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/.exec(cell)?.[1];

/** The decimal mark that a cell gives away, as "1.234,5" and "1.234.567" both do. */
function provenMark(cell) {
  const marks = digitsOf(cell).match(/[.,]/g);
  if (!marks || doubtfulMark(cell)) return null;
  const last = marks.at(-1);
  return marks.length > 1 && marks[0] === last ? otherMark(last) : last;
}

/**
 * A column's `decimal` mark: the one that its cells agree on, or else the region's. Totals seldom have
 * three decimals, so a cell that would then have them is `doubtful`.
 */
export function decimalOf(cells, region) {
  const proven = [...new Set(cells.map(provenMark).filter(Boolean))];
  const decimal = proven.length === 1 ? proven[0] : region.decimal;
  return { decimal, doubtful: cells.find((cell) => doubtfulMark(cell) === decimal) };
}

/** As `parseNumber`, once the `decimal` mark is settled. */
export function readAmount(cell, { decimal, symbol }) {
  // Excel's plain CSV is not UTF-8, so its "€", "£" and fixed spaces arrive as unknown characters.
  // Some banks put the minus last.
  const text = cell.replaceAll('\ufffd', ' ').replace(/^(.*\d)-$/, '-$1');
  const read = parseNumber(text, 'money', { decimal, symbol });
  return read.readings && doubtfulMark(cell) === decimal
    ? { value: roundToCents(read.readings[1]) }
    : read;
}

export function isAmount(cell, symbol) {
  const { error } = readAmount(cell, { decimal: '.', symbol });
  return !error || error === 'ambiguous' || EXPONENT.test(cell);
}
