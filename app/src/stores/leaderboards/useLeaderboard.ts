import {
  buildGroupLeaderboard,
  buildLeaderboard,
  rankPlayers,
  type GroupLeaderboardRow,
  type LeaderboardRow,
  type LeaderboardType,
  type Member,
} from '@varsity99/core';

import { queryLatestLeaderboard } from '../../data/stats';
import { getText } from '../../translations';
import { formatPlayerDetails } from '../../translations/formats';
import { useGroups } from '../awards/useGroups';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam, useSeasonNow } from '../team/currentTeam';
import { useRatedPlayers } from '../team/useRatedPlayers';

export type LeaderboardId = LeaderboardType | 'yesterday' | 'lastWeek' | 'groups';

/** A ranked player or group. */
export interface LeaderboardEntry {
  entryType: 'player' | 'group';
  /** A membership id or a group id. */
  id: string;
  rank: number;
  value: number;
  name: string;
  details: string;
  includesViewer: boolean;
}

function createPlayerEntries(
  rows: readonly LeaderboardRow[],
  players: readonly Member[],
  viewer: Member,
): LeaderboardEntry[] {
  const playersById = new Map(players.map((player) => [player.membershipId, player]));
  return rows.flatMap(({ membershipId, rank, value }) => {
    const player = playersById.get(membershipId);
    if (!player) return [];
    return {
      entryType: 'player',
      id: membershipId,
      rank,
      value,
      name: player.displayName,
      details: formatPlayerDetails(player),
      includesViewer: membershipId === viewer.membershipId,
    };
  });
}

function createGroupEntry(
  { group, rank, pointsPerPlayer }: GroupLeaderboardRow,
  viewer: Member,
): LeaderboardEntry {
  return {
    entryType: 'group',
    id: group.id,
    rank,
    value: Math.round(pointsPerPlayer * 10) / 10,
    name: group.name,
    details: getText('common.playerCount', { count: group.membershipIds.length }),
    includesViewer: group.membershipIds.includes(viewer.membershipId),
  };
}

/**
 * Lists every ranked entry of one leaderboard. It subscribes to the sources of all leaderboards,
 * which costs three more reads, so that one visit caches them all for offline use.
 */
export function useLeaderboard(leaderboardId: LeaderboardId): LiveResult<LeaderboardEntry[]> {
  const { seasonKey, viewer } = useCurrentTeam();
  const now = useSeasonNow();
  const roster = useRatedPlayers();
  const latestDaily = useLiveQuery(queryLatestLeaderboard(seasonKey, 'daily'));
  const latestWeekly = useLiveQuery(queryLatestLeaderboard(seasonKey, 'weekly'));
  const groups = useGroups();

  const players = roster.data;
  if (!players) return { ...roster, data: undefined };

  if (leaderboardId === 'groups') {
    if (!groups.data) return { ...groups, data: undefined };
    const rows = buildGroupLeaderboard({ groups: groups.data, players, now });
    return { ...groups, data: rows.map((row) => createGroupEntry(row, viewer)) };
  }

  if (leaderboardId === 'yesterday' || leaderboardId === 'lastWeek') {
    const latest = leaderboardId === 'yesterday' ? latestDaily : latestWeekly;
    if (!latest.data) return { ...latest, data: undefined };
    const leaderboard = latest.data.find(({ expiresAt }) => now < expiresAt);
    const rows = rankPlayers(
      players,
      (player) => leaderboard?.scoresByMembershipId[player.membershipId],
    );
    return { ...latest, data: createPlayerEntries(rows, players, viewer) };
  }

  const rows = buildLeaderboard({ leaderboardType: leaderboardId, players, now });
  return { ...roster, data: createPlayerEntries(rows, players, viewer) };
}
