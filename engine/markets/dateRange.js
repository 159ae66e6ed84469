// How far could luck move the date? History's swings around the user's own average return.
import memoizeOne from 'memoize-one';
import { leverOf, monthlyGrowthOf } from '../plan';
import { firstMonthOf, growthYear, project, simulate, statesTo, stopGoal } from '../projection';
import { atRanks, mixOf, startCount } from './record';
import { finish } from './work';

const januaryCount = () => Math.ceil(startCount() / 12);

/** The record a year at a time, going round for as long as the last run can need. */
const yearsOf = memoizeOne((stockSharePct, returnPct, inflationPct, lastMonth) => {
  const { months, mean } = mixOf(stockSharePct);
  const scale = monthlyGrowthOf(returnPct, inflationPct) / mean;
  return Array.from({ length: januaryCount() + Math.ceil(lastMonth / 12) }, (_, year) =>
    growthYear((month) => months[(year * 12 + month) % months.length] * scale, inflationPct),
  );
});

/**
 * As `dateRange`, for a projection, as work. `band` has the `low` and `high`
 * ends of the middle 8 in 10 of the runs' balances, for every twelfth month up to `bandMonth`, if given.
 */
export function* rangeOf({ plan, targets }, bandMonth) {
  const { schedule } = targets;
  const { nominalReturnPct, inflationPct } = plan.assumptions;
  const years = yearsOf(
    leverOf(plan, 'stockSharePct'),
    nominalReturnPct,
    inflationPct,
    schedule.lastMonth,
  );
  const goal = stopGoal(targets);
  const dates = [];
  const hasBand = bandMonth !== undefined;
  const totals = Array.from({ length: hasBand ? Math.floor(bandMonth / 12) + 1 : 0 }, () => []);

  for (let january = 0; january < januaryCount(); january++) {
    if (january % 8 === 0) yield;
    const run = simulate(schedule, years.slice(january));
    dates.push(firstMonthOf(run, goal, schedule.lastMonth) ?? Infinity);
    if (!hasBand) continue;
    for (const { month, total } of statesTo(run, bandMonth))
      if (month % 12 === 0 && month <= bandMonth) totals[month / 12].push(total);
  }

  yield;
  const [early, middle, late] = atRanks(dates, 0.1, 0.5, 0.9).map((month) =>
    month === Infinity ? null : month,
  );
  const band = [];
  for (const [year, all] of totals.entries()) {
    if (year % 8 === 0) yield;
    const [low, high] = atRanks(all, 0.1, 0.9);
    band.push({ month: year * 12, low, high });
  }
  return { early, middle, late, band };
}

/**
 * The date from each January of the record.
 * @returns {{ early: number | null, middle: number | null, late: number | null }} The month indexes at
 *   1, 5 and 9 tenths of the way through them, or null for never.
 */
export function dateRange(input) {
  const { band, ...range } = finish(rangeOf(project(input)));
  return range;
}
