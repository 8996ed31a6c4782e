import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { pillRadius, spacing, tints, type Tint } from '../../../theme';

interface TintedChipProps {
  label: string;
  icon?: IconName;
  tint?: Tint;
  style?: StyleProp<ViewStyle>;
}

export function TintedChip({
  label,
  icon,
  tint = tints.info,
  style,
}: TintedChipProps): ReactElement {
  return (
    <View style={[styles.chip, { backgroundColor: tint.fill, borderColor: tint.border }, style]}>
      {icon && <AppIcon name={icon} size={16} color={tint.text} />}
      <AppText variant="chip" color={tint.text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: pillRadius,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
