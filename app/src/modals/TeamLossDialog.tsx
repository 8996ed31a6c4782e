import type { ReactElement } from 'react';

import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { useSession } from '../stores/session/useSession';
import { getText } from '../translations';
import { AppDialog } from './AppDialog';

/**
 * Tells the user that the team they had open is gone. One message covers removal and team deletion,
 * because `deleteTeam` starts by removing every member.
 */
export function TeamLossDialog(): ReactElement | null {
  const lostTeam = useSession((session) => session.lostTeam);
  const acknowledgeTeamLoss = useSession((session) => session.acknowledgeTeamLoss);
  if (!lostTeam) return null;
  return (
    <AppDialog
      title={getText('teamLoss.title', {
        team: lostTeam.teamName ?? getText('teamLoss.unnamedTeam'),
      })}
      onDismiss={acknowledgeTeamLoss}
      actions={<AppButton label={getText('common.ok')} onPress={acknowledgeTeamLoss} />}
    >
      <AppText variant="secondary">{getText('teamLoss.message')}</AppText>
    </AppDialog>
  );
}
