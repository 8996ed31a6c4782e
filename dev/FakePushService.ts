import type { PushNotification, PushService } from '@varsity99/app/src/services/pushService';

/** Records its calls, and lets a test emit a notification. */
export class FakePushService implements PushService {
  readonly calls: unknown[][] = [];
  private readonly callbacks = new Set<(notification: PushNotification) => void>();

  async register(): Promise<string | null> {
    this.calls.push(['register']);
    return 'fake-device-token';
  }

  onReceive(callback: (notification: PushNotification) => void): () => void {
    this.callbacks.add(callback);
    return () => this.callbacks.delete(callback);
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.calls.push(['setEnabled', isEnabled]);
  }

  emitNotification(notification: PushNotification): void {
    for (const callback of this.callbacks) callback(notification);
  }
}
