import { isAccountName, isCurrencySymbol } from './text';

test.each(['a', '💰', '👩‍👩‍👧‍👦', '🇳🇱', '👍🏽', 'e\u0301', 'ש', '❤️'])(
  'a name holds 40 of %s, and not 41',
  (character) => {
    expect(isAccountName(character.repeat(40))).toBe(true);
    expect(isAccountName(character.repeat(41))).toBe(false);
  },
);

test('a name must show something', () => {
  expect(['', '   ', '\u200B\u200F', null, 5].filter(isAccountName)).toEqual([]);
});

test('a symbol is short, and cannot be read as part of a number', () => {
  const good = ['$', 'CHF', 'Rs.', 'zł', 'S/', 'F CFA', 'د.إ', '🌰'];
  expect(good.filter(isCurrencySymbol)).toEqual(good);
  expect(['', ' ', '1', 'a٤', '-', '.', ',', '%', 'dollars'].filter(isCurrencySymbol)).toEqual([]);
});
