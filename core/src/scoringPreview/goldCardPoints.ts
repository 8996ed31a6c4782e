import { CATEGORIES } from '../records/award';
import { BADGE_RULES } from '../scoring/badges';
import { MAX_RATING } from '../scoring/ratings';

/** A value rounds up to an integer from this far below it. */
const ROUNDING_MARGIN = 0.5;

/** The inverse of `computeCategoryRating`: the fewest points that give `rating`. */
function computeRatingPoints(rating: number, ratingScale: number): number {
  const unroundedRating = rating - ROUNDING_MARGIN;
  return Math.ceil((unroundedRating * ratingScale) / (MAX_RATING - unroundedRating));
}

/** Returns the fewest points that earn Gold Card, which takes ratings that differ by at most 1. */
export function computeGoldCardPoints(ratingScale: number): number {
  const ratingSum = (BADGE_RULES.gold_card.threshold - ROUNDING_MARGIN) * CATEGORIES.length;
  const ratings = CATEGORIES.map((_, index) => Math.floor((ratingSum + index) / CATEGORIES.length));
  return ratings.reduce((sum, rating) => sum + computeRatingPoints(rating, ratingScale), 0);
}
