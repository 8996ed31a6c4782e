import type { RatedPlayer } from '@varsity99/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import { PlayerDetailsItem } from '../../listitems/PlayerDetailsItem';
import { useRootNavigation } from '../../navigation/routes';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

interface ExpandablePlayerListProps {
  players: readonly RatedPlayer[];
  getSubtitle: (player: RatedPlayer) => string;
  renderAction?: (player: RatedPlayer) => ReactNode;
}

/** Shows the first rows of `players`, and more on request. A row opens the player's profile. */
export function ExpandablePlayerList({
  players,
  getSubtitle,
  renderAction,
}: ExpandablePlayerListProps): ReactElement {
  const navigation = useRootNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View>
      {players.slice(0, rowCount).map((player) => (
        <View key={player.membershipId} style={styles.row}>
          <PlayerDetailsItem
            player={player}
            subtitle={getSubtitle(player)}

            trailing={renderAction ? false : undefined}
            action={renderAction?.(player)}
            onPress={() =>
              navigation.navigate('PlayerProfile', { membershipId: player.membershipId })
            }
          />
        </View>
      ))}
      {players.length > rowCount && (
        <AppButton
          variant="text"
          icon="chevron-down"
          label={getText('insights.showMore')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderTopColor: colors.divider, borderTopWidth: 1 },
});
