import { REFUSAL_CODES, type RefusalCode } from '@varsity99/core';
import * as v from 'valibot';

/** Each is a key under `errors` in the translations. */
export type ErrorCode =
  | RefusalCode
  | 'offline'
  | 'timeout'
  | 'unreachable'
  | 'wrongCredentials'
  | 'emailInUse'
  | 'invalidEmail'
  | 'weakPassword'
  | 'accountDisabled'
  | 'unknown';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'signedOut',
  'deadline-exceeded': 'timeout',
  'functions/deadline-exceeded': 'timeout',
  'permission-denied': 'notAllowed',
  unavailable: 'unreachable',
  'functions/unavailable': 'unreachable',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
};

const RETRYABLE_ERROR_CODES: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'unreachable',
  'unknown',
];

const refusalSchema = v.object({ details: v.object({ errorCode: v.picklist(REFUSAL_CODES) }) });
const firebaseErrorSchema = v.object({ code: v.string() });

export class RequestError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode) {
    super(`Request failed with errorCode ${errorCode}`);
    this.errorCode = errorCode;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof RequestError) return error.errorCode;
  if (v.is(refusalSchema, error)) return error.details.errorCode;
  if (v.is(firebaseErrorSchema, error)) return ERROR_CODE_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return 'unknown';
}

export function isRetryableError(errorCode: ErrorCode): boolean {
  return RETRYABLE_ERROR_CODES.includes(errorCode);
}
