import { listMembershipIds, searchPlayers, toggleItem, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from './CheckboxRow';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';
import { MemberAvatar } from '../base/MemberAvatar';
import { NoMatchesCard } from '../feedback/NoMatchesCard';

export interface PlayerChecklistProps {
  players: readonly Member[];
  selectedIds: readonly string[];
  onChange: (membershipIds: string[]) => void;
}

export function PlayerChecklist({
  players,
  selectedIds,
  onChange,
}: PlayerChecklistProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const visiblePlayers = searchPlayers(players, searchText);
  const visibleIds = listMembershipIds(visiblePlayers);

  return (
    <>
      <SearchField
        label={getText('common.searchPlayers')}
        value={searchText}
        onChange={setSearchText}
      />
      <SelectionBar
        selectedCount={selectedIds.length}
        onSelectAll={() => onChange([...new Set([...selectedIds, ...visibleIds])])}
        onClear={() => onChange([])}
      />
      {visiblePlayers.length === 0 && <NoMatchesCard />}
      <View>
        {visiblePlayers.map((player) => (
          <CheckboxRow
            key={player.membershipId}
            label={player.displayName}
            helperText={formatPlayerDetails(player)}
            leading={<MemberAvatar member={player} size={32} />}
            isChecked={selectedIds.includes(player.membershipId)}
            onChange={() => onChange(toggleItem(selectedIds, player.membershipId))}
          />
        ))}
      </View>
    </>
  );
}
