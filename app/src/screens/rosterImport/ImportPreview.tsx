import { countOpenSlots, toggleItem } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuplicate, type ImportDraft, type ImportRow } from './importDraft';
import { ImportSummary } from './ImportSummary';
import { spacing, tints } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { MemberAvatar } from '../../components/base/MemberAvatar';
import { TintedChip } from '../../components/base/TintedChip';
import { Notice } from '../../components/feedback/Notice';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { SelectionBar } from '../../components/forms/SelectionBar';
import { CardList } from '../../components/layout/CardList';
import { Fill, Row } from '../../components/layout/Row';
import { RowCard } from '../../components/layout/RowCard';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useShowToast } from '../../stores/toastStore';
import { useAction } from '../../stores/useAction';
import { useCallable } from '../../stores/useCallable';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';

interface ImportPreviewProps {
  draft: ImportDraft;
  onCancel: () => void;
  onImported: () => void;
}

export function ImportPreview({ draft, onCancel, onImported }: ImportPreviewProps): ReactElement {
  const { team } = useCurrentTeam();
  const importPlayers = useCallable('importPlayers');
  const showToast = useShowToast();
  const [selectedRows, setSelectedRows] = useState(() =>
    draft.rows.filter((row) => !row.duplicate),
  );

  // After a lost reply, the selected rows can already be on the team.
  const newRows = selectedRows.filter((row) => !(row.membershipId in team.membersById));
  const openSlotCount = countOpenSlots(team, 'player');
  const excessCount = newRows.length - openSlotCount;

  const submitAction = useAction(async () => {
    const players = selectedRows.map(({ membershipId, player }) => ({ membershipId, ...player }));
    await importPlayers({ teamId: team.id, players });
    showToast({ message: getText('rosterImport.added', { count: players.length }) });
    onImported();
  });

  function renderRow({ item: row }: { item: ImportRow }): ReactElement {
    const { membershipId, player, duplicate } = row;
    return (
      <RowCard style={styles.row}>
        <CheckboxRow
          label={player.displayName}
          helperText={formatPlayerDetails(player)}
          leading={<MemberAvatar member={{ membershipId, ...player }} size={32} />}
          isChecked={selectedRows.includes(row)}
          onChange={() => setSelectedRows(toggleItem(selectedRows, row))}
        />
        {duplicate && (
          <TintedChip
            icon="content-duplicate"
            tint={tints.warning}
            label={formatDuplicate(duplicate)}
            style={styles.duplicate}
          />
        )}
      </RowCard>
    );
  }

  return (
    <>
      <View style={styles.toolbar}>
        <SelectionBar
          selectedCount={selectedRows.length}
          onSelectAll={() => setSelectedRows(draft.rows)}
          onClear={() => setSelectedRows([])}
        />
      </View>
      <CardList
        data={draft.rows}
        keyExtractor={(row) => row.membershipId}
        ListHeaderComponent={<ImportSummary draft={draft} />}
        renderItem={renderRow}
      />
      <ScreenFooter>
        {excessCount > 0 && (
          <Notice
            tone="error"
            message={getText('rosterImport.tooManySelected', { count: openSlotCount, excessCount })}
          />
        )}
        <Row>
          <AppButton
            variant="secondary"
            label={getText('rosterImport.changeList')}
            isDisabled={submitAction.isPending}
            onPress={onCancel}
          />
          <Fill>
            <AppButton
              label={getText('rosterImport.submit', { count: selectedRows.length })}
              isLoading={submitAction.isPending}
              isDisabled={selectedRows.length === 0 || excessCount > 0}
              onPress={submitAction.run}
            />
          </Fill>
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { padding: spacing.md, paddingBottom: 0 },
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  duplicate: { marginBottom: spacing.sm },
});
