import { randomUUID } from 'node:crypto';

import { listUnclaimedPlayers } from '@varsity99/core';

import { handleImportPlayers } from './importPlayers';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testRefusedCallers } from '../../../tests/support/callableTests';
import { interruptAfterWrites } from '../../../tests/support/deletionFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';
import { handleDeleteAccount } from '../accounts/deleteAccount';

const backend = createBackend();
const importPlayers = backend.bindCallable('importPlayers', handleImportPlayers);
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function createPlayers(playerCount, overrides = {}) {
  return Array.from({ length: playerCount }, (_, index) => ({
    membershipId: randomUUID(),
    displayName: `Imported ${index}`,
    ...overrides,
  }));
}

function callAs(caller, players = createPlayers(1)) {
  return importPlayers(caller, { teamId: team.teamId, players });
}

async function countUnclaimedPlayers() {
  return listUnclaimedPlayers(await readTeam(backend, team)).length;
}

test('an assistant adds a player without an account', async () => {
  const details = { displayName: 'Sam Lee', jerseyNumber: '00', gradYear: 2028 };
  const [player] = createPlayers(1, details);

  await callAs(await addMember(backend, team, 'assistant'), [{ ...player, role: 'head' }]);

  expect(await readMember(backend, team, player)).toMatchObject({
    ...details,
    userId: null,
    role: 'player',
    status: 'active',
  });
});

test('imports 150 players in one call, and a repeated call adds none', async () => {
  const players = createPlayers(150);

  await callAs(team.head, players);
  await callAs(team.head, players);

  expect(await countUnclaimedPlayers()).toBe(150);
});

test('adds nobody when the players exceed the open slots', async () => {
  await addUnclaimedPlayers(backend, team, 149);

  await expectRefusal(callAs(team.head, createPlayers(2)), 'teamFull');

  expect(await countUnclaimedPlayers()).toBe(149);
});

test('never overwrites an existing membership', async () => {
  const membershipBefore = await readMember(backend, team, team.head);

  await callAs(team.head, createPlayers(1, { membershipId: team.head.membershipId }));

  expect(await readMember(backend, team, team.head)).toEqual(membershipBefore);
});

test('never overwrites a membership whose deletion has started', async () => {
  const deleteAccount = backend.bindCallable('deleteAccount', handleDeleteAccount);
  const player = await addMember(backend, team, 'player');
  await interruptAfterWrites(1, () => deleteAccount(player));

  await callAs(team.head, createPlayers(1, { membershipId: player.membershipId }));

  expect(await countUnclaimedPlayers()).toBe(0);
});

test.each([
  ['no players', []],
  ['151 players', createPlayers(151)],
  ['a duplicate membershipId', createPlayers(2, { membershipId: randomUUID() })],
  ['a malformed membershipId', createPlayers(1, { membershipId: 'a.b' })],
  ['an empty displayName', createPlayers(1, { displayName: '' })],
])('refuses %s', (_, players) => expectRefusal(callAs(team.head, players), 'invalidInput'));

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head', 'assistant'], callAs });
