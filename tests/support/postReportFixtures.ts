import { randomUUID } from 'node:crypto';

import { getTeamPath } from '@varsity99/core';

import { getCollection } from '../../functions/src/common/collections';

export function addPostReport(backend, { teamId, seasonId }, reporter, postId, reason = 'unkind') {
  const id = randomUUID();
  return getCollection(backend.db, getTeamPath(teamId, 'postReports')).doc(id).set({
    id,
    seasonId,
    postId,
    reporterMembershipId: reporter.membershipId,
    reason,
    createdAt: Date.now(),
  });
}
