import {
  getSeasonPath,
  getTeamPath,
  splitIntoChunks,
  type Award,
  type Season,
  type SeasonKey,
} from '@varsity99/core';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { deleteInPages } from './deleteInPages';
import {
  getPostReference,
  hasBatchPost,
  removeFromBatchPost,
  syncBatchPost,
} from '../awards/awardPosts';
import { getCollection, getSettingsReference } from '../common/collections';
import { getLedgerReference } from '../stats/ledger';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_FILTER_SIZE = 30;

/** Deletes the posts first, so that no reaction or report is added after its query has run. */
async function deletePosts(
  db: Firestore,
  seasonKey: SeasonKey,
  postIds: readonly string[],
): Promise<void> {
  const posts = getCollection(db, getSeasonPath(seasonKey, 'feedPosts'));
  const reactions = getCollection(db, getSeasonPath(seasonKey, 'reactions'));
  const reports = getCollection(db, getTeamPath(seasonKey.teamId, 'postReports'));

  for (const chunkIds of splitIntoChunks(postIds, MAX_IN_FILTER_SIZE)) {
    const batch = db.batch();
    for (const postId of chunkIds) batch.delete(posts.doc(postId));
    await batch.commit();
    await Promise.all([
      deleteInPages(reactions.where('awardId', 'in', chunkIds)),
      deleteInPages(reports.where('postId', 'in', chunkIds)),
    ]);
  }
}

/** Takes `award` out of a shared post. Returns the post's id, or null if teammates remain in it. */
async function detachAwardFromPost(db: Firestore, award: Award): Promise<string | null> {
  const reference = getPostReference(db, award);
  if (!hasBatchPost(award)) return reference.id;

  await removeFromBatchPost(db, award);
  if ((await reference.get()).exists) return null;
  // A pending event of the batch's first award cannot build the post once that award is deleted.
  await syncBatchPost(db, award);
  return (await reference.get()).exists ? null : reference.id;
}

async function deleteLeaderboardScores(
  db: Firestore,
  seasonKey: SeasonKey,
  membershipId: string,
): Promise<void> {
  const scorePath = `scoresByMembershipId.${membershipId}`;
  const leaderboards = await getCollection(db, getSeasonPath(seasonKey, 'leaderboards'))
    .select(scorePath)
    .get();
  await Promise.all(
    leaderboards.docs
      .filter((leaderboard) => leaderboard.get(scorePath) !== undefined)
      .map((leaderboard) => leaderboard.ref.update(scorePath, FieldValue.delete())),
  );
}

/** Deletes what `season` holds about a player. Triggers can write more until the player is detached. */
export async function deletePlayerSeasonData(
  db: Firestore,
  season: Season,
  membershipId: string,
): Promise<void> {
  const seasonKey = { teamId: season.teamId, seasonId: season.id };
  const stats = getCollection(db, getSeasonPath(seasonKey, 'playerSeasonStats'));
  const snapshots = getCollection(db, getSeasonPath(seasonKey, 'ovrSnapshots'));
  const badges = getCollection(db, getSeasonPath(seasonKey, 'badgesEarned'));
  const awards = getCollection(db, getSeasonPath(seasonKey, 'awards'));

  // The ledger is deleted first, because rollovers and recomputes derive their writes from it.
  await getLedgerReference(db, seasonKey, membershipId).delete();
  await stats.doc(membershipId).delete();
  await deleteInPages(snapshots.where('membershipId', '==', membershipId));
  await deleteInPages(badges.where('membershipId', '==', membershipId), (page) => {
    const badgePostIds = page.map((badge) => badge.id);
    return deletePosts(db, seasonKey, badgePostIds);
  });
  await deleteInPages(awards.where('playerMembershipId', '==', membershipId), async (page) => {
    const postIds = await Promise.all(page.map((award) => detachAwardFromPost(db, award.data())));
    const unsharedPostIds = postIds.filter((postId) => postId !== null);
    await deletePosts(db, seasonKey, unsharedPostIds);
  });
  await deleteLeaderboardScores(db, seasonKey, membershipId);

  if (season.rosterMembershipIds?.includes(membershipId)) {
    await getCollection(db, getTeamPath(season.teamId, 'seasons'))
      .doc(season.id)
      .update({ rosterMembershipIds: FieldValue.arrayRemove(membershipId) });
  }
}

export function removeFromGroups(
  db: Firestore,
  teamId: string,
  membershipId: string,
): Promise<void> {
  const reference = getSettingsReference(db, teamId, 'groups');
  return db.runTransaction(async (transaction) => {
    const storedGroups = (await transaction.get(reference)).data()?.groups ?? [];
    if (!storedGroups.some((group) => group.membershipIds.includes(membershipId))) return;
    const groups = storedGroups.map((group) => ({
      ...group,
      membershipIds: group.membershipIds.filter((id) => id !== membershipId),
    }));
    transaction.update(reference, { groups });
  });
}
