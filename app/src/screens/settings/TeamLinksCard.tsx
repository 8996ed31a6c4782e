import { isCoachRole, isHeadCoachRole, isStaffRole } from '@varsity99/core';
import type { ReactElement } from 'react';

import { tints } from '../../../theme';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { TeamCodesMenuRow } from '../../components/team/TeamCodesMenuRow';
import { useRootNavigation } from '../../navigation/routes';
import { usePostReportAlertText } from '../../stores/feed/usePostReportGroups';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function TeamLinksCard(): ReactElement {
  const navigation = useRootNavigation();
  const { season, viewer } = useCurrentTeam();
  const postReportAlertText = usePostReportAlertText();
  return (
    <Card title={getText('settings.teamSection')}>
      {isHeadCoachRole(viewer.role) && (
        <MenuRow
          icon="cog-outline"
          tint={tints.info}
          title={getText('teamSettings.title')}
          subtitle={getText(
            postReportAlertText ? 'teamSettings.reportedPosts' : 'settings.teamSettingsHelper',
          )}
          alertText={postReportAlertText}
          onPress={() => navigation.navigate('TeamSettings')}
        />
      )}
      {isStaffRole(viewer.role) ? (
        <TeamCodesMenuRow />
      ) : (
        <MenuRow
          icon="star-outline"
          tint={tints.info}
          title={getText('settings.waysToEarn')}
          subtitle={getText('settings.waysToEarnHelper')}
          onPress={() => navigation.navigate('WaysToEarn')}
        />
      )}
      {isCoachRole(viewer.role) && (
        <MenuRow
          icon="file-chart-outline"
          tint={tints.info}
          title={getText('settings.reports')}
          subtitle={getText('settings.reportsHelper')}
          onPress={() => navigation.navigate('Reports')}
        />
      )}
      <MenuRow
        icon="calendar-range"
        tint={tints.info}
        title={getText('seasons.title')}
        subtitle={season.name}
        onPress={() => navigation.navigate('Seasons')}
      />
    </Card>
  );
}
