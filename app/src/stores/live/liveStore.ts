import { createStore, type StoreApi } from 'zustand';

import { startLiveSubscription, type LiveState, type LiveSubscription } from './liveSubscription';
import type { FirebaseHandles } from '../../data/firebaseHandles';
import { reconnectListeners, type LiveQuery } from '../../data/liveQuery';

/** How long a listener outlives its last screen, so that coming back costs no reads. */
const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

interface SharedSubscription {
  subscription: LiveSubscription;
  referenceCount: number;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Shares one subscription per store key among all components. */
export interface LiveStore {
  statesByKey: StoreApi<Record<string, LiveState<unknown> | undefined>>;
  /** Starts `query` unless it is running. Returns a function that releases it. */
  retain(storeKey: string, query: LiveQuery<unknown>): () => void;
  /** Reconnects to the server, and restarts every listener that has failed or timed out. */
  recover(): void;
  /** Stops the subscriptions whose key starts with `keyPrefix`, and drops their data. */
  discard(keyPrefix?: string): void;
}

/** Returns the key of a query in the store and the offline cache. No two users share one. */
export function getStoreKey(userId: string, query: LiveQuery<unknown>): string {
  return `${userId}:${query.key}`;
}

export function createLiveStore(firebase: FirebaseHandles): LiveStore {
  const statesByKey: LiveStore['statesByKey'] = createStore(() => ({}));
  const sharedByKey = new Map<string, SharedSubscription>();

  function startShared(storeKey: string, query: LiveQuery<unknown>): SharedSubscription {
    const subscription = startLiveSubscription({
      firebase,
      query,
      cacheKey: storeKey,
      onChange: (state) => statesByKey.setState({ [storeKey]: state }),
    });
    const shared = { subscription, referenceCount: 0 };
    sharedByKey.set(storeKey, shared);
    return shared;
  }

  function stopShared(storeKey: string, shared: SharedSubscription): void {
    clearTimeout(shared.idleTimer);
    shared.subscription.stop();
    sharedByKey.delete(storeKey);
    statesByKey.setState({ [storeKey]: undefined });
  }

  return {
    statesByKey,
    retain(storeKey, query) {
      const shared = sharedByKey.get(storeKey) ?? startShared(storeKey, query);
      clearTimeout(shared.idleTimer);
      shared.referenceCount += 1;
      return () => {
        shared.referenceCount -= 1;
        const isDiscarded = sharedByKey.get(storeKey) !== shared;
        if (shared.referenceCount > 0 || isDiscarded) return;
        shared.idleTimer = setTimeout(() => stopShared(storeKey, shared), IDLE_TIMEOUT_MS);
      };
    },
    recover() {
      void reconnectListeners(firebase.db);
      for (const { subscription } of sharedByKey.values()) subscription.recover();
    },
    discard(keyPrefix = '') {
      for (const [storeKey, shared] of sharedByKey) {
        if (storeKey.startsWith(keyPrefix)) stopShared(storeKey, shared);
      }
    },
  };
}
