import type { CallableName, CallableRequestData, CallableResult } from '@varsity99/core';

import { useServices } from './storesContext';
import { invokeCallable } from '../data/requests';

/** Returns a typed function that calls the Cloud Function `name`. Run it through `useAction`. */
export function useCallable<N extends CallableName>(
  name: N,
): (data: CallableRequestData<N>) => Promise<CallableResult<N>> {
  const { functions } = useServices().firebase;
  return (data) => invokeCallable(functions, name, data);
}
