// From a file's table to one total for each month, with what must be asked and the rows that are bad.
import { inOrder, MAX_ACCOUNTS, MAX_AMOUNT } from '@/engine';
import { decimalOf, otherMark, readAmount } from './amountCells';
import { possibleOrders } from './dateCells';

const MAX_TOTAL = MAX_ACCOUNTS * MAX_AMOUNT;

/** A row's `{ day, total }`, or the `kind` of its fault and the `cell` that has it. */
function readRow({ day, dateCell, totalCell, spare }, style) {
  if (!day) return { kind: dateCell ? 'badDate' : 'noDate', cell: dateCell };
  if (day > style.today) return { kind: 'future', cell: dateCell };
  // "100,000" without quotation marks is two cells, and must not be read as 100.
  if (spare.some((cell) => /^\d/.test(cell))) return { kind: 'split' };
  const { value: total, error } = readAmount(totalCell, style);
  if (error) return { kind: error === 'required' ? 'noTotal' : 'badTotal', cell: totalCell };
  if (total < 0) return { kind: 'negative' };
  return total > MAX_TOTAL ? { kind: 'tooLarge' } : { day, total };
}

/** Each month's latest row. Where rows of that day disagree, none of them can be trusted. */
function byMonth(readings) {
  const latest = new Map();
  for (const reading of readings) {
    const month = reading.day.slice(0, 7);
    const rivals = latest.get(month);
    if (!rivals || reading.day > rivals[0].day) latest.set(month, [reading]);
    else if (reading.day === rivals[0].day) rivals.push(reading);
  }
  const groups = [...latest.values()];
  const agree = (rivals) => rivals.every(({ total }) => total === rivals[0].total);
  return {
    totals: inOrder(groups.filter(agree).map(([{ day, total }]) => ({ day, total }))),
    clashes: groups
      .filter((rivals) => !agree(rivals))
      .flat()
      .map(({ row, day }) => ({ row, day, kind: 'clash' })),
  };
}

/**
 * @param {import('./historyFile').Table} table
 * @param {{ dateColumn?, amountColumn?, order?, decimal? }} answers By the `name` of each question.
 * @param {{ today: string, symbol: string, region: object }} context
 * @returns {{ questions: object[], totals?: object[], badRows?: object[], mergedRows?: number }} Each
 *   question has a `name`, `options` with a `value`, and the `answer` if it has one. The rest is there
 *   once all are answered. `mergedRows` gave way to a later row of their month.
 */
export function readMonths(table, answers, { today, symbol, region }) {
  const { header, rows, width, dateColumns, amountColumns } = table;
  const questions = [];
  /** The only option, or the chosen one; or undefined while the question is open. */
  function settle(name, options, cell) {
    if (options.length === 1) return options[0];
    const chosen = options.find(({ value }) => value === answers[name]);
    questions.push({ name, options, cell, answer: chosen?.value });
    return chosen;
  }
  const cellsOf = (column) => rows.map(({ cells }) => cells[column] ?? '');
  const asOption = (column) => ({
    value: column,
    title: header[column],
    cell: cellsOf(column).find(Boolean),
  });

  const dateColumn = settle('dateColumn', dateColumns.map(asOption));
  const amountColumn = settle('amountColumn', amountColumns.map(asOption));
  if (!dateColumn || !amountColumn) return { questions };
  const [dateCells, totalCells] = [dateColumn, amountColumn].map(({ value }) => cellsOf(value));

  const orders = possibleOrders(dateCells, today, table.orders);
  const differs = (at) => new Set(orders.map(({ days }) => days[at])).size > 1;
  const example = dateCells.findIndex((_, at) => differs(at));
  const order = settle(
    'order',
    orders.map(({ order: value, days }) => ({ value, days, day: days[example] })),
    dateCells[example],
  );
  const { decimal: likely, doubtful } = decimalOf(
    totalCells.filter((_, at) => orders.some(({ days }) => days[at])),
    region,
  );
  const marks = doubtful ? [otherMark(likely), likely] : [likely];
  const decimal = settle(
    'decimal',
    marks.map((value) => ({
      value,
      total: doubtful && readAmount(doubtful, { decimal: value, symbol }).value,
    })),
    doubtful,
  );
  if (!order || !decimal) return { questions };

  const readings = rows.map(({ number, cells }, at) => ({
    row: number,
    ...readRow(
      {
        day: order.days[at],
        dateCell: dateCells[at],
        totalCell: totalCells[at],
        spare: cells.slice(width),
      },
      { decimal: decimal.value, symbol, today },
    ),
  }));
  const { totals, clashes } = byMonth(readings.filter(({ kind }) => !kind));
  const badRows = [...readings.filter(({ kind }) => kind), ...clashes].sort(
    (a, b) => a.row - b.row,
  );
  return { questions, totals, badRows, mergedRows: rows.length - totals.length - badRows.length };
}
