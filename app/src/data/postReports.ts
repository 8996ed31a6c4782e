import {
  getSeasonPath,
  getTeamPath,
  type FeedPost,
  type PostReport,
  type SeasonKey,
} from '@varsity99/core';
import { serverTimestamp, type Firestore } from 'firebase/firestore';

import { getReference } from './collections';
import { createCollectionQuery, createDocumentQuery, type LiveQuery } from './liveQuery';
import { commitWrites } from './requests';

/** Only the head coach may read them. */
export function queryPostReports(teamId: string): LiveQuery<PostReport[]> {
  return createCollectionQuery(getTeamPath(teamId, 'postReports'));
}

export function queryReportedPost(
  seasonKey: SeasonKey,
  postId: string,
): LiveQuery<FeedPost | null> {
  return createDocumentQuery(getSeasonPath(seasonKey, 'feedPosts'), postId);
}

export function createPostReport(
  db: Firestore,
  teamId: string,
  report: Omit<PostReport, 'createdAt'>,
): Promise<void> {
  const reference = getReference(db, getTeamPath(teamId, 'postReports'), report.id);
  return commitWrites(db, async (transaction) => {
    transaction.set(reference, { ...report, createdAt: serverTimestamp() });
  });
}
