import { listSeasonPlayers, ZERO_STATS, type RatedPlayer } from '@varsity99/core';
import { useMemo } from 'react';

import { querySeasonStats } from '../../data/stats';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from './currentTeam';

/** The season's players by name, with their stats. All callers share one listener. */
export function useRatedPlayers(): LiveResult<RatedPlayer[]> {
  const { team, season, seasonKey } = useCurrentTeam();
  const result = useLiveQuery(querySeasonStats(seasonKey));
  const players = useMemo(() => listSeasonPlayers(team, season), [team, season]);

  const data = useMemo(() => {
    if (!result.data) return undefined;
    const statsById = new Map(result.data.map((stats) => [stats.membershipId, stats]));
    return players.map((player) => ({
      ...player,
      stats: statsById.get(player.membershipId) ?? ZERO_STATS,
    }));
  }, [players, result.data]);

  return { ...result, data };
}
