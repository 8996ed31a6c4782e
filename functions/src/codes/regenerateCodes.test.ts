import { getRootPath } from '@varsity99/core';

import { handleRegenerateCodes } from './regenerateCodes';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { addMember, createTestTeam, readMember } from '../../../tests/support/teamFixtures';

const backend = createBackend();
const regenerateCodes = backend.bindCallable('regenerateCodes', handleRegenerateCodes);
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function callAs(caller, overrides = {}, now = Date.now()) {
  return regenerateCodes(caller, { teamId: team.teamId, codeType: 'player', ...overrides }, now);
}

async function listTeamCodes() {
  const joinCodes = await backend.listRecords(getRootPath('joinCodes'));
  return new Set(joinCodes.filter(({ teamId }) => teamId === team.teamId).map(({ code }) => code));
}

test('the old code is refused and the new code joins', async () => {
  const { code } = await callAs(team.head);

  await expectRefusal(addMember(backend, team, 'player'), 'codeNotFound');
  const player = await addMember(backend, team, 'player', { code });
  expect((await readMember(backend, team, player)).status).toBe('active');
});

test('keeps the code of the other codeType', async () => {
  const { code } = await callAs(team.head, { codeType: 'staff' });

  expect(await listTeamCodes()).toEqual(new Set([team.playerCode, code]));
});

test('replaces an expired code with one that has a full lifetime', async () => {
  const { expiresAt } = await callAs(team.head, { codeType: 'staff' }, Date.parse('2090-03-01'));

  expect(expiresAt).toBe(Date.parse('2090-03-31'));
});

test('a repeated call with currentCode returns the same new code', async () => {
  const firstResult = await callAs(team.head, { currentCode: team.playerCode });

  expect(firstResult.code).not.toBe(team.playerCode);
  expect(await callAs(team.head, { currentCode: team.playerCode })).toEqual(firstResult);
});

test('concurrent calls leave one code of each codeType', async () => {
  await Promise.all([callAs(team.head), callAs(team.head), callAs(team.head)]);

  expect((await listTeamCodes()).size).toBe(2);
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs(
  (overrides) => callAs(team.head, overrides),
  [{ codeType: 'head' }, { currentCode: 'ABC' }],
);
