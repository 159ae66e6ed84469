// SVG outlines of a projection on the chart's frame.
import { pointsWithin } from './chartFrame';

const NOTHING = 'M0,0';

const ARROWS = { right: 'm-4,-7l11,7l-11,7z', top: 'm-7,4l7,-11l7,11z' };
const circle = (radius) =>
  `m${-radius},0${[2, -2].map((side) => `a${radius},${radius} 0 1 0 ${side * radius},0`).join('')}z`;
const tenths = (length) => Math.round(length * 10) / 10;
const pointOn = (frame, month, amount) =>
  `${tenths(frame.xOf(month))},${tenths(frame.yOf(amount))}`;

/** A `crossing` within the axes is a circle. One beyond them is an arrow at that `edge`. */
export function markerOutline(frame, { fiMonthIndex, fiNumber, total }, radius) {
  if (fiMonthIndex === null) return { crossing: NOTHING, edge: NOTHING };
  const amount = Math.max(fiNumber, total);
  const start = `M${pointOn(frame, Math.min(fiMonthIndex, frame.lastMonth), Math.min(amount, frame.top))}`;
  const arrow =
    (fiMonthIndex > frame.lastMonth && ARROWS.right) || (amount > frame.top && ARROWS.top);
  return arrow
    ? { crossing: NOTHING, edge: start + arrow }
    : { crossing: start + circle(radius), edge: NOTHING };
}

export function liveOutlines(frame, projection) {
  const { fiNumber, lastMonthIndex } = projection;
  const points = pointsWithin(frame, projection).map(({ month, balance }) =>
    pointOn(frame, month, balance),
  );
  const line = `M${points.join('L')}`;
  const end = frame.xOf(Math.min(frame.lastMonth, lastMonthIndex));
  return {
    line,
    area: `${line}H${end}V${frame.floor}H${frame.left}z`,
    target: fiNumber > frame.top ? NOTHING : `M${pointOn(frame, 0, fiNumber)}H${frame.right}`,
    ...markerOutline(frame, projection, 6),
  };
}
