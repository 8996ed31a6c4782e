import { hasCompetitionFeatures, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { IconCircle } from '../../components/base/IconCircle';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CategoryBalanceCard } from '../../components/insights/CategoryBalanceCard';
import { ExpiringStreaksCard } from '../../components/insights/ExpiringStreaksCard';
import { OverlookedCard } from '../../components/insights/OverlookedCard';
import { RecognitionCard } from '../../components/insights/RecognitionCard';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useRootNavigation } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { getText } from '../../translations';

function InsightCards({ players }: { players: readonly RatedPlayer[] }): ReactElement {
  const navigation = useRootNavigation();
  const { team, season } = useCurrentTeam();
  const isActive = season.status === 'active';

  if (players.length === 0) {
    return (
      <EmptyCard
        icon="chart-box-outline"
        title={getText('insights.emptyTitle')}
        message={getText(isActive ? 'insights.emptyBody' : 'reports.noPlayers')}
      >
        {isActive && (
          <AppButton
            label={getText('insights.openRoster')}
            onPress={() => navigation.navigate('Home', { screen: 'Roster' })}
          />
        )}
      </EmptyCard>
    );
  }
  return (
    <>
      <RecognitionCard players={players} />
      {isActive && <OverlookedCard players={players} />}
      {isActive && hasCompetitionFeatures(team.tier) && <ExpiringStreaksCard players={players} />}
      <CategoryBalanceCard players={players} />
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const players = useRatedPlayers();
  return (
    <ScrollScreen>
      {players.data ? <InsightCards players={players.data} /> : <QueryFallback result={players} />}
      <Card>
        <ListRow
          title={getText('reports.title')}
          subtitle={getText('insights.reportsSubtitle')}
          accessibilityLabel={getText('reports.title')}
          leading={<IconCircle icon="file-chart-outline" tint={tints.success} />}
          onPress={() => navigation.navigate('Reports')}
        />
      </Card>
    </ScrollScreen>
  );
}
