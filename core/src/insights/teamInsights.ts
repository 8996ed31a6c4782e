import { CATEGORIES, type Category } from '../records/award';
import type { PlayerStats, RatingStats } from '../records/stats';
import { getWeekOvrGain, getWeekPoints } from '../scoring/periods';
import { getCurrentStreak } from '../scoring/streaks';
import type { RatedPlayer } from '../teams/members';
import { compareByName } from '../text';

/** An even split gives each category 0.25. */
const MIN_BALANCED_SHARE = 0.2;

interface SeasonSummary {
  recognizedCount: number;
  awardCount: number;
  points: number;
  averageOvr: number;
}

interface WeekSummary {
  recognizedCount: number;
  /** Players whose OVR rose. */
  improvedCount: number;
  points: number;
}

export interface CategoryShare {
  category: Category;
  points: number;
  /** Fraction of the team's points, from 0 to 1. */
  share: number;
}

function sumStats(
  players: readonly RatedPlayer[],
  getValue: (stats: PlayerStats) => number,
): number {
  return players.reduce((sum, player) => sum + getValue(player.stats), 0);
}

export function getSeasonPoints({ categoryPoints }: RatingStats): number {
  return CATEGORIES.reduce((sum, category) => sum + categoryPoints[category], 0);
}

export function summarizeSeason(players: readonly RatedPlayer[]): SeasonSummary {
  return {
    recognizedCount: players.filter(({ stats }) => stats.awardCount > 0).length,
    awardCount: sumStats(players, (stats) => stats.awardCount),
    points: sumStats(players, getSeasonPoints),
    averageOvr: Math.round(sumStats(players, (stats) => stats.ovr) / Math.max(players.length, 1)),
  };
}

export function summarizeWeek(players: readonly RatedPlayer[], now: number): WeekSummary {
  return {
    recognizedCount: players.filter(({ stats }) => getWeekPoints(stats, now) > 0).length,
    improvedCount: players.filter(({ stats }) => getWeekOvrGain(stats, now) > 0).length,
    points: sumStats(players, (stats) => getWeekPoints(stats, now)),
  };
}

/** Sorts by the oldest last individual award, then the oldest last award of any size, then name. */
export function sortByMostOverlooked(players: readonly RatedPlayer[]): RatedPlayer[] {
  return [...players].sort(
    (left, right) =>
      (left.stats.lastIndividualAwardAt ?? 0) - (right.stats.lastIndividualAwardAt ?? 0) ||
      (left.stats.lastAwardAt ?? 0) - (right.stats.lastAwardAt ?? 0) ||
      compareByName(left, right),
  );
}

/** Lists the players whose streak needs an award on the team day of `now`, longest streak first. */
export function listExpiringStreaks(players: readonly RatedPlayer[], now: number): RatedPlayer[] {
  return players
    .filter(
      ({ stats }) =>
        stats.streakDueAt !== null && stats.streakDueAt <= now && getCurrentStreak(stats, now) > 0,
    )
    .sort(
      (left, right) =>
        right.stats.currentStreak - left.stats.currentStreak || compareByName(left, right),
    );
}

export function computeCategoryBalance(players: readonly RatedPlayer[]): CategoryShare[] {
  const totalPoints = sumStats(players, getSeasonPoints);
  return CATEGORIES.map((category) => {
    const points = sumStats(players, (stats) => stats.categoryPoints[category]);
    return { category, points, share: totalPoints === 0 ? 0 : points / totalPoints };
  });
}

/** Returns the category with the smallest share, if that is below `MIN_BALANCED_SHARE`. */
export function findUnderusedCategory(balance: readonly CategoryShare[]): Category | null {
  const [smallest] = [...balance].sort((left, right) => left.share - right.share);
  return smallest && smallest.share < MIN_BALANCED_SHARE ? smallest.category : null;
}
