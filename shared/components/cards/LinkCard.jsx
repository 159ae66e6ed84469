// A card of one line that leads to another screen.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Card from './Card';

export default function LinkCard({ label, ...props }) {
  const { colors } = useLook();
  return (
    <Card label={label} style={styles.link} {...props}>
      <AppText variant="label" style={styles.words}>
        {label}
      </AppText>
      <ChevronRight size={18} color={colors.text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
