// A named paragraph of a card, under a rule.
import { StyleSheet, View } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function Passage({ name, text }) {
  const { colors } = useLook();
  return (
    <View accessible style={[styles.passage, { borderColor: colors.border }]}>
      <AppText variant="label">{name}</AppText>
      <AppText variant="small" tone="muted">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { gap: 2, paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
