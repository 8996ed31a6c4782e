import { listActivePlayers, listActiveStaff } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { tints } from '../../../theme';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TeamBanner } from '../../components/team/TeamBanner';
import { TeamCodesMenuRow } from '../../components/team/TeamCodesMenuRow';
import { DeleteTeamDialog } from '../../modals/DeleteTeamDialog';
import { TierDialog } from '../../modals/TierDialog';
import { TimeZoneDialog } from '../../modals/TimeZoneDialog';
import { TransferTeamDialog } from '../../modals/TransferTeamDialog';
import type { ScreenProps } from '../../navigation/routes';
import { usePostReportAlertText } from '../../stores/feed/usePostReportGroups';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatTimeZone } from '../../translations/formats';

const DIALOGS = {
  tier: TierDialog,
  timeZone: TimeZoneDialog,
  transfer: TransferTeamDialog,
  delete: DeleteTeamDialog,
};

export function TeamSettingsScreen({ navigation }: ScreenProps<'TeamSettings'>): ReactElement {
  const { team, logoUrl } = useCurrentTeam();
  const postReportAlertText = usePostReportAlertText();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = dialogName && DIALOGS[dialogName];

  return (
    <ScrollScreen>
      <TeamBanner teamName={team.name} subtitle={team.sport} logoUrl={logoUrl} teamColors={team} />
      <Card>
        <MenuRow
          icon="palette-outline"
          tint={tints.warning}
          title={getText('teamSettings.branding')}
          onPress={() => navigation.navigate('Branding')}
        />
        <MenuRow
          icon="flag-outline"
          tint={tints.warning}
          title={getText('teamSettings.reportedPosts')}
          alertText={postReportAlertText}
          onPress={() => navigation.navigate('PostReports')}
        />
      </Card>
      <Card title={getText('teamSettings.peopleSection')}>
        <TeamCodesMenuRow />
        <MenuRow
          icon="whistle-outline"
          tint={tints.info}
          title={getText('teamSettings.staff')}
          subtitle={getText('teamSettings.staffCount', { count: listActiveStaff(team).length })}
          onPress={() => navigation.navigate('ManageStaff')}
        />
        <MenuRow
          icon="account-group-outline"
          tint={tints.info}
          title={getText('teamSettings.players')}
          subtitle={getText('common.playerCount', { count: listActivePlayers(team).length })}
          onPress={() => navigation.navigate('ManagePlayers')}
        />
        <MenuRow
          icon="account-plus-outline"
          tint={tints.info}
          title={getText('teamSettings.addPlayers')}
          subtitle={getText('teamSettings.addPlayersHelper')}
          onPress={() => navigation.navigate('ImportPlayers')}
        />
        <MenuRow
          icon="select-group"
          tint={tints.info}
          title={getText('teamSettings.groups')}
          subtitle={getText('teamSettings.groupsHelper')}
          onPress={() => navigation.navigate('Groups')}
        />
      </Card>
      <Card title={getText('teamSettings.programSection')}>
        <MenuRow
          icon="lightning-bolt-outline"
          tint={tints.success}
          title={getText('teamSettings.presets')}
          subtitle={getText('teamSettings.presetsHelper')}
          onPress={() => navigation.navigate('Presets')}
        />
        <MenuRow
          icon="tune-variant"
          tint={tints.success}
          title={getText('teamSettings.scoring')}
          subtitle={getText('teamSettings.scoringHelper')}
          onPress={() => navigation.navigate('ScoringSettings')}
        />
        <MenuRow
          icon="calendar-range"
          tint={tints.success}
          title={getText('seasons.title')}
          subtitle={getText('teamSettings.seasonsHelper')}
          onPress={() => navigation.navigate('Seasons')}
        />
        <MenuRow
          icon="trophy-outline"
          tint={tints.success}
          title={getText('tiers.label')}
          subtitle={getText(`tiers.${team.tier}`)}
          onPress={() => setDialogName('tier')}
        />
        <MenuRow
          icon="earth"
          tint={tints.success}
          title={getText('timeZonePicker.title')}
          subtitle={formatTimeZone(team.timeZone)}
          onPress={() => setDialogName('timeZone')}
        />
      </Card>
      <Card title={getText('teamSettings.ownershipSection')}>
        <MenuRow
          icon="account-switch-outline"
          title={getText('teamSettings.transfer')}
          subtitle={getText('teamSettings.transferHelper')}
          onPress={() => setDialogName('transfer')}
        />
        <MenuRow
          icon="trash-can-outline"
          tint={tints.error}
          title={getText('teamSettings.delete')}
          subtitle={getText('teamSettings.deleteHelper')}
          onPress={() => setDialogName('delete')}
        />
      </Card>
      {Dialog && <Dialog onClose={() => setDialogName(null)} />}
    </ScrollScreen>
  );
}
