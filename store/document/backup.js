// The backup file: the whole document as readable JSON, with the app's name and the day.
import { completedYears, isDay, LIMITS } from '@/engine';
import { isSetUp } from '../plan';
import { decode, openDocument } from './open';
import { encode, pendingText } from './persistence';
import { SCHEMA_VERSION } from './schema';
import { DocumentError } from './validate';

export const MAX_BACKUP_MB = 5;
const MAX_BYTES = MAX_BACKUP_MB * 1024 * 1024;
/** Part of the format, so it stays as it is if the app is renamed. */
const MARK = 'Fire Calculator';

/** A file can also fail as stored data does, with the kind `newer` or `unreadable`. */
const refusal = (kind) => new DocumentError(kind, '', `Backup refused: ${kind}`);

/** Nobody has lived longer, so an older birth date is a slip in an edited file. */
const OLDEST_AGE = 125;

const checkStorable = (document) => pendingText(encode(document));

/**
 * The text of a backup. It is never one that `readBackup` would refuse for its size.
 * @param {object} parts The value of each stored key.
 */
export function backupText(parts, today) {
  const document = { schemaVersion: SCHEMA_VERSION, ...parts };
  checkStorable(document);
  return `${JSON.stringify({ app: MARK, savedOn: today, ...document }, null, 2)}\n`;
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
  } catch {
    const looksLikeOne = /^\{\s*("|$)/.test(text) || text.includes(`"${MARK}"`);
    throw refusal(looksLikeOne ? 'cutShort' : 'foreign');
  }
}

/**
 * @param {{ size: number | null, arrayBuffer: () => Promise<ArrayBuffer> }} file
 * @returns {Promise<{ savedOn: string, document: object }>}
 * @throws {DocumentError} Or whatever reading the file throws.
 */
export async function readBackup(file, today) {
  if (file.size > MAX_BYTES) throw refusal('oversized');
  const bytes = new Uint8Array(await file.arrayBuffer());
  // On Android, a provider that does not know a file's size reports 0.
  if (bytes.length > MAX_BYTES) throw refusal('oversized');

  const backup = parse(textOf(bytes).trim());
  if (backup?.app !== MARK) throw refusal('foreign');
  // The keys as storage would hold them, opened as a launch would.
  const document = openDocument(decode(Object.fromEntries(encode(backup))).stored);
  if (!isSetUp(document)) throw refusal('noPlan');
  const { savedOn } = backup;
  if (!isDay(savedOn)) throw new DocumentError('unreadable', 'savedOn', 'Not a calendar day');
  const age = completedYears(document.profile.birthDate, today);
  if (age < LIMITS.age.min || age > OLDEST_AGE) throw refusal('impossibleAge');
  checkStorable(document);
  return { savedOn, document };
}
