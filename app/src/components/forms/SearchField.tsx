import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colors, cornerRadius, spacing, touchTargetSize } from '../../../theme';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { SquareIconButton } from '../base/SquareIconButton';
import { Row } from '../layout/Row';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (searchText: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Row style={styles.field}>
      <AppIcon name="magnify" color={colors.mutedText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <SquareIconButton
          icon="close"
          label={getText('common.clearSearch')}
          color={colors.mutedText}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: touchTargetSize, fontSize: 16, color: colors.text },
});
