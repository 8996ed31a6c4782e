import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getText } from '../../translations';
import { useStores } from '../storesContext';
import { disableNotifications } from './pushRegistration';
import { buildReminders } from './reminders';
import { useOptionalTeam } from '../team/currentTeam';

/** Schedules the open team's reminders. Without a team or an active season, there are none. */
export function useReminderSchedule(): void {
  const stores = useStores();
  const preferences = useStore(stores.device, (state) => state.notificationPreferences);
  const isLoaded = preferences !== undefined;
  const reminderTime = preferences?.registration ? preferences.reminderTime : undefined;

  const currentTeam = useOptionalTeam();
  const activeTeam = currentTeam?.team.activeSeasonId ? currentTeam.team : undefined;
  const teamName = activeTeam?.name;
  const tier = activeTeam?.tier;
  const role = currentTeam?.viewer.role;

  useEffect(() => {
    if (!isLoaded) return;
    const reminders =
      reminderTime && teamName && tier && role
        ? buildReminders({ teamName, tier, role, reminderTime })
        : [];
    stores.services.push.scheduleReminders(reminders).catch(() => {
      if (reminders.length === 0) return;
      void disableNotifications(stores);
      stores.toast.getState().showToast({ message: getText('notifications.failures.failed') });
    });
  }, [stores, isLoaded, reminderTime, teamName, tier, role]);
}
