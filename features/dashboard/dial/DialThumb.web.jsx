// The thumb and the filled part of the arc in a browser: an SVG, painted in its place while a finger moves.
import { useId, useLayoutEffect, useRef } from 'react';
import { useLook } from '@/shared/hooks/useLook';
import { sheetOf } from '@/shared/live/sheet';
import { useDrag } from '@/shared/live/useLive';
import { ARC, arcTo, pathPoint, pointAt } from './arc';

const RIM_RADIUS = (ARC.thumb - ARC.thumbRim) / 2;

// The thumb's shadow is a gradient, which is far quicker to paint than a blur.
const GLOW = { radius: 32, drop: 4, opacities: [0.15, 0.12, 0.06, 0.02, 0] };
const glowStops = (color) =>
  GLOW.opacities.map((opacity, at, all) => [
    at / (all.length - 1),
    color +
      Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0'),
  ]);

const filledTo = (fraction) => `M${pathPoint(0, ARC.radius)}${arcTo(fraction, ARC.radius, 1)}`;

function paint(pen, fraction, colors) {
  const { x, y } = pointAt(fraction, ARC.radius);
  const disc = (down, radius) => {
    pen.beginPath();
    pen.arc(x, y + down, radius, 0, 2 * Math.PI);
    pen.fill();
  };
  pen.translate(GLOW.radius, GLOW.radius);
  Object.assign(pen, { strokeStyle: colors.violet, lineWidth: ARC.stroke });
  pen.stroke(new Path2D(filledTo(fraction)));
  const glow = pen.createRadialGradient(x, y + GLOW.drop, 0, x, y + GLOW.drop, GLOW.radius);
  for (const stop of glowStops(colors.violet)) glow.addColorStop(...stop);
  pen.fillStyle = glow;
  disc(GLOW.drop, GLOW.radius);
  Object.assign(pen, {
    fillStyle: colors.onFill,
    strokeStyle: colors.fill,
    lineWidth: ARC.thumbRim,
  });
  disc(0, RIM_RADIUS);
  pen.stroke();
}

export default function DialThumb({ fraction }) {
  const { colors } = useLook();
  const drag = useDrag();
  const id = useId();
  const ref = useRef(null);

  useLayoutEffect(() => {
    const node = ref.current;
    const [, filled, thumb] = node.children;
    function write() {
      filled.setAttribute('d', filledTo(fraction.get()));
      thumb.setAttribute('transform', `translate(${pathPoint(fraction.get(), ARC.radius)})`);
    }
    function measure() {
      const { left, top, width, height } = node.getBoundingClientRect();
      const spill = GLOW.radius;
      return {
        box: {
          left: left - spill,
          top: top - spill,
          width: width + 2 * spill,
          height: height + 2 * spill,
        },
        paint: (pen) => paint(pen, fraction.get(), colors),
      };
    }

    const sheet = sheetOf(node);
    const remove = sheet.add({ node, measure, write });
    write();
    fraction.addListener(id, () => {
      if (drag.isHeld()) return sheet.move();
      sheet.rest();
      return write();
    });
    return () => {
      fraction.removeListener(id);
      remove();
    };
  }, [colors, drag, fraction, id]);

  return (
    <svg ref={ref} aria-hidden width={ARC.width} height={ARC.height} style={OVER_TRACK}>
      <radialGradient id={id}>
        {glowStops(colors.violet).map(([offset, color]) => (
          <stop key={offset} offset={offset} stopColor={color} />
        ))}
      </radialGradient>
      <path fill="none" stroke={colors.violet} strokeWidth={ARC.stroke} />
      <g>
        <circle cy={GLOW.drop} r={GLOW.radius} fill={`url(#${id})`} />
        <circle
          r={RIM_RADIUS}
          fill={colors.onFill}
          stroke={colors.fill}
          strokeWidth={ARC.thumbRim}
        />
      </g>
    </svg>
  );
}

const OVER_TRACK = { position: 'absolute', overflow: 'visible', pointerEvents: 'none' };
