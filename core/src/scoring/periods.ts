import { daysInWeek } from 'date-fns/constants';

import { getDayEnd, getDayStart, getTeamDate, getWeekStartDate, shiftDate } from './calendar';
import { computeRatingStats } from './ratings';
import type { ScoredAward } from '../records/award';
import type { PeriodStats, PlayerStats } from '../records/stats';
import type { ScoringSettings } from '../records/team';

export function sumPoints(awards: readonly Pick<ScoredAward, 'points'>[]): number {
  return awards.reduce((sum, award) => sum + award.points, 0);
}

export function computePeriodStats(
  sortedAwards: readonly ScoredAward[],
  { ratingScale, timeZone }: ScoringSettings,
  now: number,
): PeriodStats {
  // The database's clock can be ahead of this one, and date an award just after midnight.
  const latestInstant = Math.max(now, sortedAwards.at(-1)?.createdAt ?? now);
  const today = getTeamDate(latestInstant, timeZone);
  const weekStartDate = getWeekStartDate(today);
  const dayStart = getDayStart(today, timeZone);
  const weekStart = getDayStart(weekStartDate, timeZone);
  const awardsBeforeWeek = sortedAwards.filter((award) => award.createdAt < weekStart);

  return {
    dayPoints: sumPoints(sortedAwards.filter((award) => award.createdAt >= dayStart)),
    dayExpiresAt: getDayEnd(today, timeZone),
    weekPoints: sumPoints(sortedAwards.filter((award) => award.createdAt >= weekStart)),
    weekStartOvr: computeRatingStats(awardsBeforeWeek, ratingScale).ovr,
    weekExpiresAt: getDayStart(shiftDate(weekStartDate, daysInWeek), timeZone),
  };
}

export function getDayPoints(stats: PeriodStats, now: number): number {
  return now < stats.dayExpiresAt ? stats.dayPoints : 0;
}

export function getWeekPoints(stats: PeriodStats, now: number): number {
  return now < stats.weekExpiresAt ? stats.weekPoints : 0;
}

export function getWeekOvrGain(stats: PlayerStats, now: number): number {
  return now < stats.weekExpiresAt ? stats.ovr - stats.weekStartOvr : 0;
}
