import { Platform } from 'react-native';
import { LIMITS } from '@/engine';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import cases from '@/testing/cases/typed-numbers.json';
import { amountRule, birthDateRule, nameRule, percentRule } from './entryRules';

const us = createNumberFormat({ decimal: '.', group: ',', symbol: '$' });
const german = createNumberFormat({ decimal: ',', group: '.', symbol: '€' });

test.each([
  [us, '-5', 'Enter 0 or more'],
  [
    us,
    '10000000001',
    'Enter at most $10,000,000,000. For more, enter all your amounts in thousands',
  ],
  [us, '40 mil', "Couldn't read “mil”. Enter one number, such as 1,500"],
  [us, '0.004', 'That is less than $0.01, the smallest amount'],
  [us, '400,00', 'That could mean 400,000 or 400. Type 400000 or 400'],
  [us, '40.000', 'That could mean 40,000 or 40. Type 40000 or 40'],
  [german, '1,250', 'That could mean 1.250 or 1,25. Type 1250 or 1,25'],
])('case %#: "%s" names its cause', (format, typed, error) => {
  expect(amountRule(format, 'Balance').read(typed)).toEqual({ error });
});

const MESSAGES = {
  required: /^Enter 0 or more/,
  ambiguous: /^That could mean/,
  'not a number': /^Couldn't read “.+”/,
  'below the minimum': /^Enter 0 or more|^That is less than/,
  'above the maximum': /^Enter at most/,
};

test.each(cases)(
  '$kind "$typed" where the decimal mark is "$deviceDecimal"',
  ({ kind, deviceDecimal, typed, value, error }) => {
    const format = deviceDecimal === '.' ? us : german;
    const rule =
      kind === 'money'
        ? amountRule(format, 'Balance')
        : percentRule(format, 'Return', LIMITS.nominalReturnPct);
    expect(rule.read(typed)).toEqual(
      error ? { error: expect.stringMatching(MESSAGES[error]) } : { value },
    );
  },
);

test('a return has a keyboard with a minus key, and an amount a decimal pad', () => {
  const { keyboardType } = percentRule(us, 'Return', LIMITS.nominalReturnPct).input;
  expect(keyboardType).toBe({ ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS]);
  expect(amountRule(us, 'Balance').input.keyboardType).toBe('decimal-pad');
});

test('the day before the 16th birthday and the day of the 91st are refused, with the range', () => {
  const { read } = birthDateRule('Birth date', '2027-01-06');
  const error = 'Age must be 16 to 90: born from 7 Jan 1936 to 6 Jan 2011';
  expect(['2011-01-07', '1936-01-06'].map(read)).toEqual([{ error }, { error }]);
  expect(['2011-01-06', '1936-01-07'].map(read)).toEqual([
    { value: '2011-01-06' },
    { value: '1936-01-07' },
  ]);
});

test('a name of 41 characters, or of spaces alone, is refused', () => {
  const { read } = nameRule('Name');
  expect(read('a'.repeat(41))).toEqual({ error: 'Use at most 40 characters' });
  expect(read('   ')).toEqual({ error: 'Enter a name' });
});
