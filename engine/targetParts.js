// The target as a sum that a person can check: spending, each event, and tax.
import { EVENT_KINDS, monthsOf, yearlyAmountOf } from './events';
import { leverOf } from './levers';
import { covers, wholeToCover } from './model';
import { fixedWorthIn } from './schedule';

/** How many months after stopping count in full, and how much less each later year counts. */
export const weightingOf = ({ targets: { weights } }) => ({
  fullMonths: weights.flat,
  yearlyDropPct: (1 - weights.decay ** 12) * 100,
});

/** Each step's weight, for stopping in `month`. The one after the last stands for all later steps. */
function stepWeights({ flat, tail, decay }, month, lastMonth) {
  const weights = Array(lastMonth + 2).fill(0);
  let rest = flat + tail;
  for (let step = month + 1, weight = 1; step <= lastMonth; step++) {
    if (step - month > flat) weight *= decay;
    rest -= weights[step] = weight;
  }
  weights[lastMonth + 1] = rest;
  return weights;
}

function runningSums(numbers) {
  let sum = 0;
  return numbers.map((number) => (sum += number));
}

/** What each event adds to the target. Money that comes in is negative. */
function eventParts(events, schedule, weights) {
  const rising = runningSums(weights);
  const fixed = runningSums(weights.map((weight, at) => weight * fixedWorthIn(schedule, at - 1)));

  return events
    .filter(({ kind, isCounted }) => isCounted !== false && !EVENT_KINDS[kind].needsWork)
    .map((event) => {
      const { sign, isOnce } = EVENT_KINDS[event.kind];
      const { from, until } = monthsOf(event, schedule.ageMonths);
      const sums = event.risesWithInflation === false ? fixed : rising;
      const upTo = (month) => sums[Math.max(0, Math.min(month, sums.length - 1))];
      const weighed = isOnce
        ? event.amount * (from > 0 ? weights[from] : 0)
        : (yearlyAmountOf(event) / 12) * Math.max(0, upTo(until) - upTo(from));
      return { kind: 'event', event, amount: -sign * weighed };
    });
}

const sumOf = (parts) => parts.reduce((sum, { amount }) => sum + amount, 0);

/**
 * The parts of `fiNumber` in whole units, which add up to it as it is shown. Spending is first, and
 * events follow by size. `unused` gives back income that comes too late or is more than is spent.
 * Any other part that makes no difference is left out.
 * @returns {{ kind: 'spending' | 'event' | 'tax' | 'unused', amount: number, event?: object }[]}
 */
export function targetParts(plan, { fiNumber, fiMonthIndex, run: { schedule }, targets }) {
  const { lastMonth, after } = schedule;
  const { steps, yearlyAfter } = targets.needs;
  const spending = leverOf(plan, 'spending');
  const weights = stepWeights(targets.weights, fiMonthIndex ?? 0, lastMonth);

  const base = { kind: 'spending', amount: (spending * 100) / plan.assumptions.withdrawalRatePct };
  const events = eventParts(plan.events ?? [], schedule, weights);
  events.sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));

  // Needs have their tax in them. The one after 100 is a surplus, with no tax, if none is left.
  const lastNeed =
    yearlyAfter / 12 ||
    spending / 12 - after.stopped - after.stoppedFixed * fixedWorthIn(schedule, lastMonth);
  const taxed = [...steps, lastNeed].reduce((sum, need, step) => sum + need * weights[step], 0);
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
