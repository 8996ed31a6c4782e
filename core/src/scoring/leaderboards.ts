import { getDayPoints, getWeekOvrGain, getWeekPoints } from './periods';
import type { Category } from '../records/award';
import type { LeaderboardScore, PlayerStats } from '../records/stats';
import { compareByName, type NamedMember } from '../text';

export const LEADERBOARD_ROW_COUNT = 10;

export type LeaderboardType = 'daily' | 'weekly' | 'season' | 'mostImproved' | Category;

export interface LeaderboardRow {
  membershipId: string;
  rank: number;
  value: number;
}

/** Ranks the players that have a score: highest value, then earliest to reach it, then name. */
export function rankPlayers<T extends NamedMember>(
  players: readonly T[],
  getScore: (player: T) => LeaderboardScore | undefined,
): LeaderboardRow[] {
  return players
    .flatMap((player) => {
      const score = getScore(player);
      return score ? [{ player, ...score }] : [];
    })
    .sort(
      (left, right) =>
        right.value - left.value ||
        left.reachedAt - right.reachedAt ||
        compareByName(left.player, right.player),
    )
    .map(({ player, value }, index) => ({
      membershipId: player.membershipId,
      rank: index + 1,
      value,
    }));
}

function createScore(value: number, reachedAt: number | null): LeaderboardScore | undefined {
  return reachedAt === null ? undefined : { value, reachedAt };
}

/** Returns undefined for a player with no points in the leaderboard's period or category. */
function getLiveScore(
  leaderboardType: LeaderboardType,
  stats: PlayerStats,
  now: number,
): LeaderboardScore | undefined {
  const hasDayPoints = getDayPoints(stats, now) > 0;
  const hasWeekPoints = getWeekPoints(stats, now) > 0;
  switch (leaderboardType) {
    case 'daily':
      return hasDayPoints ? createScore(stats.dayPoints, stats.lastAwardAt) : undefined;
    case 'weekly':
      return hasWeekPoints ? createScore(stats.weekPoints, stats.lastAwardAt) : undefined;
    case 'mostImproved':
      return hasWeekPoints
        ? createScore(getWeekOvrGain(stats, now), stats.ovrReachedAt)
        : undefined;
    case 'season':
      return createScore(stats.ovr, stats.ovrReachedAt);
    default:
      return createScore(
        stats.categoryRatings[leaderboardType],
        stats.reachedAtByCategory[leaderboardType],
      );
  }
}

interface LeaderboardInput {
  leaderboardType: LeaderboardType;
  players: readonly (NamedMember & { stats: PlayerStats })[];
  now: number;
}

export function buildLeaderboard({
  leaderboardType,
  players,
  now,
}: LeaderboardInput): LeaderboardRow[] {
  return rankPlayers(players, (player) => getLiveScore(leaderboardType, player.stats, now));
}
