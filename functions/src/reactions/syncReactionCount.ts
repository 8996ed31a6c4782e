import { getSeasonPath, type SeasonKey } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../common/collections';
import { retryOnConflict } from '../common/retryOnConflict';

/** Returns whether it wrote, which it does only for an existing post whose count is wrong. */
async function correctReactionCount(
  db: Firestore,
  seasonKey: SeasonKey,
  postId: string,
): Promise<boolean> {
  const snapshot = await getCollection(db, getSeasonPath(seasonKey, 'feedPosts')).doc(postId).get();
  const post = snapshot.data();
  if (!post) return false;

  const countSnapshot = await getCollection(db, getSeasonPath(seasonKey, 'reactions'))
    .where('awardId', '==', postId)
    .count()
    .get();
  const reactionCount = countSnapshot.data().count;
  if (reactionCount === post.reactionCount) return false;

  await snapshot.ref.update({ reactionCount }, { lastUpdateTime: snapshot.updateTime });
  return true;
}

/**
 * Sets a post's `reactionCount` to the number of its reactions. It counts again after each write:
 * a concurrent event that found the old value correct wrote nothing, so the `lastUpdateTime`
 * precondition alone would let a stale count through.
 */
export async function syncReactionCount(
  db: Firestore,
  seasonKey: SeasonKey,
  postId: string,
): Promise<void> {
  let hasWritten: boolean;
  do {
    hasWritten = await retryOnConflict(() => correctReactionCount(db, seasonKey, postId));
  } while (hasWritten);
}
