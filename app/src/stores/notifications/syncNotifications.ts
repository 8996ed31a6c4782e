import { loadPreferences, savePreferences } from './notificationPreferences';
import { disablePushService, refreshRegistration, saveChangedToken } from './pushRegistration';
import type { PushNotification } from '../../services/pushService';
import { getText } from '../../translations';
import type { Stores } from '../storesContext';

/** Stops notifications when their account is no longer signed in, whatever the reason. */
function discardOrphanedPreferences(stores: Stores): void {
  const { account, isRestoring } = stores.session.getState();
  const preferences = stores.device.getState().notificationPreferences;
  if (isRestoring || !preferences || preferences.userId === account?.userId) return;
  savePreferences(stores, null);
  disablePushService(stores);
}

function openNotification({ device }: Stores, { tab }: PushNotification): void {
  device.setState({ pendingTab: tab });
}

function showNotification(stores: Stores, notification: PushNotification): void {
  const message = [notification.title, notification.body].filter(Boolean).join('\n');
  if (message === '' || !stores.device.getState().notificationPreferences?.registration) return;
  stores.toast.getState().showToast({
    message,
    action: {
      label: getText('notifications.open'),
      onPress: () => openNotification(stores, notification),
    },
  });
}

/**
 * Handles notifications and keeps the device token current, until the returned function is called.
 */
export function syncNotifications(stores: Stores): () => void {
  const { session, device, services } = stores;
  void loadPreferences(stores).then(() => {
    discardOrphanedPreferences(stores);
    return refreshRegistration(stores);
  });

  const unsubscribeFunctions = [
    session.subscribe(() => discardOrphanedPreferences(stores)),
    device.subscribe((state, previousState) => {
      if (state.resumeCount !== previousState.resumeCount) void refreshRegistration(stores);
    }),
    services.push.onTokenChange((token) => saveChangedToken(stores, token)),
    services.push.onReceive((notification) => showNotification(stores, notification)),
    services.push.onOpen((notification) => openNotification(stores, notification)),
  ];
  return () => {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
