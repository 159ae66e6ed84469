// The projection as a table that adds up, and the target in the money of its own day.
import { clampTo, dayOfMonthIndex, kindOf } from '../plan';
import { MILESTONE_KINDS, milestoneOf } from './milestones';
import { targetAt } from './project';
import { ageIn, eventStarts, shownBalanceAt, yearlyMonths } from './readings';
import { stateAt } from './run';

/** What was saved, what events brought or took, and what the accounts earned, between two months. */
function flowsBetween({ run }, from, to) {
  let [putIn, events] = [0, 0];
  for (let month = from + 1; month <= to; month++) {
    putIn += stateAt(run, month).putIn;
    events += stateAt(run, month).events;
  }
  for (const stretch of run.schedule.stretches)
    if (stretch.to > from && stretch.to <= to) events += stretch.windfall - stretch.purchase;
  const growth = stateAt(run, to).total - stateAt(run, from).total - putIn - events;
  return { putIn, events, growth };
}

/**
 * A row for month 0, then one for each period of up to 12 months, dated by its end. The last is the
 * date, or 100 if there is none. Amounts are whole units. Growth is what investments earned, give or
 * take the rounding of the other figures, so that each balance is the last plus `putIn`, `events` and
 * `growth`. `milestones` lists those in the period, and `starts` the events that are first paid in it.
 */
export function yearByYear(projection) {
  const { startDay, plan, fiMonthIndex, lastMonthIndex } = projection;
  const milestones = MILESTONE_KINDS.map((kind) => ({ kind, ...milestoneOf(projection, kind) }));
  const months = yearlyMonths(fiMonthIndex ?? lastMonthIndex);
  const firstSteps = eventStarts(plan.events, projection, null)
    .filter(({ monthIndex }) => monthIndex > 0)
    .map(({ event, monthIndex }) => ({
      event,
      step: kindOf(event).isOnce ? monthIndex : monthIndex + 1,
    }));
  const balances = months.map((month) => shownBalanceAt(projection, month));

  return months.map((monthIndex, row) => {
    const previous = Math.max(0, row - 1);
    const flows = flowsBetween(projection, months[previous], monthIndex);
    const [putIn, events, growth] = [flows.putIn, flows.events, flows.growth].map(Math.round);
    const rounding = balances[row] - balances[previous] - putIn - events - growth;
    const most = 3 + Math.floor(Math.abs(balances[row]) * 1e-13);
    return {
      monthIndex,
      date: dayOfMonthIndex(startDay, monthIndex),
      age: ageIn(projection, monthIndex),
      putIn,
      events,
      growth: growth + clampTo(rounding, { min: -most, max: most }),
      balance: balances[row],
      target: targetAt(projection, monthIndex),
      starts: firstSteps
        .filter(({ step }) => step > months[previous] && step <= monthIndex)
        .map(({ event }) => event),
      milestones: milestones.filter(
        (milestone) =>
          milestone.monthIndex !== null && Math.ceil(milestone.monthIndex / 12) === row,
      ),
    };
  });
}

/** The target after inflation up to the month in which it is reached, or null if it never is. */
export const inflatedTarget = ({ fiNumber, fiMonthIndex, plan }, inflationPct) =>
  fiMonthIndex === null
    ? null
    : fiNumber * (plan.priceRise ?? 1) * (1 + inflationPct / 100) ** (fiMonthIndex / 12);
