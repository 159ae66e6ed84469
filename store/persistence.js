// Reads, writes and erases the five keys. The store calls these one at a time, from its queue.
import { SCHEMA_VERSION, SHAPES } from './format1';

const KEYS = Object.keys(SHAPES);

export class NewerFormatError extends Error {}

/** Storage refused a call, as opposed to a fault in the app. */
export class StorageError extends Error {
  constructor(cause) {
    super(`${cause?.name}: ${cause?.message}`);
    // As browsers, SQLite on Android, and iOS word it.
    this.isFull = /quota|full|space|ENOSPC|Code=640/i.test(this.message);
  }
}

function checked(key, value) {
  if (!SHAPES[key](value))
    throw new Error(`The value of "${key}" is not in format ${SCHEMA_VERSION}`);
  return value;
}

/** @param storage Has AsyncStorage's `getItem`, `setItem` and `removeItem`. */
export function createPersistence(storage) {
  /** The text of each key as last read or written, or null for an absent key. */
  let texts = null;
  /** Keys that may still hold part of a failed write. */
  const doubtful = new Set();

  async function put(key, text) {
    try {
      await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    } catch (cause) {
      throw new StorageError(cause);
    }
  }

  async function restore() {
    for (const key of doubtful) {
      await put(key, texts[key]);
      doubtful.delete(key);
    }
  }

  return {
    /** The text of each key, for `open`. */
    async read() {
      const found = await Promise.all(KEYS.map((key) => storage.getItem(key)));
      return Object.fromEntries(KEYS.map((key, index) => [key, found[index] ?? null]));
    },

    isOpen: (found) => KEYS.every((key) => found[key] === texts?.[key]),

    /** The values of the keys that are present. Throws if any is unreadable. */
    open(found) {
      texts = null;
      const version = JSON.parse(found.schemaVersion);
      if (Number.isInteger(version) && version > SCHEMA_VERSION) throw new NewerFormatError();

      const values = Object.entries(found)
        .filter(([, text]) => text !== null)
        .map(([key, text]) => [key, checked(key, JSON.parse(text))]);
      texts = found;
      doubtful.clear();
      return Object.fromEntries(values);
    },

    /**
     * Writes the values that differ from what is stored. If one fails, all are put back: keys are
     * written one by one, and iOS keeps a failed write in memory and saves it with the next.
     */
    async write(values) {
      const changes = Object.entries({ schemaVersion: SCHEMA_VERSION, ...values })
        .map(([key, value]) => [key, JSON.stringify(checked(key, value))])
        .filter(([key, text]) => text !== texts[key]);

      await restore();
      try {
        for (const [key, text] of changes) {
          doubtful.add(key);
          await put(key, text);
        }
      } catch (error) {
        await restore().catch(() => {});
        throw error;
      }
      doubtful.clear();
      Object.assign(texts, Object.fromEntries(changes));
    },

    /** By key: on iOS, `clear()` would also drop the setting that keeps the data out of iCloud. */
    async erase() {
      for (const key of KEYS) await put(key, null);
    },
  };
}
