import { getSeasonPath, getTeamPath, listActivePlayers } from '@varsity99/core';

import { handleDeleteAccount } from './deleteAccount';
import {
  deliverAwardEvent,
  giveAwards,
  listAwards,
  listPosts,
  revokeAward,
  writeAwards,
} from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { writeReaction } from '../../../tests/support/postFixtures';
import { addPostReport } from '../../../tests/support/postReportFixtures';
import { advanceSeason, readSeason } from '../../../tests/support/seasonFixtures';
import { readSettingsList, writeSettingsList } from '../../../tests/support/settingsFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const deleteAccount = backend.bindCallable('deleteAccount', handleDeleteAccount);
let team;
let player;
let teammates;
let teammateIds;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
  teammates = await addUnclaimedPlayers(backend, team, 5);
  teammateIds = teammates.map(({ membershipId }) => membershipId);
});

async function addReactionAndReport(postId) {
  await writeReaction(backend, team, team.head, postId);
  await addPostReport(backend, team, team.head, postId);
}

async function countReactionsAndReports() {
  const reactions = await backend.listRecords(getSeasonPath(team, 'reactions'));
  const reports = await backend.listRecords(getTeamPath(team.teamId, 'postReports'));
  return [reactions.length, reports.length];
}

async function expectOnePostOfTeammates() {
  const posts = await listPosts(backend, team);
  expect(posts).toHaveLength(1);
  expect(new Set(posts[0].playerMembershipIds)).toEqual(new Set(teammateIds));
  expect(posts[0].recipients).toHaveLength(teammates.length);
}

test('case 14: one of 150 players deletes their account', async () => {
  await addUnclaimedPlayers(backend, team, 144);
  await giveAwards(backend, team, [player, teammates[0]]);
  const leaderboardsPath = getSeasonPath(team, 'leaderboards');
  const score = { value: 10, reachedAt: 1 };
  await backend.db
    .collection(leaderboardsPath.path)
    .add({ scoresByMembershipId: { [player.membershipId]: score, [teammateIds[0]]: score } });
  await expectRefusal(addMember(backend, team, 'player'), 'teamFull');

  await deleteAccount(player);

  expect(listActivePlayers(await readTeam(backend, team))).toHaveLength(149);
  expect(await backend.listRecords(getSeasonPath(team, 'playerSeasonStats'))).toMatchObject([
    { membershipId: teammateIds[0] },
  ]);
  expect(await backend.listRecords(leaderboardsPath)).toEqual([
    { scoresByMembershipId: { [teammateIds[0]]: score } },
  ]);
  await addMember(backend, team, 'player');
  expect(listActivePlayers(await readTeam(backend, team))).toHaveLength(150);
});

test.each([0, 3])(
  'a shared post with the player at index %i stays for the teammates',
  async (index) => {
    const [firstAward] = await giveAwards(backend, team, teammates.toSpliced(index, 0, player));
    await addReactionAndReport(firstAward.id);

    await deleteAccount(player);

    await expectOnePostOfTeammates();
    expect(await countReactionsAndReports()).toEqual([1, 1]);
  },
);

test("the teammates get their shared post when the player's event, the batch's first, is pending", async () => {
  const awards = await writeAwards(backend, team, [player, ...teammates]);

  await deleteAccount(player);
  for (const award of awards) await deliverAwardEvent(backend, award);

  await expectOnePostOfTeammates();
});

test.each([
  ['an individual post', async () => (await giveAwards(backend, team, [player]))[0].id],
  [
    "a revoked award's post",
    async () => {
      const [award] = await giveAwards(backend, team, [player]);
      await revokeAward(backend, award);
      return award.id;
    },
  ],
  [
    'a shared post with no teammate left',
    async () => {
      const awards = await giveAwards(backend, team, [...teammates, player]);
      for (const award of awards.slice(0, -1)) await revokeAward(backend, award);
      return awards[0].id;
    },
  ],
])("deletes other members' reactions and reports on %s", async (_, createPost) => {
  await addReactionAndReport(await createPost());

  await deleteAccount(player);

  expect(await listPosts(backend, team)).toEqual([]);
  expect(await countReactionsAndReports()).toEqual([0, 0]);
});

test('groups and closed rosters keep the teammates', async () => {
  await writeSettingsList(backend, team, 'groups', [
    { name: 'Varsity', membershipIds: [player.membershipId, ...teammateIds] },
  ]);
  await advanceSeason(backend, team, [player, ...teammates]);

  await deleteAccount(player);

  const season = await readSeason(backend, team);
  expect(season.rosterMembershipIds).toEqual(teammateIds);
  expect(await readSettingsList(backend, team, 'groups')).toEqual([
    { name: 'Varsity', membershipIds: teammateIds },
  ]);
});

test("deletes several pages of awards, and keeps a teammate's", async () => {
  await writeAwards(backend, team, Array(350).fill(player), { isPublic: false });
  await writeAwards(backend, team, Array(350).fill(player), { isPublic: false });
  const teammateAwards = await giveAwards(backend, team, [teammates[0]]);

  await deleteAccount(player);

  expect(await listAwards(backend, team)).toEqual(teammateAwards);
});
