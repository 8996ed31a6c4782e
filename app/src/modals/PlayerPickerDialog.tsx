import { searchPlayers, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppButton } from '../components/base/AppButton';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { CheckboxRow } from '../components/forms/CheckboxRow';
import { SearchField } from '../components/forms/SearchField';
import { SelectionBar } from '../components/forms/SelectionBar';
import { NoMatchesCard } from '../components/player/NoMatchesCard';
import { getText } from '../translations';
import { formatPlayerDetails } from '../translations/formats';
import { AppDialog } from './AppDialog';

interface PlayerPickerDialogProps {
  title: string;
  players: readonly Member[];
  selectedIds: readonly string[];
  onChange: (membershipIds: string[]) => void;
  onClose: () => void;
}

export function PlayerPickerDialog({
  title,
  players,
  selectedIds,
  onChange,
  onClose,
}: PlayerPickerDialogProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const visiblePlayers = searchPlayers(players, searchText);
  const visibleIds = visiblePlayers.map((player) => player.membershipId);

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<AppButton label={getText('common.done')} onPress={onClose} />}
    >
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
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...selectedIds, player.membershipId]
                  : selectedIds.filter((id) => id !== player.membershipId),
              )
            }
          />
        ))}
      </View>
    </AppDialog>
  );
}
