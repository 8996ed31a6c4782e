import type { PostReport } from '../records/feed';

/** The open reports of one post, which are resolved together. */
export interface PostReportGroup {
  /** Unique across seasons, unlike the `postId` of a badge post. */
  key: string;
  seasonId: string;
  postId: string;
  /** Each reporter's last report, newest first. */
  reports: [PostReport, ...PostReport[]];
}

/** Returns one group per post, with the most recently reported post first. */
export function groupPostReports(reports: readonly PostReport[]): PostReportGroup[] {
  const groupsByKey = new Map<string, PostReportGroup>();
  for (const report of [...reports].sort((left, right) => right.createdAt - left.createdAt)) {
    const { seasonId, postId, reporterMembershipId } = report;
    const key = `${seasonId}/${postId}`;
    const group = groupsByKey.get(key);
    const isRepeated = group?.reports.some(
      (other) => other.reporterMembershipId === reporterMembershipId,
    );
    if (!group) groupsByKey.set(key, { key, seasonId, postId, reports: [report] });
    else if (!isRepeated) group.reports.push(report);
  }
  return [...groupsByKey.values()];
}
