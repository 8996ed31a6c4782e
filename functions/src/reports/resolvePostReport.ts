import {
  getSeasonPath,
  getTeamPath,
  type CallableInput,
  type PostReport,
  type TeamRecord,
} from '@varsity99/core';
import type { Transaction } from 'firebase-admin/firestore';

import { requireActiveSeason, runHeadCoachTransaction } from '../awards/headCoachTransaction';
import { writeRevocations } from '../awards/revocations';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { createRefusal } from '../common/errors';

async function revokeReportedPost(
  { db, now }: CallContext,
  transaction: Transaction,
  team: TeamRecord,
  { seasonId, postId }: PostReport,
): Promise<void> {
  const seasonKey = { teamId: team.id, seasonId };
  const posts = getCollection(db, getSeasonPath(seasonKey, 'feedPosts'));
  const post = (await transaction.get(posts.doc(postId))).data();
  if (!post) return;
  if (post.postType === 'badge') {
    throw createRefusal('invalidInput', `action must be dismiss for badge post ${postId}`);
  }
  requireActiveSeason(team, seasonId);

  const awards = getCollection(db, getSeasonPath(seasonKey, 'awards'));
  const snapshots = await Promise.all(
    post.recipients.map(({ awardId }) => transaction.get(awards.doc(awardId))),
  );
  writeRevocations(transaction, snapshots, now);
}

/** Deletes every report of the reported post. `revoke` also revokes all the awards in the post. */
export function handleResolvePostReport(
  context: CallContext,
  { teamId, reportId, action }: CallableInput<'resolvePostReport'>,
): Promise<void> {
  const reports = getCollection(context.db, getTeamPath(teamId, 'postReports'));

  return runHeadCoachTransaction(context, teamId, async (transaction, team) => {
    const report = (await transaction.get(reports.doc(reportId))).data();
    if (!report) return;

    // A badge post has the same id in every season.
    const postReports = await transaction.get(
      reports.where('seasonId', '==', report.seasonId).where('postId', '==', report.postId),
    );
    if (action === 'revoke') await revokeReportedPost(context, transaction, team, report);
    for (const snapshot of postReports.docs) transaction.delete(snapshot.ref);
  });
}
