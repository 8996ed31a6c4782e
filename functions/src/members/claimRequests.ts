import { getTeamPath, type ClaimRequest } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, type RecordReference } from '../common/collections';
import { commitTeamChange, ignoreMissingTeam } from '../teams/teamChange';

export function getClaimRequestReference(
  db: Firestore,
  teamId: string,
  userId: string,
): RecordReference<ClaimRequest> {
  return getCollection(db, getTeamPath(teamId, 'claimRequests')).doc(userId);
}

/** Deletes the user's request, if any, in a team change, so that no coach accepts it afterwards. */
export async function withdrawClaimRequest(
  db: Firestore,
  teamId: string,
  userId: string,
): Promise<void> {
  const reference = getClaimRequestReference(db, teamId, userId);
  if (!(await reference.get()).exists) return;
  await ignoreMissingTeam(
    commitTeamChange(db, teamId, ({ batch }) => {
      batch.delete(reference);
    }),
  );
}
