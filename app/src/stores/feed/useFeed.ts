import type { FeedPost } from '@varsity99/core';

import { queryFeed } from '../../data/feed';
import { usePagedQuery, type PagedResult } from '../live/usePagedQuery';
import { useCurrentTeam } from '../team/currentTeam';

export function useFeed(): PagedResult<FeedPost> {
  const { seasonKey, viewer } = useCurrentTeam();
  return usePagedQuery((postCount) => ({
    ...queryFeed(seasonKey, viewer, postCount),
    isCached: true,
  }));
}
