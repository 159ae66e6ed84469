// The view that takes the dial's gesture. Touches off the ring are refused by the gesture itself.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { isOnArc } from './arc';

const gestureFor = ({ isEnabled, begin, move, end }) =>
  Gesture.Pan()
    .withTestId('dial')
    .enabled(isEnabled)
    .maxPointers(1)
    // At 0, Android would take the touch from the scroll view before `onTouchesDown` can refuse it.
    .minDistance(1)
    .onTouchesDown(({ allTouches: [{ x, y }] }, manager) => {
      'worklet';
      if (!isOnArc(x, y)) manager.fail();
    })
    .onBegin(begin)
    .onUpdate(move)
    .onFinalize(end);

export default function DialTouchArea({ touch }) {
  return (
    <GestureDetector gesture={useMemo(() => gestureFor(touch), [touch])}>
      <View testID="dial-arc" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
