import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePushService } from './devicePushService';
import { REQUEST_TIMEOUT_MS } from '../data/requests';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const MESSAGE = { title: 'Eagles', body: 'Who earned it today?' };
const REMINDER = { ...MESSAGE, tab: 'Roster', weekday: 2, hour: 17, minute: 30 };

let push;
let scheduledRequests;

function createNotification(data) {
  return { request: { content: { ...MESSAGE, data } } };
}

beforeEach(() => {
  for (const mock of Object.values(Notifications).filter(jest.isMockFunction)) mock.mockReset();
  push = createDevicePushService();
  scheduledRequests = [];
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    scheduledRequests.push(request);
  });
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

afterEach(() => jest.useRealTimers());

test('register returns the device token once permission is granted', async () => {
  expect(await push.register()).toBe('device-token');
});

test('register has a channel before the prompt on Android, and none on iOS', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });
  await push.register();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('register returns null after a refusal, and requests no token', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await push.register()).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('register rejects when the token request stalls', async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));
  const outcome = push.register().catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ errorCode: 'timeout' });
});

test('hasPermission shows no prompt', async () => {
  expect(await push.hasPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('scheduleReminders replaces the earlier reminders with weekly triggers', async () => {
  await push.scheduleReminders([{ ...REMINDER, hour: 6 }]);
  await push.scheduleReminders([REMINDER]);

  expect(scheduledRequests).toMatchObject([
    {
      content: { ...MESSAGE, data: { tab: 'Roster' } },
      trigger: { type: 'weekly', weekday: 2, hour: 17, minute: 30 },
    },
  ]);
});

test('disabling during scheduleReminders leaves no reminder', async () => {
  await Promise.all([push.scheduleReminders([REMINDER, REMINDER]), push.setEnabled(false)]);

  expect(scheduledRequests).toEqual([]);
});

test('a failed scheduleReminders call does not block the next', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
  await expect(push.scheduleReminders([REMINDER])).rejects.toThrow('scheduling failed');
  await push.scheduleReminders([REMINDER]);

  expect(scheduledRequests).toHaveLength(1);
});

test('disabling unregisters the device and clears delivered notifications', async () => {
  await push.setEnabled(false);

  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ tab: 'Me' }, 'Me'],
  [{ tab: 'DeleteAccount' }, 'Feed'],
  [undefined, 'Feed'],
])('a notification with data %j opens %s', (data, expectedTab) => {
  const callback = jest.fn();
  push.onReceive(callback);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](createNotification(data));

  expect(callback).toHaveBeenCalledWith({ ...MESSAGE, tab: expectedTab });
});

test('onOpen reports the tap that started the app, and clears it', () => {
  const callback = jest.fn();
  const notification = createNotification({ tab: 'Roster' });
  Notifications.getLastNotificationResponse.mockReturnValue({ notification });
  push.onOpen(callback);

  expect(callback.mock.calls).toEqual([[{ ...MESSAGE, tab: 'Roster' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('onTokenChange reports the new token', () => {
  const callback = jest.fn();
  push.onTokenChange(callback);
  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: 'second-token' });

  expect(callback).toHaveBeenCalledWith('second-token');
});
