import { getSchoolEndYear } from './schoolYear';

test.each([
  ['2026-12-31T23:59', 2027],
  ['2027-06-30T23:59', 2027],
  ['2027-07-01T00:00', 2028],
])('the school year of %s ends in %i', (localTime, expectedYear) => {
  expect(getSchoolEndYear(new Date(localTime))).toBe(expectedYear);
});
