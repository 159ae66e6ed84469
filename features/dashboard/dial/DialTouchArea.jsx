// The view that takes the dial's gesture. Touches off the ring are refused by the gesture itself.
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

export default function DialTouchArea({ gesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View testID="dial-arc" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
