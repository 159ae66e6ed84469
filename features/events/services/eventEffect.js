// What one event does to the plan, in words: on its row, and under its form.
import memoizeOne from 'memoize-one';
import {
  arrivedOneOffs,
  countedEvents,
  covers,
  isDue,
  kindOf,
  lockDelayOf,
  monthsOf,
  project,
  shiftBetween,
  shortfallOf,
  statusOf,
  supportedSpending,
  targetAt,
  timelineOf,
  unlockMonths,
  withLever,
} from '@/engine';
import { stepOf } from '@/shared/utils/dateMeaning';
import { describeShift, shortfallSentence } from '@/shared/utils/resultWords';
import { projectionOf } from '@/store/preview';

const FLOAT_NOISE = 1e-6;

const projected = memoizeOne(projectionOf);

/**
 * The projections of a saved plan with some events `counted` and `without` them, and the `shift` that
 * they make.
 */
export function compareWithout(events, saved, today) {
  const counted = projected(saved, today);
  const { plan } = counted;
  const without = project({ ...plan, events: plan.events.filter((one) => !events.includes(one)) });
  return { counted, without, shift: shiftBetween(without, counted) };
}

const spendingIn = memoizeOne(supportedSpending);

/**
 * For someone who has stopped: the yearly spending that the plan supports with some events `counted`
 * and `without` them. Each is null if it supports none.
 */
export function compareSpending(events, saved, today) {
  const { counted, without } = compareWithout(events, saved, today);
  return { counted: spendingIn(counted), without: supportedSpending(without) };
}

/** Whether an event has no part at all in what it takes to spend an amount, rather than a tiny one. */
function isBeyondReach(event, spending, plan, today) {
  const spent = withLever(plan, { mode: 'spending', value: spending });
  const { counted, without } = compareWithout([event], spent, today);
  return Math.abs(targetAt(counted, 0) - targetAt(without, 0)) < FLOAT_NOISE;
}

function effectOnSpending(event, plan, today, { money }) {
  const { counted, without } = compareSpending([event], plan, today);
  if (counted === null || without === null) return { text: '', isLong: true };
  const change = counted - without;
  if (change !== 0) {
    const [sign, tone] = change > 0 ? ['+', 'good'] : ['−', 'bad'];
    return { text: `${sign}${money(Math.abs(change))} a year to spend`, tone, isLong: true };
  }
  const isLate = event.amount > 0 && isBeyondReach(event, counted, plan, today);
  const note = isLate ? 'Earlier years set what you can spend' : null;
  return { text: 'no change', tone: 'muted', isLong: true, note };
}

/** Whether a career break pauses saving for all the working months between two. */
const isWithinBreak = (projection, from, until) =>
  countedEvents(projection.plan).some((other) => {
    const pause = monthsOf(other, projection);
    return kindOf(other).pausesSaving && pause.from <= Math.max(0, from) && pause.until >= until;
  });

/** Why the date is the same with an event as `without` it. */
function whyDateIsUnmoved(event, projection, without) {
  const { fiMonthIndex: stop, fiNumber } = projection;
  const { sign, needsWork, pausesSaving } = kindOf(event);
  const { from, until } = monthsOf(event, projection, stop);
  if (event.amount === 0 && !pausesSaving) return 'Its amount is zero';
  if (stop === null) return 'Your target is out of reach with it or without it';
  const { verb, inFull } = stepOf(projection);
  if (stop === 0)
    return `${isDue(projection) ? 'Your date is due' : `You have enough to ${verb}`} with it or without it`;
  if (needsWork && from >= stop) return `You ${inFull} before it starts`;
  if (needsWork && !pausesSaving && isWithinBreak(projection, from, Math.min(until, stop)))
    return 'It falls in a career break, when all saving pauses';
  if (event.fromAge === 'stop' && until <= stop) return `It ends before you ${inFull}`;

  const followsUnlock = unlockMonths(projection).some((month) => month >= stop && month <= from);
  if (followsUnlock && lockDelayOf(projection)) return 'It comes after your accounts unlock';
  const isBeyondTarget = from >= stop && Math.abs(fiNumber - without.fiNumber) < FLOAT_NOISE;
  if (!isBeyondTarget) return 'It moves your date by less than a month';
  return sign > 0
    ? 'It comes too late to pay for the years that set your target'
    : 'The money that comes in later in your plan covers it';
}

/**
 * The `text` and `tone` of an event's effect on the date of the plan's `projection`, or once work has
 * stopped, on what can be spent. `isLong` ones go under its name, as a `note` and a `warning` do.
 */
export function effectOf(event, plan, projection, today, format) {
  const { stoppedOn } = plan.profile;
  if (!event.isCounted) return { text: 'off', tone: 'muted' };
  if (stoppedOn && kindOf(event).needsWork)
    return { text: 'past', tone: 'muted', note: 'It counts only while you work' };
  if (arrivedOneOffs(plan).includes(event))
    return {
      text: 'due',
      tone: 'caution',
      note: 'Still counted. You can settle it when you update your balances',
    };
  if (statusOf(event, timelineOf(plan.profile, today)) === 'past')
    return { text: 'past', tone: 'muted' };
  if (stoppedOn) return effectOnSpending(event, plan, today, format);

  const { counted, without, shift } = compareWithout([event], plan, today);
  const isUnmoved = without.fiMonthIndex === counted.fiMonthIndex;
  const isUnpaid = shortfallOf(projection)?.unpaid.some(({ id }) => id === event.id);
  return {
    ...describeShift(shift),
    isLong: !shift.months,
    note: isUnmoved ? whyDateIsUnmoved(event, counted, without) : null,
    warning: isUnpaid ? "Your savings can't cover it" : null,
  };
}

/**
 * The note under the form of the event with this `id`, in a preview: a shortfall that the event is
 * part of or makes worse than in the `saved` projection, or else why it leaves the date alone.
 */
export function draftNote(id, { plan, projection }, { saved, today, format }) {
  const event = plan.events.find((one) => one.id === id);
  const shortfall = shortfallOf(projection);
  const isUnpaid = shortfall?.unpaid.includes(event);
  if (isUnpaid || !covers(shortfallOf(saved)?.missing ?? 0, shortfall?.missing ?? 0)) {
    const unpaid = isUnpaid ? [...new Set([event, ...shortfall.unpaid])] : shortfall.unpaid;
    const text = shortfallSentence({ ...shortfall, unpaid }, format);
    return { text, brief: 'Savings run short', tone: 'caution' };
  }
  const { note } = effectOf(event, plan, projection, today, format);
  return note ? { text: `${note}.`, tone: 'muted' } : null;
}
