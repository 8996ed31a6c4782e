import { buildLeaderboard } from './leaderboards';
import { ZERO_STATS } from './playerStats';
import {
  computeStatsAt,
  createScoredAward,
  parseInstant,
} from '../../../tests/support/scoringFixtures';
import { listActivePlayers } from '../teams/members';

const SUNDAY = '2027-01-03';

function createPlayer(displayName, awards) {
  return { membershipId: displayName, displayName, stats: computeStatsAt(SUNDAY, awards) };
}

function createSundayAward(localTime, points) {
  return createScoredAward(`${SUNDAY}T${localTime}-06:00`, points);
}

function formatRows(leaderboardType, players, time = SUNDAY) {
  const rows = buildLeaderboard({ leaderboardType, players, now: parseInstant(time) });
  return rows.map(({ rank, membershipId, value }) => `${rank}. ${membershipId} ${value}`);
}

test.each([
  ['09:10', ['1. Z 5', '2. A 5']],
  ['09:00', ['1. A 5', '2. Z 5']],
])('case 9: Z gets 5 points at 09:00 and A at %s', (localTime, expected) => {
  const players = [
    createPlayer('Z', [createSundayAward('09:00', 5)]),
    createPlayer('A', [createSundayAward(localTime, 5)]),
  ];

  expect(formatRows('daily', players)).toEqual(expected);
});

test('case 10: an award that leaves a rating unchanged keeps its tie-break time', () => {
  const firstAward = createSundayAward('08:00', 10);
  const players = [
    createPlayer('A', [firstAward, createSundayAward('09:10', 2)]),
    createPlayer('Z', [firstAward, createSundayAward('09:00', 2), createSundayAward('09:20', 1)]),
  ];

  expect(formatRows('performance', players)).toEqual(['1. Z 11', '2. A 11']);
  expect(formatRows('season', players)).toEqual(['1. Z 3', '2. A 3']);
});

test('case 11: the last of twelve players ranks 11 once the leader is removed', () => {
  const entries = [...'ABCDEFGHIJKL'].map((name) => {
    const player = createPlayer(name, [createSundayAward('09:00', 5)]);
    return [name, { ...player, role: 'player', status: name === 'A' ? 'removed' : 'active' }];
  });
  const players = listActivePlayers({ membersById: Object.fromEntries(entries) });

  expect(formatRows('daily', players).at(-1)).toBe('11. L 5');
});

test('case 12: a week spans New Year, and its board empties on Monday without a recompute', () => {
  const players = [
    createPlayer('A', [createScoredAward('2026-12-28', 4), createScoredAward(SUNDAY, 3)]),
  ];

  expect(formatRows('weekly', players)).toEqual(['1. A 7']);
  expect(formatRows('weekly', players, '2027-01-04T00:00-06:00')).toEqual([]);
});

test.each(['daily', 'weekly', 'season', 'mostImproved', 'citizen'])(
  'the %s board omits a player without points',
  (leaderboardType) => {
    expect(formatRows(leaderboardType, [{ ...createPlayer('A', []), stats: ZERO_STATS }])).toEqual(
      [],
    );
  },
);

test('Most Improved ranks by the OVR gained this week', () => {
  const players = [
    createPlayer('A', [createScoredAward('2026-12-21', 10), createScoredAward(SUNDAY, 2)]),
    createPlayer('Z', [createScoredAward(SUNDAY, 8)]),
  ];

  expect(formatRows('mostImproved', players)).toEqual(['1. Z 2', '2. A 1']);
});
