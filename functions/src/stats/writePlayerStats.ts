import {
  computeOvrByDate,
  computePlayerStats,
  getSeasonPath,
  listQualifiedBadges,
  type AwardLedger,
  type BadgeCode,
  type ScoringSettings,
  type SeasonKey,
} from '@varsity99/core';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getCollection } from '../shared/collections';
import { getLedgerReference, type AwardsById } from './ledger';

export interface StatsContext {
  db: Firestore;
  transaction: Transaction;
  seasonKey: SeasonKey;
  settings: ScoringSettings;
  now: number;
}

function writeSnapshotChanges(
  { db, transaction, seasonKey }: StatsContext,
  { membershipId, ovrByDate: storedOvrByDate }: AwardLedger,
  ovrByDate: Record<string, number>,
): void {
  const snapshots = getCollection(db, getSeasonPath(seasonKey, 'ovrSnapshots'));
  for (const date of Object.keys({ ...storedOvrByDate, ...ovrByDate })) {
    const ovr = ovrByDate[date];
    if (ovr === storedOvrByDate[date]) continue;
    const reference = snapshots.doc(`${membershipId}_${date}`);
    if (ovr === undefined) transaction.delete(reference);
    else transaction.set(reference, { membershipId, seasonId: seasonKey.seasonId, date, ovr });
  }
}

function writeEarnedBadge(
  { db, transaction, seasonKey, now }: StatsContext,
  membershipId: string,
  badgeCode: BadgeCode,
): void {
  const id = `${membershipId}_${badgeCode}`;
  transaction.set(getCollection(db, getSeasonPath(seasonKey, 'badgesEarned')).doc(id), {
    membershipId,
    seasonId: seasonKey.seasonId,
    badgeCode,
    earnedAt: now,
  });
  transaction.set(getCollection(db, getSeasonPath(seasonKey, 'feedPosts')).doc(id), {
    id,
    postType: 'badge',
    badgeCode,
    isPublic: true,
    playerMembershipIds: [membershipId],
    reactionCount: 0,
    createdAt: now,
  });
}

/**
 * Replaces the awards of `storedLedger` with `awardsById`, and writes all that derives from them:
 * stats, OVR snapshots and newly earned badges. It reads nothing.
 */
export function writePlayerStats(
  context: StatsContext,
  storedLedger: AwardLedger,
  awardsById: AwardsById,
): void {
  const { db, transaction, seasonKey, settings, now } = context;
  const { membershipId } = storedLedger;
  const awards = Object.values(awardsById);
  const stats = computePlayerStats({ ...settings, awards, now });
  const ovrByDate = computeOvrByDate(awards, settings);
  const newBadgeCodes = listQualifiedBadges(stats).filter(
    (badgeCode) => !storedLedger.badgeCodes.includes(badgeCode),
  );
  const badgeCodes = [...storedLedger.badgeCodes, ...newBadgeCodes];

  transaction.set(getLedgerReference(db, seasonKey, membershipId), {
    membershipId,
    awardsJson: JSON.stringify(awardsById),
    ovrByDate,
    badgeCodes,
  });
  transaction.set(
    getCollection(db, getSeasonPath(seasonKey, 'playerSeasonStats')).doc(membershipId),
    {
      ...stats,
      badgeCodes,
      membershipId,
      seasonId: seasonKey.seasonId,
      updatedAt: now,
    },
  );
  writeSnapshotChanges(context, storedLedger, ovrByDate);
  for (const badgeCode of newBadgeCodes) writeEarnedBadge(context, membershipId, badgeCode);
}
