import type { ReportReason } from '@varsity99/core';
import { randomUUID } from 'expo-crypto';

import { createPostReport } from '../../data/feed';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';

/** Each call uses a new id: rules would deny a retry that overwrites a report whose reply was lost. */
export function useReportPost(): (postId: string, reason: ReportReason) => Promise<void> {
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
