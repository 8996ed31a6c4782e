import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CATEGORIES, LIMITS, listAwardableCategories } from '@varsity99/core';
import { doc, orderBy, runTransaction, serverTimestamp, where } from 'firebase/firestore';

import {
  CLOSED_SEASON_CASES,
  createRulesFixture,
  MEMBERSHIP_IDS,
  omitField,
  STAFF,
} from './rulesFixture';
import { createAwardRecords } from '../support/awardFixtures';

const { clients, team, expectAllowedActors } = createRulesFixture();
const PLAYER_IDS = [MEMBERSHIP_IDS.player, MEMBERSHIP_IDS.teammate];

function getAwardPath(award) {
  return team.getSeasonPath('awards', award.id);
}

function createBatch(membershipIds, overrides = {}) {
  return createAwardRecords(
    { ...team, head: { membershipId: MEMBERSHIP_IDS.head } },
    membershipIds.map((membershipId) => ({ membershipId })),
    { createdAt: serverTimestamp(), ...overrides },
  );
}

function createAward(overrides = {}) {
  return createBatch([MEMBERSHIP_IDS.player], overrides)[0];
}

function commitAwards(awards, { db } = clients.head) {
  return runTransaction(db, async (transaction) => {
    await transaction.get(doc(db, getAwardPath(awards[0])));
    for (const award of awards) transaction.set(doc(db, getAwardPath(award)), award);
  });
}

/** Writes without reading first, so that only the create rule can deny it. */
async function giveAward(giver, overrides = {}) {
  const award = createAward({ giverMembershipId: MEMBERSHIP_IDS[giver] });
  await clients[giver].setDocument(getAwardPath(award), { ...award, ...overrides });
  return getAwardPath(award);
}

function revokeAward(client, path, overrides = {}) {
  return client.updateDocument(path, { revokedAt: serverTimestamp(), ...overrides });
}

function listAwards(client, ...filters) {
  return client.listDocuments(team.getSeasonPath('awards'), ...filters, orderBy('createdAt'));
}

describe('creating an award', () => {
  test.each(CATEGORIES)('only the roles that core permits award %s', (category) =>
    expectAllowedActors(
      STAFF.filter((role) => listAwardableCategories(role).includes(category)),
      (_, actor) => giveAward(actor, { category }),
    ),
  );

  test.each([
    ['the minimum points', { points: LIMITS.minAwardPoints }],
    ['the maximum points', { points: LIMITS.maxAwardPoints }],
    ['a note of the maximum length', { note: 'é'.repeat(LIMITS.maxNoteLength) }],
    ['a note with a line break and an emoji', { note: 'Great game\n🏈' }],
  ])('allows %s', (_, fields) => assertSucceeds(giveAward('head', fields)));

  test.each([
    ['an unknown key', { bonus: 1 }],
    ['an id that differs from the path', { id: randomUUID() }],
    ['a teamId that differs from the path', { teamId: randomUUID() }],
    ['a seasonId that differs from the path', { seasonId: randomUUID() }],
    ['another giver', { giverMembershipId: MEMBERSHIP_IDS.assistant }],
    ['a staff member as recipient', { playerMembershipId: MEMBERSHIP_IDS.teacher }],
    ['a removed player as recipient', { playerMembershipId: MEMBERSHIP_IDS.removedPlayer }],
    ['an unknown recipient', { playerMembershipId: randomUUID() }],
    ['a list of recipients', { playerMembershipId: PLAYER_IDS }],
    ['an unknown category', { category: 'programs' }],
    ['too few points', { points: LIMITS.minAwardPoints - 1 }],
    ['too many points', { points: LIMITS.maxAwardPoints + 1 }],
    ['fractional points', { points: 2.5 }],
    ['a string as points', { points: '2' }],
    ['an empty note', { note: '' }],
    ['a long note', { note: 'a'.repeat(LIMITS.maxNoteLength + 1) }],
    ['a list as note', { note: ['a'] }],
    ['a string as isPublic', { isPublic: 'true' }],
    ['a null batchId', { batchId: null }],
    ['a batchSize of 0', { batchSize: 0 }],
    ['a batchSize above the roster limit', { batchSize: LIMITS.maxPlayerCount + 1 }],
    ['a fractional batchSize', { batchSize: 1.5 }],
    ['a client time as createdAt', { createdAt: new Date(0) }],
    ['a revokedAt', { revokedAt: serverTimestamp() }],
  ])('denies %s', (_, fields) => assertFails(giveAward('head', fields)));

  test('denies an id that is not a UUID', () =>
    assertFails(commitAwards([createAward({ id: 'first', batchId: 'first' })])));

  test.each(Object.keys(createAward()))('denies an award without %s', (fieldName) => {
    const award = createAward();
    return assertFails(clients.head.setDocument(getAwardPath(award), omitField(award, fieldName)));
  });

  test.each(CLOSED_SEASON_CASES)('a closed season denies it %s', async (_, activeSeasonId) => {
    await team.updateFields({ activeSeasonId });
    await assertFails(giveAward('head'));
  });
});

