// What can still be opened of damaged data, from storage or a file, and what that would leave out.
import { defaultAssumptions } from '@/engine';
import { decode, openDocument } from './open';

/**
 * @typedef {object} Loss
 * @property {string} key
 * @property {*[]} [items] Rows of a list, or names of assumptions. Without them, the whole key is lost.
 * @property {DocumentError} [error]
 */

/** Without these there is no plan to open. */
const VITAL_KEYS = ['', 'schemaVersion', 'profile'];

const isFatal = ({ kind, path }) =>
  kind !== 'unreadable' || VITAL_KEYS.includes(path.split('.')[0]);

/**
 * Opens parsed data without its damaged parts. Each round takes out what is wrong with one key.
 * @returns {{ document: object, losses: Loss[] }}
 * @throws {DocumentError}
 */
export function openAroundDamage(parsed) {
  const stored = { ...parsed };
  const losses = [];
  for (;;) {
    try {
      return { document: openDocument(stored), losses };
    } catch (error) {
      if (isFatal(error)) throw error;
      const [key, field] = error.path.split('.');
      const value = stored[key];
      const loss = { key, error };
      if (error.limit && !field) {
        loss.items = value.slice(error.limit);
        stored[key] = value.slice(0, error.limit);
      } else if (error.badItems.length > 0) {
        const bad = new Set(error.badItems);
        loss.items = value.filter((_, at) => bad.has(at));
        stored[key] = value.filter((_, at) => !bad.has(at));
      } else if (key === 'assumptions' && field && losses.at(-1)?.error.path !== error.path) {
        // One without a default is optional, and goes.
        loss.items = [field];
        stored[key] = { ...value, [field]: defaultAssumptions(null)[field] };
      } else if (key === 'assumptions') delete stored[key];
      else stored[key] = [];
      losses.push(loss);
    }
  }
}

/**
 * The same for storage, where a key may not even be JSON.
 * @param {Record<string, string | null>} texts By key. They are not changed.
 * @returns {{ document: object, losses: Loss[] } | null} Null if no plan can be had from them.
 */
export function salvage(texts, garbled = []) {
  try {
    const { document, losses } = openAroundDamage(decode(texts).stored);
    return document.profile ? { document, losses: [...garbled, ...losses] } : null;
  } catch (error) {
    if (isFatal(error)) return null;
    const key = error.path;
    return salvage({ ...texts, [key]: key === 'accounts' ? '[]' : null }, [...garbled, { key }]);
  }
}
