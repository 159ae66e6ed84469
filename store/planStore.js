// The app's one store, on the device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteExports } from '@/shared/services/exportedFiles';
import { dismissProblem, tellProblem } from '@/shared/services/messages';
import { readRegion } from '@/shared/services/region';
import { createPlanStore } from './createPlanStore';
import { isStorageShared } from './otherTabs';
import { askAboutSpending } from './spendingQuestion';

export const usePlanStore = createPlanStore({
  storage: AsyncStorage,
  isStorageShared,
  readRegion,
  deleteExports,
  askFirst: askAboutSpending,
  tellProblem,
  dismissProblem,
});

export const { load, follow, save, whenSaved, restore, erase, refreshToday } =
  usePlanStore.getState();
export const { setDialMode, preview, resetDial } = usePlanStore.getState();
