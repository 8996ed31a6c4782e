import {
  getRootPath,
  getSettingsPath,
  getTeamPath,
  isHeadCoachRole,
  listMembers,
  type CallableInput,
  type TeamRecord,
} from '@varsity99/core';
import type { Firestore, QuerySnapshot, Timestamp } from 'firebase-admin/firestore';

import { commitTeamChange, ignoreMissingTeam, type TeamChange } from './teamChange';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getCollection, getTeamReference } from '../common/collections';
import { retryOnConflict } from '../common/retryOnConflict';
import { detachMembership } from '../members/memberships';

/** At the SDK's default of 500, a season of 75,000 awards and their posts takes five minutes. */
const INITIAL_DELETES_PER_SECOND = 2000;

function readJoinCodes(db: Firestore, teamId: string): Promise<QuerySnapshot<unknown>> {
  return getCollection(db, getRootPath('joinCodes')).where('teamId', '==', teamId).get();
}

async function isDeactivated(db: Firestore, team: TeamRecord): Promise<boolean> {
  return listMembers(team).length === 1 && (await readJoinCodes(db, team.id)).empty;
}

/** Ends the access of everyone but the head coach, and stops joins, triggers and rollovers. */
async function deactivateTeam(change: TeamChange, userId: string): Promise<void> {
  const { db, team, batch } = change;
  const head = requireCaller(team, userId, isHeadCoachRole);
  const [memberships, joinCodes] = await Promise.all([
    getCollection(db, getTeamPath(team.id, 'memberships')).get(),
    readJoinCodes(db, team.id),
  ]);
  for (const membership of memberships.docs) {
    if (membership.id !== head.membershipId) detachMembership(change, membership.data());
  }
  for (const joinCode of joinCodes.docs) batch.delete(joinCode.ref);
  if (team.activeSeasonId !== null) {
    const seasons = getCollection(db, getTeamPath(team.id, 'seasons'));
    batch.update(seasons.doc(team.activeSeasonId), { nextRolloverAt: null });
  }
}

/** Deletes the collections that can be too large for one commit. */
async function deleteTeamHistory(db: Firestore, teamId: string): Promise<void> {
  const seasons = await getCollection(db, getTeamPath(teamId, 'seasons')).get();
  const seasonCollections = await Promise.all(seasons.docs.map(({ ref }) => ref.listCollections()));
  const collections = [
    getCollection(db, getTeamPath(teamId, 'claimRequests')),
    getCollection(db, getTeamPath(teamId, 'postReports')),
    ...seasonCollections.flat(),
  ];
  const writer = db.bulkWriter({ throttling: { initialOpsPerSecond: INITIAL_DELETES_PER_SECOND } });
  try {
    for (const collection of collections) await db.recursiveDelete(collection, writer);
  } finally {
    await writer.close();
  }
}

/** Deletes the team and its remaining documents atomically, unless it changed after `lastUpdateTime`. */
async function deleteTeamRecords(
  db: Firestore,
  teamId: string,
  lastUpdateTime: Timestamp,
): Promise<void> {
  const collectionPaths = [
    getTeamPath(teamId, 'memberships'),
    getTeamPath(teamId, 'seasons'),
    getSettingsPath(teamId),
  ];
  const snapshots = await Promise.all(
    collectionPaths.map(({ path }) => db.collection(path).select().get()),
  );
  const batch = db.batch();
  for (const document of snapshots.flatMap(({ docs }) => docs)) batch.delete(document.ref);
  await batch.delete(getTeamReference(db, teamId), { lastUpdateTime }).commit();
}

/**
 * Until the last commit, the caller remains the head coach of a team that the app can open. After
 * an interruption they can therefore call again, and `deleteAccount` refuses them until they have.
 */
export function handleDeleteTeam(
  { db, userId }: CallContext,
  { teamId }: CallableInput<'deleteTeam'>,
): Promise<void> {
  return ignoreMissingTeam(
    retryOnConflict(async () => {
      const team = (await getTeamReference(db, teamId).get()).data();
      if (!team) return;
      requireCaller(team, userId, isHeadCoachRole);
      // A second deactivation would fail the last commit of a call that is still running.
      if (!(await isDeactivated(db, team))) {
        await commitTeamChange(db, teamId, (change) => deactivateTeam(change, userId));
      }
      const { updateTime } = await getTeamReference(db, teamId).get();
      if (!updateTime) return;
      await deleteTeamHistory(db, teamId);
      await deleteTeamRecords(db, teamId, updateTime);
    }),
  );
}
