// A plan as money flows over time, cut into stretches in which nothing changes.
import {
  countedEvents,
  endMonthOf,
  isTerm,
  kindOf,
  lastMonthOf,
  leverOf,
  monthsOf,
  stoppedFlowsOf,
  timelineOf,
  yearlyAmountOf,
} from '../plan';

/**
 * @typedef {object} Stretch The steps that lead from month `from` to month `to`.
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

/** Events are summed in cents, so that one which ends leaves nothing behind. */
const cents = (amount) => Math.round(amount * 100);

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
function changesOf(plan, timeline, endMonth, inflation) {
  const events = countedEvents(plan);
  const changes = new Map();
  const terms = [];

  function change(month, field, amount) {
    if (month > endMonth) return;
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
    // A career break pauses all saving, and with it what a loan's end or a cut would free.
    const isSaving =
      !pausesSaving && (needsWork || (sign > 0 && kindOf(event).changes === 'spending'));
    // A fixed payment is saved once it ends, at what it is worth by then, and saving rises with prices.
    if (isLoan && isFixed)
      during(from, until, 'saving', Math.min(cents(amount), yearly * inflation ** (-from / 12)));
    else if (isSaving) during(from, until, 'saving', yearly);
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
 * @returns The plan's `stretches`, which end with `endMonth`, to which the money must last; `after`, the
 *   stretch that would follow them; its `terms`; and `lastMonth`, the last in which work could stop.
 */
export function scheduleOf(plan) {
  const timeline = timelineOf(plan.profile, plan.startDay);
  const endMonth = Math.max(0, endMonthOf(timeline));
  const inflation = 1 + plan.assumptions.inflationPct / 100;
  const { changes, terms } = changesOf(plan, timeline, endMonth, inflation);
  const months = [...new Set([0, ...changes.keys(), endMonth])].sort((a, b) => a - b);

  const stretches = [];
  let [breaks, saving, working, workingFixed, stopped, stoppedFixed] = [0, 0, 0, 0, 0, 0];
  for (let index = 0; index < months.length; index++) {
    const from = months[index];
    const to = months[index + 1] ?? Infinity;
    const change = changes.get(from) ?? NO_CHANGE;
    const { windfall, purchase } = changes.get(to) ?? NO_CHANGE;
    const saves = (breaks += change.breaks) > 0 ? 0 : 1;
    const stretch = {
      from,
      to,
      saves,
      working: ((working += change.working) + (saving += change.saving) * saves) / 1200,
      workingFixed: (workingFixed += change.workingFixed) / 1200,
      stopped: (stopped += change.stopped) / 1200,
      stoppedFixed: (stoppedFixed += change.stoppedFixed) / 1200,
      windfall: windfall / 100,
      purchase: purchase / 100,
      next: null,
    };
    if (index > 0) stretches[index - 1].next = stretch;
    stretches.push(stretch);
  }

  const [first] = stretches;
  return {
    timeline,
    lastMonth: Math.max(0, lastMonthOf(timeline)),
    endMonth,
    first,
    after: stretches.pop(),
    stretches,
    terms,
    extraSaving: leverOf(plan, 'extraMonthly'),
    savingGrowth: 1 + leverOf(plan, 'savingGrowthPct') / 100,
    monthsSinceRaise: plan.monthsSinceRaise ?? 0,
    inflation,
  };
}

/** What 1 that does not rise with inflation is worth in the step that starts in `month`. */
export const fixedWorthIn = ({ inflation }, month) => inflation ** (-month / 12);
