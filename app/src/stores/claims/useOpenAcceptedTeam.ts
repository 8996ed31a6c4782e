import { useEffect } from 'react';

import { useSession } from '../session/useSession';
import { listActiveTeamIds, useOwnMemberships } from '../session/useTeamSelection';

/** Opens `teamId` as soon as the user has an active membership in it. */
export function useOpenAcceptedTeam(teamId: string): void {
  const openTeam = useSession((session) => session.openTeam);
  const isAccepted = listActiveTeamIds(useOwnMemberships().data ?? []).includes(teamId);

  useEffect(() => {
    if (isAccepted) openTeam(teamId, 'joined');
  }, [isAccepted, openTeam, teamId]);
}
