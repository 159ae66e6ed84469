// The base of every control: named, thumb-sized, and shrinking a little while pressed.
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';
import { SPRING, TOUCH_SIZE } from '../constants/theme';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

export default function Touchable({ label, role = 'button', disabled, style, ...props }) {
  const scale = useSharedValue(1);
  return (
    <SpringyPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => scale.set(withSpring(0.96, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[styles.target, disabled && styles.disabled, style, { transform: [{ scale }] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
