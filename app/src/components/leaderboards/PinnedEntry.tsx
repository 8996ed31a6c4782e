import { LEADERBOARD_ROW_COUNT } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LeaderboardMetric } from './leaderboardTexts';
import { colors, spacing } from '../../../theme';
import { LeaderboardItem } from '../../listitems/LeaderboardItem';
import type { LeaderboardEntry } from '../../stores/leaderboards/useLeaderboard';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { MemberAvatar } from '../base/MemberAvatar';
import { ListRow } from '../layout/ListRow';

interface PinnedEntryProps {
  /** Undefined when the viewer is not ranked. */
  entry: LeaderboardEntry | undefined;
  metric: LeaderboardMetric;
}

/** The viewer's own row, while they are outside the Top 10. */
export function PinnedEntry({ entry, metric }: PinnedEntryProps): ReactElement | null {
  const { viewer } = useCurrentTeam();
  if (entry && entry.rank <= LEADERBOARD_ROW_COUNT) return null;
  return (
    <View testID="pinned-row" style={styles.footer}>
      {entry ? (
        <LeaderboardItem entry={entry} metric={metric} />
      ) : (
        <ListRow
          title={getText('leaderboards.notRanked')}
          subtitle={getText('leaderboards.notRankedReason')}
          leading={<MemberAvatar member={viewer} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
