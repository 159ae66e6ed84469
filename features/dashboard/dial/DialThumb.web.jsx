// The thumb and the filled part of the arc in a browser: an SVG, painted in its place while a finger moves.
import { useId, useLayoutEffect, useRef } from 'react';
import { useLook } from '@/shared/hooks/useLook';
import { addToSheet } from '@/shared/live/sheet';
import { useDrag } from '@/shared/live/useLive';
import { circleOutline } from '@/shared/utils/circleOutline';
import { ARC, arcTo, pathPoint } from './arc';

const RIM = circleOutline((ARC.thumb - ARC.thumbRim) / 2);
const SHADOW = { shadowOffsetY: 4, shadowBlur: 16, shadowColor: 'rgba(139, 92, 246, 0.18)' };
// A filter takes half of the figure that a pen does, for the same blur.
const FILTER = `drop-shadow(0 ${SHADOW.shadowOffsetY}px ${SHADOW.shadowBlur / 2}px ${SHADOW.shadowColor})`;

const filledTo = (fraction) => `M${pathPoint(0, ARC.radius)}${arcTo(fraction, ARC.radius, 1)}`;
const thumbAt = (fraction) => `M${pathPoint(fraction, ARC.radius)}${RIM}`;

export default function DialThumb({ fraction }) {
  const { colors } = useLook();
  const drag = useDrag();
  const id = useId();
  const ref = useRef(null);

  useLayoutEffect(() => {
    const node = ref.current;
    const [filled, thumb] = node.children;
    function write() {
      filled.setAttribute('d', filledTo(fraction.get()));
      thumb.setAttribute('d', thumbAt(fraction.get()));
    }
    function measure() {
      const { x, y } = node.getBoundingClientRect();
      const rim = { fillStyle: colors.onFill, strokeStyle: colors.fill, lineWidth: ARC.thumbRim };
      const parts = [
        [filledTo, { strokeStyle: colors.violet, lineWidth: ARC.stroke }],
        [thumbAt, { ...SHADOW, fillStyle: colors.onFill }],
        [thumbAt, rim],
      ];
      return parts.map(([outlineAt, style]) => ({
        brush: { x, y, style },
        read: () => outlineAt(fraction.get()),
      }));
    }

    const painted = addToSheet({ node, measure, write });
    write();
    fraction.addListener(id, () => painted.update(drag.isHeld()));
    return () => {
      fraction.removeListener(id);
      painted.remove();
    };
  }, [colors, drag, fraction, id]);

  return (
    <svg ref={ref} aria-hidden width={ARC.width} height={ARC.height} style={OVER_TRACK}>
      <path fill="none" stroke={colors.violet} strokeWidth={ARC.stroke} />
      <path
        fill={colors.onFill}
        stroke={colors.fill}
        strokeWidth={ARC.thumbRim}
        style={{ filter: FILTER }}
      />
    </svg>
  );
}

const OVER_TRACK = { position: 'absolute', overflow: 'visible', pointerEvents: 'none' };
