// Reads, writes, replaces and erases the document's keys, so that a change is whole or absent.
import { decode, openDocument, validate } from './open';
import { DOCUMENT_KEYS } from './schema';

const KEYS = [...DOCUMENT_KEYS, 'pending'];

/**
 * The last keys that Erase removes. Until `pending` goes, it hides values that are out of date.
 * `schemaVersion` keeps an older app out, and `profile` keeps a cut-short Erase from looking finished.
 */
const ERASED_LAST = ['pending', 'schemaVersion', 'profile'];
const ERASE_ORDER = [...KEYS.filter((key) => !ERASED_LAST.includes(key)), ...ERASED_LAST];

/** Storage refused a call, as opposed to a fault in the app. */
export class StorageError extends Error {
  constructor(cause) {
    super(`${cause?.name}: ${cause?.message}`);
    // As browsers, SQLite on Android, and iOS word it.
    this.isFull = /quota|full|space|ENOSPC|Code=640/i.test(this.message);
  }
}

/** The `[key, text]` pairs of some values, in the order of writing: `schemaVersion` is first. */
export const encode = (values) =>
  DOCUMENT_KEYS.filter((key) => key in values).map((key) => [key, JSON.stringify(values[key])]);

/** The text of `pending`, made without encoding the values again. */
const pendingText = (change) => `{${change.map(([key, text]) => `"${key}":${text}`).join(',')}}`;

/**
 * The caller runs `write`, `overwrite` and `erase` one at a time, and `write` only after `open` or
 * `overwrite` has succeeded.
 * @param storage Has AsyncStorage's `getItem`, `setItem` and `removeItem`.
 */
export function createPersistence(storage) {
  /** The text of each key as last read or written, or null for an absent key. */
  let texts = null;
  /** The change that `pending` holds, or null. */
  let unfinished = null;
  /** The change that brings storage to today's format. It is written ahead of the first other. */
  let migration = [];
  /** A key that may hold a failed write: iOS keeps one in memory, and saves it with the next. */
  let doubtfulKey = null;

  async function put(key, text) {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    } catch (cause) {
      throw new StorageError(cause);
    }
    if (texts) texts[key] = text;
  }

  async function undoFailedWrite() {
    if (doubtfulKey) await put(doubtfulKey, texts[doubtfulKey]);
    doubtfulKey = null;
  }

  async function putOrUndo(key, text) {
    try {
      await put(key, text);
    } catch (error) {
      // A key that could not be read cannot be put back.
      if (texts[key] !== undefined) doubtfulKey = key;
      await undoFailedWrite().catch(() => {});
      throw error;
    }
  }

  /** Writes every key of `pending`, even one that reads right: on iOS a failed write does too. */
  async function finishPending() {
    if (!unfinished) return;
    for (const [key, text] of unfinished) await put(key, text);
    await put('pending', null);
    unfinished = null;
  }

  /** Throws unless the change counts. It counts from the moment that its one key or `pending` is in. */
  async function commit(change) {
    // A `pending` that was left behind would undo this change at the next launch.
    await finishPending();
    if (change.length === 1) await putOrUndo(...change[0]);
    if (change.length <= 1) return;

    await putOrUndo('pending', pendingText(change));
    unfinished = change;
    await finishPending().catch(() => {});
  }

  /** The text that counts for a key, which is `pending`'s while that has one. */
  const textOf = (key) => unfinished?.find(([one]) => one === key)?.[1] ?? texts[key];

  return {
    /** The text of each key, for `open`. All are asked for at once, so no tab writes in between. */
    async read() {
      const found = await Promise.all(KEYS.map((key) => storage.getItem(key)));
      return Object.fromEntries(KEYS.map((key, index) => [key, found[index] ?? null]));
    },

    isOpen: (found) => KEYS.every((key) => found[key] === texts?.[key]),

    /** The document that `read` found. It writes nothing, and throws a `DocumentError`. */
    open(found) {
      texts = unfinished = doubtfulKey = null;
      const { stored, pending } = decode(found);
      const document = openDocument(stored);
      const migrated = Object.entries(document).filter(([key, value]) => value !== stored[key]);

      texts = { ...found };
      unfinished = pending && encode(pending);
      migration = encode(Object.fromEntries(migrated));
      return document;
    },

    /**
     * Stores the given keys, all or none, and throws if none. With nothing new to store, it only
     * tidies up after earlier writes.
     */
    async write(values) {
      validate(values);
      const change = encode(values).filter(([key, text]) => text !== textOf(key));

      await undoFailedWrite();
      if (change.length === 0) return finishPending().catch(() => {});
      // On its own and first, so that 1.0, which knows no `pending`, is shut out before there is one.
      await commit(migration);
      migration = [];
      await commit(change);
    },

    /**
     * Stores a whole document over data that would not open, all or none. Its `pending` hides every
     * key, whatever that holds, and takes the place of one that was there.
     * @throws {DocumentError} If what can be read of that data is in a newer format.
     */
    async overwrite(document) {
      validate(document);
      const found = await Promise.allSettled(KEYS.map((key) => storage.getItem(key)));
      texts = Object.fromEntries(KEYS.map((key, index) => [key, found[index].value]));
      unfinished = doubtfulKey = null;
      migration = [];
      try {
        decode(texts);
      } catch (error) {
        if (error.kind === 'newer') throw error;
      }
      await commit(encode(document));
    },

    /** By key: on iOS, `clear()` would also drop the setting that keeps the data out of iCloud. */
    async erase() {
      // Otherwise a launch after a cut-short Erase would write the removed keys again. A full disk
      // must not prevent an Erase, though.
      await undoFailedWrite()
        .then(finishPending)
        .catch(() => {});
      // Whatever comes of it, the next `read` has to be opened afresh.
      texts = unfinished = doubtfulKey = null;
      for (const key of ERASE_ORDER) await put(key, null);
    },
  };
}
