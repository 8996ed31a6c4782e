import {
  createFirebaseHandles,
  type FirebaseHandles,
} from '@varsity99/app/src/data/firebaseHandles';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEMO_PROJECT_ID, getEmulatorPorts, type EmulatorPorts } from './emulatorSettings';

interface EmulatorConnection {
  host: string;
  ports?: EmulatorPorts;
  /** Distinguishes several clients in one process. */
  appName?: string;
  persistence?: Persistence;
}

export function connectToEmulators({
  host,
  ports = getEmulatorPorts(),
  appName,
  persistence,
}: EmulatorConnection): FirebaseHandles {
  const firebaseApp = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo-key' }, appName);
  const handles = createFirebaseHandles(firebaseApp, persistence);
  connectAuthEmulator(handles.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(handles.db, host, ports.firestore);
  connectFunctionsEmulator(handles.functions, host, ports.functions);
  return handles;
}
