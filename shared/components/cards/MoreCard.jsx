// The row that shows and hides a form's optional fields.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Card from './Card';

export default function MoreCard({ summary, isOpen, onPress }) {
  const { colors } = useLook();
  const id = useId();
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <Card
      label="More"
      aria-expanded={isOpen}
      accessibilityHint={summary}
      aria-describedby={id}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.words}>
        <AppText variant="label">More</AppText>
        <Caption id={id}>{summary}</Caption>
      </View>
      <Chevron size={20} color={colors.muted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.mid },
  words: { flex: 1, gap: 2 },
});
