import { getReactionId, getSeasonPath, type Reaction } from '@varsity99/core';
import { getCollection } from '@varsity99/functions/src/common/collections';

import { commitInBatches } from './commitInBatches';
import type { RandomGenerator } from './random';
import type { SeedContext } from './storeAwards';

const RECENT_POST_COUNT = 200;

/** Adds claps from `membershipIds` to the public posts among the most recent ones. */
export async function seedReactions(
  { db, seasonKey, now }: SeedContext,
  membershipIds: readonly string[],
  random: RandomGenerator,
): Promise<void> {
  const postCollection = getCollection(db, getSeasonPath(seasonKey, 'feedPosts'));
  const reactionCollection = getCollection(db, getSeasonPath(seasonKey, 'reactions'));
  const snapshot = await postCollection.orderBy('createdAt', 'desc').limit(RECENT_POST_COUNT).get();
  const posts = snapshot.docs.map((document) => document.data()).filter((post) => post.isPublic);

  const reactions = posts.flatMap((post): Reaction[] => {
    const clapProbability = post.postType === 'badge' ? 0.6 : post.points * 0.035;
    return membershipIds
      .filter(() => random.pickBoolean(clapProbability))
      .map((membershipId) => ({
        awardId: post.id,
        membershipId,
        createdAt: random.pickInteger(post.createdAt, now),
      }));
  });

  await commitInBatches(db, reactions, (batch, reaction) => {
    const reactionId = getReactionId(reaction.awardId, reaction.membershipId);
    batch.set(reactionCollection.doc(reactionId), reaction);
  });
  await commitInBatches(db, posts, (batch, { id }) => {
    const reactionCount = reactions.filter(({ awardId }) => awardId === id).length;
    batch.update(postCollection.doc(id), { reactionCount });
  });
}
