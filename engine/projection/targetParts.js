// The target as a sum that a person can check: spending, each event, tax, and what is locked away.
import {
  clampTo,
  countedEvents,
  covers,
  kindOf,
  monthsOf,
  stoppedFlowsOf,
  wholeToCover,
} from '../plan';
import { withTax, yearlyGapIn } from './needs';
import { targetAt } from './project';
import { isHeldBack } from './readings';
import { taxIn } from './run';
import { fixedWorthIn, worthAtStart } from './schedule';
import { needsFollowing, targetIn, tightestLock, weigh as weighNeeds } from './target';

/**
 * What `fiNumber` was worked out from.
 * @returns `monthIndex`, the month of stopping that it is for; the `weighting` that gave more, 'early' on a
 *   tie or else 'atRate', with the months that count in full under it and how much less each later year
 *   counts; and if a lock raises the target, that `lock`, as `{ month, bridge, locked }`.
 */
export function targetBasisOf(projection) {
  const { fiNumber, fiMonthIndex, enoughMonthIndex, targets } = projection;
  const isOfDate = covers(targetAt(projection, fiMonthIndex ?? 0), fiNumber);
  const monthIndex = isOfDate ? (fiMonthIndex ?? 0) : enoughMonthIndex;
  const [early, atRate] = [targets.early, targets.atRate].map((one) =>
    weighNeeds(targets, one, monthIndex, Infinity),
  );
  const weighting = covers(early * (1 + 1e-12), atRate) ? 'early' : 'atRate';
  const { fullMonths, decay } = targets[weighting].weights;
  const isRaised = !covers(targetIn(targets, monthIndex), fiNumber);
  return {
    monthIndex,
    weighting,
    fullMonths,
    yearlyDropPct: (1 - decay ** 12) * 100,
    lock: isRaised ? tightestLock(targets, monthIndex) : null,
  };
}

function runningSums(numbers) {
  let sum = 0;
  return numbers.map((number) => (sum += number));
}

/**
 * What a monthly amount weighs over the steps `from` one month `to` another, for stopping in `month`.
 * A `to` of Infinity takes in the years after the plan's end, in which a fixed amount keeps its last worth.
 */
function weightOver(schedule, weights, month, { from, to, isFixed }) {
  const { endMonth } = schedule;
  const sums = isFixed ? weights.fixedUpTo : weights.upTo;
  const worthIn = (at) => (isFixed ? fixedWorthIn(schedule, at) : 1);
  const upTo = (at) => sums[clampTo(at, { min: month, max: endMonth }) - month];
  const afterLast = to > endMonth ? weights.total - weights.upTo[endMonth - month] : 0;
  return Math.max(0, upTo(to) - upTo(from)) * worthIn(month) + afterLast * worthIn(endMonth);
}

/** What an event adds to the target for stopping in a month. Money that comes in is negative. */
function eventPart(event, projection, month, weigh) {
  const { sign, isOnce } = kindOf(event);
  const { from: paidIn } = monthsOf(event, projection);
  let amount = isOnce ? -sign * event.amount * weigh({ from: paidIn - 1, to: paidIn }) : 0;
  for (const { from, until, yearly, isFixed } of stoppedFlowsOf(
    event,
    projection,
    projection.stoppedIn ?? month,
  ))
    amount -=
      (yearly / 12) * worthAtStart(isFixed, projection.plan) * weigh({ from, to: until, isFixed });
  return { kind: 'event', event, amount };
}

/**
 * Why stopping today takes more than the total, which has passed the target; or null if it has not. Locks are
 * the cause if the total would do without them, and else the event that adds most to today's target over the date's.
 * @returns {{ kind: 'locked' | 'event' | 'tax', event?: object } | null}
 */
export function holdBackOf(projection) {
  if (!isHeldBack(projection)) return null;
  const { plan, targets, enoughMonthIndex } = projection;
  if (enoughMonthIndex === 0) return { kind: 'locked' };
  const partIn = (event, month) =>
    eventPart(event, projection, month, (steps) =>
      weightOver(targets.schedule, targets.atRate.weights, month, steps),
    ).amount;
  const [most] = countedEvents(plan)
    .map((event) => ({ event, adds: partIn(event, 0) - partIn(event, enoughMonthIndex) }))
    .sort((a, b) => b.adds - a.adds);
  return most && !covers(0, most.adds) ? { kind: 'event', event: most.event } : { kind: 'tax' };
}

const sumOf = (parts) => parts.reduce((sum, { amount }) => sum + amount, 0);

/**
 * The parts of `fiNumber` in whole units, which add up to it as it is shown. Spending is first, and
 * events follow by size. `unused` gives back income that comes too late or is more than is spent.
 * `locked` is what a lock adds. Any other part that makes no difference is left out.
 * @returns {{ kind: 'spending' | 'event' | 'tax' | 'unused' | 'locked', amount: number, event?: object }[]}
 */
export function targetParts(projection) {
  const { plan, fiNumber, targets } = projection;
  const { schedule, spending } = targets;
  const { endMonth, after } = schedule;
  const { monthIndex, weighting } = targetBasisOf(projection);
  const { weights, yearlyAfter } = targets[weighting];
  const weigh = (steps) => weightOver(schedule, weights, monthIndex, steps);
  // Where the need after the plan's end is held to spending alone, events have no part in it.
  const eventsEnd = yearlyAfter < targets.early.yearlyAfter ? endMonth : Infinity;
  const weighEvent = (steps) =>
    steps.from > endMonth ? 0 : weigh({ ...steps, to: Math.min(steps.to, eventsEnd) });

  const base = {
    kind: 'spending',
    amount: (spending * 100) / plan.assumptions.withdrawalRatePct,
  };
  const events = countedEvents(plan)
    .map((event) => eventPart(event, projection, monthIndex, weighEvent))
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));

  // The need after the plan's end is a surplus, with no tax, if none is left.
  const tax = taxIn(targets.run, monthIndex);
  const lastNeed =
    withTax(yearlyAfter || yearlyGapIn(schedule, after, spending, endMonth), tax) / 12;
  const taxOnEach = withTax(1, tax) - 1;
  const taxed = needsFollowing(targets, monthIndex).reduce(
    (sum, { from, to, rising, fixed, drawn, drawnFixed }) =>
      sum +
      (rising + drawn * taxOnEach) * weigh({ from, to }) +
      (fixed + drawnFixed * taxOnEach) * weigh({ from, to, isFixed: true }),
    lastNeed * weigh({ from: endMonth, to: Infinity }),
  );
  const unlocked = targetIn(targets, monthIndex);
  const noise = 1e-12 * (base.amount + Math.abs(taxed));
  const others = [
    ...events,
    { kind: 'tax', amount: taxed - base.amount - sumOf(events) },
    { kind: 'unused', amount: unlocked - taxed },
    { kind: 'locked', amount: fiNumber - unlocked },
  ].filter(({ amount }) => !covers(noise, Math.abs(amount)));

  // Rounding the running total, and not each part, keeps the sum exact.
  const parts = [base, ...others];
  const totals = runningSums(parts.map(({ amount }) => amount));
  const shown = [0, ...totals.slice(0, -1), fiNumber].map(wholeToCover);
  return parts
    .map((part, at) => ({ ...part, amount: shown[at + 1] - shown[at] }))
    .filter(({ amount }, at) => at === 0 || amount !== 0);
}
