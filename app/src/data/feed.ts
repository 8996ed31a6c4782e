import {
  filterPostByPlayer,
  getReactionId,
  getSeasonPath,
  isStaffRole,
  type AwardPost,
  type FeedPost,
  type Member,
  type Reaction,
  type SeasonKey,
} from '@varsity99/core';
import {
  deleteDoc,
  limit,
  or,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import { getReference } from './collections';
import { createCollectionQuery, createDocumentQuery, type LiveQuery } from './liveQuery';
import { enforceTimeout } from './requests';

function filterVisiblePosts(posts: Query<FeedPost>, viewer: Member): Query<FeedPost> {
  if (isStaffRole(viewer.role)) return posts;
  return query(
    posts,
    or(
      where('isPublic', '==', true),
      where('playerMembershipIds', 'array-contains', viewer.membershipId),
    ),
  );
}

export function queryFeed(
  seasonKey: SeasonKey,
  viewer: Member,
  postCount: number,
): LiveQuery<FeedPost[]> {
  return createCollectionQuery(
    getSeasonPath(seasonKey, 'feedPosts'),
    `feed:${postCount}`,
    (posts) =>
      query(filterVisiblePosts(posts, viewer), orderBy('createdAt', 'desc'), limit(postCount)),
  );
}

interface AwardHistoryFilter {
  membershipId: string;
  isPublicOnly: boolean;
}

/** Lists one player's award posts. A team post omits its other recipients, also in the cache. */
export function queryAwardHistory(
  seasonKey: SeasonKey,
  { membershipId, isPublicOnly }: AwardHistoryFilter,
  postCount: number,
): LiveQuery<AwardPost[]> {
  const postsQuery = createCollectionQuery(
    getSeasonPath(seasonKey, 'feedPosts'),
    `history:${membershipId}:${isPublicOnly ? 'public' : 'all'}:${postCount}`,
    (posts) =>
      query(
        posts,
        where('postType', '==', 'award'),
        where('playerMembershipIds', 'array-contains', membershipId),
        ...(isPublicOnly ? [where('isPublic', '==', true)] : []),
        orderBy('createdAt', 'desc'),
        limit(postCount),
      ),
  );
  function selectPlayerAwards(posts: FeedPost[]): AwardPost[] {
    return posts
      .filter((post) => post.postType === 'award')
      .map((post) => filterPostByPlayer(post, membershipId));
  }
  return {
    key: postsQuery.key,
    subscribe: (db, onData, onError) =>
      postsQuery.subscribe(db, (posts) => onData(selectPlayerAwards(posts)), onError),
  };
}

interface ReactionKey extends SeasonKey {
  postId: string;
  membershipId: string;
}

export function queryReaction(key: ReactionKey): LiveQuery<Reaction | null> {
  return createDocumentQuery(
    getSeasonPath(key, 'reactions'),
    getReactionId(key.postId, key.membershipId),
  );
}

/** Creates or deletes a reaction. The SDK sends overlapping calls in order, so the last one wins. */
export function saveReaction(db: Firestore, key: ReactionKey, hasReacted: boolean): Promise<void> {
  const { postId, membershipId } = key;
  const reactionId = getReactionId(postId, membershipId);
  const reference = getReference(db, getSeasonPath(key, 'reactions'), reactionId);
  return enforceTimeout(
    hasReacted
      ? setDoc(reference, { awardId: postId, membershipId, createdAt: serverTimestamp() })
      : deleteDoc(reference),
  );
}
