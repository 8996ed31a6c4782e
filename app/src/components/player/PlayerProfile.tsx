import { hasCompetitionFeatures, type RatedPlayer } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NextStepCard } from './NextStepCard';
import { OvrCard } from './OvrCard';
import { OvrTrendCard } from './OvrTrendCard';
import { ProfileActions } from './ProfileActions';
import { ShareableOvrCard } from './ShareableOvrCard';
import { StreakCard } from './StreakCard';
import { spacing } from '../../../theme';
import { AwardHistoryItem } from '../../listitems/AwardHistoryItem';
import { useAwardHistory } from '../../stores/profile/useAwardHistory';
import { useProfilePlayer } from '../../stores/profile/useProfilePlayer';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { BadgesCard } from '../badges/BadgesCard';
import { AppText } from '../base/AppText';
import { PostList } from '../feed/PostList';
import { EmptyCard } from '../feedback/EmptyCard';
import { QueryFallback } from '../feedback/QueryFallback';
import { ScrollScreen } from '../layout/ScrollScreen';

/** The cards above the history load separately. Anchoring a history row would scroll them away. */
const NO_SCROLL_ANCHORING = { disabled: true };

function ProfileList({ player }: { player: RatedPlayer }): ReactElement {
  const { team, viewer } = useCurrentTeam();
  const history = useAwardHistory(player.membershipId);
  const isOwnProfile = viewer.membershipId === player.membershipId;
  return (
    <PostList
      testID="profile"
      posts={history}
      emptyCard={<EmptyCard icon="history" title={getText('profile.historyEmpty')} />}
      renderPost={(post, openMenu) => <AwardHistoryItem post={post} onOpenMenu={openMenu} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={
        <View style={styles.header}>
          {isOwnProfile ? <ShareableOvrCard player={player} /> : <OvrCard player={player} />}
          {isOwnProfile && <NextStepCard player={player} />}
          <ProfileActions membershipId={player.membershipId} />
          {hasCompetitionFeatures(team.tier) && <StreakCard stats={player.stats} />}
          <OvrTrendCard membershipId={player.membershipId} />
          <BadgesCard player={player} />
          <AppText variant="sectionLabel" role="heading">
            {getText(history.isPublicOnly ? 'profile.publicHistory' : 'profile.history')}
          </AppText>
        </View>
      }
    />
  );
}

export function PlayerProfile({ membershipId }: { membershipId: string }): ReactElement {
  const result = useProfilePlayer(membershipId);
  if (result.data) return <ProfileList key={membershipId} player={result.data} />;
  return (
    <ScrollScreen>
      {result.data === null ? (
        <EmptyCard icon="account-off-outline" title={getText('profile.notOnRoster')} />
      ) : (
        <QueryFallback result={result} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.sm } });
