import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, pillRadius, spacing } from '../../../theme';
import { formatPercent } from '../../translations/formats';

interface FractionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

/** Decorative. Its parent carries the label and the value. */
export function FractionBar({ fraction, color }: FractionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.bar, { width: formatPercent(fraction), backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: pillRadius, backgroundColor: colors.divider },
});
