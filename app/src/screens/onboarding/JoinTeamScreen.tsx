import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { joinFormSchema, STAFF_ROLES } from '@varsity99/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppButton } from '../../components/base/AppButton';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { PlayerDetailFields } from '../../components/forms/PlayerDetailFields';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { DiscardGuard } from '../../modals/DiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenNewTeam } from '../../stores/session/useNewTeam';
import { useAction, type ErrorCode } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

const JOIN_ROLES = ['player', ...STAFF_ROLES] as const;

/** The refusals that show beside the code field. */
const CODE_FIELD_ERROR_CODES: readonly ErrorCode[] = [
  'codeNotFound',
  'tooManyAttempts',
  'staffRoleRequired',
  'staffCodeRequired',
  'removedFromTeam',
  'teamFull',
  'staffFull',
];

export function JoinTeamScreen({ navigation, route }: ScreenProps<'JoinTeam'>): ReactElement {
  const linkedCode = route.params?.code;
  const joinTeam = useCallable('joinTeam');
  const openNewTeam = useOpenNewTeam('joined');
  const { control, handleSubmit, setError, setValue, resetField, formState } = useForm({
    resolver: standardSchemaResolver(joinFormSchema),
    defaultValues: {
      code: linkedCode ?? '',
      role: 'player' as const,
      displayName: '',
      jerseyNumber: '',
      gradYear: '',
      isClaim: false,
    },
  });
  const [selectedRole, isClaim] = useWatch({ control, name: ['role', 'isClaim'] });
  const [requestedTeamId, setRequestedTeamId] = useState<string | null>(null);

  // It navigates in an effect, after the render that disables DiscardGuard.
  useEffect(() => {
    if (requestedTeamId) navigation.replace('ClaimWaiting', { teamId: requestedTeamId });
  }, [navigation, requestedTeamId]);

  useEffect(() => {
    if (linkedCode !== undefined) resetField('code', { defaultValue: linkedCode });
  }, [linkedCode, resetField]);

  const submitAction = useAction(
    handleSubmit(async ({ role, ...values }) => {
      const { teamId, membershipId } = await joinTeam({
        ...values,
        staffRole: role === 'player' ? null : role,
      });
      if (membershipId === null) setRequestedTeamId(teamId);
      else openNewTeam(teamId);
    }),
    (errorCode) => {
      const isCodeError = CODE_FIELD_ERROR_CODES.includes(errorCode);
      if (isCodeError) setError('code', { message: errorCode });
      return isCodeError;
    },
  );

  function selectRole(role: (typeof JOIN_ROLES)[number]): void {
    if (role !== 'player') {
      // An invalid value in a hidden field would block the form with no visible error.
      resetField('jerseyNumber');
      resetField('gradYear');
    }
    setValue('role', role);
  }

  return (
    <ScrollScreen
      footer={
        <AppButton
          label={getText('joinTeam.submit')}
          isLoading={submitAction.isPending}
          onPress={submitAction.run}
        />
      }
    >
      <Card>
        <FieldFrame label={getText('joinTeam.role')}>
          <SegmentedControl
            options={JOIN_ROLES}
            value={selectedRole}
            getLabel={(role) => getText(`joinTeam.roles.${role}`)}
            onChange={selectRole}
          />
        </FieldFrame>
        <FormTextField
          control={control}
          name="code"
          label={getText('joinTeam.code')}
          helperText={getText('joinTeam.codeHelper')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
        <PlayerDetailFields control={control} isOwnName isNameOnly={selectedRole !== 'player'} />
        {selectedRole === 'player' && (
          <CheckboxRow
            label={getText('joinTeam.isClaim')}
            helperText={getText('joinTeam.isClaimHelper')}
            isChecked={isClaim}
            onChange={(isChecked) => setValue('isClaim', isChecked)}
          />
        )}
      </Card>
      <DiscardGuard hasChanges={formState.isDirty && requestedTeamId === null} />
    </ScrollScreen>
  );
}
