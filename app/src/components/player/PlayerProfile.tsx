import type { ReactElement } from 'react';

import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { getText } from '../../translations';
import { EmptyCard } from '../feedback/EmptyCard';
import { QueryFallback } from '../feedback/QueryFallback';
import { NextStepCard } from '../insights/NextStepCard';
import { ShareableOvrCard } from '../insights/ShareableOvrCard';
import { ScrollScreen } from '../layout/ScrollScreen';
import { OvrCard } from './OvrCard';

export function PlayerProfile({ membershipId }: { membershipId: string }): ReactElement {
  const isOwnProfile = useCurrentTeam().viewer.membershipId === membershipId;
  const players = useRatedPlayers();
  const player = players.data?.find((candidate) => candidate.membershipId === membershipId);
  return (
    <ScrollScreen>
      {!players.data && <QueryFallback result={players} />}
      {players.data && !player && (
        <EmptyCard icon="account-off-outline" title={getText('profile.notOnRoster')} />
      )}
      {player && !isOwnProfile && <OvrCard player={player} />}
      {player && isOwnProfile && (
        <>
          <ShareableOvrCard player={player} />
          <NextStepCard player={player} />
        </>
      )}
    </ScrollScreen>
  );
}
