import { filterPlayersByIds, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { PendingClaimsBanner } from '../../components/claims/PendingClaimsBanner';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { BulkAwardBar } from '../../components/roster/BulkAwardBar';
import { EmptyRoster } from '../../components/roster/EmptyRoster';
import { FailedAwardsBar } from '../../components/roster/FailedAwardsBar';
import { QuickAwardBar } from '../../components/roster/QuickAwardBar';
import { RosterFilterBar } from '../../components/roster/RosterFilterBar';
import { RosterList } from '../../components/roster/RosterList';
import { RosterSearchBar } from '../../components/roster/RosterSearchBar';
import { useRootNavigation } from '../../navigation/routes';
import { useQuickAwards, type QuickAwarding } from '../../stores/awards/useQuickAwards';
import { useRosterFilter } from '../../stores/roster/useRosterFilter';
import { useRosterMode } from '../../stores/roster/useRosterMode';
import { useRosterPermissions } from '../../stores/roster/useRosterPermissions';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { useShowToast } from '../../stores/toastStore';
import { getText } from '../../translations';

interface RosterContentProps {
  players: RatedPlayer[];
  awarding: QuickAwarding;
}

function RosterContent({ players, awarding }: RosterContentProps): ReactElement {
  const { canAward } = useRosterPermissions();
  const mode = useRosterMode(awarding.quickAwards.at(-1)?.tappedAt);
  const filter = useRosterFilter(players, mode.preset !== undefined || mode.selectedIds !== null);
  return (
    <>
      <View style={styles.toolbar}>
        <RosterSearchBar filter={filter} mode={mode} />
        <RosterFilterBar filter={filter} />
      </View>
      {canAward && <QuickAwardBar mode={mode} />}
      {mode.selectedIds && (
        <BulkAwardBar
          recipients={filterPlayersByIds(players, mode.selectedIds)}
          visiblePlayers={filter.visiblePlayers}
          mode={mode}
        />
      )}
      <RosterList filter={filter} mode={mode} awarding={awarding} />
    </>
  );
}

export function RosterScreen(): ReactElement {
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const players = useRatedPlayers();
  const awarding = useQuickAwards(() => {
    if (!navigation.isFocused()) showToast({ message: getText('quickAward.failedToast') });
  });
  const { failedAwards } = awarding;

  return (
    <>
      {players.data?.length ? (
        <RosterContent players={players.data} awarding={awarding} />
      ) : (
        <ScrollScreen>
          {players.data && <PendingClaimsBanner />}
          {players.data ? <EmptyRoster /> : <QueryFallback result={players} />}
        </ScrollScreen>
      )}
      {failedAwards.length > 0 && (
        <FailedAwardsBar failedAwards={failedAwards} actions={awarding.actions} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
