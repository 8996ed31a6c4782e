import { filterPlayersByIds, listActivePlayers } from '@varsity99/core';
import type { ReactElement } from 'react';

import { SettingsItemList } from './SettingsItemList';
import { GroupItem } from '../../listitems/GroupItem';
import type { ScreenProps } from '../../navigation/routes';
import { useGroups } from '../../stores/awards/useGroups';
import { useCurrentTeam } from '../../stores/team/currentTeam';

export function GroupsScreen({ navigation }: ScreenProps<'Groups'>): ReactElement {
  const result = useGroups();
  const players = listActivePlayers(useCurrentTeam().team);
  return (
    <SettingsItemList
      listId="groups"
      result={result}
      renderItems={(groups) =>
        groups.map(({ id, name, membershipIds }) => (
          <GroupItem
            key={id}
            name={name}
            players={filterPlayersByIds(players, membershipIds)}
            onPress={() => navigation.navigate('EditGroup', { groupId: id })}
          />
        ))
      }
      onAdd={() => navigation.navigate('EditGroup', {})}
    />
  );
}
