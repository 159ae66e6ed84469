// A view whose `opacity` is a function of the preview and of whether a finger is down.
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useLeaf } from './useLive';

export default function LiveFade({ opacity, style, ...props }) {
  const { readout, id, resting } = useLeaf(opacity);
  const fade = useAnimatedStyle(() => ({ opacity: readout.get()[id] ?? resting }));
  return <Animated.View style={[style, fade]} {...props} />;
}
