import { App } from '@varsity99/app/App';
import { createConnectivityService } from '@varsity99/app/src/services/connectivity';
import { devicePhotoLibrary } from '@varsity99/app/src/services/devicePhotoLibrary';
import type { Services } from '@varsity99/app/src/services/types';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DEMO_LINKS } from './demoLinks';
import { connectToEmulators } from './emulatorHandles';
import { FakePushService } from './FakePushService';

/** The emulators run on the computer that serves the bundle. */
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

const services: Services = {
  firebase: connectToEmulators({
    host,
    persistence: Platform.OS === 'web' ? browserLocalPersistence : undefined,
  }),
  push: new FakePushService(),
  connectivity: createConnectivityService(),
  photoLibrary: devicePhotoLibrary,
  links: DEMO_LINKS,
};

registerRootComponent(() => createElement(App, { services }));
