import { getSeasonPath, type Award } from '@varsity99/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getPostReference, queryBatchAwards } from './awardPosts';
import { getCollection } from '../common/collections';

/** Erases the note from every award in the batch of `award`, and from their posts. */
export async function removeBatchNote(
  db: Firestore,
  transaction: Transaction,
  award: Award,
): Promise<void> {
  const posts = getCollection(db, getSeasonPath(award, 'feedPosts'));
  const { docs: awardSnapshots } = await transaction.get(queryBatchAwards(db, award));
  const postIds = new Set(
    awardSnapshots.map((snapshot) => getPostReference(db, snapshot.data()).id),
  );
  const postSnapshots = await transaction.getAll(...[...postIds].map((id) => posts.doc(id)));

  for (const { ref } of awardSnapshots) transaction.update(ref, { note: null });
  for (const snapshot of postSnapshots) {
    const isOwnPost = snapshot.get('giverMembershipId') === award.giverMembershipId;
    if (isOwnPost) transaction.update(snapshot.ref, { note: null });
  }
}
