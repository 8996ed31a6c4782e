import type { TeamRecord } from '@varsity99/core';
import { FieldValue, type Firestore, type WriteBatch } from 'firebase-admin/firestore';

import { getTeamReference } from '../common/collections';
import { createRefusal, isRefusal } from '../common/errors';
import { retryOnConflict } from '../common/retryOnConflict';

/** Writes that commit together, and only if `team` is still current. */
export interface TeamChange {
  db: Firestore;
  team: TeamRecord;
  batch: WriteBatch;
  /** Updates to the team document, by field path. */
  teamUpdates: Record<string, unknown>;
}

/**
 * Runs `buildChange` on the current team and commits its writes atomically, starting over if the
 * team changed meanwhile. A transaction would lock the team document, and time out when a whole
 * roster joins at once.
 */
export function commitTeamChange<T>(
  db: Firestore,
  teamId: string,
  buildChange: (change: TeamChange) => T | Promise<T>,
): Promise<T> {
  return retryOnConflict(async () => {
    const snapshot = await getTeamReference(db, teamId).get();
    const team = snapshot.data();
    if (!team) throw createRefusal('teamNotFound', `Team ${teamId} does not exist`);

    const change: TeamChange = { db, team, batch: db.batch(), teamUpdates: {} };
    const result = await buildChange(change);
    change.batch.update(
      snapshot.ref,
      { ...change.teamUpdates, revision: FieldValue.increment(1) },
      { lastUpdateTime: snapshot.updateTime },
    );
    await change.batch.commit();
    return result;
  });
}

/** Awaits a cleanup `operation`, for which an already deleted team counts as success. */
export async function ignoreMissingTeam(operation: Promise<void>): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!isRefusal(error, 'teamNotFound')) throw error;
  }
}
