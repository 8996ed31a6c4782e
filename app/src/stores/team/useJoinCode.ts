import type { CodeType, JoinCode } from '@varsity99/core';

import { useCurrentTeam } from './currentTeam';
import { queryJoinCodes } from '../../data/teams';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';

/** Yields null for a missing code. Only the head coach may read the staff code. */
export function useJoinCode(codeType: CodeType): LiveResult<JoinCode | null> {
  const result = useLiveQuery(queryJoinCodes(useCurrentTeam().team.id, codeType));
  return { ...result, data: result.data && (result.data[0] ?? null) };
}
