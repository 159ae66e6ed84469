// A square button with an icon.
import { StyleSheet } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import Touchable from './Touchable';

export default function IconButton({ icon: Icon, filled, tone = 'text', style, ...props }) {
  const { colors } = useLook();
  const fill = { backgroundColor: filled ? colors.fill : colors.card, borderColor: colors.border };
  return (
    <Touchable style={[styles.square, fill, style]} {...props}>
      <Icon size={20} color={colors[filled ? 'onFill' : tone]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
