import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createDeviceStore, syncDeviceState } from './deviceStore';
import type { Services } from '../services/types';
import { createLiveStore } from './live/liveStore';
import { syncNotifications } from './notifications/syncNotifications';
import { createSessionStore } from './session/sessionStore';
import { syncJoinLinks } from './session/syncJoinLinks';
import { syncSession } from './session/syncSession';
import { StoresContext, type Stores } from './storesContext';
import { createToastStore } from './toastStore';

function createStores(services: Services): Stores {
  return {
    services,
    session: createSessionStore(),
    device: createDeviceStore(),
    toast: createToastStore(),
    live: createLiveStore(services.firebase),
  };
}

interface StoresProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoresProvider({ services, children }: StoresProviderProps): ReactElement {
  const [stores] = useState(() => createStores(services));
  useLayoutEffect(() => syncSession(stores), [stores]);
  useLayoutEffect(() => syncDeviceState(stores), [stores]);
  useLayoutEffect(() => syncNotifications(stores), [stores]);
  useLayoutEffect(() => syncJoinLinks(stores), [stores]);
  useLayoutEffect(() => () => stores.live.discard(), [stores]);
  return <StoresContext value={stores}>{children}</StoresContext>;
}
