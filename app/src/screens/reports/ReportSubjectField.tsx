import { findMember, searchPlayers, type Member } from '@varsity99/core';
import { useState, type ReactElement } from 'react';

import { AppButton } from '../../components/base/AppButton';
import { IconCircle } from '../../components/base/IconCircle';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { SearchField } from '../../components/forms/SearchField';
import { SelectField } from '../../components/forms/SelectField';
import { ListRow } from '../../components/layout/ListRow';
import { NoMatchesCard } from '../../components/player/NoMatchesCard';
import { AppDialog } from '../../modals/AppDialog';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';

interface SubjectDialogProps {
  players: readonly Member[];
  onSelect: (membershipId: string | null) => void;
  onClose: () => void;
}

function SubjectDialog({ players, onSelect, onClose }: SubjectDialogProps): ReactElement {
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
        <ListRow
          key={player.membershipId}
          title={player.displayName}
          subtitle={formatPlayerDetails(player)}
          leading={<MemberAvatar member={player} />}
          onPress={() => onSelect(player.membershipId)}
        />
      ))}
    </AppDialog>
  );
}

interface ReportSubjectFieldProps {
  players: readonly Member[];
  /** Null for the whole team. */
  membershipId: string | null;
  onChange: (membershipId: string | null) => void;
}

export function ReportSubjectField({
  players,
  membershipId,
  onChange,
}: ReportSubjectFieldProps): ReactElement {
  const { team } = useCurrentTeam();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    membershipId === null
      ? getText('reports.wholeTeam')
      : (findMember(team, membershipId)?.displayName ?? getText('common.formerPlayer'));

  function selectSubject(selectedId: string | null): void {
    onChange(selectedId);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={getText('reports.subject')}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SubjectDialog
          players={players}
          onSelect={selectSubject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
