import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { detachMembership, getMembershipReference } from './memberships';
import { deleteMembership } from '../accounts/deleteMembership';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { commitTeamChange } from '../teams/teamChange';

/**
 * Deletes all data of a removed player who has no account, and so cannot call `deleteAccount`. A
 * repeated call completes an interrupted one.
 */
export async function handleDeleteUnclaimedPlayer(
  { db, userId }: CallContext,
  { teamId, membershipId }: CallableInput<'deleteUnclaimedPlayer'>,
): Promise<void> {
  const detachedMembership = await commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    const membership = (await getMembershipReference(db, teamId, membershipId).get()).data();
    if (!membership) return null;
    if (membership.userId !== null || membership.status === 'active') {
      throw createRefusal('notAllowed', `membershipId ${membershipId} is active or has an account`);
    }
    detachMembership(change, membership);
    return membership;
  });
  if (detachedMembership) await deleteMembership(db, detachedMembership);
}
