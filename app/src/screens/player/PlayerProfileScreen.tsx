import type { ReactElement } from 'react';

import { PlayerProfile } from '../../components/player/PlayerProfile';
import type { ScreenProps } from '../../navigation/routes';

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): ReactElement {
  return <PlayerProfile membershipId={route.params.membershipId} />;
}
