// On a phone the system scales text by itself, up to each variant's `maxScale`.
import { PixelRatio } from 'react-native';

export const readTextScale = () => PixelRatio.getFontScale();

export const fontStack = (font) => font;

export const fontStyle = ({ size, line, font }) => ({
  fontFamily: font,
  fontSize: size,
  lineHeight: line,
});
