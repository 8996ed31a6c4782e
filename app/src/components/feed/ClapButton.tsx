import type { FeedPost } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, pillRadius, spacing } from '../../../theme';
import { useReaction, type ReactionStore } from '../../stores/feed/useReaction';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';
import { Row } from '../layout/Row';

interface ClapButtonProps {
  post: FeedPost;
  reactionStore: ReactionStore;
}

export function ClapButton({ post, reactionStore }: ClapButtonProps): ReactElement {
  const { hasReacted, reactionCount, isDisabled, toggleReaction } = useReaction(
    reactionStore,
    post,
  );
  return (
    <Touchable
      aria-label={getText(hasReacted ? 'feed.removeClap' : 'feed.addClap', {
        count: reactionCount,
      })}
      disabled={isDisabled}
      onPress={() => toggleReaction()}
      style={styles.target}
    >
      <Row gap={spacing.xs} style={[styles.pill, hasReacted && styles.selectedPill]}>
        <AppIcon
          name="hand-clap"
          size={18}
          color={hasReacted ? colors.gold : colors.secondaryText}
        />
        <AppText variant="bodyBold" color={hasReacted ? colors.onPrimary : colors.text}>
          {reactionCount}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: pillRadius,
    borderWidth: 1,
  },
  selectedPill: { backgroundColor: colors.primary, borderColor: colors.primary },
});
