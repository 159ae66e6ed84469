// An event as the fields of a form, and back. Each kind has only the fields that it needs.
import {
  ageOfMonths,
  EVENT_KINDS,
  FINAL_AGE,
  floorBreach,
  LIMITS,
  monthAtAge,
  ownerAgeOf,
  statusOf,
  workOf,
} from '@/engine';
import {
  amountRule,
  choiceRule,
  exactAgeRule,
  nameRule,
  yearsRule,
} from '@/shared/forms/rules/entryRules';
import { goesByPartner, ownerMonthText } from '@/shared/utils/owners';
import { floorRefusal } from '@/shared/utils/saveWords';
import { exactAgeText } from '@/shared/utils/timeFormat';

const AGES = { min: LIMITS.age.min, max: FINAL_AGE };

// Only money that comes in can have tax taken off it.
const AMOUNT_LABELS = {
  income: 'Amount, after tax',
  windfall: 'Amount, after tax',
  paymentEnds: 'Amount you pay',
  careerBreak: 'Amount you will live on',
};

/** The roundest age after this month and before the next birthday, or else that birthday: 30.5. */
function soonAge(ageMonths) {
  const nextEvery = (months) => (Math.floor(ageMonths / months) + 1) * months;
  const soon = [6, 3, 1].map(nextEvery).find((months) => months % 12 > 0) ?? ageMonths + 1;
  return ageOfMonths(soon);
}

/**
 * How an event ends, given its form's choices. Only a start on stopping can end after some years, so
 * that choice waits, and comes back if the start does.
 */
export const endingOf = ({ starts, ends = 'age' }) =>
  ends === 'years' && starts !== 'stop' ? 'age' : ends;

/** `timeline` is this month's. A time that was left as `stored`, for the same owner, may be in the past. */
export function eventRules(format, event, stored, { timeline, plan, today }) {
  const { kind } = event;
  const { profile } = plan;
  const { isOnce, isLoan, needsWork } = EVENT_KINDS[kind];
  const monthOf = (values, name) => monthAtAge(values[name], ownerAgeOf(values, timeline));
  const isAsStored = (values, name) =>
    values[name] === stored?.[name] &&
    goesByPartner(values, profile) === goesByPartner(stored, profile);

  function toCome(values) {
    const example = soonAge(ownerAgeOf(values, timeline));
    const which = goesByPartner(values, profile)
      ? 'your partner has yet to reach'
      : 'is still to come';
    return `Choose an age that ${which}, such as ${format.number(example)} for ${ownerMonthText(values, profile, example)}`;
  }
  const comingAge = (name, label, advice = '') => ({
    ...exactAgeRule(format, label, AGES),
    check: (values) =>
      monthOf(values, name) <= 0 && !isAsStored(values, name) ? toCome(values) + advice : null,
  });
  const amount = amountRule(format, AMOUNT_LABELS[kind] ?? 'Amount');
  const withinSpending = {
    ...amount,
    check(values) {
      const others = plan.events.filter(({ id }) => id !== event.id);
      const events = [...others, eventFrom(event, values, timeline)];
      const breach = floorBreach(plan, { ...plan, events }, today);
      // A retirement spending may leave a new loan out, and Save asks about that first.
      const mustWait = isLoan && breach?.field === 'retirementSpending';
      return breach && !mustWait ? floorRefusal(breach, format) : null;
    },
  };
  const common = {
    name: nameRule('Name'),
    ...(profile.partnerBirthDate && { isPartners: choiceRule('Whose is it?') }),
    amount,
  };

  if (isOnce) {
    const advice = '. Anything earlier is in your balances already.';
    return { ...common, fromAge: comingAge('fromAge', 'At age', advice) };
  }
  const regular = { ...common, per: choiceRule('How often') };
  const risesWithInflation = choiceRule('Rises with inflation');
  if (isLoan) {
    const advice = '. If it has ended, lower your spending instead.';
    return {
      ...regular,
      amount: withinSpending,
      risesWithInflation,
      fromAge: comingAge('fromAge', 'Ends at age', advice),
    };
  }

  const isCut = kind === 'spendLess';
  const end = comingAge('untilAge', 'Ends at age');
  const spell = {
    ...regular,
    ...(isCut ? { amount: withinSpending } : { starts: choiceRule('Starts') }),
    fromAge: {
      ...exactAgeRule(format, 'Starts at age', AGES),
      isAsked: ({ starts = 'age' }) => starts === 'age',
    },
    ends: choiceRule('Ends'),
    untilAge: {
      ...end,
      isAsked: (texts) => endingOf(texts) === 'age',
      check: (values) =>
        monthOf(values, 'untilAge') <= monthOf(values, 'fromAge')
          ? `It must end after it starts, at ${exactAgeText(values.fromAge, format)}`
          : end.check(values),
    },
  };
  if (isCut || needsWork) return spell;

  const hasStarted = ({ starts, fromAge, isPartners }) =>
    starts === 'now' ||
    (starts === 'age' &&
      monthOf({ isPartners, fromAge: spell.fromAge.read(fromAge).value }, 'fromAge') <= 0);
  const isTakeHome = {
    ...choiceRule('Is it part of your take-home income?'),
    isAsked: hasStarted,
    check: (values) => (values.isTakeHome === null ? 'Choose one' : null),
  };

  return {
    ...spell,
    forYears: {
      ...yearsRule(format, 'For how many years', LIMITS.forYears),
      isAsked: (texts) => endingOf(texts) === 'years',
      check: ({ forYears }) =>
        statusOf({ kind, fromAge: 'stop', forYears }, timeline) === 'past' &&
        forYears !== stored?.forYears
          ? 'That many years have passed since you stopped. Enter more, or end it at an age'
          : null,
    },
    risesWithInflation,
    ...(kind === 'income' && !profile.stoppedOn && { isTakeHome }),
  };
}

/** A stored event that `hasBegun` is being counted on top of take-home income. */
export function fieldsOf(event, hasBegun = false) {
  const { fromAge, untilAge, forYears, isPartners = false } = event;
  const hasAge = typeof fromAge === 'number';
  const ends = untilAge === null ? 'never' : 'age';
  return {
    ...event,
    isPartners,
    isTakeHome: hasBegun ? false : null,
    starts: hasAge ? 'age' : (fromAge ?? 'now'),
    fromAge: hasAge ? fromAge : null,
    ends: fromAge === 'stop' && forYears ? 'years' : ends,
  };
}

/**
 * A start of "Now" is stored as its owner's age in this month's `timeline`. Income that `isTakeHome` already
 * pays for today's spending and saving, so it counts from stopping.
 */
export function eventFrom(
  event,
  { starts = 'age', ends, isTakeHome, fromAge, untilAge = null, forYears = null, ...values },
  timeline,
) {
  const now = ageOfMonths(ownerAgeOf(values, timeline));
  const edited = {
    ...event,
    ...values,
    fromAge: isTakeHome ? 'stop' : { age: fromAge, now, stop: 'stop' }[starts],
    untilAge,
    forYears,
  };
  // New times must not turn a pension into pay, or pay into a pension.
  return workOf(edited) === workOf(event)
    ? edited
    : { ...edited, choice: workOf(event) ?? 'pension' };
}
