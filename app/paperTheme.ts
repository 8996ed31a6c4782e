import { MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.mutedText,
    outline: colors.controlBorder,
    outlineVariant: colors.divider,
    error: colors.danger,
    inverseSurface: colors.text,
    inverseOnSurface: colors.onPrimary,
    inversePrimary: colors.toastAction,
    backdrop: colors.backdrop,
    elevation: {
      ...MD3LightTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
};
