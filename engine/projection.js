// From a plan to its target, its dates and its balance year by year.
import { dayOfMonthIndex, yearOf } from './calendar';
import { leverOf, withLever } from './levers';
import { FINAL_AGE } from './limits';
import {
  ageInMonths,
  balanceAfter,
  covers,
  firstPassing,
  monthlyGrowthOf,
  sumAccounts,
  targetFor,
} from './model';

/**
 * @param plan `{ profile, accounts, assumptions, today }`, and a `dial` of `{ mode, value }` or
 *   null. The dial's value replaces the saved one.
 * @returns The Projection. A month index counts from 0 for today; it and its date are null for a
 *   threshold that is not reached by 100.
 */
export function project(saved) {
  const plan = saved.dial ? withLever(saved, saved.dial) : saved;
  const { profile, accounts, assumptions, today } = plan;

  const { total, contributions } = sumAccounts(accounts);
  const monthlySaving = contributions + leverOf(plan, 'extraMonthly');
  const growth = monthlyGrowthOf(assumptions.nominalReturnPct, assumptions.inflationPct);
  const fiNumber = targetFor(leverOf(plan, 'spending'), assumptions.withdrawalRatePct);
  const ageMonths = ageInMonths(profile.birthDate, today);
  const lastMonthIndex = Math.max(0, FINAL_AGE * 12 - ageMonths);

  const series = [];
  let year = yearOf(today);
  let balance = total;
  for (let month = 0; month <= lastMonthIndex; month += 12) {
    series.push({ year: year++, balance, target: fiNumber });
    balance = balanceAfter(12, balance, growth, monthlySaving);
  }

  const path = { series, growth, monthlySaving };
  const coastMonths = assumptions.coastAge * 12 - ageMonths;
  const coastNumberAt = (month) =>
    growth > 1 && month < coastMonths ? fiNumber / growth ** (coastMonths - month) : fiNumber;

  // The balance moves one way only, so a threshold that it gains stays gained, and bisection finds
  // the same first month as a test in every month would.
  const firstMonthAt = (thresholdAt) =>
    firstPassing(0, lastMonthIndex, (month) => covers(balanceAt(path, month), thresholdAt(month)));
  const fiMonthIndex = firstMonthAt(() => fiNumber);
  const halfwayMonthIndex = firstMonthAt(() => fiNumber / 2);
  const coastMonthIndex = firstMonthAt(coastNumberAt);
  const dateOf = (month) => (month === null ? null : dayOfMonthIndex(today, month));

  return {
    fiNumber,
    fiMonthIndex,
    fiDate: dateOf(fiMonthIndex),
    fiAge: fiMonthIndex === null ? null : (ageMonths + fiMonthIndex) / 12,
    series,
    coastNumber: coastNumberAt(0),
    coastMonthIndex,
    coastDate: dateOf(coastMonthIndex),
    halfwayMonthIndex,
    halfwayDate: dateOf(halfwayMonthIndex),
    progressPct: fiMonthIndex === 0 ? 100 : (total * 100) / fiNumber,
    today,
    total,
    monthlySaving,
    growth,
    ageMonths,
    lastMonthIndex,
  };
}

/** A projection's balance in any month up to its last. */
export function balanceAt({ series, growth, monthlySaving }, monthIndex) {
  const months = monthIndex % 12;
  return balanceAfter(months, series[(monthIndex - months) / 12].balance, growth, monthlySaving);
}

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
