import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A device without a vibration motor rejects.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
