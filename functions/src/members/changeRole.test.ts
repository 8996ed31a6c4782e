import { handleChangeRole } from './changeRole';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import {
  addMember,
  createTestTeam,
  markRemoved,
  readMember,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const changeRole = backend.bindCallable('changeRole', handleChangeRole);
let team;
let teacher;

beforeEach(async () => {
  team = await createTestTeam(backend);
  teacher = await addMember(backend, team, 'teacher');
});

function callAs(caller, { membershipId = teacher.membershipId, role = 'assistant' } = {}) {
  return changeRole(caller, { teamId: team.teamId, membershipId, role });
}

test('switches between teacher and assistant', async () => {
  await callAs(team.head);
  expect((await readMember(backend, team, teacher)).role).toBe('assistant');

  await callAs(team.head, { role: 'teacher' });
  expect((await readMember(backend, team, teacher)).role).toBe('teacher');
});

test('a repeated call keeps the new role', async () => {
  await callAs(team.head);
  await callAs(team.head);

  expect((await readMember(backend, team, teacher)).role).toBe('assistant');
});

test("refuses to change the head coach's role", () =>
  expectRefusal(callAs(team.head, team.head), 'notAllowed'));

test("refuses to change a player's role", async () => {
  await expectRefusal(callAs(team.head, await addMember(backend, team, 'player')), 'notAllowed');
});

test('refuses a removed membership', async () => {
  await markRemoved(backend, team, teacher);

  await expectRefusal(callAs(team.head), 'memberNotFound');
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs(
  (overrides) => callAs(team.head, overrides),
  [{ role: 'head' }, { role: 'player' }, { membershipId: '' }],
);
