import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { commitTeamChange } from './teamChange';

export function handleChangeTier(
  { db, userId }: CallContext,
  { teamId, tier }: CallableInput<'changeTier'>,
): Promise<void> {
  return commitTeamChange(db, teamId, ({ team, teamUpdates }) => {
    requireCaller(team, userId, isHeadCoachRole);
    teamUpdates.tier = tier;
  });
}
