// The backup file: the whole document as readable JSON, with the app's name and the day.
import { completedYears, isDay, LIMITS } from '@/engine';
import { isSetUp } from '../plan';
import { encode, pendingText } from './persistence';
import { openAroundDamage } from './salvage';
import { DOCUMENT_KEYS, SCHEMA_VERSION } from './schema';
import { DocumentError } from './validate';

export const MAX_BACKUP_MB = 5;
const MAX_BYTES = MAX_BACKUP_MB * 1024 * 1024;
/** Part of the format, so it stays as it is if the app is renamed. */
const MARK = 'Fire Calculator';

/** A file can also fail as stored data does, with the kind `newer` or `unreadable`. */
const refusal = (kind) => new DocumentError(kind, '', `Backup refused: ${kind}`);

/** Nobody has lived longer, so an older birth date is a slip in an edited file. */
const OLDEST_AGE = 125;

/** The app's own fields lie five levels deep. Thousands of levels would overflow the stack. */
export const MAX_DEPTH = 16;
/** A backup has every key of its format. These keys came after format 1. */
const FIRST_FORMAT_WITH = { events: 2, history: 2, plans: 3 };

const isNested = (value) => typeof value === 'object' && value !== null;

const isDeeperThan = (levels, value) =>
  isNested(value) &&
  (levels === 0 || Object.values(value).some((one) => isDeeperThan(levels - 1, one)));

/** A copy with null for all that lies deeper. Only an unknown field that 1.2 restored can. */
function cutTo(levels, value) {
  if (!isDeeperThan(levels, value)) return value;
  if (levels === 0) return null;
  const entries = Object.entries(value).map(([key, one]) => [key, cutTo(levels - 1, one)]);
  return Array.isArray(value) ? entries.map(([, one]) => one) : Object.fromEntries(entries);
}

const checkStorable = (document) => pendingText(encode(document));

/**
 * The text of a backup. It is never one that `readBackup` would refuse for its size or nesting.
 * @param {object} parts The value of each stored key.
 */
export function backupText(parts, today) {
  const document = cutTo(MAX_DEPTH, { schemaVersion: SCHEMA_VERSION, ...parts });
  checkStorable(document);
  const backup = { app: MARK, savedOn: today, ...document };
  const indented = `${JSON.stringify(backup, null, 2)}\n`;
  return new TextEncoder().encode(indented).length > MAX_BYTES ? JSON.stringify(backup) : indented;
}

function textOf(bytes) {
  try {
    // `fatal` keeps another encoding from garbling names. With `stream`, a file that ends inside a
    // character still reads as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    // Without its zero bytes, a backup in UTF-16 or Latin-1 still shows the mark. A picture does not.
    const isBackup = new TextDecoder().decode(bytes.filter(Boolean)).includes(MARK);
    throw refusal(isBackup ? 'notUtf8' : 'foreign');
  }
}

function parse(text) {
  if (text === '') throw refusal('empty');
  try {
    return JSON.parse(text);
  } catch (error) {
    // A parser that recurses runs out of stack.
    if (error instanceof RangeError) throw refusal('tooDeep');
    const looksLikeOne = /^\{\s*("|$)/.test(text) || text.includes(`"${MARK}"`);
    throw refusal(looksLikeOne ? 'cutShort' : 'foreign');
  }
}

/** Opens a file as damaged storage is opened, except that an absent key is a loss too. */
function openParts(backup) {
  const present = Object.entries(backup).filter(([key]) => DOCUMENT_KEYS.includes(key));
  const { document, losses } = openAroundDamage(Object.fromEntries(present));
  const overLimit = losses.find(({ error }) => error.limit);
  if (overLimit) throw overLimit.error;

  const { schemaVersion = 1 } = backup;
  const absent = DOCUMENT_KEYS.filter(
    (key) => !(key in document) && schemaVersion >= (FIRST_FORMAT_WITH[key] ?? 1),
  );
  return { document, losses: [...losses, ...absent.map((key) => ({ key }))] };
}

/**
 * @param {{ size: number | null, arrayBuffer: () => Promise<ArrayBuffer> }} file
 * @returns {Promise<{ savedOn: string, document: object, losses: object[] }>} As `salvage.js` gives them.
 * @throws {DocumentError} Or whatever reading the file throws.
 */
export async function readBackup(file, today) {
  if (file.size > MAX_BYTES) throw refusal('oversized');
  const bytes = new Uint8Array(await file.arrayBuffer());
  // On Android, a provider that does not know a file's size reports 0.
  if (bytes.length > MAX_BYTES) throw refusal('oversized');

  const backup = parse(textOf(bytes).trim());
  if (backup?.app !== MARK) throw refusal('foreign');
  if (isDeeperThan(MAX_DEPTH, backup)) throw refusal('tooDeep');
  const { document, losses } = openParts(backup);
  if (!isSetUp(document)) throw refusal('noPlan');
  const { savedOn } = backup;
  if (!isDay(savedOn)) throw new DocumentError('unreadable', 'savedOn', 'Not a calendar day');
  const age = completedYears(document.profile.birthDate, today);
  if (age < LIMITS.age.min || age > OLDEST_AGE) throw refusal('impossibleAge');
  checkStorable(document);
  return { savedOn, document, losses };
}
