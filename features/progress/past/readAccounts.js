// From a file's table to each account's amounts by day, with what must be asked first and the rows that are bad.
import { MAX_ACCOUNTS } from '@/engine';
import { DASH, decimalOf, EXPONENT, otherMark, readAmount } from './amountCells';
import { possibleOrders } from './dateCells';
import { NAMES_ACCOUNTS, NAMES_TOTAL } from './headings';
import { SERIAL_DATE } from './historyFile';

function dateFault(day, cell, { today, birthDate }) {
  if (!day) return !cell ? 'noDate' : SERIAL_DATE.test(`${cell},`) ? 'serial' : 'badDate';
  return day > today ? 'future' : day < birthDate && 'unborn';
}

/** `{ amount }`, or the `kind` of its fault. */
function amountIn(cell, style) {
  const { value: amount, error } = readAmount(cell, style);
  if (!error) return { amount };
  if (error === 'required') return { kind: 'noTotal' };
  return { kind: EXPONENT.test(cell) ? 'exponent' : 'badTotal', cell };
}

/** "80,000" without quotation marks is two cells, and must not be read as 80. */
const isSplit = (cells, { width, dateColumns, amountColumns, nameColumns }) =>
  cells.slice(width).some((cell) => /^\d/.test(cell)) ||
  amountColumns.some(
    (at) =>
      /^\d\d\d?(\.\d+)?\W*$/.test(cells[at + 1]) &&
      (cells.slice(width).some(Boolean) ||
        ![...dateColumns, ...amountColumns, ...nameColumns].includes(at + 1)),
  );

/** Whether a column tells apart rows that have the same month and the same `known` name. */
function partsAMonth(names, days, known) {
  const first = new Map();
  return days.some((day, at) => {
    const month = day?.slice(0, 7) + known[at];
    if (!first.has(month)) first.set(month, names[at]);
    return day && first.get(month) !== names[at];
  });
}

/** The words around an account that may say what it is: its row's other cells, and the heading of its section. */
function groupOf({ header, nameColumns, amountColumns }, cells, column) {
  const section = header.findLast(
    (title, at) => title && at < column && !amountColumns.includes(at),
  );
  return [section, ...nameColumns.map((at) => cells[at])].join(' ');
}

/** Settles what the file leaves open. It gives null while any of the `questions` that it adds is unanswered. */
function* settle(table, answers, { today, symbol, region }, questions) {
  const { header, rows, dateColumns, amountColumns, nameColumns } = table;
  function choose(name, options, cell) {
    if (options.length === 1) return options[0];
    const chosen = options.find(({ value }) => value === answers[name]);
    questions.push({ name, options, cell, answer: chosen?.value });
    return chosen;
  }
  const cellsOf = (column) => rows.map(({ cells }) => cells[column] ?? '');
  const asOption = (column) => ({
    value: column,
    columns: [column],
    title: header[column],
    cell: cellsOf(column).find(Boolean),
  });

  const dateColumn = choose('dateColumn', dateColumns.map(asOption));
  if (!dateColumn) return null;
  const dateCells = cellsOf(dateColumn.value);
  const orders = yield* possibleOrders(dateCells, today, table.orders);
  const example = orders[0].days.findIndex((day, at) =>
    orders.some(({ days }) => days[at] !== day),
  );
  const order = choose(
    'order',
    orders.map(({ order: value, days }) => ({ value, days, day: days[example] })),
    dateCells[example],
  );
  if (!order) return null;
  const { days } = order;

  const titled = nameColumns.filter((at) => NAMES_ACCOUNTS.test(header[at]));
  const namesBy = (some) => rows.map(({ cells }) => some.map((at) => cells[at]).join());
  const possible = nameColumns.filter(
    (at) => !titled.includes(at) && partsAMonth(cellsOf(at), days, namesBy(titled)),
  );
  const naming = choose('nameColumn', [
    ...possible.map((at) => ({ ...asOption(at), columns: [...titled, at] })),
    { ...(titled.length > 0 ? asOption(titled.at(-1)) : { value: 'none' }), columns: titled },
  ])?.columns;
  if (!naming) return null;
  const columns =
    naming.length > 0
      ? choose('amountColumn', amountColumns.map(asOption))?.columns
      : amountColumns;
  if (!columns) return null;

  yield;
  const dated = columns.flatMap((column) => cellsOf(column).filter((_, at) => days[at]));
  const { decimal: likely, doubtful } = decimalOf(dated, region);
  const marks = (doubtful ? [otherMark(likely), likely] : [likely]).map((value) => ({
    value,
    total: doubtful && readAmount(doubtful, { decimal: value, symbol }).value,
  }));
  const decimal = choose('decimal', marks, doubtful)?.value;
  return decimal ? { dateCells, days, naming, columns, decimal } : null;
}

