import { getCurrentStreak } from './streaks';
import { BADGE_CODES, type BadgeCode, type PlayerStats } from '../records/stats';

interface BadgeRule {
  metric: 'streak' | 'ovr';
  threshold: number;
}

export const BADGE_RULES: Record<BadgeCode, BadgeRule> = {
  count_on_me: { metric: 'streak', threshold: 10 },
  alpha: { metric: 'streak', threshold: 25 },
  gold_card: { metric: 'ovr', threshold: 90 },
};

export function listQualifiedBadges(stats: Pick<PlayerStats, 'bestStreak' | 'ovr'>): BadgeCode[] {
  return BADGE_CODES.filter((badgeCode) => {
    const { metric, threshold } = BADGE_RULES[badgeCode];
    return (metric === 'streak' ? stats.bestStreak : stats.ovr) >= threshold;
  });
}

/** Returns the player's current value of the metric that unlocks `badgeCode`. */
export function getBadgeProgress(badgeCode: BadgeCode, stats: PlayerStats, now: number): number {
  return BADGE_RULES[badgeCode].metric === 'streak' ? getCurrentStreak(stats, now) : stats.ovr;
}
