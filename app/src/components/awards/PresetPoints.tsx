import type { Preset } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { categoryTints, colors, cornerRadius, spacing, touchTargetSize } from '../../../theme';
import { getText } from '../../translations';
import { AppText } from '../base/AppText';

interface PresetPointsProps {
  preset: Preset;
  style?: StyleProp<ViewStyle>;
}

/** A preset's points on a tile of its category's color. */
export function PresetPoints({ preset, style }: PresetPointsProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: categoryTints[preset.category].text }, style]}>
      <AppText variant="subheading" color={colors.onPrimary}>
        {getText('presets.points', { points: preset.points })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: cornerRadius,
  },
});
