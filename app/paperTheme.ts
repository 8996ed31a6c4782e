// Paper's Babel plugin cannot map `MD3LightTheme` or a type, and would bundle all of Paper.
import { DefaultTheme } from 'react-native-paper';

import { colors } from './theme';

export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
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
      ...DefaultTheme.colors.elevation,
      level2: colors.surface,
      level3: colors.surface,
    },
  },
};
