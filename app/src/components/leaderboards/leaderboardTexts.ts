import { mapCategories } from '@varsity99/core';

import type { LeaderboardEntry, LeaderboardId } from '../../stores/leaderboards/useLeaderboard';
import { getText } from '../../translations';

export type LeaderboardMetric = 'points' | 'ovrGain' | 'pointsPerPlayer' | 'rating' | 'ovr';

export const METRIC_BY_LEADERBOARD_ID: Record<LeaderboardId, LeaderboardMetric> = {
  daily: 'points',
  yesterday: 'points',
  weekly: 'points',
  lastWeek: 'points',
  mostImproved: 'ovrGain',
  groups: 'pointsPerPlayer',
  season: 'ovr',
  ...mapCategories(() => 'rating'),
};

interface EntryTexts {
  valueText: string;
  unitText: string;
  /** Null unless the entry is the viewer or one of their groups. */
  viewerText: string | null;
  accessibilityLabel: string;
}

export function formatEntry(entry: LeaderboardEntry, metric: LeaderboardMetric): EntryTexts {
  const { entryType, rank, name, value, includesViewer } = entry;
  const viewerText = includesViewer
    ? getText(entryType === 'group' ? 'leaderboards.yourGroup' : 'leaderboards.you')
    : null;
  const rowLabel = getText('leaderboards.rowLabel', {
    rank,
    name,
    value: getText(`leaderboards.values.${metric}`, { count: value }),
  });
  return {
    valueText: metric === 'ovrGain' ? `+${value}` : String(value),
    unitText: getText(`leaderboards.units.${metric}`, { count: value }),
    viewerText,
    accessibilityLabel: [rowLabel, viewerText].filter(Boolean).join(', '),
  };
}
