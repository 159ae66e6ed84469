import * as fc from 'fast-check';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { amounts, holds } from '@/testing/arbitraries';
import { parseNumber } from './parseNumber';

const money = (typed, decimal = '.', symbol) => parseNumber(typed, 'money', { decimal, symbol });

test.each([
  ['40\u00a0000', 40000],
  ['40\u202f000,50\u00a0€', 40000.5],
  ['1’234’567.80', 1234567.8],
  ['\u200e$1,200\n', 1200],
  ['12,34,567.5', 1234567.5],
  ['1.234.567', 1234567],
  ['۴۰۰۰۰', 40000],
  ['٤٠٬٠٠٠٫٥', 40000.5],
  ['४०,०००', 40000],
  ['＄４０，０００', 40000],
  ['40 kr', 40],
  ['40 kr.', 40],
  ['40k€', 40000],
  ['2.5 K', 2500],
  ['1,1m', 1100000],
  ['1.250M', 1250000],
  ['1.2bn', 1200000000],
  ['US$ 500', 500],
  ['R$ 1.234,56', 1234.56],
  ['500 usd', 500],
  ['1.200,50 zł', 1200.5],
  ['5000円', 5000],
  ['₹500/-', 500],
  ['1 200,-', 1200],
  ['1234.5678', 1234.57],
  ['0.125', 0.13],
  ['007', 7],
  ['Rs.500', 500],
  ['$.5', 0.5],
  ['0,', 0],
  ['2 Mio. €', 2000000],
  ['₹25 lakhs', 2500000],
  ['10 KM', 10],
  ['500\r\n', 500],
  ['-0', 0],
  ['(500)', -500],
  ['-$5', -5],
  ['$-5', -5],
])('"%s" is %d', (typed, value) => {
  expect(money(typed)).toEqual({ value });
});

test.each([
  ...[
    '0,250',
    ',5',
    '25 L',
    '40 mil',
    '40kk',
    '5%',
    '500²',
    '1½',
    '0x10',
    '12 34',
    '1,23,4',
    '1.2.3',
  ],
  ...[
    '1000,000',
    '40,000,00',
    '1,234.567,8',
    '1 000,000.5',
    '--5',
    '5-',
    '100+200',
    '$5 $6',
    'k',
    '9'.repeat(400),
  ],
])('"%s" is refused, and not half read', (typed) => {
  expect(money(typed)).toMatchObject({ error: 'not a number' });
});

test('an ambiguous amount comes with both readings', () => {
  expect(money('40.000')).toEqual({ error: 'ambiguous', readings: [40000, 40] });
  expect(money('€1,250', ',')).toEqual({ error: 'ambiguous', readings: [1250, 1.25] });
  expect(money('500 K', '.', 'K')).toEqual({ error: 'ambiguous', readings: [500000, 500] });
});

test.each([
  ['40 Mil', 'Mil'],
  ['about 500', 'about'],
  ['$500\t$250', '250'],
  ['$40,0000', '40,0000'],
  ['$', '$'],
])('the part of "%s" that is not understood is "%s"', (typed, part) => {
  expect(money(typed)).toEqual({ error: 'not a number', part });
});

test('a lone grouping mark may be an unfinished group, only where it is the grouping mark', () => {
  expect(money('45,')).toEqual({ error: 'ambiguous', readings: [45000, 45] });
  expect(money('400,00')).toEqual({ error: 'ambiguous', readings: [400000, 400] });
  expect(parseNumber('14,99', 'money', { decimal: '.', group: '’' })).toEqual({ value: 14.99 });
});

test('an age is whole', () => {
  const age = (typed) => parseNumber(typed, 'whole', { decimal: '.' });
  expect(['60', ' 60.0 ', '60 years'].map(age)).toEqual(Array(3).fill({ value: 60 }));
  expect(age('60.5')).toEqual({ error: 'not a number', part: '60.5' });
});

const styles = fc
  .tuple(
    fc.constantFrom(
      { decimal: '.', group: ',' },
      { decimal: '.', group: ',', usesLakhs: true },
      { decimal: '.', group: '’' },
      { decimal: '.', group: '\u00a0' },
      { decimal: ',', group: '.' },
      { decimal: ',', group: '\u202f' },
    ),
    fc.constantFrom(
      '$',
      '€',
      '₹',
      'CHF',
      'kr.',
      'Rs.',
      'K',
      'M',
      'B/.',
      'F CFA',
      'د.إ.\u200f',
      '🌰',
      'e',
      '*',
    ),
  )
  .map(([region, symbol]) => ({ ...region, symbol }));

test('formatting and then parsing returns the amount, in every region and with any symbol', () => {
  holds(
    fc.property(styles, amounts(5000), (style, amount) => {
      const format = createNumberFormat(style);
      expect(format.parse(format.money(amount), 'money')).toEqual({ value: amount });
    }),
    3000,
  );
});

test('and likewise the rate', () => {
  holds(
    fc.property(styles, fc.integer({ min: -50000, max: 150000 }), (style, units) => {
      const format = createNumberFormat(style);
      expect(format.parse(format.percent(units / 1e4), 'percent')).toEqual({ value: units / 1e4 });
    }),
  );
});

test('no text makes the parser throw or return NaN', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0019.,' -+$kme%()") }),
  );
  holds(
    fc.property(
      texts,
      fc.constantFrom('money', 'percent', 'whole'),
      styles,
      (text, kind, style) => {
        const { value, error } = parseNumber(text, kind, style);
        expect(Number.isFinite(value)).toBe(error === undefined);
      },
    ),
    5000,
  );
});

test('an age can be typed as it is shown', () => {
  const age = (text) => parseNumber(text, 'years', { decimal: ',' });
  expect(['62 y 4 m', '62y4m', '62 years 4 months'].map(age)).toEqual(
    Array(3).fill({ value: 62.33 }),
  );
  expect(age('62 y 14 m').error).toBe('not a number');
});
