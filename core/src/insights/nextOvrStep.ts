import { CATEGORIES, type Category } from '../records/award';
import { computeOvr, MAX_RATING } from '../scoring/ratings';

interface NextOvrStepInput {
  categoryPoints: Record<Category, number>;
  ratingScale: number;
}

export interface NextOvrStep {
  category: Category;
  points: number;
  /** The OVR after `points` are added to `category`. */
  ovr: number;
}

/** Binary search, since OVR never decreases as points increase. */
function findCategoryStep(
  { categoryPoints, ratingScale }: NextOvrStepInput,
  category: Category,
): NextOvrStep | null {
  function computeOvrAfter(points: number): number {
    const total = categoryPoints[category] + points;
    return computeOvr({ ...categoryPoints, [category]: total }, ratingScale);
  }
  const currentOvr = computeOvrAfter(0);
  let minPoints = 1;
  // Enough for any category rating to round up to MAX_RATING.
  let maxPoints = 2 * MAX_RATING * ratingScale;
  if (computeOvrAfter(maxPoints) === currentOvr) return null;

  while (minPoints < maxPoints) {
    const points = Math.floor((minPoints + maxPoints) / 2);
    if (computeOvrAfter(points) > currentOvr) maxPoints = points;
    else minPoints = points + 1;
  }
  return { category, points: minPoints, ovr: computeOvrAfter(minPoints) };
}

/**
 * Returns the fewest points in one category that raise OVR, or null if no single category can.
 * A tie goes to the category that has fewer points.
 */
export function computeNextOvrStep(input: NextOvrStepInput): NextOvrStep | null {
  const { categoryPoints } = input;
  const steps = CATEGORIES.flatMap((category) => findCategoryStep(input, category) ?? []).sort(
    (left, right) =>
      left.points - right.points || categoryPoints[left.category] - categoryPoints[right.category],
  );
  return steps[0] ?? null;
}
