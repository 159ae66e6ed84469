// The base of every control: named, thumb-sized, and shrinking a little while pressed.
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { shieldSpotOf } from '@/shared/components/layout/TapShield';
import { SPRING, TOUCH_SIZE } from '@/shared/constants/theme';
import { finishTyping } from '@/shared/forms/typing';
import { aloud } from '@/shared/utils/numberFormat';

const SpringyPressable = Animated.createAnimatedComponent(Pressable);

/**
 * A link has `to` in place of `onPress`: a route's name, or its `[name, params]`. A control that
 * `repeats` stays where it is and may be tapped quickly, so it raises no tap shield.
 */
export default function Touchable({ label, to, repeats, style, onPress, ...props }) {
  const navigation = useContext(NavigationContext);
  const press = to ? () => navigation.navigate(...[to].flat()) : onPress;
  const scale = useSharedValue(1);
  // No transform at rest: each one is a layer that a browser must sort again on every frame.
  const shrink = useAnimatedStyle(() => ({
    transform: scale.get() === 1 ? [] : [{ scale: scale.get() }],
  }));
  return (
    <SpringyPressable
      role="button"
      aria-label={aloud(label)}
      onPress={(event) => {
        if (!repeats) shieldSpotOf(event);
        press(event);
        finishTyping();
      }}
      // On the space bar, react-native-web presses only a button.
      onKeyDown={(event) => {
        if (event.key !== ' ' || (props.role ?? 'button') === 'button') return;
        event.preventDefault();
        press(event);
      }}
      onPressIn={() => scale.set(withSpring(0.96, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[styles.target, props.disabled && styles.disabled, style, shrink]}
      {...props}
      accessibilityHint={aloud(props.accessibilityHint)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
});
