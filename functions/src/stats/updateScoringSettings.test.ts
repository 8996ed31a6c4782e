import { CATEGORIES, getSeasonPath } from '@varsity99/core';

import { handleUpdateScoringSettings } from './updateScoringSettings';
import {
  deliverAwardEventsConcurrently,
  giveAwards,
  giveAwardsAt,
  listPosts,
  readOvrByDate,
  readStats,
  writeAwards,
} from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import {
  closeSeason,
  createTeamWithPlayer,
  listLeaderboards,
  readPointsByLeaderboardId,
  readSeason,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers, markRemoved, readTeam } from '../../../tests/support/teamFixtures';
import { storeSeasonLeaderboards } from '../leaderboards/storeSeasonLeaderboards';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

afterEach(() => jest.restoreAllMocks());

function updateSettings(settings, { caller = team.head, now = SEASON_START } = {}) {
  return backend.bindCallable('updateScoringSettings', handleUpdateScoringSettings)(
    caller,
    { teamId: team.teamId, ...settings },
    now,
  );
}

test('a new ratingScale recomputes stats and snapshots, also for a removed player', async () => {
  await giveAwards(backend, team, [player], { createdAt: SEASON_START });
  await markRemoved(backend, team, player);

  await updateSettings({ ratingScale: 10 });

  expect((await readStats(backend, team, player)).categoryRatings.performance).toBe(50);
  expect(await readOvrByDate(backend, team, player)).toEqual({ '2026-10-05': 13 });
});

test('a badge earned through a lower ratingScale stays when the scale is raised', async () => {
  for (const category of CATEGORIES)
    await giveAwards(backend, team, Array(10).fill(player), { category });

  await updateSettings({ ratingScale: 10 });
  await updateSettings({ ratingScale: 100 });

  expect(await readStats(backend, team, player)).toMatchObject({
    ovr: 50,
    badgeCodes: ['gold_card'],
  });
  const posts = await listPosts(backend, team);
  expect(posts.filter((post) => post.postType === 'badge')).toHaveLength(1);
});

test('case 5: no-school dates join a streak across a holiday', async () => {
  const isoTimes = [13, 16, 17, 18, 19, 20, 23, 24, 25, 30].map((day) => `2026-11-${day}T18:00Z`);
  await giveAwardsAt(backend, team, player, isoTimes);
  expect(await readStats(backend, team, player)).toMatchObject({ currentStreak: 1, bestStreak: 9 });

  await updateSettings(
    { noSchoolDates: ['2026-11-26', '2026-11-27'] },
    { now: Date.parse('2026-11-30T19:00Z') },
  );

  expect(await readStats(backend, team, player)).toMatchObject({
    currentStreak: 10,
    badgeCodes: ['count_on_me'],
  });
});

test('an omitted setting keeps its value, and dates are stored sorted and unique', async () => {
  await updateSettings({ noSchoolDates: ['2026-11-27', '2026-11-26', '2026-11-27'] });
  await updateSettings({ ratingScale: 50 });

  expect(await readTeam(backend, team)).toMatchObject({
    ratingScale: 50,
    timeZone: 'America/Chicago',
    noSchoolDates: ['2026-11-26', '2026-11-27'],
  });
});

describe('a time zone change just after a rollover', () => {
  const now = Date.parse('2026-10-07T05:30Z');

  beforeEach(async () => {
    await giveAwardsAt(backend, team, player, ['2026-10-06T04:30Z', '2026-10-06T17:00Z']);
    await storeSeasonLeaderboards(backend.db, team, now);
  });

  test.each([
    ['America/New_York', '2026-10-08T04:00Z', { 'daily_2026-10-06': 20 }],
    ['America/Los_Angeles', '2026-10-07T07:00Z', { 'daily_2026-10-05': 10 }],
  ])(
    'to %s moves nextRolloverAt to %s and rebuilds the boards',
    async (timeZone, expectedIsoTime, expectedPoints) => {
      await updateSettings({ timeZone }, { now });

      expect((await readSeason(backend, team)).nextRolloverAt).toBe(Date.parse(expectedIsoTime));
      expect(await readPointsByLeaderboardId(backend, team, player)).toEqual(expectedPoints);
    },
  );
});

test('awards whose events overlap the change are all rated on the new scale', async () => {
  const players = await addUnclaimedPlayers(backend, team, 10);
  await giveAwards(backend, team, players.slice(0, 5));
  const awards = await writeAwards(backend, team, players);

  await Promise.all([
    updateSettings({ ratingScale: 10 }),
    deliverAwardEventsConcurrently(backend, awards),
  ]);

  const stats = await Promise.all(players.map((teammate) => readStats(backend, team, teammate)));
  expect(stats.map(({ categoryRatings }) => categoryRatings.performance)).toEqual([
    ...Array(5).fill(66),
    ...Array(5).fill(50),
  ]);
});

test('a repeated call completes an interrupted recompute', async () => {
  await giveAwards(backend, team, await addUnclaimedPlayers(backend, team, 20));
  jest.spyOn(backend.db, 'runTransaction').mockRejectedValueOnce(new Error('Connection reset'));
  await expect(updateSettings({ ratingScale: 10 })).rejects.toThrow('Connection reset');

  await updateSettings({ ratingScale: 10 });

  const stats = await backend.listRecords(getSeasonPath(team, 'playerSeasonStats'));
  expect(stats.map(({ ovr }) => ovr)).toEqual(Array(20).fill(13));
});

test('between seasons it changes the team and not the closed season', async () => {
  await giveAwards(backend, team, [player], { createdAt: SEASON_START });
  await closeSeason(backend, team, Date.parse('2026-10-06T17:00Z'));
  const readSeasonData = () =>
    Promise.all([
      readSeason(backend, team),
      readStats(backend, team, player),
      listLeaderboards(backend, team),
    ]);
  const expectedData = await readSeasonData();
  const settings = { ratingScale: 10, timeZone: 'Asia/Tokyo' };

  await updateSettings(settings);

  expect(await readTeam(backend, team)).toMatchObject(settings);
  expect(await readSeasonData()).toEqual(expectedData);
});

testRefusedCallers({
  backend,
  getTeam: () => team,
  allowedRoles: ['head'],
  callAs: (caller) => updateSettings({ ratingScale: 10 }, { caller }),
});

testInvalidInputs(updateSettings, [
  { ratingScale: 9 },
  { ratingScale: 1001 },
  { ratingScale: 50.5 },
  { timeZone: 'America/Nowhere' },
  { noSchoolDates: ['2026-02-30'] },
]);
