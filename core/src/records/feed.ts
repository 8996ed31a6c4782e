import type { AwardContent, AwardRecipient } from './award';
import type { BadgeCode } from './stats';

interface BasePost {
  id: string;
  isPublic: boolean;
  /** The players that the post is about. Queries and rules filter on it. */
  playerMembershipIds: string[];
  reactionCount: number;
  createdAt: number;
}

/** One award, or all unrevoked awards of a public team award. */
export interface AwardPost extends BasePost, AwardContent {
  postType: 'award';
  giverMembershipId: string;
  recipients: AwardRecipient[];
}

interface BadgePost extends BasePost {
  postType: 'badge';
  badgeCode: BadgeCode;
}

export type FeedPost = AwardPost | BadgePost;

export interface Reaction {
  /** Id of the post: an award's id, a batch id or a badge post's id. */
  awardId: string;
  membershipId: string;
  createdAt: number;
}

export const POST_REPORT_REASONS = ['unkind', 'private', 'inaccurate', 'other'] as const;
export type PostReportReason = (typeof POST_REPORT_REASONS)[number];

/** An open report. Resolving it deletes every report of the same post. */
export interface PostReport {
  id: string;
  seasonId: string;
  postId: string;
  reporterMembershipId: string;
  reason: PostReportReason;
  createdAt: number;
}
