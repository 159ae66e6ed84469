// An icon on a tinted disc.
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

const TINTS = {
  accent: 'tint',
  good: 'goodTint',
  caution: 'cautionTint',
  bad: 'badTint',
  muted: 'inset',
};

export default function IconDisc({ icon: Icon, size = 40, tone = 'accent' }) {
  const { colors } = useLook();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[TINTS[tone]] }]}
    >
      <Icon size={size / 2} color={colors[tone]} strokeWidth={size > 48 ? 1.6 : 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
