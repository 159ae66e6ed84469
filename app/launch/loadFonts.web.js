// Loads the site's own font files into memory. Export copies the page into a frame, which the
// service worker does not serve. It would ask the server for them again, and so would fail offline.
import { loadAsync } from 'expo-font';
import { FONT_FILES } from './fontFiles';

async function loadFont([name, url]) {
  const response = await fetch(url);
  await loadAsync(name, URL.createObjectURL(await response.blob()));
}

export const loadFonts = () => Promise.all(Object.entries(FONT_FILES).map(loadFont));
