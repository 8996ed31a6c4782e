import { hasCompetitionFeatures, isStaffRole, type Role, type Tier } from '@varsity99/core';

import type { TimeOfDay } from './notificationPreferences';
import type { Reminder } from '../../services/pushService';
import { getText } from '../../translations';

const MONDAY_TO_FRIDAY = [2, 3, 4, 5, 6];

/** Sunday evening, while the week's points are still on the Weekly leaderboard. */
const PLAYER_REMINDER_TIME = { weekday: 1, hour: 18, minute: 0 };

interface ReminderOptions {
  teamName: string;
  tier: Tier;
  role: Role;
  /** Applies to staff only. */
  reminderTime: TimeOfDay;
}

export function buildReminders({
  teamName,
  tier,
  role,
  reminderTime,
}: ReminderOptions): Reminder[] {
  const variant = hasCompetitionFeatures(tier) ? 'withStreaks' : 'withoutStreaks';
  if (!isStaffRole(role)) {
    const body = getText(`notifications.playerReminder.${variant}`);
    return [{ title: teamName, body, tab: 'Me', ...PLAYER_REMINDER_TIME }];
  }
  return MONDAY_TO_FRIDAY.map((weekday) => ({
    title: teamName,
    body: getText(`notifications.staffReminder.${variant}`),
    tab: 'Roster',
    weekday,
    ...reminderTime,
  }));
}
