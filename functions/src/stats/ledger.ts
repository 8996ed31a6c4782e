import { getSeasonPath, type AwardLedger, type ScoredAward, type SeasonKey } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type RecordReference } from '../shared/collections';

export type AwardsById = Record<string, ScoredAward>;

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
