// What can still be opened of stored data that is damaged, and what that would leave out.
import { defaultAssumptions } from '@/engine';
import { decode, openDocument } from './open';

/** Without these there is no plan to open. */
const VITAL_KEYS = ['', 'schemaVersion', 'profile'];

/**
 * @typedef {{ key: string, item?: * }} Loss One `item` of a list or one assumption, or else the whole key.
 *
 * @param {Record<string, string | null>} texts Storage's own, by key. They are not changed.
 * @returns {{ document: object, losses: Loss[] } | null} Null if no plan can be had from them.
 */
export function salvage(texts) {
  const losses = [];
  let readable = texts;
  let stored = null;

  // Each round takes out what is wrong with one key.
  for (;;) {
    try {
      stored ??= decode(readable).stored;
      const document = openDocument(stored);
      return document.profile ? { document, losses } : null;
    } catch (error) {
      const [key, field] = error.path?.split('.') ?? [''];
      if (error.kind !== 'unreadable' || VITAL_KEYS.includes(key)) return null;
      if (!stored) {
        readable = { ...readable, [key]: key === 'accounts' ? '[]' : null };
        losses.push({ key });
      } else if (error.badItems.length > 0) {
        const bad = new Set(error.badItems);
        for (const at of bad) losses.push({ key, item: stored[key][at] });
        stored[key] = stored[key].filter((_, at) => !bad.has(at));
      } else if (key === 'assumptions' && field && !losses.some((loss) => loss.item === field)) {
        // One without a default is optional, and goes.
        losses.push({ key, item: field });
        stored[key] = { ...stored[key], [field]: defaultAssumptions(null)[field] };
      } else {
        losses.push({ key });
        if (key === 'assumptions') delete stored[key];
        else stored[key] = [];
      }
    }
  }
}
