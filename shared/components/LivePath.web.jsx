// An SVG path whose outline is written straight from a zustand store.
import { useRef } from 'react';
import { useLiveNode } from '../hooks/useLiveNode';

const write = (path, outline) => path.setAttribute('d', outline);

export default function LivePath({ store, outline, testID, ...props }) {
  const ref = useRef(null);
  useLiveNode(ref, store, outline, write);
  return <path ref={ref} data-testid={testID} {...props} />;
}
