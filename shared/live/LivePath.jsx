// An SVG path whose `outline` is a function of the preview, and follows a drag.
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useLeaf } from './useLive';

const AnimatedPath = Animated.createAnimatedComponent(Path);

export default function LivePath({ outline, ...props }) {
  const { readout, id, resting } = useLeaf(outline);
  // Once `d` has been animated, React's own `d` is ignored. So the resting outline is animated too.
  const animatedProps = useAnimatedProps(() => ({ d: readout.get()[id] ?? resting }));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}
