import * as v from 'valibot';

import type { PlayerGroup } from '../records/settings';
import { groupNameSchema, idSchema } from '../schemas/fields';
import { awardFormSchema } from '../schemas/forms';
import type { TeamMembers } from '../teams/members';
import type { NamedMember } from '../text';

export const groupFormSchema = v.object({
  id: idSchema,
  name: groupNameSchema,
  membershipIds: awardFormSchema.entries.membershipIds,
});

/** Keeps the `players` that `membershipIds` lists, in the order of `players`. */
export function filterPlayersByIds<T extends NamedMember>(
  players: readonly T[],
  membershipIds: readonly string[],
): T[] {
  const includedIds = new Set(membershipIds);
  return players.filter((player) => includedIds.has(player.membershipId));
}

export function listMembershipIds(players: readonly NamedMember[]): string[] {
  return players.map((player) => player.membershipId);
}

/**
 * Drops the ids that are not keys of `team.membersById`, which the rules reject in any group.
 * A removed player keeps their entry, so restoring them restores their groups.
 */
export function dropStaleGroupMembers(
  groups: readonly PlayerGroup[],
  team: TeamMembers,
): PlayerGroup[] {
  return groups.map((group) => ({
    ...group,
    membershipIds: group.membershipIds.filter((id) => id in team.membersById),
  }));
}
