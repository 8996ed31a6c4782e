import { setTimeout as sleep } from 'node:timers/promises';

import { render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { startListenerResync } from './listenerResync';
import { App } from '../../../app/App';
import { devicePhotoLibrary } from '../../../app/src/services/devicePhotoLibrary';
import { DEMO_LINKS } from '../../../dev/demoLinks';
import { connectToEmulators } from '../../../dev/emulatorHandles';
import { DEMO_PROJECT_ID } from '../../../dev/emulatorSettings';
import { FakeConnectivityService } from '../../../dev/FakeConnectivityService';
import { FakePushService } from '../../../dev/FakePushService';
import { createBackend } from '../../support/backend';

/** Admin access to the project that the app uses. Its triggers fire. */
export const backend = createBackend(DEMO_PROJECT_ID);

let runningApp = null;

/**
 * Gives the SDK time to send its unsubscribe messages. The emulator keeps the listeners of a closed
 * connection, and runs their queries again at every commit.
 */
function waitForListenersToClose() {
  return sleep(200);
}

/** Unmounts the app and deletes its Firebase client. AsyncStorage persists. */
export async function quitApp() {
  if (!runningApp) return;
  const { view, services, stopResync } = runningApp;
  runningApp = null;
  stopResync?.();
  view.unmount();
  await waitForListenersToClose();
  await deleteApp(services.firebase.auth.app);
}

const teardownCallbacks = [];

/** Runs `callback` after each test, before the app quits. An `afterEach` would run after it. */
export function addTeardownCallback(callback) {
  teardownCallbacks.push(callback);
}

afterEach(async () => {
  for (const callback of teardownCallbacks) callback();
  await quitApp();
});

/**
 * Renders the real App with a new Firebase client, and returns its services. A second call in one
 * test is a restart. `ports` can point at proxies, and `services` overrides the fakes. A caller
 * that counts requests, or tests how the app reconnects, sets `shouldResync` to false.
 */
export async function launchApp({ account, ports, services: overrides, shouldResync = true } = {}) {
  await quitApp();
  const services = {
    firebase: connectToEmulators({ host: '127.0.0.1', ports }),
    push: new FakePushService(),
    connectivity: new FakeConnectivityService(),
    photoLibrary: devicePhotoLibrary,
    links: DEMO_LINKS,
    ...overrides,
  };
  if (account)
    await signInWithEmailAndPassword(services.firebase.auth, account.email, account.password);
  runningApp = {
    services,
    view: render(<App services={services} />),
    stopResync: shouldResync ? startListenerResync(services.firebase.db) : undefined,
  };
  return services;
}
