// The one pure path from saved data to a document in today's format: decode, migrate, validate.
import { isCheckIn } from '@/engine';
import { MIGRATIONS } from './migrations';
import { DOCUMENT_KEYS, isRecord, SCHEMA_VERSION } from './schema';
import { DocumentError, validate } from './validate';

function parse(key, text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new DocumentError('unreadable', key, 'Not JSON');
  }
}

function refuseNewer(version) {
  if (Number.isInteger(version) && version > SCHEMA_VERSION)
    throw new DocumentError('newer', 'schemaVersion', `Format ${version} needs a newer app`);
}

function decodePending(text) {
  const change = parse('pending', text);
  refuseNewer(change?.schemaVersion);
  const keys = isRecord(change) ? Object.keys(change) : [];
  if (keys.length === 0 || !keys.every((key) => DOCUMENT_KEYS.includes(key)))
    throw new DocumentError('unreadable', 'pending', 'Not a change to known keys');
  return change;
}

/**
 * Parses storage. A key that `pending` holds is taken from there, whatever its own text is.
 * @param {Record<string, string | null>} texts By key, with null for an absent one.
 * @returns {{ stored: object, pending: object | null }} `stored` is for `openDocument`.
 */
export function decode(texts) {
  const isPresent = (key) => typeof texts[key] === 'string';
  // The version comes first, since a newer format's keys may hold anything.
  if (isPresent('schemaVersion')) refuseNewer(Number(texts.schemaVersion));
  const pending = isPresent('pending') ? decodePending(texts.pending) : null;
  const values = DOCUMENT_KEYS.filter((key) => isPresent(key) && pending?.[key] === undefined).map(
    (key) => [key, parse(key, texts[key])],
  );
  return { stored: { ...Object.fromEntries(values), ...pending }, pending };
}

function migrate(stored) {
  const { schemaVersion = 1 } = stored;
  refuseNewer(schemaVersion);
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1)
    throw new DocumentError('unreadable', 'schemaVersion', 'Not a format number');
  const migrated = MIGRATIONS.slice(schemaVersion - 1).reduce((last, step) => step(last), stored);
  return { ...migrated, schemaVersion: SCHEMA_VERSION };
}

/**
 * Brings parsed data of any format, from storage or a file, to today's. Absent keys and fields stay
 * absent, and unknown ones are kept.
 * @throws {DocumentError}
 */
export function openDocument(stored) {
  if (!isRecord(stored)) throw new DocumentError('unreadable', '', 'Not a document');
  const document = migrate(stored);
  // The profile is saved first and erased last, so nothing that holds data is ever without it.
  if (
    !('profile' in document) &&
    Object.values(document).some((part) => Object.keys(part ?? {}).length > 0)
  )
    throw new DocumentError('unreadable', 'profile', 'Missing');
  validate(document);
  // Only saved balances make check-ins, and deleting the last account leaves an empty list.
  if (document.history?.some(isCheckIn) && !document.accounts)
    throw new DocumentError('unreadable', 'accounts', 'Missing');
  return document;
}
