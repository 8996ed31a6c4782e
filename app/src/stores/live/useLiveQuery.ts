import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { getStoreKey } from './liveStore';
import type { LiveState } from './liveSubscription';
import type { LiveQuery } from '../../data/liveQuery';
import { useUserId } from '../session/useSession';
import { useStores } from '../storesContext';

export interface LiveResult<T> extends LiveState<T> {
  retry: () => void;
}

/** Subscribes to `query`, or to nothing when it is null. Only a change of its key resubscribes. */
export function useLiveQuery<T>(query: LiveQuery<T> | null): LiveResult<T> {
  const { live } = useStores();
  const userId = useUserId();
  const storeKey = query && userId ? getStoreKey(userId, query) : null;

  const retainQuery = useEffectEvent((key: string) =>
    query ? live.retain(key, query) : undefined,
  );
  useEffect(() => (storeKey ? retainQuery(storeKey) : undefined), [storeKey]);

  const state = useStore(live.statesByKey, (states) => (storeKey ? states[storeKey] : undefined));
  return {
    data: state?.data as T | undefined,
    errorCode: state?.errorCode ?? null,
    retry: live.recover,
  };
}
