import type {
  PushNotification,
  PushService,
  Reminder,
} from '@varsity99/app/src/services/pushService';

type NotificationCallback = (notification: PushNotification) => void;

function addCallback<T>(callbacks: Set<T>, callback: T): () => void {
  callbacks.add(callback);
  return () => callbacks.delete(callback);
}

/** Records its calls, and lets a test emit a notification, a tap or a new token. */
export class FakePushService implements PushService {
  readonly calls: unknown[][] = [];
  token = 'fake-device-token';
  isPermissionGranted = true;
  /** The reminders that a phone would have scheduled. */
  reminders: readonly Reminder[] = [];

  private readonly receiveCallbacks = new Set<NotificationCallback>();
  private readonly openCallbacks = new Set<NotificationCallback>();
  private readonly tokenCallbacks = new Set<(token: string) => void>();

  async register(): Promise<string | null> {
    this.calls.push(['register']);
    return this.isPermissionGranted ? this.token : null;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  onReceive(callback: NotificationCallback): () => void {
    return addCallback(this.receiveCallbacks, callback);
  }

  onOpen(callback: NotificationCallback): () => void {
    return addCallback(this.openCallbacks, callback);
  }

  onTokenChange(callback: (token: string) => void): () => void {
    return addCallback(this.tokenCallbacks, callback);
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.calls.push(['setEnabled', isEnabled]);
    if (!isEnabled) this.reminders = [];
  }

  async scheduleReminders(reminders: readonly Reminder[]): Promise<void> {
    this.reminders = reminders;
  }

  emitNotification(notification: PushNotification): void {
    for (const callback of this.receiveCallbacks) callback(notification);
  }

  emitTap(notification: PushNotification): void {
    for (const callback of this.openCallbacks) callback(notification);
  }

  emitToken(token: string): void {
    this.token = token;
    for (const callback of this.tokenCallbacks) callback(token);
  }
}
