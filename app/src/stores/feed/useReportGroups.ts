import {
  groupReportsByPost,
  isHeadCoachRole,
  type FeedPost,
  type ReportGroup,
} from '@varsity99/core';

import { queryOpenReports, queryReportedPost } from '../../data/reportReview';
import { getText } from '../../translations';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';

/** The team's open reports, by post. It has no data unless the viewer is the head coach. */
export function useReportGroups(): LiveResult<ReportGroup[]> {
  const { team, viewer } = useCurrentTeam();
  const result = useLiveQuery(isHeadCoachRole(viewer.role) ? queryOpenReports(team.id) : null);
  return { ...result, data: result.data && groupReportsByPost(result.data) };
}

/** Says how many reported posts await the viewer. Undefined when there are none. */
export function useReportAlertText(): string | undefined {
  const count = useReportGroups().data?.length;
  return count ? getText('teamSettings.openReportCount', { count }) : undefined;
}

/** Yields null once the post has left the feed. */
export function useReportedPost({ seasonId, postId }: ReportGroup): LiveResult<FeedPost | null> {
  return useLiveQuery(queryReportedPost({ teamId: useCurrentTeam().team.id, seasonId }, postId));
}
