import type { ReactElement } from 'react';

import { PlayerProfile } from '../../components/player/PlayerProfile';
import { useCurrentTeam } from '../../stores/team/currentTeam';

export function MeScreen(): ReactElement {
  return <PlayerProfile membershipId={useCurrentTeam().viewer.membershipId} />;
}
