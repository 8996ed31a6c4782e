import {
  getSeasonPath,
  getTeamPath,
  type FeedPost,
  type PostReport,
  type SeasonKey,
} from '@varsity99/core';

import { createCollectionQuery, createDocumentQuery, type LiveQuery } from './liveQuery';

/** Only the head coach may read them. */
export function queryOpenReports(teamId: string): LiveQuery<PostReport[]> {
  return createCollectionQuery(getTeamPath(teamId, 'postReports'));
}

export function queryReportedPost(
  seasonKey: SeasonKey,
  postId: string,
): LiveQuery<FeedPost | null> {
  return createDocumentQuery(getSeasonPath(seasonKey, 'feedPosts'), postId);
}