describe('a batch of awards', () => {
  async function awardFullRoster() {
    const awards = createBatch(await team.addPlayers(LIMITS.maxPlayerCount), {
      note: 'Great game',
    });
    await commitAwards(awards);
    return awards;
  }

  test('one commit awards a full roster', async () => {
    await awardFullRoster();
    expect((await listAwards(clients.head)).size).toBe(LIMITS.maxPlayerCount);
  });

  test("one transaction revokes a full roster's awards", async () => {
    const { db } = clients.head;
    const references = (await awardFullRoster()).map((award) => doc(db, getAwardPath(award)));
    await runTransaction(db, async (transaction) => {
      await Promise.all(references.map((reference) => transaction.get(reference)));
      for (const reference of references)
        transaction.update(reference, { revokedAt: serverTimestamp() });
    });
    expect((await listAwards(clients.head, where('revokedAt', '==', null))).size).toBe(0);
  });

  test.each([
    { category: 'citizen' },
    { points: 1 },
    { note: 'Different' },
    { isPublic: false },
    { batchSize: 3 },
  ])('denies an award that differs from the first by %j', (fields) => {
    const [firstAward, secondAward] = createBatch(PLAYER_IDS);
    return assertFails(commitAwards([firstAward, { ...secondAward, ...fields }]));
  });

  test('denies a second award when batchSize is 1', () =>
    assertFails(commitAwards(createBatch(PLAYER_IDS, { batchSize: 1 }))));

  test('denies a batch without its first award', () =>
    assertFails(commitAwards(createBatch(PLAYER_IDS).slice(1))));

  test('denies a batchId that refers to an award other than the first', async () => {
    const [firstAward, secondAward, thirdAward] = createBatch(await team.addPlayers(3));
    await assertFails(
      commitAwards([firstAward, secondAward, { ...thirdAward, batchId: secondAward.id }]),
    );
  });

  test('no one adds an award to a committed batch', async () => {
    const [firstAward, secondAward] = createBatch(PLAYER_IDS, { category: 'classroom' });
    await commitAwards([firstAward]);
    await expectAllowedActors([], (client, actor) =>
      client.setDocument(getAwardPath(secondAward), {
        ...secondAward,
        giverMembershipId: MEMBERSHIP_IDS[actor],
      }),
    );
  });
});

describe('revoking an award', () => {
  test.each(STAFF)('only the giver revokes an award from the %s role', async (giver) => {
    await expectAllowedActors([giver], async (client) =>
      revokeAward(client, await giveAward(giver, { category: 'classroom' })),
    );
  });

  test('denies a giver who was removed', async () => {
    const path = await giveAward('assistant');
    await team.updateFields({ [`membersById.${MEMBERSHIP_IDS.assistant}.status`]: 'removed' });
    await assertFails(revokeAward(clients.assistant, path));
  });

  test('allows it after the player was removed', async () => {
    const path = await giveAward('head');
    await team.updateFields({ [`membersById.${MEMBERSHIP_IDS.player}.status`]: 'removed' });
    await assertSucceeds(revokeAward(clients.head, path));
  });

  test.each([
    ['a second revoke', {}],
    ['clearing revokedAt', { revokedAt: null }],
  ])('denies %s', async (_, fields) => {
    const path = await giveAward('head');
    await revokeAward(clients.head, path);
    await assertFails(revokeAward(clients.head, path, fields));
  });

  test.each([
    ['a client time as revokedAt', { revokedAt: new Date(0) }],
    ['an edit with the revoke', { points: 1 }],
    ['an edit without a revoke', { points: 1, revokedAt: null }],
  ])('denies %s', async (_, fields) => {
    await assertFails(revokeAward(clients.head, await giveAward('head'), fields));
  });

  test('no one deletes an award', async () => {
    const path = await giveAward('head');
    await expectAllowedActors([], (client) => client.deleteDocument(path));
  });

  test.each(CLOSED_SEASON_CASES)('a closed season denies it %s', async (_, activeSeasonId) => {
    const path = await giveAward('head');
    await team.updateFields({ activeSeasonId });
    await assertFails(revokeAward(clients.head, path));
  });
});

describe('reading awards', () => {
  test.each([true, false])(
    'only staff and its player get an award with isPublic %s',
    async (isPublic) => {
      const path = await giveAward('head', { isPublic });
      await expectAllowedActors([...STAFF, 'player'], (client) => client.getDocument(path));
    },
  );

  test('only staff get a missing award', () =>
    expectAllowedActors(STAFF, (client) => client.getDocument(getAwardPath(createAward()))));

  test('only staff list all awards', () =>
    expectAllowedActors(STAFF, (client) => listAwards(client)));

  test("only staff and that player list a player's awards", () =>
    expectAllowedActors([...STAFF, 'player'], (client) =>
      listAwards(client, where('playerMembershipId', '==', MEMBERSHIP_IDS.player)),
    ));
});
