import { randomUUID } from 'node:crypto';

import { collectionGroup, getDocs, query, where } from 'firebase/firestore';

import { COACHES, createRulesFixture, MEMBERSHIP_IDS, SIGNED_IN_ACTORS } from './rulesFixture';

const { team, seedDocument, expectAllowedActors, expectNoClientWrites } = createRulesFixture();

describe.each(['memberships', 'claimRequests'])('the %s collection group', (collectionId) => {
  function listGroup({ db }, ...constraints) {
    return getDocs(query(collectionGroup(db, collectionId), ...constraints));
  }

  test('every signed-in user lists their own documents', () =>
    expectAllowedActors(SIGNED_IN_ACTORS, (client, actor) =>
      listGroup(client, where('userId', '==', actor)),
    ));

  test("no one lists another user's documents", async () => {
    await seedDocument(team.getPath(collectionId, 'player'), { userId: 'player' });
    await expectAllowedActors(['player'], (client) =>
      listGroup(client, where('userId', '==', 'player')),
    );
  });

  test('no one lists documents whose userId is null', () =>
    expectAllowedActors([], (client) => listGroup(client, where('userId', '==', null))));

  test('no one lists without a userId filter', () =>
    expectAllowedActors([], (client) => listGroup(client)));
});

describe('memberships', () => {
  test.each(['player', 'removedPlayer'])('only %s gets their membership', async (userId) => {
    const path = team.getPath('memberships', MEMBERSHIP_IDS[userId]);
    await seedDocument(path, { userId });
    await expectAllowedActors([userId], (client) => client.getDocument(path));
  });

  test("no one gets an imported player's membership", async () => {
    const path = team.getPath('memberships', randomUUID());
    await seedDocument(path, { userId: null });
    await expectAllowedActors([], (client) => client.getDocument(path));
  });

  test("no one lists a team's memberships", () =>
    expectAllowedActors([], (client) => client.listDocuments(team.getPath('memberships'))));

  test('no one writes a membership', () =>
    expectNoClientWrites(team.getPath('memberships', MEMBERSHIP_IDS.player), {
      userId: 'player',
      role: 'head',
    }));
});

describe('claimRequests', () => {
  test('only its user and coaches get a request', () =>
    expectAllowedActors([...COACHES, 'claimant'], (client) =>
      client.getDocument(team.getPath('claimRequests', 'claimant')),
    ));

  test('only its user and coaches get a missing request', () =>
    expectAllowedActors([...COACHES, 'player'], (client) =>
      client.getDocument(team.getPath('claimRequests', 'player')),
    ));

  test("only coaches list a team's pending requests", () =>
    expectAllowedActors(COACHES, (client) =>
      client.listDocuments(team.getPath('claimRequests'), where('status', '==', 'pending')),
    ));

  test('no one writes a request', () =>
    expectNoClientWrites(team.getPath('claimRequests', 'removedPlayer'), {
      userId: 'removedPlayer',
      status: 'pending',
    }));
});
