import { CATEGORIES, type Season } from '@varsity99/core';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { categoryTints, spacing } from '../../../theme';
import type { LeaderboardId } from '../../stores/leaderboards/useLeaderboard';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { ChoiceChip } from '../forms/ChoiceChip';
import { SegmentedControl } from '../forms/SegmentedControl';
import { ChipScroller } from '../layout/ChipScroller';

const SEGMENTS = ['daily', 'weekly', 'category', 'season'] as const;
type Segment = (typeof SEGMENTS)[number];

/** The first leaderboard of a segment is its default. */
const LEADERBOARD_IDS_BY_SEGMENT: Record<Segment, readonly [LeaderboardId, ...LeaderboardId[]]> = {
  daily: ['daily', 'yesterday'],
  weekly: ['weekly', 'lastWeek', 'groups', 'mostImproved'],
  category: CATEGORIES,
  season: ['season'],
};

function getChipAppearance(
  leaderboardId: LeaderboardId,
  season: Season,
): Pick<ComponentProps<typeof ChoiceChip>, 'label' | 'tint'> {
  switch (leaderboardId) {
    case 'daily':
    case 'yesterday':
    case 'weekly':
    case 'lastWeek':
      return { label: getText(`leaderboards.periods.${season.status}.${leaderboardId}`) };
    case 'mostImproved':
    case 'groups':
    case 'season':
      return { label: getText(`leaderboards.names.${leaderboardId}`) };
    default:
      return { label: getText(`categories.${leaderboardId}`), tint: categoryTints[leaderboardId] };
  }
}

interface LeaderboardPickerProps {
  value: LeaderboardId;
  onChange: (leaderboardId: LeaderboardId) => void;
}

export function LeaderboardPicker({ value, onChange }: LeaderboardPickerProps): ReactElement {
  const { season } = useCurrentTeam();
  const selectedSegment =
    SEGMENTS.find((segment) => LEADERBOARD_IDS_BY_SEGMENT[segment].includes(value)) ?? 'daily';
  const leaderboardIds = LEADERBOARD_IDS_BY_SEGMENT[selectedSegment];
  return (
    <View style={styles.toolbar}>
      <SegmentedControl
        options={SEGMENTS}
        value={selectedSegment}
        getLabel={(segment) => getText(`leaderboards.segments.${segment}`)}
        onChange={(segment) => onChange(LEADERBOARD_IDS_BY_SEGMENT[segment][0])}
      />
      {leaderboardIds.length > 1 && (
        <View style={styles.chips}>
          <ChipScroller key={selectedSegment}>
            {leaderboardIds.map((leaderboardId) => (
              <ChoiceChip
                key={leaderboardId}
                {...getChipAppearance(leaderboardId, season)}
                isSelected={leaderboardId === value}
                onPress={() => onChange(leaderboardId)}
              />
            ))}
          </ChipScroller>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.xs, padding: spacing.md, paddingBottom: 0 },
  chips: { marginRight: -spacing.md },
});
