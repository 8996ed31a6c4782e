import { isCoachRole, isStaffRole } from '@varsity99/core';

import { useCurrentTeam } from '../team/currentTeam';

export function useRosterPermissions(): { canAward: boolean; canAddPlayers: boolean } {
  const { season, viewer } = useCurrentTeam();
  const isSeasonActive = season.status === 'active';
  return {
    canAward: isSeasonActive && isStaffRole(viewer.role),
    canAddPlayers: isSeasonActive && isCoachRole(viewer.role),
  };
}
