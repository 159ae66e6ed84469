// The store without its screens, on a storage of its own.
import { createPlanStore } from '../store/createPlanStore';
import { createMemoryStorage } from './memoryStorage';

const US = { decimal: '.', group: ',', usesLakhs: false, isSymbolAfter: false };

/**
 * Launches on what `saved` holds.
 * @param {object} [outside] For `createPlanStore`. Its `before` gets the storage first, to set faults.
 * @returns `state` is a getter.
 */
export async function launchStore(saved, { before, ...outside } = {}) {
  const storage = createMemoryStorage();
  storage.fill(saved);
  before?.(storage);
  const { getState: state } = createPlanStore({
    storage,
    tellProblem: () => {},
    deleteExports: async () => {},
    readRegion: () => US,
    ...outside,
  });
  await state().load();
  return { storage, state };
}
