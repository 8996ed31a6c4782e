import type { ClaimRequest } from '@varsity99/core';

import { queryPendingClaimRequests, queryUserClaimRequests } from '../../data/claimRequests';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useUserId } from '../session/useSession';
import { useCurrentTeam } from '../team/currentTeam';

/** The signed-in user's pending and declined requests to all teams. */
export function useOwnClaimRequests(): LiveResult<ClaimRequest[]> {
  const userId = useUserId();
  return useLiveQuery(userId ? queryUserClaimRequests(userId) : null);
}

/** The open team's requests. Only coaches may read them. */
export function usePendingClaimRequests(): LiveResult<ClaimRequest[]> {
  return useLiveQuery(queryPendingClaimRequests(useCurrentTeam().team.id));
}
