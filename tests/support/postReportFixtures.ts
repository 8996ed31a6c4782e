import { randomUUID } from 'node:crypto';

import { getTeamPath } from '@varsity99/core';

import { getCollection } from '../../functions/src/common/collections';

/** Stores a report of `postId` by `reporter`, and returns its id. */
export async function addPostReport(
  backend,
  { teamId, seasonId },
  reporter,
  postId,
  reason = 'unkind',
) {
  const id = randomUUID();
  await getCollection(backend.db, getTeamPath(teamId, 'postReports')).doc(id).set({
    id,
    seasonId,
    postId,
    reporterMembershipId: reporter.membershipId,
    reason,
    createdAt: Date.now(),
  });
  return id;
}
