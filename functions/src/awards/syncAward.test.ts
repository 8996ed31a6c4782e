import { randomUUID } from 'node:crypto';

import { getSeasonPath, LIMITS } from '@varsity99/core';

import {
  deliverAwardEvent,
  deliverAwardEventsConcurrently,
  giveAwards,
  giveAwardsAt,
  listPosts,
  readOvrByDate,
  readStats,
  revokeAward,
  writeAwards,
} from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { deleteMemberEntry } from '../../../tests/support/deletionFixtures';
import {
  closeSeason,
  createTeamWithPlayer,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers, markRemoved } from '../../../tests/support/teamFixtures';
import { createEmptyLedger, createLedgerEntry, getLedgerReference } from '../stats/ledger';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

function listOctoberNoons(days) {
  return days.map((day) => `2026-10-${String(day).padStart(2, '0')}T17:00Z`);
}

async function readRatingAndOvr() {
  const stats = await readStats(backend, team, player);
  return [stats.categoryRatings.performance, stats.ovr];
}

async function listSeasonCollectionIds() {
  const season = backend.db.doc(`teams/${team.teamId}/seasons/${team.seasonId}`);
  return (await season.listCollections()).map((collection) => collection.id);
}

test('case 6: a tenth day that is given, revoked and given again earns one badge', async () => {
  const isoTimes = listOctoberNoons([5, 6, 7, 8, 9, 12, 13, 14, 15, 16]);
  const tenthAward = (await giveAwardsAt(backend, team, player, isoTimes)).at(-1);
  const badgeCodes = ['count_on_me'];
  expect(await readStats(backend, team, player)).toMatchObject({ currentStreak: 10, badgeCodes });

  await revokeAward(backend, tenthAward, Date.parse('2026-10-16T18:00Z'));
  expect(await readStats(backend, team, player)).toMatchObject({ currentStreak: 9, badgeCodes });

  await giveAwardsAt(backend, team, player, ['2026-10-16T19:00Z']);
  expect(await readStats(backend, team, player)).toMatchObject({ currentStreak: 10, badgeCodes });
  expect(await backend.listRecords(getSeasonPath(team, 'badgesEarned'))).toMatchObject([
    { badgeCode: 'count_on_me', earnedAt: tenthAward.createdAt },
  ]);
  const posts = await listPosts(backend, team);
  expect(posts.filter((post) => post.postType === 'badge')).toMatchObject([
    { badgeCode: 'count_on_me', createdAt: tenthAward.createdAt },
  ]);
});

test("case 7: revoking Wednesday's award splits the streak and corrects the snapshots", async () => {
  const awards = await giveAwardsAt(backend, team, player, listOctoberNoons([5, 6, 7, 8, 9]));

  await revokeAward(backend, awards[2], Date.parse('2026-10-09T18:00Z'));

  expect(await readStats(backend, team, player)).toMatchObject({ currentStreak: 2, bestStreak: 2 });
  expect(await readOvrByDate(backend, team, player)).toEqual({
    '2026-10-05': 2,
    '2026-10-06': 4,
    '2026-10-08': 6,
    '2026-10-09': 7,
  });
});

test('case 8: a revoke returns the ratings to their previous values', async () => {
  await giveAwards(backend, team, [player]);
  expect(await readRatingAndOvr()).toEqual([9, 2]);

  const [secondAward] = await giveAwards(backend, team, [player]);
  expect(await readRatingAndOvr()).toEqual([17, 4]);

  await revokeAward(backend, secondAward);
  expect(await readRatingAndOvr()).toEqual([9, 2]);
});

test('a snapshot holds the closing OVR of each team date on which OVR changed', async () => {
  await giveAwardsAt(backend, team, player, ['2026-10-05T17:00Z', '2026-10-06T04:59Z']);
  await giveAwardsAt(backend, team, player, ['2026-10-06T17:00Z'], { points: 1 });

  expect(await readOvrByDate(backend, team, player)).toEqual({ '2026-10-05': 4 });
});

test('duplicate events count an award once', async () => {
  const [award] = await writeAwards(backend, team, [player]);

  await deliverAwardEventsConcurrently(backend, [award, award]);
  await deliverAwardEvent(backend, award);

  expect(await readStats(backend, team, player)).toMatchObject({ awardCount: 1, ovr: 2 });
  expect(await listPosts(backend, team)).toHaveLength(1);
});

