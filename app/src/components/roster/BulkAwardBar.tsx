import {
  filterPlayersByIds,
  getPresetContent,
  listMembershipIds,
  type Member,
  type Preset,
} from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { useRootNavigation } from '../../navigation/routes';
import { useAwardSubmission } from '../../stores/awards/useAwardSubmission';
import type { RosterMode } from '../../stores/roster/useRosterMode';
import { useAction } from '../../stores/useAction';
import { getText } from '../../translations';
import { AwardSubmitButton } from '../awards/AwardSubmitButton';
import { formatPreset } from '../awards/awardTexts';
import { AppButton } from '../base/AppButton';
import { AppText } from '../base/AppText';
import { SelectionBar } from '../forms/SelectionBar';

interface BulkAwardBarProps {
  recipients: readonly Member[];
  visiblePlayers: readonly Member[];
  mode: RosterMode;
}

/** Awards the chosen preset to the selection as one batch, or opens the full form for it. */
export function BulkAwardBar({
  recipients,
  visiblePlayers,
  mode,
}: BulkAwardBarProps): ReactElement {
  const navigation = useRootNavigation();
  const { preset } = mode;
  const membershipIds = listMembershipIds(recipients);
  const count = membershipIds.length;
  const hiddenCount = count - filterPlayersByIds(visiblePlayers, membershipIds).length;

  const submitAward = useAwardSubmission(mode.resetMode);
  // The preset can be cleared while Retry is on screen.
  const submitAction = useAction((submittedPreset: Preset) =>
    submitAward({ ...getPresetContent(preset ?? submittedPreset), membershipIds }),
  );

  function openAwardForm(): void {
    navigation.navigate('AwardPoints', { membershipIds });
    mode.resetMode();
  }

  return (
    <View style={styles.bar}>
      <SelectionBar
        selectedCount={count}
        onSelectAll={() =>
          mode.setSelectedIds([
            ...new Set([...membershipIds, ...listMembershipIds(visiblePlayers)]),
          ])
        }
        onClear={() => mode.setSelectedIds([])}
      />
      {hiddenCount > 0 && (
        <AppText variant="helper" isCentered>
          {getText('roster.hiddenSelection', { count: hiddenCount })}
        </AppText>
      )}
      {preset ? (
        <AwardSubmitButton
          recipientIds={membershipIds}
          icon={preset.isPublic ? undefined : 'lock'}
          label={getText('roster.awardSelection', { preset: formatPreset(preset), count })}
          isDisabled={count === 0}
          isLoading={submitAction.isPending}
          onPress={() => submitAction.run(preset)}
        />
      ) : (
        <AppButton
          variant="secondary"
          icon="tune-variant"
          label={getText('roster.customAward')}
          isDisabled={count === 0}
          onPress={openAwardForm}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
});
