import { buildGroupLeaderboard } from './groupLeaderboard';
import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
} from '../../../tests/support/scoringFixtures';

const players = [
  ['a', '2026-10-07', 6],
  ['b', '2026-10-07', 3],
  ['c', '2026-10-06', 6],
  ['scoredLastWeek', '2026-10-01', 10],
].map(([membershipId, date, points]) => ({
  membershipId,
  stats: computeStatsAt(date, [createScoredAward(date, points)]),
}));

function rankGroups(membershipIdsByName) {
  const groups = Object.entries(membershipIdsByName).map(([name, membershipIds]) => ({
    id: name,
    name,
    membershipIds,
  }));
  return buildGroupLeaderboard({ groups, players, now: parseInstant('2026-10-08') });
}

test('ranks by points per player, counting players without points', () => {
  expect(rankGroups({ Large: ['a', 'b', 'c', 'scoredLastWeek'], Small: ['a', 'b'] })).toMatchObject(
    [
      { rank: 1, group: { name: 'Small' }, pointsPerPlayer: 4.5 },
      { rank: 2, group: { name: 'Large' }, pointsPerPlayer: 3.75 },
    ],
  );
});

test('ignores a member who is not on the roster', () => {
  expect(rankGroups({ Line: ['a', 'removed'] })).toMatchObject([
    { group: { membershipIds: ['a'] }, pointsPerPlayer: 6 },
  ]);
});

test('omits a group with no points this week', () => {
  expect(rankGroups({ Empty: [], Inactive: ['scoredLastWeek'] })).toEqual([]);
});

test('breaks a tie by the earlier award, then by name', () => {
  const rows = rankGroups({ B: ['a'], A: ['a'], Z: ['c'] });
  expect(rows.map(({ group }) => group.name)).toEqual(['Z', 'A', 'B']);
});
