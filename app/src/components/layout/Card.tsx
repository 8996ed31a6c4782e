import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, cornerRadius, spacing } from '../../../theme';
import { AppText } from '../base/AppText';

interface CardProps extends ViewProps {
  /** A section label at the top of the card. */
  title?: string;
}

export function Card({ title, style, children, ...props }: CardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...props}>
      {title !== undefined && (
        <AppText variant="sectionLabel" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
});
