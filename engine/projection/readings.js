// What screens ask of a projection.
import { completedYears, countedEvents, covers, isOverBy, monthsOf, wholeToCover } from '../plan';
import { lockedPartOf } from './ledger';
import { targetAt } from './project';
import { rowsAt, stateAt, taxIn } from './run';
import { targetIn } from './target';

/** The user's age in whole years. Month 0 is a day; a later month has the age that is turned in it. */
export const ageIn = ({ birthDate, startDay, ageMonths }, monthIndex) =>
  monthIndex === 0
    ? completedYears(birthDate, startDay)
    : Math.floor((ageMonths + monthIndex) / 12);

export const balanceAt = (projection, monthIndex) => stateAt(projection.run, monthIndex).total;

/** As `targetAt`, if no account were locked. */
export const unlockedTargetAt = ({ targets }, monthIndex) => targetIn(targets, monthIndex);

/** Whole units. The target is shown rounded up, so a balance is kept on its own side of that. */
function shown(balance, target, round) {
  if (!covers(balance, 0)) return -wholeToCover(-balance);
  const needed = wholeToCover(target);
  const whole = round(balance);
  return covers(balance, target) ? Math.max(0, whole, needed) : Math.min(whole, needed - 1);
}

/** A month's balance, for all that show it. Month 0's rounds down, as the total does. */
export const shownBalanceAt = (projection, monthIndex) =>
  shown(
    balanceAt(projection, monthIndex),
    targetAt(projection, monthIndex),
    monthIndex === 0 ? Math.floor : Math.round,
  );

/** Whether the total has passed the target of a date that is still to come. */
export const isHeldBack = ({ fiMonthIndex, fiNumber, total, run }) =>
  fiMonthIndex > 0 && total > 0 && covers(Math.min(total, run.states[0].total), fiNumber);

/** Whether the entered balances pass that target, though the plan has spent some of them since. */
export const isOvertaken = (projection) =>
  projection.fiMonthIndex !== 0 &&
  covers(projection.total, projection.fiNumber) &&
  !covers(balanceAt(projection, 0), projection.total);

/** The meter never shows a total above its target before the date. So it may go by stopping today. */
export const meterTarget = (projection) =>
  isHeldBack(projection) ? targetAt(projection, 0) : projection.fiNumber;

const meterTotal = (projection) =>
  isOvertaken(projection) ? balanceAt(projection, 0) : projection.total;

/** The meter's total: the balances as they were entered, unless they are overtaken. */
export const shownTotal = (projection) =>
  shown(meterTotal(projection), targetAt(projection, 0), Math.floor);

/** Whether month 0's balance has estimates in it, and so is not the total. */
export const startsFromEstimates = ({ plan }) => Boolean(plan.entered);

/** The highest of the yearly targets, for leaving room on a screen. */
export const highestTarget = ({ series }) => Math.max(...series.map(({ target }) => target));

/** Whether the target depends on the month of stopping. */
export function hasMovingTarget(projection) {
  const { targets, fiNumber } = projection;
  if (targets.steadyFrom > 0) return true;
  const first = targetIn(targets, 0);
  const differs = (target) => !covers(first, target) || !covers(target, first);
  return (
    (hasLocks(projection) || targets.run.taxRate > 0) &&
    (differs(fiNumber) || projection.series.some(({ target }) => differs(target)))
  );
}

/** Whether the years after stopping differ in what they need, so that it matters how they are weighed. */
export const hasUnevenNeeds = ({ targets }) => targets.steadyFrom > 0;

/** The average tax on all that is drawn after stopping in a month: the plan's rate × the taxed share then. */
export const taxPctAt = ({ run }, monthIndex) => taxIn(run, monthIndex) * 100;

/** What can be taken early, on stopping in a month, from accounts that stay locked: it was paid into them. */
export const paidInAt = ({ run }, monthIndex) =>
  rowsAt(run, monthIndex)
    .filter(({ opensIn, wait }) => opensIn > monthIndex && wait > 0)
    .reduce((sum, row) => sum + row.balance - lockedPartOf(row), 0);

const lockedRowsOf = (run) => run.rows.filter(({ opensIn }) => opensIn > 0);

/** Each month in which an account opens, for stopping on the date. */
export const unlockMonths = ({ run, fiMonthIndex }) =>
  lockedRowsOf(run).map(({ opensIn, wait }) =>
    Math.min(opensIn, (fiMonthIndex ?? Infinity) + wait),
  );

/** Whether any account is still locked. */
export const hasLocks = ({ targets }) => targets.lastOpening > 0;

/** Whether any account stays locked until a month or later. A month of null, for never, counts as 0. */
export const hasLocksUntil = (projection, monthIndex) =>
  unlockMonths(projection).some((month) => month >= (monthIndex ?? 0));

/** Whole percent, rounded down, so that 100 appears only with "Reached". */
export function shownShare(total, target, isReached) {
  if (isReached) return 100;
  return total > 0 && target > 0 ? Math.min(99, Math.floor((total * 100) / target + 1e-9)) : 0;
}

export const shownProgress = (projection) =>
  shownShare(meterTotal(projection), meterTarget(projection), projection.isReached);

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

/**
 * The months in which the balance's or the target's line has a corner: each side of a one-off event and of
 * a lock's opening. Each side of the date is one too, so that the lines cross there.
 */
export function cornerMonths({ run, fiMonthIndex }) {
  const { stretches, terms } = run.schedule;
  const months = lockedRowsOf(run).map(({ opensIn }) => opensIn);
  for (const { to, windfall, purchase } of stretches) if (windfall || purchase) months.push(to);
  if (fiMonthIndex !== null && (stretches.length > 1 || months.length > 0 || terms.length > 0))
    months.push(fiMonthIndex);
  return months.flatMap((month) => [month - 1, month]).filter((month) => month >= 0);
}

/**
 * Those of some events that are counted and not over, each with the month in which it starts: 0 for one
 * that is under way, and for one that starts on stopping `stopMonth`, a projection's date unless given.
 * @returns {{ event: object, monthIndex: number }[]}
 */
export const eventStarts = (events, timeline, stopMonth = timeline.fiMonthIndex) =>
  countedEvents({ events }).flatMap((event) => {
    const waits = event.fromAge === 'stop' && timeline.stoppedIn === null;
    if (waits && stopMonth === null) return [];
    if (isOverBy(event, timeline, waits ? stopMonth : 0)) return [];
    return {
      event,
      monthIndex: waits ? stopMonth : Math.max(0, monthsOf(event, timeline).from),
    };
  });
