import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { readMembership, REMOVED_STATUS, writeMembership } from './memberships';
import { revokeAwardsOfGiver } from '../awards/revocations';
import { requireCaller, requireNonOwner } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { commitTeamChange } from '../teams/teamChange';

/** Removes an active member, or prevents one who left from rejoining. */
export async function handleRemoveMember(
  { db, userId, now }: CallContext,
  { teamId, membershipId, shouldRevokeAwards }: CallableInput<'removeMember'>,
): Promise<void> {
  const seasonId = await commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    const membership = await readMembership(change, membershipId);
    requireNonOwner(teamId, membership.role);
    writeMembership(change, { ...membership, ...REMOVED_STATUS });
    return change.team.activeSeasonId;
  });

  // The removal commits first, so that the member cannot add an award that the revocation misses.
  if (shouldRevokeAwards && seasonId !== null) {
    await revokeAwardsOfGiver(db, { teamId, seasonId }, membershipId, now);
  }
}
