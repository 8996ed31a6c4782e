import {
  getSeasonPath,
  type Award,
  type AwardContent,
  type AwardRecipient,
  type SeasonKey,
} from '@varsity99/core';
import { serverTimestamp, type Firestore, type Transaction } from 'firebase/firestore';

import { getReference } from './collections';
import { getErrorCode } from './errors';
import { commitWithConflictRetry, runCommits } from './requests';

interface AwardBatch extends SeasonKey {
  /** The `awardId` of the first recipient. */
  batchId: string;
  giverMembershipId: string;
  content: AwardContent;
  recipients: AwardRecipient[];
}

/** Returns the batch's first award if it exists already, and then writes nothing. */
async function addAwardWrites(
  db: Firestore,
  transaction: Transaction,
  batch: AwardBatch,
): Promise<Award | null> {
  const { teamId, seasonId, batchId, giverMembershipId, content, recipients } = batch;
  const awardsPath = getSeasonPath(batch, 'awards');
  const existingAward = (await transaction.get(getReference(db, awardsPath, batchId))).data();
  if (existingAward) return existingAward;

  for (const { awardId, membershipId } of recipients) {
    transaction.set(getReference(db, awardsPath, awardId), {
      ...content,
      id: awardId,
      teamId,
      seasonId,
      playerMembershipId: membershipId,
      giverMembershipId,
      batchId,
      batchSize: recipients.length,
      createdAt: serverTimestamp(),
      revokedAt: null,
    });
  }
  return null;
}

/**
 * Saves all awards of `batch` or none. If an earlier attempt with the same `batchId` was saved, it
 * returns that attempt's first award, and otherwise null.
 */
export function saveAwardBatch(db: Firestore, batch: AwardBatch): Promise<Award | null> {
  // The commit fails if a stalled attempt is saved after this attempt's read.
  return commitWithConflictRetry(db, (transaction) => addAwardWrites(db, transaction, batch));
}

/** Revokes awards that the caller gave. Awards that are already revoked are skipped. */
export function revokeOwnAwards(
  db: Firestore,
  seasonKey: SeasonKey,
  awardIds: readonly string[],
): Promise<void> {
  const references = awardIds.map((id) => getReference(db, getSeasonPath(seasonKey, 'awards'), id));
  const revocation = { revokedAt: serverTimestamp() };

  async function revokeAll(transaction: Transaction): Promise<void> {
    for (const reference of references) transaction.update(reference, revocation);
  }
  async function revokeRemaining(transaction: Transaction): Promise<void> {
    const snapshots = await Promise.all(references.map((reference) => transaction.get(reference)));
    for (const snapshot of snapshots) {
      if (snapshot.data()?.revokedAt === null) transaction.update(snapshot.ref, revocation);
    }
  }
  return runCommits<void>(db, (commit) =>
    commit(revokeAll).catch((error: unknown) => {
      // Rules deny a second revoke. Only then is it worth one request per award to find the rest.
      if (getErrorCode(error) === 'notAllowed') return commit(revokeRemaining);
      throw error;
    }),
  );
}
