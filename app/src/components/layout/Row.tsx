import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../../theme';

interface RowProps extends ViewProps {
  gap?: number;
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centered on one line. */
export function Row({ gap = spacing.sm, isWrapping, style, ...props }: RowProps): ReactElement {
  return (
    <View
      style={[styles.row, { columnGap: gap }, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

/** Takes the width that is left in a `Row`. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
