import { SCHOOL_COLORS } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppDialog } from './AppDialog';
import { spacing } from '../../theme';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { ColorSwatch } from '../components/base/ColorSwatch';
import { Touchable } from '../components/base/Touchable';
import { getText } from '../translations';

interface ColorPaletteDialogProps {
  title: string;
  selectedColor: string;
  onSelect: (colorHex: string) => void;
  onClose: () => void;
}

export function ColorPaletteDialog({
  title,
  selectedColor,
  onSelect,
  onClose,
}: ColorPaletteDialogProps): ReactElement {
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={<AppButton variant="secondary" label={getText('common.cancel')} onPress={onClose} />}
    >
      <View role="radiogroup" style={styles.palette}>
        {SCHOOL_COLORS.map(({ name, hex }) => (
          <Touchable
            key={hex}
            role="radio"
            aria-checked={hex === selectedColor}
            onPress={() => onSelect(hex)}
            style={styles.paletteOption}
          >
            <ColorSwatch colorHex={hex} icon={hex === selectedColor ? 'check' : undefined} />
            <AppText variant="helper" isCentered>
              {getText(`branding.colorNames.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  paletteOption: { width: '25%', alignItems: 'center', gap: spacing.xs },
});
