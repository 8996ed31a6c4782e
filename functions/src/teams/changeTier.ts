import { isHeadCoachRole, type CallableInput } from '@varsity99/core';

import { requireCaller } from '../shared/authorization';
import type { CallContext } from '../shared/callable';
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
