// Reads, writes, replaces and erases the document's keys, so that a change is whole or absent.
import { decode, openDocument } from './open';
import { DOCUMENT_KEYS } from './schema';
import { DocumentError, validate } from './validate';

/** `hidesAmounts` belongs to the device, so no backup holds it and no restore changes it. */
const KEYS = [...DOCUMENT_KEYS, 'pending', 'hidesAmounts'];

/**
 * What a cut-short Erase leaves must still open, so history goes before the accounts that it needs.
 * Until `pending` goes, it hides values that are out of date. `schemaVersion` keeps what is left from
 * being migrated again, and `profile` keeps the Erase from looking finished.
 */
const ERASED_LAST = ['accounts', 'pending', 'hidesAmounts', 'schemaVersion', 'profile'];
const ERASE_ORDER = [...KEYS.filter((key) => !ERASED_LAST.includes(key)), ...ERASED_LAST];

/** Android stores a value of over 2 MB, and then fails to read it. `pending` can hold every key. */
export const MAX_STORED_MB = 1.9;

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

/**
 * The text of `pending`, made without encoding the values again.
 * @throws {DocumentError} If it is too large to be read back.
 */
export function pendingText(change) {
  const text = `{${change.map(([key, value]) => `"${key}":${value}`).join(',')}}`;
  const mostBytes = MAX_STORED_MB * 1e6;
  // A character takes three bytes at most, so a text of the usual size need not be counted.
  if (text.length * 3 > mostBytes && new TextEncoder().encode(text).length > mostBytes)
    throw new DocumentError('tooLargeToStore', '', 'Too large to store');
  return text;
}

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
  /** The change that brings storage to today's format. It is written along with the first other. */
  let migration = [];
  /** Whether `pending` may hold a failed write: iOS keeps one in memory, and saves it with the next. */
  let isPendingInDoubt = false;

  async function put(key, text) {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    } catch (cause) {
      throw new StorageError(cause);
    }
    if (texts) texts[key] = text;
  }

  async function undoFailedWrite() {
    if (isPendingInDoubt) await put('pending', texts.pending);
    isPendingInDoubt = false;
  }

  /** Writes every key of `pending`, even one that reads right: on iOS a failed write does too. */
  async function finishPending() {
    if (!unfinished) return;
    for (const [key, text] of unfinished) await put(key, text);
    await put('pending', null);
    unfinished = null;
  }

  /**
   * Throws unless the change counts, which it does from the moment that `pending` is in. A change to
   * one key goes that way too: iOS deletes a long value's file before it records a short one, so a kill
   * in between would lose the whole list.
   */
  async function commit(change) {
    const text = pendingText(change);
    // A `pending` that was left behind would undo this change at the next launch.
    await finishPending();
    try {
      await put('pending', text);
    } catch (error) {
      // One that could not be read cannot be put back.
      isPendingInDoubt = texts.pending !== undefined;
      await undoFailedWrite().catch(() => {});
      throw error;
    }
    unfinished = change;
    await finishPending().catch(() => {});
  }

  function forget() {
    texts = unfinished = null;
    migration = [];
    isPendingInDoubt = false;
  }

  /** The text that counts for a key: a migration's or `pending`'s, while either has one. */
  const textOf = (key) => new Map([...(unfinished ?? []), ...migration]).get(key) ?? texts[key];

  return {
    /** The text of each key, for `open`. All are asked for at once, so no tab writes in between. */
    async read() {
      const found = await Promise.all(KEYS.map((key) => storage.getItem(key)));
      return Object.fromEntries(KEYS.map((key, index) => [key, found[index] ?? null]));
    },

    isOpen: (found) => KEYS.every((key) => found[key] === texts?.[key]),

    /** The document that `read` found. It writes nothing, and throws a `DocumentError`. */
    open(found) {
      forget();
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
      await commit([...new Map([...migration, ...change])]);
      migration = [];
    },

    /**
     * Stores a whole document over data that would not open, all or none. Its `pending` hides every
     * key, whatever that holds, and takes the place of one that was there.
     * @throws {DocumentError} If what can be read of that data is in a newer format.
     */
    async overwrite(document) {
      validate(document);
      const found = await Promise.allSettled(KEYS.map((key) => storage.getItem(key)));
      forget();
      texts = Object.fromEntries(KEYS.map((key, index) => [key, found[index].value]));
      try {
        decode(texts);
      } catch (error) {
        if (error.kind === 'newer') throw error;
      }
      await commit(encode(document));
    },

    writeHidesAmounts: (isOn) => put('hidesAmounts', isOn ? 'true' : null),

    /** By key: on iOS, `clear()` would also drop the setting that keeps the data out of iCloud. */
    async erase() {
      // Otherwise a launch after a cut-short Erase would write the removed keys again. A full disk
      // must not prevent an Erase, though.
      await undoFailedWrite()
        .then(finishPending)
        .catch(() => {});
      // Whatever comes of it, the next `read` has to be opened afresh.
      forget();
      for (const key of ERASE_ORDER) await put(key, null);
    },
  };
}
