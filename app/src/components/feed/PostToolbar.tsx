import type { FeedPost } from '@varsity99/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatPostSummary } from './postTexts';
import { badgeTints, colors, spacing, tints } from '../../../theme';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { CategoryChip } from '../base/CategoryChip';
import { SquareIconButton } from '../base/SquareIconButton';
import { TintedChip } from '../base/TintedChip';
import { Row } from '../layout/Row';

interface PostToolbarProps {
  post: FeedPost;
  onOpenMenu: (post: FeedPost) => void;
  /** Shown between the chips and the menu button. */
  children: ReactNode;
}

export function PostToolbar({ post, onOpenMenu, children }: PostToolbarProps): ReactElement {
  const { team } = useCurrentTeam();
  return (
    <Row gap={0} style={styles.toolbar}>
      <Row isWrapping gap={spacing.xs} style={styles.chips}>
        {post.postType === 'award' ? (
          <CategoryChip category={post.category} />
        ) : (
          <TintedChip
            icon="medal"
            label={getText('feed.badgeChip')}
            tint={badgeTints[post.badgeCode]}
          />
        )}
        {!post.isPublic && (
          <TintedChip icon="lock" label={getText('feed.private')} tint={tints.neutral} />
        )}
      </Row>
      {children}
      <SquareIconButton
        icon="dots-vertical"
        label={getText('postMenu.open', { summary: formatPostSummary(team, post) })}
        color={colors.mutedText}
        onPress={() => onOpenMenu(post)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginRight: -spacing.md },
  chips: { flex: 1, rowGap: spacing.xs },
});
