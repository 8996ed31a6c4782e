import { getErrorCode, type ErrorCode } from '../../data/errors';
import type { FirebaseHandles } from '../../data/firebaseHandles';
import type { LiveQuery } from '../../data/liveQuery';
import { deleteCacheEntry, readCache, writeCache } from '../../data/offlineCache';
import { REQUEST_TIMEOUT_MS } from '../../data/requests';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface LiveState<T> {
  /** Undefined until the cache or the server has returned a result. */
  data: T | undefined;
  errorCode: ErrorCode | null;
}

export interface LiveSubscription {
  /** Restarts the listener if it has failed or timed out. */
  recover(): void;
  stop(): void;
}

interface SubscriptionOptions {
  firebase: FirebaseHandles;
  query: LiveQuery<unknown>;
  cacheKey: string;
  onChange: (state: LiveState<unknown>) => void;
}

/** Runs one query: cached data first, then the server's, reconnecting with backoff after errors. */
export function startLiveSubscription({
  firebase,
  query,
  cacheKey,
  onChange,
}: SubscriptionOptions): LiveSubscription {
  let state: LiveState<unknown> = { data: undefined, errorCode: null };
  let isCacheUsable = true;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function updateState(change: Partial<LiveState<unknown>>): void {
    state = { ...state, ...change };
    onChange(state);
  }

  function handleData(data: unknown): void {
    clearTimeout(timer);
    isCacheUsable = false;
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    if (query.isCached) void writeCache(cacheKey, data);
    updateState({ data, errorCode: null });
  }

  function handleError(error: unknown): void {
    stopListener();
    timer = setTimeout(startListener, reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);

    const errorCode = getErrorCode(error);
    const isAccessLost = errorCode === 'notAllowed';
    if (isAccessLost) {
      isCacheUsable = false;
      void deleteCacheEntry(cacheKey);
    }
    updateState({ data: isAccessLost ? undefined : state.data, errorCode });
  }

  function startListener(): void {
    timer = setTimeout(() => updateState({ errorCode: 'timeout' }), REQUEST_TIMEOUT_MS);
    unsubscribe = query.subscribe(firebase.db, handleData, handleError);
  }

  function stopListener(): void {
    clearTimeout(timer);
    unsubscribe?.();
  }

  async function loadCachedData(): Promise<void> {
    const data = await readCache(cacheKey);
    if (isCacheUsable && data !== undefined) updateState({ data });
  }

  startListener();
  if (query.isCached) void loadCachedData();

  return {
    recover() {
      if (state.errorCode === null) return;
      stopListener();
      updateState({ errorCode: null });
      startListener();
    },
    stop() {
      isCacheUsable = false;
      stopListener();
    },
  };
}
