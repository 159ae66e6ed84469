// How a field's text becomes a value, and back.
import { Platform } from 'react-native';
import {
  birthDateLimit,
  isDay,
  isWithin,
  LIMITS,
  MAX_NAME_LENGTH,
  MAX_SYMBOL_LENGTH,
  nameProblem,
  symbolProblem,
} from '@/engine';
import { quoted } from '@/shared/constants/wording';
import { exactAgeText, shortDay } from '@/shared/utils/timeFormat';

/**
 * @typedef {object} EntryRule
 * @property {string} label
 * @property {(text: string) => { value: * } | { error: string }} read
 * @property {(value: *) => string} write The text to edit: "40000".
 * @property {(value: *) => string} show The text at rest: "$40,000".
 * @property {(text: string) => string} [showRefused] The same for text that has an error.
 * @property {(texts: object) => boolean} [isAsked] False leaves the field out, given the others.
 * @property {(values: object) => string | null} [check] An error that depends on other fields.
 * @property {object} [input] Props for the text input.
 */

// The iOS decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const orEmpty = (write) => (value) => (value === null || value === undefined ? '' : write(value));

/** `describe` gives the advice for a kind of problem. */
function numberRule(format, { label, kind, limit, show = format.number, describe, whenEmpty }) {
  const ungrouped = (text) => text.split(format.group).join('');
  // An error outlasts the editing, so it must not repeat a hidden sum.
  const mayQuote = kind !== 'money' || !format.hidesAmounts;

  function read(text) {
    const { value, error, readings, part } = format.parse(text, kind);
    if (error === 'required' && whenEmpty !== undefined) return { value: whenEmpty };
    if (error === 'ambiguous' && mayQuote) {
      const written = readings.map((reading) => format.number(reading, 2));
      const [shown, plain] = [written, written.map(ungrouped)].map((list) => list.join(' or '));
      return { error: `That could mean ${shown}. Type ${plain}` };
    }
    if (isWithin(value, limit)) return { value };
    const advice = describe(error ?? (value < limit.min ? 'low' : 'high'));
    return { error: part && mayQuote ? `Couldn't read ${quoted(part)}. ${advice}` : advice };
  }

  const write = (value) =>
    ungrouped(kind === 'money' ? format.amount(value) : format.number(value));
  const keypad = kind === 'whole' ? 'number-pad' : 'decimal-pad';
  return {
    label,
    read,
    write: orEmpty(write),
    show: orEmpty(show),
    input: {
      keyboardType: limit.min < 0 ? SIGNED_KEYBOARD : keypad,
      isNumber: true,
    },
  };
}

function moneyRule(
  format,
  { tooLittle, forMore = 'For more, enter all your amounts in thousands', ...rule },
) {
  const messages = {
    required: tooLittle,
    low: tooLittle,
    high: `Enter at most ${format.money(rule.limit.max)}. ${forMore}`,
    'under a cent': `That is less than ${format.money(0.01)}, the smallest amount`,
    'not a number': `Enter one number, such as ${format.number(1500)}`,
  };
  const withoutSums = {
    ...messages,
    high: `That is more than the app can take. ${forMore}`,
    'under a cent': 'That is less than the smallest amount',
    'not a number': 'Enter one number',
    ambiguous: 'That could mean two amounts. Type it with no grouping, and two decimals at most',
  };
  const describe = (problem) => (format.hidesAmounts ? withoutSums : messages)[problem];
  return {
    ...numberRule(format, { ...rule, kind: 'money', show: format.money, describe }),
    showRefused: format.rawMoney,
  };
}

/** An amount of zero or more. With `whenEmpty`, an empty field has that value. */
export const amountRule = (format, label, whenEmpty, forMore) =>
  moneyRule(format, {
    label,
    limit: LIMITS.amount,
    tooLittle: 'Enter 0 or more',
    whenEmpty,
    forMore,
  });

/** An account's balance or contribution. */
export const accountAmountRule = (format, label, whenEmpty) =>
  amountRule(format, label, whenEmpty, 'For more, split it over two accounts');

export const spendingRule = (format, label) =>
  moneyRule(format, { label, limit: LIMITS.spending, tooLittle: 'Enter spending above zero' });

/** `forMore` tells the way through for a real figure that is above the limit. */
export const percentRule = (format, label, limit, forMore) =>
  numberRule(format, {
    label,
    kind: 'percent',
    limit,
    describe: (problem) =>
      `Enter a rate from ${format.percent(limit.min)} to ${format.percent(limit.max)}${problem === 'high' && forMore ? `. ${forMore}` : ''}`,
  });

export const ageRule = (format, label, limit) =>
  numberRule(format, {
    label,
    kind: 'whole',
    limit,
    describe: () => `Enter a whole age from ${limit.min} to ${limit.max}`,
  });

/** An age that may have a fraction, as 59½ has. With `whenEmpty`, an empty field has that value. */
export function exactAgeRule(format, label, limit, whenEmpty) {
  const rule = numberRule(format, {
    label,
    kind: 'years',
    limit,
    whenEmpty,
    describe: () => `Enter an age from ${limit.min} to ${limit.max}`,
  });
  return { ...rule, show: orEmpty((age) => exactAgeText(age, format)) };
}

/** A number of years, which `isWhole` or may have a fraction. With `whenEmpty`, an empty field has that value. */
export const yearsRule = (format, label, limit, { isWhole, whenEmpty } = {}) =>
  numberRule(format, {
    label,
    kind: isWhole ? 'whole' : 'years',
    limit,
    whenEmpty,
    describe: () =>
      `Enter ${isWhole ? 'whole years ' : 'years '}from ${format.number(limit.min)} to ${format.number(limit.max)}`,
  });

/** A field that holds its value as it is, and not as text: a choice or a switch. */
export const choiceRule = (label) => ({
  label,
  write: (value) => value,
  read: (value) => ({ value }),
});

/** A field whose text is its value. `problemWith` gives the error for a text, if it has one. */
const textRule = (label, problemWith) => ({
  label,
  write: orEmpty(String),
  show: orEmpty(String),
  read(typed) {
    const value = typed.trim();
    const error = problemWith(value);
    return error ? { error } : { value };
  },
});

export const nameRule = (label) =>
  textRule(
    label,
    (name) =>
      ({ blank: 'Enter a name', long: `Use at most ${MAX_NAME_LENGTH} characters` })[
        nameProblem(name)?.kind
      ],
  );

export const symbolRule = (label) =>
  textRule(label, (symbol) => {
    const { kind, part = '' } = symbolProblem(symbol) ?? {};
    return {
      blank: 'Enter a symbol, or choose one above',
      long: `Use at most ${MAX_SYMBOL_LENGTH} characters`,
      numeric: `Leave out ${quoted(part)}, which would read as part of the amount`,
    }[kind];
  });

export const birthDateRule = (label, today) =>
  textRule(label, (day) => {
    if (day === '') return 'Choose your birth date';
    const { min, max } = birthDateLimit(today);
    if (isDay(day) && day >= min && day <= max) return null;
    return `Age must be ${LIMITS.age.min} to ${LIMITS.age.max}: born from ${shortDay(min)} to ${shortDay(max)}`;
  });

/** A rule whose field may be left empty, and is then null. */
export const optionalRule = (rule) => ({
  ...rule,
  read: (text) => (text === '' ? { value: null } : rule.read(text)),
});

export const dayRule = (label, { min, max }) =>
  textRule(label, (day) =>
    isDay(day) && day >= min && day <= max
      ? null
      : `Choose a day from ${shortDay(min)} to ${shortDay(max)}`,
  );
