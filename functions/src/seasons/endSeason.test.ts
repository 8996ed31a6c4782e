import { randomUUID } from 'node:crypto';

import { giveAwardsAt, readStats } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testRefusedCallers } from '../../../tests/support/callableTests';
import {
  closeSeason,
  createTeamWithPlayer,
  readPointsByLeaderboardId,
  readSeason,
} from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers, markRemoved, readTeam } from '../../../tests/support/teamFixtures';
import { storeFinalLeaderboards } from '../leaderboards/storeFinalLeaderboards';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

test('freezes the time, team date, scoring settings and roster', async () => {
  const [removedPlayer] = await addUnclaimedPlayers(backend, team, 1);
  await markRemoved(backend, team, removedPlayer);
  const endedAt = Date.parse('2026-10-10T02:30Z');

  await closeSeason(backend, team, endedAt);

  expect(await readSeason(backend, team)).toMatchObject({
    status: 'closed',
    endedAt,
    endDate: '2026-10-09',
    nextRolloverAt: null,
    scoringSettings: { ratingScale: 100, timeZone: 'America/Chicago', noSchoolDates: [] },
    rosterMembershipIds: [player.membershipId],
  });
  expect((await readTeam(backend, team)).activeSeasonId).toBeNull();
});

test('stores the boards of finished periods, and no later run adds one', async () => {
  await giveAwardsAt(backend, team, player, ['2026-10-11T17:00Z', '2026-10-12T05:01Z']);

  await closeSeason(backend, team, Date.parse('2026-10-12T05:05Z'));
  await storeFinalLeaderboards(backend.db, Date.parse('2026-10-20T17:00Z'));

  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({
    'daily_2026-10-11': 10,
    'weekly_2026-10-05': 10,
  });
});

test('completes an interrupted recompute, so that the stats match the frozen settings', async () => {
  await giveAwardsAt(backend, team, player, ['2026-10-05T17:00Z']);
  await backend.db.doc(`teams/${team.teamId}`).update({ ratingScale: 10 });

  await closeSeason(backend, team);

  expect((await readStats(backend, team, player)).categoryRatings.performance).toBe(50);
});

test('a repeated call changes neither the closed season nor the next one', async () => {
  await closeSeason(backend, team);
  const expectedSeason = await readSeason(backend, team);
  const activeSeasonId = randomUUID();
  await backend.db.doc(`teams/${team.teamId}`).update({ activeSeasonId });

  await closeSeason(backend, team, Date.parse('2026-10-20T17:00Z'));

  expect(await readSeason(backend, team)).toEqual(expectedSeason);
  expect(await readTeam(backend, team)).toMatchObject({ activeSeasonId });
});

testRefusedCallers({
  backend,
  getTeam: () => team,
  allowedRoles: ['head'],
  callAs: (caller) => closeSeason(backend, { ...team, head: caller }),
});

test.each([
  ['a malformed seasonId', { seasonId: 'fall' }, 'invalidInput'],
  ['an unknown season', { seasonId: randomUUID() }, 'invalidInput'],
  ['an unknown team', { teamId: randomUUID() }, 'teamNotFound'],
])('refuses %s', async (_, overrides, errorCode) => {
  await expectRefusal(closeSeason(backend, { ...team, ...overrides }), errorCode);
});
