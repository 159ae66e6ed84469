// Follows the system's theme, window size and text size.
import { useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readTextScale } from '@/shared/components/text/typography';
import { MAX_PAGE_WIDTH, PALETTES, SPACE, TYPE } from '@/shared/constants/theme';
import { LookContext } from '@/shared/hooks/useLook';

const CRAMPED_BELOW = 270;

export default function LookProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, MAX_PAGE_WIDTH);
  const textScale = readTextScale();

  const look = useMemo(() => {
    const pageWidth = width - 2 * SPACE.md;
    const scaleOf = (variant) => Math.min(textScale, TYPE[variant].maxScale);
    return {
      scheme,
      colors: PALETTES[scheme],
      textScale,
      scaleOf,
      pageWidth,
      cardWidth: pageWidth - 2 * (SPACE.md + 1),
      lineOf: (variant) => Math.ceil(TYPE[variant].line * scaleOf(variant)),
      isCramped: pageWidth / textScale < CRAMPED_BELOW,
    };
  }, [scheme, textScale, width]);

  return <LookContext value={look}>{children}</LookContext>;
}
