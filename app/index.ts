import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { readAppConfig } from './config';
import { createFirebaseHandles } from './src/data/firebaseHandles';
import { FatalErrorScreen } from './src/screens/errors/FatalErrorScreen';
import { createConnectivityService } from './src/services/connectivity';
import { devicePhotoLibrary } from './src/services/devicePhotoLibrary';
import { createDevicePushService } from './src/services/devicePushService';
import type { Services } from './src/services/types';
import { getText } from './src/translations';

function createServices(): Services {
  const { firebaseOptions, links } = readAppConfig();
  return {
    firebase: createFirebaseHandles(initializeApp(firebaseOptions)),
    push: createDevicePushService(),
    connectivity: createConnectivityService(),
    photoLibrary: devicePhotoLibrary,
    links,
  };
}

function createRootElement(): ReactElement {
  try {
    return createElement(App, { services: createServices() });
  } catch (error) {
    // An uncaught error would close a release build without showing its message.
    return createElement(FatalErrorScreen, {
      title: getText('fatalError.configurationTitle'),
      message: error instanceof Error ? error.message : String(error),
    });
  }
}

const rootElement = createRootElement();
registerRootComponent(() => rootElement);
