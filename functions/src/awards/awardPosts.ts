import {
  getSeasonPath,
  isIndividualAward,
  type Award,
  type AwardPost,
  type AwardRecipient,
  type FeedPost,
} from '@varsity99/core';
import { FieldValue, GrpcStatus, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getCollection, getTeamReference, type RecordReference } from '../shared/collections';
import { hasErrorCode } from '../shared/errors';

/** A public award to more than five players shares one post, whose id is the batch id. */
export function hasBatchPost(award: Award): boolean {
  return award.isPublic && !isIndividualAward(award);
}

export function getPostReference(db: Firestore, award: Award): RecordReference<FeedPost> {
  const postId = hasBatchPost(award) ? award.batchId : award.id;
  return getCollection(db, getSeasonPath(award, 'feedPosts')).doc(postId);
}

function createRecipient(award: Award): AwardRecipient {
  return { awardId: award.id, membershipId: award.playerMembershipId };
}

/** Creates a post with the id and content of `firstAward` that credits the players of `awards`. */
export function createAwardPost(firstAward: Award, awards: readonly Award[]): AwardPost {
  const { id, category, points, note, isPublic, giverMembershipId, createdAt } = firstAward;
  return {
    id,
    postType: 'award',
    category,
    points,
    note,
    isPublic,
    giverMembershipId,
    recipients: awards.map(createRecipient),
    playerMembershipIds: awards.map((award) => award.playerMembershipId),
    reactionCount: 0,
    createdAt,
  };
}

export function writeIndividualPost(db: Firestore, transaction: Transaction, award: Award): void {
  const reference = getPostReference(db, award);
  if (award.revokedAt === null) transaction.set(reference, createAwardPost(award, [award]));
  else transaction.delete(reference);
}

function rebuildBatchPost(db: Firestore, firstAward: Award): Promise<void> {
  const reference = getPostReference(db, firstAward);
  const batchQuery = getCollection(db, getSeasonPath(firstAward, 'awards'))
    .where('batchId', '==', firstAward.id)
    .where('giverMembershipId', '==', firstAward.giverMembershipId);

  return db.runTransaction(async (transaction) => {
    const [teamSnapshot, postSnapshot, batchSnapshot] = await Promise.all([
      transaction.get(getTeamReference(db, firstAward.teamId)),
      transaction.get(reference),
      transaction.get(batchQuery),
    ]);
    const membersById = teamSnapshot.data()?.membersById ?? {};
    const awards = batchSnapshot.docs
      .map((snapshot) => snapshot.data())
      .filter((award) => hasBatchPost(award) && award.revokedAt === null)
      .filter((award) => award.playerMembershipId in membersById);
    const reactionCount = postSnapshot.data()?.reactionCount ?? 0;

    if (awards.length === 0) transaction.delete(reference);
    else transaction.set(reference, { ...createAwardPost(firstAward, awards), reactionCount });
  });
}

/**
 * Takes `award` out of its batch's post, and deletes a post that is left empty. It uses no
 * transaction, because undoing a team award runs it for every player at once.
 */
export async function removeFromBatchPost(db: Firestore, award: Award): Promise<void> {
  const reference = getPostReference(db, award);
  const post = (await reference.get()).data();
  if (post?.postType !== 'award' || post.giverMembershipId !== award.giverMembershipId) return;

  try {
    await reference.update({
      recipients: FieldValue.arrayRemove(createRecipient(award)),
      playerMembershipIds: FieldValue.arrayRemove(award.playerMembershipId),
    });
  } catch (error) {
    // NOT_FOUND: a concurrent event emptied and deleted the post.
    if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) throw error;
  }
  if ((await reference.get()).data()?.playerMembershipIds.length === 0) await reference.delete();
}

/** The first award's event builds the batch's post, and each revoke updates it. */
export async function syncBatchPost(db: Firestore, award: Award): Promise<void> {
  if (award.id === award.batchId) await rebuildBatchPost(db, award);
  else if (award.revokedAt !== null) await removeFromBatchPost(db, award);
}
