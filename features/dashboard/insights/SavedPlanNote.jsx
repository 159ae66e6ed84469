// The line with which a card below the dial says, during a preview, that it shows the saved plan.
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { SAVED_PLAN_NOTE } from '@/shared/constants/wording';
import { useHasPreview } from '@/store/selectors';

export default function SavedPlanNote() {
  if (!useHasPreview()) return null;
  return (
    <AppText variant="tag" tone="accent" style={styles.note}>
      {SAVED_PLAN_NOTE}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: SPACE.sm } });
