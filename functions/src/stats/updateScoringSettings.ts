import {
  getDayEnd,
  getSeasonPath,
  getTeamDate,
  isHeadCoachRole,
  type CallableInput,
  type ScoringSettings,
  type SeasonKey,
} from '@varsity99/core';
import { Timestamp } from 'firebase-admin/firestore';

import { recomputeSeasonStats } from './recomputeSeasonStats';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { storeSeasonLeaderboards } from '../leaderboards/storeSeasonLeaderboards';
import { getSeasonReference } from '../seasons/seasonTransaction';
import { commitTeamChange, type TeamChange } from '../teams/teamChange';

/** Deletes the stored boards and rewinds `nextRolloverAt`, so that they are rebuilt in `timeZone`. */
async function resetLeaderboards(
  { db, batch }: TeamChange,
  seasonKey: SeasonKey,
  timeZone: string,
): Promise<void> {
  const seasonSnapshot = await getSeasonReference(db, seasonKey).get();
  const season = seasonSnapshot.data();
  if (!season) return;

  const boards = await getCollection(db, getSeasonPath(seasonKey, 'leaderboards')).select().get();
  for (const board of boards.docs) batch.delete(board.ref);
  const firstDayEnd = getDayEnd(getTeamDate(season.createdAt, timeZone), timeZone);
  batch.update(
    seasonSnapshot.ref,
    { nextRolloverAt: Timestamp.fromMillis(firstDayEnd) },
    { lastUpdateTime: seasonSnapshot.updateTime },
  );
}

/** Recomputes even when no setting changes, so that a repeated call completes an interrupted one. */
export async function handleUpdateScoringSettings(
  { db, userId, now }: CallContext,
  input: CallableInput<'updateScoringSettings'>,
): Promise<void> {
  const activeSeasonKey = await commitTeamChange(db, input.teamId, async (change) => {
    const { team } = change;
    requireCaller(team, userId, isHeadCoachRole);
    const settings: ScoringSettings = {
      ratingScale: input.ratingScale ?? team.ratingScale,
      timeZone: input.timeZone ?? team.timeZone,
      noSchoolDates: [...new Set(input.noSchoolDates ?? team.noSchoolDates)].sort(),
    };
    Object.assign(change.teamUpdates, settings);
    if (team.activeSeasonId === null) return null;

    const seasonKey = { teamId: team.id, seasonId: team.activeSeasonId };
    if (settings.timeZone !== team.timeZone) {
      await resetLeaderboards(change, seasonKey, settings.timeZone);
    }
    return seasonKey;
  });
  if (!activeSeasonKey) return;

  await recomputeSeasonStats(db, activeSeasonKey, now);
  await storeSeasonLeaderboards(db, activeSeasonKey, now);
}
