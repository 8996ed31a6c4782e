import * as Notifications from 'expo-notifications';

import type { PushService } from './pushService';

export function createDevicePushService(): PushService {
  return {
    async register() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null;
    },
    onReceive(callback) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        callback({ title: request.content.title ?? '', body: request.content.body ?? '' }),
      );
      return () => subscription.remove();
    },
    async setEnabled(isEnabled) {
      if (!isEnabled) await Notifications.cancelAllScheduledNotificationsAsync();
    },
  };
}
