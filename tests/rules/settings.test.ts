import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { CATEGORIES, DEFAULT_PRESETS, LIMITS } from '@varsity99/core';

import { createRulesFixture, MEMBERS, MEMBERSHIP_IDS, omitField } from './rulesFixture';

const { clients, team, expectAllowedActors } = createRulesFixture();

const PNG_PREFIX = 'data:image/png;base64,';
const PRESET = {
  id: randomUUID(),
  name: 'Morning lift',
  category: 'performance',
  points: 2,
  isPublic: true,
};
const GROUP = { id: randomUUID(), name: 'Varsity', membershipIds: [MEMBERSHIP_IDS.player] };

function saveSettings(settingsId, fields, client = clients.head) {
  return client.setDocument(team.getPath('settings', settingsId), fields);
}

function saveList(settingsId, elements) {
  return saveSettings(settingsId, { [settingsId]: elements });
}

function createList(length, element) {
  return Array.from({ length }, () => ({ ...element, id: randomUUID() }));
}

describe.each([
  ['logo', { logoUrl: `${PNG_PREFIX}AAA=` }],
  ['presets', { presets: [PRESET] }],
  ['groups', { groups: [GROUP] }],
])('settings/%s', (settingsId, fields) => {
  function getSettings(client) {
    return client.getDocument(team.getPath('settings', settingsId));
  }

  test('only members get it when it is missing', () => expectAllowedActors(MEMBERS, getSettings));

  test('only members get it', async () => {
    await saveSettings(settingsId, fields);
    await expectAllowedActors(MEMBERS, getSettings);
  });

  test('only the head coach sets it', () =>
    expectAllowedActors(['head'], (client) => saveSettings(settingsId, fields, client)));

  test('no one deletes it', async () => {
    await saveSettings(settingsId, fields);
    await expectAllowedActors([], (client) =>
      client.deleteDocument(team.getPath('settings', settingsId)),
    );
  });

  test('denies an unknown key', () =>
    assertFails(saveSettings(settingsId, { ...fields, tier: 'full' })));

  test('denies an empty document', () => assertFails(saveSettings(settingsId, {})));

  test('denies its fields under an unknown id', () => assertFails(saveSettings('unknown', fields)));
});

describe('logoUrl', () => {
  test.each([
    ['null', null],
    ['a JPEG', 'data:image/jpeg;base64,/9j/4A+Q=='],
    ['the maximum length', PNG_PREFIX.padEnd(LIMITS.maxLogoUrlLength, 'A')],
  ])('allows %s', (_, logoUrl) => assertSucceeds(saveSettings('logo', { logoUrl })));

  test.each([
    ['more than the maximum length', PNG_PREFIX.padEnd(LIMITS.maxLogoUrlLength + 1, 'A')],
    ['a remote URL', `https://example.com/${PNG_PREFIX}AAAA`],
    ['an SVG', 'data:image/svg+xml;base64,AAAA'],
    ['empty data', PNG_PREFIX],
    ['data that is not base64', `${PNG_PREFIX}AAAA"><b>`],
    ['a list', [`${PNG_PREFIX}AAAA`]],
  ])('denies %s', (_, logoUrl) => assertFails(saveSettings('logo', { logoUrl })));
});

