// The line with which a card below the dial says, during a preview, that it shows the saved plan.
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useSavedPlanNote } from '@/store/notices';

export default function SavedPlanNote() {
  const note = useSavedPlanNote();
  if (!note) return null;
  return (
    <AppText variant="tag" tone="accent" style={styles.note}>
      {note}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { marginBottom: SPACE.sm } });
