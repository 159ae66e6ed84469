// An event as the fields of a form, and back. Each kind has only the fields that it needs.
import { EVENT_KINDS, FINAL_AGE, LIMITS, loanExcess, monthAtAge } from '@/engine';
import { amountRule, choiceRule, exactAgeRule, nameRule } from '@/shared/forms/rules/entryRules';
import { monthAtAgeText } from '@/shared/utils/timeFormat';

const AGES = { min: LIMITS.age.min, max: FINAL_AGE };

// Only money that comes in can have tax taken off it.
const AMOUNT_LABELS = {
  income: 'Amount, after tax',
  windfall: 'Amount, after tax',
  paymentEnds: 'Amount you pay',
};

/** The roundest age after this month and before the next birthday, or else that birthday: 30.5. */
function soonAge(ageMonths) {
  const nextEvery = (months) => (Math.floor(ageMonths / months) + 1) * months;
  const soon = [6, 3, 1].map(nextEvery).find((months) => months % 12 > 0) ?? ageMonths + 1;
  return +(soon / 12).toFixed(2);
}

/** The error for a loan that takes all the loans past the spending. Lowering an excess is allowed. */
function loanError(plan, loan, { money }) {
  const others = plan.events.filter(({ id }) => id !== loan.id);
  const excess = loanExcess({ ...plan, events: [...others, loan] });
  if (!excess || excess.payments <= loanExcess(plan)?.payments) return null;
  return `With this, your loans come to ${money(excess.payments)} a year. That is more than your spending of ${money(excess.spending)}, which should include them.`;
}

/** `ageMonths` is the user's age this month. An age that was left as `stored` may be in the past. */
export function eventRules(format, event, stored, { ageMonths, plan }) {
  const { kind } = event;
  const example = soonAge(ageMonths);
  const toCome = `Choose an age that is still to come, such as ${format.number(example)} for ${monthAtAgeText(plan.profile.birthDate, example)}`;
  const { isOnce, isLoan, needsWork } = EVENT_KINDS[kind];
  const monthOf = (age) => monthAtAge(age, ageMonths);
  const ageRule = (name, label, pastError) => ({
    ...exactAgeRule(format, label, AGES),
    check: (values) =>
      monthOf(values[name]) <= 0 && values[name] !== stored?.[name] ? pastError : null,
  });
  const common = {
    name: nameRule('Name'),
    amount: amountRule(format, AMOUNT_LABELS[kind] ?? 'Amount'),
  };

  if (isOnce) {
    const error = `${toCome}. Anything earlier is in your balances already.`;
    return { ...common, fromAge: ageRule('fromAge', 'At age', error) };
  }
  const regular = { ...common, per: choiceRule('How often') };
  if (isLoan) {
    const error = `${toCome}. If it has ended, lower your spending instead.`;
    return {
      ...regular,
      amount: {
        ...common.amount,
        check: (values) => loanError(plan, { ...event, ...values }, format),
      },
      fromAge: ageRule('fromAge', 'Ends at age', error),
    };
  }

  const end = ageRule('untilAge', 'Ends at age', toCome);
  return {
    ...regular,
    starts: choiceRule('Starts'),
    fromAge: {
      ...exactAgeRule(format, 'Starts at age', AGES),
      isAsked: ({ starts }) => starts === 'age',
    },
    ends: choiceRule('Ends'),
    untilAge: {
      ...end,
      isAsked: ({ ends }) => ends === 'age',
      check: (values) =>
        monthOf(values.untilAge) <= monthOf(values.fromAge)
          ? `It must end after it starts, at ${format.number(values.fromAge)}`
          : end.check(values),
    },
    ...(!needsWork && { risesWithInflation: choiceRule('Rises with inflation') }),
  };
}

export function fieldsOf(event) {
  const hasAge = typeof event.fromAge === 'number';
  return {
    ...event,
    starts: hasAge ? 'age' : (event.fromAge ?? 'now'),
    fromAge: hasAge ? event.fromAge : null,
    ends: event.untilAge === null ? 'never' : 'age',
  };
}

/** `now` is what a start of "Now" is stored as. */
export function eventFrom(
  event,
  { starts = 'age', ends, fromAge, untilAge = null, ...values },
  now,
) {
  return {
    ...event,
    ...values,
    fromAge: { age: fromAge, now, stop: 'stop' }[starts],
    untilAge,
  };
}
