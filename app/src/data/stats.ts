import {
  getSeasonPath,
  type BadgeEarned,
  type OvrSnapshot,
  type PlayerSeasonStats,
  type SeasonKey,
  type StoredLeaderboard,
} from '@varsity99/core';
import { limit, orderBy, query, where } from 'firebase/firestore';

import { createCollectionQuery, type LiveQuery } from './liveQuery';

export function querySeasonStats(seasonKey: SeasonKey): LiveQuery<PlayerSeasonStats[]> {
  return {
    ...createCollectionQuery(getSeasonPath(seasonKey, 'playerSeasonStats')),
    isCached: true,
  };
}

export function queryOvrSnapshots(
  seasonKey: SeasonKey,
  membershipId: string,
): LiveQuery<OvrSnapshot[]> {
  return createCollectionQuery(
    getSeasonPath(seasonKey, 'ovrSnapshots'),
    membershipId,
    (snapshots) => query(snapshots, where('membershipId', '==', membershipId)),
  );
}

export function queryEarnedBadges(
  seasonKey: SeasonKey,
  membershipId: string,
): LiveQuery<BadgeEarned[]> {
  return createCollectionQuery(getSeasonPath(seasonKey, 'badgesEarned'), membershipId, (badges) =>
    query(badges, where('membershipId', '==', membershipId)),
  );
}

/** Yields the newest stored leaderboard of `leaderboardType`, or an empty list. */
export function queryLatestLeaderboard(
  seasonKey: SeasonKey,
  leaderboardType: StoredLeaderboard['leaderboardType'],
): LiveQuery<StoredLeaderboard[]> {
  return {
    ...createCollectionQuery(
      getSeasonPath(seasonKey, 'leaderboards'),
      leaderboardType,
      (leaderboards) =>
        query(
          leaderboards,
          where('leaderboardType', '==', leaderboardType),
          orderBy('endsAt', 'desc'),
          limit(1),
        ),
    ),
    isCached: true,
  };
}
