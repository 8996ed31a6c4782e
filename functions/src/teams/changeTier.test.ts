import { randomUUID } from 'node:crypto';

import { handleChangeTier } from './changeTier';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { createTestTeam, readTeam } from '../../../tests/support/teamFixtures';

const backend = createBackend();
const changeTier = backend.bindCallable('changeTier', handleChangeTier);
let team;

beforeEach(async () => {
  team = await createTestTeam(backend, { tier: 'full' });
});

function callAs(caller, overrides = {}) {
  return changeTier(caller, { teamId: team.teamId, tier: 'awards', ...overrides });
}

test('changes the tier', async () => {
  await callAs(team.head);

  expect((await readTeam(backend, team)).tier).toBe('awards');
});

test('a repeated call keeps the new tier', async () => {
  await callAs(team.head);
  await callAs(team.head);

  expect((await readTeam(backend, team)).tier).toBe('awards');
});

test('refuses an unknown teamId', () =>
  expectRefusal(callAs(team.head, { teamId: randomUUID() }), 'teamNotFound'));

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs((overrides) => callAs(team.head, overrides), [{ tier: 'gold' }, { teamId: 7 }]);
