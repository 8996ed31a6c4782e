import { listActiveStaff } from '@varsity99/core';

import { handleTransferTeamOwnership } from './transferTeamOwnership';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import {
  addMember,
  createTestTeam,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const transferTeamOwnership = backend.bindCallable(
  'transferTeamOwnership',
  handleTransferTeamOwnership,
);
let team;
let teacher;

beforeEach(async () => {
  team = await createTestTeam(backend);
  teacher = await addMember(backend, team, 'teacher');
});

function callAs(caller, { membershipId } = teacher) {
  return transferTeamOwnership(caller, { teamId: team.teamId, membershipId });
}

async function listHeadCoachIds() {
  return listActiveStaff(await readTeam(backend, team))
    .filter(({ role }) => role === 'head')
    .map(({ membershipId }) => membershipId);
}

test('makes the staff member the head coach and the caller an assistant', async () => {
  await callAs(team.head);

  expect((await readMember(backend, team, teacher)).role).toBe('head');
  expect((await readMember(backend, team, team.head)).role).toBe('assistant');
});

test('a repeated call succeeds and keeps the new head coach', async () => {
  await callAs(team.head);
  await callAs(team.head);

  expect(await listHeadCoachIds()).toEqual([teacher.membershipId]);
});

test('a transfer to the caller changes no role', async () => {
  await callAs(team.head, team.head);

  expect(await listHeadCoachIds()).toEqual([team.head.membershipId]);
});

test('two concurrent transfers leave one head coach', async () => {
  const assistant = await addMember(backend, team, 'assistant');

  await expectRefusal(Promise.all([callAs(team.head), callAs(team.head, assistant)]), 'notAllowed');

  expect(await listHeadCoachIds()).toHaveLength(1);
});

test('refuses a transfer to a player', async () => {
  await expectRefusal(callAs(team.head, await addMember(backend, team, 'player')), 'notAllowed');
});

test('refuses a transfer to a staff member who left', async () => {
  await markRemoved(backend, team, teacher, 'left');

  await expectRefusal(callAs(team.head), 'memberNotFound');
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs((target) => callAs(team.head, target), [{ membershipId: 'a.b' }]);
