import type { CodeType, JoinCode } from '@varsity99/core';

import { queryJoinCodes } from '../../data/teams';
import { useLiveQuery, type LiveResult } from '../live/useLiveQuery';
import { useCurrentTeam } from './currentTeam';

/** Staff may read the player code, and only the head coach the staff code. */
export function useJoinCode(codeType: CodeType): LiveResult<JoinCode> {
  const result = useLiveQuery(queryJoinCodes(useCurrentTeam().team.id, codeType));
  return { ...result, data: result.data?.[0] };
}
