import {
  findMemberByUserId,
  isHeadCoachRole,
  type Member,
  type Role,
  type TeamRecord,
} from '@varsity99/core';

import type { CallContext } from './callable';
import { createRefusal, hasErrorCode } from './errors';

/** Returns the caller's member if it is active and `isAllowedRole` accepts its role. */
export function requireCaller(
  team: TeamRecord,
  userId: string,
  isAllowedRole: (role: Role) => boolean,
): Member {
  const caller = findMemberByUserId(team, userId);
  if (caller?.status !== 'active' || !isAllowedRole(caller.role)) {
    throw createRefusal('notAllowed', `The caller lacks the required role in team ${team.id}`);
  }
  return caller;
}

/** Refuses to end the membership of a head coach, because a team always has one. */
export function requireNonOwner(teamId: string, role: Role): void {
  if (isHeadCoachRole(role)) {
    throw createRefusal('ownsTeam', `The caller must first transfer or delete team ${teamId}`);
  }
}

/** Refuses a deleted account, whose ID token stays valid for up to an hour. */
export async function requireExistingAccount({ auth, userId }: CallContext): Promise<void> {
  try {
    await auth.getUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
    throw createRefusal('signedOut', "The caller's account was deleted");
  }
}
