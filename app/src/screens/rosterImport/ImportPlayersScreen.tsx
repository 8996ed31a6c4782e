import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { listActivePlayers, playerFormSchema } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FileSource } from './FileSource';
import { createImportDraft, type ImportDraft } from './importDraft';
import { ImportPreview } from './ImportPreview';
import { ManualSource } from './ManualSource';
import { PasteSource } from './PasteSource';
import { spacing } from '../../../theme';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { DiscardGuard } from '../../modals/DiscardGuard';
import type { RosterSource } from '../../services/rosterFile';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

const SOURCE_TYPES = ['paste', 'file', 'manual'] as const;

/** Holds all typed input, so that a change of source or a canceled preview loses none. */
export function ImportPlayersScreen(): ReactElement {
  const { team } = useCurrentTeam();
  const [sourceType, setSourceType] = useState<(typeof SOURCE_TYPES)[number]>('paste');
  const [pastedText, setPastedText] = useState('');
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [isImported, setIsImported] = useState(false);
  const manualForm = useForm({
    resolver: standardSchemaResolver(playerFormSchema),
    defaultValues: { displayName: '', jerseyNumber: '', gradYear: '' },
  });
  const hasManualInput = manualForm.formState.isDirty;

  function openPreview(source: RosterSource): void {
    setDraft(createImportDraft(source, listActivePlayers(team)));
  }

  /** Closes the screen, unless another source still holds typed input. */
  function finishImport(): void {
    const remainingText = sourceType === 'paste' ? '' : pastedText;
    if (remainingText === '' && !hasManualInput) {
      setIsImported(true);
      return;
    }
    setDraft(null);
    setPastedText(remainingText);
    setSourceType(hasManualInput ? 'manual' : 'paste');
  }

  return (
    <>
      {draft ? (
        <ImportPreview
          key={draft.rows[0]?.membershipId}
          draft={draft}
          onCancel={() => setDraft(null)}
          onImported={finishImport}
        />
      ) : (
        <>
          <View style={styles.toolbar}>
            <SegmentedControl
              options={SOURCE_TYPES}
              value={sourceType}
              getLabel={(type) => getText(`rosterImport.${type}.tab`)}
              onChange={setSourceType}
            />
          </View>
          {sourceType === 'paste' && (
            <PasteSource text={pastedText} onChange={setPastedText} onParsed={openPreview} />
          )}
          {sourceType === 'file' && <FileSource onParsed={openPreview} />}
          {sourceType === 'manual' && <ManualSource form={manualForm} />}
        </>
      )}
      <DiscardGuard
        hasChanges={hasManualInput || pastedText !== '' || draft !== null}
        shouldClose={isImported}
      />
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { padding: spacing.md, paddingBottom: 0 } });
