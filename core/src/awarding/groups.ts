import * as v from 'valibot';

import type { PlayerGroup } from '../records/settings';
import { groupNameSchema, idSchema } from '../schemas/fields';
import { awardFormSchema } from '../schemas/forms';
import type { TeamMembers } from '../teams/members';

export const groupFormSchema = v.object({
  id: idSchema,
  name: groupNameSchema,
  membershipIds: awardFormSchema.entries.membershipIds,
});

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
