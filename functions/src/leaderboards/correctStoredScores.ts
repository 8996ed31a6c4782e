import { getSeasonPath, getTeamDate, type Award, type ScoredAward } from '@varsity99/core';
import { FieldValue } from 'firebase-admin/firestore';

import {
  computePeriodScore,
  listPeriodsOfDate,
  type LeaderboardPeriod,
} from './leaderboardPeriods';
import { getCollection } from '../common/collections';
import type { SeasonContext } from '../seasons/seasonTransaction';

function isPeriodStored({ season, now }: SeasonContext, { endsAt }: LeaderboardPeriod): boolean {
  return season.nextRolloverAt === null ? endsAt <= now : endsAt < season.nextRolloverAt;
}

/**
 * Recomputes one player's row, from `playerAwards`, on the stored boards that cover `changedAward`.
 * It reads no board through the transaction, since every event of a team award would then hold a
 * lock on the same document.
 */
export async function correctStoredScores(
  context: SeasonContext,
  changedAward: Award,
  playerAwards: readonly ScoredAward[],
): Promise<void> {
  const { db, transaction, seasonKey, settings } = context;
  const { playerMembershipId, createdAt } = changedAward;
  const periods = listPeriodsOfDate(getTeamDate(createdAt, settings.timeZone), settings.timeZone);

  for (const period of periods) {
    if (!isPeriodStored(context, period)) continue;
    const reference = getCollection(db, getSeasonPath(seasonKey, 'leaderboards')).doc(period.id);
    const score = computePeriodScore(playerAwards, period);
    if (!score && !(await reference.get()).exists) continue;
    const scoresByMembershipId = { [playerMembershipId]: score ?? FieldValue.delete() };
    transaction.set(reference, { ...period, scoresByMembershipId }, { merge: true });
  }
}
