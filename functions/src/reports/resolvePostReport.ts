import {
  getSeasonPath,
  getTeamPath,
  type CallableInput,
  type PostReport,
  type TeamRecord,
} from '@varsity99/core';
import type { Transaction } from 'firebase-admin/firestore';

import { requireActiveSeason, runHeadCoachTransaction } from '../awards/headCoachTransaction';
import { removeBatchNote } from '../awards/removeBatchNote';
import { writeRevocations } from '../awards/revocations';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { createRefusal } from '../common/errors';

/** `removeNote` changes no points, so a closed season allows it. */
async function changeReportedPost(
  { db, now }: CallContext,
  transaction: Transaction,
  team: TeamRecord,
  { seasonId, postId }: PostReport,
  action: 'revoke' | 'removeNote',
): Promise<void> {
  const seasonKey = { teamId: team.id, seasonId };
  const postReference = getCollection(db, getSeasonPath(seasonKey, 'feedPosts')).doc(postId);
  const post = (await transaction.get(postReference)).data();
  if (!post) return;
  if (post.postType === 'badge') {
    throw createRefusal('invalidInput', `action must be dismiss for badge post ${postId}`);
  }

  const awards = getCollection(db, getSeasonPath(seasonKey, 'awards'));
  const snapshots = await Promise.all(
    post.recipients.map(({ awardId }) => transaction.get(awards.doc(awardId))),
  );
  if (action === 'revoke') {
    requireActiveSeason(team, seasonId);
    writeRevocations(transaction, snapshots, now);
    return;
  }
  const award = snapshots.find(({ exists }) => exists)?.data();
  if (award) await removeBatchNote(db, transaction, award);
}

/** Applies `action` to the reported post and all its awards, and deletes every report of it. */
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
    if (action !== 'dismiss') await changeReportedPost(context, transaction, team, report, action);
    for (const snapshot of postReports.docs) transaction.delete(snapshot.ref);
  });
}
