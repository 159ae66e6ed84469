// How far could luck move the date? History's swings around the user's own average return.
import { covers, leverOf, poolsOf } from '../plan';
import { MARGIN, openLedger, project, requiredIn, targetIn, work } from '../projection';
import { atRanks, mixOf, startCount } from './record';
import { finish } from './work';

const januaryCount = () => Math.ceil(startCount() / 12);

/**
 * As `dateRange`, for a projection, as work. `band` has the `low` and `high`
 * ends of the middle 8 in 10 of the runs' balances, for every twelfth month up to `bandMonth`, if given.
 */
export function* rangeOf({ plan, targets, fiMonthIndex }, bandMonth = -1) {
  const { run, schedule } = targets;
  const { lastMonth } = schedule;
  const { months, mean } = mixOf(leverOf(plan, 'stockSharePct'));
  const growths = months.map((growth) => growth * (run.growth / mean));
  const pools = poolsOf(plan.accounts);
  const totals = Array.from({ length: Math.floor(bandMonth / 12) + 1 }, () => []);

  // Most months of a run are far below their target, and the band has no use for them either.
  const isInBand = (month) => month <= bandMonth && month % 12 === 0;
  const floors = [];
  const floorIn = (month) =>
    (floors[month] ??= isInBand(month) ? -Infinity : targetIn(targets, month) - MARGIN);

  /** The date for a start in a month of the record, or Infinity. It adds to `totals` on the way. */
  function dateFrom(start) {
    const ledger = openLedger(pools, plan, schedule);
    let date = Infinity;
    function visit(month, total) {
      if (isInBand(month)) totals[month / 12].push(total);
      const isNear = month < date && total >= floorIn(month);
      if (isNear && covers(total, requiredIn(targets, month, ledger.rows))) date = month;
      return month >= date && month >= bandMonth;
    }
    if (!visit(0, ledger.firstTotal)) work(ledger, lastMonth, growths, start, visit, floors);
    return date;
  }

  // Otherwise the first start would have to weigh all these months in one piece.
  for (let month = 0; month <= (fiMonthIndex ?? lastMonth); month++) {
    if (month % 12 === 0) yield;
    floorIn(month);
  }
  const dates = [];
  for (let january = 0; january < januaryCount(); january++) {
    yield;
    dates.push(dateFrom(january * 12));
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
