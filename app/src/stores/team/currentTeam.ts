import type { Member, Season, SeasonKey, TeamRecord } from '@varsity99/core';
import { createContext, use } from 'react';

import { useNow } from '../deviceStore';

export interface CurrentTeam {
  team: TeamRecord;
  logoUrl: string | null;
  /** The signed-in user's member. */
  viewer: Member;
  /** Newest first. */
  seasons: Season[];
  /** The season on screen. A closed one is read-only. */
  season: Season;
  seasonKey: SeasonKey;
}

export const CurrentTeamContext = createContext<CurrentTeam | null>(null);

/** For screens that also show before the user has a team. */
export function useOptionalTeam(): CurrentTeam | null {
  return use(CurrentTeamContext);
}

export function useCurrentTeam(): CurrentTeam {
  const currentTeam = useOptionalTeam();
  if (!currentTeam) throw new Error('useCurrentTeam requires an open team');
  return currentTeam;
}

/** The instant at which to read stats: the present, or the end of a closed season. */
export function useSeasonNow(): number {
  const now = useNow();
  return useCurrentTeam().season.endedAt ?? now;
}
