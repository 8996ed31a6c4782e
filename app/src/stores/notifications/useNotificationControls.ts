import { useState } from 'react';
import { useStore } from 'zustand';

import {
  DEFAULT_REMINDER_TIME,
  updatePreferences,
  type TimeOfDay,
} from './notificationPreferences';
import { disableNotifications, enableNotifications } from './pushRegistration';
import { useUserId } from '../session/useSession';
import { useStores } from '../storesContext';
import { useAction } from '../useAction';

interface NotificationControls {
  isEnabled: boolean;
  isEnabling: boolean;
  /** Why the last attempt to turn notifications on left them off. */
  failure: 'refused' | 'offline' | 'failed' | null;
  reminderTime: TimeOfDay;
  setEnabled: (isEnabled: boolean) => void;
  setReminderTime: (reminderTime: TimeOfDay) => void;
}

export function useNotificationControls(): NotificationControls {
  const stores = useStores();
  const userId = useUserId();
  const preferences = useStore(stores.device, (state) => state.notificationPreferences);
  const [failure, setFailure] = useState<NotificationControls['failure']>(null);

  const enableAction = useAction(
    async () => {
      if (userId && !(await enableNotifications(stores, userId))) setFailure('refused');
    },
    (errorCode) => {
      setFailure(errorCode === 'offline' ? 'offline' : 'failed');
      return true;
    },
  );

  return {
    isEnabled: Boolean(preferences?.registration),
    isEnabling: enableAction.isPending,
    failure,
    reminderTime: preferences?.reminderTime ?? DEFAULT_REMINDER_TIME,
    setEnabled(isEnabled) {
      setFailure(null);
      void (isEnabled ? enableAction.run() : disableNotifications(stores));
    },
    setReminderTime(reminderTime) {
      if (userId) updatePreferences(stores, userId, () => ({ reminderTime }));
    },
  };
}
