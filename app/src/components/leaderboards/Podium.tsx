import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryFrame } from './EntryFrame';
import { formatEntry, type LeaderboardMetric } from './leaderboardTexts';
import { colors, cornerRadius, medalTints, pillRadius, spacing, tints } from '../../../theme';
import type { LeaderboardEntry } from '../../stores/leaderboards/useLeaderboard';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { MemberAvatar } from '../base/MemberAvatar';
import { TintedChip } from '../base/TintedChip';
import { Card } from '../layout/Card';
import { Fill, Row } from '../layout/Row';

/** From left to right. */
const COLUMNS = [
  { rank: 2, avatarSize: 48, stepHeight: 80 },
  { rank: 1, avatarSize: 60, stepHeight: 98 },
  { rank: 3, avatarSize: 48, stepHeight: 64 },
] as const;

export const PODIUM_ENTRY_COUNT = COLUMNS.length;

const MEDAL_SIZE = 22;

interface PodiumColumnProps {
  entry: LeaderboardEntry;
  metric: LeaderboardMetric;
  avatarSize: number;
  stepHeight: number;
}

function PodiumColumn({ entry, metric, avatarSize, stepHeight }: PodiumColumnProps): ReactElement {
  const { valueText, unitText, viewerText, accessibilityLabel } = formatEntry(entry, metric);
  const tint = medalTints[entry.rank - 1] ?? tints.neutral;
  return (
    <EntryFrame entry={entry} label={accessibilityLabel} style={styles.column}>
      {entry.rank === 1 && <AppIcon name="crown" size={24} color={colors.gold} />}
      <View style={[styles.ring, { borderColor: tint.border }]}>
        <MemberAvatar
          member={{ membershipId: entry.id, displayName: entry.name }}
          size={avatarSize}
        />
      </View>
      <View style={[styles.medal, { backgroundColor: tint.border }]}>
        <AppText variant="chip" allowFontScaling={false}>
          {entry.rank}
        </AppText>
      </View>
      <AppText
        variant="bodyBold"
        isCentered
        numberOfLines={2}
        adjustsFontSizeToFit
        minimumFontScale={0.7}
        maxFontSizeMultiplier={1.4}
      >
        {entry.name}
      </AppText>
      {viewerText !== null && <TintedChip label={viewerText} style={styles.viewerChip} />}
      <LinearGradient
        colors={[tint.fill, colors.surface]}
        style={[styles.step, { minHeight: stepHeight, borderTopColor: tint.border }]}
      >
        <AppText variant="title" color={tint.text} maxFontSizeMultiplier={1.4}>
          {valueText}
        </AppText>
        <AppText variant="sectionLabel" color={tint.text} maxFontSizeMultiplier={1.4}>
          {unitText}
        </AppText>
      </LinearGradient>
    </EntryFrame>
  );
}

interface PodiumProps {
  /** In rank order. */
  entries: readonly LeaderboardEntry[];
  metric: LeaderboardMetric;
}

export function Podium({ entries, metric }: PodiumProps): ReactElement {
  return (
    <Card title={getText(`leaderboards.captions.${metric}`)} style={styles.card}>
      <Row style={styles.columns}>
        {COLUMNS.map(({ rank, ...sizes }) => {
          const entry = entries[rank - 1];
          return (
            <Fill key={rank}>
              {entry ? (
                <PodiumColumn entry={entry} metric={metric} {...sizes} />
              ) : (
                <View style={[styles.step, styles.emptyStep, { minHeight: sizes.stepHeight }]} />
              )}
            </Fill>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  columns: { alignItems: 'flex-end' },
  column: { alignItems: 'center' },
  ring: { padding: 2, borderRadius: pillRadius, borderWidth: 3 },
  medal: {
    width: MEDAL_SIZE,
    height: MEDAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -MEDAL_SIZE / 2,
    marginBottom: spacing.xs,
    borderRadius: pillRadius,
  },
  viewerChip: { marginTop: 2, paddingVertical: 0 },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: cornerRadius,
    borderTopRightRadius: cornerRadius,
    borderTopWidth: 4,
  },
  emptyStep: { backgroundColor: colors.page, borderTopColor: colors.border },
});
