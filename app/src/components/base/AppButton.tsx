import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, cornerRadius, spacing, tints, type Tint } from '../../../theme';

const TINT_BY_VARIANT = {
  primary: { fill: colors.primary, border: colors.primary, text: colors.onPrimary },
  secondary: { fill: colors.surface, border: colors.controlBorder, text: colors.text },
  destructive: { fill: colors.surface, border: tints.error.border, text: colors.danger },
  text: { fill: 'transparent', border: 'transparent', text: tints.info.text },
} satisfies Record<string, Tint>;

export interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TINT_BY_VARIANT;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, it wraps its label under large system text. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactElement {
  const tint = TINT_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: tint.fill, borderColor: tint.border }, style]}
    >
      {isLoading && <ActivityIndicator color={tint.text} />}
      {icon && !isLoading && <AppIcon name={icon} size={18} color={tint.text} />}
      <AppText variant="bodyBold" color={tint.text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
