// The targets as goals for the simulation. Weighing every month is slow, so most of this is about ruling
// out whole years in which the balance is sure to be too low.
import { covers } from '../plan';
import { MARGIN } from './simulation';
import { requiredIn, targetIn, weighed } from './target';

/**
 * For each year, the most that a weighted sum can fall in it. It loses that year's costs; and all the
 * money that comes in later draws a year nearer, and so counts for a little more. A term can do both, and
 * it also runs up to a year later.
 */
function mostFallByYear({ schedule, living, usual, early }) {
  const costs = Array(Math.floor(schedule.lastMonth / 12) + 1).fill(0);
  let [income, terms] = [0, 0];
  for (const { from, to, rising, fixed } of usual.needs) {
    income -= Math.min(0, rising, rising + fixed) * (to - from);
    const most = Math.max(0, rising, rising + fixed);
    for (let start = from - (from % 12); start < to; start += 12)
      costs[start / 12] +=
        most * ((to < start + 12 ? to : start + 12) - (from > start ? from : start));
  }
  for (const { months, stopped, stoppedFixed } of schedule.terms) {
    const most = Math.abs(stopped + stoppedFixed) / living.leftAfterTax;
    income += most * months;
    terms += most * 12;
  }
  // Of the two weightings, this one falls off faster.
  const nearer = income * (early.weights.decay ** -12 - 1);
  return costs.map((cost) => cost + terms + nearer);
}

/**
 * A test of whether a ceiling reaches a weighted sum in any month of the year that a move lies in. It keeps
 * a floor for each year, and works out a closer one only when a ceiling gets over the one that it has.
 * @param {(weighed: object) => number} sumOf Picks the target, or one of the bridges.
 */
function yearTest(targets, sumOf) {
  const floors = [];
  const triesMade = [];
  const fallIn = (year) => (targets.mostFall ??= mostFallByYear(targets))[year];
  const sumIn = (weighting, month) => sumOf(weighed(targets, weighting, month));

  function lowestMonthOf(year) {
    const end = Math.min(year * 12 + 12, targets.schedule.lastMonth);
    let lowest = Infinity;
    for (let month = year * 12 + 1; month <= end; month++)
      lowest = Math.min(lowest, sumIn(targets.early, month));
    return lowest;
  }

  const tries = [
    (year) => (floors[year - 1] ?? -Infinity) - fallIn(year),
    (year) => sumIn(targets.early, year * 12) - fallIn(year),
    (year) => sumIn(targets.atRate, year * 12) - fallIn(year),
    lowestMonthOf,
  ];

  return (month, ceiling) => {
    const year = (month - (month % 12)) / 12;
    while (!(ceiling + MARGIN < floors[year])) {
      const tried = triesMade[year] ?? 0;
      if (tried === tries.length) return true;
      triesMade[year] = tried + 1;
      floors[year] = Math.max(floors[year] ?? -Infinity, tries[tried](year));
    }
    return false;
  };
}

/** The goal of a total that meets its month's target, locks aside. */
export function enoughGoal(targets) {
  const { steadyFrom, steadyTarget, early } = targets;
  const mayReach = yearTest(targets, ({ target }) => target);
  return {
    // Most months fail on the first weighting, which saves working out the second.
    isMet: ({ total, month }) =>
      month >= steadyFrom
        ? covers(total, steadyTarget)
        : total + MARGIN >= (early.known[month] ?? weighed(targets, early, month)).target &&
          covers(total, targetIn(targets, month)),
    mayBeMet: ({ month }, { ceiling }) =>
      month >= steadyFrom ? ceiling + MARGIN >= steadyTarget : mayReach(month, ceiling),
  };
}

/** The goal of being able to stop: enough in all, and enough to get by until each lock opens. */
export function stopGoal(targets, enough = enoughGoal(targets)) {
  const { locks } = targets.schedule;
  if (locks.length === 0) return enough;
  const mayBridge = locks.map((_, index) => yearTest(targets, ({ bridges }) => bridges[index]));

  // The bridge to the next lock has to be paid from open money alone.
  function nextLockAfter(month) {
    let next = 0;
    while (locks[next]?.month <= month) next++;
    return next;
  }
  const isOpenShort = ({ open, cash, month }) =>
    open + cash + MARGIN < weighed(targets, targets.early, month).bridges[nextLockAfter(month)];

  const lastUnlock = locks.at(-1).month;
  return {
    isMet: (state) =>
      state.month >= lastUnlock
        ? enough.isMet(state)
        : !isOpenShort(state) &&
          enough.isMet(state) &&
          covers(state.total, requiredIn(targets, state)),
    mayBeMet: (before, after) =>
      enough.mayBeMet(before, after) &&
      (before.month >= lastUnlock ||
        mayBridge[nextLockAfter(before.month)](before.month, after.openCeiling)),
  };
}
