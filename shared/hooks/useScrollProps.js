// Props that give a ScrollView or FlatList the page's margins, and room for the bottom bar.
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_HEIGHT, MAX_PAGE_WIDTH, SPACE } from '../constants/theme';

export const PAGE_COLUMN = {
  width: '100%',
  maxWidth: MAX_PAGE_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.md,
};

/** How far above the screen's foot the bottom bar floats. */
export const useBarLift = () => Math.max(useSafeAreaInsets().bottom, SPACE.md);

export function useScrollProps({ hasBar = false, gap = SPACE.sm } = {}) {
  const lift = useBarLift();
  return useMemo(
    () => ({
      keyboardShouldPersistTaps: 'handled',
      contentContainerStyle: {
        ...PAGE_COLUMN,
        flexGrow: 1,
        gap,
        paddingBottom: SPACE.md + (hasBar ? BOTTOM_BAR_HEIGHT + lift : 0),
      },
    }),
    [gap, hasBar, lift],
  );
}
