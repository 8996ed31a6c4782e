import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tints } from '../../theme';
import { AppText } from '../components/base/AppText';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { ListRow } from '../components/layout/ListRow';
import { RowCard } from '../components/layout/RowCard';
import { EntryFrame } from '../components/leaderboards/EntryFrame';
import { formatEntry, type LeaderboardMetric } from '../components/leaderboards/leaderboardTexts';
import type { LeaderboardEntry } from '../stores/leaderboards/useLeaderboard';

interface LeaderboardItemProps {
  entry: LeaderboardEntry;
  metric: LeaderboardMetric;
}

export function LeaderboardItem({ entry, metric }: LeaderboardItemProps): ReactElement {
  const { valueText, unitText, viewerText, accessibilityLabel } = formatEntry(entry, metric);
  return (
    <EntryFrame entry={entry} label={accessibilityLabel}>
      <RowCard style={entry.includesViewer && styles.viewerCard}>
        <ListRow
          title={entry.name}
          subtitle={[viewerText, entry.details].filter(Boolean).join(' · ')}
          leading={
            <>
              <AppText
                variant="rowTitle"
                color={colors.secondaryText}
                isCentered
                style={styles.rank}
              >
                {entry.rank}
              </AppText>
              <MemberAvatar member={{ membershipId: entry.id, displayName: entry.name }} />
            </>
          }
          trailing={
            <View style={styles.value}>
              <AppText variant="heading">{valueText}</AppText>
              <AppText variant="sectionLabel">{unitText}</AppText>
            </View>
          }
        />
      </RowCard>
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  viewerCard: { borderColor: tints.info.text, borderWidth: 2 },
  rank: { minWidth: spacing.xl },
  value: { alignItems: 'flex-end' },
});
