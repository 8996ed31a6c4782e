import type { BadgeCode, BadgeEarned } from '@varsity99/core';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { readCache, writeCache } from '../../data/offlineCache';
import { queryEarnedBadges } from '../../data/stats';
import { queryTeam } from '../../data/teams';
import { getStoreKey } from '../live/liveStore';
import { useLiveQuery } from '../live/useLiveQuery';
import { useUserId } from '../session/useSession';
import { useCurrentTeam } from '../team/currentTeam';

const badgeKeysSchema = v.array(v.string());

function getBadgeKey({ seasonId, badgeCode }: BadgeEarned): string {
  return `${seasonId}/${badgeCode}`;
}

interface PendingCelebration {
  badgeCode: BadgeCode;
  markCelebrated: () => void;
}

/**
 * Returns a badge of the viewer's in the newest season that this device has not celebrated, or
 * null. Sign-out erases the cache, so the badges that exist at sign-in count as celebrated.
 */
export function useBadgeCelebration(): PendingCelebration | null {
  const userId = useUserId();
  const { team, season, seasons, viewer } = useCurrentTeam();
  const [newestSeason = season] = seasons;
  const badges = useLiveQuery(
    queryEarnedBadges({ teamId: team.id, seasonId: newestSeason.id }, viewer.membershipId),
  ).data;
  const cacheKey = userId && `${getStoreKey(userId, queryTeam(team.id))}/celebratedBadges`;
  const [celebratedKeys, setCelebratedKeys] = useState<string[] | null>(null);

  useEffect(() => {
    if (!cacheKey || !badges || celebratedKeys) return;
    void readCache(cacheKey).then((savedKeys) => {
      const initialKeys = v.is(badgeKeysSchema, savedKeys) ? savedKeys : badges.map(getBadgeKey);
      setCelebratedKeys((keys) => keys ?? initialKeys);
    });
  }, [cacheKey, badges, celebratedKeys]);

  useEffect(() => {
    if (cacheKey && celebratedKeys) void writeCache(cacheKey, celebratedKeys);
  }, [cacheKey, celebratedKeys]);

  if (!celebratedKeys) return null;
  const badge = badges?.find((candidate) => !celebratedKeys.includes(getBadgeKey(candidate)));
  if (!badge) return null;
  return {
    badgeCode: badge.badgeCode,
    markCelebrated: () => setCelebratedKeys([...celebratedKeys, getBadgeKey(badge)]),
  };
}
