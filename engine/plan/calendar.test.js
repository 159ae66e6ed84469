import { calendarDifference, completedYears, isDay, localDayOf, localNoonOf } from './calendar';

afterEach(() => setTimeZone());

test.each([
  ['2027-01-06', '2045-06-01', 18, 4, 26],
  ['2027-01-06', '2048-03-01', 21, 1, 24],
  ['2027-01-06', '2027-01-06', 0, 0, 0],
  ['2027-01-01', '2028-01-01', 1, 0, 0],
  ['2027-01-31', '2027-02-01', 0, 0, 1],
  ['2027-01-31', '2027-03-01', 0, 1, 1],
  ['2028-02-29', '2049-04-01', 21, 1, 3],
  ['2027-12-31', '2028-01-01', 0, 0, 1],
])('from %s to %s is %d y %d m %d d', (from, to, years, months, days) => {
  expect(calendarDifference(from, to)).toEqual({ years, months, days });
});

test.each([
  ['1996-02-29', '2027-01-31', 30],
  ['1996-02-29', '2027-02-28', 30],
  ['1996-02-29', '2027-03-01', 31],
  ['1996-02-29', '2028-02-29', 32],
  ['1997-01-06', '2027-01-05', 29],
])('born %s, on %s, is %d', (birthDate, today, age) => {
  expect(completedYears(birthDate, today)).toBe(age);
});

test('only real days are days', () => {
  expect(['2028-02-29', '1970-01-31'].map(isDay)).toEqual([true, true]);
  const bad = [
    '1970-01-40',
    '2027-02-29',
    '2027-13-01',
    '2027-01-00',
    '0090-01-01',
    '1-1-1',
    5,
    null,
  ];
  expect(bad.filter(isDay)).toEqual([]);
});

test('a day picked at 00:30 in UTC+5:30 is the same day in UTC−8', () => {
  setTimeZone('Asia/Kolkata');
  const day = localDayOf(new Date('1989-12-31T19:00:00Z'));
  expect(day).toBe('1990-01-01');
  setTimeZone('America/Los_Angeles');
  expect(localNoonOf(day).toISOString()).toBe('1990-01-01T20:00:00.000Z');
});
