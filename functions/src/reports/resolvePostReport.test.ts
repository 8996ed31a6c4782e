import { randomUUID } from 'node:crypto';

import { getSeasonPath, getTeamPath } from '@varsity99/core';

import { handleResolvePostReport } from './resolvePostReport';
import {
  giveAwards,
  listAwards,
  listPosts,
  readRevocationTimes,
} from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testRefusedCallers } from '../../../tests/support/callableTests';
import { addPostReport } from '../../../tests/support/postReportFixtures';
import {
  closeSeason,
  createTeamWithPlayer,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers } from '../../../tests/support/teamFixtures';
import { getCollection } from '../common/collections';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

function resolveReport(caller, reportId, action) {
  return backend.bindCallable('resolvePostReport', handleResolvePostReport)(
    caller,
    { teamId: team.teamId, reportId, action },
    SEASON_START,
  );
}

function writeReport(postId, seasonId = team.seasonId) {
  return addPostReport(backend, { ...team, seasonId }, player, postId);
}

async function giveReportedAward(players = [player]) {
  const awards = await giveAwards(backend, team, players);
  return { awards, reportId: await writeReport(awards[0].id) };
}

async function listReportIds() {
  const reports = await backend.listRecords(getTeamPath(team.teamId, 'postReports'));
  return reports.map(({ id }) => id).sort();
}

test('dismiss deletes every report of that post and season, and revokes nothing', async () => {
  const { awards, reportId } = await giveReportedAward();
  await writeReport(awards[0].id);
  const otherReportIds = [
    await writeReport(randomUUID()),
    await writeReport(awards[0].id, randomUUID()),
  ];

  await resolveReport(team.head, reportId, 'dismiss');

  expect(await listReportIds()).toEqual(otherReportIds.sort());
  expect(await readRevocationTimes(backend, awards)).toEqual([null]);
});

test.each([
  ["only an individual post's own award", [SEASON_START, null]],
  ['every award of a team post', Array(6).fill(SEASON_START)],
])('revoke deletes the report and revokes %s', async (_, expectedTimes) => {
  const { awards, reportId } = await giveReportedAward(
    await addUnclaimedPlayers(backend, team, expectedTimes.length),
  );

  await resolveReport(team.head, reportId, 'revoke');

  expect(await readRevocationTimes(backend, awards)).toEqual(expectedTimes);
  expect(await listReportIds()).toEqual([]);
});

test.each(['revoke', 'removeNote', 'dismiss'])(
  '%s deletes the report of a deleted post',
  async (action) => {
    await resolveReport(team.head, await writeReport(randomUUID()), action);

    expect(await listReportIds()).toEqual([]);
  },
);

test('a badge post can only be dismissed', async () => {
  const id = `${player.membershipId}_alpha`;
  await getCollection(backend.db, getSeasonPath(team, 'feedPosts'))
    .doc(id)
    .set({ id, postType: 'badge', badgeCode: 'alpha' });
  const reportId = await writeReport(id);

  await expectRefusal(resolveReport(team.head, reportId, 'revoke'), 'invalidInput');
  expect(await listReportIds()).toEqual([reportId]);

  await resolveReport(team.head, reportId, 'dismiss');
  expect(await listReportIds()).toEqual([]);
});

test("a closed season's post cannot be revoked", async () => {
  const { awards, reportId } = await giveReportedAward();
  await closeSeason(backend, team);

  await expectRefusal(resolveReport(team.head, reportId, 'revoke'), 'seasonClosed');
  await resolveReport(team.head, reportId, 'dismiss');

  expect(await listReportIds()).toEqual([]);
  expect(await readRevocationTimes(backend, awards)).toEqual([null]);
});

describe("removeNote on a closed season's team post", () => {
  beforeEach(async () => {
    const players = await addUnclaimedPlayers(backend, team, 6);
    const [award] = await giveAwards(backend, team, players, { note: 'Passed the retake' });
    const reportId = await writeReport(award.id);
    await closeSeason(backend, team);
    await resolveReport(team.head, reportId, 'removeNote');
  });

  test('erases the note from the post and its awards', async () => {
    expect(await listPosts(backend, team)).toMatchObject([{ note: null }]);
    expect(await listAwards(backend, team)).toMatchObject(Array(6).fill({ note: null }));
  });

  test('keeps the points', async () => {
    expect(await listPosts(backend, team)).toMatchObject([{ points: 10 }]);
    expect(await listAwards(backend, team)).toMatchObject(Array(6).fill({ revokedAt: null }));
  });

  test('deletes the report', async () => {
    expect(await listReportIds()).toEqual([]);
  });
});

test('removeNote erases the note from every post of a small batch', async () => {
  const players = await addUnclaimedPlayers(backend, team, 3);
  const awards = await giveAwards(backend, team, players, { note: 'Passed the retake' });

  await resolveReport(team.head, await writeReport(awards[1].id), 'removeNote');

  expect(await listPosts(backend, team)).toMatchObject(Array(3).fill({ note: null }));
});

test('a call for a resolved report changes nothing', async () => {
  const { awards, reportId } = await giveReportedAward();
  await resolveReport(team.head, reportId, 'dismiss');
  const laterReportId = await writeReport(awards[0].id);

  await resolveReport(team.head, reportId, 'revoke');

  expect(await listReportIds()).toEqual([laterReportId]);
  expect(await readRevocationTimes(backend, awards)).toEqual([null]);
});

testRefusedCallers({
  backend,
  getTeam: () => team,
  allowedRoles: ['head'],
  callAs: (caller) => resolveReport(caller, randomUUID(), 'dismiss'),
});

test.each([
  ['an unknown action', randomUUID(), 'hide'],
  ['a reportId that is a path', 'a/b/c', 'dismiss'],
])('refuses %s', async (_, reportId, action) => {
  await expectRefusal(resolveReport(team.head, reportId, action), 'invalidInput');
});
