import { getSeasonPath, type CallableInput } from '@varsity99/core';

import { requireActiveSeason, runHeadCoachTransaction } from './headCoachTransaction';
import { writeRevocations } from './revocations';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';

/** Skips an id whose award is already revoked, or was deleted with its player's account. */
export function handleRevokeAwards(
  context: CallContext,
  input: CallableInput<'revokeAwards'>,
): Promise<void> {
  const awards = getCollection(context.db, getSeasonPath(input, 'awards'));

  return runHeadCoachTransaction(context, input.teamId, async (transaction, team) => {
    requireActiveSeason(team, input.seasonId);
    const snapshots = await transaction.getAll(...input.awardIds.map((id) => awards.doc(id)));
    writeRevocations(transaction, snapshots, context.now);
  });
}
