import { isHeadCoachRole } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { AccountCard } from './AccountCard';
import { TeamLinksCard } from './TeamLinksCard';
import { tints } from '../../../theme';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { NotificationSettings } from '../../components/notifications/NotificationSettings';
import { LeaveTeamDialog } from '../../modals/LeaveTeamDialog';
import type { ScreenProps } from '../../navigation/routes';
import { useSignOut } from '../../stores/session/useSignOut';
import { useServices } from '../../stores/storesContext';
import { useOptionalTeam } from '../../stores/team/currentTeam';
import { useOpenLink } from '../../stores/useOpenLink';
import { getText } from '../../translations';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const currentTeam = useOptionalTeam();
  const { links } = useServices();
  const signOut = useSignOut();
  const openLink = useOpenLink();
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);

  return (
    <ScrollScreen>
      <AccountCard />
      {currentTeam && <TeamLinksCard />}
      <NotificationSettings />
      <Card title={getText('settings.teamsSection')}>
        <MenuRow
          icon="swap-horizontal"
          title={getText('settings.switchTeam')}
          onPress={() => navigation.navigate('SwitchTeam')}
        />
        {currentTeam && (
          <MenuRow
            icon="plus"
            title={getText('settings.addTeam')}
            onPress={() => navigation.navigate('RoleChoice')}
          />
        )}
      </Card>
      <Card title={getText('settings.helpSection')}>
        {currentTeam && (
          <MenuRow
            icon="play-circle-outline"
            title={getText('settings.replayTutorial')}
            onPress={() => navigation.navigate('Tutorial')}
          />
        )}
        <MenuRow
          icon="lifebuoy"
          title={getText('settings.support')}
          onPress={() => openLink(links.supportUrl)}
        />
        <MenuRow
          icon="shield-lock-outline"
          title={getText('welcome.privacyPolicy')}
          onPress={() => openLink(links.privacyUrl)}
        />
      </Card>
      <Card title={getText('settings.accountSection')}>
        <MenuRow icon="logout" title={getText('common.signOut')} onPress={signOut} />
        {currentTeam && !isHeadCoachRole(currentTeam.viewer.role) && (
          <MenuRow
            icon="exit-run"
            tint={tints.error}
            title={getText('settings.leaveTeam')}
            onPress={() => setIsLeaveDialogOpen(true)}
          />
        )}
        <MenuRow
          icon="account-remove-outline"
          tint={tints.error}
          title={getText('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {isLeaveDialogOpen && <LeaveTeamDialog onClose={() => setIsLeaveDialogOpen(false)} />}
    </ScrollScreen>
  );
}
