import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, tints, type Tint } from '../../../theme';
import type { IconName } from '../base/AppIcon';
import { TintedChip } from '../base/TintedChip';
import { Touchable } from '../base/Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  tint?: Tint;
}

/** One of several options. The selected one is filled and shows a check mark. */
export function ChoiceChip({
  label,
  isSelected,
  onPress,
  icon,
  tint = tints.neutral,
}: ChoiceChipProps): ReactElement {
  const selectedTint = { fill: tint.text, border: tint.text, text: colors.onPrimary };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <TintedChip
        label={label}
        icon={isSelected ? 'check' : icon}
        tint={isSelected ? selectedTint : tint}
        style={styles.chip}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
