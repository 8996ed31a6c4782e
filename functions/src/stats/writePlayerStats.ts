import {
  computeOvrByDate,
  computePlayerStats,
  getSeasonPath,
  listQualifiedBadges,
  type AwardLedger,
  type BadgeCode,
} from '@varsity99/core';

import { getLedgerReference, type AwardsById, type VersionedLedger } from './ledger';
import { getCollection } from '../common/collections';
import type { SeasonContext } from '../seasons/seasonTransaction';

export type StatsContext = Omit<SeasonContext, 'team' | 'season'>;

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
 * stats, OVR snapshots and newly earned badges. It reads nothing, and the commit fails if the
 * ledger changed after it was read.
 */
export function writePlayerStats(
  context: StatsContext,
  storedLedger: VersionedLedger,
  awardsById: AwardsById,
): void {
  const { db, transaction, seasonKey, settings, now } = context;
  const { membershipId, updateTime } = storedLedger;
  const awards = Object.values(awardsById);
  const stats = computePlayerStats({ ...settings, awards, now });
  const ovrByDate = computeOvrByDate(awards, settings);
  const newBadgeCodes = listQualifiedBadges(stats).filter(
    (badgeCode) => !storedLedger.badgeCodes.includes(badgeCode),
  );
  const badgeCodes = [...storedLedger.badgeCodes, ...newBadgeCodes];

  const ledgerReference = getLedgerReference(db, seasonKey, membershipId);
  const ledger = { membershipId, awardsJson: JSON.stringify(awardsById), ovrByDate, badgeCodes };
  if (updateTime) transaction.update(ledgerReference, ledger, { lastUpdateTime: updateTime });
  else transaction.create(ledgerReference, ledger);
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
