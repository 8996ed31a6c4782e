import { getContrastTextColor, SCHOOL_COLORS, type TeamColors } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, cornerRadius, spacing, touchTargetSize } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { AppIcon, type IconName } from '../../components/base/AppIcon';
import { AppText } from '../../components/base/AppText';
import { Touchable } from '../../components/base/Touchable';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OutlinedInput } from '../../components/forms/OutlinedInput';
import { Fill, Row } from '../../components/layout/Row';
import { AppDialog } from '../../modals/AppDialog';
import type { Branding } from '../../stores/team/useSaveBranding';
import { getFieldErrorText, getText } from '../../translations';

function Swatch({ colorHex, icon }: { colorHex: string; icon?: IconName }): ReactElement {
  return (
    <View style={[styles.swatch, { backgroundColor: colorHex }]}>
      {icon && <AppIcon name={icon} color={getContrastTextColor(colorHex)} />}
    </View>
  );
}

interface ColorFieldProps {
  control: Control<Branding>;
  name: keyof TeamColors;
  /** A valid color for the swatch, also while the typed value is incomplete. */
  previewColor: string;
  helperText?: string;
}

/** A swatch that opens a palette, beside a hex input. */
export function ColorField({
  control,
  name,
  previewColor,
  helperText,
}: ColorFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const label = getText(`branding.${name}`);

  function openPalette(): void {
    Keyboard.dismiss();
    setIsPaletteOpen(true);
  }
  function closePalette(): void {
    setIsPaletteOpen(false);
  }
  function selectColor(colorHex: string): void {
    onChange(colorHex);
    closePalette();
  }

  return (
    <FieldFrame
      label={label}
      helperText={helperText}
      errorText={error?.message && getFieldErrorText(error.message)}
    >
      <Row>
        <Touchable aria-label={getText('branding.openPalette', { label })} onPress={openPalette}>
          <Swatch colorHex={previewColor} icon="palette-outline" />
        </Touchable>
        <Fill>
          <OutlinedInput
            ref={ref}
            aria-label={label}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error !== undefined}
          />
        </Fill>
      </Row>
      {isPaletteOpen && (
        <AppDialog
          title={label}
          onDismiss={closePalette}
          actions={
            <AppButton
              variant="secondary"
              label={getText('common.cancel')}
              onPress={closePalette}
            />
          }
        >
          <View role="radiogroup" style={styles.palette}>
            {SCHOOL_COLORS.map(({ name: colorName, hex }) => (
              <Touchable
                key={hex}
                role="radio"
                aria-checked={hex === previewColor}
                onPress={() => selectColor(hex)}
                style={styles.paletteOption}
              >
                <Swatch colorHex={hex} icon={hex === previewColor ? 'check' : undefined} />
                <AppText variant="helper" isCentered>
                  {getText(`branding.colorNames.${colorName}`)}
                </AppText>
              </Touchable>
            ))}
          </View>
        </AppDialog>
      )}
    </FieldFrame>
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
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  paletteOption: { width: '25%', alignItems: 'center', gap: spacing.xs },
});
