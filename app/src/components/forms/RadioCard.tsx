import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, cornerRadius, spacing } from '../../../theme';
import { AppIcon } from '../base/AppIcon';
import { Touchable } from '../base/Touchable';
import { ListRow } from '../layout/ListRow';

interface RadioCardProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioCard({ isSelected, onSelect, ...rowProps }: RadioCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.border }]}
    >
      <ListRow
        {...rowProps}
        leading={<AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: cornerRadius,
    borderWidth: 2,
  },
});
