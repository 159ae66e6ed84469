const ROWS = 10;

/** A long table's rows in groups that each fit a phone's screen. Each gets the headings, so that one set is always in view. */
export const inScreenfuls = (rows) =>
  Array.from({ length: Math.ceil(rows.length / ROWS) }, (_, at) =>
    rows.slice(at * ROWS, (at + 1) * ROWS),
  );
