import type { TeamColors } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { ColorSwatch } from '../../components/base/ColorSwatch';
import { Touchable } from '../../components/base/Touchable';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { OutlinedInput } from '../../components/forms/OutlinedInput';
import { Fill, Row } from '../../components/layout/Row';
import { ColorPaletteDialog } from '../../modals/ColorPaletteDialog';
import type { Branding } from '../../stores/team/useSaveBranding';
import { getFieldErrorText, getText } from '../../translations';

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
          <ColorSwatch colorHex={previewColor} icon="palette-outline" />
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
        <ColorPaletteDialog
          title={label}
          selectedColor={previewColor}
          onSelect={selectColor}
          onClose={closePalette}
        />
      )}
    </FieldFrame>
  );
}
