// The ways in which a sheet lays out its dates. Each turns its rows into ones that have a date in one cell.
import { isYear, monthAlone } from './dateCells';

/** The columns in which at least half of the filled cells pass a test. */
export function columnsWhere(rows, test) {
  const width = Math.max(0, ...rows.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, column) => column).filter((column) => {
    const filled = rows.map(({ cells }) => cells[column]).filter(Boolean);
    return filled.length > 0 && filled.filter(test).length * 2 >= filled.length;
  });
}

function yearAndMonth(sample) {
  const [yearAt] = columnsWhere(
    sample.slice(sample.findIndex(({ cells }) => cells.some(isYear))),
    isYear,
  );
  // A column of days can pass for months too, and then neither is trusted.
  const monthColumns = yearAt === undefined ? [] : columnsWhere(sample, monthAlone);
  if (monthColumns.length !== 1) return null;
  const [monthAt] = monthColumns;

  return (rows) => {
    let [year, last] = ['', null];
    return rows.map(({ number, cells: [...cells] }) => {
      const month = monthAlone(cells[monthAt] ?? '');
      // A year that is written once does not carry over from December into January.
      year = cells[yearAt] || (month && last && Math.abs(month - last) > 6 ? '' : year);
      last = month;
      if (month)
        [cells[yearAt], cells[monthAt]] = ['', isYear(year) ? `${year}-${month}` : cells[monthAt]];
      return { number, cells };
    });
  };
}

function monthsAcross(sample, dayOf) {
  const counts = sample.map(({ cells }) => cells.filter(dayOf).length);
  const top = counts.lastIndexOf(Math.max(...counts));
  // With a block for each year, only one would be read.
  if (!counts[top] || counts.filter((count) => count > 1).length > 1) return null;
  return (rows) =>
    rows[top].cells.map((_, column) => ({
      number: column + 1,
      // A row that is longer than the dates has had an amount split, so none of its amounts can be placed.
      cells: rows
        .slice(top)
        .map(({ cells }) =>
          column > 0 && /^\d/.test(cells[rows[top].cells.length]) ? '…' : (cells[column] ?? ''),
        ),
    }));
}

/** `arrangerFor` takes the first rows, and gives a function of all of them; or null if they are not laid out so. */
export const LAYOUTS = [
  { line: 'Row', arrangerFor: () => (rows) => rows },
  { line: 'Row', arrangerFor: yearAndMonth },
  { line: 'Column', arrangerFor: monthsAcross },
];
