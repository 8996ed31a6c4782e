import { parseISO } from 'date-fns/parseISO';

import type { PlayerDetails } from '../records/team';
import { getSchoolEndYear } from '../rosterImport/schoolYear';

/**
 * Keeps the players who were seniors in the season that began on `previousStartDate`, or who
 * graduate before `nextStartDate`.
 */
export function listGraduateCandidates<T extends Pick<PlayerDetails, 'gradYear'>>(
  players: readonly T[],
  previousStartDate: string,
  nextStartDate: string,
): T[] {
  const maxGradYear = Math.max(
    getSchoolEndYear(parseISO(previousStartDate)),
    getSchoolEndYear(parseISO(nextStartDate)) - 1,
  );
  return players.filter(({ gradYear }) => gradYear !== null && gradYear <= maxGradYear);
}
