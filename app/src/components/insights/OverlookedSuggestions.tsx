import { sortByMostOverlooked } from '@varsity99/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLastIndividualAward } from './formatLastIndividualAward';
import { colors, cornerRadius, spacing, tints } from '../../../theme';
import { useSeasonNow } from '../../stores/team/currentTeam';
import { useRatedPlayers } from '../../stores/team/useRatedPlayers';
import { getText } from '../../translations';
import { AppIcon } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { Touchable } from '../base/Touchable';
import { ChipScroller } from '../layout/ChipScroller';

const SUGGESTION_COUNT = 3;

interface OverlookedSuggestionsProps {
  selectedIds: readonly string[];
  onAdd: (membershipId: string) => void;
}

/** A selected suggestion keeps its position, so that a double tap cannot add another player. */
export function OverlookedSuggestions({
  selectedIds,
  onAdd,
}: OverlookedSuggestionsProps): ReactElement | null {
  const now = useSeasonNow();
  const players = sortByMostOverlooked(useRatedPlayers().data ?? []).slice(0, SUGGESTION_COUNT);
  if (players.every((player) => selectedIds.includes(player.membershipId))) return null;

  return (
    <View style={styles.section}>
      <AppText variant="helper">{getText('insights.overlooked.suggestions')}</AppText>
      <ChipScroller>
        {players.map(({ membershipId, displayName: name, stats }) => {
          const isSelected = selectedIds.includes(membershipId);
          const elapsed = formatLastIndividualAward(stats, now);
          return (
            <Touchable
              key={membershipId}
              aria-label={getText('insights.overlooked.addPlayer', { name, elapsed })}
              disabled={isSelected}
              onPress={() => onAdd(membershipId)}
              style={styles.suggestion}
            >
              <AppIcon name={isSelected ? 'check' : 'plus'} size={18} color={tints.info.text} />
              <View>
                <AppText variant="chip" color={tints.info.text}>
                  {name}
                </AppText>
                <AppText variant="helper" color={colors.secondaryText}>
                  {elapsed}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: tints.info.fill,
    borderColor: tints.info.border,
    borderRadius: cornerRadius,
    borderWidth: 1,
  },
});
