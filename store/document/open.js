// The one pure path from saved data to a document in today's format: decode, migrate, validate.
import { getDotPath, safeParse } from 'valibot';
import { DOCUMENT_KEYS, SCHEMA_VERSION, SCHEMAS } from './schema';

/**
 * The first takes a document from format 1 to 2, the next from 2 to 3, and so on. Each gets data
 * that has not been validated, and returns the same value for a key that it does not change.
 */
const MIGRATIONS = [
  // Format 1 is format 2 with nothing added.
  (document) => document,
];

export class DocumentError extends Error {
  /**
   * @param {'newer' | 'unreadable'} kind
   * @param {string} path Where the fault is, as in `accounts.3.balance`; empty for the whole.
   */
  constructor(kind, path, reason) {
    super(path ? `${path}: ${reason}` : reason);
    this.kind = kind;
    this.path = path;
  }
}

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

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

/** Checks the document's keys that `parts` has, and no others. */
export function validate(parts) {
  for (const key of DOCUMENT_KEYS.filter((one) => one in parts)) {
    // valibot's own output is not used, because it drops the fields that a schema does not name.
    const [issue] = safeParse(SCHEMAS[key], parts[key], { abortEarly: true }).issues ?? [];
    if (!issue) continue;
    const path = [key, getDotPath(issue)].filter(Boolean).join('.');
    throw new DocumentError('unreadable', path, issue.message);
  }
}

/**
 * Brings parsed data of any format, from storage or a file, to today's. Absent keys and fields stay
 * absent, and unknown ones are kept.
 * @throws {DocumentError}
 */
export function openDocument(stored) {
  if (!isRecord(stored)) throw new DocumentError('unreadable', '', 'Not a document');
  const document = migrate(stored);
  validate(document);
  return document;
}
