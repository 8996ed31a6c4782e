import { isDeepStrictEqual } from 'node:util';

import type { RefusalCode } from '@varsity99/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const STATUS_BY_REFUSAL_CODE: Record<RefusalCode, FunctionsErrorCode> = {
  signedOut: 'unauthenticated',
  invalidInput: 'invalid-argument',
  notAllowed: 'permission-denied',
  teamNotFound: 'not-found',
  memberNotFound: 'not-found',
  codeNotFound: 'not-found',
  tooManyAttempts: 'resource-exhausted',
  staffRoleRequired: 'invalid-argument',
  staffCodeRequired: 'invalid-argument',
  removedFromTeam: 'permission-denied',
  teamFull: 'resource-exhausted',
  staffFull: 'resource-exhausted',
  tooManyTeams: 'resource-exhausted',
  ownsTeam: 'failed-precondition',
  seasonClosed: 'failed-precondition',
  seasonStillActive: 'failed-precondition',
  playerAlreadyClaimed: 'failed-precondition',
};

/** Creates the error that a callable throws. The app shows its own text for `errorCode`. */
export function createRefusal(errorCode: RefusalCode, message: string): HttpsError {
  return new HttpsError(STATUS_BY_REFUSAL_CODE[errorCode], message, { errorCode });
}

export function isRefusal(error: unknown, errorCode: RefusalCode): boolean {
  return error instanceof HttpsError && isDeepStrictEqual(error.details, { errorCode });
}

/** Tests the `code` of an Admin SDK error: a gRPC status number or an `auth/…` string. */
export function hasErrorCode(error: unknown, code: number | string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
