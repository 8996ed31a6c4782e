import { getGradientShade } from '@varsity99/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { colors } from '../../../theme';

interface HeaderGradientProps extends ViewProps {
  /** Without one, the gradient runs from black to the app's blue. */
  primaryColor?: string;
}

export function HeaderGradient({ primaryColor, ...props }: HeaderGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={
        primaryColor
          ? [getGradientShade(primaryColor), primaryColor]
          : [colors.primary, colors.brand]
      }
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      {...props}
    />
  );
}
