import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getReactionId } from '@varsity99/core';
import { serverTimestamp, where } from 'firebase/firestore';

import {
  CLOSED_SEASON_CASES,
  createRulesFixture,
  MEMBERS,
  MEMBERSHIP_IDS,
  omitField,
  STAFF,
} from './rulesFixture';

const { adminDb, clients, team, expectAllowedActors } = createRulesFixture();

function getReactionPath(postId, actor = 'player') {
  return team.getSeasonPath('reactions', getReactionId(postId, MEMBERSHIP_IDS[actor]));
}

function createReaction(postId, actor = 'player') {
  return { awardId: postId, membershipId: MEMBERSHIP_IDS[actor], createdAt: serverTimestamp() };
}

function setReaction(postId, actor = 'player', overrides = {}) {
  return clients[actor].setDocument(getReactionPath(postId, actor), {
    ...createReaction(postId, actor),
    ...overrides,
  });
}

describe('setting a reaction', () => {
  test.each([
    ['only members react to a public post', MEMBERS, {}],
    ['only members react to a badge post', MEMBERS, { id: `${MEMBERSHIP_IDS.player}_count_on_me` }],
    [
      'only staff and its player react to a private post',
      [...STAFF, 'player'],
      { isPublic: false },
    ],
  ])('%s', async (_, expectedActors, postFields) => {
    const postId = await team.addPost(postFields);
    await expectAllowedActors(expectedActors, (_, actor) => setReaction(postId, actor));
  });

  test('no one reacts to a missing post', () =>
    expectAllowedActors([], (_, actor) => setReaction(randomUUID(), actor)));

  test("no one sets another member's reaction", async () => {
    const postId = await team.addPost();
    await expectAllowedActors(['player'], (client) =>
      client.setDocument(getReactionPath(postId), createReaction(postId)),
    );
  });

  test('denies a second reaction to one post under another id', async () => {
    await assertFails(
      setReaction(await team.addPost(), 'player', { awardId: await team.addPost() }),
    );
  });

  test.each([
    ['an unknown key', { count: 2 }],
    ['another membershipId', { membershipId: MEMBERSHIP_IDS.teammate }],
    ['a number as awardId', { awardId: 1 }],
    ['a client time as createdAt', { createdAt: new Date(0) }],
  ])('denies %s', async (_, fields) => {
    await assertFails(setReaction(await team.addPost(), 'player', fields));
  });

  test.each(Object.keys(createReaction(randomUUID())))(
    'denies a reaction without %s',
    async (fieldName) => {
      const postId = await team.addPost();
      await assertFails(
        clients.player.setDocument(
          getReactionPath(postId),
          omitField(createReaction(postId), fieldName),
        ),
      );
    },
  );

  test.each(CLOSED_SEASON_CASES)('a closed season denies it %s', async (_, activeSeasonId) => {
    await team.updateFields({ activeSeasonId });
    await assertFails(setReaction(await team.addPost()));
  });
});

describe("a player's reaction to a teammate's badge post", () => {
  // The reaction's id contains both membership ids, and only the last one is its owner's.
  const postId = `${MEMBERSHIP_IDS.teammate}_gold_card`;

  beforeEach(async () => {
    await setReaction(await team.addPost({ id: postId, postType: 'badge' }));
  });

  test('allows a repeated set', () => assertSucceeds(setReaction(postId)));

  describe.each([
    ['that reaction', postId],
    ['a missing reaction', `${MEMBERSHIP_IDS.teammate}_count_on_me`],
  ])('%s', (_, targetPostId) => {
    test('only its owner gets it', () =>
      expectAllowedActors(['player'], (client) =>
        client.getDocument(getReactionPath(targetPostId)),
      ));

    test('only its owner deletes it', () =>
      expectAllowedActors(['player'], (client) =>
        client.deleteDocument(getReactionPath(targetPostId)),
      ));
  });

  test.each(['getDocument', 'deleteDocument'])(
    '%s of an own reaction requires an active membership',
    (methodName) =>
      expectAllowedActors(MEMBERS, (client, actor) =>
        client[methodName](getReactionPath(postId, actor)),
      ),
  );

  test('only its owner lists it by membershipId', () =>
    expectAllowedActors(['player'], (client) =>
      client.listDocuments(
        team.getSeasonPath('reactions'),
        where('membershipId', '==', MEMBERSHIP_IDS.player),
      ),
    ));

  test('no one lists it by post', () =>
    expectAllowedActors([], (client) =>
      client.listDocuments(team.getSeasonPath('reactions'), where('awardId', '==', postId)),
    ));

  test('allows deleting it after the post is deleted', async () => {
    await adminDb.doc(team.getSeasonPath('feedPosts', postId)).delete();
    await assertSucceeds(clients.player.deleteDocument(getReactionPath(postId)));
  });

  test.each(CLOSED_SEASON_CASES)(
    'a closed season denies deleting it %s',
    async (_, activeSeasonId) => {
      await team.updateFields({ activeSeasonId });
      await assertFails(clients.player.deleteDocument(getReactionPath(postId)));
    },
  );
});
