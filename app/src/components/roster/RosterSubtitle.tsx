import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing, tints, type Tint } from '../../../theme';
import type { QuickAward, QuickAwardState } from '../../stores/awards/quickAward';
import { getText } from '../../translations';
import { AppIcon, type IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Row } from '../layout/Row';

const ICON_SIZE = 14;

export const APPEARANCE_BY_AWARD_STATUS: Record<
  QuickAwardState['status'],
  { icon: IconName; tint: Tint }
> = {
  pending: { icon: 'clock-outline', tint: tints.neutral },
  awarded: { icon: 'check-circle', tint: tints.success },
  failed: { icon: 'alert-circle', tint: tints.error },
};

interface DetailsSubtitleProps {
  detailsText: string;
  streak: number | null;
}

export function DetailsSubtitle({ detailsText, streak }: DetailsSubtitleProps): ReactElement {
  const streakColor = streak ? colors.streak : colors.mutedText;
  return (
    <Row gap={spacing.xs}>
      {streak !== null && (
        <Row gap={0} testID="streak">
          <AppIcon name="fire" size={ICON_SIZE} color={streakColor} />
          <AppText variant="chip" color={streakColor}>
            {streak}
          </AppText>
        </Row>
      )}
      {detailsText !== '' && (
        <AppText
          variant="helper"
          color={colors.secondaryText}
          numberOfLines={1}
          style={styles.text}
        >
          {detailsText}
        </AppText>
      )}
    </Row>
  );
}

export function formatAwardStatus({ state, preset }: QuickAward, awardedCount: number): string {
  return getText(`quickAward.statuses.${state.status}`, {
    points: preset.points,
    count: awardedCount,
  });
}

interface StatusSubtitleProps {
  quickAward: QuickAward;
  awardedCount: number;
}

export function StatusSubtitle({ quickAward, awardedCount }: StatusSubtitleProps): ReactElement {
  const { icon, tint } = APPEARANCE_BY_AWARD_STATUS[quickAward.state.status];
  return (
    <Row gap={spacing.xs}>
      <AppIcon name={icon} size={ICON_SIZE} color={tint.text} />
      <AppText variant="chip" color={tint.text} numberOfLines={1} style={styles.text}>
        {formatAwardStatus(quickAward, awardedCount)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
