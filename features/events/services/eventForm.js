// An event as the fields of a form, and back. Each kind has only the fields that it needs.
import { EVENT_KINDS, monthAtAge, yearlyAmountOf } from '@/engine/events';
import { FINAL_AGE, LIMITS } from '@/engine/limits';
import { amountRule, choiceRule, exactAgeRule, nameRule } from '@/shared/forms/rules/entryRules';

const AGES = { min: LIMITS.age.min, max: FINAL_AGE };

/** `ageMonths` is the user's age this month. An age that was left as `stored` may be in the past. */
export function eventRules(format, { kind }, stored, { ageMonths, annualSpending }) {
  const { isOnce, needsWork } = EVENT_KINDS[kind];
  const monthOf = (age) => monthAtAge(age, ageMonths);
  const ageRule = (name, label, pastError) => ({
    ...exactAgeRule(format, label, AGES),
    check: (values) =>
      monthOf(values[name]) <= 0 && values[name] !== stored?.[name] ? pastError : null,
  });
  const common = {
    name: nameRule('Name'),
    amount: amountRule(format, 'Amount, after tax'),
  };

  if (isOnce) {
    const error =
      'Choose an age that is still to come. Anything earlier is in your balances already.';
    return { ...common, fromAge: ageRule('fromAge', 'At age', error) };
  }
  const regular = { ...common, per: choiceRule('How often') };
  if (kind === 'paymentEnds') {
    const error =
      'Choose an age that is still to come. If it has ended, lower your spending instead.';
    const tooMuch = `That is more than your spending of ${format.money(annualSpending)} a year, which should include it`;
    return {
      ...regular,
      amount: {
        ...common.amount,
        check: (values) => (yearlyAmountOf(values) > annualSpending ? tooMuch : null),
      },
      fromAge: ageRule('fromAge', 'Ends at age', error),
    };
  }

  const end = ageRule('untilAge', 'Ends at age', 'Choose an age that is still to come');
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
