// What an import says: why a file was refused, its questions, and what is wrong with a row.
import { MAX_ACCOUNTS, MAX_ENTRIES } from '@/engine';
import { quoted, quotedName } from '@/shared/constants/wording';
import { eventNames } from '@/shared/utils/resultWords';
import { longMonth, shortDay } from '@/shared/utils/timeFormat';
import { PLAN_NAME } from './headings';
import { MAX_FILE_MB } from './historyFile';

export const monthsText = (count, format) =>
  `${format.number(count)} month${count === 1 ? '' : 's'}`;

export const limitText = (format) => `Your history can hold ${monthsText(MAX_ENTRIES, format)}.`;

/** A picked Google Sheet comes as a link, as an empty file, or as one that cannot be read. */
const SHEET_ADVICE = 'If it is a Google Sheet, save it as CSV first.';
const SAVE_AGAIN = 'and save the file again';

/** A title and a line of text, for whatever `readTable` throws. */
export const refusalWords = (error, format) =>
  ({
    oversized: [
      'That file is too large',
      `It can be ${MAX_FILE_MB} MB at most. Save only the dates and the totals.`,
    ],
    splitDate: [
      'A comma has split its dates in two',
      `Format them like 2025-10-31, ${SAVE_AGAIN}.`,
    ],
    serial: ['Its dates look like plain numbers', `Format that column as dates, ${SAVE_AGAIN}.`],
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
      `It needs one table, with dates such as 2025-10-31 or Oct 2025 down its side or across its top. ${SHEET_ADVICE}`,
    ],
    quotes: [
      `Row ${error?.row} has a stray quotation mark`,
      'Remove it, or save the file again from your spreadsheet.',
    ],
  })[error?.kind] ?? [
    "Couldn't open that file",
    `If it is kept online, download it to this device and try again. ${SHEET_ADVICE}`,
  ];

/** A heading can hold a sum, as "Total (goal 500,000)" does. */
export const headingText = (heading, { rawMoney }) =>
  heading.replace(/\d(?:[\d.,'’\s]*\d)?\w?/g, (sum) => (PLAN_NAME.test(sum) ? sum : rawMoney(sum)));

export const accountName = ({ key, name }, format) =>
  headingText(name, format) || `Column ${key + 1}`;

const columnName =
  (format, showCell = (cell) => cell) =>
  ({ value, title = '', cell }) =>
    value === 'none'
      ? 'None: each row is a total'
      : `${accountName({ key: value, name: title }, format)} (${quoted(showCell(cell, format))})`;

const ROLE_NAMES = {
  total: 'My total',
  account: 'An account: add it',
  debt: 'A debt: take it off',
  other: 'Something else: leave it out',
};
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

/** A question of `readAccounts` or `addUp`, as the `label` and `options` of `Choices`. */
export function questionWords({ name, account, options, cell }, format) {
  const [label, labelOf] = {
    dateColumn: () => ['Which column has the dates?', columnName(format)],
    nameColumn: () => ['Which column names your accounts?', columnName(format, headingText)],
    amountColumn: () => ['Which column has the balances?', columnName(format, format.rawMoney)],
    role: () => [
      `What is ${quotedName(accountName(account, format))} (${format.money(account.entries[0].amount || 0)})?`,
      ({ value }) => ROLE_NAMES[value],
    ],
    order: () => [
      `Which date is ${quoted(cell)}?`,
      ({ value, day }) => `${ORDER_NAMES[value]}${day ? `: ${shortDay(day)}` : ''}`,
    ],
    decimal: () => decimalWords({ options, cell }, format),
  }[account ? 'role' : name]();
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
  unborn: ({ cell }) => `${quoted(cell)} is before you were born`,
  serial: () => 'its date is a plain number, so format that cell as a date',
  exponent: () => 'an amount is shortened, as in 1.2E+05, so format that cell as a number',
  tooManyAccounts: () => `a file can name ${MAX_ACCOUNTS} accounts at most`,
  noAccount: () => 'it names no account',
  unknown: ({ day }) => `an account's amount for ${longMonth(day)} isn't known`,
  noTotal: () => 'it has no total',
  badTotal: ({ cell }, { hidesAmounts }) =>
    `couldn't read ${hidesAmounts ? 'its total' : quoted(cell)} as an amount`,
  negative: ({ day }) => `the total for ${longMonth(day)} is below zero`,
  tooLarge: ({ day }) => `the total for ${longMonth(day)} is too large`,
  split: () => 'it has an extra cell, so a comma may have split its total',
  clash: ({ day }) => `another row has a different total for ${longMonth(day)}`,
};

export const badRowText = (bad, format, line = 'Row') =>
  `${line} ${bad.row}: ${FAULTS[bad.kind](bad, format)}.`;

export function sumQuestion(accounts, format) {
  const names = accounts
    .filter(({ isOn }) => isOn)
    .map((one) => ({ name: accountName(one, format) }));
  return {
    title: 'Are these all accounts?',
    text: `Each total is made of ${eventNames(names, 12)}. If one is a goal, a subtotal or a deposit, switch it off first.`,
    confirmLabel: 'Yes, save it',
  };
}
