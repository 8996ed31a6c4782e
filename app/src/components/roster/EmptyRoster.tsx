import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import { useRosterPermissions } from '../../stores/roster/useRosterPermissions';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { EmptyCard } from '../feedback/EmptyCard';
import { JoinCodePanel } from '../team/JoinCodePanel';

export function EmptyRoster(): ReactElement {
  const navigation = useRootNavigation();
  const { canAward, canAddPlayers } = useRosterPermissions();
  return (
    <EmptyCard
      icon="account-group-outline"
      title={getText('roster.emptyTitle')}
      message={canAward ? getText('roster.emptyBody') : undefined}
    >
      {canAward && <JoinCodePanel codeType="player" />}
      {canAddPlayers && (
        <AppButton
          variant="secondary"
          icon="account-plus-outline"
          label={getText('roster.addPlayers')}
          onPress={() => navigation.navigate('ImportPlayers')}
        />
      )}
    </EmptyCard>
  );
}
