import type { AwardPost, FeedPost } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../components/base/AppText';
import { PointsValue } from '../components/feed/PointsValue';
import { formatPostByline } from '../components/feed/postTexts';
import { PostToolbar } from '../components/feed/PostToolbar';
import { Card } from '../components/layout/Card';
import { useNow } from '../stores/deviceStore';
import { useCurrentTeam } from '../stores/team/currentTeam';

interface AwardHistoryItemProps {
  post: AwardPost;
  onOpenMenu: (post: FeedPost) => void;
}

export function AwardHistoryItem({ post, onOpenMenu }: AwardHistoryItemProps): ReactElement {
  const { team } = useCurrentTeam();
  const now = useNow();
  return (
    <Card style={styles.card}>
      <PostToolbar post={post} onOpenMenu={onOpenMenu}>
        <PointsValue award={post} />
      </PostToolbar>
      {post.note !== null && <AppText>{post.note}</AppText>}
      <AppText variant="helper">{formatPostByline(team, post, now)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
