import { CATEGORIES, mapCategories, type Category, type ScoredAward } from '../records/award';
import type { RatingStats } from '../records/stats';

export const MAX_RATING = 99;
export const DEFAULT_RATING_SCALE = 100;

export function computeCategoryRating(points: number, ratingScale: number): number {
  return Math.round((MAX_RATING * points) / (points + ratingScale));
}

export function computeOvr(categoryPoints: Record<Category, number>, ratingScale: number): number {
  const ratingSum = CATEGORIES.reduce(
    (sum, category) => sum + computeCategoryRating(categoryPoints[category], ratingScale),
    0,
  );
  return Math.round(ratingSum / CATEGORIES.length);
}

export function sortByCreation<T extends ScoredAward>(awards: readonly T[]): T[] {
  return [...awards].sort((left, right) => left.createdAt - right.createdAt);
}

/** Replays `sortedAwards`, oldest first. A rating that never left 0 is reached at its first award. */
export function computeRatingStats(
  sortedAwards: readonly ScoredAward[],
  ratingScale: number,
): RatingStats {
  const stats: RatingStats = {
    categoryPoints: mapCategories(() => 0),
    categoryRatings: mapCategories(() => 0),
    ovr: 0,
    reachedAtByCategory: mapCategories(() => null),
    ovrReachedAt: null,
  };
  for (const { category, points, createdAt } of sortedAwards) {
    stats.categoryPoints[category] += points;

    const rating = computeCategoryRating(stats.categoryPoints[category], ratingScale);
    if (
      rating !== stats.categoryRatings[category] ||
      stats.reachedAtByCategory[category] === null
    ) {
      stats.categoryRatings[category] = rating;
      stats.reachedAtByCategory[category] = createdAt;
    }

    const ovr = computeOvr(stats.categoryPoints, ratingScale);
    if (ovr !== stats.ovr || stats.ovrReachedAt === null) {
      stats.ovr = ovr;
      stats.ovrReachedAt = createdAt;
    }
  }
  return stats;
}
