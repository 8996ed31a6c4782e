import { isStaffRole } from '@varsity99/core';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';

import type { TimeOfDay } from '../../stores/notifications/notificationPreferences';
import { useNotificationControls } from '../../stores/notifications/useNotificationControls';
import { useOptionalTeam, type CurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { Notice } from '../feedback/Notice';
import { DateTimeField } from '../forms/DateTimeField';
import { SwitchRow } from '../forms/SwitchRow';
import { Card } from '../layout/Card';

function getScheduleType(
  currentTeam: CurrentTeam | null,
): 'noTeam' | 'noSeason' | 'staff' | 'player' {
  if (!currentTeam) return 'noTeam';
  if (currentTeam.team.activeSeasonId === null) return 'noSeason';
  return isStaffRole(currentTeam.viewer.role) ? 'staff' : 'player';
}

/** Uses a fixed date, because today may skip an hour for daylight saving time. */
function createPickerDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2026, 0, 1, hour, minute);
}

export function NotificationSettings(): ReactElement {
  const { isEnabled, isEnabling, failure, reminderTime, setEnabled, setReminderTime } =
    useNotificationControls();
  const scheduleType = getScheduleType(useOptionalTeam());
  return (
    <Card title={getText('notifications.section')}>
      <SwitchRow
        label={getText('notifications.toggle')}
        helperText={getText(
          isEnabling ? 'notifications.enabling' : `notifications.schedules.${scheduleType}`,
        )}
        isOn={isEnabled || isEnabling}
        isDisabled={isEnabling}
        onChange={setEnabled}
      />
      {failure && <Notice tone="warning" message={getText(`notifications.failures.${failure}`)} />}
      {failure === 'refused' && (
        <AppButton
          variant="secondary"
          icon="cog-outline"
          label={getText('notifications.openSettings')}
          onPress={openSettings}
        />
      )}
      {isEnabled && scheduleType === 'staff' && (
        <DateTimeField
          label={getText('notifications.reminderTime')}
          mode="time"
          value={createPickerDate(reminderTime)}
          onChange={(date) => setReminderTime({ hour: date.getHours(), minute: date.getMinutes() })}
        />
      )}
    </Card>
  );
}
