import { searchPlayers, type ClaimRequest, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { colors } from '../../theme';
import { AppIcon } from '../components/base/AppIcon';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { NoMatchesCard } from '../components/feedback/NoMatchesCard';
import { RadioRow } from '../components/forms/RadioRow';
import { SearchField } from '../components/forms/SearchField';
import { ListRow } from '../components/layout/ListRow';
import { RowCard } from '../components/layout/RowCard';
import { getText } from '../translations';
import { formatPlayerDetails } from '../translations/formats';

export interface ClaimMatch {
  request: ClaimRequest;
  player: Member;
}

interface LinkDialogProps {
  onLink: (matches: ClaimMatch[]) => void;
  onCancel: () => void;
}

export function LinkClaimDialog({
  request,
  players,
  onLink,
  onCancel,
}: LinkDialogProps & { request: ClaimRequest; players: Member[] }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const visiblePlayers = searchPlayers(players, searchText);
  const selectedPlayer = visiblePlayers.find((player) => player.membershipId === selectedId);
  return (
    <ConfirmDialog
      title={getText('claimRequests.pick.title', { name: request.displayName })}
      message={getText('claimRequests.pick.message')}
      confirmLabel={getText('claimRequests.pick.confirm')}
      isConfirmDisabled={!selectedPlayer}
      onConfirm={() => selectedPlayer && onLink([{ request, player: selectedPlayer }])}
      onCancel={onCancel}
    >
      <SearchField
        label={getText('common.searchPlayers')}
        value={searchText}
        onChange={setSearchText}
      />
      {visiblePlayers.length === 0 && <NoMatchesCard />}
      <View role="radiogroup">
        {visiblePlayers.map((player) => (
          <RadioRow
            key={player.membershipId}
            title={player.displayName}
            subtitle={formatPlayerDetails(player)}
            leading={<MemberAvatar member={player} size={32} />}
            isSelected={player === selectedPlayer}
            onSelect={() => setSelectedId(player.membershipId)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}

export function ConfirmMatchesDialog({
  matches,
  onLink,
  onCancel,
}: LinkDialogProps & { matches: ClaimMatch[] }): ReactElement {
  return (
    <ConfirmDialog
      title={getText('claimRequests.confirmAll.title', { count: matches.length })}
      message={getText('claimRequests.confirmAll.message')}
      confirmLabel={getText('claimRequests.confirmAll.confirm')}
      onConfirm={() => onLink(matches)}
      onCancel={onCancel}
    >
      {matches.map(({ request, player }) => (
        <RowCard key={request.userId} accessible>
          <ListRow title={request.displayName} subtitle={formatPlayerDetails(request)} />
          <ListRow
            title={player.displayName}
            subtitle={formatPlayerDetails(player)}
            leading={<AppIcon name="arrow-right-bottom" color={colors.mutedText} />}
          />
        </RowCard>
      ))}
    </ConfirmDialog>
  );
}
