import { getDayEnd, getDayStart, getNextSchoolDay, isSchoolDay } from './calendar';
import type { StreakStats } from '../records/stats';
import type { ScoringSettings } from '../records/team';

export const NO_STREAK: StreakStats = {
  currentStreak: 0,
  bestStreak: 0,
  streakDueAt: null,
  streakExpiresAt: null,
};

export function getCurrentStreak(stats: StreakStats, now: number): number {
  return stats.streakExpiresAt !== null && now < stats.streakExpiresAt ? stats.currentStreak : 0;
}

interface StreakCounts extends Pick<StreakStats, 'currentStreak' | 'bestStreak'> {
  /** The school day that continues the last streak. Null when no school day has an award. */
  dueDate: string | null;
}

/** `awardDates` must be distinct and ascending. */
export function countStreaks(
  awardDates: readonly string[],
  noSchoolDates: ReadonlySet<string>,
): StreakCounts {
  let currentStreak = 0;
  let bestStreak = 0;
  let dueDate: string | null = null;
  for (const date of awardDates) {
    if (!isSchoolDay(date, noSchoolDates)) continue;
    currentStreak = date === dueDate ? currentStreak + 1 : 1;
    bestStreak = Math.max(bestStreak, currentStreak);
    dueDate = getNextSchoolDay(date, noSchoolDates);
  }
  return { currentStreak, bestStreak, dueDate };
}

export function computeStreakStats(
  awardDates: readonly string[],
  { timeZone, noSchoolDates }: ScoringSettings,
  now: number,
): StreakStats {
  const { currentStreak, bestStreak, dueDate } = countStreaks(awardDates, new Set(noSchoolDates));
  if (dueDate === null) return NO_STREAK;

  const stats: StreakStats = {
    currentStreak,
    bestStreak,
    streakDueAt: getDayStart(dueDate, timeZone),
    streakExpiresAt: getDayEnd(dueDate, timeZone),
  };
  return { ...stats, currentStreak: getCurrentStreak(stats, now) };
}
