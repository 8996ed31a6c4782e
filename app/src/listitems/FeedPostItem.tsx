import { useRecyclingState } from '@shopify/flash-list';
import type { FeedPost } from '@varsity99/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../components/base/AppText';
import { IconCircle } from '../components/base/IconCircle';
import { MemberAvatar } from '../components/base/MemberAvatar';
import { BadgeBanner } from '../components/feed/BadgeBanner';
import { ClapButton } from '../components/feed/ClapButton';
import { PointsValue } from '../components/feed/PointsValue';
import { formatGiver, listPostPlayers } from '../components/feed/postTexts';
import { PostToolbar } from '../components/feed/PostToolbar';
import { RecipientList } from '../components/feed/RecipientList';
import { Card } from '../components/layout/Card';
import { ListRow } from '../components/layout/ListRow';
import { useRootNavigation } from '../navigation/routes';
import { useNow } from '../stores/deviceStore';
import type { ReactionStore } from '../stores/feed/useReaction';
import { useCurrentTeam } from '../stores/team/currentTeam';
import { getText } from '../translations';
import { formatElapsedTime } from '../translations/formats';

interface FeedPostItemProps {
  post: FeedPost;
  reactionStore: ReactionStore;
  onOpenMenu: (post: FeedPost) => void;
}

export const FeedPostItem = memo(function FeedPostItem({
  post,
  reactionStore,
  onOpenMenu,
}: FeedPostItemProps): ReactElement {
  const navigation = useRootNavigation();
  const { team } = useCurrentTeam();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [post.id]);
  const players = listPostPlayers(team, post);
  const player = players.length === 1 ? players[0] : undefined;

  function openProfile(membershipId: string): void {
    navigation.navigate('PlayerProfile', { membershipId });
  }
  function toggleRecipients(): void {
    setIsExpanded(!isExpanded);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={player?.displayName ?? getText('common.playerCount', { count: players.length })}
        subtitle={post.postType === 'award' ? formatGiver(team, post) : undefined}
        leading={player ? <MemberAvatar member={player} /> : <IconCircle icon="account-group" />}
        trailing={
          <View style={styles.summary}>
            {post.postType === 'award' && <PointsValue award={post} />}
            <AppText variant="helper">{formatElapsedTime(post.createdAt, now)}</AppText>
          </View>
        }
        onPress={player ? () => openProfile(player.membershipId) : toggleRecipients}
      />
      {post.postType === 'badge' && <BadgeBanner badgeCode={post.badgeCode} />}
      {post.postType === 'award' && post.note !== null && <AppText>{post.note}</AppText>}
      {players.length > 1 && (
        <RecipientList
          players={players}
          isExpanded={isExpanded}
          onToggle={toggleRecipients}
          onOpenProfile={openProfile}
        />
      )}
      <PostToolbar post={post} onOpenMenu={onOpenMenu}>
        <ClapButton post={post} reactionStore={reactionStore} />
      </PostToolbar>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  summary: { alignItems: 'flex-end' },
});
