// An SVG path whose `outline` is a function of the preview, written straight into it during a drag.
import { useRef } from 'react';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (path, outline) => path.setAttribute('d', outline);

export default function LivePath({ outline, testID, ...props }) {
  const ref = useRef(null);
  const leaf = useLeaf(outline);
  useLiveNode(ref, leaf, write);
  return <path ref={ref} data-testid={testID} d={leaf.resting} {...props} />;
}
