import type { PostReportReason } from '@varsity99/core';
import { randomUUID } from 'expo-crypto';

import { createPostReport } from '../../data/postReports';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';

/** Each call uses a new id: rules would deny a retry that overwrites a report whose reply was lost. */
export function useCreatePostReport(): (postId: string, reason: PostReportReason) => Promise<void> {
  const { db } = useServices().firebase;
  const { team, season, viewer } = useCurrentTeam();
  return (postId, reason) =>
    createPostReport(db, team.id, {
      id: randomUUID(),
      seasonId: season.id,
      postId,
      reporterMembershipId: viewer.membershipId,
      reason,
    });
}
