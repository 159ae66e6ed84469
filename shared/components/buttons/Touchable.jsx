// The base of every control: named, thumb-sized, and shrinking a little while pressed.
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { shieldSpotOf } from '@/shared/components/layout/TapShield';
import { SPRING, TOUCH_SIZE } from '@/shared/constants/theme';
import { finishTyping } from '@/shared/forms/typing';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/** One that `repeats` stays where it is and may be tapped quickly, so it raises no tap shield. */
export default function Touchable({
  label,
  role = 'button',
  repeats,
  disabled,
  style,
  onPress,
  ...props
}) {
  const scale = useSharedValue(1);
  // No transform at rest: each one is a layer that a browser must sort again on every frame.
  const shrink = useAnimatedStyle(() => ({
    transform: scale.get() === 1 ? [] : [{ scale: scale.get() }],
  }));
  return (
    <SpringyPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (!repeats) shieldSpotOf(event);
        onPress(event);
        finishTyping();
      }}
      // On the space bar, react-native-web presses only a button.
      onKeyDown={(event) => {
        if (event.key !== ' ' || role === 'button') return;
        event.preventDefault();
        onPress(event);
      }}
      onPressIn={() => scale.set(withSpring(0.96, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[styles.target, disabled && styles.disabled, style, shrink]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
