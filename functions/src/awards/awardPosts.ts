import {
  getSeasonPath,
  isIndividualAward,
  type Award,
  type AwardPost,
  type AwardRecipient,
  type FeedPost,
} from '@varsity99/core';
import {
  FieldValue,
  GrpcStatus,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import { getCollection, getTeamReference, type RecordReference } from '../common/collections';
import { hasErrorCode } from '../common/errors';

/** A public award to more than five players shares one post, whose id is the batch id. */
export function hasBatchPost(award: Award): boolean {
  return award.isPublic && !isIndividualAward(award);
}

export function getPostReference(db: Firestore, award: Award): RecordReference<FeedPost> {
  const postId = hasBatchPost(award) ? award.batchId : award.id;
  return getCollection(db, getSeasonPath(award, 'feedPosts')).doc(postId);
}

/** Leaves out another giver's award that names the same `batchId`. */
export function queryBatchAwards(db: Firestore, award: Award): Query<Award> {
  return getCollection(db, getSeasonPath(award, 'awards'))
    .where('batchId', '==', award.batchId)
    .where('giverMembershipId', '==', award.giverMembershipId);
}

function createRecipient(award: Award): AwardRecipient {
  return { awardId: award.id, membershipId: award.playerMembershipId };
}

function includesAward(post: FeedPost | undefined, award: Award): boolean {
  return (
    post?.postType === 'award' &&
    post.giverMembershipId === award.giverMembershipId &&
    post.recipients.some((recipient) => recipient.awardId === award.id)
  );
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

/**
 * Creates or deletes the post of `award`, and leaves any other post with that id alone: a batch's
 * post outlives a first award that was deleted with its player, so the id can be used again.
 */
export async function syncIndividualPost(
  db: Firestore,
  transaction: Transaction,
  award: Award,
): Promise<void> {
  const reference = getPostReference(db, award);
  const post = (await transaction.get(reference)).data();
  if (award.revokedAt === null) {
    if (!post) transaction.create(reference, createAwardPost(award, [award]));
  } else if (includesAward(post, award)) {
    transaction.delete(reference);
  }
}

/** Creates the post of a batch's unrevoked public awards, unless the post exists. */
function createBatchPost(db: Firestore, firstAward: Award): Promise<void> {
  const reference = getPostReference(db, firstAward);

  return db.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const [teamSnapshot, batchSnapshot] = await Promise.all([
      transaction.get(getTeamReference(db, firstAward.teamId)),
      transaction.get(queryBatchAwards(db, firstAward)),
    ]);
    const membersById = teamSnapshot.data()?.membersById ?? {};
    const awards = batchSnapshot.docs
      .map((snapshot) => snapshot.data())
      .filter((award) => hasBatchPost(award) && award.revokedAt === null)
      .filter((award) => award.playerMembershipId in membersById);

    if (awards.length > 0) transaction.create(reference, createAwardPost(firstAward, awards));
  });
}

/**
 * Takes `award` out of its batch's post, and deletes a post that is left empty. It uses no
 * transaction, because undoing a team award runs it for every player at once. Returns whether the
 * batch had a post.
 */
export async function removeFromBatchPost(db: Firestore, award: Award): Promise<boolean> {
  const reference = getPostReference(db, award);
  const post = (await reference.get()).data();
  if (post?.postType !== 'award' || post.giverMembershipId !== award.giverMembershipId)
    return false;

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
  return true;
}

/** The first award's event builds the batch's post, and each revoke updates it. */
export async function syncBatchPost(db: Firestore, award: Award): Promise<void> {
  const hadPost = award.revokedAt !== null && (await removeFromBatchPost(db, award));
  if (award.id === award.batchId && !hadPost) await createBatchPost(db, award);
}
