import { aloud, createNumberFormat } from './numberFormat';

const US = { decimal: '.', group: ',', symbol: '$' };
const us = createNumberFormat(US);

test.each([
  [US, 1234567.5, '$1,234,567.50'],
  [US, 1000, '$1,000'],
  [US, -12, '−$12'],
  [US, -0.001, '$0'],
  [{ ...US, usesLakhs: true, symbol: '₹' }, 12345678, '₹1,23,45,678'],
  [{ decimal: ',', group: '.', symbol: '€' }, 40000.05, '€40.000,05'],
  [{ decimal: ',', group: '.', symbol: '€', isSymbolAfter: true }, -1e6, '−1.000.000\u00a0€'],
  [{ ...US, group: '’', symbol: 'CHF' }, 1200, 'CHF\u00a01’200'],
])('%j writes %d as %s', (style, amount, text) => {
  expect(createNumberFormat(style).money(amount)).toBe(text);
});

test('worked-out amounts are whole, and axis labels short', () => {
  expect(us.wholeMoney(1142857.14)).toBe('$1,142,857');
  expect([0.5, 500, 1500, 500000, 1e6, 2.5e9, 5e12].map(us.shortMoney)).toEqual([
    '$0.5',
    '$500',
    '$1.5k',
    '$500k',
    '$1M',
    '$2.5B',
    '$5T',
  ]);
});

test('rates keep their digits unless places are given', () => {
  expect([us.percent(3.125), us.percent(-2), us.percent(3.8835, 2), us.percent(40, 0)]).toEqual([
    '3.125%',
    '−2%',
    '3.88%',
    '40%',
  ]);
});

test('a needed amount is rounded up, but not for the noise in a float', () => {
  expect([1142857.14, 1000000.0000000001, 500000, 0.1].map(us.neededMoney)).toEqual([
    '$1,142,858',
    '$1,000,000',
    '$500,000',
    '$1',
  ]);
});

test('where digits are grouped in lakhs, so are axis labels', () => {
  const { shortMoney } = createNumberFormat({ ...US, usesLakhs: true, symbol: '₹' });
  expect([50000, 500000, 15e6, 2e10].map(shortMoney)).toEqual([
    '₹50k',
    '₹5L',
    '₹1.5Cr',
    '₹2,000Cr',
  ]);
});

test('hidden sums all look alike, while other numbers and the text to edit stay', () => {
  const hidden = createNumberFormat({ ...US, hidesAmounts: true });
  const writers = [hidden.money, hidden.wholeMoney, hidden.neededMoney, hidden.shortMoney];
  const texts = writers.flatMap((write) => [0, 0.5, 1500, 1e10].map(write));
  expect(new Set(texts)).toEqual(new Set(['$•••']));
  expect([hidden.money(-12), hidden.rawMoney('1.5M')]).toEqual(['−$•••', '•••']);
  expect([hidden.percent(3.5), hidden.amount(1500.5)]).toEqual(['3.5%', '1,500.50']);
});

test.each(['$', 'R$', 'CHF', 'zł', 'ر.س'])('a hidden sum in %s is said as one word', (symbol) => {
  for (const isSymbolAfter of [false, true]) {
    const { money, rawMoney } = createNumberFormat({ symbol, isSymbolAfter, hidesAmounts: true });
    expect(aloud(`From ${money(1)}, +${money(2)} a month (${money(-3)}): ${rawMoney('4')}.`)).toBe(
      'From hidden, +hidden a month (−hidden): hidden.',
    );
  }
});
