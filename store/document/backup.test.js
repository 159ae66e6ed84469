// Reading and writing the backup file.
import { Buffer } from 'node:buffer';
import { BACKED_UP, backupFile } from '@/testing/backups';
import { makeAccount, makeEvent, makeKept, makeSaved, manyEntries, TODAY } from '@/testing/plans';
import { launchStore, withAnyBooks } from '@/testing/stores';
import { partsOf } from '../plan';
import { backupText, readBackup } from './backup';

const MB = 1024 * 1024;
const TEXT = backupFile();

const read = (contents) => readBackup(new Blob([contents]), TODAY);
const withProfile = (fields) => ({ profile: { ...BACKED_UP.profile, ...fields } });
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
  ['of exactly 5 MB', TEXT + ' '.repeat(5 * MB - Buffer.byteLength(TEXT))],
])('a file %s opens the same', async (_, text) => {
  expect(await read(text)).toEqual({ savedOn: '2026-11-20', document: BACKED_UP, losses: [] });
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
  ['its mark alone', '{"app":"Fire Calculator"}', 'noPlan'],
  ['a newer format', backupFile({ schemaVersion: 5, accounts: 'new', savedOn: 1 }), 'newer'],
])('a file that holds %s is refused', async (_, contents, kind) => {
  await expect(read(contents)).rejects.toMatchObject({ kind });
});

test.each([
  ['profile.annualSpending', withProfile({ annualSpending: -1 })],
  ['profile', { profile: undefined }],
  ['savedOn', { savedOn: undefined }],
  ['savedOn', { savedOn: ['2026-11-20'] }],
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
    expect((await read(backupText(named(3500), TODAY))).document).toEqual(named(3500));
    expect(() => backupText(named(3700), TODAY)).toThrow(/Too large/);
    await expect(read(backupFile(named(3700)))).rejects.toMatchObject({ kind: 'tooLargeToStore' });
  });
});

describe('a list or record that is too long', () => {
  const junk = (count) => Array(count).fill({});
  const record = { ...junk(2001) };
  const withBooks = (fields) => withProfile({ books: { ...BACKED_UP.profile.books, ...fields } });

  test.each([
    ['accounts', 500, { accounts: junk(1700000) }],
    ['accounts', 500, { accounts: junk(501), schemaVersion: 2 }],
    ['events', 100, { accounts: junk(1), events: junk(101) }],
    ['history', 1200, { history: junk(1201) }],
    ['milestones', 3, { milestones: junk(4) }],
    ['plans', 3, { plans: junk(4) }],
    ['plans.0.eventIds', 100, { plans: [makeKept({ eventIds: junk(101) })] }],
    ['profile.pricedOn', 2000, { ...withProfile({ pricedOn: record }), schemaVersion: 3 }],
    ['profile.books.planned', 2000, withBooks({ planned: record })],
    ['profile.books.oneOffs.boat', 2000, withBooks({ oneOffs: { boat: record } })],
  ])('at %s is refused for its limit of %i, and not for its items', async (path, limit, parts) => {
    const text = JSON.stringify({ ...JSON.parse(TEXT), ...parts });
    await expect(read(text)).rejects.toMatchObject({ path, limit });
  });
});

describe('nesting in an unknown field', () => {
  const nested = (levels, core = '') => '['.repeat(levels) + core + ']'.repeat(levels);
  const withNote = (note) => backupFile(withProfile({ note: 'here' })).replace('"here"', note);

  // The file and its profile are the first two of the 16 levels.
  test.each([15, 2000, 200000])('of %i lists is refused', async (levels) => {
    await expect(read(withNote(nested(levels)))).rejects.toMatchObject({ kind: 'tooDeep' });
  });

  test('of 14 lists is backed up whole, even where indenting would pass 5 MB', async () => {
    const { document } = await read(withNote(nested(14, `${'0,'.repeat(200000)}0`)));
    const { profile } = (await read(backupText(document, TODAY))).document;
    expect(profile.note.flat(13)).toHaveLength(200001);
  });

  test('that 1.2 stored still opens, and gives a backup that restores', async () => {
    const { profile } = JSON.parse(withNote(nested(2000)));
    const { state } = await launchStore({ ...BACKED_UP, profile });
    expect((await read(backupText(partsOf(state()), TODAY))).document).toMatchObject(
      withAnyBooks(BACKED_UP),
    );
  });
});

test.each([
  [1, ['events', 'history', 'plans'], []],
  [2, ['plans'], []],
  [2, ['history', 'plans'], ['history']],
  [3, ['plans'], ['plans']],
  [3, ['accounts', 'assumptions'], ['accounts', 'assumptions']],
])('a backup in format %i without %j has lost %j', async (schemaVersion, absent, lost) => {
  const without = Object.fromEntries(absent.map((key) => [key, undefined]));
  const { losses } = await read(backupFile({ schemaVersion, ...without }));
  expect(losses.map(({ key }) => key)).toEqual(lost);
});

test.each([1, 2, 3, 4])('a whole plan in format %i restores with no loss', async (format) => {
  const { pending, ...texts } = require(`../samples/format${format}.json`);
  const parts = Object.entries(texts).map(([key, text]) => `"${key}":${text}`);
  const { losses } = await read(`{"app":"Fire Calculator","savedOn":"${TODAY}",${parts}}`);
  expect(losses).toEqual([]);
});
