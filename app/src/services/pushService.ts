export interface PushNotification {
  title: string;
  body: string;
}

export interface PushService {
  /** Asks for permission. Returns the device's token, or null if the user refuses. */
  register(): Promise<string | null>;
  /** Returns a function that unsubscribes. */
  onReceive(callback: (notification: PushNotification) => void): () => void;
  setEnabled(isEnabled: boolean): Promise<void>;
}
