import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { CALLABLE_SCHEMAS } from '@varsity99/core';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SportChips } from '../../components/team/SportChips';
import { TierPicker } from '../../components/team/TierPicker';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { getDeviceTimeZone } from '../../services/deviceTimeZone';
import { useOpenNewTeam, useOpenTeamOnMembership } from '../../stores/session/useNewTeam';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { formatIsoDate } from '../../translations/formats';

/** The server validates `timeZone`, which has no field that could show an error. */
const formSchema = v.omit(CALLABLE_SCHEMAS.createTeam, ['timeZone']);

function createDefaultValues(): v.InferInput<typeof formSchema> {
  const today = new Date();
  return {
    teamId: randomUUID(),
    name: '',
    sport: '',
    displayName: '',
    seasonName: getText('createTeam.defaultSeasonName', { year: today.getFullYear() }),
    seasonStartDate: formatIsoDate(today),
    tier: 'full',
  };
}

export function CreateTeamScreen(): ReactElement {
  const createTeam = useCallable('createTeam');
  const openNewTeam = useOpenNewTeam('created');
  const [defaultValues] = useState(createDefaultValues);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues,
  });
  // The team may be created although the reply is lost.
  useOpenTeamOnMembership(defaultValues.teamId, 'created');

  const submitAction = useAction(
    handleSubmit(async (values) => {
      const { teamId } = await createTeam({ ...values, timeZone: getDeviceTimeZone() });
      openNewTeam(teamId);
    }),
  );

  return (
    <ScrollScreen
      footer={
        <AppButton
          label={getText('createTeam.submit')}
          isLoading={submitAction.isPending}
          onPress={submitAction.run}
        />
      }
    >
      <Card title={getText('createTeam.teamSection')}>
        <FormTextField
          control={control}
          name="name"
          label={getText('createTeam.name')}
          placeholder={getText('createTeam.namePlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="sport"
          label={getText('createTeam.sport')}
          placeholder={getText('createTeam.sportPlaceholder')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="sport"
          render={({ field }) => <SportChips value={field.value} onChange={field.onChange} />}
        />
        <FormTextField
          control={control}
          name="displayName"
          label={getText('createTeam.displayName')}
          helperText={getText('createTeam.displayNameHelper')}
          autoCapitalize="words"
          autoComplete="name"
        />
      </Card>
      <Card title={getText('createTeam.seasonSection')}>
        <FormTextField
          control={control}
          name="seasonName"
          label={getText('createTeam.seasonName')}
          autoCapitalize="words"
        />
        <Controller
          control={control}
          name="seasonStartDate"
          render={({ field }) => (
            <DateTimeField
              label={getText('createTeam.startDate')}
              mode="date"
              value={parseISO(field.value)}
              onChange={(date) => field.onChange(formatIsoDate(date))}
            />
          )}
        />
      </Card>
      <Card title={getText('tiers.label')}>
        <Controller
          control={control}
          name="tier"
          render={({ field }) => <TierPicker value={field.value} onChange={field.onChange} />}
        />
        <AppText variant="helper">{getText('createTeam.tierHelper')}</AppText>
      </Card>
      <DiscardGuard hasChanges={formState.isDirty} />
    </ScrollScreen>
  );
}
