import {
  getTeamPath,
  type ScoringSettings,
  type Season,
  type SeasonKey,
  type TeamRecord,
} from '@varsity99/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection, getTeamReference, type RecordReference } from '../common/collections';
import { retryOnConflict } from '../common/retryOnConflict';

export interface SeasonContext {
  db: Firestore;
  transaction: Transaction;
  seasonKey: SeasonKey;
  team: TeamRecord;
  season: Season;
  /** For a closed season, `settings` and `now` are the values that closing froze. */
  settings: ScoringSettings;
  now: number;
}

export function getSeasonReference(
  db: Firestore,
  { teamId, seasonId }: SeasonKey,
): RecordReference<Season> {
  return getCollection(db, getTeamPath(teamId, 'seasons')).doc(seasonId);
}

/**
 * Runs `writeChanges` in a transaction that has read the team and the season, which orders it
 * against deletions, settings changes and rollovers. Returns undefined if either was deleted.
 */
export function runSeasonTransaction<T>(
  db: Firestore,
  seasonKey: SeasonKey,
  now: number,
  writeChanges: (context: SeasonContext) => Promise<T>,
): Promise<T | undefined> {
  return retryOnConflict(() =>
    db.runTransaction(async (transaction) => {
      const [teamSnapshot, seasonSnapshot] = await Promise.all([
        transaction.get(getTeamReference(db, seasonKey.teamId)),
        transaction.get(getSeasonReference(db, seasonKey)),
      ]);
      const team = teamSnapshot.data();
      const season = seasonSnapshot.data();
      if (!team || !season) return undefined;

      return writeChanges({
        db,
        transaction,
        seasonKey,
        team,
        season,
        settings: season.scoringSettings ?? team,
        now: season.endedAt ?? now,
      });
    }),
  );
}
