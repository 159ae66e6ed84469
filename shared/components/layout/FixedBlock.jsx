// A block of set height for figures that change during a drag. Nothing in it can move the control
// under the finger, and a browser lays out the block alone, not the page.
import { StyleSheet, View } from 'react-native';

export default function FixedBlock({ width, height, style, ...props }) {
  return (
    <View style={{ width, height }}>
      <View style={[StyleSheet.absoluteFill, styles.contained, style]} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ contained: { contain: 'size layout style' } });
