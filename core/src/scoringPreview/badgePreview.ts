import type { BadgeCode, StatsWithBadges } from '../records/stats';
import type { ScoringSettings } from '../records/team';
import { listAwardDates } from '../scoring/awardDates';
import { listQualifiedBadges } from '../scoring/badges';
import { computeOvr } from '../scoring/ratings';
import { countStreaks } from '../scoring/streaks';

/** Lists the badges that a recompute with these settings adds, if the time zone stays the same. */
export function previewNewBadges(
  stats: StatsWithBadges,
  { ratingScale, noSchoolDates }: Omit<ScoringSettings, 'timeZone'>,
): BadgeCode[] {
  return listQualifiedBadges({
    ovr: computeOvr(stats.categoryPoints, ratingScale),
    bestStreak: countStreaks(listAwardDates(stats), new Set(noSchoolDates)).bestStreak,
  }).filter((badgeCode) => !stats.badgeCodes.includes(badgeCode));
}
