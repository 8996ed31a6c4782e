import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  CALLABLE_SCHEMAS,
  listActivePlayers,
  listGraduateCandidates,
  listMembershipIds,
  type CallableInput,
  type CallableRequestData,
} from '@varsity99/core';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '../../components/base/AppText';
import { Notice } from '../../components/feedback/Notice';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { EditFormScreen } from '../../components/forms/EditFormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { PlayerChecklist } from '../../components/forms/PlayerChecklist';
import { Card } from '../../components/layout/Card';
import { useSession } from '../../stores/session/useSession';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { formatIsoDate } from '../../translations/formats';

function createDefaultValues(teamId: string): CallableRequestData<'startSeason'> {
  return { teamId, seasonId: randomUUID(), name: '', startDate: formatIsoDate(new Date()) };
}

export function StartSeasonScreen(): ReactElement {
  const { team, season, seasons } = useCurrentTeam();
  const startSeason = useCallable('startSeason');
  const viewSeason = useSession((session) => session.viewSeason);
  const [defaultValues] = useState(() => createDefaultValues(team.id));
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(CALLABLE_SCHEMAS.startSeason),
    defaultValues,
  });
  const { value: startDate, onChange: setStartDate } = useController({
    control,
    name: 'startDate',
  }).field;

  const previousSeason = seasons[0] ?? season;
  const candidates = listGraduateCandidates(
    listActivePlayers(team),
    previousSeason.startDate,
    startDate,
  );
  // A change of `startDate` can hide a checked player, who must then stay on the team.
  const graduateMembershipIds = listMembershipIds(candidates).filter((id) =>
    checkedIds.includes(id),
  );
  const graduateCount = graduateMembershipIds.length;

  async function saveSeason(values: CallableInput<'startSeason'>): Promise<void> {
    await startSeason({ ...values, graduateMembershipIds });
    viewSeason(null);
  }

  return (
    <EditFormScreen
      handleSubmit={handleSubmit}
      hasChanges={formState.isDirty || graduateCount > 0}
      saveValues={saveSeason}
      successMessage={getText('startSeason.started')}
      submitLabel={getText('startSeason.submit', { count: graduateCount })}
    >
      <Notice tone="info" message={getText('startSeason.note')} />
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={getText('createTeam.seasonName')}
          placeholder={getText('startSeason.namePlaceholder', { season: previousSeason.name })}
          autoCapitalize="words"
        />
        <DateTimeField
          label={getText('createTeam.startDate')}
          mode="date"
          value={parseISO(startDate)}
          onChange={(date) => setStartDate(formatIsoDate(date))}
        />
      </Card>
      {candidates.length > 0 && (
        <Card title={getText('startSeason.graduatesSection')}>
          <AppText variant="secondary">{getText('startSeason.graduatesHelper')}</AppText>
          <PlayerChecklist
            players={candidates}
            selectedIds={graduateMembershipIds}
            onChange={setCheckedIds}
          />
        </Card>
      )}
    </EditFormScreen>
  );
}
