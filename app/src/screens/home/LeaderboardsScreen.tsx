import { isStaffRole, LEADERBOARD_ROW_COUNT } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { LeaderboardPicker } from '../../components/leaderboards/LeaderboardPicker';
import { METRIC_BY_LEADERBOARD_ID } from '../../components/leaderboards/leaderboardTexts';
import { PinnedEntry } from '../../components/leaderboards/PinnedEntry';
import { Podium, PODIUM_ENTRY_COUNT } from '../../components/leaderboards/Podium';
import { LeaderboardItem } from '../../listitems/LeaderboardItem';
import { useLeaderboard, type LeaderboardId } from '../../stores/leaderboards/useLeaderboard';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function LeaderboardsScreen(): ReactElement {
  const { viewer } = useCurrentTeam();
  const [leaderboardId, setLeaderboardId] = useState<LeaderboardId>('daily');
  const leaderboard = useLeaderboard(leaderboardId);
  const entries = leaderboard.data ?? [];
  const metric = METRIC_BY_LEADERBOARD_ID[leaderboardId];
  // A player can be in several groups, so that leaderboard lists every group and pins none.
  const isPlayerLeaderboard = leaderboardId !== 'groups';
  const rowLimit = isPlayerLeaderboard ? LEADERBOARD_ROW_COUNT : entries.length;

  return (
    <>
      <LeaderboardPicker value={leaderboardId} onChange={setLeaderboardId} />
      <ScrollView key={leaderboardId} contentContainerStyle={styles.content}>
        {!leaderboard.data && <QueryFallback result={leaderboard} />}
        {leaderboard.data?.length === 0 && (
          <EmptyCard icon="trophy-outline" title={getText('leaderboards.empty')} />
        )}
        {entries.length > 0 && <Podium entries={entries} metric={metric} />}
        {entries.slice(PODIUM_ENTRY_COUNT, rowLimit).map((entry) => (
          <LeaderboardItem key={entry.id} entry={entry} metric={metric} />
        ))}
      </ScrollView>
      {isPlayerLeaderboard && entries.length > 0 && !isStaffRole(viewer.role) && (
        <PinnedEntry entry={entries.find((entry) => entry.includesViewer)} metric={metric} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
});
