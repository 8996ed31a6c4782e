import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LIMITS } from '@varsity99/core';
import { deleteField, where } from 'firebase/firestore';

import { createRulesFixture, MEMBERS, MEMBERSHIP_IDS, STAFF } from './rulesFixture';

const { clients, team, seedDocument, expectAllowedActors, expectNoClientWrites } =
  createRulesFixture();

describe('teams', () => {
  const branding = {
    name: 'Hawks',
    sport: 'Soccer',
    primaryColor: '#E87722',
    secondaryColor: '#000000',
  };

  test('only members get a team', () =>
    expectAllowedActors(MEMBERS, (client) => client.getDocument(team.path)));

  test('a member loses access on removal', async () => {
    await assertSucceeds(clients.player.getDocument(team.path));
    await team.updateFields({ [`membersById.${MEMBERSHIP_IDS.player}.status`]: 'removed' });
    await assertFails(clients.player.getDocument(team.path));
  });

  test('no one lists teams', () =>
    expectAllowedActors([], (client) => client.listDocuments('teams')));

  test('no one creates a team', async () => {
    const fields = (await clients.head.getDocument(team.path)).data();
    await expectAllowedActors([], (client) => client.setDocument(`teams/${randomUUID()}`, fields));
  });

  test('no one deletes a team', () =>
    expectAllowedActors([], (client) => client.deleteDocument(team.path)));

  test('only the head coach updates branding', () =>
    expectAllowedActors(['head'], (client) => client.updateDocument(team.path, branding)));

  test('no one changes a role', () =>
    expectAllowedActors([], (client) =>
      client.updateDocument(team.path, { [`membersById.${MEMBERSHIP_IDS.player}.role`]: 'head' }),
    ));

  test.each([
    ['id', randomUUID()],
    ['tier', 'awards'],
    ['ratingScale', 50],
    ['timeZone', 'UTC'],
    ['noSchoolDates', ['2026-11-26']],
    ['activeSeasonId', null],
    ['membershipIdByUserId.claimant', MEMBERSHIP_IDS.head],
    ['createdBy', 'player'],
    ['createdAt', new Date(0)],
    ['revision', 1],
    ['unknownKey', true],
  ])('no one writes %s', (fieldPath, value) =>
    expectAllowedActors([], (client) =>
      client.updateDocument(team.path, { ...branding, [fieldPath]: value }),
    ),
  );

  function updateField(fieldName, value) {
    return clients.head.updateDocument(team.path, { [fieldName]: value });
  }

  describe.each([
    ['name', LIMITS.maxTeamNameLength],
    ['sport', LIMITS.maxSportLength],
  ])('%s', (fieldName, maxLength) => {
    test.each([LIMITS.minNameLength, maxLength])('allows length %i', (length) =>
      assertSucceeds(updateField(fieldName, 'é'.repeat(length))),
    );

    test.each([LIMITS.minNameLength - 1, maxLength + 1])('denies length %i', (length) =>
      assertFails(updateField(fieldName, 'a'.repeat(length))),
    );
  });

  describe.each(['primaryColor', 'secondaryColor'])('%s', (fieldName) => {
    test.each(['0B3D91', '#FFF', '#0B3D9G', '#0B3D91FF', '#0B3D91\n'])('denies %j', (color) =>
      assertFails(updateField(fieldName, color)),
    );
  });

  test.each(Object.keys(branding))('denies a list as %s', (fieldName) =>
    assertFails(updateField(fieldName, ['a', 'b'])),
  );

  test.each(Object.keys(branding))('denies deleting %s', (fieldName) =>
    assertFails(updateField(fieldName, deleteField())),
  );
});

describe('joinCodes', () => {
  describe.each([
    ['player', STAFF],
    ['staff', ['head']],
  ])('the %s code, readable by %j', (codeType, expectedActors) => {
    const codePath = 'joinCodes/K7M2QX';
    beforeEach(() => seedDocument(codePath, { teamId: team.teamId, codeType }));

    test('only they list it', () =>
      expectAllowedActors(expectedActors, (client) =>
        client.listDocuments(
          'joinCodes',
          where('teamId', '==', team.teamId),
          where('codeType', '==', codeType),
        ),
      ));

    test('only they get it', () =>
      expectAllowedActors(expectedActors, (client) => client.getDocument(codePath)));
  });

  test('only the head coach lists codes without a codeType filter', () =>
    expectAllowedActors(['head'], (client) =>
      client.listDocuments('joinCodes', where('teamId', '==', team.teamId)),
    ));

  test('no one lists codes without a teamId filter', () =>
    expectAllowedActors([], (client) =>
      client.listDocuments('joinCodes', where('codeType', '==', 'player')),
    ));

  test('a get does not reveal that a code is unused', () =>
    expectAllowedActors([], (client) => client.getDocument('joinCodes/ZZZZZZ')));

  test('no one writes a code', () =>
    expectNoClientWrites('joinCodes/ABCDEF', { teamId: team.teamId, codeType: 'player' }));
});
