import { getSeasonPath, type Award, type SeasonKey } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { hasBatchPost, syncBatchPost, syncIndividualPost } from './awardPosts';
import { getCollection } from '../common/collections';
import { correctStoredScores } from '../leaderboards/correctStoredScores';
import { runSeasonTransaction, type SeasonContext } from '../seasons/seasonTransaction';
import { createLedgerEntry, parseLedgerAwards, readLedger } from '../stats/ledger';
import { writePlayerStats } from '../stats/writePlayerStats';

export interface AwardKey extends SeasonKey {
  awardId: string;
}

/** Returns the award, or undefined if it was deleted. */
async function applyAwardToLedger(
  context: SeasonContext,
  awardId: string,
): Promise<Award | undefined> {
  const { db, transaction, seasonKey, team } = context;
  const awards = getCollection(db, getSeasonPath(seasonKey, 'awards'));
  const award = (await transaction.get(awards.doc(awardId))).data();
  if (!award) return undefined;

  const isPlayerDeleted = !(award.playerMembershipId in team.membersById);
  if (isPlayerDeleted) return award;

  const ledger = await readLedger(db, seasonKey, award.playerMembershipId);
  const awardsById = parseLedgerAwards(ledger);
  const isCounted = awardId in awardsById;
  const shouldCount = award.revokedAt === null;
  if (isCounted === shouldCount) return award;

  if (shouldCount) awardsById[awardId] = createLedgerEntry(award);
  else delete awardsById[awardId];
  if (!hasBatchPost(award)) await syncIndividualPost(db, transaction, award);
  writePlayerStats(context, ledger, awardsById);
  await correctStoredScores(context, award, Object.values(awardsById));
  return award;
}

/**
 * Brings a player's stats, the stored boards and the feed in line with an award. It reads the
 * award's current state, not the event's, so duplicate and reordered events give the same result.
 */
export async function syncAward(db: Firestore, awardKey: AwardKey, now: number): Promise<void> {
  const award = await runSeasonTransaction(db, awardKey, now, (context) =>
    applyAwardToLedger(context, awardKey.awardId),
  );
  if (award && hasBatchPost(award)) await syncBatchPost(db, award);
}
