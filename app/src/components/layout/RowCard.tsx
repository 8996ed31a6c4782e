import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { spacing } from '../../../theme';

/** A compact card for one row of a `CardList`. */
export function RowCard({ style, ...props }: ViewProps): ReactElement {
  return <Card style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
