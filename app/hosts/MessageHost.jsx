// Where messages appear: a card at the top with a coloured edge.
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TitledText from '@/shared/components/text/TitledText';
import { PAGE_COLUMN, RADIUS, SHADOW, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

const TONES = { success: 'good', warning: 'caution', danger: 'bad' };

function MessageCard({ message: { message, description, type } }) {
  const { colors } = useLook();
  const { top } = useSafeAreaInsets();
  const Icon = type === 'success' ? CircleCheck : CircleAlert;
  const color = colors[TONES[type]];
  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[styles.column, { marginTop: top + SPACE.sm }]}
    >
      <View
        role="alert"
        style={[styles.card, { backgroundColor: colors.card, borderColor: color }]}
      >
        <Icon size={22} color={color} />
        <TitledText title={message} text={description} gap={0} style={styles.words} />
      </View>
    </Animated.View>
  );
}

// Touches pass through, so that a message never blocks the header's buttons. The library's own
// animation is off: a message that arrives while the last one is leaving would leave with it.
export default function MessageHost() {
  return (
    <View style={styles.host}>
      <FlashMessage position="top" animated={false} MessageComponent={MessageCard} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  column: { ...PAGE_COLUMN, pointerEvents: 'none' },
  card: {
    ...SHADOW.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.mid,
    padding: SPACE.md - 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderLeftWidth: 5,
  },
  words: { flex: 1 },
});