/**
 * Work, for `useWork`.
 * @param {import('./historyFile').Table} table
 * @param {object} answers By the `name` of each question.
 * @param {{ today: string, birthDate: string, symbol: string, region: object }} context
 * @returns {{ questions: object[], accounts?: object[], badRows?: object[] }} A question has a `name`, `options`
 *   with a `value`, and any `answer`. Once all are answered, each account has a `key`, a `name` and its
 *   `entries`: a `row`, a `day` and an `amount`, which is NaN where it could not be read.
 */
export function* readAccounts(table, answers, context) {
  const [questions, badRows, accounts] = [[], [], new Map()];
  const settled = yield* settle(table, answers, context, questions);
  if (!settled) return { questions };
  const { dateCells, days, naming, columns, decimal } = settled;
  const style = { decimal, symbol: context.symbol };
  const [isByRow, isByColumn] = [naming.length > 0, columns.length > 1];

  // A block of accounts may have its date on the first row only. One undated row at the end is a footer.
  const hasBlocks = dateCells.filter(Boolean).length * 2 <= dateCells.length;
  let day = null;
  for (const [at, { number: row, cells }] of table.rows.entries()) {
    if (at % 100 === 0) yield;
    const rowName = naming
      .map((column) => cells[column])
      .filter(Boolean)
      .join(' · ');
    if (dateCells[at] || !hasBlocks || !rowName || NAMES_TOTAL.test(rowName)) day = days[at];
    const read = columns.map((column) =>
      (isByRow || isByColumn) && DASH.test(cells[column])
        ? { amount: 0 }
        : amountIn(cells[column] ?? '', style),
    );
    // A row that is not filled in yet has nothing but the 0 of its formulas.
    if (isByColumn && read.every(({ amount, kind }) => amount === 0 || kind === 'noTotal'))
      continue;

    const undated = dateFault(day, dateCells[at], context);
    const fault =
      undated || (isSplit(cells, table) && 'split') || (isByRow && !rowName && 'noAccount');
    if (fault) badRows.push({ row, kind: fault, cell: dateCells[at] || day });
    if (undated || fault === 'noAccount') continue;

    read.forEach(({ amount = NaN, kind, cell }, place) => {
      const isBlank = kind === 'noTotal';
      if (isBlank && isByColumn) return;
      if (kind && badRows.at(-1)?.row !== row) badRows.push({ row, kind, cell });
      if (isBlank) return;
      const key = isByRow ? rowName.toLowerCase().replace(/\s+/g, ' ') : columns[place];
      if (!accounts.has(key))
        accounts.set(key, {
          key,
          name: rowName || table.header[key] || '',
          group: groupOf(table, cells, columns[place]),
          entries: [],
        });
      accounts.get(key).entries.push({ row, day, amount: fault ? NaN : amount });
    });
    if (accounts.size > MAX_ACCOUNTS)
      return { questions, accounts: [], badRows: [{ row, kind: 'tooManyAccounts' }] };
  }
  return {
    questions,
    accounts: [...accounts.values()].sort((a, b) => (isByRow ? 0 : a.key - b.key)),
    badRows,
    isByColumn,
  };
}
