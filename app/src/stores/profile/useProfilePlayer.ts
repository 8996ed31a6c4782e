import type { RatedPlayer } from '@varsity99/core';

import type { LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from '../team/currentTeam';
import { useRatedPlayers } from '../team/useRatedPlayers';
import { useScoredPlayers } from '../team/useScoredPlayers';

/** Yields null for a player without a profile. A closed season keeps removed players' profiles. */
export function useProfilePlayer(membershipId: string): LiveResult<RatedPlayer | null> {
  const { season } = useCurrentTeam();
  const roster = useRatedPlayers();
  const scoredPlayers = useScoredPlayers(season.id).data ?? [];
  if (!roster.data) return { ...roster, data: undefined };

  const players = season.status === 'closed' ? [...roster.data, ...scoredPlayers] : roster.data;
  return {
    ...roster,
    data: players.find((player) => player.membershipId === membershipId) ?? null,
  };
}
