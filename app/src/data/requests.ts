import type { CallableName, CallableRequestData, CallableResult } from '@varsity99/core';
import type { FirebaseApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';

import { getErrorCode, RequestError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

type AddWrites<T> = (transaction: Transaction) => Promise<T>;

/** The calls that were sent and have no reply yet, including those that have timed out. */
const pendingCalls = new Set<{ name: CallableName }>();

/** Rejects after `timeoutMs`. The request may still succeed, so it must be safe to repeat. */
export function enforceTimeout<T>(request: Promise<T>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError('timeout')), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** `sendRequest` calls `throwIfTimedOut` before it sends, so nothing is sent after the timeout. */
async function runWithTimeout<T>(
  sendRequest: (throwIfTimedOut: () => void) => Promise<T>,
): Promise<T> {
  let isSettled = false;
  function throwIfTimedOut(): void {
    if (isSettled) throw new RequestError('timeout');
  }
  try {
    return await enforceTimeout(sendRequest(throwIfTimedOut));
  } finally {
    isSettled = true;
  }
}

/** The SDKs hold a request until Auth has a valid ID token, which can take a minute. */
async function waitForIdToken(firebaseApp: FirebaseApp): Promise<void> {
  const auth = getAuth(firebaseApp);
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

/** Like `commitWrites`, for a sequence of commits that share one timeout. */
export function runCommits<T>(
  db: Firestore,
  sendCommits: (commit: (addWrites: AddWrites<T>) => Promise<T>) => Promise<T>,
): Promise<T> {
  return runWithTimeout(async (throwIfTimedOut) => {
    await waitForIdToken(db.app);
    return sendCommits((addWrites) =>
      runTransaction(
        db,
        async (transaction) => {
          const result = await addWrites(transaction);
          throwIfTimedOut();
          return result;
        },
        { maxAttempts: 1 },
      ),
    );
  });
}

/** Commits now or rejects. `setDoc` and `writeBatch` would queue while disconnected. */
export function commitWrites<T>(db: Firestore, addWrites: AddWrites<T>): Promise<T> {
  return runCommits<T>(db, (commit) => commit(addWrites));
}

/** Like `commitWrites`, with a second attempt if a document may have changed since it was read. */
export function commitWithConflictRetry<T>(db: Firestore, addWrites: AddWrites<T>): Promise<T> {
  return runCommits<T>(db, (commit) =>
    commit(addWrites).catch((error: unknown) => {
      const mayHaveConflicted = ['notAllowed', 'unknown'].includes(getErrorCode(error));
      if (mayHaveConflicted) return commit(addWrites);
      throw error;
    }),
  );
}

export function invokeCallable<N extends CallableName>(
  functions: Functions,
  name: N,
  data: CallableRequestData<N>,
): Promise<CallableResult<N>> {
  const callable = httpsCallable<CallableRequestData<N>, CallableResult<N>>(functions, name);
  return runWithTimeout(async (throwIfTimedOut) => {
    await waitForIdToken(functions.app);
    throwIfTimedOut();
    const call = { name };
    pendingCalls.add(call);
    try {
      return (await callable(data)).data;
    } finally {
      pendingCalls.delete(call);
    }
  });
}

export function isCallablePending(name: CallableName): boolean {
  return [...pendingCalls].some((call) => call.name === name);
}
