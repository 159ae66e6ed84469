// History files as people save them, from their bytes to months.
import { Blob, Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { finish } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import EXPECTED from '@/testing/cases/spreadsheets/expected.json';
import { addUp } from './addUp';
import { historyText, readTable } from './historyFile';
import { badRowText, questionWords } from './importWords';
import { readAccounts } from './readAccounts';

const US = { decimal: '.', group: ',' };
const GERMANY = { decimal: ',', group: '.' };
const CONTEXT = { today: '2027-01-06', birthDate: '1920-01-01', symbol: '$' };
const format = createNumberFormat({ ...US, symbol: '$' });

const tableOf = (text, encoding) => readTable(new Blob([Buffer.from(text, encoding)]), CONTEXT);
async function read(text, { answers = {}, region = US, encoding } = {}) {
  const found = finish(
    readAccounts(await tableOf(text, encoding), answers, { ...CONTEXT, region }),
  );
  const added = found.accounts ? addUp(found, answers) : { questions: [] };
  return { ...added, questions: [...found.questions, ...added.questions] };
}
const sums = ({ totals }) => totals.map(({ total }) => total);
const faults = ({ badRows }) => badRows.map((bad) => badRowText(bad, format));
const asked = ({ questions }) =>
  questions
    .map((question) => questionWords(question, format))
    .map(({ label, options }) => [label, ...options.map((option) => option.label)]);

const months = (october, november) => [
  { day: october, total: 95000 },
  { day: november, total: 101234.5 },
];
const DAYS = months('2025-10-31', '2025-11-30');
const FIRSTS = months('2025-10-01', '2025-11-01');

describe.each([US, GERMANY])('where decimals follow "$decimal"', (region) => {
  test.each([
    ['clean', 'Date,Total\n2025-10-31,95000\n2025-11-30,101234.50\n', DAYS],
    ['no header, newest first', '2025-11-30,101234.5\n2025-10-31,95000', DAYS],
    ['total first', 'TOTAL\tDATE\r95000\t2025/10/31\r101,234.50\t2025/11/30', DAYS],
    [
      'US Excel',
      '\ufeffDate,Net worth\r\n10/31/25,"$95,000 "\r\n11/30/25,"$101,234.50 "\r\n,\r\n',
      DAYS,
    ],
    [
      'German Excel',
      'sep=;\nVermögen 2025;\n;\nDatum;Summe\n31.10.2025;95.000 €\n30.11.2025;101.234,50 €',
      DAYS,
    ],
    ['French', 'Mois;Total\noct. 2025;95\u202f000 €\nnovembre 2025;101\u00a0234,5 €', FIRSTS],
    [
      'a dated title',
      'Exported,2027-01-05\n\nMonth,Sum\nOct 2025,95000\nNOV 2025,101234.5',
      FIRSTS,
    ],
    ["Excel's months", 'Oct-25,95000\nNov-25,101234.5', FIRSTS],
    ['numbered months', '10/2025;95k\n2025-11;CHF 101’234.50', FIRSTS],
    ['days in words', '"Friday, October 31st, 2025",95000\n30 de noviembre de 2025,101234.5', DAYS],
    ['times', '2025-10-31T23:30:00Z,95000\n2025-11-30 0:00,101234.5', DAYS],
    ['Japanese', '日付,合計\n2025年10月31日,¥95000\n2025年11月30日,¥101234.5', DAYS],
    [
      'notes and empty columns',
      ',Date,Note,Total,\n,2025-10-31,"a, b",95000,\n,2025-11-30,,101234.5,',
      DAYS,
    ],
  ])('%s reads as a clean file does', async (_, text, totals) => {
    expect(await read(text, { region })).toMatchObject({
      questions: [],
      totals,
      badRows: [],
      accounts: [],
      hasMerged: false,
    });
  });

  test('an export reads back the same', async () => {
    const totals = [0, 1.5, 123.45, 999, 45000, 5e12].map((total, at) => ({
      day: `2026-0${at + 1}-02`,
      total,
    }));
    const text = historyText(totals.map((one) => ({ ...one, fiNumber: 1e6, fiDate: null })));
    expect(text).toMatch(/^Date,Total\r\n2026-01-02,0\.00\r\n2026-02-02,1\.50\r\n/);
    expect(await read(text, { region })).toMatchObject({ questions: [], totals, badRows: [] });
  });
});

test("pound signs in Excel's own encoding do no harm", async () => {
  const text = '31/10/2025,"£95,000"\n30/11/2025,"£101,234.50"';
  expect((await read(text, { encoding: 'latin1' })).totals).toEqual(DAYS);
});

test("a file's own total needs no question, and dates that read both ways do", async () => {
  const text = 'Date,Cash,Net worth\n01/10/2025,500,95000\n01/11/2025,600,101234.5';
  expect(asked(await read(text))).toEqual([
    ['Which date is “01/10/2025”?', 'Day first: 1 Oct 2025', 'Month first: 10 Jan 2025'],
  ]);
  expect(await read(text, { answers: { order: 'dmy' } })).toMatchObject({
    totals: FIRSTS,
    accounts: [],
  });
});

test('one date that reads only one way settles the rest, unless another contradicts it', async () => {
  expect((await read('01/10/2025,1\n30/11/2025,2')).totals[0].day).toBe('2025-10-01');
  expect((await read('10/31/2025,1\n30/11/2025,2')).questions).toMatchObject([{ name: 'order' }]);
});

test('"95.000" is asked about where the point parts decimals, and one slip cannot shrink the rest', async () => {
  const text = '2025-10-31;95.000';
  expect((await read(text, { region: GERMANY })).totals[0].total).toBe(95000);
  expect(asked(await read(text))).toEqual([['How much is “95.000”?', '$95,000', '$95']]);
  expect((await read(text, { answers: { decimal: '.' } })).totals[0].total).toBe(95);

  const slip = '2025-10-31;95,000\n2025-11-30;101,23';
  expect((await read(slip)).totals).toBeUndefined();
  expect(await read(slip, { answers: { decimal: '.' } })).toMatchObject({
    totals: [DAYS[0]],
    badRows: [{ row: 2 }],
  });
});

test('each bad row is named by its number in the spreadsheet', async () => {
  const rows = [
    'Date,Total',
    '2025-02-30,5',
    '',
    '2025-03-31,#REF!',
    '2025-04-30,',
    '2025-05-31,(500)',
    '2025-06-30,100,000',
    '2025-07-31,1',
    '2025-07-31,2',
    '2025-10-31,95000',
    '2027-02-01,7',
    ',8',
  ];
  const { totals, badRows } = await read(rows.join('\n'));
  expect(totals).toEqual([DAYS[0]]);
  expect(badRows.map((bad) => badRowText(bad, format))).toEqual([
    "Row 2: couldn't read “2025-02-30” as a date.",
    "Row 4: couldn't read “#REF!” as an amount.",
    'Row 5: it has no total.',
    'Row 6: the total for May 2025 is below zero.',
    'Row 7: it has an extra cell, so a comma may have split its total.',
    'Row 8: another row has a different total for July 2025.',
    'Row 9: another row has a different total for July 2025.',
    'Row 11: “2027-02-01” is still to come.',
    'Row 12: it has no date.',
  ]);
});

test("a month's latest row counts", async () => {
  const text = '2025-10-31,95000\n2025-10-15,90000\n2025-10-31,95000';
  expect(await read(text)).toMatchObject({ totals: [DAYS[0]], hasMerged: true, badRows: [] });
});

const manyMonths = (count) =>
  Array.from({ length: count }, (_, at) => `${1920 + Math.floor(at / 12)}-${(at % 12) + 1},5`).join(
    '\n',
  );

test('1,200 months are read', async () => {
  expect((await read(manyMonths(1200))).totals).toHaveLength(1200);
});

test.each([
  [{ kind: 'noTable' }, 'Year,Jan,Feb\n2024,30000,31000'],
  [{ kind: 'noTable' }, ',Jan 2024,Feb 2024\nOak,100,200\n,Jan 2025,Feb 2025\nOak,300,400'],
  [{ kind: 'serial' }, 'Date,Total\n45688,80000\n45716,81000'],
  [{ kind: 'splitDate' }, 'Date,Total\nOct 15, 2025,95000'],
  [{ kind: 'splitDate' }, 'Total,Date\n95000,Oct 1, 2025'],
  [{ kind: 'empty' }, '\ufeff\r\n'],
  [{ kind: 'noTable' }, 'Date,Total\n'],
  [{ kind: 'notText' }, 'PK\x03\x04\0\0'],
  [{ kind: 'quotes', row: 2 }, '2025-09-30,1\n2025-10-31,2,"bonus\n2025-11-30,3'],
])('a file is refused as %j', async (refusal, text) => {
  await expect(tableOf(text)).rejects.toMatchObject(refusal);
});

test('a file over 5 MB is refused unread', async () => {
  await expect(readTable({ size: 5 * 1024 * 1024 + 1 }, CONTEXT)).rejects.toMatchObject({
    kind: 'oversized',
  });
});

describe('years alone', () => {
  const YEARLY = 'Year,Net worth\n2024,95000\n2025,101234.5\n';

  test('are asked about', async () => {
    expect(asked(await read(YEARLY))).toEqual([
      ['Which date is “2024”?', 'Its end: 31 Dec 2024', 'Its start: 1 Jan 2024'],
    ]);
  });

  test.each([
    ['yearEnd', months('2024-12-31', '2025-12-31')],
    ['yearStart', months('2024-01-01', '2025-01-01')],
  ])('are dated by the answer %s', async (order, totals) => {
    expect(await read(YEARLY, { answers: { order } })).toMatchObject({ totals, badRows: [] });
  });

  test('are totals beside real dates', async () => {
    expect((await read('2025-10-31,2019')).totals).toEqual([{ day: '2025-10-31', total: 2019 }]);
  });

  test('give way to months in another column', async () => {
    expect((await read('2025,10,95000\n2025,11,101234.5')).totals).toEqual(FIRSTS);
  });
});

describe('accounts', () => {
  const sample = (name, answers) =>
    read(readFileSync(`testing/cases/spreadsheets/${name}`), { answers });

  test.each(Object.entries(EXPECTED))(
    '%s gives its totals, with no question',
    async (name, totals) => {
      const found = await sample(name);
      expect(found).toMatchObject({ questions: [], badRows: [] });
      expect(found.totals.map(({ day, total }) => [day.slice(0, 7), total])).toEqual(totals);
    },
  );

  test("one can be left out, of a sum or of the file's own total", async () => {
    expect(sums(await sample('account-and-loan.csv', { leftOut: ['van loan'] }))).toEqual([
      85000, 87500, 89000, 92000,
    ]);
    expect(sums(await sample('months-across.csv', { leftOut: [3] }))).toEqual([
      89200, 91400, 93500, 96100,
    ]);
  });

  test('a house can be left out of a total that takes off its mortgage', async () => {
    const text = 'Date,Oak,Home value,Mortgage,Net worth\n2025-01-31,54000,300000,200000,154000';
    expect(sums(await read(text, { answers: { leftOut: [2, 3] } }))).toEqual([54000]);
  });

  test('a footer is no account', async () => {
    const found = await read(
      'Date,Account,Balance\n2025-01-31,Oak,80000\n2025-01-31,Elm,5000\n,Average,42500',
    );
    expect([sums(found), faults(found)]).toEqual([[85000], ['Row 4: it has no date.']]);
  });

  test('one that is carried forward is named', async () => {
    const { accounts } = await sample('account-logged-once.csv');
    expect(accounts.map(({ name, carried }) => [name, carried])).toEqual([
      ['Larch Funds', '2026-09-30'],
      ['Harbor Current', undefined],
    ]);
  });

  test.each([
    ['a column headed 401k', 'Date,401k,529\n2025-01-31,80000,5000', [85000]],
    [
      'an account called 401k',
      'Date,Account,Balance\n2025-01-30,401k,80000\n2025-01-31,IRA,5000',
      [85000],
    ],
    [
      'one name at two banks',
      'Date,Bank,Account,Balance\n2025-01-30,Oak,Savings,80000\n2025-01-31,Elm,Savings,5000',
      [85000],
    ],
    [
      'numbered accounts',
      'account_id,date,balance\n1,2025-01-30,80000\n2,2025-01-31,5000',
      [85000],
    ],
    ['a date written once', 'Date,Account,Balance\n2025-01-31,Oak,80000\n,Elm,5000', [85000]],
    [
      'rows with their total',
      'Date,Account,Balance\n2025-01-31,Oak,80000\n2025-01-31,Elm,5000\n2025-01-31,Total,85000',
      [85000],
    ],
    [
      'a closed account',
      'Date,Oak,Elm\n2025-01-31,80000,5000\n2025-02-28,86000, $ -  ',
      [85000, 86000],
    ],
    ['a minus that comes last', 'Date,Oak,Elm\n2025-01-31,80000,5000-', [75000]],
    [
      'an account that was opened late',
      'Date,Oak,Elm\n2025-01-31,70000, $- \n2025-02-28,71000, $- \n2025-03-31,72000,5000',
      [70000, 71000, 77000],
    ],
    [
      'rows of 0 for each account',
      'Date,Account,Balance\n2025-01-31,Oak,80000\n2025-01-31,Elm,5000\n2025-02-28,Oak,0\n2025-02-28,Elm,0',
      [85000],
    ],
    ['percentages', 'Date,Oak,Elm,Up by\n2025-01-31,80000,5000,3.2%', [85000]],
    ['years across the top', ',2024,2025\nOak,70000,80000\nElm,4000,5000', [74000, 85000]],
    [
      'totals that are not filled in',
      'Date,Total\n2025-01-07,80000\n2025-01-14,0\n2025-02-07,0',
      [80000],
    ],
    [
      'a change beside an unfilled row',
      'Date,Total,Change\n2025-01-31,80000,\n2025-02-28,0,-80000',
      [80000],
    ],
    [
      'a note on every row',
      'Date,Total,Mood\n2025-01-31,80000,good\n2025-02-28,81000,fine',
      [80000, 81000],
    ],
  ])('%s', async (_, text, totals) => {
    const found = await read(text, { answers: { order: 'yearEnd' } });
    expect([sums(found), found.badRows]).toEqual([totals, []]);
  });

  test.each([
    [
      'Date,Oak,Elm,Deposits\n2025-01-31,80000,5000,900',
      'What is “Deposits” ($900)?',
      'other',
      85000,
    ],
    ['Date,Oak,Mortgage\n2025-01-31,80000,5000', 'What is “Mortgage” ($5,000)?', 'debt', 75000],
    [
      'Date,Oak,Elm,Razem\n2025-01-31,80000,5000,85000',
      'What is “Razem” ($85,000)?',
      'total',
      85000,
    ],
    ['Date,Balance,Paid in\n2025-01-31,80000,900', 'What is “Balance” ($80,000)?', 'total', 80000],
    [
      'Date,Bank,Type,Balance\n2025-01-30,Oak,IRA,50000\n2025-01-31,Oak,Shares,30000',
      'Which column names your accounts?',
      2,
      80000,
    ],
    [
      'Date,Account,Type,Balance\n2025-01-31,Oak,Asset,50000\n2025-01-31,Elm,Liability,30000',
      'What is “Elm” ($30,000)?',
      'debt',
      20000,
    ],
    [',Jan 2025\nOak,50000\nLIABILITIES,\nElm,30000', 'What is “Elm” ($30,000)?', 'debt', 20000],
    [
      'Date,Oak,Elm,Trees,Ash\n2025-01-31,80000,5000,85000,900',
      'What is “Trees” ($85,000)?',
      'other',
      85900,
    ],
    ['2025-01-30,Oak,80000\n2025-01-31,Elm,5000', 'Which column names your accounts?', 1, 85000],
  ])('%j is asked about', async (text, label, answer, total) => {
    const open = await read(text);
    expect([asked(open)[0][0], open.totals]).toEqual([label, undefined]);
    expect(sums(await read(text, { answers: { [open.questions[0].name]: answer } }))).toEqual([
      total,
    ]);
  });

  test.each([
    ['Date,Total,Notes\n2025-01-31,80,000', /^Row 2: .* a comma may have split/],
    ['Date,Total,Notes\n2025-01-31,80,250', /^Row 2: .* a comma may have split/],
    ['Date,Balance,Account\n2025-01-31,80,250,Oak', /^Row 2: .* a comma may have split/],
    ['Date,Oak,Elm\n2025-01-31,1.2E+05,5000', /^Row 2: .* format that cell as a number/],
    ['Date,Total\n1919-01-31,80000', /^Row 2: .* before you were born/],
    [
      'Date,Oak,Elm\n2025-01-31,#REF!,5000\n2025-02-28,,5100\n2027-03-31,1,1',
      /^Row 2: .*#REF!.*Row 3: .*February 2025 isn't known/,
    ],
  ])('%j is named, and not saved', async (text, fault) => {
    const found = await read(text, {
      answers: text.includes('Balance') ? { 'role 1': 'total' } : {},
    });
    expect(found.totals).toEqual([]);
    expect(faults(found).join(' ')).toMatch(fault);
  });

  test('a year that is written once does not date the next January', async () => {
    const found = await read('Year,Month,Total\n2025,Nov,70000\n,Dec,71000\n,Jan,72000');
    expect([sums(found), faults(found)]).toEqual([
      [70000, 71000],
      ["Row 4: couldn't read “Jan” as a date."],
    ]);
  });

  test("with amounts hidden, a heading's sum is hidden too", async () => {
    const { questions } = await read('Date,401k,"Goal of 500,000"\n2025-01-31,80000,5000');
    const hiding = createNumberFormat({ ...US, symbol: '$', hidesAmounts: true });
    expect(questionWords(questions[0], hiding).label).toBe('What is “Goal of •••” ($•••)?');
  });
});