test('a create event that arrives after the revoke event counts nothing', async () => {
  const [award] = await writeAwards(backend, team, [player]);
  await revokeAward(backend, award);

  await deliverAwardEvent(backend, award);

  expect(await listSeasonCollectionIds()).toEqual(['awards']);
});

test('events in reverse order give the same stats and snapshots', async () => {
  const [teammate] = await addUnclaimedPlayers(backend, team, 1);
  const now = Date.parse('2026-10-07T18:00Z');
  const batches = await Promise.all(
    listOctoberNoons([5, 6, 7]).map((isoTime) =>
      writeAwards(backend, team, [player, teammate], { createdAt: Date.parse(isoTime) }),
    ),
  );

  for (const [award] of batches) await deliverAwardEvent(backend, award, now);
  for (const [, award] of batches.toReversed()) await deliverAwardEvent(backend, award, now);

  const expectedStats = await readStats(backend, team, player);
  expect(expectedStats.currentStreak).toBe(3);
  expect(await readStats(backend, team, teammate)).toEqual({
    ...expectedStats,
    membershipId: teammate.membershipId,
  });
  expect(await readOvrByDate(backend, team, teammate)).toEqual(
    await readOvrByDate(backend, team, player),
  );
});

test('20 concurrent events for one player give exact stats', async () => {
  const batches = await Promise.all(
    Array.from({ length: 20 }, () => writeAwards(backend, team, [player], { points: 5 })),
  );

  await deliverAwardEventsConcurrently(backend, batches.flat());

  expect(await readStats(backend, team, player)).toMatchObject({
    awardCount: 20,
    categoryPoints: { performance: 100 },
  });
  expect(await listPosts(backend, team)).toHaveLength(20);
});

test('an event for a deleted player writes nothing', async () => {
  const [award] = await writeAwards(backend, team, [player]);
  await deleteMemberEntry(backend, team, player);

  await deliverAwardEvent(backend, award);

  expect(await listSeasonCollectionIds()).toEqual(['awards']);
});

test.each([1, 6])(
  'events of a %i-player award for a deleted team write nothing',
  async (playerCount) => {
    const awards = await writeAwards(
      backend,
      team,
      await addUnclaimedPlayers(backend, team, playerCount),
    );
    await backend.db.doc(`teams/${team.teamId}`).delete();

    await deliverAwardEventsConcurrently(backend, awards);

    expect(await listSeasonCollectionIds()).toEqual(['awards']);
  },
);

test('an event for a removed player counts, since the player can be restored', async () => {
  const [award] = await writeAwards(backend, team, [player]);
  await markRemoved(backend, team, player);

  await deliverAwardEvent(backend, award);

  expect(await readRatingAndOvr()).toEqual([9, 2]);
});

test('a late event for a closed season uses the frozen settings and time', async () => {
  const [award] = await writeAwards(backend, team, [player], { createdAt: SEASON_START });
  await closeSeason(backend, team);
  await backend.db.doc(`teams/${team.teamId}`).update({ ratingScale: 10 });

  await deliverAwardEvent(backend, award, Date.parse('2026-10-20T17:00Z'));

  expect(await readStats(backend, team, player)).toMatchObject({
    ovr: 2,
    currentStreak: 1,
    dayPoints: 10,
  });
});

test('a ledger of 5,000 awards fits in a document', async () => {
  const entry = createLedgerEntry({
    category: 'performance',
    points: LIMITS.maxAwardPoints,
    createdAt: SEASON_START,
    batchSize: LIMITS.maxPlayerCount,
  });
  const entries = Array.from({ length: LIMITS.maxSeasonAwardCount - 1 }, () => [
    randomUUID(),
    entry,
  ]);
  const reference = getLedgerReference(backend.db, team, player.membershipId);
  await reference.set({
    ...createEmptyLedger(player.membershipId),
    awardsJson: JSON.stringify(Object.fromEntries(entries)),
  });

  await giveAwards(backend, team, [player]);

  expect((await readStats(backend, team, player)).awardCount).toBe(5000);
  expect(Buffer.byteLength(JSON.stringify((await reference.get()).data()))).toBeLessThan(2 ** 20);
});
