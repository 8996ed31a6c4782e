import { getDayEnd, getTeamDate, getTeamPath, type Season } from '@varsity99/core';

import { getCollection } from '../common/collections';
import type { TeamChange } from '../teams/teamChange';

/** Adds a season and makes it the team's active one. */
export function writeNewSeason(
  { db, team, batch, teamUpdates }: TeamChange,
  { id, name, startDate }: Pick<Season, 'id' | 'name' | 'startDate'>,
  now: number,
): void {
  batch.create(getCollection(db, getTeamPath(team.id, 'seasons')).doc(id), {
    id,
    teamId: team.id,
    name,
    startDate,
    endDate: null,
    status: 'active',
    createdAt: now,
    nextRolloverAt: getDayEnd(getTeamDate(now, team.timeZone), team.timeZone),
    endedAt: null,
    scoringSettings: null,
    rosterMembershipIds: null,
  });
  teamUpdates.activeSeasonId = id;
}
