import { hasCompetitionFeatures, TIERS } from '@varsity99/core';
import { collectionGroup, getDocs, where } from 'firebase/firestore';

import { createRulesFixture, MEMBERS, MEMBERSHIP_IDS } from './rulesFixture';

const { adminDb, team, seedDocument, expectAllowedActors, expectNoClientWrites } =
  createRulesFixture();
const FIELDS = { membershipId: MEMBERSHIP_IDS.player, userId: 'player' };
const PLAYER_FILTER = where('membershipId', '==', MEMBERSHIP_IDS.player);

describe.each([
  ['seasons', MEMBERS, team.getPath, []],
  ['playerSeasonStats', MEMBERS, team.getSeasonPath, []],
  ['ovrSnapshots', MEMBERS, team.getSeasonPath, [PLAYER_FILTER]],
  ['badgesEarned', MEMBERS, team.getSeasonPath, [PLAYER_FILTER]],
  ['leaderboards', MEMBERS, team.getSeasonPath, []],
  ['awardLedgers', [], team.getSeasonPath, [PLAYER_FILTER]],
  ['accountLimits', [], (name) => name, []],
  ['unknownCollection', [], team.getPath, []],
])('%s, readable by %j', (collectionId, expectedActors, getCollectionPath, filters) => {
  function getDocumentPath() {
    return `${getCollectionPath(collectionId)}/player`;
  }

  afterEach(() => adminDb.doc(getDocumentPath()).delete());

  test('no one else gets a document', async () => {
    await seedDocument(getDocumentPath(), FIELDS);
    await expectAllowedActors(expectedActors, (client) => client.getDocument(getDocumentPath()));
  });

  test('no one else lists documents', () =>
    expectAllowedActors(expectedActors, (client) =>
      client.listDocuments(getCollectionPath(collectionId), ...filters),
    ));

  test('no one writes a document', () => expectNoClientWrites(getDocumentPath(), FIELDS));
});

function expectSeasonReaders(expectedActors, collectionId) {
  return expectAllowedActors(expectedActors, (client) =>
    client.listDocuments(team.getSeasonPath(collectionId)),
  );
}

test.each(TIERS)('leaderboards follow the features that core gives the %s tier', async (tier) => {
  await team.updateFields({ tier });
  await expectSeasonReaders(hasCompetitionFeatures(tier) ? MEMBERS : [], 'leaderboards');
});

test.each([{ tier: 'awards' }, { activeSeasonId: null }])(
  'members list the stats of a team with %j',
  async (fields) => {
    await team.updateFields(fields);
    await expectSeasonReaders(MEMBERS, 'playerSeasonStats');
  },
);

test('no one lists the stats of a deleted team', async () => {
  await adminDb.doc(team.path).delete();
  await expectSeasonReaders([], 'playerSeasonStats');
});

test.each(['awards', 'feedPosts', 'playerSeasonStats', 'deviceTokens'])(
  'no one lists the %s collection group',
  (collectionId) => expectAllowedActors([], ({ db }) => getDocs(collectionGroup(db, collectionId))),
);
