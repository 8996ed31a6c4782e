import { randomUUID } from 'node:crypto';

import { getSeasonPath } from '@varsity99/core';

import {
  deliverAwardEvent,
  deliverAwardEventsConcurrently,
  giveAwards,
  listPosts,
  revokeAward,
  revokeAwardsConcurrently,
  writeAwards,
  writeRevocation,
} from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { deleteMemberEntry } from '../../../tests/support/deletionFixtures';
import { createTeamWithPlayer } from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers } from '../../../tests/support/teamFixtures';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

async function writeTeamAward(playerCount, overrides = {}) {
  return writeAwards(
    backend,
    team,
    await addUnclaimedPlayers(backend, team, playerCount),
    overrides,
  );
}

async function giveTeamAward(playerCount, overrides = {}) {
  const awards = await writeTeamAward(playerCount, overrides);
  await deliverAwardEventsConcurrently(backend, awards);
  return awards;
}

async function expectSinglePost(expectedAwards) {
  const posts = await listPosts(backend, team);
  expect(posts.map((post) => post.id)).toEqual([expectedAwards[0].batchId]);
  expect(posts[0].recipients.map(({ awardId }) => awardId).sort()).toEqual(
    expectedAwards.map(({ id }) => id).sort(),
  );
  expect(posts[0].playerMembershipIds.sort()).toEqual(
    expectedAwards.map((award) => award.playerMembershipId).sort(),
  );
}

test("an award's post has its id and content, and a revoke deletes it", async () => {
  const content = { category: 'citizen', points: 3, note: 'Led warm-ups', isPublic: true };
  const [award] = await giveAwards(backend, team, [player], content);
  expect(await listPosts(backend, team)).toMatchObject([
    { id: award.id, ...content, playerMembershipIds: [player.membershipId] },
  ]);

  await revokeAward(backend, award);
  expect(await listPosts(backend, team)).toEqual([]);
});

test('an award to five players is five posts', async () => {
  await giveTeamAward(5);

  expect(await listPosts(backend, team)).toHaveLength(5);
});

test('an award to 150 players is one post, and counts for each of them', async () => {
  const awards = await giveTeamAward(150);

  await expectSinglePost(awards);
  const stats = await backend.listRecords(getSeasonPath(team, 'playerSeasonStats'));
  expect(stats.map(({ ovr }) => ovr)).toEqual(Array(150).fill(2));
});

test('concurrent revokes of a whole batch delete its post', async () => {
  const awards = await giveTeamAward(40);

  await revokeAwardsConcurrently(backend, awards);

  expect(await listPosts(backend, team)).toEqual([]);
});

test('an undo that overlaps the create events leaves no post', async () => {
  const awards = await writeTeamAward(12);

  await Promise.all([
    deliverAwardEventsConcurrently(backend, awards),
    revokeAwardsConcurrently(backend, awards),
  ]);

  expect(await listPosts(backend, team)).toEqual([]);
});

test.each([0, 3])(
  'revoking the award at index %i of a batch keeps the others and the claps',
  async (index) => {
    const awards = await giveTeamAward(6);
    await backend.db
      .collection(getSeasonPath(team, 'feedPosts').path)
      .doc(awards[0].id)
      .update({ reactionCount: 4 });

    await revokeAward(backend, awards[index]);
    await deliverAwardEvent(backend, awards[0]);

    await expectSinglePost(awards.toSpliced(index, 1));
    expect(await listPosts(backend, team)).toMatchObject([{ reactionCount: 4 }]);
  },
);

test("a batch's post omits awards revoked and players deleted before its first event", async () => {
  const awards = await writeTeamAward(6);
  await writeRevocation(backend, awards[0]);
  await deleteMemberEntry(backend, team, { membershipId: awards[1].playerMembershipId });

  await deliverAwardEventsConcurrently(backend, awards);

  await expectSinglePost(awards.slice(2));
});

test('a private batch is one private post per player', async () => {
  const awards = await giveTeamAward(6, { isPublic: false });

  const posts = await listPosts(backend, team);
  expect(posts).toHaveLength(6);
  for (const { id, playerMembershipId } of awards) {
    expect(posts).toContainEqual(
      expect.objectContaining({ id, isPublic: false, playerMembershipIds: [playerMembershipId] }),
    );
  }
});

describe("another giver's batch post", () => {
  let batchId;
  let expectedPosts;
  let giverMembershipId;

  beforeEach(async () => {
    [{ batchId }] = await giveAwards(backend, team, [
      ...(await addUnclaimedPlayers(backend, team, 5)),
      player,
    ]);
    expectedPosts = await listPosts(backend, team);
    giverMembershipId = randomUUID();
  });

  async function expectPostsUnchangedByAward(overrides) {
    const [award] = await giveAwards(backend, team, [player], {
      giverMembershipId,
      batchId,
      ...overrides,
    });
    expect(await listPosts(backend, team)).toEqual(expectedPosts);
    await revokeAward(backend, award);
    expect(await listPosts(backend, team)).toEqual(expectedPosts);
  }

  test('is unchanged by an award that names its batchId', async () => {
    await expectPostsUnchangedByAward({ batchSize: 6 });
  });

  test.each([1, 6])(
    "is unchanged by an award with batchSize %i that reuses its deleted first award's id",
    async (batchSize) => {
      await backend.db.collection(getSeasonPath(team, 'awards').path).doc(batchId).delete();

      await expectPostsUnchangedByAward({ id: batchId, batchSize });
    },
  );
});
