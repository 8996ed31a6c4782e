export const NOTIFICATION_TABS = ['Feed', 'Roster', 'Me'] as const;
export type NotificationTab = (typeof NOTIFICATION_TABS)[number];

export interface PushNotification {
  title: string;
  body: string;
  /** The Home tab that a tap opens. */
  tab: NotificationTab;
}

/** A notification that the device repeats every week, in its local time. */
export interface Reminder extends PushNotification {
  /** 1 is Sunday, and 7 is Saturday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** Each `on…` method returns a function that unsubscribes. */
export interface PushService {
  /** Asks for permission. Returns the device's token, or null if the user refuses. */
  register(): Promise<string | null>;
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Reports a notification that arrives while the app is in the foreground. */
  onReceive(callback: (notification: PushNotification) => void): () => void;
  /** Reports each tap on a notification once, including the tap that started the app. */
  onOpen(callback: (notification: PushNotification) => void): () => void;
  onTokenChange(callback: (token: string) => void): () => void;
  /** Disabling cancels the reminders, clears delivered notifications and unregisters the device. */
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Replaces all scheduled reminders. */
  scheduleReminders(reminders: readonly Reminder[]): Promise<void>;
}
