// The history as a CSV file: writing one, and finding the table in one that a person saved.
import { inOrder } from '@/engine';
import { DASH, isAmount } from './amountCells';
import { DATE_ORDERS, monthAlone, readDay, YEAR_ORDERS } from './dateCells';
import { NAMES_ACCOUNTS, NAMES_NOTES, NAMES_NUMBERS, PLAN_NAME } from './headings';
import { columnsWhere, LAYOUTS } from './layouts';

export const MAX_FILE_MB = 5;
const MAX_BYTES = MAX_FILE_MB * 1024 * 1024;
/** Commas come last, since a file with tabs or semicolons has them inside its amounts too. */
const DELIMITERS = ['\t', ';', ','];
/** How many rows are looked at to tell the delimiter and the columns. */
const SAMPLE = 200;
/** "Oct 15, 2025" is two cells, which would read as October 2015 and a total of 2,025. */
const SPLIT_DATE = /(^|,) ?[a-z]{3,9}\.? \d\d?(st|nd|rd|th)?, (19|20)\d\d(,|$)/im;
/** How a spreadsheet writes a date whose cell has lost its format. */
export const SERIAL_DATE = /^[34]\d{4}(\.\d+)?[,;\t]/m;
const NO_AMOUNT = /^(#.*|n\/?a|nil|none|closed|tbd|x|\?)$/i;

const papa = () => require('papaparse');

/** `kind` is a key of the refusals in `importWords.js`. */
const refusal = (kind, row) => Object.assign(new Error(`History refused: ${kind}`), { kind, row });

/** ISO days and two decimals, which read the same in every region. */
export function historyText(history) {
  const data = inOrder(history).map(({ day, total }) => [day, total.toFixed(2)]);
  return `${papa().unparse({ fields: ['Date', 'Total'], data })}\r\n`;
}

/** The rows that hold anything, each with the `number` that a spreadsheet shows beside it. */
const filledRows = (data) =>
  data
    .map((cells, at) => ({ number: at + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));

/** How many cells a row should have: as many as the header, or else as most rows have. */
function widthOf(header, rows) {
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return header.length || widths[(widths.length - 1) >> 1];
}

/**
 * @typedef {object} Table
 * @property {string[]} header Empty if the file has none.
 * @property {{ number: number, cells: string[] }[]} rows Those below the header and any title.
 * @property {number} width A cell beyond it belongs to no column.
 * @property {string[]} orders The ways in which its dates may be written.
 * @property {number[]} dateColumns
 * @property {number[]} amountColumns
 * @property {number[]} nameColumns Those that could name each row's account.
 * @property {'Row' | 'Column'} line What each of its rows is in the sheet.
 */

function remembered(work) {
  const known = new Map();
  return (cell) => (known.has(cell) ? known : known.set(cell, work(cell))).get(cell);
}

/** The delimiter and the layout that give most rows of data, with those rows as a `sample`. */
function bestReading(text, dayOf, isData) {
  const readings = DELIMITERS.flatMap((delimiter) => {
    const first = filledRows(papa().parse(text, { delimiter, preview: SAMPLE }).data);
    return LAYOUTS.map(({ line, arrangerFor }) => {
      const arrange = arrangerFor(first, dayOf);
      return { delimiter, line, arrange, sample: arrange?.(first).filter(isData) ?? [] };
    });
  });
  return readings.reduce((best, next) => (next.sample.length > best.sample.length ? next : best));
}

/** @returns {Table | null} Null if no column holds dates in one of some `orders`, or none holds amounts. */
function tableOf(text, orders, { today, symbol }) {
  const dayOf = remembered((cell) =>
    orders.reduce((day, order) => day ?? readDay(cell, order, today), null),
  );
  const isSum = remembered((cell) => isAmount(cell, symbol) && !dayOf(cell));
  const isFigure = (cell) => isSum(cell) && !PLAN_NAME.test(cell);
  const isData = ({ cells }) => cells.some(dayOf) && cells.some(isSum);

  const { delimiter, line, arrange, sample } = bestReading(text, dayOf, isData);
  if (delimiter === ',' && SPLIT_DATE.test(text)) throw refusal('splitDate');
  const dateColumns = columnsWhere(sample, dayOf);
  // An account that was opened late has more dashes than amounts.
  const figureColumns = columnsWhere(
    sample,
    (cell) => isFigure(cell) || DASH.test(cell) || NO_AMOUNT.test(cell),
  ).filter((at) => sample.some(({ cells }) => isFigure(cells[at] ?? '')));
  if (dateColumns.length === 0 || figureColumns.length === 0) return null;

  const { data, errors } = papa().parse(text, { delimiter });
  // An open quotation mark swallows the rows after it.
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes') ?? errors[0];
  if (unclosed) throw refusal('quotes', unclosed.row + 1);

  const all = arrange(filledRows(data));
  const headerAt = all
    .slice(0, all.findIndex(isData))
    .findLastIndex(
      ({ cells }) =>
        cells.some(Boolean) &&
        !dateColumns.some((at) => dayOf(cells[at] ?? '')) &&
        !figureColumns.some((at) => isFigure(cells[at] ?? '')),
    );
  const names = all[headerAt]?.cells ?? [];
  const isHeader = ({ cells }) => cells.every((cell, at) => !cell || cell === names[at]);
  const rows = all.slice(headerAt + 1).filter((row) => !isHeader(row));
  // One cell alone is a title.
  const header = names.filter(Boolean).length > 1 ? names : [];
  const width = Math.max(widthOf(header, rows), dateColumns.at(-1) + 1, figureColumns[0] + 1);

  const isUsed = (at) => at < width && !NAMES_NOTES.test(header[at]);
  const isNumbered = (at) => NAMES_NUMBERS.test(header[at]);
  // "000" is the end of an amount that a comma has split.
  const hasTails = (at) => sample.some(({ cells }) => /^0\d\d/.test(cells[at]));
  const isName = (cell) =>
    PLAN_NAME.test(cell) || (/\p{L}/u.test(cell) && !isSum(cell) && !dayOf(cell));
  const isFilled = (at) => sample.filter(({ cells }) => cells[at]).length * 2 > sample.length;
  const amountColumns = figureColumns.filter(
    (at) => isUsed(at) && !isNumbered(at) && !hasTails(at),
  );
  const nameColumns = [...figureColumns.filter(isNumbered), ...columnsWhere(sample, isName)].filter(
    (at) => isUsed(at) && (isFilled(at) || NAMES_ACCOUNTS.test(header[at])),
  );
  return amountColumns.length > 0
    ? { header, rows, width, orders, line, dateColumns, amountColumns, nameColumns }
    : null;
}

/** Only if no months head its columns, and no year comes twice for one account. */
function yearlyTableOf(text, context) {
  const table = tableOf(text, YEAR_ORDERS, context);
  const keys = table?.rows
    .filter(({ cells }) => cells[table.dateColumns[0]])
    .map(({ cells }) => [table.dateColumns[0], ...table.nameColumns].map((at) => cells[at]).join());
  const hasMonths = table?.header.filter(monthAlone).length > 1;
  return table && !hasMonths && new Set(keys).size === keys.length ? table : null;
}

/**
 * @param {{ size: number | null, arrayBuffer: () => Promise<ArrayBuffer> }} file
 * @param {{ today: string, symbol: string }} context
 * @returns {Promise<Table>}
 */
export async function readTable(file, context) {
  if (file.size > MAX_BYTES) throw refusal('oversized');
  const bytes = new Uint8Array(await file.arrayBuffer());
  // On Android, a provider that does not know a file's size reports 0.
  if (bytes.length > MAX_BYTES) throw refusal('oversized');
  if (bytes.includes(0)) throw refusal('notText');
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw refusal('empty');
  // Years alone come second, since "2019" could be a total.
  const table = tableOf(text, DATE_ORDERS, context) ?? yearlyTableOf(text, context);
  if (table) return table;
  const causes = { splitDate: SPLIT_DATE, serial: SERIAL_DATE };
  throw refusal(Object.keys(causes).find((kind) => causes[kind].test(text)) ?? 'noTable');
}
