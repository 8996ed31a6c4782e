import { compareByName, findMember, type RatedPlayer } from '@varsity99/core';

import { useCurrentTeam } from './currentTeam';
import { querySeasonStats } from '../../data/stats';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';

/** The players whom a recompute of `seasonId` covers: all who have stats, removed ones included. */
export function useScoredPlayers(seasonId: string): LiveResult<RatedPlayer[]> {
  const { team } = useCurrentTeam();
  const result = useLiveQuery(querySeasonStats({ teamId: team.id, seasonId }));
  const players = result.data?.flatMap((stats) => {
    const member = findMember(team, stats.membershipId);
    return member ? [{ ...member, stats }] : [];
  });
  return { ...result, data: players?.sort(compareByName) };
}
