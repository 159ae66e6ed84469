// A card with an icon, a title and a line of text. With `action`, the whole card is its button.
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import TitledText from '@/shared/components/text/TitledText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Card from './Card';
import IconDisc from './IconDisc';

/** @param {{ label?: string, onPress?: () => void, to?: * }} [props.action] As for `Touchable`. */
export default function NoteCard({ icon, tone, title, text, action, children }) {
  const { isCramped } = useLook();
  const button = action && { ...action, label: `${title}. ${text} ${action.label ?? ''}`.trim() };
  return (
    <Card style={[styles.card, !isCramped && styles.row]} {...button}>
      {!isCramped && <IconDisc icon={icon} tone={tone} />}
      <TitledText title={title} text={text} style={!isCramped && styles.beside}>
        {action?.label && (
          <AppText variant="label" tone="accent">
            {action.label}
          </AppText>
        )}
      </TitledText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.mid },
  row: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
});
