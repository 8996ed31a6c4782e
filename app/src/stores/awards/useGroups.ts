import { dropStaleGroupMembers, type PlayerGroup } from '@varsity99/core';

import { changeTeamSettings, queryTeamSettings } from '../../data/teams';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useServices } from '../storesContext';
import { useCurrentTeam } from '../team/currentTeam';

export function useGroups(): LiveResult<PlayerGroup[]> {
  const result = useLiveQuery(queryTeamSettings(useCurrentTeam().team.id, 'groups'));
  return { ...result, data: result.data === null ? [] : result.data?.groups };
}

/** Returns a function that applies a change to the stored groups. */
export function useChangeGroups(): (
  applyChange: (groups: PlayerGroup[]) => PlayerGroup[],
) => Promise<void> {
  const { db } = useServices().firebase;
  const { team } = useCurrentTeam();
  return (applyChange) =>
    changeTeamSettings(db, team.id, 'groups', (settings) => ({
      groups: dropStaleGroupMembers(applyChange(settings?.groups ?? []), team),
    }));
}
