// Text sizes on a phone, which follow the user's text size up to each variant's `maxScale`.
import { PixelRatio } from 'react-native';

export const readTextScale = () => PixelRatio.getFontScale();

export const fontStack = (font) => font;

export const fontStyle = ({ size, line, font }) => ({
  fontFamily: font,
  fontSize: size,
  lineHeight: line,
});

// The app scales text itself, because Android's line height ignores `maxFontSizeMultiplier`.
export const scaledStyle = ({ size, line }, scale) => ({
  fontSize: size * scale,
  lineHeight: Math.round(line * scale),
});
