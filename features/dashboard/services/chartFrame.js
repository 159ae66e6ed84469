// The chart's axes, and where a projection falls on them.
import { balanceAfter } from '../../../engine/model';
import { balanceAt, horizonOf, yearlyMonths } from '../../../engine/projection';

export const AXIS_FONT_SIZE = 11;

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

/** Room for the saved plan and a preview, each to a few years past its crossing. */
export function fitAxes(projections) {
  const lastMonth = Math.max(12, ...projections.map(horizonOf));
  const peakOf = (projection) => {
    const { total, fiNumber, lastMonthIndex } = projection;
    const atEdge = balanceAt(projection, Math.min(lastMonth, lastMonthIndex));
    const needed = Math.max(total, fiNumber * 1.25, balanceAt(projection, horizonOf(projection)));
    return Math.max(needed, Math.min(atEdge, fiNumber * 1.6));
  };
  return { lastMonth, top: withFewGridLines(Math.max(...projections.map(peakOf))) };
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

/** Yearly points as far as the axes go. A line that leaves through the top ends there. */
export function pointsWithin({ lastMonth, top }, { total, growth, monthlySaving, lastMonthIndex }) {
  const points = [];
  for (const month of yearlyMonths(Math.min(lastMonth, lastMonthIndex))) {
    const last = points.at(-1);
    const balance = last
      ? balanceAfter(month - last.month, last.balance, growth, monthlySaving)
      : Math.min(total, top);
    if (balance > top) {
      const share = (top - last.balance) / (balance - last.balance);
      if (share > 0)
        points.push({ month: last.month + (month - last.month) * share, balance: top });
      break;
    }
    points.push({ month, balance });
  }
  return points;
}

/** Years between labels, so that they never touch. */
export function labelEvery({ lastMonth, left, right }) {
  const least = (lastMonth / 12) * (44 / (right - left));
  return [1, 2, 5, 10, 20].find((years) => years >= least) ?? 40;
}
