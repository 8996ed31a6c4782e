import type { Category } from './award';

export const BADGE_CODES = ['count_on_me', 'alpha', 'gold_card'] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface RatingStats {
  categoryPoints: Record<Category, number>;
  categoryRatings: Record<Category, number>;
  ovr: number;
  /** Time of the award that last changed each rating. It breaks ties. */
  reachedAtByCategory: Record<Category, number | null>;
  ovrReachedAt: number | null;
}

export interface StreakStats {
  /** The value when the stats were computed. Display `getCurrentStreak(stats, now)`. */
  currentStreak: number;
  bestStreak: number;
  /** Start and end of the school day on which the streak needs its next award. */
  streakDueAt: number | null;
  streakExpiresAt: number | null;
}

/** Values of one team day and week. Read them through `getDayPoints` and its siblings. */
export interface PeriodStats {
  dayPoints: number;
  dayExpiresAt: number;
  weekPoints: number;
  weekStartOvr: number;
  weekExpiresAt: number;
}

export interface PlayerStats extends RatingStats, StreakStats, PeriodStats {
  awardCount: number;
  lastAwardDate: string | null;
  /** The team dates that have an award. Read them through `listAwardDates`. */
  awardDateBitmap: string;
  lastAwardAt: number | null;
  lastIndividualAwardAt: number | null;
}

export interface StatsWithBadges extends PlayerStats {
  badgeCodes: BadgeCode[];
}

export interface PlayerSeasonStats extends StatsWithBadges {
  membershipId: string;
  seasonId: string;
  updatedAt: number;
}

export interface OvrSnapshot {
  membershipId: string;
  seasonId: string;
  date: string;
  ovr: number;
}

export interface BadgeEarned {
  membershipId: string;
  seasonId: string;
  badgeCode: BadgeCode;
  earnedAt: number;
}

export interface LeaderboardScore {
  value: number;
  reachedAt: number;
}

/** The final leaderboard of one team day or week. */
export interface StoredLeaderboard {
  id: string;
  leaderboardType: 'daily' | 'weekly';
  startDate: string;
  startsAt: number;
  endsAt: number;
  /** End of the following period, when this leaderboard stops being Yesterday or Last week. */
  expiresAt: number;
  scoresByMembershipId: Record<string, LeaderboardScore>;
}

/** The server's private input for one player's stats in one season. */
export interface AwardLedger {
  membershipId: string;
  /**
   * JSON of the unrevoked `ScoredAward`s by id. Firestore encodes one string far faster than a map
   * with thousands of fields.
   */
  awardsJson: string;
  /** The snapshots that are stored, so that a recompute writes only the difference. */
  ovrByDate: Record<string, number>;
  badgeCodes: BadgeCode[];
}
