// In a browser the user's text size is the root font size, which only `rem` lengths follow.
const REM = 16;

export const readTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;

export const fontStack = (font) => `${font}, sans-serif`;

export function fontStyle({ size, line, font, maxScale }) {
  const scaled = (length) => `min(${length / REM}rem, ${length * maxScale}px)`;
  return { fontFamily: fontStack(font), fontSize: scaled(size), lineHeight: scaled(line) };
}

// The lengths of `fontStyle` are scaled already.
export const scaledStyle = () => null;
