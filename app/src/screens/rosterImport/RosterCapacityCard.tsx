import { countOpenSlots, LIMITS } from '@varsity99/core';
import type { ReactElement } from 'react';

import { colors } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { FractionBar } from '../../components/base/FractionBar';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function RosterCapacityCard(): ReactElement {
  const { team } = useCurrentTeam();
  const { maxPlayerCount } = LIMITS;
  const playerCount = maxPlayerCount - countOpenSlots(team, 'player');
  return (
    <Card>
      <AppText variant="rowTitle">
        {getText('rosterImport.capacity', { playerCount, maxPlayerCount })}
      </AppText>
      <FractionBar fraction={playerCount / maxPlayerCount} color={colors.brand} />
      <AppText variant="secondary">{getText('rosterImport.accountNote')}</AppText>
      {team.activeSeasonId === null && (
        <Notice tone="info" message={getText('rosterImport.betweenSeasons')} />
      )}
    </Card>
  );
}
