import { randomUUID } from 'node:crypto';

import { getTeamPath, LIMITS } from '@varsity99/core';

import { handleImportPlayers } from './importPlayers';
import { handleResolveClaimRequests } from './resolveClaimRequests';
import { giveAwards, readStats } from '../../../tests/support/awardFixtures';
import { createBackend, expectRefusal } from '../../../tests/support/backend';
import { testInvalidInputs, testRefusedCallers } from '../../../tests/support/callableTests';
import {
  addClaimRequest,
  addMember,
  addUnclaimedPlayers,
  createTestTeam,
  listClaimRequests,
  markRemoved,
  readMember,
  readTeam,
} from '../../../tests/support/teamFixtures';

const backend = createBackend();
const resolveClaimRequests = backend.bindCallable(
  'resolveClaimRequests',
  handleResolveClaimRequests,
);
const importPlayers = backend.bindCallable('importPlayers', handleImportPlayers);
const REQUEST_DETAILS = { displayName: 'Sammy', jerseyNumber: '7', gradYear: 2028 };
let team;
let importedPlayer;
let claimant;

beforeEach(async () => {
  team = await createTestTeam(backend);
  importedPlayer = { membershipId: randomUUID(), displayName: 'Sam Lee', jerseyNumber: '0' };
  await importPlayers(team.head, { teamId: team.teamId, players: [importedPlayer] });
  claimant = await addClaimRequest(backend, team, REQUEST_DETAILS);
});

function createLink({ userId } = claimant, { membershipId } = importedPlayer) {
  return { action: 'link', userId, membershipId };
}

function createDecision(action, { userId } = claimant) {
  return action === 'link' ? createLink({ userId }) : { action, userId };
}

function callAs(caller, decisions = [createLink()]) {
  return resolveClaimRequests(caller, { teamId: team.teamId, decisions });
}

async function readMemberKey({ userId }) {
  return { membershipId: (await readTeam(backend, team)).membershipIdByUserId[userId] };
}

describe('link', () => {
  test('a claimed player keeps their points', async () => {
    await giveAwards(backend, team, [importedPlayer]);

    await callAs(team.head);

    const stats = await readStats(backend, team, await readMemberKey(claimant));
    expect(stats.categoryPoints.performance).toBe(10);
  });

  test("keeps the coach's details and fills only the blank ones", async () => {
    await callAs(await addMember(backend, team, 'assistant'));

    expect(await readMember(backend, team, importedPlayer)).toMatchObject({
      userId: claimant.userId,
      displayName: 'Sam Lee',
      jerseyNumber: '0',
      gradYear: 2028,
    });
    expect(await listClaimRequests(backend, team)).toEqual([]);
  });

  test('works on a full team', async () => {
    await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount - 1);

    await callAs(team.head);

    expect((await readMember(backend, team, importedPlayer)).userId).toBe(claimant.userId);
  });

  test('refuses two links to one player in one call', async () => {
    const otherLink = createLink(await addClaimRequest(backend, team));

    await expectRefusal(callAs(team.head, [createLink(), otherLink]), 'playerAlreadyClaimed');

    expect(await listClaimRequests(backend, team)).toHaveLength(2);
  });

  test('refuses one of two concurrent links to one player', async () => {
    const otherLink = createLink(await addClaimRequest(backend, team));

    await expectRefusal(
      Promise.all([callAs(team.head), callAs(team.head, [otherLink])]),
      'playerAlreadyClaimed',
    );

    expect(await listClaimRequests(backend, team)).toHaveLength(1);
  });

  test('refuses a staff membership', () =>
    expectRefusal(callAs(team.head, [createLink(claimant, team.head)]), 'playerAlreadyClaimed'));

  test('refuses a removed player', async () => {
    await markRemoved(backend, team, importedPlayer);

    await expectRefusal(callAs(team.head), 'memberNotFound');
  });
});

describe('admit', () => {
  test("adds a new player with the request's details", async () => {
    await callAs(team.head, [createDecision('admit')]);

    expect(await readMember(backend, team, await readMemberKey(claimant))).toMatchObject({
      ...REQUEST_DETAILS,
      role: 'player',
      status: 'active',
    });
    expect(await listClaimRequests(backend, team)).toEqual([]);
  });

  test('applies no decision when the admissions exceed the open slots', async () => {
    await addUnclaimedPlayers(backend, team, LIMITS.maxPlayerCount - 2);
    const otherAdmission = createDecision('admit', await addClaimRequest(backend, team));

    await expectRefusal(callAs(team.head, [createDecision('admit'), otherAdmission]), 'teamFull');

    expect(await listClaimRequests(backend, team)).toHaveLength(2);
  });
});

test('decline marks the request and grants no membership', async () => {
  await callAs(team.head, [createDecision('decline')]);

  expect(await listClaimRequests(backend, team)).toMatchObject([{ status: 'declined' }]);
  expect((await readMemberKey(claimant)).membershipId).toBeUndefined();
});

test.each(['link', 'admit', 'decline'])('a repeated %s changes no membership', async (action) => {
  const membershipsPath = getTeamPath(team.teamId, 'memberships');
  await callAs(team.head, [createDecision(action)]);
  const membershipsBefore = await backend.listRecords(membershipsPath);

  await callAs(team.head, [createDecision(action)]);

  expect(await backend.listRecords(membershipsPath)).toEqual(membershipsBefore);
});

test('skips a user without a pending request and applies the other decisions', async () => {
  const account = await backend.createAccount();

  await callAs(team.head, [createDecision('admit', account), createLink()]);

  expect((await readMemberKey(account)).membershipId).toBeUndefined();
  expect((await readMemberKey(claimant)).membershipId).toBe(importedPlayer.membershipId);
});

testRefusedCallers({ backend, getTeam: () => team, allowedRoles: ['head', 'assistant'], callAs });
testInvalidInputs(
  ({ decisions }) => callAs(team.head, decisions),
  [
    { decisions: [] },
    { decisions: [{ action: 'ban', userId: 'user1' }] },
    { decisions: [{ action: 'link', userId: 'user1' }] },
    { decisions: [{ action: 'admit', userId: 'a/b' }] },
    {
      decisions: [
        { action: 'admit', userId: 'user1' },
        { action: 'decline', userId: 'user1' },
      ],
    },
  ],
);
