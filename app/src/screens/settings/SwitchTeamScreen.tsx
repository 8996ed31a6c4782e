import type { ReactElement } from 'react';

import { AppButton } from '../../components/base/AppButton';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TeamBannerItem } from '../../listitems/TeamBannerItem';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../stores/session/useSession';
import { getText } from '../../translations';

export function SwitchTeamScreen({ navigation }: ScreenProps<'SwitchTeam'>): ReactElement {
  const teamIds = useSession((session) => session.knownTeamIds);
  return (
    <ScrollScreen>
      {teamIds.length === 0 && (
        <EmptyCard
          icon="account-group-outline"
          title={getText('switchTeam.emptyTitle')}
          message={getText('switchTeam.emptyBody')}
        />
      )}
      {teamIds.map((teamId) => (
        <TeamBannerItem key={teamId} teamId={teamId} onPressOpenTeam={navigation.popToTop} />
      ))}
      <AppButton
        variant="secondary"
        icon="plus"
        label={getText('switchTeam.findTeam')}
        onPress={() => navigation.navigate('RoleChoice', undefined, { pop: true })}
      />
    </ScrollScreen>
  );
}
