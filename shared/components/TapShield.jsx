// Covers the foot of the screen for a moment after a button there has changed the screen, so that
// the second half of a double tap does not press whatever has taken its place.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShieldCount } from '../services/tapShield';

const SHIELD_MS = 350;

export default function TapShield() {
  const count = useShieldCount();
  useEffect(() => {
    const timer = setTimeout(() => useShieldCount.setState(0), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [count]);

  return count > 0 && <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 140 },
});
