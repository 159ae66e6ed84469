// The app's one store, on the device's storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { tellProblem } from '../shared/services/messages';
import { readRegion } from '../shared/services/region';
import { deleteSnapshots } from '../shared/services/snapshotFiles';
import { createPlanStore } from './createPlanStore';

export const usePlanStore = createPlanStore({
  storage: AsyncStorage,
  readRegion,
  deleteSnapshots,
  tellProblem,
});

export const { load, save, erase, refreshToday, setDialMode, preview, resetDial, setDragging } =
  usePlanStore.getState();
