import { Transaction } from 'firebase-admin/firestore';

import { storeSeasonLeaderboards } from './storeSeasonLeaderboards';
import {
  deliverAwardEvent,
  deliverAwardEventsConcurrently,
  giveAwards,
  giveAwardsAt,
  listPosts,
  revokeAward,
  revokeAwardsConcurrently,
  writeAwards,
} from '../../../tests/support/awardFixtures';
import { createBackend } from '../../../tests/support/backend';
import { deleteMemberEntry } from '../../../tests/support/deletionFixtures';
import {
  closeSeason,
  createTeamWithPlayer,
  listLeaderboards,
  readPointsByLeaderboardId,
  SEASON_START,
} from '../../../tests/support/seasonFixtures';
import { countServerOperations } from '../../../tests/support/serverOperations';
import { addUnclaimedPlayers } from '../../../tests/support/teamFixtures';

const SUNDAY_NOON = Date.parse('2026-10-11T17:00Z');
const MONDAY_NOON = Date.parse('2026-10-12T17:00Z');

const backend = createBackend();
let team;
let player;

beforeEach(async () => {
  ({ team, player } = await createTeamWithPlayer(backend));
});

afterEach(() => jest.restoreAllMocks());

function writeSundayAwards(players) {
  return writeAwards(backend, team, players, { createdAt: SUNDAY_NOON });
}

function runMondayRollover() {
  return storeSeasonLeaderboards(backend.db, team, MONDAY_NOON);
}

async function giveAwardsBeforeRollover(playerCount) {
  const awards = await writeSundayAwards(await addUnclaimedPlayers(backend, team, playerCount));
  await deliverAwardEventsConcurrently(backend, awards, SUNDAY_NOON);
  await runMondayRollover();
  return awards;
}

/** Lists the scores of each stored board, the daily boards first. */
async function listScoreMaps() {
  return (await listLeaderboards(backend, team)).map((board) => board.scoresByMembershipId);
}

async function listRowCounts() {
  return (await listScoreMaps()).map((scores) => Object.keys(scores).length);
}

async function countDocumentReads(operation) {
  return (await countServerOperations(operation)).readCount;
}

test("a revoke corrects the value and time of that player's rows only", async () => {
  const [teammate] = await addUnclaimedPlayers(backend, team, 1);
  await giveAwards(backend, team, [player, teammate], { createdAt: SUNDAY_NOON, points: 3 });
  const [laterAward] = await giveAwardsAt(backend, team, player, ['2026-10-11T20:00Z']);
  await runMondayRollover();

  await revokeAward(backend, laterAward, MONDAY_NOON);

  const score = { value: 3, reachedAt: SUNDAY_NOON };
  const expectedScores = { [player.membershipId]: score, [teammate.membershipId]: score };
  expect(await listScoreMaps()).toEqual([expectedScores, expectedScores]);
});

test("concurrent revokes of yesterday's 150-player award empty the boards without locking them", async () => {
  const awards = await giveAwardsBeforeRollover(150);
  expect(await listRowCounts()).toEqual([150, 150]);
  const transactionGet = jest.spyOn(Transaction.prototype, 'get');

  await revokeAwardsConcurrently(backend, awards, MONDAY_NOON);

  expect(await listRowCounts()).toEqual([0, 0]);
  expect(await listPosts(backend, team)).toEqual([]);
  const lockedCollectionIds = transactionGet.mock.calls.map(([target]) => target.parent?.id);
  expect(lockedCollectionIds).not.toContain('leaderboards');
});

test.each([1, 20])(
  "revoking one of yesterday's %i awards reads at most 8 documents",
  async (playerCount) => {
    const [award] = await giveAwardsBeforeRollover(playerCount);

    const readCount = await countDocumentReads(() => revokeAward(backend, award, MONDAY_NOON));

    expect(readCount).toBeGreaterThan(0);
    expect(readCount).toBeLessThanOrEqual(8);
    expect(await listRowCounts()).toEqual([playerCount - 1, playerCount - 1]);
  },
);

test("a late event creates the board of a day that had no points, and not the open week's", async () => {
  const [award] = await writeAwards(backend, team, [player], { createdAt: SEASON_START });
  await storeSeasonLeaderboards(backend.db, team, SUNDAY_NOON);

  await deliverAwardEvent(backend, award, SUNDAY_NOON);

  expect(await listLeaderboards(backend, team)).toMatchObject([
    {
      id: 'daily_2026-10-05',
      leaderboardType: 'daily',
      endsAt: Date.parse('2026-10-06T05:00Z'),
      scoresByMembershipId: { [player.membershipId]: { value: 10 } },
    },
  ]);
});

test('late events for a closed season correct only the periods that ended before it', async () => {
  const [sundayAward] = await writeSundayAwards([player]);
  const [mondayAward] = await writeAwards(backend, team, [player], { createdAt: MONDAY_NOON });
  await closeSeason(backend, team, MONDAY_NOON);

  await deliverAwardEventsConcurrently(
    backend,
    [sundayAward, mondayAward],
    Date.parse('2026-10-20T17:00Z'),
  );

  expect(await readPointsByLeaderboardId(backend, team, player)).toEqual({
    'daily_2026-10-11': 10,
    'weekly_2026-10-05': 10,
  });
});

test('events that overlap the rollover all reach the boards', async () => {
  const awards = await writeSundayAwards(await addUnclaimedPlayers(backend, team, 10));

  await Promise.all([
    deliverAwardEventsConcurrently(backend, awards, SUNDAY_NOON),
    runMondayRollover(),
  ]);

  expect(await listRowCounts()).toEqual([10, 10]);
});

test('a late event writes no row for a deleted player', async () => {
  const [award] = await writeSundayAwards([player]);
  await runMondayRollover();
  await deleteMemberEntry(backend, team, player);

  await deliverAwardEvent(backend, award, MONDAY_NOON);

  expect(await listLeaderboards(backend, team)).toEqual([]);
});
