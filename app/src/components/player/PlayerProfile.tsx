import type { ReactElement } from 'react';

import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { getText } from '../../translations';
import { EmptyCard } from '../feedback/EmptyCard';
import { QueryFallback } from '../feedback/QueryFallback';
import { ScrollScreen } from '../layout/ScrollScreen';
import { OvrCard } from './OvrCard';

export function PlayerProfile({ membershipId }: { membershipId: string }): ReactElement {
  const players = useRatedPlayers();
  const player = players.data?.find((candidate) => candidate.membershipId === membershipId);
  return (
    <ScrollScreen>
      {!players.data && <QueryFallback result={players} />}
      {players.data && !player && (
        <EmptyCard icon="account-off-outline" title={getText('profile.notOnRoster')} />
      )}
      {player && <OvrCard player={player} />}
    </ScrollScreen>
  );
}
