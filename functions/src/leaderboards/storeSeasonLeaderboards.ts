import {
  getDayEnd,
  getDayStart,
  getSeasonPath,
  getTeamDate,
  getWeekStartDate,
  shiftDate,
  type ScoredAward,
  type SeasonKey,
  type StoredLeaderboard,
} from '@varsity99/core';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import {
  computePeriodScore,
  listPeriodsOfDate,
  type LeaderboardPeriod,
} from './leaderboardPeriods';
import { getCollection } from '../common/collections';
import {
  getSeasonReference,
  runSeasonTransaction,
  type SeasonContext,
} from '../seasons/seasonTransaction';
import { parseLedgerAwards } from '../stats/ledger';

/** Keeps a long catch-up under Firestore's 10 MiB limit on a commit. */
const MAX_DAYS_PER_COMMIT = 60;

type AwardsByMembershipId = Map<string, ScoredAward[]>;

async function hasAwardSince(
  { db, transaction, seasonKey }: SeasonContext,
  startsAt: number,
): Promise<boolean> {
  const awards = await transaction.get(
    getCollection(db, getSeasonPath(seasonKey, 'awards'))
      .where('createdAt', '>=', Timestamp.fromMillis(startsAt))
      .limit(1),
  );
  return !awards.empty;
}

/** Omits a deleted player, whose ledger can outlive their membership for a moment. */
async function readAwardsByMembershipId(context: SeasonContext): Promise<AwardsByMembershipId> {
  const { db, transaction, seasonKey, team } = context;
  const ledgers = await transaction.get(
    getCollection(db, getSeasonPath(seasonKey, 'awardLedgers')),
  );
  return new Map(
    ledgers.docs
      .filter((snapshot) => snapshot.id in team.membersById)
      .map((snapshot) => [snapshot.id, Object.values(parseLedgerAwards(snapshot.data()))]),
  );
}

/** A period in which nobody scored has no board. */
function writeLeaderboard(
  { db, transaction, seasonKey }: SeasonContext,
  period: LeaderboardPeriod,
  awardsByMembershipId: AwardsByMembershipId,
): void {
  const scoresByMembershipId: StoredLeaderboard['scoresByMembershipId'] = {};
  for (const [membershipId, awards] of awardsByMembershipId) {
    const score = computePeriodScore(awards, period);
    if (score) scoresByMembershipId[membershipId] = score;
  }
  const reference = getCollection(db, getSeasonPath(seasonKey, 'leaderboards')).doc(period.id);
  if (Object.keys(scoresByMembershipId).length === 0) transaction.delete(reference);
  else transaction.set(reference, { ...period, scoresByMembershipId });
}

/** Returns whether more days are due than one commit holds. */
async function writeDueLeaderboards(context: SeasonContext): Promise<boolean> {
  const { db, transaction, seasonKey, season, settings, now } = context;
  const { timeZone } = settings;
  let { nextRolloverAt } = season;
  if (nextRolloverAt === null || nextRolloverAt > now) return false;

  let date = getTeamDate(nextRolloverAt - 1, timeZone);
  // A season can stay open and idle for years, and must not read every ledger each day.
  const isIdle = !(await hasAwardSince(context, getDayStart(getWeekStartDate(date), timeZone)));
  const awardsByMembershipId: AwardsByMembershipId = isIdle
    ? new Map()
    : await readAwardsByMembershipId(context);
  for (let dayCount = 0; dayCount < MAX_DAYS_PER_COMMIT && nextRolloverAt <= now; dayCount++) {
    for (const period of listPeriodsOfDate(date, timeZone)) {
      if (period.endsAt === nextRolloverAt) writeLeaderboard(context, period, awardsByMembershipId);
    }
    date = shiftDate(date, 1);
    nextRolloverAt = getDayEnd(date, timeZone);
  }
  transaction.update(getSeasonReference(db, seasonKey), {
    nextRolloverAt: Timestamp.fromMillis(nextRolloverAt),
  });
  return nextRolloverAt <= now;
}

/** Stores the final board of each day and week that ended by `now` and is not stored yet. */
export async function storeSeasonLeaderboards(
  db: Firestore,
  seasonKey: SeasonKey,
  now: number,
): Promise<void> {
  let hasMoreDays: boolean | undefined;
  do {
    hasMoreDays = await runSeasonTransaction(db, seasonKey, now, writeDueLeaderboards);
  } while (hasMoreDays);
}
