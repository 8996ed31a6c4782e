import { createContext, use } from 'react';
import type { StoreApi } from 'zustand';

import type { DeviceState } from './deviceStore';
import type { Services } from '../services/types';
import type { LiveStore } from './live/liveStore';
import type { SessionState } from './session/sessionStore';
import type { ToastState } from './toastStore';

export interface Stores {
  services: Services;
  session: StoreApi<SessionState>;
  device: StoreApi<DeviceState>;
  toast: StoreApi<ToastState>;
  live: LiveStore;
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
