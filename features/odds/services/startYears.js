// A backtest's failures, by the year that they started in.
import { startCount, startMonth, yearOf } from '@/engine';

export const recordYears = () => ({
  first: yearOf(startMonth(0)),
  last: yearOf(startMonth(startCount() - 1)),
});

/** Each year of the record, which begins in a January, with the `share` of its starts that ran out. */
export function startYearsOf({ starts, failed }) {
  const { first, last } = recordYears();
  const counts = Array(last - first + 1).fill(0);
  for (const start of failed) counts[Math.floor(start / 12)]++;
  return counts.map((count, at) => ({
    year: first + at,
    share: count / Math.min(12, starts - at * 12),
  }));
}

/** The unbroken runs of years in which some start ran out, as `{ from, to }`. */
export function failedSpans(years) {
  const spans = [];
  for (const { year, share } of years) {
    if (share === 0) continue;
    if (spans.at(-1)?.to === year - 1) spans.at(-1).to = year;
    else spans.push({ from: year, to: year });
  }
  return spans;
}
