// The steps from each stored format to the next. Older formats are dealt with in this folder, and nowhere
// else. No step calls the engine, so that a later change to it cannot alter what old data means.
import { toFormat3 } from './toFormat3';
import { toFormat4 } from './toFormat4';

/**
 * The first takes a document from format 1 to 2, and so on. Each gets data that has not been validated,
 * and returns the same value for a key that it does not change.
 */
export const MIGRATIONS = [
  // Format 1 is format 2 with nothing added.
  (document) => document,
  toFormat3,
  toFormat4,
];
