import { attachStats, listSeasonPlayers, type RatedPlayer } from '@varsity99/core';
import { useMemo } from 'react';

import { useCurrentTeam } from './currentTeam';
import { querySeasonStats } from '../../data/stats';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';

/** The season's players by name, with their stats. All callers share one listener. */
export function useRatedPlayers(): LiveResult<RatedPlayer[]> {
  const { team, season, seasonKey } = useCurrentTeam();
  const result = useLiveQuery(querySeasonStats(seasonKey));
  const players = useMemo(() => listSeasonPlayers(team, season), [team, season]);

  const data = useMemo(
    () => result.data && attachStats(players, result.data),
    [players, result.data],
  );

  return { ...result, data };
}
