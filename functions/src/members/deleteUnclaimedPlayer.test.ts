import { handleDeleteUnclaimedPlayer } from './deleteUnclaimedPlayer';
import { giveAwards, listPosts } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import { findPathsContaining, interruptAfterWrites } from '../../../tests/support/deletionFixtures';
import {
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  listSortedIds,
  markRemoved,
  readMember,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const deleteUnclaimedPlayer = backend.bindCallable(
  'deleteUnclaimedPlayer',
  handleDeleteUnclaimedPlayer,
);
let team;
let player;
let teammates;

beforeEach(async () => {
  team = await createTestTeam(backend);
  [player, ...teammates] = await addUnclaimedPlayers(backend, team, 6);
  await markRemoved(backend, team, player);
});

function callAs(caller, overrides = {}) {
  return deleteUnclaimedPlayer(caller, {
    teamId: team.teamId,
    membershipId: player.membershipId,
    ...overrides,
  });
}

test('no document refers to the player afterwards', async () => {
  await giveAwards(backend, team, [player]);

  await callAs(team.head);

  expect(await findPathsContaining(backend, [player.membershipId])).toEqual([]);
});

test('teammates keep a shared post', async () => {
  await giveAwards(backend, team, [player, ...teammates]);

  await callAs(team.head);

  const [post] = await listPosts(backend, team);
  expect(post.playerMembershipIds.sort()).toEqual(listSortedIds(teammates));
});

test('a repeated call completes an interrupted deletion', async () => {
  await giveAwards(backend, team, [player]);
  expect(await interruptAfterWrites(3, () => callAs(team.head))).toBe(true);

  await callAs(team.head);

  expect(await findPathsContaining(backend, [player.membershipId])).toEqual([]);
});

test('an interrupted deletion leaves the player listed', async () => {
  await giveAwards(backend, team, [player]);

  await interruptAfterWrites(3, () => callAs(team.head));

  expect((await readMember(backend, team, player)).status).toBe('removed');
});

test('a call for a deleted player succeeds', async () => {
  await callAs(team.head);

  await expect(callAs(team.head)).resolves.toBeUndefined();
});

test('refuses an active player', () =>
  expectRefusal(callAs(team.head, { membershipId: teammates[0].membershipId }), 'notAllowed'));

test('refuses a removed player who has an account', async () => {
  const member = await addMember(backend, team, 'player');
  await markRemoved(backend, team, member);

  await expectRefusal(callAs(team.head, { membershipId: member.membershipId }), 'notAllowed');
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head'], callAs });
testInvalidInputs(
  (overrides) => callAs(team.head, overrides),
  [{ membershipId: 'a/b' }, { teamId: null }],
);
