// An SVG path whose outline is a selector on a zustand store. It re-renders without its Svg.
import { Path } from 'react-native-svg';
import { useStore } from 'zustand';

export default function LivePath({ store, outline, ...props }) {
  return <Path d={useStore(store, outline)} {...props} />;
}
