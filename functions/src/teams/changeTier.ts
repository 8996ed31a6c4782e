import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { commitTeamChange } from './teamChange';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';

export function handleChangeTier(
  { db, userId }: CallContext,
  { teamId, tier }: CallableInput<'changeTier'>,
): Promise<void> {
  return commitTeamChange(db, teamId, ({ team, teamUpdates }) => {
    requireCaller(team, userId, isHeadCoachRole);
    teamUpdates.tier = tier;
  });
}