describe.each([
  ['presets', PRESET, LIMITS.maxPresetCount, LIMITS.maxPresetNameLength],
  ['groups', GROUP, LIMITS.maxGroupCount, LIMITS.maxGroupNameLength],
])('the list of %s', (settingsId, element, maxCount, maxNameLength) => {
  test.each([0, 1, maxCount])('allows %i elements, on create and on update', async (count) => {
    const largestElement = { ...element, name: '語'.repeat(maxNameLength) };
    await assertSucceeds(saveList(settingsId, createList(count, largestElement)));
    await assertSucceeds(saveList(settingsId, createList(count, largestElement)));
  });

  test('denies more than the maximum count', () =>
    assertFails(saveList(settingsId, createList(maxCount + 1, element))));

  test.each([...Array(maxCount).keys()])('validates the element at index %i', (index) =>
    assertFails(
      saveList(settingsId, createList(maxCount, element).with(index, { ...element, name: '' })),
    ),
  );

  test.each([
    ['null', null],
    ['an empty string', ''],
    ['a map', { 0: element }],
    ['a list of strings', ['abcde']],
  ])('denies %s as the list', (_, value) => assertFails(saveList(settingsId, value)));

  test.each([
    ['the minimum length', 'a'.repeat(LIMITS.minNameLength)],
    ['the maximum length', 'é'.repeat(maxNameLength)],
    ['one surrogate pair', '🏈'],
  ])('allows a name of %s', (_, name) =>
    assertSucceeds(saveList(settingsId, [{ ...element, name }])),
  );

  test.each([
    ['an unknown key', { color: 'red' }],
    ['an id that is not a UUID', { id: 'first' }],
    ['a number as id', { id: 1 }],
    ['a short name', { name: 'a'.repeat(LIMITS.minNameLength - 1) }],
    ['a long name', { name: 'a'.repeat(maxNameLength + 1) }],
    ['a list as name', { name: ['a', 'b'] }],
  ])('denies an element with %s', (_, fields) =>
    assertFails(saveList(settingsId, [{ ...element, ...fields }])),
  );

  test.each(Object.keys(element))('denies an element with another key instead of %s', (fieldName) =>
    assertFails(
      saveList(settingsId, [{ ...omitField(element, fieldName), unknownKey: element[fieldName] }]),
    ),
  );
});

describe('a preset', () => {
  test('allows the default presets', () =>
    assertSucceeds(
      saveList(
        'presets',
        DEFAULT_PRESETS.map((preset) => ({ ...preset, id: randomUUID() })),
      ),
    ));

  test.each([
    ...CATEGORIES.map((category) => ({ category })),
    { points: LIMITS.minAwardPoints },
    { points: LIMITS.maxAwardPoints },
  ])('allows %j', (fields) => assertSucceeds(saveList('presets', [{ ...PRESET, ...fields }])));

  test.each([
    { category: 'programs' },
    { points: LIMITS.minAwardPoints - 1 },
    { points: LIMITS.maxAwardPoints + 1 },
    { points: 2.5 },
    { points: '2' },
    { isPublic: 'true' },
  ])('denies %j', (fields) => assertFails(saveList('presets', [{ ...PRESET, ...fields }])));
});

describe("a group's membershipIds", () => {
  test.each([0, 1000])(
    'allows a full roster in every group, with %i other members',
    async (otherMemberCount) => {
      const allIds = await team.addPlayers(LIMITS.maxPlayerCount + otherMemberCount);
      const group = { ...GROUP, membershipIds: allIds.slice(otherMemberCount) };
      await assertSucceeds(saveList('groups', createList(LIMITS.maxGroupCount, group)));
      await assertSucceeds(saveList('groups', createList(LIMITS.maxGroupCount, group)));
    },
  );

  test('denies more ids than a full roster', async () => {
    const membershipIds = await team.addPlayers(LIMITS.maxPlayerCount + 1);
    await assertFails(saveList('groups', [{ ...GROUP, membershipIds }]));
  });

  test.each([
    ['an empty list', []],
    ['a removed player', [MEMBERSHIP_IDS.removedPlayer]],
  ])('allows %s', (_, membershipIds) =>
    assertSucceeds(saveList('groups', [{ ...GROUP, membershipIds }])),
  );

  test.each([
    ["another team's member", [MEMBERSHIP_IDS.player, MEMBERSHIP_IDS.otherTeamCoach]],
    ['a string', MEMBERSHIP_IDS.player],
    ['a map', { [MEMBERSHIP_IDS.player]: true }],
  ])('denies %s', (_, membershipIds) =>
    assertFails(saveList('groups', [{ ...GROUP, membershipIds }])),
  );
});
