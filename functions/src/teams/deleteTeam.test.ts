import { getTeamPath } from '@varsity99/core';

import { handleDeleteTeam } from './deleteTeam';
import { giveAwards, readStats } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { findPathsContaining, interruptAfterWrites } from '../../../tests/support/deletionFixtures';
import { writeReaction } from '../../../tests/support/postFixtures';
import { addPostReport } from '../../../tests/support/postReportFixtures';
import { advanceSeason } from '../../../tests/support/seasonFixtures';
import {
  addClaimRequest,
  addMember,
  createTestTeam,
  readTeam,
} from '../../../tests/support/teamFixtures';
import { handleDeleteAccount } from '../accounts/deleteAccount';

const backend = createBackend();
const deleteTeam = backend.bindCallable('deleteTeam', handleDeleteTeam);
const deleteAccount = backend.bindCallable('deleteAccount', handleDeleteAccount);
let team;

beforeEach(async () => {
  team = await createTestTeam(backend);
});

function callAs(caller, overrides = {}) {
  return deleteTeam(caller, { teamId: team.teamId, ...overrides });
}

describe('a team with two seasons', () => {
  let player;

  beforeEach(async () => {
    player = await addMember(backend, team, 'player');
    const [award] = await giveAwards(backend, team, [player]);
    await writeReaction(backend, team, team.head, award.id);
    await addPostReport(backend, team, player, award.id);
    await addClaimRequest(backend, team);
    team = await advanceSeason(backend, team, [player]);
    await giveAwards(backend, team, [player]);
  });

  test('leaves no document of the team', async () => {
    await callAs(team.head);

    expect(await findPathsContaining(backend, [team.teamId])).toEqual([]);
  });

  test("keeps another team's documents", async () => {
    const otherTeam = await createTestTeam(backend);
    const pathsBefore = await findPathsContaining(backend, [otherTeam.teamId]);

    await callAs(team.head);

    expect(pathsBefore).toContain(`teams/${otherTeam.teamId}/settings/presets`);
    expect(await findPathsContaining(backend, [otherTeam.teamId])).toEqual(pathsBefore);
  });

  test('repeated calls complete a deletion that is interrupted at increasing write counts', async () => {
    let writeCount = 1;
    while (await interruptAfterWrites(writeCount, () => callAs(team.head))) writeCount += 1;

    expect(writeCount).toBeGreaterThan(3);
    expect(await findPathsContaining(backend, [team.teamId])).toEqual([]);
  });

  describe('after only the first write', () => {
    beforeEach(() => interruptAfterWrites(1, () => callAs(team.head)));

    test('only the head coach has access', async () => {
      const { membershipIdByUserId } = await readTeam(backend, team);
      const membership = await backend.readRecord(
        getTeamPath(team.teamId, 'memberships'),
        player.membershipId,
      );

      expect(Object.keys(membershipIdByUserId)).toEqual([team.head.userId]);
      expect(membership.status).toBe('removed');
    });

    test('a second call leaves the team document unchanged until its last commit', async () => {
      const { revision } = await readTeam(backend, team);

      await interruptAfterWrites(1, () => callAs(team.head));

      expect((await readTeam(backend, team)).revision).toBe(revision);
    });

    test('a former member cannot complete the deletion', () =>
      expectRefusal(callAs(player), 'notAllowed'));

    test('nobody can join', () =>
      expectRefusal(addMember(backend, team, 'player'), 'codeNotFound'));

    test('a pending award event writes no stats', async () => {
      await giveAwards(backend, team, [player]);

      expect((await readStats(backend, team, player)).awardCount).toBe(1);
    });

    test('the head coach cannot orphan the team by deleting their account', () =>
      expectRefusal(deleteAccount(team.head), 'ownsTeam'));

    test("deleting a player's account still deletes their data", async () => {
      await deleteAccount(player);

      expect(await findPathsContaining(backend, [player.userId, player.membershipId])).toEqual([]);
    });
  });
});

test('concurrent and repeated calls all succeed', async () => {
  await Promise.all([callAs(team.head), callAs(team.head)]);
  await callAs(team.head);

  expect(await readTeam(backend, team)).toBeUndefined();
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs((overrides) => callAs(team.head, overrides), [{ teamId: '' }, { teamId: null }]);
