import { randomUUID } from 'node:crypto';

import { handleJoinTeam } from '../../functions/src/members/joinTeam';
import {
  ACTIVE_STATUS,
  readMembership,
  writeMembership,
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
      writeMembership(change, {
        id: membershipId,
        teamId,
        userId: null,
        role: 'player',
        ...ACTIVE_STATUS,
        displayName,
        jerseyNumber: null,
        gradYear: null,
        joinedAt: Date.now(),
      });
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
