// How a field's text becomes a value, and back.
import { Platform } from 'react-native';
import { isDay } from '../../engine/calendar';
import { birthDateLimit, isWithin, LIMITS, MAX_NAME_LENGTH } from '../../engine/limits';
import { isAccountName, isBlank } from '../../engine/text';
import { shortDay } from './timeFormat';

/**
 * @typedef {object} EntryRule
 * @property {string} label
 * @property {(text: string) => { value: * } | { error: string }} read
 * @property {(value: *) => string} show
 * @property {(before: string, after: string) => string} [edit] Adjusts a keystroke.
 * @property {object} [input] Props for the text input.
 */

// The iOS decimal pad has no minus key.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function numberRule(format, { label, kind, limit, write, describe, whenEmpty }) {
  function read(text) {
    const { value, error, readings } = format.parse(text, kind);
    if (error === 'required' && whenEmpty !== undefined) return { value: whenEmpty };
    if (error === 'ambiguous') {
      const [first, second] = readings.map((reading) => format.number(reading, 2));
      const plain = first.split(format.group).join('');
      return { error: `That could mean ${first} or ${second}. Type ${plain} or ${second}` };
    }
    if (isWithin(value, limit)) return { value };
    return { error: describe(error ?? (value < limit.min ? 'low' : 'high')) };
  }

  const keypad = kind === 'whole' ? 'number-pad' : 'decimal-pad';
  return {
    label,
    read,
    show: (value) => (value === null || value === undefined ? '' : write(value)),
    input: { keyboardType: limit.min < 0 ? SIGNED_KEYBOARD : keypad, selectsAll: true },
  };
}

function isOneKeyApart(first, second) {
  const [short, long] = first.length < second.length ? [first, second] : [second, first];
  if (long.length - short.length !== 1) return false;
  let at = 0;
  while (at < short.length && short[at] === long[at]) at++;
  return short.slice(at) === long.slice(at + 1);
}

function moneyRule(format, { label, limit, tooLittle, whenEmpty }) {
  const messages = {
    required: tooLittle,
    low: tooLittle,
    high: `Enter at most ${format.money(limit.max)}`,
    'not a number': `Enter a number, such as ${format.number(1500)}`,
  };
  const describe = (problem) => messages[problem];
  const rule = numberRule(format, {
    label,
    kind: 'money',
    limit,
    write: format.money,
    describe,
    whenEmpty,
  });

  // Deleting a digit of "$40,000" would leave "$40,00", which reads as 40. So the first keystroke
  // on an amount that the app wrote takes out the app's grouping.
  function edit(before, after) {
    const { value } = rule.read(before);
    if (before !== rule.show(value) || !isOneKeyApart(before, after)) return after;
    const count = (text) => text.split(format.group).length;
    if (count(after) > count(before)) return after;
    return after.replace(/\d.*/, (digits) => digits.split(format.group).join(''));
  }

  return { ...rule, edit };
}

/** An amount of zero or more. With `whenEmpty`, an empty field has that value. */
export const amountRule = (format, label, whenEmpty) =>
  moneyRule(format, { label, limit: LIMITS.amount, tooLittle: 'Enter 0 or more', whenEmpty });

export const spendingRule = (format, label) =>
  moneyRule(format, { label, limit: LIMITS.spending, tooLittle: 'Enter spending above zero' });

export const percentRule = (format, label, limit) =>
  numberRule(format, {
    label,
    kind: 'percent',
    limit,
    write: format.number,
    describe: () =>
      `Enter a rate from ${format.percent(limit.min)} to ${format.percent(limit.max)}`,
  });

export const ageRule = (format, label, limit) =>
  numberRule(format, {
    label,
    kind: 'whole',
    limit,
    write: format.number,
    describe: () => `Enter a whole age from ${limit.min} to ${limit.max}`,
  });

/** A field whose text is its value. `problemWith` gives the error for a text, if it has one. */
export const textRule = (label, problemWith = () => null) => ({
  label,
  show: (value) => value ?? '',
  read(typed) {
    const value = typed.trim();
    const error = problemWith(value);
    return error ? { error } : { value };
  },
});

export const nameRule = (label) =>
  textRule(label, (name) => {
    if (isBlank(name)) return 'Enter a name';
    return !isAccountName(name) && `Use at most ${MAX_NAME_LENGTH} characters`;
  });

export const birthDateRule = (label, today) =>
  textRule(label, (day) => {
    if (day === '') return 'Choose your birth date';
    const { min, max } = birthDateLimit(today);
    if (isDay(day) && day >= min && day <= max) return null;
    return `Age must be ${LIMITS.age.min} to ${LIMITS.age.max}: born from ${shortDay(min)} to ${shortDay(max)}`;
  });
