// Would it have lasted? Stopping in a month, and living on through each stretch of the record.
import memoizeOne from 'memoize-one';
import { steadyGrowth } from '../growth';
import { leverOf, withDial, withLever } from '../levers';
import { FINAL_AGE } from '../limits';
import { covers, firstPassing } from '../model';
import { needsOf } from '../needs';
import { scheduleOf } from '../schedule';
import { cashIn, investedIn, simulate, stateAt } from '../simulation';
import { mostSpending } from '../solvers';
import { mixOf, startCount, startMonth } from './record';

/** The share of starts that counts as safe. */
export const SAFE_PCT = 95;

const RAN_OUT = Infinity;

/** For each month of the record: the sum over later months of `worth`, the next counting in full. */
function sumsAhead(worth, fade) {
  const sums = new Float64Array(worth.length);
  for (let month = worth.length - 1, sum = 0; month >= 0; month--) {
    sums[month] = sum;
    sum = sum * fade + worth[month];
  }
  return sums;
}

/**
 * `worth` is what 1 in each month is worth at the record's start, for money of which `cashShare` does
 * not grow. It runs on past the record's end, from its beginning. With `ahead`, any run of equal needs
 * then costs one subtraction, from any start.
 */
const tablesOf = memoizeOne((stockSharePct, cashShare) => {
  const { months } = mixOf(stockSharePct);
  const length = months.length + FINAL_AGE * 12;
  const worth = new Float64Array(length);
  for (let month = 0, value = 1; month < length; month++) {
    worth[month] = value;
    value /= cashShare + (1 - cashShare) * months[month % months.length];
  }
  return {
    worth,
    ahead: sumsAhead(worth, 1),
    fadingAhead: memoizeOne((fade) => sumsAhead(worth, fade)),
  };
});

/** What a plan has on stopping in a month, and the spells of need that follow, cut at each of `cuts`. */
function retirementOf(plan, run, monthIndex, cuts = []) {
  const { total, cash, locked: units } = stateAt(run, monthIndex);
  const { spells, fade } = needsOf(run.schedule, plan);
  const cashShare = total > 0 ? Math.min(1, (cash + cashIn(units.pool, units)) / total) : 0;

  // From here on, months count from the one of stopping.
  const pieces = [];
  for (const { from, to, level, fading, locked } of spells) {
    if (to <= monthIndex) continue;
    let start = Math.max(from, monthIndex);
    for (const end of [...cuts.filter((cut) => cut > start && cut < to), to]) {
      pieces.push({
        from: start - monthIndex,
        to: end - monthIndex,
        level,
        fading: fading && fading * fade ** (start - from),
        locked: investedIn(locked, units) + cashIn(locked, units),
      });
      start = end;
    }
  }
  return { total, pieces, fade, ...tablesOf(leverOf(plan, 'stockSharePct'), cashShare) };
}

/** What the steps of a piece up to month `to` cost from a start, in the worth of the record's start. */
function costOf({ ahead, fadingAhead, fade }, { from, level, fading }, start, to) {
  const steady = level * (ahead[start + from] - ahead[start + to]);
  if (!fading) return steady;
  const sums = fadingAhead(fade);
  return steady + fading * (sums[start + from] - fade ** (to - from) * sums[start + to]);
}

/**
 * Takes the starts from `first` to before `last` through a retirement, a piece at a time. The open
 * money of each is kept in the worth of the record's start, so growth needs no step, and within a piece
 * it moves one way only. It gives up once more than `mostFailures` have run out.
 * @param {(piece: object, left: number[]) => void} [onPiece]
 * @returns {{ failed: number[], worst: { start: number, step: number, piece: object } | null }}
 */
function sweep(retirement, { first = 0, last = startCount(), mostFailures = Infinity, onPiece }) {
  const { total, pieces, fade, worth, ahead, fadingAhead } = retirement;
  const left = new Float64Array(last);
  const failed = [];
  let worst = null;
  let open = 0;

  function fail(piece, start, before) {
    failed.push(start);
    left[start] = RAN_OUT;
    if (worst && worst.piece !== piece) return;
    const hasFailedBy = (step) =>
      !covers((before - costOf(retirement, piece, start, step)) / worth[start + step], 0);
    if (worst && !(worst.step > piece.from + 1 && hasFailedBy(worst.step - 1))) return;
    worst = { start, step: firstPassing(piece.from + 1, piece.to, hasFailedBy) ?? piece.to, piece };
  }

  for (const piece of pieces) {
    const { from, to, level, fading, locked } = piece;
    const opening = total - locked - open;
    open = total - locked;
    if (opening)
      for (let start = first; start < last; start++) left[start] += opening * worth[start];

    // Only someone who stops in debt can be short while money is coming in.
    const isIndebted = from === 0 && open < 0;
    const sums = fading ? fadingAhead(fade) : null;
    const faded = fading * fade ** (to - from);
    for (let start = first; start < last; start++) {
      const before = left[start];
      let after = before - level * (ahead[start + from] - ahead[start + to]);
      if (sums) after -= fading * sums[start + from] - faded * sums[start + to];
      left[start] = after;
      if (after >= 0 && !isIndebted) continue;
      const lowest = isIndebted
        ? Math.min(after, before - costOf(retirement, piece, start, 1))
        : after;
      if (covers(lowest / worth[start + (lowest === after ? to : 1)], 0)) continue;
      fail(piece, start, before);
      if (failed.length > mostFailures) return { failed, worst };
    }
    onPiece?.(piece, left);
  }
  return { failed, worst };
}

