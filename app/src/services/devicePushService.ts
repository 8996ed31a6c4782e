import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { enforceTimeout } from '../data/requests';
import { getText } from '../translations';
import {
  NOTIFICATION_TABS,
  type PushNotification,
  type PushService,
  type Reminder,
} from './pushService';

/** Equals `defaultChannel` in app.json. */
const CHANNEL_ID = 'default';

/** In the foreground, the app shows a toast in place of the system's banner. */
const FOREGROUND_HANDLER: Notifications.NotificationHandler = {
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
};

function parseNotification({ request }: Notifications.Notification): PushNotification {
  const { title, body, data } = request.content;
  return {
    title: title ?? '',
    body: body ?? '',
    tab: NOTIFICATION_TABS.find((tab) => tab === data?.tab) ?? 'Feed',
  };
}

async function registerDevice(): Promise<string | null> {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: getText('notifications.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted && !(await Notifications.requestPermissionsAsync()).granted) return null;
  return String((await enforceTimeout(Notifications.getDevicePushTokenAsync())).data);
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { title, body, tab, ...time } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { tab }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        ...time,
      },
    });
  }
}

function subscribeToTaps(callback: (notification: PushNotification) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    callback(parseNotification(response.notification));
  }
  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createDevicePushService(): PushService {
  let lastReplacement = Promise.resolve();

  /** Replacements run in sequence. Otherwise an earlier one could schedule after a cancellation. */
  function scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
    lastReplacement = lastReplacement
      .catch(() => undefined)
      .then(() => replaceReminders(reminders));
    return lastReplacement;
  }

  return {
    register: registerDevice,
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    onOpen: subscribeToTaps,
    scheduleReminders,
    onReceive(callback) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        callback(parseNotification(notification)),
      );
      return () => subscription.remove();
    },
    onTokenChange(callback) {
      const subscription = Notifications.addPushTokenListener(({ data }) => callback(String(data)));
      return () => subscription.remove();
    },
    async setEnabled(isEnabled) {
      Notifications.setNotificationHandler(isEnabled ? FOREGROUND_HANDLER : null);
      if (isEnabled) return;
      await Promise.all([
        scheduleReminders([]),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
