import type { PlayerStats } from '@varsity99/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getText } from '../../translations';

/** Formats as "12 days ago". */
export function formatLastIndividualAward(
  { lastIndividualAwardAt }: PlayerStats,
  now: number,
): string {
  if (lastIndividualAwardAt === null) return getText('insights.overlooked.never');
  const count = Math.max(0, differenceInCalendarDays(now, lastIndividualAwardAt));
  return getText('insights.overlooked.elapsed', { count });
}
