// A view whose `opacity` follows a drag, written straight into its style.
import { useRef } from 'react';
import { View } from 'react-native';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (view, opacity) => (view.style.opacity = opacity);

export default function LiveFade({ opacity, style, ...props }) {
  const ref = useRef(null);
  const leaf = useLeaf(opacity);
  useLiveNode(ref, leaf, write);
  return <View ref={ref} style={[style, { opacity: leaf.resting }]} {...props} />;
}