/** As `backtest`, for a plan whose steady `run` is at hand. */
export function backtestRun(plan, run, monthIndex) {
  const { failed, worst } = sweep(retirementOf(plan, run, monthIndex), {});
  return {
    monthIndex,
    starts: startCount(),
    lasted: startCount() - failed.length,
    worst: worst && { start: startMonth(worst.start), monthIndex: monthIndex + worst.step },
    worstStart: worst?.start ?? null,
    isWorstLockedOut: worst?.piece.locked > 0,
    failed,
  };
}

/**
 * Stops in a month with its projected total, from each start of the record.
 * @returns {{ monthIndex: number, starts: number, lasted: number, worst: { start: string, monthIndex:
 *   number } | null, failed: number[] }} `worst` is the run that ran out soonest, and in which month;
 *   `isWorstLockedOut` if it still had money locked away then. `failed` numbers the starts that ran out.
 */
export function backtest(saved, monthIndex) {
  const plan = withDial(saved);
  const schedule = scheduleOf(plan);
  const run = simulate(schedule, steadyGrowth(plan), ({ month }) => month >= monthIndex);
  return backtestRun(plan, run, monthIndex);
}

/** Whether stopping in a month lasts in `SAFE_PCT` of starts. Later is not always safer. */
export function isSafe(plan, run, monthIndex) {
  const mostFailures = Math.floor((startCount() * (100 - SAFE_PCT)) / 100);
  return sweep(retirementOf(plan, run, monthIndex), { mostFailures }).failed.length <= mostFailures;
}

/** The most retirement spending, in whole units, at which stopping in a month is safe; or null. */
export const mostSafeSpending = (plan, run, monthIndex) =>
  mostSpending((value) => isSafe(withLever(plan, { mode: 'spending', value }), run, monthIndex));

/** The balances of some starts in each of `months`, from the one of stopping on. One that ran out has 0. */
function balancesIn(plan, run, months, first, last) {
  const retirement = retirementOf(plan, run, months[0], months);
  const { total, worth } = retirement;
  const rows = [Float64Array.of(Math.max(0, total))];
  function onPiece({ to, locked }, left) {
    if (to !== months[rows.length] - months[0]) return;
    const row = new Float64Array(last - first);
    for (let start = first; start < last; start++) {
      const balance = (left[start] + locked * worth[start]) / worth[start + to];
      if (balance > 0 && balance !== RAN_OUT) row[start - first] = balance;
    }
    rows.push(row.sort());
  }
  sweep(retirement, { first, last, onPiece });
  return rows;
}

function spacedMonths(first, last, gap) {
  const count = Math.ceil((last - first) / gap);
  return Array.from({ length: count + 1 }, (_, index) => Math.min(last, first + index * gap));
}

const POINTS_A_PATH = 12;

/**
 * Paths of `{ month, amount }` for a backtest. At each age, half of all starts held less than `typical`
 * and one in ten less than `poor`. `worst` is the run that ran out soonest, or null if none did.
 */
export function pathsOf(plan, run, { monthIndex, worst, worstStart }) {
  const { lastMonth } = run.schedule;
  const gap = Math.max(1, Math.ceil((lastMonth - monthIndex) / POINTS_A_PATH));
  const months = spacedMonths(monthIndex, lastMonth, gap);
  const rows = balancesIn(plan, run, months, 0, startCount());
  const ranked = (at, from, share) =>
    from.map((row, index) => ({
      month: at[index],
      amount: row[Math.ceil(row.length * share) - 1],
    }));
  const worstMonths = worst && spacedMonths(monthIndex, worst.monthIndex, 6);
  return {
    typical: ranked(months, rows, 0.5),
    poor: ranked(months, rows, 0.1),
    worst:
      worst &&
      ranked(worstMonths, balancesIn(plan, run, worstMonths, worstStart, worstStart + 1), 1),
  };
}
