// An SVG path whose `outline` is a function of the preview. While a finger moves, it is painted.
import { useRef } from 'react';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (path, outline) => path.setAttribute('d', outline);

function brushFor(
  path,
  { fill, stroke, strokeWidth = 1, strokeDasharray, strokeLinecap, strokeLinejoin },
) {
  const { x, y } = path.ownerSVGElement.getBoundingClientRect();
  const dashes = strokeDasharray?.split(/[ ,]+/).map(Number);
  const style = {
    ...(fill !== 'none' && { fillStyle: fill }),
    strokeStyle: stroke,
    lineWidth: strokeWidth,
    lineCap: strokeLinecap ?? 'butt',
    lineJoin: strokeLinejoin ?? 'miter',
  };
  return { x, y, style, dashes };
}

export default function LivePath({ outline, testID, ...props }) {
  const ref = useRef(null);
  const leaf = useLeaf(outline);
  useLiveNode(ref, leaf, write, { brushFor: (path) => brushFor(path, props) });
  return <path ref={ref} data-testid={testID} d={leaf.resting} {...props} />;
}
