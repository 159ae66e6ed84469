// Reading and writing the backup file.
import { Buffer } from 'node:buffer';
import { BACKED_UP, backupFile } from '@/testing/backups';
import { makeAccount, makeEvent, makeSaved, manyEntries, TODAY } from '@/testing/plans';
import { backupText, readBackup } from './backup';

const MB = 1024 * 1024;
const TEXT = backupFile();

const read = (contents) => readBackup(new Blob([contents]), TODAY);
const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as it was saved', TEXT],
  ['with a byte-order mark', `\ufeff${TEXT}`],
  ['with Windows line ends', `${TEXT}\n\n`.replaceAll('\n', '\r\n')],
  ['with tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['on one line, with its keys reordered', JSON.stringify(JSON.parse(TEXT), reversed)],
  ['with escaped letters', TEXT.replaceAll('É', '\\u00c9')],
  ['with keys that are not the plan’s', backupFile({ note: 1, pending: { accounts: [] } })],
  ['in format 1', backupFile({ schemaVersion: 1 })],
  ['of exactly 5 MB', TEXT + ' '.repeat(5 * MB - Buffer.byteLength(TEXT))],
])('a file %s opens the same', async (_, text) => {
  expect(await read(text)).toEqual({ savedOn: '2026-11-20', document: BACKED_UP });
});

test.each([
  ['nothing', '', 'empty'],
  ['blank lines', '\ufeff\r\n', 'empty'],
  ['a spreadsheet', 'name,balance\nISA,100', 'foreign'],
  ['rich text', '{\\rtf1\\ansi}', 'foreign'],
  ['null', 'null', 'foreign'],
  ['an empty object', '{}', 'foreign'],
  ['another app’s JSON', '{"schemaVersion":7,"profile":{}}', 'foreign'],
  ['a backup with a line above it', `Sent from my phone\n${TEXT}`, 'cutShort'],
  ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47]), 'foreign'],
  ['Latin-1', Buffer.from(TEXT, 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'notUtf8'],
  ...['2085-01-06', '2011-01-07', '1097-01-06'].map((birthDate) => [
    `a birth date of ${birthDate}`,
    backupFile({ profile: { ...BACKED_UP.profile, birthDate } }),
    'impossibleAge',
  ]),
  ['no profile', backupFile({ profile: undefined }), 'noPlan'],
  ['a newer format', backupFile({ schemaVersion: 4, accounts: 'new', savedOn: 1 }), 'newer'],
])('a file that holds %s is refused', async (_, contents, kind) => {
  await expect(read(contents)).rejects.toMatchObject({ kind });
});

test.each([
  ['accounts.0.balance', { accounts: [makeAccount({ balance: -1 })] }],
  ['savedOn', { savedOn: undefined }],
  ['savedOn', { savedOn: ['2026-11-20'] }],
  ['history', { history: null }],
])('a fault at %s is named', async (path, changes) => {
  await expect(read(backupFile(changes))).rejects.toMatchObject({ kind: 'unreadable', path });
});

test('a file that is cut at any byte is called cut short', async () => {
  const bytes = Buffer.from(TEXT);
  for (let end = 1; end < bytes.length; end++)
    await expect(read(bytes.subarray(0, end))).rejects.toMatchObject({ kind: 'cutShort' });
});

test('a file over 5 MB is refused unread, or once read if its size was not known', async () => {
  const arrayBuffer = jest.fn(async () => new ArrayBuffer(5 * MB + 1));
  const oversized = { kind: 'oversized' };
  await expect(readBackup({ size: 5 * MB + 1, arrayBuffer })).rejects.toMatchObject(oversized);
  expect(arrayBuffer).not.toHaveBeenCalled();
  await expect(readBackup({ size: 0, arrayBuffer })).rejects.toMatchObject(oversized);
});

describe('the size of a backup', () => {
  const many = (count, make, name) =>
    Array.from({ length: count }, (_, index) => make({ id: `${index}`.padStart(36, '0'), name }));

  test('is under 2 MB for the largest plan that the forms allow', async () => {
    // 640 code units is the longest name, and a mark takes three bytes.
    const name = '€'.padEnd(640, '\u20d7');
    const saved = makeSaved({
      accounts: many(500, makeAccount, name),
      events: many(100, makeEvent, name),
      history: manyEntries(1200),
    });
    const text = backupText(saved, TODAY);
    expect(Buffer.byteLength(text)).toBeLessThan(2 * MB);
    expect((await read(text)).document).toEqual(saved);
  });

  test('is never more than Android can read back, and a larger file is refused', async () => {
    const named = (length) => makeSaved({ accounts: many(500, makeAccount, 'a'.repeat(length)) });
    expect((await read(backupText(named(3600), TODAY))).document).toEqual(named(3600));
    expect(() => backupText(named(3700), TODAY)).toThrow(/Too large/);
    await expect(read(backupFile(named(3700)))).rejects.toMatchObject({ kind: 'tooLargeToStore' });
  });
});
