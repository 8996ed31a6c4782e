import { findMemberByUserId, type CallableInput } from '@varsity99/core';

import { withdrawClaimRequest } from './claimRequests';
import { LEFT_STATUS, readMembership, writeMembership } from './memberships';
import { requireNonOwner } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getTeamReference } from '../common/collections';
import { commitTeamChange } from '../teams/teamChange';

/** Ends the caller's claim request or active membership. With neither, it writes nothing. */
export async function handleLeaveTeam(
  { db, userId }: CallContext,
  { teamId }: CallableInput<'leaveTeam'>,
): Promise<void> {
  await withdrawClaimRequest(db, teamId, userId);
  const team = (await getTeamReference(db, teamId).get()).data();
  const caller = team && findMemberByUserId(team, userId);
  if (caller?.status !== 'active') return;

  await commitTeamChange(db, teamId, async (change) => {
    const membership = await readMembership(change, caller.membershipId);
    requireNonOwner(teamId, membership.role);
    // A concurrent removal keeps its removalReason, which prevents a rejoin.
    if (membership.status === 'active') writeMembership(change, { ...membership, ...LEFT_STATUS });
  });
}
