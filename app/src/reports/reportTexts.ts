import type { TeamMembers } from '@varsity99/core';

import { getText } from '../translations';

export function getGiverName(team: TeamMembers, giverMembershipId: string): string {
  return team.membersById[giverMembershipId]?.displayName ?? getText('common.formerStaff');
}
