import {
  isHeadCoachRole,
  type CallableInput,
  type Membership,
  type TeamRecord,
} from '@varsity99/core';

import { detachMembership, getMembershipReference } from './memberships';
import { deleteMembershipData } from '../accounts/deleteMembershipData';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getTeamReference } from '../common/collections';
import { createRefusal } from '../common/errors';
import { commitTeamChange } from '../teams/teamChange';

/**
 * Deletes all data of a removed player who has no account, and so cannot call `deleteAccount`. The
 * player stays listed until their history is gone, so that an interrupted call can be repeated.
 */
export async function handleDeleteUnclaimedPlayer(
  { db, userId }: CallContext,
  { teamId, membershipId }: CallableInput<'deleteUnclaimedPlayer'>,
): Promise<void> {
  const reference = getMembershipReference(db, teamId, membershipId);

  async function readDeletableMembership(team: TeamRecord): Promise<Membership | undefined> {
    requireCaller(team, userId, isHeadCoachRole);
    const membership = (await reference.get()).data();
    if (membership && (membership.userId !== null || membership.status === 'active')) {
      throw createRefusal('notAllowed', `membershipId ${membershipId} is active or has an account`);
    }
    return membership;
  }

  const initialTeam = (await getTeamReference(db, teamId).get()).data();
  const player = initialTeam && (await readDeletableMembership(initialTeam));
  if (!player) return;
  await deleteMembershipData(db, player);
  await commitTeamChange(db, teamId, async (change) => {
    if (!(await readDeletableMembership(change.team))) return;
    detachMembership(change, player);
    change.batch.delete(reference);
  });
  // A pending award event may have written stats again before the membership was detached.
  await deleteMembershipData(db, player);
}
