import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  filterPlayersByIds,
  groupFormSchema,
  listActivePlayers,
  listMembershipIds,
  type Member,
  type PlayerGroup,
} from '@varsity99/core';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { SettingsItemEditor } from './SettingsItemEditor';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { PlayerChecklist } from '../../components/forms/PlayerChecklist';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useChangeGroups, useGroups } from '../../stores/awards/useGroups';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getFieldErrorText, getText } from '../../translations';

/** Keeps only the ids of `players`, so that removed members cannot push a group past its limit. */
function createDefaultValues(group: PlayerGroup | undefined, players: Member[]): PlayerGroup {
  if (!group) return { id: randomUUID(), name: '', membershipIds: [] };
  return {
    ...group,
    membershipIds: listMembershipIds(filterPlayersByIds(players, group.membershipIds)),
  };
}

function GroupForm({ groups, groupId }: { groups: PlayerGroup[]; groupId?: string }): ReactElement {
  const { team } = useCurrentTeam();
  const changeGroups = useChangeGroups();
  const players = useMemo(() => listActivePlayers(team), [team]);
  const storedGroup = groups.find(({ id }) => id === groupId);
  const [defaultValues] = useState(() => createDefaultValues(storedGroup, players));
  const form = useForm({ resolver: standardSchemaResolver(groupFormSchema), defaultValues });
  const { field, fieldState } = useController({ control: form.control, name: 'membershipIds' });
  const errorKey = fieldState.error?.message;

  return (
    <SettingsItemEditor
      listId="groups"
      items={groups}
      form={form}
      isNew={!groupId}
      changeItems={changeGroups}
    >
      <Card title={getText('award.players')}>
        {errorKey !== undefined && <Notice tone="error" message={getFieldErrorText(errorKey)} />}
        {players.length === 0 ? (
          <Notice tone="info" message={getText('groups.noPlayers')} />
        ) : (
          <PlayerChecklist
            players={players}
            selectedIds={listMembershipIds(filterPlayersByIds(players, field.value))}
            onChange={field.onChange}
          />
        )}
      </Card>
    </SettingsItemEditor>
  );
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  const result = useGroups();
  if (result.data) return <GroupForm groups={result.data} groupId={route.params.groupId} />;
  return (
    <ScrollScreen>
      <QueryFallback result={result} />
    </ScrollScreen>
  );
}
