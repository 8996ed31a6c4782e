import { randomUUID } from 'node:crypto';

import { limit, or, orderBy, where } from 'firebase/firestore';

import { createRulesFixture, MEMBERS, MEMBERSHIP_IDS, STAFF } from './rulesFixture';

const { clients, team, expectAllowedActors, expectNoClientWrites } = createRulesFixture();

const STAFF_AND_PLAYER = [...STAFF, 'player'];
const PUBLIC_FILTER = where('isPublic', '==', true);
const PLAYER_FILTER = where('playerMembershipIds', 'array-contains', MEMBERSHIP_IDS.player);
const HISTORY_FILTERS = [where('postType', '==', 'award'), PLAYER_FILTER];

function listPosts(client, filters) {
  return client.listDocuments(
    team.getSeasonPath('feedPosts'),
    ...filters,
    orderBy('createdAt', 'desc'),
    limit(20),
  );
}

function expectPostReaders(expectedActors, postId) {
  return expectAllowedActors(expectedActors, (client) =>
    client.getDocument(team.getSeasonPath('feedPosts', postId)),
  );
}

test.each([
  ['only staff list all posts', STAFF, []],
  ['only staff list private posts', STAFF, [where('isPublic', '==', false)]],
  [
    "only staff and that player list a player's feed",
    STAFF_AND_PLAYER,
    [or(PUBLIC_FILTER, PLAYER_FILTER)],
  ],
  ["only staff and that player list a player's full history", STAFF_AND_PLAYER, HISTORY_FILTERS],
  ["only members list a player's public history", MEMBERS, [...HISTORY_FILTERS, PUBLIC_FILTER]],
  [
    "only staff list two players' posts together",
    STAFF,
    [
      where('playerMembershipIds', 'array-contains-any', [
        MEMBERSHIP_IDS.player,
        MEMBERSHIP_IDS.teammate,
      ]),
    ],
  ],
])('%s', async (_, expectedActors, filters) => {
  await team.addPost({ isPublic: false });
  await expectAllowedActors(expectedActors, (client) => listPosts(client, filters));
});

test("a player's feed has public posts and their own private posts", async () => {
  const playerMembershipIds = [MEMBERSHIP_IDS.teammate];
  const publicPostId = await team.addPost({ playerMembershipIds, createdAt: new Date(1000) });
  const ownPostId = await team.addPost({ isPublic: false, createdAt: new Date(2000) });
  await team.addPost({ playerMembershipIds, isPublic: false });

  const snapshot = await listPosts(clients.player, [or(PUBLIC_FILTER, PLAYER_FILTER)]);
  expect(snapshot.docs.map((post) => post.id)).toEqual([ownPostId, publicPostId]);
});

test('only members get a public post', async () => {
  await expectPostReaders(MEMBERS, await team.addPost());
});

test('only staff and its player get a private post', async () => {
  await expectPostReaders(STAFF_AND_PLAYER, await team.addPost({ isPublic: false }));
});

test('only staff get a missing post', () => expectPostReaders(STAFF, randomUUID()));

test("members still get a closed season's post", async () => {
  await team.updateFields({ activeSeasonId: null });
  await expectPostReaders(MEMBERS, await team.addPost());
});

test('no one writes a post', () =>
  expectNoClientWrites(team.getSeasonPath('feedPosts', randomUUID()), {
    isPublic: true,
    reactionCount: 99,
  }));
