import { rankPlayers } from './leaderboards';
import { getWeekPoints } from './periods';
import type { PlayerGroup } from '../records/settings';
import type { LeaderboardScore, PlayerStats } from '../records/stats';
import { filterPlayersByIds, listMembershipIds, type RatedPlayer } from '../teams/members';

export interface GroupLeaderboardRow {
  /** Its `membershipIds` include only players on the roster. */
  group: PlayerGroup;
  rank: number;
  pointsPerPlayer: number;
}

interface GroupLeaderboardInput {
  groups: readonly PlayerGroup[];
  players: readonly RatedPlayer[];
  now: number;
}

function computeGroupScore(
  memberStats: readonly PlayerStats[],
  now: number,
): LeaderboardScore | undefined {
  const points = memberStats.reduce((sum, stats) => sum + getWeekPoints(stats, now), 0);
  if (points === 0) return undefined;
  return {
    value: points / memberStats.length,
    reachedAt: Math.max(...memberStats.map((stats) => stats.lastAwardAt ?? 0)),
  };
}

/** Ranks the groups that have points this week by points per player, with the players' tie-breaks. */
export function buildGroupLeaderboard({
  groups,
  players,
  now,
}: GroupLeaderboardInput): GroupLeaderboardRow[] {
  const candidates = groups.map((group) => {
    const members = filterPlayersByIds(players, group.membershipIds);
    return {
      membershipId: group.id,
      displayName: group.name,
      group: { ...group, membershipIds: listMembershipIds(members) },
      memberStats: members.map((member) => member.stats),
    };
  });
  const rows = rankPlayers(candidates, ({ memberStats }) => computeGroupScore(memberStats, now));
  return rows.flatMap(({ membershipId: groupId, rank, value }) =>
    candidates
      .filter(({ group }) => group.id === groupId)
      .map(({ group }) => ({ group, rank, pointsPerPlayer: value })),
  );
}
