// The chart's axes, and where a projection falls on them.
import { balanceAt, clampTo, cornerMonths, horizonOf, targetAt, yearlyMonths } from '@/engine';

export const AXIS_FONT_SIZE = 11;

/** What the row of ages adds below chart-kit's own height. */
export const AGES_HEIGHT = 8;

// chart-kit does not report its plot area, so these repeat its padding. A test holds them to it.
const PADDING = { top: 16, right: 18, bottom: 34, left: 18 };

// chart-kit picks its own grid, and draws five or six lines for a top in one of these ranges.
const CROWDED = [
  [1, 1.3],
  [2.5, 2.9],
  [5, 5.7],
];

function withFewGridLines(top) {
  const power = 10 ** Math.floor(Math.log10(top));
  const range = CROWDED.find(([from, to]) => top >= from * power && top < to * power);
  return range ? range[1] * power : top;
}

/** Every twelfth month up to `lastMonth`, with the months in `more` added in their places. */
function monthsTo(lastMonth, more) {
  const between = more.filter((month) => month % 12 > 0 && month < lastMonth);
  const years = yearlyMonths(lastMonth);
  return between.length > 0 ? [...new Set([...years, ...between])].sort((a, b) => a - b) : years;
}

/** A projection's `{ month, amount }` for each year, as far as `lastMonth` or its own end. */
function balancesTo(lastMonth, projection) {
  const end = Math.min(lastMonth, projection.lastMonthIndex);
  return monthsTo(end, cornerMonths(projection)).map((month) => ({
    month,
    amount: balanceAt(projection, month),
  }));
}

/** The same for its target, which holds its last value out to `lastMonth`. */
const targetsTo = (lastMonth, projection) =>
  monthsTo(lastMonth, cornerMonths(projection)).map((month) => ({
    month,
    amount: targetAt(projection, Math.min(month, projection.lastMonthIndex)),
  }));

const highest = (points) => Math.max(...points.map(({ amount }) => amount));

/** Room for the saved plan and a preview, each to a few years past its crossing. */
export function fitAxes(projections) {
  const lastMonth = Math.max(12, ...projections.map(horizonOf));
  const peakOf = (projection) => {
    const horizon = horizonOf(projection);
    const target = highest(targetsTo(horizon, projection));
    const needed = Math.max(target * 1.25, highest(balancesTo(horizon, projection)));
    return Math.max(needed, Math.min(highest(balancesTo(lastMonth, projection)), target * 1.6));
  };
  // A plan whose income covers its spending can have no target and no balance.
  return { lastMonth, top: withFewGridLines(Math.max(...projections.map(peakOf)) || 1) };
}

export function placeAxes(axes, { width, height, labelWidth }) {
  const left = PADDING.left + labelWidth;
  const right = width - PADDING.right;
  const floor = height - PADDING.bottom;
  return {
    ...axes,
    width,
    height,
    labelWidth,
    left,
    right,
    floor,
    ceiling: PADDING.top,
    xOf: (month) => left + ((right - left) * month) / axes.lastMonth,
    yOf: (amount) => floor - ((floor - PADDING.top) * amount) / axes.top,
  };
}

/**
 * Clips points to between 0 and the top, with a new one wherever the line passes either. Those that
 * lay over the top are marked `isAbove`: a line is not drawn there.
 */
export function within(top, points) {
  const clipped = [];
  let last = points[0];
  const range = { min: 0, max: top };
  function addCrossing({ month, amount }, edge) {
    const share = (edge - last.amount) / (amount - last.amount);
    if (share > 0 && share < 1)
      clipped.push({ month: last.month + (month - last.month) * share, amount: edge });
  }

  for (const point of points) {
    const { month, amount } = point;
    const isRising = amount > last.amount;
    addCrossing(point, isRising ? 0 : top);
    addCrossing(point, isRising ? top : 0);
    clipped.push({ month, amount: clampTo(amount, range), isAbove: amount > top });
    last = point;
  }
  return clipped;
}

export const balancePoints = ({ lastMonth, top }, projection) =>
  within(top, balancesTo(lastMonth, projection));

/** Where the target is level, only the first and the last point are kept. */
export const targetPoints = ({ lastMonth, top }, projection) =>
  within(
    top,
    targetsTo(lastMonth, projection).filter(
      ({ amount }, at, all) => amount !== all[at - 1]?.amount || amount !== all[at + 1]?.amount,
    ),
  );

/** The months that get a year and an age, far enough apart that they never touch. */
export function labelledMonths({ lastMonth, left, right }) {
  const least = (lastMonth / 12) * (44 / (right - left));
  const every = [1, 2, 5, 10, 20].find((years) => years >= least) ?? 40;
  return yearlyMonths(lastMonth).filter((month) => month % (12 * every) === 0);
}
