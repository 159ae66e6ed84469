// The app's one store, on the device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import memoizeOne from 'memoize-one';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { deleteExports } from '@/shared/services/exportedFiles';
import { dismissProblem, tellProblem, dismissMessage } from '@/shared/services/messages';
import { readRegion } from '@/shared/services/region';
import { createPlanStore } from './createPlanStore';
import { doubleCheck } from './doubleCheck';
import { announceRestore, isStorageShared, withLock } from './otherTabs';

export const planStore = createPlanStore({
  storage: AsyncStorage,
  isStorageShared,
  withLock,
  readRegion,
  deleteExports,
  announceRestore,
  doubleCheck,
  tellProblem,
  dismissProblem,
});

/** The store that components read: the real one, or the copy of their screen (see `RouteFrame`). */
export const StoreContext = createContext(planStore);

const selectAll = (state) => state;

export function usePlanStore(selector = selectAll) {
  // Selectors remember only the last plan, and a hidden screen's is an older one. Without a memory of
  // its own, each reader would get a new object every time that it asked, and render without end.
  const select = useMemo(() => memoizeOne(selector), [selector]);
  return useStore(useContext(StoreContext), select);
}
// `usePlanStore.getState()` and the like always go to the real store.
Object.assign(usePlanStore, planStore);

export const { load, follow, followRestore, save, whenSaved, restore, erase, refreshToday } =
  planStore.getState();
export const { setDialMode, preview, resetDial, setHidesAmounts } = planStore.getState();

export function hideAmounts(isOn) {
  // A message that is still up was worded with its sums.
  dismissMessage();
  setHidesAmounts(isOn);
}
