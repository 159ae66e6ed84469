// Takes touches on the spot that `shieldTaps` has covered. A sheet lies above the app, and has its own.
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useShieldedSpot } from '@/shared/services/tapShield';

const SHIELD_MS = 400;
const SIZE = 64;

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
