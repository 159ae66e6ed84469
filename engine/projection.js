// From a plan to its target, its dates and its balance year by year.
import { completedYears, dayOfMonthIndex, monthsBetween, yearOf } from './calendar';
import { coastGoal } from './coast';
import { steadyGrowth } from './growth';
import { withDial } from './levers';
import { covers, monthlyGrowthOf, wholeToCover } from './model';
import { savingIn, scheduleOf } from './schedule';
import { firstMonthOf, indexAt, MARGIN, simulate, stateAt } from './simulation';
import { enoughGoal, stopGoal, targetsOf } from './target';

const amountGoal = (amount) => ({
  isMet: ({ total }) => covers(total, amount),
  mayBeMet: (_, { ceiling }) => ceiling + MARGIN >= amount,
});

/**
 * @param saved `{ profile, accounts, assumptions, events, today }`, and a `dial` of `{ mode, value }`
 *   or null. The dial's value replaces the saved one.
 * @returns The Projection. A month index counts from 0 for `today`; it and its date are null for
 *   what does not happen by 100.
 */
export function project(saved) {
  const plan = withDial(saved);
  const { assumptions, today } = plan;
  const growth = monthlyGrowthOf(assumptions.nominalReturnPct, assumptions.inflationPct);
  const schedule = scheduleOf(plan);
  const { ageMonths, lastMonth } = schedule;
  const targets = targetsOf(schedule, plan);
  const run = simulate(schedule, steadyGrowth(plan));
  const { states } = run;
  const firstMonth = (goal, until, from) => firstMonthOf(run, goal, until, from);

  const enoughMonthIndex = firstMonth(enoughGoal(targets), lastMonth);
  const mayWait = enoughMonthIndex !== null && schedule.locks.length > 0;
  const fiMonthIndex = mayWait
    ? firstMonth(stopGoal(targets), lastMonth, indexAt(run, enoughMonthIndex))
    : enoughMonthIndex;
  const lastWorked = fiMonthIndex ?? lastMonth;
  const fiNumber = targets.byMonth[fiMonthIndex ?? 0];
  const hasTarget = !covers(0, fiNumber);
  const halfwayMonthIndex = hasTarget
    ? firstMonth(amountGoal(fiNumber / 2), lastWorked)
    : fiMonthIndex;
  const coast = coastGoal(schedule, targets, assumptions.coastAge, growth);
  const coastMonthIndex = firstMonth(coast, Math.min(coast.lastMonth, lastWorked)) ?? fiMonthIndex;

  const series = [];
  const firstYear = yearOf(today);
  let shortMonthIndex = null;
  for (let index = 0; index < states.length; index++) {
    const { month, total, open } = states[index];
    if (open < 0 && month <= lastWorked && !covers(open, 0)) shortMonthIndex ??= month;
    if (month % 12 === 0)
      series.push({ year: firstYear + month / 12, balance: total, target: targets.byMonth[month] });
  }

  const [{ total }] = states;
  const dateOf = (month) => (month === null ? null : dayOfMonthIndex(today, month));
  const share = hasTarget ? Math.min(100, (total * 100) / fiNumber) : 0;
  return {
    fiNumber,
    fiMonthIndex,
    fiDate: dateOf(fiMonthIndex),
    fiAge: fiMonthIndex === null ? null : (ageMonths + fiMonthIndex) / 12,
    series,
    coastNumber: coast.numberOf(states[0]),
    coastMonthIndex,
    coastDate: dateOf(coastMonthIndex),
    halfwayMonthIndex,
    halfwayDate: dateOf(halfwayMonthIndex),
    enoughMonthIndex,
    shortMonthIndex,
    progressPct: fiMonthIndex === 0 ? 100 : share,
    today,
    total,
    monthlySaving: savingIn(schedule, schedule.first, 0),
    growth,
    birthDate: plan.profile.birthDate,
    ageMonths,
    lastMonthIndex: lastMonth,
    run,
    targets,
  };
}

/** A projection's money in any month up to its last. */
export const stateIn = ({ run }, monthIndex) => stateAt(run, monthIndex);

/** The user's age on a day, in calendar months, short of a birthday that has not come yet. */
export const ageMonthsOn = ({ birthDate }, day) =>
  Math.min(monthsBetween(birthDate, day), completedYears(birthDate, day) * 12 + 11);

/** The user's age in whole years. Month 0 is a day; a later month has the age that is turned in it. */
export const ageIn = ({ birthDate, today, ageMonths }, monthIndex) =>
  monthIndex === 0 ? completedYears(birthDate, today) : Math.floor((ageMonths + monthIndex) / 12);

export const balanceAt = (projection, monthIndex) => stateIn(projection, monthIndex).total;

/** The target for stopping in any month up to the last. */
export const targetAt = ({ targets }, monthIndex) => targets.byMonth[monthIndex];

/**
 * A month's balance in whole units, for all that show it. Entered balances and debts round down, and
 * the rest to the nearest. The target rounds up, so a balance is then kept on its own side of that.
 */
export function shownBalanceAt(projection, monthIndex) {
  const [balance, target] = [balanceAt(projection, monthIndex), targetAt(projection, monthIndex)];
  if (!covers(balance, 0)) return -wholeToCover(-balance);
  const whole = monthIndex === 0 ? Math.floor(balance) : Math.round(balance);
  const needed = wholeToCover(target);
  return covers(balance, target) ? Math.max(0, whole, needed) : Math.min(whole, needed - 1);
}

export const highestTarget = ({ targets }) => Math.max(...targets.byMonth);

/** Whether the target depends on the month of stopping. */
export const hasMovingTarget = ({ targets }) => targets.needs.steadyFrom > 0;

/** Whether any account is still locked. */
export const hasLocks = ({ targets }) => targets.bridges.length > 0;

/** Whether any account stays locked until a month or later. A month of null, for never, counts as 0. */
export const hasLocksUntil = ({ targets }, monthIndex) =>
  targets.bridges.some(({ month }) => month >= (monthIndex ?? 0));

/** Whether a projected month has arrived. Only new balances can show that it came true. */
export const isDue = (projection, monthIndex, today) =>
  monthIndex > 0 && dayOfMonthIndex(projection.today, monthIndex) <= today;

/** Whole percent, rounded down, so that 100 appears only with "Reached". */
export const shownProgress = ({ fiMonthIndex, progressPct }) =>
  fiMonthIndex === 0 ? 100 : Math.min(99, Math.floor(progressPct + 1e-9));

/** The last month worth showing: a few years past the crossing, or the month of turning 100. */
export function horizonOf({ fiMonthIndex, lastMonthIndex }) {
  if (fiMonthIndex === null) return lastMonthIndex;
  return Math.min(lastMonthIndex, Math.max(5, Math.ceil(fiMonthIndex / 12) + 3) * 12);
}

/** Month 0, every 12th month, and `lastMonth` itself. */
export const yearlyMonths = (lastMonth) =>
  Array.from({ length: Math.ceil(lastMonth / 12) + 1 }, (_, year) =>
    Math.min(year * 12, lastMonth),
  );
