import { isHeadCoachRole, type TeamRecord } from '@varsity99/core';
import type { Transaction } from 'firebase-admin/firestore';

import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getTeamReference } from '../common/collections';
import { createRefusal } from '../common/errors';

/**
 * Runs `writeChanges` in a transaction, if the caller is the team's head coach. Unlike
 * `commitTeamChange` it does not write the team document, which every member's app listens to.
 */
export function runHeadCoachTransaction(
  { db, userId }: CallContext,
  teamId: string,
  writeChanges: (transaction: Transaction, team: TeamRecord) => Promise<void>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const team = (await transaction.get(getTeamReference(db, teamId))).data();
    if (!team) throw createRefusal('teamNotFound', `Team ${teamId} does not exist`);
    requireCaller(team, userId, isHeadCoachRole);
    await writeChanges(transaction, team);
  });
}

export function requireActiveSeason(team: TeamRecord, seasonId: string): void {
  if (team.activeSeasonId !== seasonId) {
    throw createRefusal('seasonClosed', `seasonId ${seasonId} is not the active season`);
  }
}
