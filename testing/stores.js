// The store without its screens, on a storage of its own.
import { createPlanStore } from '../store/createPlanStore';
import { inOneEdit, setBalances, setProfile } from '../store/edits';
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

/** Matches a stored document whatever its books hold, for tests that are about something else. */
export const withAnyBooks = (saved) => ({
  ...saved,
  profile: { ...saved.profile, books: expect.anything() },
});

/** The check-in's edit, for balances by id. It has spending in it only if that is given. */
export function checkInEdit(balances, annualSpending) {
  const edit = setBalances(new Map(Object.entries(balances)), `other-${Date.now()}`);
  return annualSpending === undefined ? edit : inOneEdit(edit, setProfile({ annualSpending }));
}
