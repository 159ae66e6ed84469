// The three weights of Inter that the theme uses.
import { FONTS } from './theme';

export const FONT_FILES = {
  [FONTS.regular]: require('@/assets/fonts/Inter-Regular.ttf'),
  [FONTS.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
  [FONTS.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
};
