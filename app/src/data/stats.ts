import { getSeasonPath, type PlayerSeasonStats, type SeasonKey } from '@varsity99/core';

import { createCollectionQuery, type LiveQuery } from './liveQuery';

export function querySeasonStats(seasonKey: SeasonKey): LiveQuery<PlayerSeasonStats[]> {
  return {
    ...createCollectionQuery(getSeasonPath(seasonKey, 'playerSeasonStats')),
    isCached: true,
  };
}
