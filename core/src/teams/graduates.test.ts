import { listGraduateCandidates } from './graduates';

test.each([
  ['2026-12-01', [2026, 2027]],
  ['2027-08-10', [2026, 2027]],
  ['2028-08-10', [2026, 2027, 2028]],
])('after fall 2026, a season from %s offers the classes %j', (nextStartDate, expected) => {
  const players = [2026, 2027, 2028, 2029, null].map((gradYear) => ({ gradYear }));
  const candidates = listGraduateCandidates(players, '2026-08-10', nextStartDate);
  expect(candidates.map(({ gradYear }) => gradYear)).toEqual(expected);
});
