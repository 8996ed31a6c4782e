import { getTeamDate } from './calendar';
import { computeOvr, sortByCreation } from './ratings';
import { mapCategories, type ScoredAward } from '../records/award';
import type { ScoringSettings } from '../records/team';

/** Returns the closing OVR of each team date on which OVR changed. */
export function computeOvrByDate(
  awards: readonly ScoredAward[],
  { ratingScale, timeZone }: ScoringSettings,
): Record<string, number> {
  const categoryPoints = mapCategories(() => 0);
  const ovrByDate: Record<string, number> = {};
  let previousOvr = 0;
  for (const award of sortByCreation(awards)) {
    categoryPoints[award.category] += award.points;
    const ovr = computeOvr(categoryPoints, ratingScale);
    if (ovr !== previousOvr) ovrByDate[getTeamDate(award.createdAt, timeZone)] = ovr;
    previousOvr = ovr;
  }
  return ovrByDate;
}
