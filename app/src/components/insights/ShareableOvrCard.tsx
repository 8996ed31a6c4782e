import type { RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';

import { OvrCard } from '../player/OvrCard';

export function ShareableOvrCard({ player }: { player: RatedPlayer }): ReactElement {
  return <OvrCard player={player} />;
}
