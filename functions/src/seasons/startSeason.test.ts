import { randomUUID } from 'node:crypto';

import { getTeamPath } from '@varsity99/core';

import { handleStartSeason } from './startSeason';
import { giveAwards, readStats } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import {
  closeSeason,
  createTeamWithPlayer,
  readSeason,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { addUnclaimedPlayers, readTeam } from '../../../tests/support/teamFixtures';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

const NEXT_SEASON = { seasonId: randomUUID(), name: 'Spring 2027', startDate: '2027-02-01' };

function startSeason(caller, overrides = {}) {
  const input = { teamId: team.teamId, ...NEXT_SEASON, ...overrides };
  return backend.bindCallable('startSeason', handleStartSeason)(
    caller,
    input,
    Date.parse('2027-02-01T18:00Z'),
  );
}

async function readMemberStatus({ membershipId }) {
  return (await readTeam(backend, team)).membersById[membershipId].status;
}

test('refuses while a season is active', async () => {
  await expectRefusal(startSeason(team.head), 'seasonStillActive');
});

describe('between seasons', () => {
  let nextSeasonTeam;

  beforeEach(async () => {
    await giveAwards(backend, team, [player], { createdAt: SEASON_START });
    await closeSeason(backend, team);
    nextSeasonTeam = { ...team, seasonId: NEXT_SEASON.seasonId };
  });

  test('creates the active season', async () => {
    await startSeason(team.head);

    expect((await readTeam(backend, team)).activeSeasonId).toBe(NEXT_SEASON.seasonId);
    expect(await readSeason(backend, nextSeasonTeam)).toMatchObject({
      name: 'Spring 2027',
      startDate: '2027-02-01',
      status: 'active',
      nextRolloverAt: Date.parse('2027-02-02T06:00Z'),
    });
  });

  test('a player starts the new season at zero and keeps the old stats', async () => {
    await startSeason(team.head);
    await giveAwards(backend, nextSeasonTeam, [player], { points: 1 });

    expect((await readStats(backend, nextSeasonTeam, player)).categoryPoints.performance).toBe(1);
    expect((await readStats(backend, team, player)).categoryPoints.performance).toBe(10);
  });

  test("removes graduates, keeps them on the closed season's roster and skips unknown ids", async () => {
    const [returningPlayer] = await addUnclaimedPlayers(backend, team, 1);

    await startSeason(team.head, { graduateMembershipIds: [player.membershipId, randomUUID()] });

    expect(await readMemberStatus(player)).toBe('removed');
    expect(await readMemberStatus(returningPlayer)).toBe('active');
    expect((await readSeason(backend, team)).rosterMembershipIds).toEqual([player.membershipId]);
  });

  test('concurrent and repeated calls start one season and remove nobody else', async () => {
    await Promise.all([startSeason(team.head), startSeason(team.head)]);
    await startSeason(team.head, { graduateMembershipIds: [player.membershipId] });

    expect(await backend.listRecords(getTeamPath(team.teamId, 'seasons'))).toHaveLength(2);
    expect(await readMemberStatus(player)).toBe('active');
  });

  test("a closed season's id does not reopen it", async () => {
    await startSeason(team.head, { seasonId: team.seasonId });

    expect((await readSeason(backend, team)).status).toBe('closed');
    expect((await readTeam(backend, team)).activeSeasonId).toBeNull();
  });

  test('refuses a staff member among the graduates, and removes nobody', async () => {
    const graduateMembershipIds = [player.membershipId, team.head.membershipId];

    await expectRefusal(startSeason(team.head, { graduateMembershipIds }), 'invalidInput');
    expect(await readMemberStatus(player)).toBe('active');
  });

  testRefusedCallers({
    backend,
    getTeam: () => team,
    allowedRoles: ['head'],
    callAs: (caller) => startSeason(caller),
  });

  testInvalidInputs(
    (overrides) => startSeason(team.head, overrides),
    [{ name: ' ' }, { startDate: '2027-02-30' }, { graduateMembershipIds: ['senior'] }],
  );
});
