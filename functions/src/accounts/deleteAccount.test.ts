import { randomUUID } from 'node:crypto';

import { getSeasonPath } from '@varsity99/core';

import { handleDeleteAccount } from './deleteAccount';
import {
  deliverAwardEvent,
  giveAwards,
  listAwards,
  listPosts,
  readStats,
  writeAwards,
} from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import {
  expectDeletedAuthRecord,
  findPathsContaining,
  interruptAfterWrites,
} from '../../../tests/support/deletionFixtures';
import { writeReaction } from '../../../tests/support/postFixtures';
import { addPostReport } from '../../../tests/support/postReportFixtures';
import { advanceSeason } from '../../../tests/support/seasonFixtures';
import { createGroup, writeSettingsList } from '../../../tests/support/settingsFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTeamInput,
  createTestTeam,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';
import { handleJoinTeam } from '../members/joinTeam';
import { handleCreateTeam } from '../teams/createTeam';
import { handleTransferTeamOwnership } from '../teams/transferTeamOwnership';

const backend = createBackend();
const deleteAccount = backend.bindCallable('deleteAccount', handleDeleteAccount);
const joinTeam = backend.bindCallable('joinTeam', handleJoinTeam);
let team;
let player;

beforeEach(async () => {
  const displayName = `Player ${randomUUID().slice(0, 8)}`;
  team = await createTestTeam(backend);
  player = { ...(await addMember(backend, team, 'player', { displayName })), displayName };
});

function findPlayerPaths(...otherIds) {
  return findPathsContaining(backend, [
    player.userId,
    player.displayName,
    player.membershipId,
    ...otherIds,
  ]);
}

/** Gives the player a ten-day streak, and documents in every collection of the season. */
async function addSeasonHistory(seasonKey) {
  for (const day of [12, 13, 14, 15, 16, 19, 20, 21, 22, 23]) {
    await giveAwards(backend, seasonKey, [player], {
      createdAt: Date.parse(`2026-10-${day}T17:00Z`),
    });
  }
  const [teammateAward] = await giveAwards(
    backend,
    seasonKey,
    await addUnclaimedPlayers(backend, team, 1),
  );
  await writeReaction(backend, seasonKey, player, teammateAward.id);
  await addPostReport(backend, seasonKey, player, teammateAward.id);
  await backend.db
    .collection(getSeasonPath(seasonKey, 'leaderboards').path)
    .add({ scoresByMembershipId: { [player.membershipId]: { value: 10, reachedAt: 1 } } });
}

test('a scan of the whole database finds neither the uid, the name nor the membership id', async () => {
  const { userId, displayName } = player;
  await addSeasonHistory(team);
  await addSeasonHistory(await advanceSeason(backend, team, [player]));
  await writeSettingsList(backend, team, 'groups', [createGroup('Varsity', [player])]);
  await backend.db.doc(`users/${userId}`).set({ displayName });
  await backend.db.doc(`users/${userId}/deviceTokens/phone`).set({ userId });
  await expectRefusal(joinTeam(player, { code: 'ZZZZZZ', displayName }), 'codeNotFound');
  const formerTeam = await createTestTeam(backend);
  const formerMember = await joinTeam(player, { code: formerTeam.playerCode, displayName });
  await giveAwards(backend, formerTeam, [formerMember], { isPublic: false });
  await markRemoved(backend, formerTeam, formerMember);
  await joinTeam(player, {
    code: (await createTestTeam(backend)).playerCode,
    displayName,
    isClaim: true,
  });
  const pathsBefore = await findPlayerPaths();

  await deleteAccount(player);

  expect(new Set(pathsBefore.map((path) => path.split('/').at(-2)))).toEqual(
    new Set([
      'accountLimits',
      'awardLedgers',
      'awards',
      'badgesEarned',
      'claimRequests',
      'deviceTokens',
      'feedPosts',
      'leaderboards',
      'memberships',
      'ovrSnapshots',
      'playerSeasonStats',
      'postReports',
      'reactions',
      'seasons',
      'settings',
      'teams',
      'users',
    ]),
  );
  expect(await findPlayerPaths(formerMember.membershipId)).toEqual([]);
  await expectDeletedAuthRecord(backend, player);
});

test("a former head coach's awards stay, without their uid or name", async () => {
  const transferTeamOwnership = backend.bindCallable(
    'transferTeamOwnership',
    handleTransferTeamOwnership,
  );
  const ownedTeam = await createTestTeam(backend, { displayName: 'Coach Okafor' });
  const { membershipId } = await addMember(backend, ownedTeam, 'assistant');
  const awards = await giveAwards(
    backend,
    ownedTeam,
    await addUnclaimedPlayers(backend, ownedTeam, 1),
  );
  await transferTeamOwnership(ownedTeam.head, { teamId: ownedTeam.teamId, membershipId });

  await deleteAccount(ownedTeam.head);

  expect(await findPathsContaining(backend, [ownedTeam.head.userId, 'Coach Okafor'])).toEqual([]);
  expect(await listAwards(backend, ownedTeam)).toEqual(awards);
  expect(await listPosts(backend, ownedTeam)).toHaveLength(1);
});

test('refuses the head coach of any team before the first write', async () => {
  await backend.bindCallable('createTeam', handleCreateTeam)(player, createTeamInput());

  await expectRefusal(
    interruptAfterWrites(0, () => deleteAccount(player)),
    'ownsTeam',
  );
});

test('concurrent and repeated calls all succeed', async () => {
  await giveAwards(backend, team, [player]);

  await Promise.all([deleteAccount(player), deleteAccount(player)]);
  await deleteAccount(player);

  await expectDeletedAuthRecord(backend, player);
});

test('deletes the caller, whatever userId the input holds', async () => {
  await deleteAccount(await backend.createAccount(), { userId: player.userId });

  expect((await readMember(backend, team, player)).status).toBe('active');
});

test('refuses input that is not an object', () =>
  expectRefusal(deleteAccount(player, 'all'), 'invalidInput'));

describe('an interrupted deletion', () => {
  test('has ended access with its first write', async () => {
    await interruptAfterWrites(1, () => deleteAccount(player));

    expect((await readTeam(backend, team)).membershipIdByUserId).not.toHaveProperty(player.userId);
  });

  test('makes a pending award event write nothing', async () => {
    const [award] = await writeAwards(backend, team, [player]);
    await interruptAfterWrites(1, () => deleteAccount(player));

    await deliverAwardEvent(backend, award);

    expect(await readStats(backend, team, player)).toBeUndefined();
    expect(await listPosts(backend, team)).toEqual([]);
  });

  test('completes when called again, whichever write it stopped at', async () => {
    const deletedIds = [];
    let writeCount = 0;
    let isInterrupted;
    do {
      const member = await addMember(backend, team, 'player');
      const [award] = await giveAwards(backend, team, [member]);
      await giveAwards(backend, team, [member, player], { batchSize: 6 });
      await writeReaction(backend, team, team.head, award.id);
      await addPostReport(backend, team, team.head, award.id);
      deletedIds.push(member.userId, member.membershipId, award.id);

      writeCount += 1;
      isInterrupted = await interruptAfterWrites(writeCount, () => deleteAccount(member));
      if (isInterrupted) {
        await expect(backend.auth.getUser(member.userId)).resolves.toBeDefined();
        await deleteAccount(member);
      }
      await expectDeletedAuthRecord(backend, member);
    } while (isInterrupted);

    expect(writeCount).toBeGreaterThan(10);
    expect(await findPathsContaining(backend, deletedIds)).toEqual([]);
  });
});
