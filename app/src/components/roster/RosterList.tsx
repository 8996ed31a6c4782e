import { getCurrentStreak, hasCompetitionFeatures } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { RosterItem } from '../../listitems/RosterItem';
import { useRootNavigation } from '../../navigation/routes';
import { summarizeQuickAwards } from '../../stores/awards/quickAward';
import type { QuickAwarding } from '../../stores/awards/useQuickAwards';
import { useIsOffline } from '../../stores/deviceStore';
import type { RosterFilter } from '../../stores/roster/useRosterFilter';
import type { RosterMode } from '../../stores/roster/useRosterMode';
import { useRosterPermissions } from '../../stores/roster/useRosterPermissions';
import { useCurrentTeam, useSeasonNow } from '../../stores/team/currentTeam';
import { useStableCallback } from '../../stores/useStableCallback';
import { getText } from '../../translations';
import { AppText } from '../base/AppText';
import { PendingClaimsBanner } from '../claims/PendingClaimsBanner';
import { EmptyCard } from '../feedback/EmptyCard';
import { NoMatchesCard } from '../feedback/NoMatchesCard';
import { CardList } from '../layout/CardList';

/** Scroll anchoring would follow a row to its new index after a search or a change of OVR. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface RosterListProps {
  filter: RosterFilter;
  mode: RosterMode;
  awarding: QuickAwarding;
}

export function RosterList({ filter, mode, awarding }: RosterListProps): ReactElement {
  const navigation = useRootNavigation();
  const { team } = useCurrentTeam();
  const { canAward } = useRosterPermissions();
  const isOffline = useIsOffline();
  const now = useSeasonNow();
  const { visiblePlayers } = filter;
  const { armedPreset, selectedIds } = mode;

  const handleRowPress = useStableCallback((membershipId: string) => {
    const player = visiblePlayers.find((candidate) => candidate.membershipId === membershipId);
    if (selectedIds) mode.toggleSelection(membershipId);
    else if (armedPreset && player) awarding.awardPlayer(player, armedPreset);
    else navigation.navigate('PlayerProfile', { membershipId });
  });
  const openAwardForm = useStableCallback((membershipId: string) =>
    navigation.navigate('AwardPoints', { membershipIds: [membershipId] }),
  );

  return (
    <CardList
      // Another group or sort order starts at the top.
      key={`${filter.group?.id}:${filter.sortKey}`}
      data={visiblePlayers}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyExtractor={(player) => player.membershipId}
      ListHeaderComponent={
        <View style={styles.header}>
          <PendingClaimsBanner />
          <AppText variant="sectionLabel" aria-live="polite">
            {getText('common.playerCount', { count: visiblePlayers.length })}
          </AppText>
        </View>
      }
      ListEmptyComponent={
        filter.searchText === '' ? (
          <EmptyCard icon="account-group-outline" title={getText('roster.emptyGroup')} />
        ) : (
          <NoMatchesCard />
        )
      }
      renderItem={({ item: player }) => (
        <RosterItem
          membershipId={player.membershipId}
          displayName={player.displayName}
          jerseyNumber={player.jerseyNumber}
          gradYear={player.gradYear}
          ovr={player.stats.ovr}
          streak={hasCompetitionFeatures(team.tier) ? getCurrentStreak(player.stats, now) : null}
          armedPreset={armedPreset}
          isSelected={selectedIds?.includes(player.membershipId)}
          isDisabled={isOffline && armedPreset !== undefined}
          {...summarizeQuickAwards(awarding.quickAwards, player.membershipId, armedPreset)}
          quickAwardActions={awarding.actions}
          onPress={handleRowPress}
          onOpenForm={canAward && !armedPreset && !selectedIds ? openAwardForm : null}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.xs } });
