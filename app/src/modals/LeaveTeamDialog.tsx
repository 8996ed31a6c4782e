import type { ReactElement } from 'react';

import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';
import { RequestDialog } from './RequestDialog';

export function LeaveTeamDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team } = useCurrentTeam();
  const leaveTeam = useCallable('leaveTeam');
  return (
    <RequestDialog
      title={getText('settings.leaveTitle', { team: team.name })}
      message={getText('settings.leaveMessage')}
      confirmLabel={getText('settings.leaveConfirm')}
      isDestructive
      sendRequest={() => leaveTeam({ teamId: team.id })}
      successMessage={getText('settings.left', { team: team.name })}
      onClose={onClose}
    />
  );
}
