import type { Membership } from '@varsity99/core';
import { useEffect } from 'react';

import { eraseCache } from '../../data/offlineCache';
import { queryTeam } from '../../data/teams';
import { queryUser, queryUserMemberships } from '../../data/users';
import { getStoreKey } from '../live/liveStore';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useStores, type Stores } from '../storesContext';
import type { SessionState } from './sessionStore';
import { useSession } from './useSession';

/** The signed-in user's memberships in all teams, removed ones included. */
export function useOwnMemberships(): LiveResult<Membership[]> {
  const userId = useSession((session) => session.account?.userId);
  return useLiveQuery(userId ? queryUserMemberships(userId) : null);
}

export function listActiveTeamIds(memberships: readonly Membership[]): string[] {
  return memberships.filter(({ status }) => status === 'active').map(({ teamId }) => teamId);
}

function getTeamLossReason(membership: Membership | undefined): SessionState['teamLossReason'] {
  if (!membership) return 'deleted';
  return membership.removalReason === 'removed' ? 'removed' : null;
}

/** Erases each team that the user no longer belongs to, and closes it if it is open. */
function closeLostTeams(
  { session, live }: Stores,
  userId: string,
  memberships: readonly Membership[],
): void {
  const { teamId, knownTeamIds, openTeam } = session.getState();
  const activeTeamIds = listActiveTeamIds(memberships);
  const lostTeamIds = [...knownTeamIds, ...(teamId ? [teamId] : [])].filter(
    (id) => !activeTeamIds.includes(id),
  );

  if (teamId && lostTeamIds.includes(teamId)) {
    const membership = memberships.find((candidate) => candidate.teamId === teamId);
    openTeam(activeTeamIds[0] ?? null);
    session.setState({ teamLossReason: getTeamLossReason(membership) });
  }
  for (const lostTeamId of new Set(lostTeamIds)) {
    const keyPrefix = getStoreKey(userId, queryTeam(lostTeamId));
    live.discard(keyPrefix);
    void eraseCache(keyPrefix);
  }
  session.setState({ knownTeamIds: activeTeamIds });
}

/** Keeps the open team in step with the user's memberships. Yields its id, or null for no team. */
export function useTeamSelection(userId: string): LiveResult<string | null> {
  const stores = useStores();
  const teamId = useSession((session) => session.teamId);
  const openTeam = useSession((session) => session.openTeam);
  const memberships = useOwnMemberships();
  const user = useLiveQuery(teamId === undefined ? queryUser(userId) : null);

  useEffect(() => {
    if (memberships.data) closeLostTeams(stores, userId, memberships.data);
  }, [stores, userId, memberships.data]);

  useEffect(() => {
    if (memberships.data === undefined || user.data === undefined) return;
    const activeTeamIds = listActiveTeamIds(memberships.data);
    openTeam(activeTeamIds.find((id) => id === user.data?.lastTeamId) ?? activeTeamIds[0] ?? null);
  }, [openTeam, memberships.data, user.data]);

  return { ...memberships, data: teamId, errorCode: memberships.errorCode ?? user.errorCode };
}
