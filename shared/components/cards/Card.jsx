// A rounded surface, with an optional title and text. With a `label`, and `onPress` or `to`, it is a button.
import { StyleSheet, View } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { RADIUS, SHADOW, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

/** `gap` parts its children. A `ValueRow` pads itself, so a card that `endsInRow` needs less below. */
export default function Card({ title, text, tinted, gap, endsInRow, style, children, ...props }) {
  const { colors } = useLook();
  const Surface = props.onPress || props.to ? Touchable : View;
  const fill = tinted
    ? { backgroundColor: colors.tint, borderColor: colors.tintBorder }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Surface style={[styles.card, fill, { gap }, endsInRow && styles.shortFoot, style]} {...props}>
      {title && (
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      )}
      <HelpText style={styles.text}>{text}</HelpText>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { ...SHADOW.card, padding: SPACE.md, borderRadius: RADIUS.card, borderWidth: 1 },
  shortFoot: { paddingBottom: SPACE.xs },
  text: { marginBottom: SPACE.mid },
  title: { marginBottom: SPACE.sm },
});
