import {
  getTeamDate,
  isHeadCoachRole,
  listActivePlayers,
  type CallableInput,
} from '@varsity99/core';
import { Timestamp } from 'firebase-admin/firestore';

import { getSeasonReference } from './seasonTransaction';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { createRefusal } from '../common/errors';
import { storeSeasonLeaderboards } from '../leaderboards/storeSeasonLeaderboards';
import { recomputeSeasonStats } from '../stats/recomputeSeasonStats';
import { commitTeamChange } from '../teams/teamChange';

export function handleEndSeason(
  { db, userId, now }: CallContext,
  seasonKey: CallableInput<'endSeason'>,
): Promise<void> {
  const seasonReference = getSeasonReference(db, seasonKey);

  return commitTeamChange(db, seasonKey.teamId, async ({ team, batch, teamUpdates }) => {
    requireCaller(team, userId, isHeadCoachRole);
    const season = (await seasonReference.get()).data();
    if (!season) {
      throw createRefusal('invalidInput', `seasonId ${seasonKey.seasonId} does not exist`);
    }
    if (season.status === 'closed') return;

    // An interrupted settings change leaves stale stats, which nothing recomputes after closing.
    await recomputeSeasonStats(db, seasonKey, now);
    await storeSeasonLeaderboards(db, seasonKey, now);
    const { ratingScale, timeZone, noSchoolDates } = team;
    batch.update(seasonReference, {
      status: 'closed',
      endDate: getTeamDate(now, timeZone),
      endedAt: Timestamp.fromMillis(now),
      nextRolloverAt: null,
      scoringSettings: { ratingScale, timeZone, noSchoolDates },
      rosterMembershipIds: listActivePlayers(team).map((player) => player.membershipId),
    });
    teamUpdates.activeSeasonId = null;
  });
}
