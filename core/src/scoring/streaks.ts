import type { ScoredAward } from '../records/award';
import type { StreakStats } from '../records/stats';
import type { ScoringSettings } from '../records/team';
import { getDayEnd, getDayStart, getNextSchoolDay, getTeamDate, isSchoolDay } from './calendar';

export const NO_STREAK: StreakStats = {
  currentStreak: 0,
  bestStreak: 0,
  streakDueAt: null,
  streakExpiresAt: null,
};

export function getCurrentStreak(stats: StreakStats, now: number): number {
  return stats.streakExpiresAt !== null && now < stats.streakExpiresAt ? stats.currentStreak : 0;
}

export function computeStreakStats(
  sortedAwards: readonly ScoredAward[],
  settings: ScoringSettings,
  now: number,
): StreakStats {
  const { timeZone } = settings;
  const noSchoolDates = new Set(settings.noSchoolDates);
  const awardDates = new Set(sortedAwards.map((award) => getTeamDate(award.createdAt, timeZone)));

  let currentStreak = 0;
  let bestStreak = 0;
  let dueDate: string | null = null;
  for (const date of awardDates) {
    if (!isSchoolDay(date, noSchoolDates)) continue;
    currentStreak = date === dueDate ? currentStreak + 1 : 1;
    bestStreak = Math.max(bestStreak, currentStreak);
    dueDate = getNextSchoolDay(date, noSchoolDates);
  }
  if (dueDate === null) return NO_STREAK;

  const stats: StreakStats = {
    currentStreak,
    bestStreak,
    streakDueAt: getDayStart(dueDate, timeZone),
    streakExpiresAt: getDayEnd(dueDate, timeZone),
  };
  return { ...stats, currentStreak: getCurrentStreak(stats, now) };
}
