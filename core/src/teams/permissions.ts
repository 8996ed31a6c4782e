import { CATEGORIES, type Category } from '../records/award';
import type { Member, Role, Tier } from '../records/team';

export function isHeadCoachRole(role: Role): boolean {
  return role === 'head';
}

/** Coaches may change the roster, and see insights and reports. */
export function isCoachRole(role: Role): boolean {
  return role === 'head' || role === 'assistant';
}

/** Staff may award points, and see private awards. */
export function isStaffRole(role: Role): boolean {
  return role !== 'player';
}

export function listAwardableCategories(role: Role): readonly Category[] {
  if (isCoachRole(role)) return CATEGORIES;
  return role === 'teacher' ? ['classroom'] : [];
}

export function canRevokeAward(member: Member, giverMembershipId: string): boolean {
  return isHeadCoachRole(member.role) || member.membershipId === giverMembershipId;
}

/** Leaderboards and streak counters belong to the Full tier. */
export function hasCompetitionFeatures(tier: Tier): boolean {
  return tier === 'full';
}

/** Classroom awards start private, because their notes may hold grades. */
export function isPublicByDefault(category: Category): boolean {
  return category !== 'classroom';
}
