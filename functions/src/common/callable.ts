import {
  CALLABLE_SCHEMAS,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@varsity99/core';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import * as v from 'valibot';

import { createRefusal } from './errors';

export interface CallContext {
  db: Firestore;
  auth: Auth;
  userId: string;
  now: number;
}

type CallableHandler<N extends CallableName> = (
  context: CallContext,
  input: CallableInput<N>,
) => Promise<CallableResult<N>>;

export function parseCallableInput<N extends CallableName>(
  name: N,
  data: unknown,
): CallableInput<N> {
  const result = v.safeParse(CALLABLE_SCHEMAS[name], data, { abortEarly: true });
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]) ?? 'data';
  throw createRefusal('invalidInput', `${name}: invalid value for ${fieldPath}`);
}

/** Wraps `handler` with the sign-in check and the input schema of the callable `name`. */
export function createCallable<N extends CallableName>(
  name: N,
  handler: CallableHandler<N>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
  return onCall<unknown, Promise<unknown>>(options, async (request) => {
    if (!request.auth) throw createRefusal('signedOut', `${name} requires a signed-in user`);
    const context = {
      db: getFirestore(),
      auth: getAuth(),
      userId: request.auth.uid,
      now: Date.now(),
    };
    return handler(context, parseCallableInput(name, request.data));
  });
}
