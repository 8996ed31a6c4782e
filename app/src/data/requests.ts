import type { CallableName, CallableRequestData, CallableResult } from '@varsity99/core';
import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';
import { httpsCallable, type Functions } from 'firebase/functions';

import { RequestError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects after `REQUEST_TIMEOUT_MS`. The request may still land, so it must be safe to repeat. */
export function enforceTimeout<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError('timeout')), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Commits now or rejects. `setDoc` and `writeBatch` would queue while disconnected. */
export function commitWrites<T>(
  db: Firestore,
  addWrites: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return enforceTimeout(runTransaction(db, addWrites, { maxAttempts: 1 }));
}

export async function invokeCallable<N extends CallableName>(
  functions: Functions,
  name: N,
  data: CallableRequestData<N>,
): Promise<CallableResult<N>> {
  const callable = httpsCallable<CallableRequestData<N>, CallableResult<N>>(functions, name);
  return (await enforceTimeout(callable(data))).data;
}
