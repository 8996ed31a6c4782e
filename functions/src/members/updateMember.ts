import { isCoachRole, isStaffRole, type CallableInput } from '@varsity99/core';

import { readMembership, writeMembership } from './memberships';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { commitTeamChange } from '../teams/teamChange';

/** A coach edits a player's details, or a staff member edits their own name. */
export function handleUpdateMember(
  { db, userId }: CallContext,
  { teamId, membershipId, ...details }: CallableInput<'updateMember'>,
): Promise<void> {
  return commitTeamChange(db, teamId, async (change) => {
    const caller = requireCaller(change.team, userId, isStaffRole);
    const membership = await readMembership(change, membershipId);
    if (membershipId === caller.membershipId) {
      writeMembership(change, { ...membership, displayName: details.displayName });
    } else if (isCoachRole(caller.role) && membership.role === 'player') {
      writeMembership(change, { ...membership, ...details });
    } else {
      throw createRefusal('notAllowed', `Role ${caller.role} cannot edit role ${membership.role}`);
    }
  });
}
