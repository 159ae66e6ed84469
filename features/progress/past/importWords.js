// What an import says: why a file was refused, its questions, and what is wrong with a row.
import { MAX_ENTRIES } from '@/engine';
import { quoted } from '@/shared/constants/wording';
import { longMonth, shortDay } from '@/shared/utils/timeFormat';
import { MAX_FILE_MB } from './historyFile';

export const monthsText = (count, format) =>
  `${format.number(count)} month${count === 1 ? '' : 's'}`;

export const limitText = (format) => `Your history can hold ${monthsText(MAX_ENTRIES, format)}.`;

/** A picked Google Sheet comes as a link, as an empty file, or as one that cannot be read. */
const SHEET_ADVICE = 'If it is a Google Sheet, save it as CSV first.';

/** A title and a line of text, for whatever `readTable` throws. */
export const refusalWords = (error, format) =>
  ({
    oversized: [
      'That file is too large',
      `It can be ${MAX_FILE_MB} MB at most. Save only the dates and the totals.`,
    ],
    tooManyMonths: [
      'That file has too many months',
      `${limitText(format)} Check its years, or leave out the oldest.`,
    ],
    empty: [
      'That file is empty',
      `Choose one with a date and a total on each row. ${SHEET_ADVICE}`,
    ],
    notText: [
      "That file isn't a CSV that the app can read",
      'In your spreadsheet, save it as “CSV UTF-8”.',
    ],
    noTable: [
      'No dates with totals were found',
      `Each row needs a date, such as 2025-10-31 or Oct 2025, and a total beside it. ${SHEET_ADVICE}`,
    ],
    quotes: [
      `Row ${error?.row} has a stray quotation mark`,
      'Remove it, or save the file again from your spreadsheet.',
    ],
  })[error?.kind] ?? [
    "Couldn't open that file",
    `If it is kept online, download it to this device and try again. ${SHEET_ADVICE}`,
  ];

const columnName = ({ value, title, cell }) =>
  `${title || `Column ${value + 1}`} (${quoted(cell)})`;
const ORDER_NAMES = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
  yearEnd: 'Its end',
  yearStart: 'Its start',
};

/** Two hidden amounts would look alike, so the question is then about the mark, which is the last option. */
function decimalWords({ options, cell }, { hidesAmounts, money }) {
  if (!hidesAmounts) return [`How much is ${quoted(cell)}?`, ({ total }) => money(total)];
  const mark = options.at(-1).value;
  return [
    `What does the ${mark === '.' ? 'point' : 'comma'} in your totals mark?`,
    ({ value }) => (value === mark ? 'Decimals' : 'Thousands'),
  ];
}

/** One of `readMonths`' questions, as the `label` and `options` of `Choices`. */
export function questionWords({ name, options, cell }, format) {
  const [label, labelOf] = {
    dateColumn: () => ['Which column has the dates?', columnName],
    amountColumn: () => [
      'Which column has your totals?',
      (column) => columnName({ ...column, cell: format.rawMoney(column.cell) }),
    ],
    order: () => [
      `Which date is ${quoted(cell)}?`,
      ({ value, day }) => `${ORDER_NAMES[value]}${day ? `: ${shortDay(day)}` : ''}`,
    ],
    decimal: () => decimalWords({ options, cell }, format),
  }[name]();
  return {
    label,
    options: options.map((option) => ({ value: option.value, label: labelOf(option) })),
  };
}

const FAULTS = {
  noDate: () => 'it has no date',
  // A row that has slid sideways has a sum here.
  badDate: ({ cell }, { hidesAmounts }) =>
    hidesAmounts ? "couldn't read its date" : `couldn't read ${quoted(cell)} as a date`,
  future: ({ cell }) => `${quoted(cell)} is still to come`,
  noTotal: () => 'it has no total',
  badTotal: ({ cell }, { hidesAmounts }) =>
    `couldn't read ${hidesAmounts ? 'its total' : quoted(cell)} as an amount`,
  negative: () => 'its total is below zero',
  tooLarge: () => 'its total is too large',
  split: () => 'it has an extra cell, so a comma may have split its total',
  clash: ({ day }) => `another row has a different total for ${longMonth(day)}`,
};

export const badRowText = (bad, format) => `Row ${bad.row}: ${FAULTS[bad.kind](bad, format)}.`;
