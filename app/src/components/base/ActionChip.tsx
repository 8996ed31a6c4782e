import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, type Tint } from '../../../theme';
import type { IconName } from '../base/AppIcon';
import { TintedChip } from '../base/TintedChip';
import { Touchable } from '../base/Touchable';

const OUTLINE_TINT: Tint = {
  fill: colors.surface,
  border: colors.controlBorder,
  text: colors.text,
};

interface ActionChipProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A button that fits in a line of choice chips. */
export function ActionChip({
  label,
  icon,
  accessibilityLabel = label,
  onPress,
}: ActionChipProps): ReactElement {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <TintedChip label={label} icon={icon} tint={OUTLINE_TINT} style={styles.chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: { paddingVertical: spacing.sm },
});
