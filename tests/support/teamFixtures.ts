import { randomUUID } from 'node:crypto';

import { getRootPath, getTeamPath } from '@varsity99/core';

import { handleJoinTeam } from '../../functions/src/members/joinTeam';
import {
  readMembership,
  writeMembership,
  writeNewMembership,
} from '../../functions/src/members/memberships';
import { handleCreateTeam } from '../../functions/src/teams/createTeam';
import { commitTeamChange } from '../../functions/src/teams/teamChange';

export function createTeamInput(overrides = {}) {
  return {
    teamId: randomUUID(),
    name: 'Eagles Football',
    sport: 'Football',
    seasonName: 'Fall 2026',
    seasonStartDate: '2026-08-10',
    tier: 'full',
    timeZone: 'America/Chicago',
    displayName: 'Coach Rivera',
    ...overrides,
  };
}

/** Returns `{ teamId, seasonId, playerCode, staffCode, head }`, which also serves as a season key. */
export async function createTestTeam(backend, { now = Date.now(), ...overrides } = {}) {
  const account = await backend.createAccount();
  const createTeam = backend.bindCallable('createTeam', handleCreateTeam);
  const result = await createTeam(account, createTeamInput(overrides), now);
  const snapshot = await backend.db.doc(`teams/${result.teamId}`).get();
  const membershipId = snapshot.get('membershipIdByUserId')[account.userId];
  return { ...result, head: { ...account, membershipId } };
}

/** Joins a new account by code. Returns `{ userId, email, password, membershipId }`. */
export async function addMember(backend, team, role, details = {}) {
  const account = await backend.createAccount();
  const joinTeam = backend.bindCallable('joinTeam', handleJoinTeam);
  const roleInput =
    role === 'player' ? { code: team.playerCode } : { code: team.staffCode, staffRole: role };
  const { membershipId } = await joinTeam(account, {
    displayName: `Test ${role}`,
    ...roleInput,
    ...details,
  });
  return { ...account, membershipId };
}

/** Adds players without accounts, named "Player 001" and so on, in one commit. */
export async function addUnclaimedPlayers(backend, { teamId }, playerCount) {
  const players = Array.from({ length: playerCount }, (_, index) => ({
    membershipId: randomUUID(),
    displayName: `Player ${String(index + 1).padStart(3, '0')}`,
  }));
  await commitTeamChange(backend.db, teamId, (change) => {
    for (const { membershipId, displayName } of players) {
      const details = { displayName, jerseyNumber: null, gradYear: null };
      writeNewMembership(
        change,
        { id: membershipId, userId: null, role: 'player', ...details },
        Date.now(),
      );
    }
  });
  return players;
}

export function markRemoved(backend, { teamId }, { membershipId }, removalReason = 'removed') {
  return commitTeamChange(backend.db, teamId, async (change) => {
    const membership = await readMembership(change, membershipId);
    writeMembership(change, { ...membership, status: 'removed', removalReason });
  });
}

/** Creates an account with a pending claim request. */
export function addClaimRequest(backend, team, details = {}) {
  return addMember(backend, team, 'player', { isClaim: true, ...details });
}

export function readTeam(backend, { teamId }) {
  return backend.readRecord(getRootPath('teams'), teamId);
}

/** Reads a membership, and asserts that its entry in `membersById` agrees with it. */
export async function readMember(backend, team, { membershipId }) {
  const membership = await backend.readRecord(
    getTeamPath(team.teamId, 'memberships'),
    membershipId,
  );
  expect(membership).toMatchObject((await readTeam(backend, team)).membersById[membershipId]);
  return membership;
}

export function listClaimRequests(backend, { teamId }) {
  return backend.listRecords(getTeamPath(teamId, 'claimRequests'));
}

/** Returns a time zone in which the current hour is 12, so that no team day ends during a test. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export function listSortedIds(players) {
  return players.map((player) => player.membershipId).sort();
}
