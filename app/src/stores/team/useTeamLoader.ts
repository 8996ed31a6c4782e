import { findMemberByUserId } from '@varsity99/core';
import { useEffect, useMemo } from 'react';

import type { CurrentTeam } from './currentTeam';
import { querySeasons, queryTeam, queryTeamSettings } from '../../data/teams';
import { saveLastTeam } from '../../data/users';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useSession, useUserId } from '../session/useSession';
import { useOwnMemberships } from '../session/useTeamSelection';
import { useServices, useStores } from '../storesContext';

function useLastTeamSaver(userId: string, teamId: string): void {
  const { db } = useServices().firebase;
  // The live membership is used, not the cached team, which can outlast a deleted account.
  const displayName = useOwnMemberships().data?.find(
    (membership) => membership.teamId === teamId && membership.status === 'active',
  )?.displayName;

  useEffect(() => {
    if (displayName === undefined) return;
    // After a failure, the next start saves it.
    saveLastTeam(db, { id: userId, displayName, lastTeamId: teamId }).catch(() => undefined);
  }, [db, userId, teamId, displayName]);
}

/** Loads what every screen of a team needs. `teamId` can be any team of the signed-in user. */
export function useTeamData(teamId: string): LiveResult<CurrentTeam> {
  const userId = useUserId();
  const viewedSeasonId = useSession((session) => session.viewedSeasonId);
  const teamResult = useLiveQuery(queryTeam(teamId));
  const seasonsResult = useLiveQuery(querySeasons(teamId));
  const logoUrl = useLiveQuery(queryTeamSettings(teamId, 'logo')).data?.logoUrl ?? null;

  const data = useMemo(() => {
    const team = teamResult.data;
    const viewer = team && userId ? findMemberByUserId(team, userId) : null;
    const seasons = [...(seasonsResult.data ?? [])].sort(
      (left, right) => right.createdAt - left.createdAt,
    );
    const season = seasons.find(({ id }) => id === viewedSeasonId) ?? seasons[0];
    if (!team || !viewer || !season) return undefined;
    return { team, logoUrl, viewer, seasons, season, seasonKey: { teamId, seasonId: season.id } };
  }, [userId, teamId, teamResult.data, seasonsResult.data, logoUrl, viewedSeasonId]);

  return { ...teamResult, data, errorCode: teamResult.errorCode ?? seasonsResult.errorCode };
}

/** Loads the open team, and records it for the next sign-in and for the loss dialog. */
export function useTeamLoader(userId: string, teamId: string): LiveResult<CurrentTeam> {
  const { session } = useStores();
  const result = useTeamData(teamId);
  const teamName = result.data?.team.name;
  useLastTeamSaver(userId, teamId);
  useEffect(() => {
    if (teamName !== undefined) session.setState({ teamName });
  }, [session, teamName]);
  return result;
}
