// The dial's half circle. A fraction runs from 0 at its left end, over the top, to 1 at its right.
const RADIUS = 104;
const REACH = 22;

/** `reach` is how far to either side of the line a touch still counts as on the arc. */
export const ARC = {
  radius: RADIUS,
  reach: REACH,
  stroke: 14,
  thumb: 30,
  thumbRim: 4,
  centre: RADIUS + REACH,
  width: 2 * (RADIUS + REACH),
  height: RADIUS + 2 * REACH,
};

export function pointAt(fraction, radius) {
  'worklet';
  const angle = fraction * Math.PI;
  return { x: ARC.centre - radius * Math.cos(angle), y: ARC.centre - radius * Math.sin(angle) };
}

/** From −0.5 to 1.5: below the ends it goes on round the circle. */
export function fractionAt(x, y) {
  'worklet';
  return 0.5 + Math.atan2(x - ARC.centre, ARC.centre - y) / Math.PI;
}

export function isOnArc(x, y) {
  'worklet';
  return Math.abs(Math.hypot(x - ARC.centre, y - ARC.centre) - ARC.radius) <= ARC.reach;
}

export function withinArc(fraction) {
  'worklet';
  return Math.min(1, Math.max(0, fraction));
}

/**
 * How far round the finger is after a move, as a fraction. It keeps counting past 0 and 1, so circling
 * under the dial never jumps to its other end. Moves near the centre or across it, where the angle flips, are ignored.
 */
export function turnTo(turn, x, y) {
  'worklet';
  if (Math.hypot(x - ARC.centre, y - ARC.centre) < ARC.reach) return turn;
  const change = fractionAt(x, y) - turn;
  const shortest = change - 2 * Math.round(change / 2);
  return Math.abs(shortest) > 0.7 ? turn : turn + shortest;
}

/** A point of the arc, as an SVG path writes it. */
export function pathPoint(fraction, radius) {
  const { x, y } = pointAt(fraction, radius);
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

export const arcTo = (fraction, radius, sweep) =>
  `A${radius},${radius} 0 0 ${sweep} ${pathPoint(fraction, radius)}`;
