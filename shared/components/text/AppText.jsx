// Text in one of the theme's type variants. `tone` names a theme colour.
import { StyleSheet, Text } from 'react-native';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { aloud, hasHiddenSum } from '@/shared/utils/numberFormat';
import { hiddenSumProps } from './hiddenSumProps';
import { sizeToFit } from './textWidth';
import { fontStyle, scaledStyle } from './typography';

function wordsOf(node) {
  if (Array.isArray(node)) return node.map(wordsOf).join('');
  if (node?.props) return wordsOf(node.props.children);
  return node === false ? '' : node;
}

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
  const words = wordsOf(props.children);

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
      {...(hasHiddenSum(words) && hiddenSumProps(aloud(words), props.children))}
    />
  );
}

const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(TYPE).map(([name, type]) => [name, fontStyle(type)])),
);

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
