import { useEffect, useState } from 'react';

import type { TeamEntry } from './sessionStore';
import { listActiveTeamIds, useOwnMemberships } from './useTeamSelection';
import { useStores } from '../storesContext';
import { useStableCallback } from '../useStableCallback';

/**
 * Returns a function that opens a team, unless that team was opened after the caller mounted. A
 * callable's reply and the membership listener both report a new team, in either order.
 */
export function useOpenNewTeam(teamEntry: TeamEntry): (teamId: string) => void {
  const { session } = useStores();
  const [initialCallCount] = useState(session.getState().openTeamCallCount);

  return useStableCallback((newTeamId: string) => {
    const { teamId, openTeamCallCount, openTeam } = session.getState();
    const isAlreadyOpened = teamId === newTeamId && openTeamCallCount > initialCallCount;
    if (!isAlreadyOpened) openTeam(newTeamId, teamEntry);
  });
}

/** Opens `teamId` as soon as the user has an active membership in it. */
export function useOpenTeamOnMembership(teamId: string, teamEntry: TeamEntry): void {
  const openNewTeam = useOpenNewTeam(teamEntry);
  const isMember = listActiveTeamIds(useOwnMemberships().data ?? []).includes(teamId);

  useEffect(() => {
    if (isMember) openNewTeam(teamId);
  }, [isMember, openNewTeam, teamId]);
}
