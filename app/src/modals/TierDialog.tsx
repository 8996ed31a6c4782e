import { useState, type ReactElement } from 'react';

import { TierPicker } from '../components/team/TierPicker';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';
import { RequestDialog } from './RequestDialog';

export function TierDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team } = useCurrentTeam();
  const changeTier = useCallable('changeTier');
  const [tier, setTier] = useState(team.tier);
  return (
    <RequestDialog
      title={getText('tiers.label')}
      message={getText('teamSettings.tierMessage')}
      confirmLabel={getText('common.save')}
      isConfirmDisabled={tier === team.tier}
      sendRequest={() => changeTier({ teamId: team.id, tier })}
      successMessage={getText('teamSettings.tierSaved', { tier: getText(`tiers.${tier}`) })}
      onClose={onClose}
    >
      <TierPicker value={tier} onChange={setTier} />
    </RequestDialog>
  );
}
