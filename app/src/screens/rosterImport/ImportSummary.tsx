import { ROSTER_ERROR_SCOPES, type RosterErrorGroup } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRosterErrorText, type ImportDraft } from './importDraft';
import { spacing, tints } from '../../../theme';
import { AppText } from '../../components/base/AppText';
import { IconCircle } from '../../components/base/IconCircle';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { getText } from '../../translations';

function ErrorGroupCard({ errorCode, rowCount, rowRanges }: RosterErrorGroup): ReactElement {
  const isSkipped = ROSTER_ERROR_SCOPES[errorCode] === 'row';
  const tint = isSkipped ? tints.error : tints.warning;
  const rowNumbers = rowRanges
    .map(({ firstRowNumber, lastRowNumber }) =>
      firstRowNumber === lastRowNumber ? firstRowNumber : `${firstRowNumber}–${lastRowNumber}`,
    )
    .join(', ');
  return (
    <RowCard
      accessible
      style={[styles.errorGroup, { backgroundColor: tint.fill, borderColor: tint.border }]}
    >
      <AppText variant="bodyBold" color={tint.text}>
        {getText(isSkipped ? 'rosterImport.skippedRows' : 'rosterImport.incompleteRows', {
          count: rowCount,
          rowNumbers,
        })}
      </AppText>
      <AppText variant="helper" color={tint.text}>
        {getRosterErrorText(errorCode)}
      </AppText>
    </RowCard>
  );
}

/** Shows the source of `draft`, and its invalid rows by error code. */
export function ImportSummary({ draft }: { draft: ImportDraft }): ReactElement {
  const { fileName, sheetName, rows, errorGroups } = draft;
  const duplicateCount = rows.filter((row) => row.duplicate).length;
  const details = [
    sheetName !== undefined && getText('rosterImport.sheet', { sheetName }),
    getText('common.playerCount', { count: rows.length }),
    duplicateCount > 0 && getText('rosterImport.duplicateCount', { count: duplicateCount }),
  ];
  return (
    <View style={styles.summary}>
      <RowCard>
        <ListRow
          title={fileName ?? getText('rosterImport.pastedList')}
          subtitle={details.filter(Boolean).join(' · ')}
          leading={<IconCircle icon={fileName ? 'file-table-outline' : 'clipboard-text-outline'} />}
        />
      </RowCard>
      {errorGroups.map((group) => (
        <ErrorGroupCard key={group.errorCode} {...group} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.sm },
  errorGroup: { gap: 0 },
});
