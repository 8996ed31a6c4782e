import { isHeadCoachRole, type Membership } from '@varsity99/core';
import { useEffect, useRef } from 'react';

import { useSession, useUserId } from './useSession';
import { eraseCache } from '../../data/offlineCache';
import { queryTeam } from '../../data/teams';
import { queryUser, queryUserMemberships } from '../../data/users';
import { getStoreKey } from '../live/liveStore';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useStores, type Stores } from '../storesContext';

/** The signed-in user's memberships in all teams, removed ones included. */
export function useOwnMemberships(): LiveResult<Membership[]> {
  const userId = useUserId();
  return useLiveQuery(userId ? queryUserMemberships(userId) : null);
}

export function listActiveTeamIds(memberships: readonly Membership[]): string[] {
  return memberships.filter(({ status }) => status === 'active').map(({ teamId }) => teamId);
}

/** Erases each known team that is not in `activeTeamIds`, and closes it if it is open. */
export function closeLostTeams(
  { session, live }: Stores,
  userId: string,
  activeTeamIds: string[],
): void {
  const { teamId, knownTeamIds, openTeam } = session.getState();
  const lostTeamIds = [...knownTeamIds, ...(teamId ? [teamId] : [])].filter(
    (id) => !activeTeamIds.includes(id),
  );

  if (teamId && lostTeamIds.includes(teamId)) openTeam(activeTeamIds[0] ?? null);
  for (const lostTeamId of new Set(lostTeamIds)) {
    const keyPrefix = getStoreKey(userId, queryTeam(lostTeamId));
    live.discard(keyPrefix);
    void eraseCache(keyPrefix);
  }
  session.setState({ knownTeamIds: activeTeamIds });
}

/** Sets `lostTeam` if the open team's membership has ended and the user did not ask for that. */
function detectTeamLoss({ session }: Stores, memberships: readonly Membership[]): void {
  const { teamId, teamName } = session.getState();
  if (!teamId) return;
  const membership = memberships.find((candidate) => candidate.teamId === teamId);
  if (!membership || membership.removalReason === 'removed')
    session.setState({ lostTeam: { teamName } });
}

/** For a user without a team, opens one that they have just created, joined or been restored to. */
function openGainedTeam(
  { session }: Stores,
  memberships: readonly Membership[],
  previousMemberships: readonly Membership[],
): void {
  const membership = memberships.find(({ status }) => status === 'active');
  const { teamId, openTeam } = session.getState();
  if (teamId !== null || !membership) return;

  const wasMember = previousMemberships.some(({ id }) => id === membership.id);
  const firstEntry = isHeadCoachRole(membership.role) ? 'created' : 'joined';
  openTeam(membership.teamId, wasMember ? 'returned' : firstEntry);
  session.setState({ lostTeam: null });
}

/** Keeps the open team in sync with the user's memberships. Yields its id, or null for no team. */
export function useTeamSelection(userId: string): LiveResult<string | null> {
  const stores = useStores();
  const teamId = useSession((session) => session.teamId);
  const memberships = useOwnMemberships();
  const user = useLiveQuery(teamId === undefined ? queryUser(userId) : null);
  const previousMembershipsRef = useRef<Membership[]>([]);

  useEffect(() => {
    if (!memberships.data) return;
    detectTeamLoss(stores, memberships.data);
    closeLostTeams(stores, userId, listActiveTeamIds(memberships.data));
    openGainedTeam(stores, memberships.data, previousMembershipsRef.current);
    previousMembershipsRef.current = memberships.data;
  }, [stores, userId, memberships.data]);

  useEffect(() => {
    if (memberships.data === undefined || user.data === undefined) return;
    const activeTeamIds = listActiveTeamIds(memberships.data);
    const lastTeamId = activeTeamIds.find((id) => id === user.data?.lastTeamId);
    const { hadNoTeam, openTeam } = stores.session.getState();
    openTeam(lastTeamId ?? activeTeamIds[0] ?? null, hadNoTeam ? 'joined' : 'returned');
  }, [stores, memberships.data, user.data]);

  return { ...memberships, data: teamId, errorCode: memberships.errorCode ?? user.errorCode };
}
