import { getSeasonPath, getTeamPath } from '@varsity99/core';
import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { addUnclaimedPlayers, createTestTeam } from './teamFixtures';
import { handleEndSeason } from '../../functions/src/seasons/endSeason';

/** Noon on Monday 2026-10-05 in America/Chicago, the default time zone of a test team. */
export const SEASON_START = Date.parse('2026-10-05T17:00Z');

/** Returns `{ team, player }`, with a season that began at `SEASON_START`. */
export async function createTeamWithPlayer(backend, overrides = {}) {
  const team = await createTestTeam(backend, { now: SEASON_START, ...overrides });
  // Members join at the real time, by which codes created at SEASON_START can have expired.
  const expiresAt = Timestamp.fromMillis(Date.now() + millisecondsInDay);
  await backend.db.doc(`joinCodes/${team.staffCode}`).update({ expiresAt });
  await backend.db.doc(`joinCodes/${team.playerCode}`).update({ expiresAt });
  const [player] = await addUnclaimedPlayers(backend, team, 1);
  return { team, player };
}

export function closeSeason(backend, { teamId, seasonId, head }, now = SEASON_START) {
  return backend.bindCallable('endSeason', handleEndSeason)(head, { teamId, seasonId }, now);
}

export function readSeason(backend, { teamId, seasonId }) {
  return backend.readRecord(getTeamPath(teamId, 'seasons'), seasonId);
}

/** Erases a member from the team document, which is the first step of deleting their account. */
export function deleteMemberEntry(backend, { teamId }, { membershipId }) {
  return backend.db
    .doc(`teams/${teamId}`)
    .update(`membersById.${membershipId}`, FieldValue.delete());
}

export function listLeaderboards(backend, team) {
  return backend.listRecords(getSeasonPath(team, 'leaderboards'));
}

/** Returns the points of `player` on each stored board, or null where they have no row. */
export async function readPointsByLeaderboardId(backend, team, { membershipId }) {
  const leaderboards = await listLeaderboards(backend, team);
  return Object.fromEntries(
    leaderboards.map(({ id, scoresByMembershipId }) => [
      id,
      scoresByMembershipId[membershipId]?.value ?? null,
    ]),
  );
}
