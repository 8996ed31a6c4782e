import { getSeasonPath, getTeamPath, type Membership } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { deleteInPages } from './deleteInPages';
import { deletePlayerSeasonData, removeFromGroups } from './deletePlayerData';
import { getCollection } from '../common/collections';

/** Deletes what refers to a membership. The awards that a staff member gave stay. */
export async function deleteMembershipData(
  db: Firestore,
  { id, teamId, role }: Membership,
): Promise<void> {
  const seasons = await getCollection(db, getTeamPath(teamId, 'seasons')).get();
  for (const season of seasons.docs) {
    if (role === 'player') await deletePlayerSeasonData(db, season.data(), id);
    // The reaction trigger corrects each post's reactionCount.
    const reactions = getCollection(
      db,
      getSeasonPath({ teamId, seasonId: season.id }, 'reactions'),
    );
    await deleteInPages(reactions.where('membershipId', '==', id));
  }
  if (role === 'player') await removeFromGroups(db, teamId, id);
  const reports = getCollection(db, getTeamPath(teamId, 'postReports'));
  await deleteInPages(reports.where('reporterMembershipId', '==', id));
}
