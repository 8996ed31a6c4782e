import { isCoachRole, isHeadCoachRole, isStaffRole, type CallableInput } from '@varsity99/core';

import { commitTeamChange } from './teamChange';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { readActiveMembership, writeMembership } from '../members/memberships';

/** Makes an active staff member the head coach, and the caller an assistant. */
export function handleTransferTeamOwnership(
  { db, userId }: CallContext,
  { teamId, membershipId }: CallableInput<'transferTeamOwnership'>,
): Promise<void> {
  return commitTeamChange(db, teamId, async (change) => {
    // The caller of a repeated call is already an assistant.
    const isTransferred = change.team.membersById[membershipId]?.role === 'head';
    const caller = requireCaller(
      change.team,
      userId,
      isTransferred ? isCoachRole : isHeadCoachRole,
    );
    if (isTransferred) return;

    const [formerHead, newHead] = await Promise.all([
      readActiveMembership(change, caller.membershipId),
      readActiveMembership(change, membershipId),
    ]);
    if (!isStaffRole(newHead.role)) {
      throw createRefusal('notAllowed', `Membership ${membershipId} has no staff role`);
    }
    writeMembership(change, { ...formerHead, role: 'assistant' });
    writeMembership(change, { ...newHead, role: 'head' });
  });
}
