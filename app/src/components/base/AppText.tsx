import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography } from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      style={[
        { color: colors.text },
        typography[variant],
        color !== undefined && { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
