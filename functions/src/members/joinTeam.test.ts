import { getTeamPath, LIMITS, listActivePlayers, listActiveStaff } from '@varsity99/core';

import { handleJoinTeam } from './joinTeam';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs } from '../../../tests/support/callableTests';
import {
  addUnclaimedPlayers,
  createTestTeam,
  listClaimRequests,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const joinTeam = backend.bindCallable('joinTeam', handleJoinTeam);
const DETAILS = { displayName: 'Sam Lee', jerseyNumber: '00', gradYear: 2028 };
let team;
let account;

beforeEach(async () => {
  team = await createTestTeam(backend);
  account = await backend.createAccount();
});

function joinAsPlayer(overrides = {}, caller = account) {
  return joinTeam(caller, { code: team.playerCode, ...DETAILS, ...overrides });
}

function joinAsStaff(staffRole, caller = account) {
  return joinTeam(caller, { code: team.staffCode, ...DETAILS, staffRole });
}

/** Returns the errorCode of each refused join. */
async function joinConcurrently(accountCount, joinAccount) {
  const accounts = await Promise.all(Array.from({ length: accountCount }, backend.createAccount));
  const results = await Promise.allSettled(accounts.map(joinAccount));
  return results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.details?.errorCode);
}

test('the player code adds a player with their details', async () => {
  expect(await readMember(backend, team, await joinAsPlayer())).toMatchObject({
    ...DETAILS,
    userId: account.userId,
    role: 'player',
    status: 'active',
  });
});

test.each(['assistant', 'teacher'])(
  'the staff code adds the role %s without player details',
  async (role) => {
    expect(await readMember(backend, team, await joinAsStaff(role))).toMatchObject({
      role,
      jerseyNumber: null,
      gradYear: null,
    });
  },
);

test('the staff code requires staffRole', () =>
  expectRefusal(joinAsStaff(null), 'staffRoleRequired'));

test('the player code grants no staff role', () =>
  expectRefusal(joinAsPlayer({ staffRole: 'assistant' }), 'staffCodeRequired'));

test('concurrent and repeated calls create one membership', async () => {
  const [firstResult, secondResult] = await Promise.all([joinAsPlayer(), joinAsPlayer()]);

  expect(secondResult).toEqual(firstResult);
  expect(await joinAsPlayer()).toEqual(firstResult);
  expect(listActivePlayers(await readTeam(backend, team))).toHaveLength(1);
});

test('refuses a deleted account', async () => {
  await backend.auth.deleteUser(account.userId);

  await expectRefusal(joinAsPlayer(), 'signedOut');
});

describe('limits', () => {
  test('of 40 simultaneous joins for the last 10 slots, exactly 10 succeed', async () => {
    await addUnclaimedPlayers(backend, team, 140);

    const errorCodes = await joinConcurrently(40, (caller) => joinAsPlayer({}, caller));

    expect(errorCodes).toEqual(Array(30).fill('teamFull'));
    expect(listActivePlayers(await readTeam(backend, team))).toHaveLength(150);
    expect(await backend.listRecords(getTeamPath(team.teamId, 'memberships'))).toHaveLength(151);
  });

  test('the limit of 20 staff includes the head coach', async () => {
    const errorCodes = await joinConcurrently(20, (caller) => joinAsStaff('teacher', caller));

    expect(errorCodes).toEqual(['staffFull']);
    expect(listActiveStaff(await readTeam(backend, team))).toHaveLength(20);
  });
});

describe('rejoining', () => {
  test('a player who left regains their membership and role, even with the staff code', async () => {
    const player = await joinAsPlayer();
    await markRemoved(backend, team, player, 'left');

    expect(await joinAsStaff('assistant')).toEqual(player);
    expect(await readMember(backend, team, player)).toMatchObject({
      role: 'player',
      status: 'active',
      removalReason: null,
    });
  });

  test('a teacher who left cannot choose another role', async () => {
    await markRemoved(backend, team, await joinAsStaff('teacher'), 'left');

    expect(await readMember(backend, team, await joinAsStaff('assistant'))).toMatchObject({
      role: 'teacher',
      status: 'active',
    });
  });

  test('a staff member who left needs the staff code', async () => {
    await markRemoved(backend, team, await joinAsStaff('assistant'), 'left');

    await expectRefusal(joinAsPlayer(), 'staffCodeRequired');
  });

  test('a removed member cannot rejoin', async () => {
    await markRemoved(backend, team, await joinAsPlayer());

    await expectRefusal(joinAsPlayer(), 'removedFromTeam');
  });

  test('a player who left needs an open slot', async () => {
    await markRemoved(backend, team, await joinAsPlayer(), 'left');
    await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount);

    await expectRefusal(joinAsPlayer(), 'teamFull');
  });
});

describe('claim requests', () => {
  test.each([{ displayName: 'pláyer  001' }, { isClaim: true }])(
    'a join with %j becomes a request, also on a full team',
    async (overrides) => {
      await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount);

      expect(await joinAsPlayer(overrides)).toEqual({ teamId: team.teamId, membershipId: null });
      expect(await listClaimRequests(backend, team)).toMatchObject([
        { userId: account.userId, status: 'pending' },
      ]);
      expect((await readTeam(backend, team)).membershipIdByUserId).not.toHaveProperty(
        account.userId,
      );
    },
  );

  test('joining as a new player deletes the earlier request', async () => {
    await joinAsPlayer({ isClaim: true });
    await joinAsPlayer();

    expect(await listClaimRequests(backend, team)).toEqual([]);
  });
});

testInvalidInputs(joinAsPlayer, [
  { code: 'ABC' },
  { displayName: 'S' },
  { displayName: 'S'.repeat(31) },
  { jerseyNumber: '1000' },
  { gradYear: 28 },
  { staffRole: 'head' },
]);
