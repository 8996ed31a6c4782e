import { giveAwards, readStats, revokeAward } from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { addMember, createTestTeam } from '../../../tests/support/teamFixtures';

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  team = await createTestTeam(backend);
  player = await addMember(backend, team, 'player');
});

async function readRatingAndOvr() {
  const stats = await readStats(backend, team, player);
  return [stats.categoryRatings.performance, stats.ovr];
}

test('case 8: a revoke returns the ratings to their previous values', async () => {
  await giveAwards(backend, team, [player]);
  expect(await readRatingAndOvr()).toEqual([9, 2]);

  const [secondAward] = await giveAwards(backend, team, [player]);
  expect(await readRatingAndOvr()).toEqual([17, 4]);

  await revokeAward(backend, secondAward);
  expect(await readRatingAndOvr()).toEqual([9, 2]);
});
