// A plan as money flows over time, cut into stretches in which nothing changes.
import {
  countedEvents,
  isTerm,
  kindOf,
  lastMonthOf,
  leverOf,
  monthsOf,
  stoppedFlowsOf,
  timelineOf,
  yearlyAmountOf,
} from '../plan';
import { cents, combined, NO_ACCOUNTS, poolsOf } from './pools';

/**
 * @typedef {object} Stretch The steps that lead from month `from` to month `to`.
 * @property {import('./pools').Pool} open The accounts that are not locked during it.
 * @property {import('./pools').Pool} locked Those that are, and in `lockedAfter` those that still are in month `to`.
 * @property {0 | 1} saves 0 during a career break, when contributions and extra saving pause.
 * @property {number} working Recurring events a month while working, signed; `stopped` once not.
 * @property {number} workingFixed The same for events that do not rise with inflation, in the money
 *   of month 0; and `stoppedFixed`.
 * @property {Stretch | null} next
 * @property {number} windfall One-off money in, paid in its last step; and `purchase`, money out.
 *
 * @typedef {object} Term An event that runs for some `months` from stopping, and so fits in no stretch.
 *   It has a `stopped` and a `stoppedFixed` too.
 */

/** A plan can start months after the day whose money it is in. A fixed amount has lost its `priceRise`. */
export const worthAtStart = (isFixed, { priceRise = 1 }) => (isFixed ? 1 / priceRise : 1);

const blankChange = () => ({
  breaks: 0,
  saving: 0,
  working: 0,
  workingFixed: 0,
  stopped: 0,
  stoppedFixed: 0,
  windfall: 0,
  purchase: 0,
});

const NO_CHANGE = blankChange();

/** The `terms`, and what the other events change in each month: cents a year from then on, and cents paid once. */
function changesOf(plan, timeline, lastMonth, inflation) {
  const events = countedEvents(plan);
  const changes = new Map();
  const terms = [];

  function change(month, field, amount) {
    if (month > lastMonth) return;
    if (!changes.has(month)) changes.set(month, blankChange());
    changes.get(month)[field] += amount;
  }

  function during(from, until, field, amount) {
    if (until <= 0 || until <= from) return;
    change(from > 0 ? from : 0, field, amount);
    change(until, field, -amount);
  }

  for (let index = 0; index < events.length; index++) {
    const event = events[index];
    const { sign, isOnce, isLoan, needsWork, pausesSaving } = kindOf(event);
    const { from, until } = monthsOf(event, timeline);
    if (isOnce) {
      if (from > 0) change(from, sign > 0 ? 'windfall' : 'purchase', cents(event.amount));
      continue;
    }
    const isFixed = event.risesWithInflation === false;
    const amount = yearlyAmountOf(event);
    const yearly = sign * cents(amount * worthAtStart(isFixed, plan));
    if (isTerm(event) && timeline.stoppedIn === null) {
      const months = Math.round(event.forYears * 12);
      terms.push({
        months,
        stopped: isFixed ? 0 : yearly / 1200,
        stoppedFixed: isFixed ? yearly / 1200 : 0,
      });
      continue;
    }

    if (pausesSaving) during(from, until, 'breaks', 1);
    if (needsWork) during(from, until, pausesSaving ? 'working' : 'saving', yearly);
    // A fixed payment is saved once it ends, at what it is worth by then, and saving rises with prices.
    else if (isLoan && isFixed)
      during(from, until, 'working', Math.min(cents(amount), yearly * inflation ** (-from / 12)));
    else if (event.fromAge !== 'stop')
      during(from, until, isFixed ? 'workingFixed' : 'working', yearly);

    for (const flow of stoppedFlowsOf(event, timeline))
      during(
        flow.from,
        flow.until,
        flow.isFixed ? 'stoppedFixed' : 'stopped',
        cents(flow.yearly * worthAtStart(flow.isFixed, plan)),
      );
  }
  return { changes, terms };
}

/**
 * @returns The plan's `stretches`, which end with `lastMonth`, the month of turning 100; `after`, the
 *   stretch that would follow them; and its `locks` and `terms`.
 */
export function scheduleOf(plan) {
  const timeline = timelineOf(plan.profile, plan.startDay);
  const lastMonth = Math.max(0, lastMonthOf(timeline));
  const inflation = 1 + plan.assumptions.inflationPct / 100;
  const { open: openAtFirst, locks } = poolsOf(plan.accounts, timeline);
  const { changes, terms } = changesOf(plan, timeline, lastMonth, inflation);
  const months = [
    ...new Set([0, ...locks.map(({ month }) => month), ...changes.keys(), lastMonth]),
  ];
  months.sort((a, b) => a - b);

  let open = openAtFirst;
  let locked = locks.reduce((all, { pool }) => combined(all, pool, 1), NO_ACCOUNTS);
  const stretches = [];
  let [breaks, saving, working, workingFixed, stopped, stoppedFixed] = [0, 0, 0, 0, 0, 0];
  for (let index = 0, nextLock = 0; index < months.length; index++) {
    const from = months[index];
    const to = months[index + 1] ?? Infinity;
    const change = changes.get(from) ?? NO_CHANGE;
    const { windfall, purchase } = changes.get(to) ?? NO_CHANGE;
    const saves = (breaks += change.breaks) > 0 ? 0 : 1;
    const stretch = {
      from,
      to,
      open,
      locked,
      lockedAfter: locked,
      saves,
      working: ((working += change.working) + (saving += change.saving) * saves) / 1200,
      workingFixed: (workingFixed += change.workingFixed) / 1200,
      stopped: (stopped += change.stopped) / 1200,
      stoppedFixed: (stoppedFixed += change.stoppedFixed) / 1200,
      windfall: windfall / 100,
      purchase: purchase / 100,
      next: null,
    };
    while (locks[nextLock]?.month === to) {
      const { pool } = locks[nextLock++];
      open = combined(open, pool, 1);
      stretch.lockedAfter = locked =
        nextLock < locks.length ? combined(locked, pool, -1) : NO_ACCOUNTS;
    }
    if (index > 0) stretches[index - 1].next = stretch;
    stretches.push(stretch);
  }

  const [first] = stretches;
  return {
    timeline,
    lastMonth,
    first,
    after: stretches.pop(),
    stretches,
    locks,
    terms,
    /** Whether what follows stopping depends on its month, beyond leaving out the steps before it. */
    followsStop: terms.length > 0 || locks.some(({ wait }) => wait < Infinity),
    extraSaving: leverOf(plan, 'extraMonthly'),
    savingGrowth: 1 + leverOf(plan, 'savingGrowthPct') / 100,
    inflation,
  };
}

/** What 1 that does not rise with inflation is worth in the step that starts in `month`. */
export const fixedWorthIn = ({ inflation }, month) => inflation ** (-month / 12);

/** Contributions and extra saving in the step that starts in `month`. */
export function savingIn({ extraSaving, savingGrowth }, { open, locked, saves }, month) {
  const contributions =
    open.contribution + open.cashContribution + locked.contribution + locked.cashContribution;
  return saves * (contributions * savingGrowth ** Math.floor(month / 12) + extraSaving);
}

/** Recurring events while working, signed, in the step that starts in `month`. */
export const eventsIn = (schedule, { working, workingFixed }, month) =>
  working + (workingFixed && workingFixed * fixedWorthIn(schedule, month));
