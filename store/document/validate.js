// Holds saved data against a format's schemas, and says where it fails.
import { getDotPath, safeParse } from 'valibot';
import { DOCUMENT_KEYS, SCHEMAS } from './schema';

export class DocumentError extends Error {
  /**
   * @param {string} kind `newer` or `unreadable`, or one of `backup.js`'s reasons to refuse a file.
   * @param {string} path Where the first fault is, as in `accounts.3.balance`; empty for the whole.
   * @param {number[]} [badItems] If that key is a list, the place of each item that has a fault.
   */
  constructor(kind, path, reason, badItems = []) {
    super(path ? `${path}: ${reason}` : reason);
    Object.assign(this, { kind, path, badItems });
  }
}

/** Checks the document's keys that `parts` has, and no others. */
export function validate(parts, schemas = SCHEMAS) {
  for (const key of DOCUMENT_KEYS.filter((one) => one in parts)) {
    // valibot's own output is not used, because it drops the fields that a schema does not name.
    const { issues } = safeParse(schemas[key], parts[key]);
    if (!issues) continue;
    const path = [key, getDotPath(issues[0])].filter(Boolean).join('.');
    const places = issues.map((issue) => issue.path?.[0].key).filter(Number.isInteger);
    throw new DocumentError('unreadable', path, issues[0].message, [...new Set(places)]);
  }
}
