import {
  getCurrentStreak,
  hasCompetitionFeatures,
  isCoachRole,
  isStaffRole,
  searchPlayers,
} from '@varsity99/core';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../theme';
import { AppButton } from '../../components/base/AppButton';
import { SquareIconButton } from '../../components/base/SquareIconButton';
import { PendingClaimsBanner } from '../../components/claims/PendingClaimsBanner';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { SearchField } from '../../components/forms/SearchField';
import { CardList } from '../../components/layout/CardList';
import { Fill, Row } from '../../components/layout/Row';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { NoMatchesCard } from '../../components/player/NoMatchesCard';
import { JoinCodePanel } from '../../components/team/JoinCodePanel';
import { RosterItem } from '../../listitems/RosterItem';
import { useRootNavigation } from '../../navigation/routes';
import { useCurrentTeam, useSeasonNow } from '../../stores/team/currentTeam';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { getText } from '../../translations';

export function RosterScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { team, season, viewer } = useCurrentTeam();
  const players = useRatedPlayers();
  const now = useSeasonNow();
  const [searchText, setSearchText] = useState('');
  const canAward = isStaffRole(viewer.role) && season.status === 'active';
  const canAddPlayers = isCoachRole(viewer.role) && season.status === 'active';

  const openProfile = useCallback(
    (membershipId: string) => navigation.navigate('PlayerProfile', { membershipId }),
    [navigation],
  );
  const openAwardForm = useCallback(
    (membershipId: string) => navigation.navigate('AwardPoints', { membershipIds: [membershipId] }),
    [navigation],
  );

  if (!players.data) {
    return (
      <ScrollScreen>
        <QueryFallback result={players} />
      </ScrollScreen>
    );
  }
  if (players.data.length === 0) {
    return (
      <ScrollScreen>
        <PendingClaimsBanner />
        <EmptyCard
          icon="account-group-outline"
          title={getText('roster.emptyTitle')}
          message={canAward ? getText('roster.emptyBody') : undefined}
        >
          {canAward && <JoinCodePanel codeType="player" />}
          {canAddPlayers && (
            <AppButton
              variant="secondary"
              icon="account-plus-outline"
              label={getText('roster.addPlayers')}
              onPress={() => navigation.navigate('ImportPlayers')}
            />
          )}
        </EmptyCard>
      </ScrollScreen>
    );
  }
  return (
    <>
      <Row style={styles.toolbar}>
        <Fill>
          <SearchField
            label={getText('common.searchPlayers')}
            value={searchText}
            onChange={setSearchText}
          />
        </Fill>
        {canAddPlayers && (
          <SquareIconButton
            icon="account-plus-outline"
            label={getText('roster.addPlayers')}
            backgroundColor={colors.divider}
            onPress={() => navigation.navigate('ImportPlayers')}
          />
        )}
      </Row>
      <CardList
        data={searchPlayers(players.data, searchText)}
        keyExtractor={(player) => player.membershipId}
        ListHeaderComponent={PendingClaimsBanner}
        ListEmptyComponent={NoMatchesCard}
        renderItem={({ item: player }) => (
          <RosterItem
            membershipId={player.membershipId}
            displayName={player.displayName}
            jerseyNumber={player.jerseyNumber}
            gradYear={player.gradYear}
            ovr={player.stats.ovr}
            streak={hasCompetitionFeatures(team.tier) ? getCurrentStreak(player.stats, now) : null}
            onOpen={openProfile}
            onAward={canAward ? openAwardForm : null}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { padding: spacing.md, paddingBottom: 0 } });
