import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadius, spacing, tints } from '../../../theme';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { AppText } from '../base/AppText';
import { Row } from '../layout/Row';

interface SelectionBarProps {
  selectedCount: number;
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionBar({
  selectedCount,
  onSelectAll,
  onClear,
}: SelectionBarProps): ReactElement {
  return (
    <Row gap={0} isWrapping style={styles.bar}>
      <AppText variant="bodyBold" color={tints.info.text} aria-live="polite" style={styles.count}>
        {getText('common.selectedCount', { count: selectedCount })}
      </AppText>
      <AppButton variant="text" label={getText('common.selectAll')} onPress={onSelectAll} />
      <AppButton
        variant="text"
        label={getText('common.clearSelection')}
        isDisabled={selectedCount === 0}
        onPress={onClear}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: spacing.md,
    backgroundColor: tints.info.fill,
    borderColor: tints.info.border,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  count: { flexGrow: 1 },
});
