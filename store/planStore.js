// The app's one store, on the device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteExports } from '@/shared/services/exportedFiles';
import { dismissProblem, tellProblem } from '@/shared/services/messages';
import { readRegion } from '@/shared/services/region';
import { createPlanStore } from './createPlanStore';
import { doubleCheck } from './doubleCheck';
import { announceRestore, isStorageShared } from './otherTabs';

export const usePlanStore = createPlanStore({
  storage: AsyncStorage,
  isStorageShared,
  readRegion,
  deleteExports,
  announceRestore,
  doubleCheck,
  tellProblem,
  dismissProblem,
});

export const { load, follow, followRestore, save, whenSaved, restore, erase, refreshToday } =
  usePlanStore.getState();
export const { setDialMode, preview, resetDial } = usePlanStore.getState();
