import { listExpiringStreaks, listMembershipIds, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';

import { ExpandablePlayerList } from './ExpandablePlayerList';
import { streakTint, tints } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { IconHeaderCard } from '../layout/IconHeaderCard';

export function ExpiringStreaksCard({
  players,
}: {
  players: readonly RatedPlayer[];
}): ReactElement {
  const navigation = useRootNavigation();
  const expiringPlayers = listExpiringStreaks(players, useSeasonNow());
  const membershipIds = listMembershipIds(expiringPlayers);
  const count = expiringPlayers.length;
  return (
    <IconHeaderCard
      icon={count > 0 ? 'fire' : 'check'}
      tint={count > 0 ? streakTint : tints.success}
      title={getText('insights.streaks.title')}
      subtitle={getText('insights.streaks.subtitle', { count })}
    >
      {count > 0 && (
        <>
          <AppButton
            label={getText('insights.streaks.awardAll', { count })}
            onPress={() => navigation.navigate('AwardPoints', { membershipIds })}
          />
          <ExpandablePlayerList
            players={expiringPlayers}
            getSubtitle={({ stats }) =>
              getText('insights.streaks.length', { count: stats.currentStreak })
            }
          />
        </>
      )}
    </IconHeaderCard>
  );
}
