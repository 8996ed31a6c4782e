import type { Preset } from '@varsity99/core';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatPreset } from './awardTexts';
import { categoryTints, colors, touchTargetSize } from '../../../theme';
import { useAwardablePresets } from '../../stores/awards/usePresets';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { AppText } from '../base/AppText';
import { CATEGORY_ICONS } from '../base/CategoryChip';
import { ChoiceChip } from '../forms/ChoiceChip';
import { ChipScroller } from '../layout/ChipScroller';
import { Row } from '../layout/Row';

interface PresetChipsProps {
  selectedPreset: Preset | undefined;
  onSelect: (preset: Preset) => void;
  /** Follows the last chip. */
  children?: ReactNode;
}

/** The presets that the viewer may award. Its height is the same in every state. */
export function PresetChips({
  selectedPreset,
  onSelect,
  children,
}: PresetChipsProps): ReactElement {
  const { data: presets, errorCode, retry } = useAwardablePresets();
  return (
    <ChipScroller>
      <Row style={styles.chips}>
        {!presets && errorCode && (
          <AppButton
            variant="text"
            icon="refresh"
            label={getText('presets.reload')}
            onPress={retry}
          />
        )}
        {!presets && !errorCode && (
          <ActivityIndicator aria-label={getText('presets.loading')} color={colors.mutedText} />
        )}
        {presets?.length === 0 && (
          <AppText variant="helper">{getText('presets.emptyTitle')}</AppText>
        )}
        {presets?.map((preset) => (
          <ChoiceChip
            key={preset.id}
            label={formatPreset(preset)}
            icon={preset.isPublic ? CATEGORY_ICONS[preset.category] : 'lock'}
            tint={categoryTints[preset.category]}
            isSelected={preset.id === selectedPreset?.id}
            onPress={() => onSelect(preset)}
          />
        ))}
        {children}
      </Row>
    </ChipScroller>
  );
}

const styles = StyleSheet.create({ chips: { minHeight: touchTargetSize } });
