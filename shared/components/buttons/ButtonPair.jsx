// Two equal buttons side by side, or one above the other when text is large.
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import ActionButton from './ActionButton';

/** `first` and `second` are ActionButton props. */
export default function ButtonPair({ first, second }) {
  const { isCramped } = useLook();
  const half = !isCramped && styles.half;
  return (
    <View style={[styles.pair, !isCramped && styles.row]}>
      <ActionButton kind="secondary" style={half} {...first} />
      <ActionButton style={half} {...second} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { alignSelf: 'stretch', gap: SPACE.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
