// A card with an icon, a title and a line of text. With `action` or `onPress`, the whole card is its button.
import { StyleSheet, View } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Card from './Card';
import IconDisc from './IconDisc';

/** @param {{ label: string, onPress: () => void }} [props.action] */
export default function NoteCard({ icon, tone, title, text, action, onPress, children }) {
  const { isCramped } = useLook();
  const press = action?.onPress ?? onPress;
  const button = press && {
    onPress: press,
    label: `${title}. ${text} ${action?.label ?? ''}`.trim(),
  };
  return (
    <Card style={[styles.card, !isCramped && styles.row]} {...button}>
      {!isCramped && <IconDisc icon={icon} tone={tone} />}
      <View style={[styles.words, !isCramped && styles.beside]}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="muted">
          {text}
        </AppText>
        {action && (
          <AppText variant="label" tone="accent">
            {action.label}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.mid },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { gap: 2 },
  beside: { flex: 1 },
});
