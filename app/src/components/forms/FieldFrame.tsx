import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { AppText } from '../base/AppText';

export interface FieldTexts {
  label?: string;
  helperText?: string;
  errorText?: string;
}

/** Puts a label above a control, and its error or helper text below. */
export function FieldFrame({
  label,
  helperText,
  errorText,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {label !== undefined && <AppText variant="bodyBold">{label}</AppText>}
      {children}
      {errorText ? (
        <AppText variant="helper" color={colors.danger} role="alert" aria-live="polite">
          {errorText}
        </AppText>
      ) : (
        helperText !== undefined && <AppText variant="helper">{helperText}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
