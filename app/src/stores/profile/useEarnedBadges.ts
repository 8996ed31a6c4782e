import type { BadgeEarned } from '@varsity99/core';

import { queryEarnedBadges } from '../../data/stats';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';

export function useEarnedBadges(membershipId: string): LiveResult<BadgeEarned[]> {
  return useLiveQuery(queryEarnedBadges(useCurrentTeam().seasonKey, membershipId));
}
