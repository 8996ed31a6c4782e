export const CATEGORIES = ['performance', 'classroom', 'program', 'citizen'] as const;
export type Category = (typeof CATEGORIES)[number];

export function mapCategories<T>(getValue: (category: Category) => T): Record<Category, T> {
  return {
    performance: getValue('performance'),
    classroom: getValue('classroom'),
    program: getValue('program'),
    citizen: getValue('citizen'),
  };
}

/** What the giver chooses. Every award of a batch has the same content. */
export interface AwardContent {
  category: Category;
  points: number;
  note: string | null;
  isPublic: boolean;
}

export interface Award extends AwardContent {
  id: string;
  teamId: string;
  seasonId: string;
  playerMembershipId: string;
  giverMembershipId: string;
  /** Id of the first of the awards that were submitted together. */
  batchId: string;
  batchSize: number;
  createdAt: number;
  revokedAt: number | null;
}

export interface AwardRecipient {
  awardId: string;
  membershipId: string;
}

/** The fields of an award that stats depend on. */
export type ScoredAward = Pick<Award, 'category' | 'points' | 'createdAt' | 'batchSize'>;
