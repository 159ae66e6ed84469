// Text in one of the theme's type variants. `tone` names a theme colour.
import { StyleSheet, Text } from 'react-native';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { sizeToFit } from './textWidth';
import { fontStyle, scaledStyle } from './typography';

/** `maxSize` is a font size that the text must not exceed, whatever the user's text size. */
export default function AppText({
  variant = 'body',
  tone = 'text',
  center,
  maxSize,
  style,
  ...props
}) {
  const { colors, scaleOf, cardWidth } = useLook();
  const { size, line } = TYPE[variant];
  const scale = scaleOf(variant);

  // Enlarged text shrinks towards its usual size rather than break a long amount across lines.
  const isEnlarged = scale > 1 && typeof props.children === 'string';
  const fontSize =
    maxSize ??
    (isEnlarged
      ? Math.max(size, sizeToFit(props.children, /[ \n]/, cardWidth - SPACE.lg))
      : Infinity);
  const mustShrink = fontSize < size * scale;
  // A fitted figure keeps its line's height, so that nothing around it moves.
  const lineScale = maxSize === undefined ? fontSize / size : scale;

  return (
    <Text
      allowFontScaling={false}
      style={[
        variants[variant],
        center && styles.center,
        { color: colors[tone] },
        mustShrink
          ? { fontSize, lineHeight: Math.round(line * lineScale) }
          : scaledStyle(TYPE[variant], scale),
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(TYPE).map(([name, type]) => [name, fontStyle(type)])),
);

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
