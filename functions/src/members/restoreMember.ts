import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { reactivateMembership } from './memberships';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { commitTeamChange } from '../teams/teamChange';

export function handleRestoreMember(
  { db, userId }: CallContext,
  { teamId, membershipId }: CallableInput<'restoreMember'>,
): Promise<void> {
  return commitTeamChange(db, teamId, (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    return reactivateMembership(change, membershipId);
  });
}
