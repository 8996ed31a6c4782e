import { handleUpdateMember } from './updateMember';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { addMember, createTestTeam, readMember } from '../../../tests/support/teamFixtures';

const backend = createBackend();
const updateMember = backend.bindCallable('updateMember', handleUpdateMember);
const DETAILS = { displayName: 'Zoë Müller', jerseyNumber: '00', gradYear: 2029 };
let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player', { jerseyNumber: '7', gradYear: 2028 });
});

function callAs(caller, { membershipId } = player, overrides = {}) {
  return updateMember(caller, { teamId: team.teamId, membershipId, ...DETAILS, ...overrides });
}

test("an assistant edits a player's details and no other field", async () => {
  const membershipBefore = await readMember(backend, team, player);

  await callAs(await addMember(backend, team, 'assistant'), player, { role: 'head', userId: null });

  expect(await readMember(backend, team, player)).toEqual({ ...membershipBefore, ...DETAILS });
});

test('null clears jerseyNumber and gradYear', async () => {
  const clearedDetails = { jerseyNumber: null, gradYear: null };

  await callAs(team.head, player, clearedDetails);

  expect(await readMember(backend, team, player)).toMatchObject(clearedDetails);
});

test('a repeated call keeps the new details', async () => {
  await callAs(team.head);
  await callAs(team.head);

  expect(await readMember(backend, team, player)).toMatchObject(DETAILS);
});

test('a staff member edits their own name only', async () => {
  const teacher = await addMember(backend, team, 'teacher');

  await callAs(teacher, teacher);

  expect(await readMember(backend, team, teacher)).toMatchObject({
    displayName: DETAILS.displayName,
    jerseyNumber: null,
    gradYear: null,
  });
});

test('a coach cannot edit another staff member', async () => {
  await expectRefusal(callAs(team.head, await addMember(backend, team, 'teacher')), 'notAllowed');
});

test('a player cannot edit their own details', () => expectRefusal(callAs(player), 'notAllowed'));

test("refuses another team's player", async () => {
  const otherPlayer = await addMember(backend, await createTestTeam(backend), 'player');

  await expectRefusal(callAs(team.head, otherPlayer), 'memberNotFound');
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head', 'assistant'], callAs });
testInvalidInputs(
  (overrides) => callAs(team.head, player, overrides),
  [{ displayName: '  ' }, { jerseyNumber: '7a' }, { gradYear: 2028.5 }],
);
