import { birthDateLimit, coastAgeLimit, defaultAssumptions } from './limits';

test.each([
  ['2027-01-06', '1936-01-07', '2011-01-06'],
  ['2028-02-29', '1937-03-01', '2012-02-29'],
  ['2027-02-28', '1936-02-29', '2011-02-28'],
])('on %s, birth dates run from %s to %s', (today, min, max) => {
  expect(birthDateLimit(today)).toEqual({ min, max });
});

test.each([
  ['1997-01-06', 31, 65],
  ['1962-01-07', 65, 65],
  ['1962-01-06', 66, 66],
  ['1957-01-01', 71, 71],
  ['1936-06-30', 90, 90],
])('born %s, the coast age starts at %d and defaults to %d', (birthDate, min, coastAge) => {
  expect(coastAgeLimit(birthDate, '2027-01-06')).toEqual({ min, max: 90 });
  expect(defaultAssumptions(birthDate, '2027-01-06').coastAge).toBe(coastAge);
});
