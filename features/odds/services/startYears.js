// A backtest's failures, by the year that they started in.
import { startCount, startMonth, yearOf } from '@/engine';

export const recordYears = () => ({
  first: yearOf(startMonth(0)),
  last: yearOf(startMonth(startCount() - 1)),
});

/**
 * Each year of the record, which begins in a January, with the shares of its starts that `ranOut` and
 * that were only `lockedOut`.
 */
export function startYearsOf({ starts, failed, lockedOutStarts }) {
  const { first, last } = recordYears();
  const [short, waits] = [failed, lockedOutStarts].map((some) => {
    const counts = Array(last - first + 1).fill(0);
    for (const start of some) counts[Math.floor(start / 12)]++;
    return counts;
  });
  return short.map((count, at) => {
    const months = Math.min(12, starts - at * 12);
    return {
      year: first + at,
      ranOut: (count - waits[at]) / months,
      lockedOut: waits[at] / months,
    };
  });
}

/** The unbroken runs of years with some start of a kind, 'ranOut' or 'lockedOut', as `{ from, to }`. */
export function failedSpans(years, kind) {
  const spans = [];
  for (const { year, [kind]: share } of years) {
    if (share === 0) continue;
    if (spans.at(-1)?.to === year - 1) spans.at(-1).to = year;
    else spans.push({ from: year, to: year });
  }
  return spans;
}
