import { searchPlayers, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { AppDialog } from './AppDialog';
import { AppButton } from '../components/base/AppButton';
import { IconCircle } from '../components/base/IconCircle';
import { NoMatchesCard } from '../components/feedback/NoMatchesCard';
import { SearchField } from '../components/forms/SearchField';
import { ListRow } from '../components/layout/ListRow';
import { PlayerDetailsItem } from '../listitems/PlayerDetailsItem';
import { getText } from '../translations';

interface ReportSubjectDialogProps {
  players: readonly Member[];
  onSelect: (membershipId: string | null) => void;
  onClose: () => void;
}

export function ReportSubjectDialog({
  players,
  onSelect,
  onClose,
}: ReportSubjectDialogProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = searchPlayers(players, searchText);
  return (
    <AppDialog
      title={getText('reports.subject')}
      onDismiss={onClose}
      actions={<AppButton variant="secondary" label={getText('common.cancel')} onPress={onClose} />}
    >
      <ListRow
        title={getText('reports.wholeTeam')}
        subtitle={getText('common.playerCount', { count: players.length })}
        leading={<IconCircle icon="account-group" />}
        onPress={() => onSelect(null)}
      />
      <SearchField
        label={getText('common.searchPlayers')}
        value={searchText}
        onChange={setSearchText}
      />
      {searchText !== '' && matches.length === 0 && <NoMatchesCard />}
      {matches.map((player) => (
        <PlayerDetailsItem
          key={player.membershipId}
          player={player}
          onPress={() => onSelect(player.membershipId)}
        />
      ))}
    </AppDialog>
  );
}
