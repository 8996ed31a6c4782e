import {
  getSeasonPath,
  isStaffRole,
  type FeedPost,
  type Member,
  type SeasonKey,
} from '@varsity99/core';
import { limit, or, orderBy, query, where, type Query } from 'firebase/firestore';

import { createCollectionQuery, type LiveQuery } from './liveQuery';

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
