import { isStaffRole, type AwardPost } from '@varsity99/core';

import { queryAwardHistory } from '../../data/feed';
import { usePagedQuery, type PagedResult } from '../live/usePagedQuery';
import { useCurrentTeam } from '../team/currentTeam';

interface AwardHistory extends PagedResult<AwardPost> {
  /** True for a player who views a teammate. */
  isPublicOnly: boolean;
}

export function useAwardHistory(membershipId: string): AwardHistory {
  const { seasonKey, viewer } = useCurrentTeam();
  const isPublicOnly = !isStaffRole(viewer.role) && viewer.membershipId !== membershipId;
  const history = usePagedQuery((postCount) => ({
    ...queryAwardHistory(seasonKey, { membershipId, isPublicOnly }, postCount),
    isCached: membershipId === viewer.membershipId,
  }));
  return { ...history, isPublicOnly };
}
