// Props that give a ScrollView or FlatList the page's margins, and room for the bottom bar.
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_HEIGHT, PAGE_COLUMN, SPACE } from '@/shared/constants/theme';

/** How far above the screen's foot the bottom bar floats. */
export const useBarLift = () => Math.max(useSafeAreaInsets().bottom, SPACE.md);

/** A list that `reachesFoot` has no bar or footer under it, and clears the home bar by itself. */
export function useScrollProps({ hasBar = false, reachesFoot = hasBar, gap = SPACE.sm } = {}) {
  const lift = useBarLift();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      ...PAGE_COLUMN,
      flexGrow: 1,
      gap,
      paddingBottom: SPACE.md + (reachesFoot ? lift : 0) + (hasBar ? BOTTOM_BAR_HEIGHT : 0),
    },
  };
}
