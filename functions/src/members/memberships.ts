import {
  countOpenSlots,
  getTeamPath,
  isStaffRole,
  type MemberEntry,
  type Membership,
  type Role,
  type TeamRecord,
} from '@varsity99/core';

import { getCollection } from '../shared/collections';
import { createRefusal } from '../shared/errors';
import type { TeamChange } from '../teams/teamChange';

export const ACTIVE_STATUS = { status: 'active', removalReason: null } as const;

function createMemberEntry(membership: Membership): MemberEntry {
  const { role, status, removalReason, displayName, jerseyNumber, gradYear } = membership;
  return { role, status, removalReason, displayName, jerseyNumber, gradYear };
}

/** Writes a membership together with its copy on the team. Nothing else writes either. */
export function writeMembership(change: TeamChange, membership: Membership): void {
  const memberships = getCollection(change.db, getTeamPath(membership.teamId, 'memberships'));
  change.batch.set(memberships.doc(membership.id), membership);
  change.teamUpdates[`membersById.${membership.id}`] = createMemberEntry(membership);
  if (membership.userId !== null) {
    change.teamUpdates[`membershipIdByUserId.${membership.userId}`] = membership.id;
  }
}

export async function readMembership(
  { db, team }: TeamChange,
  membershipId: string,
): Promise<Membership> {
  const memberships = getCollection(db, getTeamPath(team.id, 'memberships'));
  const membership = (await memberships.doc(membershipId).get()).data();
  if (!membership)
    throw createRefusal('memberNotFound', `Membership ${membershipId} does not exist`);
  return membership;
}

export function requireOpenSlots(team: TeamRecord, role: Role, slotCount = 1): void {
  if (countOpenSlots(team, role) >= slotCount) return;
  throw createRefusal(isStaffRole(role) ? 'staffFull' : 'teamFull', 'Team is full');
}
