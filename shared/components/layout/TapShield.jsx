// The second half of a double tap would land on whatever the first has put under the finger. So after
// a press, this covers that spot for a moment. A sheet lies above the app, and draws one of its own.
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const SHIELD_MS = 400;
const SIZE = 64;

/** `{ x, y }` while a spot is covered. */
const useShieldedSpot = create(() => null);

/** `Touchable` calls this. A press from a keyboard or a screen reader has no spot. */
export function shieldSpotOf(press) {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  if (x && y) useShieldedSpot.setState({ x, y }, true);
}

export default function TapShield() {
  const spot = useShieldedSpot();
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useShieldedSpot.setState(null, true), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.shield, { left: spot.x - SIZE / 2, top: spot.y - SIZE / 2 }]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    // On Android, gesture-handler passes a touch through a view that has no background.
    backgroundColor: Platform.select({ android: 'rgba(0, 0, 0, 0.01)' }),
  },
});
