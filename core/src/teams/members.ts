import { isStaffRole } from './permissions';
import { LIMITS } from '../limits';
import type { StatsWithBadges } from '../records/stats';
import type { Member, PlayerDetails, Role, Season, TeamRecord } from '../records/team';
import { compareByName, normalizeName, type NamedMember } from '../text';

export type TeamMembers = Pick<TeamRecord, 'membersById' | 'membershipIdByUserId'>;

export interface RatedPlayer extends Member {
  stats: StatsWithBadges;
}

export function findMember(team: TeamMembers, membershipId: string): Member | null {
  const entry = team.membersById[membershipId];
  return entry ? { ...entry, membershipId } : null;
}

/** Finds the user's member, whether active or removed. */
export function findMemberByUserId(team: TeamMembers, userId: string): Member | null {
  const membershipId = team.membershipIdByUserId[userId];
  return membershipId ? findMember(team, membershipId) : null;
}

/** Lists active and removed members, by name. */
export function listMembers(team: TeamMembers): Member[] {
  return Object.entries(team.membersById)
    .map(([membershipId, entry]) => ({ ...entry, membershipId }))
    .sort(compareByName);
}

export function listActivePlayers(team: TeamMembers): Member[] {
  return listMembers(team).filter(({ role, status }) => role === 'player' && status === 'active');
}

export function listActiveStaff(team: TeamMembers): Member[] {
  return listMembers(team).filter(({ role, status }) => isStaffRole(role) && status === 'active');
}

export function hasAccount(team: TeamMembers, { membershipId }: Member): boolean {
  return Object.values(team.membershipIdByUserId).includes(membershipId);
}

/** Lists the active players that a coach added and no account has claimed. */
export function listUnclaimedPlayers(team: TeamMembers): Member[] {
  return listActivePlayers(team).filter((player) => !hasAccount(team, player));
}

/** Lists today's players for an active season, and the roster at closing for a closed one. */
export function listSeasonPlayers(
  team: TeamMembers,
  { rosterMembershipIds }: Pick<Season, 'rosterMembershipIds'>,
): Member[] {
  if (rosterMembershipIds === null) return listActivePlayers(team);
  const rosterIds = new Set(rosterMembershipIds);
  return listMembers(team).filter((member) => rosterIds.has(member.membershipId));
}

/** Counts how many more members with `role` the team can hold. */
export function countOpenSlots(team: TeamMembers, role: Role): number {
  return isStaffRole(role)
    ? LIMITS.maxStaffCount - listActiveStaff(team).length
    : LIMITS.maxPlayerCount - listActivePlayers(team).length;
}

/** Keeps the players whose name or jersey matches every word of `searchText`. */
export function searchPlayers<T extends PlayerDetails>(
  players: readonly T[],
  searchText: string,
): T[] {
  const searchWords = normalizeName(searchText.replace('#', '')).split(' ');
  return players.filter((player) => {
    const name = normalizeName(player.displayName);
    return searchWords.every((word) => name.includes(word) || player.jerseyNumber === word);
  });
}

/** Keeps the `players` that `membershipIds` lists, in the order of `players`. */
export function filterPlayersByIds<T extends NamedMember>(
  players: readonly T[],
  membershipIds: readonly string[],
): T[] {
  const includedIds = new Set(membershipIds);
  return players.filter((player) => includedIds.has(player.membershipId));
}

export function listMembershipIds(players: readonly NamedMember[]): string[] {
  return players.map((player) => player.membershipId);
}
