import { randomUUID } from 'node:crypto';

import { handleRevokeAwards } from './revokeAwards';
import { listAwards, readRevocationTimes, writeAwards } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testRefusedCallers } from '../../../tests/support/callableTests';
import {
  closeSeason,
  createTeamWithPlayer,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

function revokeAwards(caller, awards, overrides = {}, now = SEASON_START) {
  const input = {
    teamId: team.teamId,
    seasonId: team.seasonId,
    awardIds: awards.map(({ id }) => id),
    ...overrides,
  };
  return backend.bindCallable('revokeAwards', handleRevokeAwards)(caller, input, now);
}

test('the head coach revokes the listed awards of another giver', async () => {
  const awards = await writeAwards(backend, team, [player, player, player], {
    giverMembershipId: randomUUID(),
  });

  await revokeAwards(team.head, awards.slice(0, 2));

  expect(await readRevocationTimes(backend, awards)).toEqual([SEASON_START, SEASON_START, null]);
});

test('a repeated call keeps the first revokedAt', async () => {
  const awards = await writeAwards(backend, team, [player]);

  await revokeAwards(team.head, awards);
  await revokeAwards(team.head, awards, {}, SEASON_START + 1);

  expect(await readRevocationTimes(backend, awards)).toEqual([SEASON_START]);
});

test('unknown and duplicate ids do not stop the call or create an award', async () => {
  const [award] = await writeAwards(backend, team, [player]);

  await revokeAwards(team.head, [{ id: randomUUID() }, award, award]);

  expect(await listAwards(backend, team)).toEqual([{ ...award, revokedAt: SEASON_START }]);
});

testRefusedCallers({
  backend,
  getTeam: () => team,
  allowedRoles: ['head'],
  callAs: (caller) => revokeAwards(caller, [{ id: randomUUID() }]),
});

test.each([
  ['no ids', { awardIds: [] }, 'invalidInput'],
  ['an id that is a path', { awardIds: ['a/b/c'] }, 'invalidInput'],
  ['151 ids', { awardIds: Array(151).fill(randomUUID()) }, 'invalidInput'],
  ['an unknown team', { teamId: randomUUID() }, 'teamNotFound'],
])('refuses %s', async (_, overrides, errorCode) => {
  await expectRefusal(revokeAwards(team.head, [{ id: randomUUID() }], overrides), errorCode);
});

test('refuses a closed season', async () => {
  const awards = await writeAwards(backend, team, [player]);
  await closeSeason(backend, team);

  await expectRefusal(revokeAwards(team.head, awards), 'seasonClosed');
  expect(await readRevocationTimes(backend, awards)).toEqual([null]);
});
