import { randomUUID } from 'node:crypto';

import { revokeAwardsOfGiver } from './revocations';
import { readRevocationTimes, writeAwards } from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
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

function revokeHeadCoachAwards(now) {
  return revokeAwardsOfGiver(backend.db, team, team.head.membershipId, now);
}

test("revokes all 2,000 awards of a giver and none of another's", async () => {
  const batches = await Promise.all(
    Array.from({ length: 20 }, () => writeAwards(backend, team, Array(100).fill(player))),
  );
  const otherAwards = await writeAwards(backend, team, [player], {
    giverMembershipId: randomUUID(),
  });

  await revokeHeadCoachAwards(SEASON_START);

  expect(await readRevocationTimes(backend, batches.flat())).toEqual(
    Array(2000).fill(SEASON_START),
  );
  expect(await readRevocationTimes(backend, otherAwards)).toEqual([null]);
});

test('a repeated call keeps the first revokedAt', async () => {
  const awards = await writeAwards(backend, team, [player]);

  await revokeHeadCoachAwards(SEASON_START);
  await revokeHeadCoachAwards(SEASON_START + 1);

  expect(await readRevocationTimes(backend, awards)).toEqual([SEASON_START]);
});

test('revokes nothing in a closed season', async () => {
  const awards = await writeAwards(backend, team, [player]);
  await closeSeason(backend, team);

  await revokeHeadCoachAwards(SEASON_START);

  expect(await readRevocationTimes(backend, awards)).toEqual([null]);
});
