import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { colors, cornerRadius, spacing } from '../../../theme';
import { AppIcon, type IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';

interface SelectFieldProps extends FieldTexts {
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({
  valueText,
  icon = 'chevron-down',
  onPress,
  ...texts
}: SelectFieldProps): ReactElement {
  return (
    <FieldFrame {...texts}>
      <Touchable
        aria-label={`${texts.label}: ${valueText}`}
        onPress={() => onPress()}
        style={styles.box}
      >
        <AppText style={styles.value}>{valueText}</AppText>
        <AppIcon name={icon} color={colors.mutedText} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderColor: colors.controlBorder,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
  value: { flex: 1, fontSize: 16 },
});
