import type { NamedMember } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, pillRadius, spacing, tints } from '../../../theme';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { MemberAvatar } from '../base/MemberAvatar';
import { Touchable } from '../base/Touchable';
import { Fill, Row } from '../layout/Row';

const PREVIEW_AVATAR_COUNT = 5;
const AVATAR_SIZE = 28;

interface RecipientListProps {
  players: readonly NamedMember[];
  isExpanded: boolean;
  onToggle: () => void;
  onOpenProfile: (membershipId: string) => void;
}

/** The players of a team post: a few avatars that expand to every name. */
export function RecipientList({
  players,
  isExpanded,
  onToggle,
  onOpenProfile,
}: RecipientListProps): ReactElement {
  const toggleLabel = getText(isExpanded ? 'feed.hidePlayers' : 'feed.showPlayers');
  return (
    <View>
      <Touchable
        aria-label={toggleLabel}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        style={styles.control}
      >
        <Row gap={0}>
          {players.slice(0, PREVIEW_AVATAR_COUNT).map((player) => (
            <View key={player.membershipId} style={styles.previewAvatar}>
              <MemberAvatar member={player} size={AVATAR_SIZE} />
            </View>
          ))}
        </Row>
        <AppText variant="bodyBold" color={tints.info.text} style={styles.toggleLabel}>
          {toggleLabel}
        </AppText>
        <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={tints.info.text} />
      </Touchable>
      {isExpanded && (
        <Row isWrapping gap={0}>
          {players.map((player) => (
            <Touchable
              key={player.membershipId}
              aria-label={player.displayName}
              onPress={() => onOpenProfile(player.membershipId)}
              style={[styles.control, styles.player]}
            >
              <MemberAvatar member={player} size={AVATAR_SIZE} />
              <Fill>
                <AppText numberOfLines={2}>{player.displayName}</AppText>
              </Fill>
            </Touchable>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  previewAvatar: {
    marginRight: -6,
    borderColor: colors.surface,
    borderRadius: pillRadius,
    borderWidth: 2,
  },
  toggleLabel: { flex: 1, textAlign: 'right' },
  player: { width: '50%', paddingRight: spacing.sm },
});
