// An SVG path whose `outline` is a function of the preview. While a finger moves, it is painted.
import { useRef } from 'react';
import { useLeaf } from './useLive';
import { useLiveNode } from './useLiveNode';

const write = (path, outline) => path.setAttribute('d', outline);

function brushFor(
  path,
  { fill, stroke, strokeWidth = 1, strokeDasharray, strokeLinecap, strokeLinejoin },
) {
  const box = path.ownerSVGElement.getBoundingClientRect();
  const dashes = strokeDasharray?.split(/[ ,]+/).map(Number) ?? [];
  function paint(pen, outline) {
    const shape = new Path2D(outline);
    pen.beginPath();
    pen.rect(0, 0, box.width, box.height);
    pen.clip();
    if (fill !== 'none') Object.assign(pen, { fillStyle: fill }).fill(shape);
    pen.strokeStyle = stroke;
    pen.lineWidth = strokeWidth;
    pen.lineCap = strokeLinecap ?? 'butt';
    pen.lineJoin = strokeLinejoin ?? 'miter';
    pen.setLineDash(dashes);
    pen.stroke(shape);
  }
  return { box, paint };
}

export default function LivePath({ outline, testID, ...props }) {
  const ref = useRef(null);
  const leaf = useLeaf(outline);
  useLiveNode(ref, leaf, write, (path) => brushFor(path, props));
  return <path ref={ref} data-testid={testID} d={leaf.resting} {...props} />;
}
