import { LIMITS, listActivePlayers } from '@varsity99/core';

import { handleRestoreMember } from './restoreMember';
import { giveAwards, readStats } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { interruptAfterWrites } from '../../../tests/support/deletionFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';
import { handleDeleteAccount } from '../accounts/deleteAccount';

const backend = createBackend();
const restoreMember = backend.bindCallable('restoreMember', handleRestoreMember);
let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
  await giveAwards(backend, team, [player]);
  await markRemoved(backend, team, player);
});

function callAs(caller, { membershipId } = player) {
  return restoreMember(caller, { teamId: team.teamId, membershipId });
}

test('restores a player with their points', async () => {
  await callAs(team.head);

  expect(await readMember(backend, team, player)).toMatchObject({
    status: 'active',
    removalReason: null,
  });
  expect((await readStats(backend, team, player)).categoryPoints.performance).toBe(10);
});

test('a repeated call succeeds after the first took the last slot', async () => {
  await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount - 1);

  await callAs(team.head);
  await callAs(team.head);

  expect(listActivePlayers(await readTeam(backend, team))).toHaveLength(LIMITS.maxPlayerCount);
});

test('refuses on a full team', async () => {
  await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount);

  await expectRefusal(callAs(team.head), 'teamFull');
});

test('refuses a member whose account deletion has started', async () => {
  const deleteAccount = backend.bindCallable('deleteAccount', handleDeleteAccount);
  await interruptAfterWrites(1, () => deleteAccount(player));

  await expectRefusal(callAs(team.head), 'memberNotFound');
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs((target) => callAs(team.head, target), [{ membershipId: 'constructor' }]);
