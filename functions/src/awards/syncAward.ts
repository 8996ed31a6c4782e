import {
  getSeasonPath,
  getTeamPath,
  type Award,
  type SeasonKey,
  type TeamRecord,
} from '@varsity99/core';
import type { Firestore } from 'firebase-admin/firestore';

import { getCollection, getTeamReference } from '../shared/collections';
import {
  createEmptyLedger,
  createLedgerEntry,
  getLedgerReference,
  parseLedgerAwards,
} from '../stats/ledger';
import { writePlayerStats, type StatsContext } from '../stats/writePlayerStats';
import { hasBatchPost, syncBatchPost, writeIndividualPost } from './awardPosts';

export interface AwardKey extends SeasonKey {
  awardId: string;
}

type EventContext = Omit<StatsContext, 'settings'>;

/** An event that arrives after its season closed uses the settings and time frozen on the season. */
async function readStatsContext(context: EventContext, team: TeamRecord): Promise<StatsContext> {
  const { db, transaction, seasonKey, now } = context;
  if (team.activeSeasonId === seasonKey.seasonId) return { ...context, settings: team };

  const seasons = getCollection(db, getTeamPath(team.id, 'seasons'));
  const season = (await transaction.get(seasons.doc(seasonKey.seasonId))).data();
  return { ...context, settings: season?.scoringSettings ?? team, now: season?.endedAt ?? now };
}

/** Returns the award, or undefined if it or its team was deleted. */
async function applyAwardToLedger(
  context: EventContext,
  awardId: string,
): Promise<Award | undefined> {
  const { db, transaction, seasonKey } = context;
  const [awardSnapshot, teamSnapshot] = await Promise.all([
    transaction.get(getCollection(db, getSeasonPath(seasonKey, 'awards')).doc(awardId)),
    transaction.get(getTeamReference(db, seasonKey.teamId)),
  ]);
  const award = awardSnapshot.data();
  const team = teamSnapshot.data();
  if (!award || !team) return undefined;

  const membershipId = award.playerMembershipId;
  const isPlayerDeleted = !(membershipId in team.membersById);
  if (isPlayerDeleted) return award;

  const ledgerSnapshot = await transaction.get(getLedgerReference(db, seasonKey, membershipId));
  const ledger = ledgerSnapshot.data() ?? createEmptyLedger(membershipId);
  const awardsById = parseLedgerAwards(ledger);
  const isCounted = awardId in awardsById;
  const shouldCount = award.revokedAt === null;
  if (isCounted === shouldCount) return award;

  if (shouldCount) awardsById[awardId] = createLedgerEntry(award);
  else delete awardsById[awardId];
  writePlayerStats(await readStatsContext(context, team), ledger, awardsById);
  if (!hasBatchPost(award)) writeIndividualPost(db, transaction, award);
  return award;
}

/**
 * Brings a player's stats and the feed in line with an award. It reads the award's current state,
 * not the event's, so duplicate and reordered events give the same result.
 */
export async function syncAward(db: Firestore, awardKey: AwardKey, now: number): Promise<void> {
  const award = await db.runTransaction((transaction) =>
    applyAwardToLedger({ db, transaction, seasonKey: awardKey, now }, awardKey.awardId),
  );
  if (award && hasBatchPost(award)) await syncBatchPost(db, award);
}
