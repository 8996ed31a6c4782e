import type { AwardPost } from '../records/feed';

/** A member's latest change of reaction, which the post's `reactionCount` may not include yet. */
export interface OptimisticReaction {
  hasReacted: boolean;
  /** The other members' reactions at the time of the change. */
  otherReactionCount: number;
}

/**
 * A trigger updates `storedCount` some time after a reaction changes, so other members account for
 * either all of it or all but one. This picks whichever is closer to `otherReactionCount`, which
 * keeps the result constant while the trigger processes the member's own changes.
 */
export function estimateReactionCount(
  storedCount: number,
  { hasReacted, otherReactionCount }: OptimisticReaction,
): number {
  const estimatedOtherCount = Math.min(Math.max(otherReactionCount, storedCount - 1), storedCount);
  return estimatedOtherCount + Number(hasReacted);
}

/** Returns `post` with one player's award only. */
export function filterPostByPlayer(post: AwardPost, membershipId: string): AwardPost {
  return {
    ...post,
    playerMembershipIds: [membershipId],
    recipients: post.recipients.filter((recipient) => recipient.membershipId === membershipId),
  };
}
