import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LIMITS } from '@varsity99/core';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { createRulesFixture, omitField } from './rulesFixture';

const { adminDb, clients, team, expectAllowedActors } = createRulesFixture();
const USER_PATH = 'users/player';

beforeEach(() => adminDb.doc(USER_PATH).delete());

describe('users', () => {
  const user = {
    id: 'player',
    authProviderId: 'player',
    displayName: 'Sam Ortiz',
    avatarUrl: null,
    lastTeamId: null,
    createdAt: serverTimestamp(),
  };
  const invalidFieldCases = [
    ['an unknown key', { role: 'head' }],
    ['another id', { id: 'head' }],
    ['another authProviderId', { authProviderId: 'head' }],
    ['a short displayName', { displayName: 'a'.repeat(LIMITS.minNameLength - 1) }],
    ['a long displayName', { displayName: 'a'.repeat(LIMITS.maxDisplayNameLength + 1) }],
    ['a list as displayName', { displayName: ['a', 'b'] }],
    ['an avatarUrl', { avatarUrl: 'avatar.png' }],
    ['a lastTeamId that is not a UUID', { lastTeamId: 'eagles' }],
    ['a number as lastTeamId', { lastTeamId: 1 }],
    ['a client time as createdAt', { createdAt: new Date(0) }],
  ];

  function createUser(overrides = {}) {
    return clients.player.setDocument(USER_PATH, { ...user, ...overrides });
  }

  test('only the owner creates a user, in a transaction that finds it missing', () =>
    expectAllowedActors(['player'], ({ db }) =>
      runTransaction(db, async (transaction) => {
        await transaction.get(doc(db, USER_PATH));
        transaction.set(doc(db, USER_PATH), user);
      }),
    ));

  test('denies creating another user without reading it', () =>
    assertFails(clients.head.setDocument(USER_PATH, user)));

  test('only the owner gets a user', async () => {
    await createUser();
    await expectAllowedActors(['player'], (client) => client.getDocument(USER_PATH));
  });

  test('only the owner updates displayName and lastTeamId', async () => {
    await createUser();
    await expectAllowedActors(['player'], (client) =>
      client.updateDocument(USER_PATH, { displayName: 'Sam', lastTeamId: team.teamId }),
    );
  });

  test('no one lists users', () =>
    expectAllowedActors([], (client) => client.listDocuments('users')));

  test('no one deletes a user', async () => {
    await createUser();
    await expectAllowedActors([], (client) => client.deleteDocument(USER_PATH));
  });

  test.each([LIMITS.minNameLength, LIMITS.maxDisplayNameLength])(
    'allows a displayName of length %i',
    (length) => assertSucceeds(createUser({ displayName: 'é'.repeat(length) })),
  );

  test.each(invalidFieldCases)('denies a create with %s', (_, fields) =>
    assertFails(createUser(fields)),
  );

  test.each(invalidFieldCases)('denies an update with %s', async (_, fields) => {
    await createUser();
    await assertFails(clients.player.updateDocument(USER_PATH, fields));
  });

  test.each(Object.keys(user))('denies a user without %s', (fieldName) =>
    assertFails(clients.player.setDocument(USER_PATH, omitField(user, fieldName))),
  );
});

describe('deviceTokens', () => {
  const tokensPath = `${USER_PATH}/deviceTokens`;
  const tokenPath = `${tokensPath}/device`;
  const deviceToken = {
    userId: 'player',
    token: 'a'.repeat(163),
    platform: 'android',
    updatedAt: serverTimestamp(),
  };

  test.each([
    ['creates', (client, actor) => client.setDocument(`${tokensPath}/${actor}`, deviceToken)],
    ['replaces', (client) => client.setDocument(tokenPath, deviceToken)],
    ['gets', (client) => client.getDocument(tokenPath)],
    ['lists', (client) => client.listDocuments(tokensPath)],
    ['deletes', (client) => client.deleteDocument(tokenPath)],
  ])('only the owner %s tokens', async (_, sendRequest) => {
    await clients.player.setDocument(tokenPath, deviceToken);
    await expectAllowedActors(['player'], sendRequest);
  });

  test.each([
    ['an unknown key', { model: 'Pixel' }],
    ['another userId', { userId: 'head' }],
    ['an empty token', { token: '' }],
    ['a long token', { token: 'a'.repeat(4097) }],
    ['a list as token', { token: ['a'] }],
    ['an empty platform', { platform: '' }],
    ['a long platform', { platform: 'a'.repeat(21) }],
    ['a number as platform', { platform: 1 }],
    ['a number as updatedAt', { updatedAt: 1 }],
  ])('denies %s', (_, fields) =>
    assertFails(clients.player.setDocument(tokenPath, { ...deviceToken, ...fields })),
  );

  test.each(Object.keys(deviceToken))('denies a token without %s', (fieldName) =>
    assertFails(clients.player.setDocument(tokenPath, omitField(deviceToken, fieldName))),
  );
});
