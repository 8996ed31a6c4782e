import { LIMITS, sortByMostOverlooked, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';

import { ExpandablePlayerList } from './ExpandablePlayerList';
import { formatLastIndividualAward } from './formatLastIndividualAward';
import { useRootNavigation } from '../../navigation/routes';
import { useSeasonNow } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { IconHeaderCard } from '../layout/IconHeaderCard';

export function OverlookedCard({ players }: { players: readonly RatedPlayer[] }): ReactElement {
  const navigation = useRootNavigation();
  const now = useSeasonNow();
  return (
    <IconHeaderCard
      icon="account-clock-outline"
      title={getText('insights.overlooked.title')}
      subtitle={getText('insights.overlooked.subtitle', { count: LIMITS.maxIndividualBatchSize })}
    >
      <ExpandablePlayerList
        players={sortByMostOverlooked(players)}
        getSubtitle={({ stats }) => formatLastIndividualAward(stats, now)}
        renderAction={({ membershipId, displayName: name }) => (
          <AppButton
            variant="secondary"
            label={getText('insights.overlooked.award')}
            accessibilityLabel={getText('insights.overlooked.awardPlayer', { name })}
            onPress={() => navigation.navigate('AwardPoints', { membershipIds: [membershipId] })}
          />
        )}
      />
    </IconHeaderCard>
  );
}
