// Things at either end of a line, which wrap to the next when they do not fit.
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/shared/constants/theme';

export default function WrapRow({ style, ...props }) {
  return <View style={[styles.line, style]} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
