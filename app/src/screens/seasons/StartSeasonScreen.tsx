import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  CALLABLE_SCHEMAS,
  listActivePlayers,
  listGraduateCandidates,
  type CallableInput,
  type CallableRequestData,
} from '@varsity99/core';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AppText } from '../../components/base/AppText';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { Notice } from '../../components/feedback/Notice';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SelectionBar } from '../../components/forms/SelectionBar';
import { Card } from '../../components/layout/Card';
import { EditFormScreen } from '../../components/settings/EditFormScreen';
import { useSession } from '../../stores/session/useSession';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { formatIsoDate, formatPlayerDetails } from '../../translations/formats';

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
    resolver: valibotResolver(CALLABLE_SCHEMAS.startSeason),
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
  const candidateIds = candidates.map((player) => player.membershipId);
  // A change of `startDate` can hide a checked player, who must then stay on the team.
  const graduateMembershipIds = candidateIds.filter((id) => checkedIds.includes(id));
  const graduateCount = graduateMembershipIds.length;

  function setChecked(membershipId: string, isChecked: boolean): void {
    setCheckedIds(
      isChecked ? [...checkedIds, membershipId] : checkedIds.filter((id) => id !== membershipId),
    );
  }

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
          <SelectionBar
            selectedCount={graduateCount}
            onSelectAll={() => setCheckedIds(candidateIds)}
            onClear={() => setCheckedIds([])}
          />
          {candidates.map((candidate) => (
            <CheckboxRow
              key={candidate.membershipId}
              label={candidate.displayName}
              helperText={formatPlayerDetails(candidate)}
              leading={<MemberAvatar member={candidate} size={32} />}
              isChecked={checkedIds.includes(candidate.membershipId)}
              onChange={(isChecked) => setChecked(candidate.membershipId, isChecked)}
            />
          ))}
        </Card>
      )}
    </EditFormScreen>
  );
}
