import type { Membership } from '@varsity99/core';
import { useEffect } from 'react';

import { useSession } from '../session/useSession';
import { listActiveTeamIds, useOwnMemberships } from '../session/useTeamSelection';

/** Opens a team as soon as the user has an active membership in it that passes `isAwaited`. */
export function useOpenAcceptedTeam(isAwaited: (membership: Membership) => boolean): void {
  const openTeam = useSession((session) => session.openTeam);
  const [teamId] = listActiveTeamIds(useOwnMemberships().data?.filter(isAwaited) ?? []);

  useEffect(() => {
    if (teamId) openTeam(teamId, 'joined');
  }, [openTeam, teamId]);
}
