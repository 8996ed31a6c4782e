import {
  getRootPath,
  isHeadCoachRole,
  type CallableInput,
  type CallableResult,
} from '@varsity99/core';

import { readJoinCode, writeNewJoinCode } from './joinCodes';
import { requireCaller } from '../common/authorization';
import type { CallContext } from '../common/callable';
import { getCollection } from '../common/collections';
import { commitTeamChange } from '../teams/teamChange';

export async function handleRegenerateCodes(
  { db, userId, now }: CallContext,
  { teamId, codeType, currentCode }: CallableInput<'regenerateCodes'>,
): Promise<CallableResult<'regenerateCodes'>> {
  const { code, expiresAt } = await commitTeamChange(db, teamId, async (change) => {
    requireCaller(change.team, userId, isHeadCoachRole);
    const storedJoinCode = await readJoinCode(db, teamId, codeType);
    const isAlreadyReplaced = currentCode !== null && currentCode !== storedJoinCode.code;
    if (isAlreadyReplaced) return storedJoinCode;

    const newJoinCode = writeNewJoinCode(change, codeType, now);
    change.batch.delete(getCollection(db, getRootPath('joinCodes')).doc(storedJoinCode.code));
    return newJoinCode;
  });
  return { code, expiresAt };
}
