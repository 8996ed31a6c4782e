import { getReactionId, getSeasonPath } from '@varsity99/core';

import { createAwardRecords } from './awardFixtures';
import { createAwardPost } from '../../functions/src/awards/awardPosts';
import { getCollection } from '../../functions/src/common/collections';

/** Stores one award post per item of `overridesList`, with no award behind it, and returns them. */
export async function writePosts(backend, team, player, overridesList) {
  const collection = getCollection(backend.db, getSeasonPath(team, 'feedPosts'));
  const posts = overridesList.map((overrides) => {
    const awards = createAwardRecords(team, [player]);
    return { ...createAwardPost(awards[0], awards), ...overrides };
  });
  await Promise.all(posts.map((post) => collection.doc(post.id).set(post)));
  return posts;
}

/** Stores a member's reaction without delivering its event, and returns its reference. */
export async function writeReaction(backend, seasonKey, { membershipId }, postId) {
  const reactions = getCollection(backend.db, getSeasonPath(seasonKey, 'reactions'));
  const reference = reactions.doc(getReactionId(postId, membershipId));
  await reference.set({ awardId: postId, membershipId, createdAt: Date.now() });
  return reference;
}
