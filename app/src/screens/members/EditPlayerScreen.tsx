import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { findMember, playerFormSchema, type Member } from '@varsity99/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EmptyCard } from '../../components/feedback/EmptyCard';
import { EditFormScreen } from '../../components/forms/EditFormScreen';
import { PlayerDetailFields } from '../../components/forms/PlayerDetailFields';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { PlayerDetailsItem } from '../../listitems/PlayerDetailsItem';
import type { ScreenProps } from '../../navigation/routes';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';

function PlayerForm({ teamId, player }: { teamId: string; player: Member }): ReactElement {
  const { membershipId, displayName, jerseyNumber, gradYear } = player;
  const updateMember = useCallable('updateMember');
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(playerFormSchema),
    defaultValues: {
      displayName,
      jerseyNumber: jerseyNumber ?? '',
      gradYear: gradYear?.toString() ?? '',
    },
  });
  return (
    <EditFormScreen
      handleSubmit={handleSubmit}
      hasChanges={formState.isDirty}
      saveValues={(details) => updateMember({ teamId, membershipId, ...details })}
      successMessage={getText('editPlayer.saved')}
    >
      <Card>
        <PlayerDetailsItem player={player} avatarSize={56} />
      </Card>
      <Card>
        <PlayerDetailFields control={control} />
      </Card>
    </EditFormScreen>
  );
}

export function EditPlayerScreen({ route }: ScreenProps<'EditPlayer'>): ReactElement {
  const { team } = useCurrentTeam();
  const player = findMember(team, route.params.membershipId);
  if (player) return <PlayerForm teamId={team.id} player={player} />;
  return (
    <ScrollScreen>
      <EmptyCard icon="account-off-outline" title={getText('errors.memberNotFound')} />
    </ScrollScreen>
  );
}
