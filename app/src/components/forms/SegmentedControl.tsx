import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, cornerRadius, spacing } from '../../../theme';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

interface SegmentedControlProps<T extends string> {
  options: readonly T[];
  value: T;
  getLabel: (option: T) => string;
  onChange: (option: T) => void;
}

/** Segments are as wide as their labels need, and wrap under large system text. */
export function SegmentedControl<T extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selectedSegment]}
        >
          <AppText variant="bodyBold" color={option === value ? colors.text : colors.secondaryText}>
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    backgroundColor: colors.divider,
    borderRadius: cornerRadius,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderColor: 'transparent',
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
});
