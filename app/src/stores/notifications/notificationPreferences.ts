import * as v from 'valibot';

import { readDeviceValue, writeDeviceValue } from '../../data/deviceStorage';
import type { Stores } from '../storesContext';

const STORAGE_KEY = 'notificationPreferences';

const preferencesSchema = v.object({
  userId: v.string(),
  /** The device token as saved on the server. Null while notifications are off. */
  registration: v.nullable(v.object({ tokenId: v.string(), token: v.string() })),
  /** The ids of token documents whose deletion the server has not confirmed. */
  staleTokenIds: v.array(v.string()),
  reminderTime: v.object({ hour: v.number(), minute: v.number() }),
});

/** One account's choices on this device. */
export type NotificationPreferences = v.InferOutput<typeof preferencesSchema>;
export type TimeOfDay = NotificationPreferences['reminderTime'];

export const DEFAULT_REMINDER_TIME: TimeOfDay = { hour: 17, minute: 0 };

export async function loadPreferences({ device }: Stores): Promise<void> {
  device.setState({
    notificationPreferences: await readDeviceValue(STORAGE_KEY, preferencesSchema),
  });
}

export function savePreferences(
  { device }: Stores,
  notificationPreferences: NotificationPreferences | null,
): void {
  device.setState({ notificationPreferences });
  void writeDeviceValue(STORAGE_KEY, notificationPreferences);
}

/** Does nothing once `userId` has signed out, so a late reply cannot restore their preferences. */
export function updatePreferences(
  stores: Stores,
  userId: string,
  getChange: (preferences: NotificationPreferences) => Partial<NotificationPreferences>,
): void {
  if (stores.session.getState().account?.userId !== userId) return;
  const preferences = stores.device.getState().notificationPreferences ?? {
    userId,
    registration: null,
    staleTokenIds: [],
    reminderTime: DEFAULT_REMINDER_TIME,
  };
  savePreferences(stores, { ...preferences, ...getChange(preferences) });
}
