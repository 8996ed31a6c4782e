import { getAuth } from 'firebase/auth';
import { runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { commitWrites, invokeCallable, REQUEST_TIMEOUT_MS } from './requests';

jest.mock('firebase/auth', () => ({ getAuth: jest.fn() }));
jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const sendRequest = jest.fn(async () => ({ data: null }));

function createDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function mockAuthDelay(delayMs) {
  getAuth.mockReturnValue({ authStateReady: () => createDelay(delayMs) });
}

const DELAYED_REQUESTS = {
  'a commit that waits for a read': (delayMs) => {
    mockAuthDelay(0);
    return commitWrites({}, () => createDelay(delayMs));
  },
  'a commit that waits for Auth': (delayMs) => {
    mockAuthDelay(delayMs);
    return commitWrites({}, async () => undefined);
  },
  'a callable that waits for Auth': (delayMs) => {
    mockAuthDelay(delayMs);
    return invokeCallable({}, 'endSeason', {});
  },
};

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest.mockClear();
  httpsCallable.mockReturnValue(sendRequest);
  runTransaction.mockImplementation((_db, addWrites) => addWrites({}).then(sendRequest));
});

afterEach(() => jest.useRealTimers());

describe.each(Object.entries(DELAYED_REQUESTS))('%s', (_name, startRequest) => {
  async function runWithDelay(delayMs) {
    const outcome = startRequest(delayMs).catch((error) => error);
    await jest.runAllTimersAsync();
    return outcome;
  }

  test('is sent before the timeout', async () => {
    await runWithDelay(REQUEST_TIMEOUT_MS - 100);

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  test('is not sent after the timeout', async () => {
    expect(await runWithDelay(REQUEST_TIMEOUT_MS + 100)).toMatchObject({ errorCode: 'timeout' });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});
