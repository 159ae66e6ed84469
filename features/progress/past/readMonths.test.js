// History files as people save them, from their bytes to months.
import { Blob, Buffer } from 'node:buffer';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { historyText, readTable } from './historyFile';
import { badRowText, questionWords } from './importWords';
import { readMonths } from './readMonths';

const US = { decimal: '.', group: ',' };
const GERMANY = { decimal: ',', group: '.' };
const CONTEXT = { today: '2027-01-06', symbol: '$' };
const format = createNumberFormat({ ...US, symbol: '$' });

const tableOf = (text, encoding) => readTable(new Blob([Buffer.from(text, encoding)]), CONTEXT);
const read = async (text, { answers = {}, region = US, encoding } = {}) =>
  readMonths(await tableOf(text, encoding), answers, { ...CONTEXT, region });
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
    expect(await read(text, { region })).toEqual({
      questions: [],
      totals,
      badRows: [],
      mergedRows: 0,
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

test('several columns of amounts are asked about, and then dates that read both ways', async () => {
  const text = 'Date,Cash,Net worth\n01/10/2025,500,95000\n01/11/2025,600,101234.5';
  const columns = ['Which column has your totals?', 'Cash (“500”)', 'Net worth (“95000”)'];
  expect(asked(await read(text))).toEqual([columns]);
  const half = await read(text, { answers: { amountColumn: 2 } });
  expect(half.totals).toBeUndefined();
  expect(asked(half)).toEqual([
    columns,
    ['Which date is “01/10/2025”?', 'Day first: 1 Oct 2025', 'Month first: 10 Jan 2025'],
  ]);
  expect((await read(text, { answers: { amountColumn: 2, order: 'dmy' } })).totals).toEqual(FIRSTS);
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
    'Row 6: its total is below zero.',
    'Row 7: it has an extra cell, so a comma may have split its total.',
    'Row 8: another row has a different total for July 2025.',
    'Row 9: another row has a different total for July 2025.',
    'Row 11: “2027-02-01” is still to come.',
    'Row 12: it has no date.',
  ]);
});

test("a month's latest row counts", async () => {
  const text = '2025-10-31,95000\n2025-10-15,90000\n2025-10-31,95000';
  expect(await read(text)).toMatchObject({ totals: [DAYS[0]], mergedRows: 2, badRows: [] });
});

const manyMonths = (count) =>
  Array.from({ length: count }, (_, at) => `${1920 + Math.floor(at / 12)}-${(at % 12) + 1},5`).join(
    '\n',
  );

test('1,200 months are read', async () => {
  expect((await read(manyMonths(1200))).totals).toHaveLength(1200);
});

test.each([
  [{ kind: 'tooManyMonths' }, manyMonths(1201)],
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

  test('do not date rows whose months are in another column', async () => {
    await expect(tableOf('2025,10,95000\n2025,11,96000')).rejects.toMatchObject({
      kind: 'noTable',
    });
  });
});
