// The target as a sum that a person can check: spending, each event, and tax.
import {
  clampTo,
  countedEvents,
  covers,
  kindOf,
  leverOf,
  monthsOf,
  wholeToCover,
  yearlyAmountOf,
} from '../plan';
import { fixedWorthIn, worthAtStart } from './schedule';

/** How many months after stopping count in full, and how much less each later year counts. */
export const weightingOf = ({ targets: { weights } }) => ({
  fullMonths: weights.fullMonths,
  yearlyDropPct: (1 - weights.decay ** 12) * 100,
});

function runningSums(numbers) {
  let sum = 0;
  return numbers.map((number) => (sum += number));
}

/**
 * What a monthly amount weighs over the steps `from` one month `to` another, for stopping in `month`.
 * A `to` of Infinity takes in the years after 100, in which a fixed amount keeps its last worth.
 */
function weightOver({ schedule, weights }, month, { from, to, isFixed }) {
  const { lastMonth } = schedule;
  const sums = isFixed ? weights.fixedUpTo : weights.upTo;
  const worthIn = (at) => (isFixed ? fixedWorthIn(schedule, at) : 1);
  const upTo = (at) => sums[clampTo(at, { min: month, max: lastMonth }) - month];
  const afterLast = to > lastMonth ? weights.total - weights.upTo[lastMonth - month] : 0;
  return Math.max(0, upTo(to) - upTo(from)) * worthIn(month) + afterLast * worthIn(lastMonth);
}

/** What an event adds to the target. Money that comes in is negative. */
function eventPart(event, { plan, ageMonths }, weigh) {
  const { sign, isOnce } = kindOf(event);
  const { from, until } = monthsOf(event, ageMonths);
  const weighed = isOnce
    ? event.amount * weigh({ from: from - 1, to: from })
    : (yearlyAmountOf(event) / 12) *
      worthAtStart(event, plan) *
      weigh({ from, to: until, isFixed: event.risesWithInflation === false });
  return { kind: 'event', event, amount: -sign * weighed };
}

const sumOf = (parts) => parts.reduce((sum, { amount }) => sum + amount, 0);

/**
 * The parts of `fiNumber` in whole units, which add up to it as it is shown. Spending is first, and
 * events follow by size. `unused` gives back income that comes too late or is more than is spent.
 * Any other part that makes no difference is left out.
 * @returns {{ kind: 'spending' | 'event' | 'tax' | 'unused', amount: number, event?: object }[]}
 */
export function targetParts({ plan, fiNumber, fiMonthIndex, ageMonths, targets }) {
  const { schedule, needs, yearlyAfter } = targets;
  const { lastMonth, after } = schedule;
  const spending = leverOf(plan, 'spending');
  const weigh = (steps) => weightOver(targets, fiMonthIndex ?? 0, steps);

  const base = { kind: 'spending', amount: (spending * 100) / plan.assumptions.withdrawalRatePct };
  const events = countedEvents(plan)
    .filter((event) => !kindOf(event).needsWork)
    .map((event) => eventPart(event, { plan, ageMonths }, weigh))
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));

  // Needs have their tax in them. The one after 100 is a surplus, with no tax, if none is left.
  const lastNeed =
    yearlyAfter / 12 ||
    spending / 12 - after.stopped - after.stoppedFixed * fixedWorthIn(schedule, lastMonth);
  const taxed = needs.reduce(
    (sum, { from, to, rising, fixed }) =>
      sum + rising * weigh({ from, to }) + fixed * weigh({ from, to, isFixed: true }),
    lastNeed * weigh({ from: lastMonth, to: Infinity }),
  );
  const noise = 1e-12 * (base.amount + Math.abs(taxed));
  const others = [
    ...events,
    { kind: 'tax', amount: taxed - base.amount - sumOf(events) },
    { kind: 'unused', amount: fiNumber - taxed },
  ].filter(({ amount }) => !covers(noise, Math.abs(amount)));

  // Rounding the running total, and not each part, keeps the sum exact.
  const parts = [base, ...others];
  const totals = runningSums(parts.map(({ amount }) => amount));
  const shown = [0, ...totals.slice(0, -1), fiNumber].map(wholeToCover);
  return parts
    .map((part, at) => ({ ...part, amount: shown[at + 1] - shown[at] }))
    .filter(({ amount }, at) => at === 0 || amount !== 0);
}
