import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { NotificationPreferences } from './notifications/notificationPreferences';
import { useStores, type Stores } from './storesContext';
import type { NotificationTab } from '../services/pushService';

export interface DeviceState {
  isOffline: boolean;
  /** Updated on each whole minute, so that an open screen sees a day or week end. */
  now: number;
  /** Incremented when the connection returns, and when the app returns from the background. */
  resumeCount: number;
  /** Null if the account has chosen none on this device, and undefined until storage is read. */
  notificationPreferences: NotificationPreferences | null | undefined;
  /** The tab of a tapped notification, until the navigator has opened it. */
  pendingTab: NotificationTab | null;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    isOffline: false,
    now: Date.now(),
    resumeCount: 0,
    notificationPreferences: undefined,
    pendingTab: null,
  }));
}

/**
 * Follows the clock, the connection and returns to the foreground, until the returned function is
 * called.
 */
export function syncDeviceState({ device, live, services }: Stores): () => void {
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  function updateClock(): void {
    const now = Date.now();
    device.setState({ now });
    clearTimeout(clockTimer);
    clockTimer = setTimeout(updateClock, millisecondsInMinute - (now % millisecondsInMinute));
  }
  updateClock();

  function handleResume(): void {
    live.recover();
    device.setState(({ resumeCount }) => ({ resumeCount: resumeCount + 1 }));
  }

  const unsubscribeConnectivity = services.connectivity.subscribe((isOffline) => {
    const wasOffline = device.getState().isOffline;
    device.setState({ isOffline });
    if (wasOffline && !isOffline) handleResume();
  });

  // iOS also leaves `active` for a system prompt, which closes no connection.
  let wasInBackground = false;
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') updateClock();
    if (status === 'active' && wasInBackground) handleResume();
    if (status !== 'inactive') wasInBackground = status === 'background';
  });

  return () => {
    clearTimeout(clockTimer);
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
}

export function useIsOffline(): boolean {
  return useStore(useStores().device, (state) => state.isOffline);
}

export function useNow(): number {
  return useStore(useStores().device, (state) => state.now);
}
