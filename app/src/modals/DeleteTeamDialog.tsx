import { normalizeName } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { FieldFrame } from '../components/forms/FieldFrame';
import { OutlinedInput } from '../components/forms/OutlinedInput';
import { useStartDeletion } from '../stores/session/useDeletion';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useAction } from '../stores/useAction';
import { getText } from '../translations';

export function DeleteTeamDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team } = useCurrentTeam();
  const deleteAction = useAction(useStartDeletion());
  const [typedName, setTypedName] = useState('');
  const label = getText('createTeam.name');
  return (
    <ConfirmDialog
      title={getText('teamSettings.delete')}
      message={getText('teamSettings.deleteMessage')}
      confirmLabel={getText('teamSettings.deleteConfirm')}
      isDestructive
      isConfirmDisabled={typedName === '' || normalizeName(typedName) !== normalizeName(team.name)}
      onConfirm={() => deleteAction.run({ target: 'team', teamId: team.id, teamName: team.name })}
      onCancel={onClose}
    >
      <FieldFrame
        label={label}
        helperText={getText('teamSettings.deleteNameHelper', { team: team.name })}
      >
        <OutlinedInput
          aria-label={label}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      </FieldFrame>
    </ConfirmDialog>
  );
}
