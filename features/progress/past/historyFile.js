// The history as a CSV file: writing one, and finding the table in one that a person saved.
import { inOrder, MAX_ENTRIES } from '@/engine';
import { isAmount } from './amountCells';
import { DATE_ORDERS, readDay, YEAR_ORDERS } from './dateCells';

export const MAX_FILE_MB = 5;
const MAX_BYTES = MAX_FILE_MB * 1024 * 1024;
/** Commas come last, since a file with tabs or semicolons has them inside its amounts too. */
const DELIMITERS = ['\t', ';', ','];
/** How many rows are looked at to tell the delimiter and the columns. */
const SAMPLE = 200;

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

/** The columns in which at least half of the filled cells pass a test. */
function columnsWhere(rows, test) {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => column).filter((column) => {
    const filled = rows.map(({ cells }) => cells[column]).filter(Boolean);
    return filled.length > 0 && filled.filter(test).length * 2 >= filled.length;
  });
}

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
 */

/** @returns {Table | null} Null if no column holds dates in one of some `orders`, or none holds totals. */
function tableOf(text, orders, { today, symbol }) {
  const dayOf = (cell) => orders.reduce((day, order) => day ?? readDay(cell, order, today), null);
  const isSum = (cell) => isAmount(cell, symbol) && !dayOf(cell);
  const isData = ({ cells }) => cells.some(dayOf) && cells.some(isSum);

  const samples = DELIMITERS.map((delimiter) => ({
    delimiter,
    sample: filledRows(papa().parse(text, { delimiter, preview: SAMPLE }).data).filter(isData),
  }));
  const { delimiter, sample } = samples.reduce((best, next) =>
    next.sample.length > best.sample.length ? next : best,
  );
  const [dateColumns, amountColumns] = [dayOf, isSum].map((test) => columnsWhere(sample, test));
  if (dateColumns.length === 0 || amountColumns.length === 0) return null;

  const { data, errors } = papa().parse(text, { delimiter });
  // An open quotation mark swallows the rows after it.
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes') ?? errors[0];
  if (unclosed) throw refusal('quotes', unclosed.row + 1);

  const all = filledRows(data);
  const headerAt = all
    .slice(0, all.findIndex(isData))
    .findLastIndex(
      ({ cells }) =>
        !dateColumns.some((at) => dayOf(cells[at] ?? '')) &&
        !amountColumns.some((at) => isSum(cells[at] ?? '')),
    );
  const rows = all.slice(headerAt + 1);
  const names = all[headerAt]?.cells ?? [];

  const months = new Set();
  for (const cell of new Set(rows.map(({ cells }) => cells[dateColumns[0]] ?? ''))) {
    const day = dayOf(cell);
    if (day && months.add(day.slice(0, 7)).size > MAX_ENTRIES) throw refusal('tooManyMonths');
  }
  // One cell alone is a title.
  const header = names.filter(Boolean).length > 1 ? names : [];
  const width = Math.max(widthOf(header, rows), dateColumns.at(-1) + 1, amountColumns[0] + 1);
  return {
    header,
    rows,
    width,
    orders,
    dateColumns,
    amountColumns: amountColumns.filter((at) => at < width),
  };
}

/** Only if no year comes twice: beside a column of months, years alone would misdate every row. */
function yearlyTableOf(text, context) {
  const table = tableOf(text, YEAR_ORDERS, context);
  const years = table?.rows.map(({ cells }) => cells[table.dateColumns[0]]).filter(Boolean);
  return table && new Set(years).size === years.length ? table : null;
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
  if (!table) throw refusal('noTable');
  return table;
}
