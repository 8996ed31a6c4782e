import {
  DEFAULT_PRESETS,
  getRootPath,
  getSettingsPath,
  getTeamPath,
  isWellFormedJoinCode,
  LIMITS,
} from '@varsity99/core';

import { handleCreateTeam } from './createTeam';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs } from '../../../tests/support/callableTests';
import {
  createTeamInput,
  createTestTeam,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const createTeam = backend.bindCallable('createTeam', handleCreateTeam);
let account;

beforeEach(async () => {
  account = await backend.createAccount();
});

test('creates a team with its head coach, an active season and the default presets', async () => {
  const { teamId, seasonId } = await createTeam(account, createTeamInput());

  const team = await readTeam(backend, { teamId });
  const membershipId = team.membershipIdByUserId[account.userId];
  expect(team).toMatchObject({ name: 'Eagles Football', tier: 'full', activeSeasonId: seasonId });
  expect(await readMember(backend, { teamId }, { membershipId })).toMatchObject({
    role: 'head',
    status: 'active',
    displayName: 'Coach Rivera',
  });
  expect(await backend.listRecords(getTeamPath(teamId, 'seasons'))).toMatchObject([
    { id: seasonId, name: 'Fall 2026', status: 'active' },
  ]);
  expect(await backend.readRecord(getSettingsPath(teamId), 'presets')).toMatchObject({
    presets: DEFAULT_PRESETS,
  });
});

test('returns two distinct, well-formed codes', async () => {
  const { playerCode, staffCode } = await createTeam(account, createTeamInput());

  expect([playerCode, staffCode].map(isWellFormedJoinCode)).toEqual([true, true]);
  expect(playerCode).not.toBe(staffCode);
});

test('concurrent and repeated calls with one teamId create one team', async () => {
  const input = createTeamInput();

  const [firstResult, secondResult] = await Promise.all([
    createTeam(account, input),
    createTeam(account, input),
  ]);

  expect(secondResult).toEqual(firstResult);
  expect(await createTeam(account, input)).toEqual(firstResult);
  const limits = await backend.readRecord(getRootPath('accountLimits'), account.userId);
  expect(limits.createdTeamCount).toBe(1);
});

test('refuses a teamId that another user created', async () => {
  const { teamId } = await createTestTeam(backend);

  await expectRefusal(createTeam(account, createTeamInput({ teamId })), 'notAllowed');
});

test('concurrent calls cannot exceed the team limit of an account', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: LIMITS.maxCreatedTeamCount + 1 }, () =>
      createTeam(account, createTeamInput()),
    ),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { errorCode: 'tooManyTeams' } } },
  ]);
});

test('refuses a deleted account', async () => {
  await backend.auth.deleteUser(account.userId);

  await expectRefusal(createTeam(account, createTeamInput()), 'signedOut');
});

testInvalidInputs(
  (overrides) => createTeam(account, createTeamInput(overrides)),
  [
    { teamId: 'a/b' },
    { name: ' E ' },
    { name: 'E'.repeat(41) },
    { tier: 'gold' },
    { seasonStartDate: '2026-02-30' },
    { timeZone: 'America/Nowhere' },
    { displayName: null },
  ],
);
