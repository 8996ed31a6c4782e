import { getTeamPath, type ClaimRequest } from '@varsity99/core';
import { query, where } from 'firebase/firestore';

import { getCollectionGroup } from './collections';
import { createCollectionQuery, createListQuery, type LiveQuery } from './liveQuery';

/** Includes declined requests. */
export function queryUserClaimRequests(userId: string): LiveQuery<ClaimRequest[]> {
  return createListQuery(`claimRequests?userId=${userId}`, (db) =>
    query(getCollectionGroup(db, 'claimRequests'), where('userId', '==', userId)),
  );
}

export function queryPendingClaimRequests(teamId: string): LiveQuery<ClaimRequest[]> {
  return createCollectionQuery(getTeamPath(teamId, 'claimRequests'), 'pending', (requests) =>
    query(requests, where('status', '==', 'pending')),
  );
}
