import type { Member, Preset } from '@varsity99/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, tints, touchTargetSize } from '../../theme';
import { formatPreset } from '../components/awards/awardTexts';
import { PresetPoints } from '../components/awards/PresetPoints';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { Touchable } from '../components/base/Touchable';
import { CheckboxIcon } from '../components/forms/CheckboxRow';
import { Card } from '../components/layout/Card';
import { Fill } from '../components/layout/Row';
import { OvrValue } from '../components/player/OvrValue';
import { QuickAwardButton } from '../components/roster/QuickAwardButton';
import {
  APPEARANCE_BY_AWARD_STATUS,
  DetailsSubtitle,
  formatAwardStatus,
  StatusSubtitle,
} from '../components/roster/RosterSubtitle';
import type { QuickAwardSummary } from '../stores/awards/quickAward';
import type { QuickAwardActions } from '../stores/awards/useQuickAwards';
import { getText } from '../translations';
import { formatPlayerDetails } from '../translations/formats';

/** Shared by everything that can end a row, so that the OVR column stays aligned. */
const ACTION_WIDTH = 70;

/** Every prop keeps its identity while another player is awarded, so that only their row renders. */
interface RosterItemProps
  extends
    Pick<Member, 'membershipId' | 'displayName' | 'jerseyNumber' | 'gradYear'>,
    QuickAwardSummary {
  ovr: number;
  /** Null on the Awards tier. */
  streak: number | null;
  armedPreset: Preset | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isDisabled: boolean;
  quickAwardActions: QuickAwardActions;
  onPress: (membershipId: string) => void;
  /** Null hides the Award button. */
  onOpenForm: ((membershipId: string) => void) | null;
}

function formatRowLabel({ displayName: name, ovr, streak, armedPreset }: RosterItemProps): string {
  if (armedPreset)
    return getText('quickAward.rowLabel', { name, preset: formatPreset(armedPreset) });
  if (streak === null) return getText('roster.rowLabel', { name, ovr });
  return getText('roster.rowLabelWithStreak', { name, ovr, streak });
}

export const RosterItem = memo(function RosterItem(props: RosterItemProps): ReactElement {
  const {
    membershipId,
    displayName,
    armedPreset,
    isSelected,
    quickAward,
    awardedCount,
    onOpenForm,
  } = props;
  const detailsText = formatPlayerDetails(props);
  const tint = isSelected
    ? tints.info
    : quickAward && APPEARANCE_BY_AWARD_STATUS[quickAward.state.status].tint;

  return (
    <Card style={[styles.card, tint && { backgroundColor: tint.fill, borderColor: tint.border }]}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-label={formatRowLabel(props)}
        aria-checked={isSelected}
        accessibilityHint={quickAward ? formatAwardStatus(quickAward, awardedCount) : detailsText}
        disabled={props.isDisabled}
        onPress={() => props.onPress(membershipId)}
        style={styles.target}
      >
        {isSelected !== undefined && <CheckboxIcon isChecked={isSelected} />}
        <MemberAvatar member={props} size={36} />
        <Fill>
          <AppText variant="rowTitle" numberOfLines={2}>
            {displayName}
          </AppText>
          {quickAward ? (
            <StatusSubtitle quickAward={quickAward} awardedCount={awardedCount} />
          ) : (
            <DetailsSubtitle detailsText={detailsText} streak={props.streak} />
          )}
        </Fill>
        <OvrValue ovr={props.ovr} />
        {armedPreset && !quickAward && <PresetPoints preset={armedPreset} style={styles.points} />}
      </Touchable>
      {quickAward && (
        <QuickAwardButton
          quickAward={quickAward}
          actions={props.quickAwardActions}
          style={styles.action}
        />
      )}
      {onOpenForm && !quickAward && (
        <AppButton
          variant="secondary"
          label={getText('roster.award')}
          accessibilityLabel={getText('roster.awardPlayer', { name: displayName })}
          onPress={() => onOpenForm(membershipId)}
          style={styles.action}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  points: { minWidth: ACTION_WIDTH, minHeight: touchTargetSize },
  action: { minWidth: ACTION_WIDTH, marginRight: spacing.sm, paddingHorizontal: spacing.xs },
});
