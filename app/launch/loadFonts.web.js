// Loads the site's own font files into memory. Export copies the page's styles into a frame, which the
// service worker does not serve. It would ask the server for them again, and so would fail offline.
import { FONT_FILES } from '@/shared/constants/fontFiles';

// expo-font would find out that a font is ready by laying out sample text, again and again.
async function loadFont([name, url]) {
  const file = URL.createObjectURL(await (await fetch(url)).blob());
  const style = document.createElement('style');
  style.textContent = `@font-face { font-family: "${name}"; src: url("${file}"); }`;
  document.head.append(style);
  await document.fonts.load(`1rem "${name}"`);
}

export const loadFonts = () => Promise.all(Object.entries(FONT_FILES).map(loadFont));
