import { LIMITS } from '../limits';
import { encodeAwardDates } from './awardDates';
import { getTeamDate } from './calendar';
import { computePeriodStats } from './periods';
import { computeRatingStats, DEFAULT_RATING_SCALE, sortByCreation } from './ratings';
import { computeStreakStats, NO_STREAK } from './streaks';
import type { ScoredAward } from '../records/award';
import type { PlayerSeasonStats, PlayerStats, StatsWithBadges } from '../records/stats';
import type { Member, ScoringSettings } from '../records/team';
import type { RatedPlayer } from '../teams/members';

/** The stats of a player who has no stats document. */
export const ZERO_STATS: StatsWithBadges = {
  ...computeRatingStats([], DEFAULT_RATING_SCALE),
  ...NO_STREAK,
  dayPoints: 0,
  dayExpiresAt: 0,
  weekPoints: 0,
  weekStartOvr: 0,
  weekExpiresAt: 0,
  awardCount: 0,
  lastAwardDate: null,
  awardDateBitmap: '',
  lastAwardAt: null,
  lastIndividualAwardAt: null,
  badgeCodes: [],
};

export function attachStats(
  players: readonly Member[],
  seasonStats: readonly PlayerSeasonStats[],
): RatedPlayer[] {
  const statsById = new Map(seasonStats.map((stats) => [stats.membershipId, stats]));
  return players.map((player) => ({
    ...player,
    stats: statsById.get(player.membershipId) ?? ZERO_STATS,
  }));
}

export function isIndividualAward(award: Pick<ScoredAward, 'batchSize'>): boolean {
  return award.batchSize <= LIMITS.maxIndividualBatchSize;
}

interface PlayerStatsInput extends ScoringSettings {
  /** Unrevoked awards, in any order. */
  awards: readonly ScoredAward[];
  now: number;
}

export function computePlayerStats({ awards, now, ...settings }: PlayerStatsInput): PlayerStats {
  const sortedAwards = sortByCreation(awards);
  const awardDates = [
    ...new Set(sortedAwards.map((award) => getTeamDate(award.createdAt, settings.timeZone))),
  ];
  return {
    ...computeRatingStats(sortedAwards, settings.ratingScale),
    ...computeStreakStats(awardDates, settings, now),
    ...computePeriodStats(sortedAwards, settings, now),
    awardCount: awards.length,
    lastAwardAt: sortedAwards.at(-1)?.createdAt ?? null,
    lastAwardDate: awardDates.at(-1) ?? null,
    awardDateBitmap: encodeAwardDates(awardDates),
    lastIndividualAwardAt: sortedAwards.filter(isIndividualAward).at(-1)?.createdAt ?? null,
  };
}
