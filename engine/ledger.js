// The projection as a table that adds up, and the target in the money of its own day.
import { dayOfMonthIndex } from './calendar';
import { MILESTONE_KINDS, milestoneOf } from './milestones';
import { balanceAt, horizonOf, yearlyMonths } from './projection';

/**
 * A row for today, then one for each period of up to 12 months, dated by its end. Amounts are whole
 * units, and growth takes up the rounding, so that each balance is the last plus `putIn` and
 * `growth`. `milestones` lists those that fall in the row's period.
 */
export function yearByYear(projection) {
  const { today, ageMonths, monthlySaving } = projection;
  const milestones = MILESTONE_KINDS.map((kind) => ({ kind, ...milestoneOf(projection, kind) }));
  const months = yearlyMonths(horizonOf(projection));
  const balances = months.map((month) => Math.round(balanceAt(projection, month)));

  return months.map((monthIndex, row) => {
    const previous = Math.max(0, row - 1);
    const putIn = Math.round(monthlySaving * (monthIndex - months[previous]));
    return {
      monthIndex,
      date: dayOfMonthIndex(today, monthIndex),
      age: Math.floor((ageMonths + monthIndex) / 12),
      putIn,
      growth: balances[row] - balances[previous] - putIn,
      balance: balances[row],
      milestones: milestones.filter(
        (milestone) =>
          milestone.monthIndex !== null && Math.ceil(milestone.monthIndex / 12) === row,
      ),
    };
  });
}

/** The target after inflation up to the month in which it is reached, or null if it never is. */
export const inflatedTarget = ({ fiNumber, fiMonthIndex }, inflationPct) =>
  fiMonthIndex === null ? null : fiNumber * (1 + inflationPct / 100) ** (fiMonthIndex / 12);
