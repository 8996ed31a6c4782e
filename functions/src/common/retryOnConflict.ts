import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';

import { hasErrorCode } from './errors';

const CONFLICT_STATUSES = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
  // An update of a document that was deleted after it was read.
  GrpcStatus.NOT_FOUND,
];

/** Repeats `attemptWrite`, after a jittered delay, while a write precondition fails. */
export function retryOnConflict<T>(attemptWrite: () => Promise<T>): Promise<T> {
  return pRetry(attemptWrite, {
    retries: 40,
    minTimeout: 20,
    maxTimeout: 1000,
    factor: 1.4,
    randomize: true,
    shouldRetry: ({ error }) => CONFLICT_STATUSES.some((status) => hasErrorCode(error, status)),
  });
}
