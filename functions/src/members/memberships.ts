import {
  countOpenSlots,
  getTeamPath,
  isStaffRole,
  type MemberEntry,
  type Membership,
  type PlayerDetails,
  type Role,
  type TeamRecord,
} from '@varsity99/core';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { getCollection, type RecordReference } from '../common/collections';
import { createRefusal } from '../common/errors';
import type { TeamChange } from '../teams/teamChange';

export const ACTIVE_STATUS = { status: 'active', removalReason: null } as const;
export const LEFT_STATUS = { status: 'removed', removalReason: 'left' } as const;
export const REMOVED_STATUS = { status: 'removed', removalReason: 'removed' } as const;

function createMemberEntry(membership: Membership): MemberEntry {
  const { role, status, removalReason, displayName, jerseyNumber, gradYear } = membership;
  return { role, status, removalReason, displayName, jerseyNumber, gradYear };
}

export function getMembershipReference(
  db: Firestore,
  teamId: string,
  membershipId: string,
): RecordReference<Membership> {
  return getCollection(db, getTeamPath(teamId, 'memberships')).doc(membershipId);
}

/** Writes a membership together with its copy on the team. Only this module writes either. */
export function writeMembership(change: TeamChange, membership: Membership): void {
  change.batch.set(getMembershipReference(change.db, membership.teamId, membership.id), membership);
  change.teamUpdates[`membersById.${membership.id}`] = createMemberEntry(membership);
  if (membership.userId !== null) {
    change.teamUpdates[`membershipIdByUserId.${membership.userId}`] = membership.id;
  }
}

/** Adds an active membership. The caller checks the open slots. */
export function writeNewMembership(
  change: TeamChange,
  fields: Pick<Membership, 'id' | 'userId' | 'role'> & PlayerDetails,
  now: number,
): void {
  writeMembership(change, { ...fields, ...ACTIVE_STATUS, teamId: change.team.id, joinedAt: now });
}

/**
 * Starts the deletion of a membership by erasing it from the team document: rules then deny its
 * user, and triggers skip its id. Its own document stays, so that an interrupted deletion can find
 * the remaining data.
 */
export function detachMembership(
  { db, team, batch, teamUpdates }: TeamChange,
  { id, userId }: Membership,
): void {
  if (!(id in team.membersById)) return;
  batch.update(getMembershipReference(db, team.id, id), REMOVED_STATUS);
  teamUpdates[`membersById.${id}`] = FieldValue.delete();
  if (userId !== null) teamUpdates[`membershipIdByUserId.${userId}`] = FieldValue.delete();
}

/** Reads an active or removed membership. A detached one counts as deleted. */
export async function readMembership(
  { db, team }: TeamChange,
  membershipId: string,
): Promise<Membership> {
  const membership = (await getMembershipReference(db, team.id, membershipId).get()).data();
  if (!membership || !(membershipId in team.membersById)) {
    throw createRefusal('memberNotFound', `Membership ${membershipId} does not exist`);
  }
  return membership;
}

export async function readActiveMembership(
  change: TeamChange,
  membershipId: string,
): Promise<Membership> {
  const membership = await readMembership(change, membershipId);
  if (membership.status !== 'active') {
    throw createRefusal('memberNotFound', `Membership ${membershipId} is not active`);
  }
  return membership;
}

export function requireOpenSlots(team: TeamRecord, role: Role, slotCount = 1): void {
  if (countOpenSlots(team, role) >= slotCount) return;
  throw createRefusal(isStaffRole(role) ? 'staffFull' : 'teamFull', 'Team is full');
}

/** Returns a removed member to their former role. Their id, and so their points, are unchanged. */
export async function reactivateMembership(
  change: TeamChange,
  membershipId: string,
): Promise<void> {
  const membership = await readMembership(change, membershipId);
  if (membership.status === 'active') return;
  requireOpenSlots(change.team, membership.role);
  writeMembership(change, { ...membership, ...ACTIVE_STATUS });
}
