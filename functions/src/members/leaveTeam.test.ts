import { randomUUID } from 'node:crypto';

import { handleLeaveTeam } from './leaveTeam';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs } from '../../../tests/support/callableTests';
import {
  addClaimRequest,
  addMember,
  createTestTeam,
  listClaimRequests,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const leaveTeam = backend.bindCallable('leaveTeam', handleLeaveTeam);
const LEFT_STATUS = { status: 'removed', removalReason: 'left' };
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function callAs(caller, overrides = {}) {
  return leaveTeam(caller, { teamId: team.teamId, ...overrides });
}

async function expectUnchangedTeam(caller) {
  const teamBefore = await readTeam(backend, team);
  await callAs(caller);
  expect(await readTeam(backend, team)).toEqual(teamBefore);
}

test.each(['assistant', 'teacher', 'player'])('the role %s may leave', async (role) => {
  const member = await addMember(backend, team, role);

  await callAs(member);

  expect(await readMember(backend, team, member)).toMatchObject(LEFT_STATUS);
});

test('the head coach cannot leave', () => expectRefusal(callAs(team.head), 'ownsTeam'));

test('a repeated call changes nothing', async () => {
  const player = await addMember(backend, team, 'player');
  await callAs(player);

  await expectUnchangedTeam(player);
});

test('a removed member cannot change their removalReason', async () => {
  const player = await addMember(backend, team, 'player');
  await markRemoved(backend, team, player);

  await expectUnchangedTeam(player);
});

test('a call by a non-member changes nothing', async () => {
  await expectUnchangedTeam(await backend.createAccount());
});

test('succeeds for a team that no longer exists', async () => {
  await expect(callAs(team.head, { teamId: randomUUID() })).resolves.toBeUndefined();
});

test.each(['pending', 'declined'])(
  "withdraws only the caller's %s claim request",
  async (status) => {
    const claimant = await addClaimRequest(backend, team);
    const otherClaimant = await addClaimRequest(backend, team);
    await backend.db
      .doc(`teams/${team.teamId}/claimRequests/${claimant.userId}`)
      .update({ status });

    await callAs(claimant);

    expect(await listClaimRequests(backend, team)).toMatchObject([
      { userId: otherClaimant.userId },
    ]);
  },
);

testInvalidInputs((overrides) => callAs(team.head, overrides), [{ teamId: 'eagles' }]);
