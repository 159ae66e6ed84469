// Holds saved data against a format's schemas, and says where it fails.
import { getDotPath, safeParse } from 'valibot';
import { DOCUMENT_KEYS, SCHEMAS } from './schema';

export class DocumentError extends Error {
  /**
   * @param {string} kind `newer` or `unreadable`, or one of `backup.js`'s reasons to refuse a file.
   * @param {string} path Where the first fault is, as in `accounts.3.balance`; empty for the whole.
   * @param {number[]} [more.badItems] If that key is a list, the place of each item that has a fault.
   * @param {number} [more.limit] If the fault is too many entries, the most that there can be.
   */
  constructor(kind, path, reason, more) {
    super(path ? `${path}: ${reason}` : reason);
    Object.assign(this, { kind, path, badItems: [] }, more);
  }
}

/** Checks the document's keys that `parts` has, and no others. */
export function validate(parts, schemas = SCHEMAS) {
  for (const key of DOCUMENT_KEYS.filter((one) => one in parts)) {
    // valibot's own output is not used, because it drops the fields that a schema does not name.
    const { issues } = safeParse(schemas[key], parts[key]);
    if (!issues) continue;
    const tooMany = issues.find(({ type }) => type === 'max_length' || type === 'max_entries');
    const issue = tooMany ?? issues[0];
    const path = [key, getDotPath(issue)].filter(Boolean).join('.');
    const places = issues.map((one) => one.path?.[0].key).filter(Number.isInteger);
    throw new DocumentError('unreadable', path, issue.message, {
      badItems: [...new Set(places)],
      limit: tooMany?.requirement,
    });
  }
}
