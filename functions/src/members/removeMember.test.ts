import { randomUUID } from 'node:crypto';

import { handleRemoveMember } from './removeMember';
import { listAwards, writeAwards } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { advanceSeason } from '../../../tests/support/seasonFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  markRemoved,
  readMember,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const removeMember = backend.bindCallable('removeMember', handleRemoveMember);
const REMOVED_STATUS = { status: 'removed', removalReason: 'removed' };
let team;
let assistant;

beforeEach(async () => {
  team = await createTestTeam(backend);
  assistant = await addMember(backend, team, 'assistant');
});

function callAs(caller, overrides = {}) {
  return removeMember(caller, {
    teamId: team.teamId,
    membershipId: assistant.membershipId,
    ...overrides,
  });
}

test('removes an active member', async () => {
  await callAs(team.head);

  expect(await readMember(backend, team, assistant)).toMatchObject(REMOVED_STATUS);
});

test('changes the removalReason of a member who left', async () => {
  await markRemoved(backend, team, assistant, 'left');

  await callAs(team.head);

  expect(await readMember(backend, team, assistant)).toMatchObject(REMOVED_STATUS);
});

test('refuses to remove the head coach', () =>
  expectRefusal(callAs(team.head, { membershipId: team.head.membershipId }), 'ownsTeam'));

test('refuses an unknown membershipId', () =>
  expectRefusal(callAs(team.head, { membershipId: randomUUID() }), 'memberNotFound'));

describe("a staff member's awards", () => {
  let award;

  beforeEach(async () => {
    const players = await addUnclaimedPlayers(backend, team, 1);
    await writeAwards(backend, team, players);
    [award] = await writeAwards(backend, team, players, {
      giverMembershipId: assistant.membershipId,
    });
  });

  async function listRevokedAwardIds() {
    const awards = await listAwards(backend, team);
    return awards.filter(({ revokedAt }) => revokedAt !== null).map(({ id }) => id);
  }

  test('stay by default', async () => {
    await callAs(team.head);

    expect(await listRevokedAwardIds()).toEqual([]);
  });

  test('are revoked with shouldRevokeAwards', async () => {
    await callAs(team.head, { shouldRevokeAwards: true });

    expect(await listRevokedAwardIds()).toEqual([award.id]);
  });

  test('are revoked by a repeated call after the removal has committed', async () => {
    await callAs(team.head);
    await callAs(team.head, { shouldRevokeAwards: true });

    expect(await listRevokedAwardIds()).toEqual([award.id]);
  });

  test('stay in a closed season', async () => {
    await advanceSeason(backend, team, []);

    await callAs(team.head, { shouldRevokeAwards: true });

    expect(await listRevokedAwardIds()).toEqual([]);
  });
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs(
  (overrides) => callAs(team.head, overrides),
  [{ membershipId: null }, { shouldRevokeAwards: 'yes' }],
);
