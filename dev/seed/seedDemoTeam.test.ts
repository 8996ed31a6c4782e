import {
  computeOvrByDate,
  computePlayerStats,
  getRootPath,
  getSeasonPath,
  getTeamDate,
  listActivePlayers,
  listQualifiedBadges,
} from '@varsity99/core';

import { seedDemoTeam } from './seedDemoTeam';
import { TEST_LOGINS } from './testLogins';
import { createBackend } from '../../tests/support/backend';

const backend = createBackend();
// Shortly after midnight in the system time zone, before the usual hours of awards.
const now = new Date(2026, 10, 3, 0, 20).getTime();
let seasonKey;
let team;
let awards;

function listSeasonRecords(collectionName) {
  return backend.listRecords(getSeasonPath(seasonKey, collectionName));
}

function listPlayerAwards(membershipId, instant = now) {
  return awards.filter(
    (award) => award.playerMembershipId === membershipId && award.createdAt <= instant,
  );
}

function recomputeStats(membershipId, instant = now) {
  return computePlayerStats({
    ...team,
    awards: listPlayerAwards(membershipId, instant),
    now: instant,
  });
}

beforeAll(async () => {
  seasonKey = await seedDemoTeam(backend, now);
  team = await backend.readRecord(getRootPath('teams'), seasonKey.teamId);
  awards = await listSeasonRecords('awards');
});

test('stats equal a recomputation from the awards', async () => {
  const statsRecords = await listSeasonRecords('playerSeasonStats');

  expect(statsRecords).toHaveLength(new Set(awards.map((award) => award.playerMembershipId)).size);
  for (const stats of statsRecords) expect(stats).toMatchObject(recomputeStats(stats.membershipId));
});

test('OVR snapshots equal a recomputation from the awards', async () => {
  const snapshots = await listSeasonRecords('ovrSnapshots');

  for (const { membershipId } of listActivePlayers(team)) {
    const entries = snapshots
      .filter((snapshot) => snapshot.membershipId === membershipId)
      .map(({ date, ovr }) => [date, ovr]);
    expect(Object.fromEntries(entries)).toEqual(
      computeOvrByDate(listPlayerAwards(membershipId), team),
    );
  }
});

test('the latest award is from today and not in the future', () => {
  const latestInstant = Math.max(...awards.map((award) => award.createdAt));

  expect(latestInstant).toBeLessThanOrEqual(now);
  expect(getTeamDate(latestInstant, team.timeZone)).toBe('2026-11-03');
});

test('each badge post is dated at the award that earned it', async () => {
  const posts = (await listSeasonRecords('feedPosts')).filter((post) => post.postType === 'badge');

  expect(posts.length).toBeGreaterThan(5);
  for (const { playerMembershipIds, badgeCode, createdAt } of posts) {
    const [membershipId] = playerMembershipIds;
    expect(listQualifiedBadges(recomputeStats(membershipId, createdAt))).toContain(badgeCode);
    expect(listQualifiedBadges(recomputeStats(membershipId, createdAt - 1))).not.toContain(
      badgeCode,
    );
  }
});

test('each award is in exactly one post', async () => {
  const posts = await listSeasonRecords('feedPosts');
  const postedIds = posts.flatMap((post) => post.recipients ?? []).map(({ awardId }) => awardId);

  expect(postedIds.sort()).toEqual(awards.map((award) => award.id).sort());
});

test('clap counts equal the stored reactions', async () => {
  const reactions = await listSeasonRecords('reactions');
  const posts = await listSeasonRecords('feedPosts');
  const countedIds = posts.flatMap((post) => Array(post.reactionCount).fill(post.id));

  expect(reactions.length).toBeGreaterThan(0);
  expect(countedIds.sort()).toEqual(reactions.map((reaction) => reaction.awardId).sort());
});

test.each(Object.keys(TEST_LOGINS))('the %s login opens the team in that role', async (role) => {
  const { uid } = await backend.auth.getUserByEmail(TEST_LOGINS[role].email);

  expect(await backend.readRecord(getRootPath('users'), uid)).toMatchObject({
    lastTeamId: team.id,
  });
  expect(team.membersById[team.membershipIdByUserId[uid]].role).toBe(role);
});

test('the demo player has both streak badges', async () => {
  const { uid } = await backend.auth.getUserByEmail(TEST_LOGINS.player.email);
  const statsPath = getSeasonPath(seasonKey, 'playerSeasonStats');

  expect(await backend.readRecord(statsPath, team.membershipIdByUserId[uid])).toMatchObject({
    currentStreak: 28,
    badgeCodes: ['count_on_me', 'alpha'],
  });
});
