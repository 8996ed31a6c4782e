import type { Award } from '../records/award';
import type { PlayerSeasonStats } from '../records/stats';
import type { Member, Season, TeamRecord } from '../records/team';
import { buildLeaderboard } from '../scoring/leaderboards';
import { attachStats } from '../scoring/playerStats';
import { sortByCreation } from '../scoring/ratings';
import { getCurrentStreak } from '../scoring/streaks';
import { findMember, listSeasonPlayers, type RatedPlayer } from '../teams/members';
import { hasCompetitionFeatures } from '../teams/permissions';

export interface ReportScope {
  team: TeamRecord;
  season: Season;
  /** Null for the whole team. */
  membershipId: string | null;
  now: number;
}

export interface StandingsRow extends RatedPlayer {
  /** Rank in the whole team. Null on the Awards tier, and for a player with no awards. */
  rank: number | null;
  currentStreak: number;
}

export interface AwardLogRow extends Award {
  player: Member;
}

function isInScope({ membershipId }: ReportScope, player: Member): boolean {
  return membershipId === null || membershipId === player.membershipId;
}

/** Lists the players that a report covers, by name. A removed player can still be its subject. */
export function listReportPlayers(scope: ReportScope): Member[] {
  const subject = scope.membershipId === null ? null : findMember(scope.team, scope.membershipId);
  if (subject?.status === 'removed') return [subject];
  return listSeasonPlayers(scope.team, scope.season).filter((player) => isInScope(scope, player));
}

/** Lists ranked players by rank, then unranked players by name. */
export function listStandingsRows(
  scope: ReportScope,
  seasonStats: readonly PlayerSeasonStats[],
): StandingsRow[] {
  const { team, season } = scope;
  const now = season.endedAt ?? scope.now;
  const players = attachStats(listSeasonPlayers(team, season), seasonStats);
  const leaderboard = hasCompetitionFeatures(team.tier)
    ? buildLeaderboard({ leaderboardType: 'season', players, now })
    : [];
  const ranksById = new Map(leaderboard.map((row) => [row.membershipId, row.rank]));
  const unrankedSortKey = leaderboard.length + 1;

  return attachStats(listReportPlayers(scope), seasonStats)
    .map((player) => ({
      ...player,
      rank: ranksById.get(player.membershipId) ?? null,
      currentStreak: getCurrentStreak(player.stats, now),
    }))
    .sort((left, right) => (left.rank ?? unrankedSortKey) - (right.rank ?? unrankedSortKey));
}

/**
 * Lists the awards that the standings count, oldest first. A revoked award is omitted: it may have
 * been given to the wrong player, with a note about another student.
 */
export function listAwardLogRows(scope: ReportScope, awards: readonly Award[]): AwardLogRow[] {
  const playersById = new Map(
    listReportPlayers(scope).map((player) => [player.membershipId, player]),
  );
  return sortByCreation(awards).flatMap((award) => {
    const player = playersById.get(award.playerMembershipId);
    return player && award.revokedAt === null ? [{ ...award, player }] : [];
  });
}
