import type { ConnectivityService } from '@varsity99/app/src/services/connectivity';

/** Reports the state that a test sets. */
export class FakeConnectivityService implements ConnectivityService {
  private isOffline = false;
  private readonly callbacks = new Set<(isOffline: boolean) => void>();

  subscribe(onChange: (isOffline: boolean) => void): () => void {
    this.callbacks.add(onChange);
    onChange(this.isOffline);
    return () => this.callbacks.delete(onChange);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    for (const onChange of this.callbacks) onChange(isOffline);
  }
}
