import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { CALLABLE_SCHEMAS } from '@varsity99/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from './ConfirmDialog';
import { FormTextField } from '../components/forms/FormTextField';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { useAction } from '../stores/useAction';
import { useCallable } from '../stores/useCallable';
import { getText } from '../translations';

/** For staff only. A player's name is edited by a coach. */
export function OwnNameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const updateMember = useCallable('updateMember');
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(CALLABLE_SCHEMAS.updateMember),
    defaultValues: {
      teamId: team.id,
      membershipId: viewer.membershipId,
      displayName: viewer.displayName,
    },
  });
  const saveAction = useAction(handleSubmit((values) => updateMember(values).then(onClose)));
  return (
    <ConfirmDialog
      title={getText('settings.editName')}
      message={getText('createTeam.displayNameHelper')}
      confirmLabel={getText('common.save')}
      isPending={saveAction.isPending}
      onConfirm={saveAction.run}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={getText('createTeam.displayName')}
        autoCapitalize="words"
      />
    </ConfirmDialog>
  );
}
