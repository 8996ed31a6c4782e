import { getSeasonPath } from '@varsity99/core';
import * as logger from 'firebase-functions/logger';

import { storeFinalLeaderboards } from './storeFinalLeaderboards';
import { storeSeasonLeaderboards } from './storeSeasonLeaderboards';
import { giveAwards, giveAwardsAt } from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { deleteMemberEntry } from '../../../tests/support/deletionFixtures';
import {
  createTeamWithPlayer,
  listLeaderboards,
  readPointsByLeaderboardId,
  readSeason,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { countServerOperations } from '../../../tests/support/serverOperations';
import { addUnclaimedPlayers, markRemoved } from '../../../tests/support/teamFixtures';
import { getLedgerReference } from '../stats/ledger';

jest.mock('firebase-functions/logger');

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

function runSchedule(isoTime) {
  return storeFinalLeaderboards(backend.db, Date.parse(isoTime));
}

test("a board holds each scorer's points and last award time", async () => {
  await addUnclaimedPlayers(backend, team, 1);
  await giveAwardsAt(backend, team, player, [
    '2026-10-05T17:00Z',
    '2026-10-05T20:00Z',
    '2026-10-06T05:00Z',
  ]);

  await runSchedule('2026-10-06T05:10Z');

  expect(await listLeaderboards(backend, team)).toEqual([
    {
      id: 'daily_2026-10-05',
      leaderboardType: 'daily',
      startDate: '2026-10-05',
      startsAt: Date.parse('2026-10-05T05:00Z'),
      endsAt: Date.parse('2026-10-06T05:00Z'),
      expiresAt: Date.parse('2026-10-07T05:00Z'),
      scoresByMembershipId: {
        [player.membershipId]: { value: 20, reachedAt: Date.parse('2026-10-05T20:00Z') },
      },
    },
  ]);
});

test.each([
  ['America/New_York', '2026-10-06T04:00Z', 'daily_2026-10-05'],
  ['Pacific/Honolulu', '2026-10-06T10:00Z', 'daily_2026-10-05'],
  ['Asia/Kathmandu', '2026-10-05T18:15Z', 'daily_2026-10-05'],
  ['Pacific/Auckland', '2026-10-06T11:00Z', 'daily_2026-10-06'],
])('a day in %s ends at %s', async (timeZone, midnight, expectedId) => {
  ({ team, player } = await createTeamWithPlayer(backend, { timeZone }));
  await giveAwards(backend, team, [player], { createdAt: SEASON_START });

  await storeFinalLeaderboards(backend.db, Date.parse(midnight) - 1);
  expect(await listLeaderboards(backend, team)).toEqual([]);

  await runSchedule(midnight);
  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({ [expectedId]: 10 });
});

test('case 2: the Sunday on which daylight time ends has 25 hours', async () => {
  ({ team, player } = await createTeamWithPlayer(backend, { timeZone: 'America/New_York' }));
  await giveAwardsAt(backend, team, player, [
    '2026-11-01T04:00Z',
    '2026-11-02T04:30Z',
    '2026-11-02T05:00Z',
  ]);

  await runSchedule('2026-11-03T05:00Z');

  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({
    'daily_2026-11-01': 20,
    'daily_2026-11-02': 10,
    'weekly_2026-10-26': 20,
  });
});

test('concurrent and repeated runs write a board once', async () => {
  await giveAwards(backend, team, [player], { createdAt: SEASON_START });
  const leaderboards = backend.db.collection(getSeasonPath(team, 'leaderboards').path);
  const listUpdateTimes = async () =>
    (await leaderboards.get()).docs.map(({ updateTime }) => updateTime);
  await Promise.all([runSchedule('2026-10-06T05:00Z'), runSchedule('2026-10-06T05:00Z')]);
  const expectedTimes = await listUpdateTimes();

  await runSchedule('2026-10-06T05:15Z');

  expect(expectedTimes).toHaveLength(1);
  expect(await listUpdateTimes()).toEqual(expectedTimes);
});

test('one run backfills three missed days and the week that ended among them', async () => {
  await runSchedule('2026-10-10T05:00Z');
  await giveAwardsAt(backend, team, player, [
    '2026-10-10T17:00Z',
    '2026-10-11T17:00Z',
    '2026-10-12T17:00Z',
  ]);

  await runSchedule('2026-10-13T17:00Z');

  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({
    'daily_2026-10-10': 10,
    'daily_2026-10-11': 10,
    'daily_2026-10-12': 10,
    'weekly_2026-10-05': 20,
  });
  expect((await listLeaderboards(backend, team)).at(-1).expiresAt).toBe(
    Date.parse('2026-10-19T05:00Z'),
  );
  expect((await readSeason(backend, team)).nextRolloverAt).toBe(Date.parse('2026-10-14T05:00Z'));
});

test('one run backfills more days than a commit holds, and stores no empty board', async () => {
  await giveAwardsAt(backend, team, player, ['2027-03-01T18:00Z']);

  await runSchedule('2027-03-02T18:00Z');

  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({
    'daily_2027-03-01': 10,
  });
});

test('a removed player keeps a row, and a deleted player gets none', async () => {
  const [deletedPlayer] = await addUnclaimedPlayers(backend, team, 1);
  await giveAwards(backend, team, [player, deletedPlayer], { createdAt: SEASON_START });
  await markRemoved(backend, team, player);
  await deleteMemberEntry(backend, team, deletedPlayer);

  await runSchedule('2026-10-06T05:00Z');

  const [leaderboard] = await listLeaderboards(backend, team);
  expect(Object.keys(leaderboard.scoresByMembershipId)).toEqual([player.membershipId]);
});

test('a deleted team gets no board', async () => {
  await giveAwards(backend, team, [player], { createdAt: SEASON_START });
  await backend.db.doc(`teams/${team.teamId}`).delete();

  await runSchedule('2026-10-06T05:00Z');

  expect(await listLeaderboards(backend, team)).toEqual([]);
});

test('a failing team is logged, stops none of 12 others, and is retried by the next run', async () => {
  const otherFixtures = await Promise.all(
    Array.from({ length: 12 }, () => createTeamWithPlayer(backend)),
  );
  for (const fixture of [{ team, player }, ...otherFixtures]) {
    await giveAwards(backend, fixture.team, [fixture.player], { createdAt: SEASON_START });
  }
  const ledgerSnapshot = await getLedgerReference(backend.db, team, player.membershipId).get();
  await ledgerSnapshot.ref.update({ awardsJson: 'invalid JSON' });

  await runSchedule('2026-10-06T05:00Z');

  for (const fixture of otherFixtures)
    expect(await listLeaderboards(backend, fixture.team)).toHaveLength(1);
  expect(await listLeaderboards(backend, team)).toEqual([]);
  expect(logger.error.mock.calls).toEqual([
    [expect.any(String), expect.any(SyntaxError), { teamId: team.teamId, seasonId: team.seasonId }],
  ]);

  await ledgerSnapshot.ref.set(ledgerSnapshot.data());
  await runSchedule('2026-10-06T05:15Z');
  expect(await listLeaderboards(backend, team)).toHaveLength(1);
});

test('a week without awards reads no ledger', async () => {
  const players = await addUnclaimedPlayers(backend, team, 5);
  await giveAwards(backend, team, players, { createdAt: Date.parse('2026-10-05T17:00Z') });
  await storeSeasonLeaderboards(backend.db, team, Date.parse('2026-10-12T05:10Z'));

  const { readCount } = await countServerOperations(() =>
    storeSeasonLeaderboards(backend.db, team, Date.parse('2026-10-13T05:10Z')),
  );

  // The team, the season and the query for an award.
  expect(readCount).toBe(3);
});
