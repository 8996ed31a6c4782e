import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { App } from './App';
import { readAppConfig } from './config';
import { createFirebaseHandles } from './src/data/firebaseHandles';
import { createConnectivityService } from './src/services/connectivity';
import { devicePhotoLibrary } from './src/services/devicePhotoLibrary';
import { createDevicePushService } from './src/services/devicePushService';
import type { Services } from './src/services/types';

const { firebaseOptions, links } = readAppConfig();

const services: Services = {
  firebase: createFirebaseHandles(initializeApp(firebaseOptions)),
  push: createDevicePushService(),
  connectivity: createConnectivityService(),
  photoLibrary: devicePhotoLibrary,
  links,
};

registerRootComponent(() => createElement(App, { services }));
