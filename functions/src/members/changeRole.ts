import { isHeadCoachRole, STAFF_ROLES, type CallableInput } from '@varsity99/core';

import { readActiveMembership, writeMembership } from './memberships';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { commitTeamChange } from '../teams/teamChange';

/** Switches a staff member between assistant and teacher. */
export function handleChangeRole(
  { db, userId }: CallContext,
  { teamId, membershipId, role }: CallableInput<'changeRole'>,
): Promise<void> {
  return commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    const membership = await readActiveMembership(change, membershipId);
    if (!STAFF_ROLES.some((staffRole) => staffRole === membership.role)) {
      throw createRefusal('notAllowed', `Role ${membership.role} cannot be changed to ${role}`);
    }
    writeMembership(change, { ...membership, role });
  });
}
