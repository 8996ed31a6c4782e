import {
  groupPostReports,
  isHeadCoachRole,
  type FeedPost,
  type PostReportGroup,
} from '@varsity99/core';

import { queryPostReports, queryReportedPost } from '../../data/postReports';
import { getText } from '../../translations';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';

/** The team's open reports, by post. It has no data unless the viewer is the head coach. */
export function usePostReportGroups(): LiveResult<PostReportGroup[]> {
  const { team, viewer } = useCurrentTeam();
  const result = useLiveQuery(isHeadCoachRole(viewer.role) ? queryPostReports(team.id) : null);
  return { ...result, data: result.data && groupPostReports(result.data) };
}

/** Formats the number of reported posts. Undefined when there are none. */
export function usePostReportAlertText(): string | undefined {
  const count = usePostReportGroups().data?.length;
  return count ? getText('teamSettings.postReportCount', { count }) : undefined;
}

/** Yields null once the post has left the feed. */
export function useReportedPost({
  seasonId,
  postId,
}: PostReportGroup): LiveResult<FeedPost | null> {
  return useLiveQuery(queryReportedPost({ teamId: useCurrentTeam().team.id, seasonId }, postId));
}
