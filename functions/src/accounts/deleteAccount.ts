import { getRootPath, type Membership } from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getAccountLimitsReference } from './accountLimits';
import { deleteMembershipData } from './deleteMembershipData';
import { requireNonOwner } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getCollection, getCollectionGroup } from '../common/collections';
import { hasErrorCode } from '../common/errors';
import { withdrawClaimRequest } from '../members/claimRequests';
import { detachMembership, getMembershipReference } from '../members/memberships';
import { commitTeamChange, ignoreMissingTeam } from '../teams/teamChange';

/** Lists the caller's active, removed and detached memberships in all teams. */
async function listMemberships({ db, userId }: CallContext): Promise<Membership[]> {
  const snapshot = await getCollectionGroup(db, 'memberships').where('userId', '==', userId).get();
  return snapshot.docs.map((document) => document.data());
}

async function withdrawClaimRequests({ db, userId }: CallContext): Promise<void> {
  const requests = await getCollectionGroup(db, 'claimRequests')
    .where('userId', '==', userId)
    .get();
  for (const request of requests.docs)
    await withdrawClaimRequest(db, request.data().teamId, userId);
}

function detachFromTeam(db: Firestore, membership: Membership): Promise<void> {
  return commitTeamChange(db, membership.teamId, (change) => {
    const { team, teamUpdates } = change;
    // A concurrent transferTeamOwnership may have changed the role.
    const currentEntry = team.membersById[membership.id];
    if (currentEntry) requireNonOwner(team.id, currentEntry.role);
    detachMembership(change, membership);
    if (team.createdBy === membership.userId) teamUpdates.createdBy = null;
  });
}

async function deleteUser({ db, auth, userId }: CallContext): Promise<void> {
  await getAccountLimitsReference(db, userId).delete();
  await db.recursiveDelete(getCollection(db, getRootPath('users')).doc(userId));
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

/**
 * Ends the caller's access to every team, then deletes their data. Each document outlives the data
 * that is found through it, and the auth record is deleted last, so a repeated call completes an
 * interrupted one.
 */
export async function handleDeleteAccount(context: CallContext): Promise<void> {
  const { db } = context;
  for (const { teamId, role } of await listMemberships(context)) requireNonOwner(teamId, role);

  // Repeats until nothing is found, because another device may join a team during a long deletion.
  let memberships: Membership[];
  do {
    await withdrawClaimRequests(context);
    memberships = await listMemberships(context);
    for (const membership of memberships) await ignoreMissingTeam(detachFromTeam(db, membership));
    for (const membership of memberships) {
      await deleteMembershipData(db, membership);
      await getMembershipReference(db, membership.teamId, membership.id).delete();
    }
  } while (memberships.length > 0);

  await deleteUser(context);
}
