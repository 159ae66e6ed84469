import { nameProblem, symbolProblem } from './text';

test.each(['a', '💰', '👩‍👩‍👧‍👦', '🏳️‍🌈', '🇳🇱', '👍🏽', 'e\u0301', 'ש', '❤️', 'a\u200D'])(
  'a name holds 40 of %s, and not 41',
  (character) => {
    expect(nameProblem(character.repeat(40))).toBeNull();
    expect(nameProblem(character.repeat(41))).toEqual({ kind: 'long' });
  },
);

test.each(['\u200Db', '\u200D💰', '\u0301'])('5,000 of %j on one letter are too long', (tail) => {
  expect(nameProblem(`a${tail.repeat(5000)}`)).toEqual({ kind: 'long' });
});

test.each([
  '',
  '   ',
  '\u200B\u200F',
  '\u3164',
  '\u2800',
  '\u00AD',
  '\uFE0F',
  '\u0007',
  '\u{E0041}',
])('the name %j shows nothing', (name) => expect(nameProblem(name)).toEqual({ kind: 'blank' }));

test('a symbol is short, and cannot be read as part of a number', () => {
  const good = ['$', 'CHF', 'Rs.', 'zł', 'S/', 'F CFA', 'د.إ', '🌰'];
  expect(good.filter(symbolProblem)).toEqual([]);
  expect(['1', 'a٤', 'Rs-', '.', ',', '%'].map((text) => symbolProblem(text).part)).toEqual([
    ...'1٤-.,%',
  ]);
  expect([' ', 'dollars'].map(symbolProblem)).toEqual([{ kind: 'blank' }, { kind: 'long' }]);
});
