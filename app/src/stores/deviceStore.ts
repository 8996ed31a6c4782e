import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores, type Stores } from './storesContext';

export interface DeviceState {
  isOffline: boolean;
  /** Updated on each whole minute, so that an open screen sees a day or week end. */
  now: number;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({ isOffline: false, now: Date.now() }));
}

/** Follows the clock, the connection and returns to the foreground, until the result is called. */
export function syncDeviceState({ device, live, services }: Stores): () => void {
  let clockTimer: ReturnType<typeof setTimeout> | undefined;
  function updateClock(): void {
    const now = Date.now();
    device.setState({ now });
    clearTimeout(clockTimer);
    clockTimer = setTimeout(updateClock, millisecondsInMinute - (now % millisecondsInMinute));
  }
  updateClock();

  const unsubscribeConnectivity = services.connectivity.subscribe((isOffline) => {
    device.setState({ isOffline });
    if (!isOffline) live.recover();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status !== 'active') return;
    updateClock();
    live.recover();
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
