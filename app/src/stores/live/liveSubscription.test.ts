import { startLiveSubscription } from './liveSubscription';
import { readCache, writeCache } from '../../data/offlineCache';
import { REQUEST_TIMEOUT_MS } from '../../data/requests';

const CACHE_KEY = 'user:feed';

let state;
let listeners;

function startSubscription() {
  listeners = [];
  const query = {
    key: 'feed',
    isCached: true,
    subscribe(_db, onData, onError) {
      listeners.push({ onData, onError });
      return () => undefined;
    },
  };
  const onChange = (nextState) => (state = nextState);
  return startLiveSubscription({ firebase: {}, query, cacheKey: CACHE_KEY, onChange });
}

beforeEach(async () => {
  await writeCache(CACHE_KEY, 'cached');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test('a slow cache read does not replace the server’s data', async () => {
  startSubscription();
  listeners[0].onData('fresh');
  await jest.runAllTimersAsync();

  expect(state).toEqual({ data: 'fresh', errorCode: null });
});

test('a listener without a reply times out and keeps the cached data', async () => {
  startSubscription();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(state).toEqual({ data: 'cached', errorCode: 'timeout' });
});

test('a failed listener restarts by itself, and its data clears the error', async () => {
  startSubscription();
  listeners[0].onError({ code: 'internal' });
  await jest.runOnlyPendingTimersAsync();
  listeners[1].onData('fresh');

  expect(state).toEqual({ data: 'fresh', errorCode: null });
});

test('recover restarts a failed listener without its backoff delay', () => {
  const subscription = startSubscription();
  listeners[0].onError({ code: 'internal' });
  subscription.recover();

  expect(listeners).toHaveLength(2);
});

test('a stopped subscription does not restart', async () => {
  const subscription = startSubscription();
  listeners[0].onError({ code: 'internal' });
  subscription.stop();
  await jest.runAllTimersAsync();

  expect(listeners).toHaveLength(1);
});

test('a denied listener drops its data from memory and from the cache', async () => {
  startSubscription();
  listeners[0].onData('fresh');
  listeners[0].onError({ code: 'permission-denied' });

  expect(await readCache(CACHE_KEY)).toBeUndefined();
  expect(state).toEqual({ data: undefined, errorCode: 'notAllowed' });
});
