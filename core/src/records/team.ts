export const TIERS = ['awards', 'full'] as const;
export type Tier = (typeof TIERS)[number];

/** The roles that the staff code and `changeRole` can grant. */
export const STAFF_ROLES = ['assistant', 'teacher'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];
export type Role = 'head' | StaffRole | 'player';

export interface PlayerDetails {
  displayName: string;
  /** Text, because 0 and 00 are different jerseys. */
  jerseyNumber: string | null;
  gradYear: number | null;
}

/** The part of a membership that is copied into `Team.membersById`. */
export interface MemberEntry extends PlayerDetails {
  role: Role;
  status: 'active' | 'removed';
  /** A member who `left` may rejoin by code; one who was `removed` may not. */
  removalReason: 'left' | 'removed' | null;
}

export interface Member extends MemberEntry {
  membershipId: string;
}

export interface Membership extends MemberEntry {
  id: string;
  teamId: string;
  /** Null for an imported player who has no account. */
  userId: string | null;
  joinedAt: number;
}

export interface ScoringSettings {
  ratingScale: number;
  /** IANA time zone in which the team's days and weeks begin. */
  timeZone: string;
  noSchoolDates: string[];
}

export interface TeamColors {
  primaryColor: string;
  secondaryColor: string;
}

export interface TeamRecord extends ScoringSettings, TeamColors {
  id: string;
  name: string;
  sport: string;
  tier: Tier;
  /** Null between seasons. */
  activeSeasonId: string | null;
  membersById: Record<string, MemberEntry>;
  /** Includes removed members, so that a rejoin finds the former membership. */
  membershipIdByUserId: Record<string, string>;
  /** Null once the creator's account is deleted. */
  createdBy: string | null;
  createdAt: number;
  /** Incremented by every server-side change, which serializes concurrent changes. */
  revision: number;
}

export interface Season {
  id: string;
  teamId: string;
  name: string;
  startDate: string;
  endDate: string | null;
  status: 'active' | 'closed';
  createdAt: number;
  /** End of the earliest team day whose final leaderboards are not stored yet. Null when closed. */
  nextRolloverAt: number | null;
  /** This field and the two below are null until closing freezes them. */
  endedAt: number | null;
  scoringSettings: ScoringSettings | null;
  rosterMembershipIds: string[] | null;
}

export const CODE_TYPES = ['player', 'staff'] as const;
export type CodeType = (typeof CODE_TYPES)[number];

export interface JoinCode {
  code: string;
  teamId: string;
  codeType: CodeType;
  expiresAt: number;
}

/** A join that waits for a coach to link it to an imported player. */
export interface ClaimRequest extends PlayerDetails {
  userId: string;
  teamId: string;
  /** An accepted request is deleted. */
  status: 'pending' | 'declined';
  createdAt: number;
}
