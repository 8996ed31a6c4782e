import { getContrastTextColor } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, cornerRadius, touchTargetSize } from '../../../theme';
import { AppIcon, type IconName } from '../../components/base/AppIcon';

interface ColorSwatchProps {
  colorHex: string;
  icon?: IconName;
}

export function ColorSwatch({ colorHex, icon }: ColorSwatchProps): ReactElement {
  return (
    <View style={[styles.swatch, { backgroundColor: colorHex }]}>
      {icon && <AppIcon name={icon} color={getContrastTextColor(colorHex)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: touchTargetSize,
    height: touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.controlBorder,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
});
