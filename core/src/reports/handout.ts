import {
  listReportPlayers,
  listStandingsRows,
  type ReportScope,
  type StandingsRow,
} from './tables';
import { CATEGORIES, type Award, type Category } from '../records/award';
import type { OvrSnapshot, PlayerSeasonStats, RatingStats } from '../records/stats';
import { attachStats, isIndividualAward } from '../scoring/playerStats';
import type { RatedPlayer } from '../teams/members';
import { cleanSingleLine, normalizeName } from '../text';

const MAX_NOTE_COUNT = 4;
const MAX_LEADER_COUNT = 5;
/** At most one player in three is listed as a leader, so the list never implies who is last. */
const PLAYERS_PER_LEADER = 3;

export interface HandoutRecords {
  seasonStats: readonly PlayerSeasonStats[];
  awards: readonly Award[];
  snapshots: readonly OvrSnapshot[];
}

export interface PublicNote extends Pick<
  Award,
  'category' | 'points' | 'giverMembershipId' | 'createdAt'
> {
  text: string;
}

export interface HandoutPlayer extends RatedPlayer {
  topCategory: Category;
  snapshots: OvrSnapshot[];
  notes: PublicNote[];
}

/** The content of the printed report. It holds no private note. */
export interface Handout extends ReportScope {
  /** By name, so that page order is not a ranking. */
  players: HandoutPlayer[];
  leaders: StandingsRow[];
}

function groupRecords<T>(records: readonly T[], getKey: (record: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const record of records) {
    const group = groups.get(getKey(record)) ?? [];
    group.push(record);
    groups.set(getKey(record), group);
  }
  return groups;
}

/** Selects distinct public notes: individual awards first, then most points, then newest. */
function selectBestNotes(awards: readonly Award[]): PublicNote[] {
  const candidates = awards
    .filter((award) => award.isPublic && award.revokedAt === null)
    .sort(
      (left, right) =>
        Number(isIndividualAward(right)) - Number(isIndividualAward(left)) ||
        right.points - left.points ||
        right.createdAt - left.createdAt,
    );
  const notesByKey = new Map<string, PublicNote>();
  for (const { note, category, points, giverMembershipId, createdAt } of candidates) {
    const text = cleanSingleLine(note ?? '');
    const key = normalizeName(text);
    if (key === '' || notesByKey.has(key)) continue;
    notesByKey.set(key, { text, category, points, giverMembershipId, createdAt });
    if (notesByKey.size === MAX_NOTE_COUNT) break;
  }
  return [...notesByKey.values()];
}

function findTopCategory({ categoryPoints }: RatingStats): Category {
  return CATEGORIES.reduce((topCategory, category) =>
    categoryPoints[category] > categoryPoints[topCategory] ? category : topCategory,
  );
}

export function buildHandout(scope: ReportScope, records: HandoutRecords): Handout {
  const awardsByPlayerId = groupRecords(records.awards, (award) => award.playerMembershipId);
  const snapshotsByPlayerId = groupRecords(records.snapshots, (snapshot) => snapshot.membershipId);
  const players = attachStats(listReportPlayers(scope), records.seasonStats).map((player) => ({
    ...player,
    topCategory: findTopCategory(player.stats),
    snapshots: snapshotsByPlayerId.get(player.membershipId) ?? [],
    notes: selectBestNotes(awardsByPlayerId.get(player.membershipId) ?? []),
  }));
  const leaderCount = Math.min(MAX_LEADER_COUNT, Math.floor(players.length / PLAYERS_PER_LEADER));
  const leaders = listStandingsRows(scope, records.seasonStats)
    .filter((row) => row.rank !== null)
    .slice(0, leaderCount);
  return { ...scope, players, leaders };
}
