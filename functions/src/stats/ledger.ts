import { getSeasonPath, type AwardLedger, type ScoredAward, type SeasonKey } from '@varsity99/core';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import { getCollection, type RecordReference } from '../common/collections';

export type AwardsById = Record<string, ScoredAward>;

export interface VersionedLedger extends AwardLedger {
  /** Undefined until the player's first award creates the document. */
  updateTime?: Timestamp;
}

export function getLedgerReference(
  db: Firestore,
  seasonKey: SeasonKey,
  membershipId: string,
): RecordReference<AwardLedger> {
  return getCollection(db, getSeasonPath(seasonKey, 'awardLedgers')).doc(membershipId);
}

export function createEmptyLedger(membershipId: string): AwardLedger {
  return { membershipId, awardsJson: '{}', ovrByDate: {}, badgeCodes: [] };
}

/**
 * Reads without a lock; `writePlayerStats` checks `updateTime` instead. Concurrent transactions that
 * each held a read lock on one ledger would deadlock when they write it.
 */
export async function readLedger(
  db: Firestore,
  seasonKey: SeasonKey,
  membershipId: string,
): Promise<VersionedLedger> {
  const snapshot = await getLedgerReference(db, seasonKey, membershipId).get();
  const ledger = snapshot.data() ?? createEmptyLedger(membershipId);
  return { ...ledger, updateTime: snapshot.updateTime };
}

export function createLedgerEntry({
  category,
  points,
  createdAt,
  batchSize,
}: ScoredAward): ScoredAward {
  return { category, points, createdAt, batchSize };
}

export function parseLedgerAwards(ledger: AwardLedger): AwardsById {
  return JSON.parse(ledger.awardsJson) as AwardsById;
}
