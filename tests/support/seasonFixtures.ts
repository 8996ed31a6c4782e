import { randomUUID } from 'node:crypto';

import { getSeasonPath, getTeamPath } from '@varsity99/core';
import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { addUnclaimedPlayers, createTestTeam } from './teamFixtures';
import { getCollection } from '../../functions/src/common/collections';
import { handleEndSeason } from '../../functions/src/seasons/endSeason';
import { handleStartSeason } from '../../functions/src/seasons/startSeason';
import { writeNewSeason } from '../../functions/src/seasons/writeNewSeason';
import { commitTeamChange } from '../../functions/src/teams/teamChange';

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

/** Starts a season as the head coach. The previous season must be closed. */
export function startNextSeason(backend, { teamId, head }, overrides = {}) {
  const input = { teamId, seasonId: randomUUID(), name: 'Fall 2027', startDate: '2027-08-09' };
  return backend.bindCallable('startSeason', handleStartSeason)(head, { ...input, ...overrides });
}

/** Closes the active season with `players` as its roster. Returns `team` with the next season's id. */
export async function advanceSeason(backend, team, players) {
  const seasonId = randomUUID();
  await commitTeamChange(backend.db, team.teamId, (change) => {
    const seasons = getCollection(backend.db, getTeamPath(team.teamId, 'seasons'));
    change.batch.update(seasons.doc(team.seasonId), {
      status: 'closed',
      nextRolloverAt: null,
      rosterMembershipIds: players.map((player) => player.membershipId),
    });
    writeNewSeason(change, { id: seasonId, name: 'Spring', startDate: '2027-01-04' }, Date.now());
  });
  return { ...team, seasonId };
}
