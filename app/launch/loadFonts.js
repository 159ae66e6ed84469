// Loads the bundled fonts.
import { loadAsync } from 'expo-font';
import { FONT_FILES } from './fontFiles';

export const loadFonts = () => loadAsync(FONT_FILES);
