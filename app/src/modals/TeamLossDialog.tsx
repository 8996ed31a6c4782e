import type { ReactElement } from 'react';

import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { useSession } from '../stores/session/useSession';
import { getText } from '../translations';
import { AppDialog } from './AppDialog';

/** Tells the user why the team that they had open is gone. */
export function TeamLossDialog(): ReactElement | null {
  const reason = useSession((session) => session.teamLossReason);
  const acknowledgeTeamLoss = useSession((session) => session.acknowledgeTeamLoss);
  if (!reason) return null;
  return (
    <AppDialog
      title={getText(`teamLoss.${reason}.title`)}
      onDismiss={acknowledgeTeamLoss}
      actions={<AppButton label={getText('common.ok')} onPress={acknowledgeTeamLoss} />}
    >
      <AppText variant="secondary">{getText(`teamLoss.${reason}.message`)}</AppText>
    </AppDialog>
  );
}
