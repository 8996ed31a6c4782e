import { isHeadCoachRole, type Preset } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { categoryTints, colors, spacing } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useIsOffline } from '../../stores/deviceStore';
import type { RosterMode } from '../../stores/roster/useRosterMode';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { formatPreset } from '../awards/awardTexts';
import { PresetChips } from '../awards/PresetChips';
import { ActionChip } from '../base/ActionChip';
import { AppButton } from '../base/AppButton';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Fill, Row } from '../layout/Row';

function ArmedBanner({ preset, onStop }: { preset: Preset; onStop: () => void }): ReactElement {
  const isOffline = useIsOffline();
  const hintKey = preset.isPublic ? 'quickAward.publicHint' : 'quickAward.privateHint';
  return (
    <Row
      style={[styles.bar, styles.banner, { backgroundColor: categoryTints[preset.category].text }]}
    >
      <AppIcon
        name={isOffline ? 'cloud-off-outline' : 'gesture-tap'}
        size={28}
        color={colors.onPrimary}
      />
      <Fill accessible role="alert" aria-live="polite">
        <AppText variant="rowTitle" color={colors.onPrimary} numberOfLines={1}>
          {formatPreset(preset)}
        </AppText>
        <AppText variant="helper" color={colors.onPrimary}>
          {getText(isOffline ? 'award.offlineNote' : hintKey)}
        </AppText>
      </Fill>
      <AppButton
        variant="secondary"
        label={getText('quickAward.stop')}
        accessibilityLabel={getText('quickAward.stopLabel')}
        onPress={onStop}
      />
    </Row>
  );
}

/** The preset choice. A banner of the same height replaces it while a preset is armed. */
export function QuickAwardBar({ mode }: { mode: RosterMode }): ReactElement {
  const navigation = useRootNavigation();
  const { viewer } = useCurrentTeam();
  if (mode.armedPreset) return <ArmedBanner preset={mode.armedPreset} onStop={mode.resetMode} />;

  return (
    <Row style={styles.bar}>
      <AppText variant="sectionLabel" color={colors.text} maxFontSizeMultiplier={1.3}>
        {getText('quickAward.title')}
      </AppText>
      <Fill>
        <PresetChips
          selectedPreset={mode.preset}
          onSelect={(preset) => mode.setPreset(preset.id === mode.preset?.id ? undefined : preset)}
        >
          {isHeadCoachRole(viewer.role) && (
            <ActionChip
              icon="pencil-outline"
              label={getText('roster.editPresets')}
              onPress={() => navigation.navigate('Presets')}
            />
          )}
        </PresetChips>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 58,
    paddingLeft: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  banner: { paddingRight: spacing.md },
});
