// One tick per dial step. A phone that cannot tick is no reason to disturb a drag.
import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick() {
  // `selectionAsync` is a 50 ms buzz on Android, and needs the VIBRATE permission.
  const ticking =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  ticking.catch(() => {});
}
