import { createStore, type StoreApi } from 'zustand';

import type { Account } from '../../data/auth';
import type { PendingDeletion } from '../../data/pendingDeletion';

/** How the user came to the open team. It decides which screen shows first. */
export type TeamEntry = 'created' | 'joined' | 'returned';

interface AccountSession {
  account: Account | null;
  /** Null when the account has no team, and undefined until that is known. */
  teamId: string | null | undefined;
  teamEntry: TeamEntry;
  /** Whether `teamId` was null when it was last known, also before a restart. */
  hadNoTeam: boolean;
  /** Keys the navigator, so that joining the team that is already open also leaves the form. */
  openTeamCallCount: number;
  /** The teams of the last known active memberships. One that drops out has its cache erased. */
  knownTeamIds: string[];
  /** A closed season that the user is browsing. Null shows the newest season. */
  viewedSeasonId: string | null;
  /** The open team's name, kept because the team cannot be read once access is lost. */
  teamName: string | null;
  /** The open team that was closed without the user asking, until they acknowledge it. */
  lostTeam: { teamName: string | null } | null;
  /** A confirmed deletion that has not completed. Undefined until storage has been read. */
  pendingDeletion: PendingDeletion | null | undefined;
}

export interface SessionState extends AccountSession {
  /** True until the saved session or Auth has determined `account`. */
  isRestoring: boolean;
  /** The code of an invitation link, kept across sign-up until Join Team shows it. */
  pendingJoinCode: string | null;
  openTeam: (teamId: string | null, teamEntry?: TeamEntry) => void;
  viewSeason: (seasonId: string | null) => void;
  setPendingJoinCode: (code: string | null) => void;
  acknowledgeTeamLoss: () => void;
}

export const SIGNED_OUT_SESSION: AccountSession = {
  account: null,
  teamId: undefined,
  teamEntry: 'returned',
  hadNoTeam: false,
  openTeamCallCount: 0,
  knownTeamIds: [],
  viewedSeasonId: null,
  teamName: null,
  lostTeam: null,
  pendingDeletion: undefined,
};

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>((set) => ({
    ...SIGNED_OUT_SESSION,
    isRestoring: true,
    pendingJoinCode: null,
    openTeam: (teamId, teamEntry = 'returned') =>
      set((state) => ({
        teamId,
        teamEntry,
        hadNoTeam: teamId === null,
        openTeamCallCount: state.openTeamCallCount + 1,
        teamName: null,
        viewedSeasonId: null,
      })),
    viewSeason: (viewedSeasonId) => set({ viewedSeasonId }),
    setPendingJoinCode: (pendingJoinCode) => set({ pendingJoinCode }),
    acknowledgeTeamLoss: () => set({ lostTeam: null }),
  }));
}
