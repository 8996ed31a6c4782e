import { LIMITS } from '../limits';
import type { RatedPlayer } from '../teams/members';

/**
 * Finds a recipient who may get no further award this season. `minAwardCount` is a lower bound
 * for `stats.awardCount`, which lags behind the awards that were just sent.
 */
export function findRecipientAtLimit(
  players: readonly RatedPlayer[],
  recipientIds: readonly string[],
  minAwardCount = 0,
): RatedPlayer | undefined {
  return players.find(
    ({ membershipId, stats }) =>
      Math.max(stats.awardCount, minAwardCount) >= LIMITS.maxSeasonAwardCount &&
      recipientIds.includes(membershipId),
  );
}
