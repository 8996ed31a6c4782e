import { isHeadCoachRole, listActiveStaff } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequestDialog } from './RequestDialog';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { RadioRow } from '../components/forms/RadioRow';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';

export function TransferTeamDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team } = useCurrentTeam();
  const transferTeamOwnership = useCallable('transferTeamOwnership');
  const [membershipId, setMembershipId] = useState('');
  const candidates = listActiveStaff(team).filter(({ role }) => !isHeadCoachRole(role));
  const successor = candidates.find((candidate) => candidate.membershipId === membershipId);
  return (
    <RequestDialog
      title={getText('teamSettings.transfer')}
      message={getText(
        candidates.length > 0 ? 'teamSettings.transferMessage' : 'teamSettings.transferNoStaff',
      )}
      confirmLabel={getText('teamSettings.transferConfirm')}
      isDestructive
      isConfirmDisabled={!successor}
      sendRequest={() => transferTeamOwnership({ teamId: team.id, membershipId })}
      successMessage={getText('teamSettings.transferred', { name: successor?.displayName ?? '' })}
      onClose={onClose}
    >
      <View role="radiogroup">
        {candidates.map((candidate) => (
          <RadioRow
            key={candidate.membershipId}
            title={candidate.displayName}
            subtitle={getText(`roles.${candidate.role}`)}
            leading={<MemberAvatar member={candidate} />}
            isSelected={candidate === successor}
            onSelect={() => setMembershipId(candidate.membershipId)}
          />
        ))}
      </View>
    </RequestDialog>
  );
}
