import { findRecipientAtLimit, LIMITS } from '@varsity99/core';

import { getText } from '../../translations';
import { useRatedPlayers } from '../team/useRatedPlayers';

/** Returns a function that names a recipient who is at the season's award limit, or returns null. */
export function useAwardLimit(): (
  recipientIds: readonly string[],
  minAwardCount?: number,
) => string | null {
  const players = useRatedPlayers().data ?? [];
  return (recipientIds, minAwardCount) => {
    const player = findRecipientAtLimit(players, recipientIds, minAwardCount);
    if (!player) return null;
    return getText('award.limitReached', {
      name: player.displayName,
      count: LIMITS.maxSeasonAwardCount,
    });
  };
}
