import type { AccountLimits, DeviceToken, UserRecord } from './account';
import type { Award } from './award';
import type { FeedPost, PostReport, Reaction } from './feed';
import type { GroupSettings, LogoSettings, PresetSettings } from './settings';
import type {
  AwardLedger,
  BadgeEarned,
  OvrSnapshot,
  PlayerSeasonStats,
  StoredLeaderboard,
} from './stats';
import type { ClaimRequest, JoinCode, Membership, Season, TeamRecord } from './team';

/** A Firestore collection path with the type of its records. */
export interface CollectionPath<T> {
  path: string;
  /** Never set. It carries `T` to the functions that take a path. */
  recordType?: T;
}

export interface SeasonKey {
  teamId: string;
  seasonId: string;
}

interface RootRecords {
  users: UserRecord;
  teams: TeamRecord;
  joinCodes: JoinCode;
  accountLimits: AccountLimits;
}

export interface TeamRecords {
  memberships: Membership;
  seasons: Season;
  claimRequests: ClaimRequest;
  postReports: PostReport;
}

interface SeasonRecords {
  awards: Award;
  reactions: Reaction;
  feedPosts: FeedPost;
  playerSeasonStats: PlayerSeasonStats;
  ovrSnapshots: OvrSnapshot;
  badgesEarned: BadgeEarned;
  leaderboards: StoredLeaderboard;
  awardLedgers: AwardLedger;
}

/** The documents of a team's `settings` collection, by id. */
export interface SettingsRecords {
  logo: LogoSettings;
  presets: PresetSettings;
  groups: GroupSettings;
}

export function getRootPath<K extends keyof RootRecords>(name: K): CollectionPath<RootRecords[K]> {
  return { path: name };
}

export function getTeamPath<K extends keyof TeamRecords>(
  teamId: string,
  name: K,
): CollectionPath<TeamRecords[K]> {
  return { path: `teams/${teamId}/${name}` };
}

export function getSeasonPath<K extends keyof SeasonRecords>(
  { teamId, seasonId }: SeasonKey,
  name: K,
): CollectionPath<SeasonRecords[K]> {
  return { path: `teams/${teamId}/seasons/${seasonId}/${name}` };
}

export function getSettingsPath<K extends keyof SettingsRecords>(
  teamId: string,
): CollectionPath<SettingsRecords[K]> {
  return { path: `teams/${teamId}/settings` };
}

export function getDeviceTokensPath(userId: string): CollectionPath<DeviceToken> {
  return { path: `users/${userId}/deviceTokens` };
}

export function getReactionId(postId: string, membershipId: string): string {
  return `${postId}_${membershipId}`;
}

export function getReactionPostId(reactionId: string): string {
  return reactionId.slice(0, reactionId.lastIndexOf('_'));
}
