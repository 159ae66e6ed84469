// SVG outlines of a projection on the chart's frame.
import { balanceAt } from '@/engine';
import { circleOutline } from '@/shared/utils/circleOutline';
import { balancePoints, targetPoints, within } from './chartFrame';

export const NOTHING = 'M0,0';

const ARROWS = { right: 'm-4,-7l11,7l-11,7z', top: 'm-7,4l7,-11l7,11z' };
const tenths = (length) => Math.round(length * 10) / 10;
const pointOn = (frame, month, amount) =>
  `${tenths(frame.xOf(month))},${tenths(frame.yOf(amount))}`;

/** A `crossing` within the axes is a circle. One beyond them is an arrow at that `edge`. */
export function markerOutline(frame, projection, radius) {
  const { fiMonthIndex } = projection;
  if (fiMonthIndex === null) return { crossing: NOTHING, edge: NOTHING };
  const amount = Math.max(0, balanceAt(projection, fiMonthIndex));
  const start = `M${pointOn(frame, Math.min(fiMonthIndex, frame.lastMonth), Math.min(amount, frame.top))}`;
  const arrow =
    (fiMonthIndex > frame.lastMonth && ARROWS.right) || (amount > frame.top && ARROWS.top);
  return arrow
    ? { crossing: NOTHING, edge: start + arrow }
    : { crossing: start + circleOutline(radius), edge: NOTHING };
}

const DOT_ROOM = 8;
const EVENT_DOT = circleOutline(3.5);

/** A dot on the floor for each of `eventStarts` within the axes. Those close together share one. */
export function eventDots(frame, starts) {
  const months = starts.map(({ monthIndex }) => monthIndex).sort((a, b) => a - b);
  let [dots, lastX] = ['', -Infinity];
  for (const month of months) {
    if (month > frame.lastMonth || frame.xOf(month) < lastX + DOT_ROOM) continue;
    lastX = frame.xOf(month);
    dots += `M${pointOn(frame, month, 0)}${EVENT_DOT}`;
  }
  return dots;
}

/** A line through points, with a gap wherever they are above the axes. */
function lineThrough(frame, points) {
  const pieces = points.map(({ month, amount, isAbove }, at) => {
    if (isAbove) return '';
    return `${at === 0 || points[at - 1].isAbove ? 'M' : 'L'}${pointOn(frame, month, amount)}`;
  });
  return pieces.join('') || NOTHING;
}

export const targetOutline = (frame, projection) =>
  lineThrough(frame, targetPoints(frame, projection));

/** The area between the `low` and `high` of a band's points, held within the axes. */
export function bandOutline(frame, band) {
  const edge = (side) =>
    within(
      frame.top,
      band
        .filter(({ month }) => month <= frame.lastMonth)
        .map((point) => ({ month: point.month, amount: point[side] })),
    );
  const rim = [...edge('high'), ...edge('low').reverse()];
  return `M${rim.map(({ month, amount }) => pointOn(frame, month, amount)).join('L')}z`;
}

export const liveOutlines = (frame, projection) => ({
  line: lineThrough(frame, balancePoints(frame, projection)),
  target: targetOutline(frame, projection),
  ...markerOutline(frame, projection, 6),
});
