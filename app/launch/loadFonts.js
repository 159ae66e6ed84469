// Loads the bundled fonts.
import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/shared/constants/fontFiles';

export const loadFonts = () => loadAsync(FONT_FILES);
